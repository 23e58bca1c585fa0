import { buildMonthRows, findMonthStartIndex } from "../../features/browsing/monthRows";
import { describeNeighbor } from "../../features/browsing/neighborLabel";
import { describeYearsAgo, listPastPages } from "../../features/browsing/pastPages";
import { createDateFormatter } from "../../utils/dateFormatter";

const buildEntries = (...dateKeys) =>
  dateKeys.map((entryDate, index) => ({ id: `e${index}`, entryDate }));

describe("past pages", () => {
  const timeline = buildEntries(
    "2027-02-28",
    "2026-02-28",
    "2024-03-01",
    "2024-02-29",
    "2024-02-28",
    "2024-02-27"
  );

  test.each([
    ["in a common year, the 28th brings the 29th too", "2027-02-28", ["e1", "e3", "e4"]],
    ["in a leap year, the 28th brings only itself", "2028-02-28", ["e0", "e1", "e4"]],
    ["in a leap year, the 29th comes on its own day", "2028-02-29", ["e3"]],
    ["1 March never brings the 29th", "2027-03-01", ["e2"]],
    ["another day has none", "2027-06-01", []]
  ])("%s", (_description, todayKey, expectedIds) => {
    expect(listPastPages(timeline, todayKey).map((entry) => entry.id)).toEqual(expectedIds);
  });

  test.each([
    [1, "a year ago"],
    [4, "four years ago"],
    [25, "25 years ago"]
  ])("%i years back read as '%s'", (yearCount, expectedText) => {
    expect(describeYearsAgo(yearCount)).toBe(expectedText);
  });
});

describe("month rows", () => {
  const entries = buildEntries("2027-01-03", "2027-01-02", "2027-01-01", "2026-12-31");
  const listRows = (options) =>
    buildMonthRows(entries, { startIndex: 0, endIndex: 9, columnCount: 1, ...options }).map(
      (row) => row.entries.map((entry) => entry.id).join() || row.key
    );

  test("never hold two months in one row", () => {
    expect(listRows({ columnCount: 2 })).toEqual(["2027-01", "e0,e1", "e2", "2026-12", "e3"]);
  });

  test("cover only their window", () => {
    expect(listRows({ startIndex: 1, endIndex: 3 })).toEqual(["2027-01", "e1", "e2"]);
  });

  test("repeat a heading under a key of its own where a second section starts", () => {
    expect(listRows({ endIndex: 2, sectionIndex: 1 })).toEqual([
      "2027-01",
      "e0",
      "section:2027-01",
      "e1"
    ]);
  });

  test("of a month start at its newest entry", () => {
    expect([2, 3].map((index) => findMonthStartIndex(entries, index))).toEqual([0, 3]);
  });
});

test.each([
  ["2027-01-08", "Same day"],
  ["2027-01-07", "Thursday"],
  ["2027-01-14", "Thursday"],
  ["2027-01-15", "15 January"],
  ["2023-01-08", "8 Jan 2023"]
])("from Friday 8 January 2027, a page of %s is named '%s'", (entryDate, expectedText) => {
  const formatter = createDateFormatter({ languageTag: "en-GB" });

  expect(describeNeighbor({ entryDate }, { entryDate: "2027-01-08" }, formatter)).toBe(
    expectedText
  );
});
