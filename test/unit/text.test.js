import { getDisplayTitle, getFirstLineExcerpt } from "../../features/diary/entrySummary";
import { createDateFormatter } from "../../utils/dateFormatter";
import { splitByTextDirection, truncateText } from "../../utils/text";

test("each paragraph takes the direction of its first letter", () => {
  expect(splitByTextDirection("كان يوما جميلا.\nGood day.")).toEqual([
    { direction: "rtl", text: "كان يوما جميلا." },
    { direction: "ltr", text: "Good day." }
  ]);
});

test("paragraphs with one direction stay in one block", () => {
  expect(splitByTextDirection("One\n\n2\nThree")).toHaveLength(1);
});

test("truncateText does not split a surrogate pair", () => {
  expect(truncateText("🌙🌙🌙", 3)).toBe("🌙…");
});

describe.each([
  { title: "Soup", body: "\nFirst\nSecond", expectedTitle: "Soup", expectedExcerpt: "First" },
  {
    title: "",
    body: "Rain all day. I read.",
    expectedTitle: "Rain all day.",
    expectedExcerpt: "I read."
  },
  {
    title: "",
    body: "I got off two stops early and walked, along the ridge",
    expectedTitle: "I got off two stops early and walked…",
    expectedExcerpt: "along the ridge"
  },
  { title: "", body: "", expectedTitle: "1 April", expectedExcerpt: "" }
])("an entry with title '$title'", ({ title, body, expectedTitle, expectedExcerpt }) => {
  const entry = { title, body, entryDate: "2027-04-01" };

  test(`is displayed as '${expectedTitle}'`, () => {
    const dateFormatter = createDateFormatter({ languageTag: "en-GB" });

    expect(getDisplayTitle(entry, dateFormatter)).toBe(expectedTitle);
  });

  test(`has the excerpt '${expectedExcerpt}'`, () => {
    expect(getFirstLineExcerpt(entry)).toBe(expectedExcerpt);
  });
});
