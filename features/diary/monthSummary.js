import { MOODS } from "../../constants/moods";
import { findLowerBound } from "../../utils/collections";
import { getYear, listMonthKeys, toMonthKey } from "../../utils/dates";
import { listEntriesInRange } from "../store/timeline";

/**
 * Maps each written day of `monthKey` to `{ entryCount, mood }`. The mood is that of the day's
 * latest entry that has one.
 */
export function summarizeMonth(timeline, monthKey) {
  const summaries = new Map();
  // The timeline lists a day's entries by descending createdAt, so the first is the latest.
  for (const entry of listEntriesInRange(timeline, `${monthKey}-01`, `${monthKey}-31`)) {
    const { entryCount = 0, mood } = summaries.get(entry.entryDate) ?? {};
    summaries.set(entry.entryDate, { entryCount: entryCount + 1, mood: mood ?? entry.mood });
  }
  return summaries;
}

/** Returns `{ months: [{ monthKey, days }], writtenDayCount, dayCountsByMood }`. */
export function summarizeYear(timeline, year) {
  const months = listMonthKeys(year).map((monthKey) => ({
    monthKey,
    days: summarizeMonth(timeline, monthKey)
  }));
  const writtenDays = months.flatMap(({ days }) => [...days.values()]);
  const countDays = (mood) => writtenDays.filter((day) => day.mood === mood).length;
  return {
    months,
    writtenDayCount: writtenDays.length,
    dayCountsByMood: Object.fromEntries(MOODS.map((mood) => [mood, countDays(mood)]))
  };
}

/** The years that have entries, newest first, as `{ year, entryCount }`. */
export function listWrittenYears(timeline) {
  const years = [];
  let startIndex = 0;
  while (startIndex < timeline.length) {
    const year = getYear(timeline[startIndex].entryDate);
    const endIndex = findLowerBound(timeline, (entry) => getYear(entry.entryDate) >= year);
    years.push({ year, entryCount: endIndex - startIndex });
    startIndex = endIndex;
  }
  return years;
}

/** The index of the newest entry in or before `monthKey`; failing that, of the oldest entry. */
export function findMonthIndex(timeline, monthKey) {
  const index = findLowerBound(timeline, (entry) => toMonthKey(entry.entryDate) > monthKey);
  return Math.min(index, timeline.length - 1);
}
