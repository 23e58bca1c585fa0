import { isValidDateKey } from "../../utils/dates";

// A date is `{ text, dayFirst, monthFirst }`: what was written, and its date key in each order.
// The keys differ only for a spelling such as 03/04/2021. One of them is null for 30/04/2021.

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " "
  );

const YEAR = "([12]\\d{3})";
const NUMBER = "(\\d{1,2})";
const DAY = `${NUMBER}(?:st|nd|rd|th)?`;
const GAP = "[-_./, ]{1,2}";
const MONTH = `(${[...MONTH_NAMES, "sept", ...MONTH_NAMES.map((name) => name.slice(0, 3))].join("|")})`;

function defineSpelling(source, fieldNames) {
  return { pattern: new RegExp(`(?<!\\d)${source}(?!\\d)`, "i"), fieldNames };
}

const SPELLINGS = [
  defineSpelling(`${YEAR}[-_./ 年년] ?${NUMBER}[-_./ 月월] ?${NUMBER}`, ["year", "month", "day"]),
  // A time of day may follow, as in 202101011830.
  defineSpelling("((?:19|20)\\d\\d)(\\d\\d)(\\d\\d)(?:\\d{6}|\\d{4})?", ["year", "month", "day"]),
  defineSpelling(`${NUMBER}([-_./ ] ?)${NUMBER}\\2${YEAR}`, ["first", "gap", "second", "year"]),
  defineSpelling(`${DAY}${GAP}${MONTH}${GAP}${YEAR}`, ["day", "month", "year"]),
  defineSpelling(`(?<![a-z])${MONTH}${GAP}${DAY}${GAP}${YEAR}`, ["month", "day", "year"]),
  // Folders such as 2020/08-August/29.
  defineSpelling(`${YEAR}${GAP}(?:\\d\\d${GAP})?${MONTH}${GAP}${DAY}`, ["year", "month", "day"])
];
const TIME_PATTERN = /(?<!\d)(\d{1,2})[:.](\d\d)(?:[:.]\d\d)?\s*(?:([ap])\.?\s?m)?/i;

function padNumber(value) {
  return String(value).padStart(2, "0");
}

function buildDateKey(year, month, day) {
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  const dateKey = `${year}-${padNumber(monthNumber)}-${padNumber(day)}`;
  return isValidDateKey(dateKey) ? dateKey : null;
}

function buildDate(match, fieldNames) {
  const fields = Object.fromEntries(fieldNames.map((name, index) => [name, match[index + 1]]));
  const { year, month, day, first, second } = fields;
  return {
    text: match[0],
    dayFirst: buildDateKey(year, month ?? second, day ?? first),
    monthFirst: buildDateKey(year, month ?? first, day ?? second)
  };
}

export function createDate(dateKey) {
  return { text: dateKey, dayFirst: dateKey, monthFirst: dateKey };
}

/** The first date in `text`, or null. A year needs four digits: 20/05/21 has three readings. */
export function findDate(text) {
  // Folds no-break spaces and full-width digits.
  const plainText = text.normalize("NFKC");
  const dates = SPELLINGS.map(({ pattern, fieldNames }) => [pattern.exec(plainText), fieldNames])
    .filter(([match]) => match)
    .sort(([left], [right]) => left.index - right.index)
    .map(([match, fieldNames]) => buildDate(match, fieldNames));
  return dates.find((date) => date.dayFirst || date.monthFirst) ?? null;
}

/** The date nearest to the end of `path`, so a file's own date outranks its folder's. */
export function findDateInPath(path) {
  const segments = path.split("/").slice(-4);
  for (let count = 1; count <= segments.length; count += 1) {
    const date = findDate(segments.slice(-count).join("/"));
    if (date) return date;
  }
  return null;
}

/** The first time of day in `text` as "HH:mm", or null. */
export function findTime(text) {
  const [, hour, minute, period] = TIME_PATTERN.exec(text) ?? [];
  const hourOfDay = period ? (hour % 12) + (period.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  return hourOfDay < 24 && minute < 60 ? `${padNumber(hourOfDay)}:${minute}` : null;
}

/**
 * `{ dateOrder }` when `dates` settle it or it makes no difference. Otherwise `{ ambiguousDate }`,
 * a date to ask the user about.
 */
export function inferDateOrder(dates) {
  const hasDayFirstDate = dates.some((date) => !date.monthFirst);
  const hasMonthFirstDate = dates.some((date) => !date.dayFirst);
  const ambiguousDate = dates.find(
    ({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst
  );
  if (ambiguousDate && hasDayFirstDate === hasMonthFirstDate) return { ambiguousDate };
  return { dateOrder: hasMonthFirstDate ? "monthFirst" : "dayFirst" };
}

export function resolveDateKey(date, dateOrder) {
  return date[dateOrder] ?? date.dayFirst ?? date.monthFirst;
}
