import { getCalendars } from "expo-localization";

export const clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone,
  /** Returns a function that cancels the timer. */
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  }
};
