import { getYear, shiftDateKey, shiftMonthKey, toMonthKey, toYearKey } from "../../utils/dates";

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
  const { formatYear, formatMonth, formatMonthAndYear, formatDayAndMonth, formatDateWithYear } =
    dateFormatter;
  const years = formatEnds(range, (dateKey) => formatYear(getYear(dateKey)), "–");
  if (isSameRange(range, getMonthRange(range.firstDateKey))) {
    const monthKey = toMonthKey(range.firstDateKey);
    return { title: formatMonth(monthKey), subtitle: years, label: formatMonthAndYear(monthKey) };
  }

  function formatRange(formatMonthKey, formatDay) {
    const formatEnd = (dateKey) =>
      coversWholeMonths(range) ? formatMonthKey(toMonthKey(dateKey)) : formatDay(dateKey);
    return formatEnds(range, formatEnd, " to ");
  }

  const label = formatRange(formatMonthAndYear, formatDateWithYear);
  const subtitle = isWithinOneYear(range) ? formatRange(formatMonth, formatDayAndMonth) : label;
  return { title: years, subtitle, label };
}

/** Made of dates alone, so nothing that the user wrote reaches a path. */
export function buildFileName(range, volumeNumber) {
  const { firstDateKey } = range;
  let period = formatEnds(range, (dateKey) => dateKey, "-to-");
  if (isSameRange(range, getMonthRange(firstDateKey))) period = toMonthKey(firstDateKey);
  if (isSameRange(range, getYearRange(firstDateKey))) period = toYearKey(firstDateKey);
  // Only volumes within one day can share a range.
  const needsNumber = volumeNumber && firstDateKey === range.lastDateKey;
  return `dear-morrow-${period}${needsNumber ? `-volume-${volumeNumber}` : ""}.pdf`;
}
