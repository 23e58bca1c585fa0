import { createDateFormatter } from "../../utils/dateFormatter";
import { isValidDateKey, listMonthWeeks, shiftMonthKey } from "../../utils/dates";

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "a date key is formatted unshifted in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    const { formatDayAndMonth } = createDateFormatter({ languageTag: "en-GB" });

    expect(formatDayAndMonth("2027-04-01")).toBe("1 April");
  }
);

test.each([
  ["en-US", "Thursday, April 1, 2027"],
  ["de-DE", "Donnerstag, 1. April 2027"],
  ["ko-KR", "2027년 4월 1일 목요일"]
])("a date follows the locale %s", (languageTag, expectedText) => {
  expect(createDateFormatter({ languageTag }).formatFullDate("2027-04-01")).toBe(expectedText);
});

test.each([
  ["zh-CN", "1936年10月"],
  ["hu-HU", "1936. október"],
  ["en-GB-u-fw-mon", "October 1936"]
])("a month and year follow the order of %s", (languageTag, expectedText) => {
  expect(createDateFormatter({ languageTag }).formatMonthAndYear("1936-10")).toBe(expectedText);
});

test.each([
  ["en-GB", "Wed"],
  ["fr-FR", "mer."],
  ["zh-CN", "周三"],
  ["fa-IR", "چ"],
  ["ar-EG", "ر"]
])("a weekday fits a calendar column in %s", (languageTag, expectedText) => {
  expect(createDateFormatter({ languageTag }).formatWeekday("2027-01-06")).toBe(expectedText);
});

test.each([
  ["zh-CN", "16", "2027"],
  ["fa-IR", "۱۶", "۲۰۲۷"],
  ["ar-EG", "١٦", "٢٠٢٧"]
])("days, years and titles share the digits of %s", (languageTag, expectedDay, expectedYear) => {
  const formatter = createDateFormatter({ languageTag });

  expect(formatter.formatDayNumber("2027-01-16")).toBe(expectedDay);
  expect(formatter.formatYear(2027)).toBe(expectedYear);
  expect(formatter.formatMonthAndYear("2027-01")).toContain(expectedYear);
});

describe("with the Intl of Hermes", () => {
  const { DateTimeFormat } = Intl;

  // It ignores `calendar` on iOS, and maps `hour12` to the cycles that start at 0 and end at 24.
  function createHermesFormat(locale, { hour12, ...options }) {
    const hourCycle = hour12 === undefined ? options.hourCycle : hour12 ? "h11" : "h24";
    return new DateTimeFormat(locale, { ...options, calendar: undefined, hourCycle });
  }

  beforeEach(() => {
    jest.spyOn(Intl, "DateTimeFormat").mockImplementation(createHermesFormat);
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["en-US", true, "00:05", /^00:05$/],
    ["en-GB", false, "12:30", /^12:30\spm$/],
    ["en-US", null, "21:30", /^9:30\sPM$/]
  ])("%s with uses24HourClock=%s shows %s", (languageTag, uses24HourClock, time, expectedText) => {
    const formatter = createDateFormatter({ languageTag, uses24HourClock, timeZone: "Asia/Tokyo" });

    expect(formatter.formatTime(`2027-01-07T${time}:00+09:00`)).toMatch(expectedText);
    expect(formatter.formatTimeOfDay(time)).toMatch(expectedText);
  });

  test("a Thai date has the Gregorian year", () => {
    expect(createDateFormatter({ languageTag: "th-TH" }).formatFullDate("2027-01-07")).toContain(
      "2027"
    );
  });
});

test.each([
  [0, 5],
  [1, 4],
  [6, 6]
])("with firstWeekday=%i, Friday 1 January 2027 is in column %i", (firstWeekday, expectedIndex) => {
  expect(listMonthWeeks("2027-01", firstWeekday)[0].indexOf("2027-01-01")).toBe(expectedIndex);
});

test("February of a leap year lists 29 days", () => {
  expect(listMonthWeeks("2028-02", 1).flat().filter(Boolean)).toHaveLength(29);
});

test("shiftMonthKey crosses a year boundary", () => {
  expect(shiftMonthKey("2027-01", -1)).toBe("2026-12");
});

test.each(["2027-02-29", "2027-13-01", "27-1-1", undefined])("%s is not a date key", (value) => {
  expect(isValidDateKey(value)).toBe(false);
});
