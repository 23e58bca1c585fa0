import { getYear, isValidDateKey } from "../../utils/dates";
import { listWrittenYears } from "../diary/monthSummary";
import { listEntriesInRange } from "../store/timeline";

const NUMBER_WORDS = "zero one two three four five six seven eight nine ten".split(" ");

/** The entries of earlier years on the month and day of `dateKey`, newest first. */
export function listPastPages(timeline, dateKey) {
  const currentYear = getYear(dateKey);
  const monthAndDay = dateKey.slice(5);
  const includesLeapDay = monthAndDay === "02-28" && !isValidDateKey(`${currentYear}-02-29`);
  const lastMonthAndDay = includesLeapDay ? "02-29" : monthAndDay;
  return listWrittenYears(timeline)
    .filter(({ year }) => year < currentYear)
    .flatMap(({ year }) =>
      listEntriesInRange(timeline, `${year}-${monthAndDay}`, `${year}-${lastMonthAndDay}`)
    );
}

export function describeYearsAgo(yearCount) {
  return yearCount === 1 ? "a year ago" : `${NUMBER_WORDS[yearCount] ?? yearCount} years ago`;
}
