import { countDaysBetween, getYear } from "../../utils/dates";

// A week apart, the weekday would be the page's own.
const MAX_WEEKDAY_DISTANCE = 6;

/** The shortest words that date `neighbor` for the reader of `entry`. */
export function describeNeighbor(neighbor, entry, dateFormatter) {
  const dayDistance = Math.abs(countDaysBetween(neighbor.entryDate, entry.entryDate));
  if (dayDistance === 0) return "Same day";
  if (dayDistance <= MAX_WEEKDAY_DISTANCE)
    return dateFormatter.formatLongWeekday(neighbor.entryDate);
  return getYear(neighbor.entryDate) === getYear(entry.entryDate)
    ? dateFormatter.formatDayAndMonth(neighbor.entryDate)
    : dateFormatter.formatDateWithYear(neighbor.entryDate);
}
