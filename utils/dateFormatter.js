import { createRange } from "./collections";
import { getDayOfMonth, parseDateKey, shiftDateKey } from "./dates";

// The most characters that fit a calendar's column or a row's date.
const MAX_WEEKDAY_LENGTH = 4;
const SAMPLE_WEEK = createRange(7).map((index) => shiftDateKey("2001-01-01", index));

/** Returns a getter that calls `createValue` once, on first use. Intl objects are slow to build. */
function createLazyGetter(createValue) {
  let value;
  return () => (value ??= createValue());
}

/**
 * The month grid is Gregorian, so labels must be too. Hermes on iOS ignores the `calendar` option
 * and follows only the tag. The tag's own extension goes, since a second one is a RangeError.
 */
function toGregorianTag(languageTag) {
  return `${languageTag.split("-u-")[0]}-u-ca-gregory`;
}

/** Hermes maps `hour12` to the cycles h11 and h24, which give "0:30 pm" and "24:05". */
function selectHourCycle(uses24HourClock) {
  if (typeof uses24HourClock !== "boolean") return {};
  return { hourCycle: uses24HourClock ? "h23" : "h12" };
}

/** Formats dates with the order, abbreviations and digits of the locale. */
export function createDateFormatter({ languageTag, uses24HourClock, timeZone }) {
  const locale = toGregorianTag(languageTag);

  function defineInstantFormat(options) {
    const getFormat = createLazyGetter(() => new Intl.DateTimeFormat(locale, options));
    return (instant) => getFormat().format(new Date(instant));
  }

  function defineDateKeyFormat(options) {
    const formatInstant = defineInstantFormat({ ...options, timeZone: "UTC" });
    return (dateKey) => formatInstant(parseDateKey(dateKey));
  }

  function defineMonthKeyFormat(options) {
    const formatDateKey = defineDateKeyFormat(options);
    return (monthKey) => formatDateKey(`${monthKey}-01`);
  }

  // A date format would add a unit to a lone number, as in "8日".
  const getDigitFormat = createLazyGetter(
    () => new Intl.NumberFormat(locale, { useGrouping: false })
  );
  const formatDigits = (value) => getDigitFormat().format(value);

  const getWeekdayFormat = createLazyGetter(() => {
    const formatShort = defineDateKeyFormat({ weekday: "short" });
    const fitsColumn = (dateKey) => formatShort(dateKey).length <= MAX_WEEKDAY_LENGTH;
    return SAMPLE_WEEK.every(fitsColumn) ? formatShort : defineDateKeyFormat({ weekday: "narrow" });
  });

  const dayAndMonth = { day: "numeric", month: "long" };
  const hourAndMinute = { hour: "numeric", minute: "2-digit", ...selectHourCycle(uses24HourClock) };
  const formatUtcTime = defineInstantFormat({ ...hourAndMinute, timeZone: "UTC" });
  return {
    formatFullDate: defineDateKeyFormat({ weekday: "long", ...dayAndMonth, year: "numeric" }),
    formatAbbreviatedDate: defineDateKeyFormat({
      weekday: "short",
      day: "numeric",
      month: "short",
      year: "numeric"
    }),
    formatDateWithYear: defineDateKeyFormat({ day: "numeric", month: "short", year: "numeric" }),
    formatDateWithWeekday: defineDateKeyFormat({ weekday: "short", ...dayAndMonth }),
    formatLongDateWithWeekday: defineDateKeyFormat({ weekday: "long", ...dayAndMonth }),
    formatLongDate: defineDateKeyFormat({ ...dayAndMonth, year: "numeric" }),
    formatDayAndMonth: defineDateKeyFormat(dayAndMonth),
    formatDayNumber: (dateKey) => formatDigits(getDayOfMonth(dateKey)),
    formatWeekday: (dateKey) => getWeekdayFormat()(dateKey),
    formatLongWeekday: defineDateKeyFormat({ weekday: "long" }),
    formatMonth: defineMonthKeyFormat({ month: "long" }),
    formatMonthAndYear: defineMonthKeyFormat({ month: "long", year: "numeric" }),
    formatYear: formatDigits,
    formatTime: defineInstantFormat({ ...hourAndMinute, timeZone }),
    /** `localTime` is a wall-clock "HH:mm". */
    formatTimeOfDay: (localTime) => formatUtcTime(`1970-01-01T${localTime}:00Z`)
  };
}
