import { lightFormat } from "date-fns/lightFormat";
import { createRange, splitIntoChunks } from "./collections";

// A date key is a plain "YYYY-MM-DD" and a month key a plain "YYYY-MM". Arithmetic on keys runs
// in UTC, so the device's time zone cannot shift them.

export const MS_PER_DAY = 24 * 60 * 60 * 1000;
export const EPOCH_TIMESTAMP = new Date(0).toISOString();

/** The local calendar day of `instant`, a Date or an ISO timestamp. */
export function toDateKey(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function toMonthKey(dateKey) {
  return dateKey.slice(0, 7);
}

/** Noon UTC on `dateKey`. Format the result with `timeZone: "UTC"`. */
export function parseDateKey(dateKey) {
  return new Date(`${dateKey}T12:00:00.000Z`);
}

export function isValidDateKey(value) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const date = parseDateKey(value);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(value);
}

export function getDayOfMonth(dateKey) {
  return Number(dateKey.slice(8));
}

export function shiftDateKey(dateKey, dayCount) {
  const shifted = new Date(parseDateKey(dateKey).getTime() + dayCount * MS_PER_DAY);
  return shifted.toISOString().slice(0, 10);
}

export function shiftMonthKey(monthKey, monthCount) {
  const date = parseDateKey(`${monthKey}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return toMonthKey(date.toISOString());
}

/**
 * The weeks of a month as rows of seven date keys, padded with null.
 * `firstWeekday` is 0 for Sunday through 6 for Saturday.
 */
export function listMonthWeeks(monthKey, firstWeekday) {
  const firstDateKey = `${monthKey}-01`;
  const leadingCount = (parseDateKey(firstDateKey).getUTCDay() - firstWeekday + 7) % 7;
  const cells = createRange(6 * 7).map((index) => {
    const dateKey = shiftDateKey(firstDateKey, index - leadingCount);
    return toMonthKey(dateKey) === monthKey ? dateKey : null;
  });
  return splitIntoChunks(cells, 7).filter((week) => week.some(Boolean));
}
