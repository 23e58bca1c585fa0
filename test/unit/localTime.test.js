import { shiftLocalTime, toLocalDateKey, toLocalTime, toTimestamp } from "../../utils/localTime";

// Each row is [timeZone, timestamp, dateKey, localTime].
const CONVERSIONS = [
  ["America/New_York", "2027-01-08T03:00:00.000Z", "2027-01-07", "22:00"],
  ["America/New_York", "2027-03-14T12:00:00.000Z", "2027-03-14", "08:00"],
  ["Asia/Kathmandu", "2027-01-07T18:20:00.000Z", "2027-01-08", "00:05"],
  ["Pacific/Kiritimati", "2026-12-31T10:00:00.000Z", "2027-01-01", "00:00"],
  // These wall-clock times do not exist in London and in Nuuk, where the gap ends the day.
  ["Asia/Tokyo", "2027-03-27T16:30:00.000Z", "2027-03-28", "01:30"],
  ["Asia/Tokyo", "2027-03-27T14:30:00.000Z", "2027-03-27", "23:30"]
];

describe.each(["UTC", "Europe/London", "America/Nuuk"])(
  "in a process that started in %s",
  (zone) => {
    beforeEach(() => setTimeZone(zone));

    test.each(CONVERSIONS)("%s shows %s as %s %s", (timeZone, timestamp, dateKey, localTime) => {
      expect(toLocalDateKey(timestamp, timeZone)).toBe(dateKey);
      expect(toLocalTime(timestamp, timeZone)).toBe(localTime);
      expect(toTimestamp(dateKey, localTime, timeZone)).toBe(timestamp);
    });
  }
);

test("a midnight that daylight saving skips becomes the first instant of that day", () => {
  expect(toTimestamp("2018-11-04", "00:00", "America/Sao_Paulo")).toBe("2018-11-04T03:00:00.000Z");
});

test("an invalid instant throws instead of giving a null date key", () => {
  expect(() => toLocalDateKey("soon", "UTC")).toThrow(RangeError);
});

test("an unknown time zone throws", () => {
  expect(() => toTimestamp("2027-01-07", "08:00", "Mars/Olympus")).toThrow(RangeError);
});

test.each([
  ["21:00", 15, "21:15"],
  ["23:45", 15, "00:00"],
  ["00:00", -15, "23:45"]
])("%s shifted by %i minutes is %s", (localTime, minuteCount, expected) => {
  expect(shiftLocalTime(localTime, minuteCount)).toBe(expected);
});
