import { DateTime, IANAZone } from "luxon";

// Hermes caches the UTC offset for the life of the process, so Date's local methods are wrong after
// a change of time zone. Every conversion takes the IANA `timeZone` from the clock service instead,
// and Luxon computes it without those methods.

function toZonedDateTime(instant, timeZone) {
  return assertValid(DateTime.fromJSDate(new Date(instant), { zone: IANAZone.create(timeZone) }));
}

function assertValid(dateTime) {
  if (!dateTime.isValid) throw new RangeError(`Invalid date: reason=${dateTime.invalidReason}`);
  return dateTime;
}

function formatHourAndMinute(dateTime) {
  return dateTime.toISOTime().slice(0, 5);
}

/** The calendar day of `instant`, a Date or an ISO timestamp, in `timeZone`. */
export function toLocalDateKey(instant, timeZone) {
  return toZonedDateTime(instant, timeZone).toISODate();
}

/** The wall-clock time of `instant` in `timeZone`, as "HH:mm". Such strings sort by time. */
export function toLocalTime(instant, timeZone) {
  return formatHourAndMinute(toZonedDateTime(instant, timeZone));
}

/**
 * The ISO timestamp at which the wall clock in `timeZone` shows `localTime` on `dateKey`. A time
 * that daylight saving skips moves forward by the length of the gap.
 */
export function toTimestamp(dateKey, localTime, timeZone) {
  const dateTime = DateTime.fromISO(`${dateKey}T${localTime}`, { zone: IANAZone.create(timeZone) });
  return assertValid(dateTime).toJSDate().toISOString();
}

/** Adds `minuteCount` to an "HH:mm", wrapping at midnight. */
export function shiftLocalTime(localTime, minuteCount) {
  const dateTime = DateTime.fromISO(localTime, { zone: "utc" });
  return formatHourAndMinute(dateTime.plus({ minutes: minuteCount }));
}

export function isValidTimeZone(timeZone) {
  return IANAZone.create(timeZone).isValid;
}

export function getTodayKey(clock) {
  return toLocalDateKey(clock.getNow(), clock.getTimeZone());
}
