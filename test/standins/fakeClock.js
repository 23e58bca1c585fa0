/** A clock that stands still until it is moved. Its timers run only from `runDueTimers`. */
export function createFakeClock(initialInstant = "2027-01-07T20:00:00.000Z") {
  const timers = new Set();
  let nowMs = new Date(initialInstant).getTime();
  let timeZone = "UTC";
  return {
    getNow: () => new Date(nowMs),
    getTimeZone: () => timeZone,
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
    startTimer(callback, delayMs) {
      const timer = { callback, dueAtMs: nowMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    setNow(instant) {
      nowMs = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
    async runDueTimers() {
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= nowMs && timers.delete(timer)) await timer.callback();
      }
    }
  };
}
