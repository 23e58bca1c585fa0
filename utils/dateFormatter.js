import { parseDateKey } from "./dates";

/** Locale-aware formatting. Each Intl formatter is built on first use, because building is slow. */
export function createDateFormatter({ languageTag, uses24HourClock, timeZone }) {
  function defineDateKeyFormat(options) {
    let format;
    return (dateKey) => {
      // The month grid is Gregorian, so labels must be too, whatever the locale's default is.
      format ??= new Intl.DateTimeFormat(languageTag, {
        ...options,
        calendar: "gregory",
        timeZone: "UTC"
      });
      return format.format(parseDateKey(dateKey));
    };
  }

  function defineMonthKeyFormat(options) {
    const formatDateKey = defineDateKeyFormat(options);
    return (monthKey) => formatDateKey(`${monthKey}-01`);
  }

  function formatTime(instant) {
    const hour12 = typeof uses24HourClock === "boolean" ? !uses24HourClock : undefined;
    const options = { hour: "numeric", minute: "2-digit", hour12, timeZone };
    return new Intl.DateTimeFormat(languageTag, options).format(new Date(instant));
  }

  const dayAndMonth = { day: "numeric", month: "long" };
  return {
    formatFullDate: defineDateKeyFormat({ weekday: "long", ...dayAndMonth, year: "numeric" }),
    formatDateWithYear: defineDateKeyFormat({ day: "numeric", month: "short", year: "numeric" }),
    formatDateWithWeekday: defineDateKeyFormat({ weekday: "short", ...dayAndMonth }),
    formatDayAndMonth: defineDateKeyFormat(dayAndMonth),
    formatWeekday: defineDateKeyFormat({ weekday: "short" }),
    formatMonth: defineMonthKeyFormat({ month: "long" }),
    formatShortMonth: defineMonthKeyFormat({ month: "short" }),
    formatMonthAndYear: defineMonthKeyFormat({ month: "long", year: "numeric" }),
    formatTime
  };
}
