import fc from "fast-check";
import { listRowSnippets, splitAtMatches } from "../../features/search/highlight";
import { parseQuery } from "../../features/search/parseQuery";
import { searchEntries } from "../../features/search/searchEntries";

async function isFound(query, body) {
  const matches = await searchEntries([{ title: "", body }], { terms: parseQuery(query) });
  return matches.entries.length === 1;
}

function markMatches(text, query, isWholeWord = false) {
  return splitAtMatches(text, { terms: parseQuery(query), isWholeWord })
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

test.each([
  ["cafe", "Café"],
  ["cafe", "Cafe\u0301"],
  ["CAFÉ", "cafe"],
  ["strasse", "Straße"],
  ["straße", "STRAẞE"],
  ["lodz", "Łódź"],
  ["oslo", "Øslo"],
  ["viet", "Việt"],
  ["οδος", "ΟΔΌΣ"],
  ["москва", "Москва"],
  ["еще", "ещё"],
  ["мой", "мои\u0306"],
  ["istanbul", "İstanbul"],
  ["ışık", "Işık"],
  ["didn't", "didn’t"],
  ["didn't", "didn´t"],
  ['צה"ל', "צה״ל"],
  ["公园", "今天去公园散步"],
  ["학교", "학교에"],
  ["학교", "학교에".normalize("NFD")],
  ["カフェ", "ｶﾌｪ"],
  ["パン", "ﾊﾟﾝ"],
  ["كتب", "كَتَبَ"],
  ["שלום", "שָׁלוֹם"],
  ["❤", "❤️"],
  [".*", "a .* b"],
  ["(", "(aside)"]
])("%s finds %s", async (query, body) => {
  expect(await isFound(query, body)).toBe(true);
});

test.each([
  ["하", "학교"],
  ["かき", "かぎ"],
  ["ハン", "ﾊﾟﾝ"],
  ["мои", "мой"],
  ["мои", "мои\u0306"],
  ["कल", "काल"],
  [".*", "anything"],
  ["(", "anything"],
  ["soup bread", "only soup"]
])("%s does not find %s", async (query, body) => {
  expect(await isFound(query, body)).toBe(false);
});

describe("a phrase", () => {
  test.each([
    '"green tea"',
    "“green tea”",
    "„green tea“",
    "”green tea”",
    "« green tea »",
    "»green tea«",
    "‹green tea›",
    "「green tea」",
    "『green tea』",
    "＂green tea＂",
    "'green tea'",
    "‘green tea’",
    "‚green tea‘",
    '"green   tea'
  ])("is read from %s", (query) => {
    expect(parseQuery(query)).toEqual(["green tea"]);
  });

  test.each([
    ["didn't see Tom's", ["didn't", "see", "tom's"]],
    ["'tis cold", ["'tis", "cold"]],
    ["‘didn’t go’ home", ["didn't go", "home"]],
    ['rain "green tea" "old shed"', ["rain", "green tea", "old shed"]],
    ['12" vinyl shop', ['12"', "vinyl", "shop"]],
    ["צה״ל ארה״ב", ['צה"ל', 'ארה"ב']],
    ['""', []]
  ])("among other words in %s", (query, expectedTerms) => {
    expect(parseQuery(query)).toEqual(expectedTerms);
  });

  test.each([
    ["A pot of Green tea.", true],
    ["green, green\n  tea", true],
    ["tea on the green", false],
    ["greentea", false]
  ])("in %j is found: %s", async (body, isExpected) => {
    expect(await isFound('"green tea"', body)).toBe(isExpected);
  });
});

describe("criteria", () => {
  const entries = [
    { title: "Soup", body: "rain", mood: "sad" },
    { title: "", body: "rain", mood: "happy" },
    { title: "", body: "sun", mood: "happy" },
    { title: "", body: "rain", mood: null }
  ];

  test.each([
    ["terms match across title and body", { terms: ["rain", "soup"] }, [0]],
    ["a phrase does not span title and body", { terms: ["soup rain"] }, []],
    ["moods widen among themselves", { terms: [], moods: ["sad", "happy"] }, [0, 1, 2]],
    ["a mood narrows the terms", { terms: ["rain"], moods: ["happy"] }, [1]]
  ])("%s", async (_description, criteria, expectedIndexes) => {
    const matches = await searchEntries(entries, criteria);

    expect(matches.entries.map((entry) => entries.indexOf(entry))).toEqual(expectedIndexes);
  });

  test("an aborted search has no result", async () => {
    expect(
      await searchEntries(entries, { terms: ["rain"] }, { signal: AbortSignal.abort() })
    ).toBeNull();
  });
});

describe("highlighting", () => {
  test.each([
    ["Große Straße am Café", "cafe", "Große Straße am [Café]"],
    ["Straße", "stras", "[Straß]e"],
    ["Cafe\u0301 noir", "cafe", "[Cafe\u0301] noir"],
    ["İİ İstanbul!", "istanbul", "İİ [İstanbul]!"],
    ["ﾊﾟﾝとｶﾌｪへ", "カフェ", "ﾊﾟﾝと[ｶﾌｪ]へ"],
    ["… ﬁne 🌙 day", "🌙 fine", "… [ﬁne] [🌙] day"]
  ])("%s with query %s", (text, query, expectedText) => {
    expect(markMatches(text, query)).toBe(expectedText);
  });

  test("of whole words skips the same letters inside a word", () => {
    expect(markMatches("Tea instead", "tea", true)).toBe("[Tea] instead");
  });

  test("covers a phrase across a line break", () => {
    expect(markMatches("a green\ntea, green", '"green tea"')).toBe("a [green\ntea], green");
  });

  test("covers exactly the match between any surrounding characters", () => {
    const unit = fc.constantFrom("ß", "e\u0301", "İ", "ﬁ", "ﾊﾟ", "🌙", "…", "학", " ", "Σ");
    const text = fc.string({ unit, maxLength: 450, size: "max" });
    const property = fc.property(text, text, (before, after) => {
      expect(markMatches(`${before}Łódź${after}`, "lodz")).toBe(`${before}[Łódź]${after}`);
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });

  test("folds a long page only a few times, even when folding changes its length", () => {
    const body = `Well… ${"We went to the market and had tea. ".repeat(550)}`;
    const normalize = jest.spyOn(String.prototype, "normalize");

    markMatches(body, "tea");

    const foldedLength = normalize.mock.contexts.join("").length;
    normalize.mockRestore();
    expect(foldedLength).toBeLessThan(12 * body.length);
  });

  test("a snippet starts at a word shortly before the match", () => {
    const body = `${"Großes Wetter. ".repeat(200)}We found the little café by the bridge.`;

    expect(listRowSnippets(body, { terms: ["cafe"] })).toEqual(["…the little café by the bridge."]);
  });
});
