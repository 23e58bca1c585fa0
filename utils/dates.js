import { createRange, splitIntoChunks } from "./collections";

// A date key is a plain "YYYY-MM-DD" and a month key a plain "YYYY-MM". Arithmetic on keys runs
// in UTC, so the device's time zone cannot shift them.

export const MS_PER_DAY = 24 * 60 * 60 * 1000;
export const EPOCH_TIMESTAMP = new Date(0).toISOString();

/** The "YYYY" of a date key or a month key. */
export function toYearKey(key) {
  return key.slice(0, 4);
}

export function toMonthKey(dateKey) {
  return dateKey.slice(0, 7);
}

/** The year of a date key or a month key, as a number. */
export function getYear(key) {
  return Number(toYearKey(key));
}

/** The twelve month keys of `year`. */
export function listMonthKeys(year) {
  const padNumber = (value, length) => String(value).padStart(length, "0");
  return createRange(12).map((index) => `${padNumber(year, 4)}-${padNumber(index + 1, 2)}`);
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

export function countDaysBetween(earlierDateKey, laterDateKey) {
  return (parseDateKey(laterDateKey) - parseDateKey(earlierDateKey)) / MS_PER_DAY;
}

export function shiftMonthKey(monthKey, monthCount) {
  const date = parseDateKey(`${monthKey}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return toMonthKey(date.toISOString());
}

/** Whether all of `monthKey` lies after `maxDateKey`. Without that limit, no month does. */
export function isMonthAfter(monthKey, maxDateKey) {
  return Boolean(maxDateKey) && monthKey > toMonthKey(maxDateKey);
}

/**
 * The weeks of a month as rows of seven date keys, padded with null.
 * `firstWeekday` is 0 for Sunday through 6 for Saturday.
 */
export function listMonthWeeks(monthKey, firstWeekday) {
  const firstDateKey = `${monthKey}-01`;
  const leadingCount = (parseDateKey(firstDateKey).getUTCDay() - firstWeekday + 7) % 7;
  const dayCount = countDaysBetween(firstDateKey, `${shiftMonthKey(monthKey, 1)}-01`);
  const cells = createRange(Math.ceil((leadingCount + dayCount) / 7) * 7).map((index) => {
    const day = index - leadingCount + 1;
    return day >= 1 && day <= dayCount ? `${monthKey}-${String(day).padStart(2, "0")}` : null;
  });
  return splitIntoChunks(cells, 7);
}
