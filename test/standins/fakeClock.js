/** A clock that stands still until `setNow` moves it. */
export function createFakeClock(initialInstant = "2027-01-07T20:00:00.000Z") {
  let nowMs = new Date(initialInstant).getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow(instant) {
      nowMs = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    }
  };
}
