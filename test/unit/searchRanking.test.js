import fc from "fast-check";
import { buildRowText } from "../../features/browsing/rowText";
import { parseQuery } from "../../features/search/parseQuery";
import { searchEntries } from "../../features/search/searchEntries";
import { createRange } from "../../utils/collections";

const FILLER = "Nothing much happened. ".repeat(20);

function runSearch(query, bodies, options) {
  const entries = bodies.map((body) => ({ title: "", body }));
  return searchEntries(entries, { terms: parseQuery(query) }, options);
}

async function listFoundBodies(query, bodies, options) {
  return (await runSearch(query, bodies, options)).entries.map((entry) => entry.body);
}

describe("results", () => {
  test("with the whole word come first, and each group keeps its order", async () => {
    const bodies = ["instead", "steady, then tea.", "a teapot", "(Tea)", "coffee"];

    expect(await listFoundBodies("tea", bodies)).toEqual([
      "steady, then tea.",
      "(Tea)",
      "instead",
      "a teapot"
    ]);
  });

  test.each([
    ["tea cake", "tea and cupcakes", 0],
    ["дом", "рядом", 0],
    ["дом", "мой дом.", 1],
    ["66", "1666", 0],
    ["公园", "今天去公园散步", 1],
    ["cafe", "去cafe了", 1],
    ["ตลาด", "ไปตลาดมา", 1],
    ["학교", "학교에", 1]
  ])("for %s in %s have wholeWordCount=%i", async (query, body, expectedCount) => {
    expect(await runSearch(query, [body])).toEqual({
      entries: [{ title: "", body }],
      wholeWordCount: expectedCount
    });
  });

  test("agree with splitting the text into words", async () => {
    const text = fc.string({ unit: fc.constantFrom("a", "b", " ", ".", "\n"), maxLength: 12 });
    const property = fc.asyncProperty(fc.array(text), async (bodies) => {
      const hasWord = (body) => body.split(/[^ab]/).includes("ab");
      expect(await listFoundBodies("ab", bodies)).toEqual([
        ...bodies.filter(hasWord),
        ...bodies.filter((body) => body.includes("ab") && !hasWord(body))
      ]);
    });
    await fc.assert(property, { seed: 16, numRuns: 200 });
  });

  test("rank a whole word in a letter above a part of a word in a page", async () => {
    const getLetter = (entry) => (entry.body === "rain" ? { body: "Have some tea." } : null);

    expect(await listFoundBodies("tea", ["instead", "rain"], { getLetter })).toEqual([
      "rain",
      "instead"
    ]);
  });

  test("for a common word fill the first screen before most entries are read", async () => {
    const getLetter = jest.fn(() => null);
    const previews = [];
    const onPreview = ({ entries }) =>
      previews.push({ resultCount: entries.length, readCount: getLetter.mock.calls.length });

    await runSearch("tea", createRange(5000).fill("tea"), { getLetter, onPreview });

    expect(previews).toHaveLength(1);
    expect(previews[0].resultCount).toBeGreaterThanOrEqual(20);
    expect(previews[0].readCount).toBeLessThan(100);
  });
});

describe("a result's row shows", () => {
  const buildRow = (query, entry, letter = null) =>
    buildRowText({ title: "", body: "", ...entry }, letter, parseQuery(query));

  test("the whole word, not an earlier part of another word", () => {
    const { excerpts } = buildRow("tea", { body: `Instead. ${FILLER}We drank some tea.` });

    expect(excerpts).toEqual(["…drank some tea."]);
  });

  test("a passage for each of two distant words", () => {
    const { excerpts } = buildRow("shed soup", { body: `Soup. ${FILLER}Cleared out the shed.` });

    expect(excerpts).toEqual([expect.stringMatching(/^Soup\./), "…out the shed."]);
  });

  test("one passage for two close words", () => {
    expect(buildRow("old shed", { body: "The old shed." }).excerpts).toEqual(["The old shed."]);
  });

  test("the end of a long title that matches there", () => {
    const title = "The day on which we finally got round to the shed";

    expect(buildRow("shed", { title }).title).toBe("…to the shed");
  });

  test("a short title whole", () => {
    const title = "An afternoon in the shed";

    expect(buildRow("shed", { title, body: "Dusty." })).toMatchObject({
      title,
      excerpts: ["Dusty."]
    });
  });

  test("the letter's words when only the letter matches", () => {
    expect(buildRow("tea", { body: "Rain." }, { body: "Have tea." })).toMatchObject({
      excerpts: ["Have tea."],
      isInLetter: true
    });
  });
});
