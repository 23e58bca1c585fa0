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
