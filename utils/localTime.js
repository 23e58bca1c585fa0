import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";

// Hermes caches the UTC offset for the life of the process, so Date's local methods are wrong after
// a change of time zone. Every conversion takes the IANA `timeZone` from the clock service instead.

/** The calendar day of `instant`, a Date or an ISO timestamp, in `timeZone`. */
export function toLocalDateKey(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "yyyy-MM-dd");
}

/** The wall-clock time of `instant` in `timeZone`, as "HH:mm". Such strings sort by time. */
export function toLocalTime(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "HH:mm");
}

/** The ISO timestamp at which the wall clock in `timeZone` shows `localTime` on `dateKey`. */
export function toTimestamp(dateKey, localTime, timeZone) {
  return fromZonedTime(`${dateKey}T${localTime}`, timeZone).toISOString();
}

export function getTodayKey(clock) {
  return toLocalDateKey(clock.getNow(), clock.getTimeZone());
}
