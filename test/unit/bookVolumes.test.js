import fc from "fast-check";
import { TYPEFACES } from "../../constants/typefaces";
import { buildFileName, describeRange } from "../../features/book/dateRange";
import { planVolumes } from "../../features/book/volumes";
import { createRange } from "../../utils/collections";
import { createDateFormatter } from "../../utils/dateFormatter";
import { shiftDateKey } from "../../utils/dates";
import { buildBookEntry, buildPhotos } from "../support/bookEntries";

/** One entry a day from 1 January 2021. */
function buildDays(dayCount, getFields = () => ({})) {
  return createRange(dayCount).map((index) =>
    buildBookEntry({ entryDate: shiftDateKey("2021-01-01", index), ...getFields(index) })
  );
}

function planAll(bookEntries) {
  const range = { firstDateKey: "2021-01-01", lastDateKey: bookEntries.at(-1).entry.entryDate };
  return planVolumes(bookEntries, range, TYPEFACES.serif);
}

function listRanges(volumes) {
  return volumes.map(({ range }) => `${range.firstDateKey} ${range.lastDateKey}`);
}

describe("volumes", () => {
  test("a year of pages with letters and 60 large photos is one book", () => {
    const bookEntries = buildDays(365, (index) => ({
      body: "a".repeat(600),
      letter: { body: "a".repeat(800) },
      photos: buildPhotos(index < 60 ? 1 : 0)
    }));

    expect(planAll(bookEntries).map((volume) => volume.number)).toEqual([null]);
  });

  test("several years are split between years", () => {
    expect(listRanges(planAll(buildDays(1095)))).toEqual([
      "2021-01-01 2022-12-31",
      "2023-01-01 2023-12-31"
    ]);
  });

  test("a year of many photos is split between months", () => {
    const bookEntries = buildDays(120, () => ({ photos: buildPhotos(1) }));

    expect(listRanges(planAll(bookEntries))).toEqual([
      "2021-01-01 2021-02-28",
      "2021-03-01 2021-04-30"
    ]);
  });

  test("one day is split when it is too large for a volume", () => {
    const bookEntries = buildDays(12, () => ({ entryDate: "2021-01-01", photos: buildPhotos(10) }));

    expect(planAll(bookEntries).map((volume) => volume.number)).toEqual([1, 2]);
  });

  test("any diary is divided in order, with nothing lost and no volume overfull", () => {
    const day = fc.record({ photoCount: fc.nat(10), length: fc.constantFrom(0, 500, 20000) });
    const days = fc.array(day, { minLength: 1, maxLength: 500, size: "max" });
    const property = fc.property(days, (shapes) => {
      const bookEntries = buildDays(shapes.length, (index) => ({
        body: "a".repeat(shapes[index].length),
        photos: buildPhotos(shapes[index].photoCount)
      }));
      const groups = planAll(bookEntries).map((volume) => volume.bookEntries);

      const getDateKey = ({ entry }) => entry.entryDate;
      expect(groups.flat().map(getDateKey)).toEqual(bookEntries.map(getDateKey));
      const photoCounts = groups.map((group) => group.flatMap(({ photos }) => photos).length);
      expect(Math.max(...photoCounts)).toBeLessThan(90);
    });
    fc.assert(property, { seed: 18, numRuns: 15 });
  });
});

describe.each([
  ["2028-02-01", "2028-02-29", "February", "2028", "2028-02"],
  ["2027-01-01", "2027-12-31", "2027", "January to December", "2027"],
  ["2027-03-01", "2027-05-31", "2027", "March to May", "2027-03-01-to-2027-05-31"],
  ["2027-03-04", "2027-03-18", "2027", "4 March to 18 March", "2027-03-04-to-2027-03-18"],
  ["2027-03-04", "2027-03-04", "2027", "4 March", "2027-03-04"],
  ["2025-06-01", "2027-05-31", "2025–2027", "June 2025 to May 2027", "2025-06-01-to-2027-05-31"]
])("the range from %s to %s", (firstDateKey, lastDateKey, title, subtitle, period) => {
  const range = { firstDateKey, lastDateKey };

  test(`is titled "${title}, ${subtitle}"`, () => {
    const dateFormatter = createDateFormatter({ languageTag: "en-GB", timeZone: "UTC" });

    const cover = describeRange(range, dateFormatter);

    expect([cover.title, cover.subtitle.replace(/\s/g, " ")]).toEqual([title, subtitle]);
  });

  test("names its file", () => {
    expect(buildFileName(range)).toBe(`dear-morrow-${period}.pdf`);
  });
});

test("a cover writes its year in the digits of the locale", () => {
  const dateFormatter = createDateFormatter({ languageTag: "fa-IR", timeZone: "UTC" });
  const range = { firstDateKey: "2026-03-05", lastDateKey: "2026-04-09" };

  expect(describeRange(range, dateFormatter).title).toBe("۲۰۲۶");
});

test("a volume within one day has its number in its file name", () => {
  const range = { firstDateKey: "2027-03-04", lastDateKey: "2027-03-04" };

  expect(buildFileName(range, 2)).toBe("dear-morrow-2027-03-04-volume-2.pdf");
});
