import { describeEntry, getExcerpt } from "../../features/diary/entrySummary";
import { createDateFormatter } from "../../utils/dateFormatter";
import { splitIntoBlocks, truncateText } from "../../utils/text";

test("each paragraph takes the direction of its first letter", () => {
  expect(splitIntoBlocks("كان يوما جميلا.\nGood day.", 10)).toEqual([
    { direction: "rtl", text: "كان يوما جميلا." },
    { direction: "ltr", text: "Good day." }
  ]);
});

test("paragraphs with one direction stay in one block", () => {
  expect(splitIntoBlocks("One\n\n2\nThree", 10)).toHaveLength(1);
});

test("a block ends at the paragraph that fills it", () => {
  const blocks = splitIntoBlocks("One\nTwo\nThree", 2);

  expect(blocks.map((block) => block.text)).toEqual(["One\nTwo", "Three"]);
});

test("truncateText does not split a surrogate pair", () => {
  expect(truncateText("🌙🌙🌙", 3)).toBe("🌙…");
});

test("a titled entry's excerpt is its first line", () => {
  expect(getExcerpt({ title: "Soup", body: "\nFirst\nSecond" })).toBe("First");
});

describe("an untitled entry", () => {
  const entry = { title: "", body: "With my coach\nto St. James's.", entryDate: "2027-04-01" };
  const formatter = createDateFormatter({ languageTag: "en-GB" });

  test("has an excerpt that runs across its lines", () => {
    expect(getExcerpt(entry)).toBe("With my coach to St. James's.");
  });

  test("is announced with its words once", () => {
    expect(describeEntry(entry, formatter, [getExcerpt(entry)])).toMatch(
      /^With my coach to St. James's., Thursday,? 1 April 2027$/
    );
  });
});
