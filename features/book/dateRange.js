import { shiftDateKey, shiftMonthKey, toMonthKey, toYearKey } from "../../utils/dates";

// A range is `{ firstDateKey, lastDateKey }` and includes both days.

export function getMonthRange(dateKey) {
  const monthKey = toMonthKey(dateKey);
  const lastDateKey = shiftDateKey(`${shiftMonthKey(monthKey, 1)}-01`, -1);
  return { firstDateKey: `${monthKey}-01`, lastDateKey };
}

export function getYearRange(dateKey) {
  return {
    firstDateKey: `${toYearKey(dateKey)}-01-01`,
    lastDateKey: `${toYearKey(dateKey)}-12-31`
  };
}

function isSameRange(left, right) {
  return left.firstDateKey === right.firstDateKey && left.lastDateKey === right.lastDateKey;
}

export function isWithinOneYear({ firstDateKey, lastDateKey }) {
  return toYearKey(firstDateKey) === toYearKey(lastDateKey);
}

function coversWholeMonths({ firstDateKey, lastDateKey }) {
  return (
    firstDateKey === getMonthRange(firstDateKey).firstDateKey &&
    lastDateKey === getMonthRange(lastDateKey).lastDateKey
  );
}

/** Equal ends are named once. No-break spaces keep each end on one line. */
function formatEnds({ firstDateKey, lastDateKey }, formatDateKey, separator) {
  const ends = new Set([formatDateKey(firstDateKey), formatDateKey(lastDateKey)]);
  return [...ends].map((end) => end.replaceAll(" ", "\u00A0")).join(separator);
}

/** The `title` and `subtitle` of a book's cover, and a `label` that says both in one line. */
export function describeRange(range, dateFormatter) {
  const { formatMonth, formatMonthAndYear, formatDayAndMonth, formatDateWithYear } = dateFormatter;
  const years = formatEnds(range, toYearKey, "–");
  if (isSameRange(range, getMonthRange(range.firstDateKey))) {
    const monthKey = toMonthKey(range.firstDateKey);
    return { title: formatMonth(monthKey), subtitle: years, label: formatMonthAndYear(monthKey) };
  }
  const isOneYear = isWithinOneYear(range);
  const formatMonthKey = isOneYear ? formatMonth : formatMonthAndYear;
  const formatDay = isOneYear ? formatDayAndMonth : formatDateWithYear;
  const formatEnd = (dateKey) =>
    coversWholeMonths(range) ? formatMonthKey(toMonthKey(dateKey)) : formatDay(dateKey);
  const subtitle = formatEnds(range, formatEnd, " to ");
  return { title: years, subtitle, label: isOneYear ? `${subtitle} ${years}` : subtitle };
}

/** Made of dates alone, so nothing that the user wrote reaches a path. */
export function buildFileName(range) {
  const { firstDateKey } = range;
  let period = formatEnds(range, (dateKey) => dateKey, "-to-");
  if (isSameRange(range, getMonthRange(firstDateKey))) period = toMonthKey(firstDateKey);
  if (isSameRange(range, getYearRange(firstDateKey))) period = toYearKey(firstDateKey);
  return `dear-morrow-${period}.pdf`;
}
