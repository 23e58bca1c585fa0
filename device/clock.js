export const clock = {
  getNow: () => new Date(),
  /** Returns a function that cancels the timer. */
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  }
};
