import { shiftDateKey } from "../../utils/dates";
import { isLateNight } from "../../utils/lateNight";
import { toLocalDateKey, toTimestamp } from "../../utils/localTime";

const DUE_TIME = "08:00";

/** The day on which a letter requested at `now` arrives: tomorrow, or today after a late night. */
export function computeDueDate(entryDate, now, timeZone) {
  const todayKey = toLocalDateKey(now, timeZone);
  const isLateNightEntry = entryDate === shiftDateKey(todayKey, -1) && isLateNight(now, timeZone);
  return isLateNightEntry ? todayKey : shiftDateKey(todayKey, 1);
}

/** The fields that make a letter due on `dueDate`. */
export function buildDueFields(dueDate, timeZone) {
  return { dueDate, dueAt: toTimestamp(dueDate, DUE_TIME, timeZone) };
}

/** A letter from format 1 has only `dueAt`. */
export function getDueDate(letter, timeZone) {
  return letter.dueDate ?? toLocalDateKey(letter.dueAt, timeZone);
}

/** 08:00 in `timeZone`. The stored `dueAt` is 08:00 in the time zone of the request. */
export function getDueAt(letter, timeZone) {
  return toTimestamp(getDueDate(letter, timeZone), DUE_TIME, timeZone);
}
