import fc from "fast-check";
import { convertHtmlToText } from "../../features/import/htmlToText";
import {
  convertMarkdownToText,
  convertTitledMarkdown,
  parseMarkdown
} from "../../features/import/markdownToText";

const PROPERTY_OPTIONS = { seed: 18, numRuns: 2000 };

test.each([
  ["emphasis", "**a** *b* ~~c~~ ==d== ++e++ `f`", "a b c d e f"],
  ["backslash escapes", "Done\\. \\(really\\) 1\\-2", "Done. (really) 1-2"],
  ["line and paragraph breaks", "a\nb\n\n\n\nc", "a\nb\n\nc"],
  ["headings and quotes", "## Later\n> said\n\nend", "Later\n\nsaid\n\nend"],
  ["nested bullets", "- a\n  - b\n- c", "• a\n  • b\n• c"],
  ["a list with gaps", "- a\n\n- b\n\nafter", "• a\n• b\n\nafter"],
  ["the numbers that were typed", "3. a\n7. b", "3. a\n7. b"],
  ["a year alone on a line", "It was\n\n1984\\.\n\n1985.", "It was\n\n1984.\n\n1985."],
  ["a date that looks like two lists", "1. 2. 2021 rain", "1. 2. 2021 rain"],
  ["tasks", "- [ ] milk\n- [x] eggs", "☐ milk\n✓ eggs"],
  ["a rule", "a\n\n---\n\nb", "a\n\n* * *\n\nb"],
  ["a code block", "```\na <b>\n  c\n```", "a <b>\n  c"],
  ["words after a fence", "~~~ evening ~~~\nrain", "evening\nrain"],
  ["indented prose", "    an *indented* start", "an indented start"],
  ["a table", "a | b\n--- | ---\n1 | 2", "a · b\n1 · 2"],
  ["a web link", "[the recipe](https://example.org/r)", "the recipe (https://example.org/r)"],
  ["a bare address", "<https://example.org>", "https://example.org"],
  ["a picture on the web", "![](https://example.org/a.jpg)", "https://example.org/a.jpg"],
  ["wiki links", "[[Mum]] and [[people/jo|Jo]]", "Mum and Jo"],
  ["a footnote", "[^1]: aside", "[^1]: aside"],
  ["inline HTML", "a<br>b <u>c</u> &amp; d", "a\nb c & d"],
  ["brackets that are not tags", "<sigh> x<b and y>z <3", "<sigh> x<b and y>z <3"],
  ["a long row of arrows", `${">".repeat(120)}\nend`, `${">".repeat(120)}\nend`],
  ["arithmetic", "C++ and C++, 2 == 2 == 2", "C++ and C++, 2 == 2 == 2"]
])("Markdown with %s becomes clean text", (_description, markdown, expected) => {
  expect(convertMarkdownToText(markdown).text).toBe(expected);
});

test("Markdown pictures leave the text, and a caption stays", () => {
  expect(
    convertMarkdownToText("![At the pier](a.jpg)\n\n![[b c.png|300]]\n\n![d.jpg](d.jpg)")
  ).toEqual({
    text: "At the pier",
    mediaReferences: ["a.jpg", "b%20c.png", "d.jpg"]
  });
});

test.each([
  ["# Rain\\!\nAll day", "Rain!", "All day"],
  ["#rain all day", "", "#rain all day"],
  ["Morning\n\n# Noon", "", "Morning\n\nNoon"]
])("only a leading heading is a title: %j", (markdown, title, text) => {
  expect(convertTitledMarkdown(markdown)).toMatchObject({ title, text });
});

test.each([
  ["a paragraph for each line", "<p>a</p>\n<p>b</p>", "a\nb"],
  ["an empty paragraph", "<p>a</p><p></p><p>b</p>", "a\n\nb"],
  ["a paragraph with only a break", "<p>a</p><p><br></p><p>b</p>", "a\n\nb"],
  ["lists", "<ol><li>a</li><li><p>b</p><ul><li>c</li></ul></li></ol>", "1. a\n2. b\n  • c"],
  ["entities", "<p>fish &amp; chips &lt;3 &#127769;</p>", "fish & chips <3 🌙"],
  ["styles and scripts", "<style>p{}</style><script>go()</script>a", "a"]
])("HTML with %s becomes clean text", (_description, html, expected) => {
  expect(convertHtmlToText(html).text).toBe(expected);
});

test("skipping the parser for prose gives the parser's result", () => {
  const piece = fc.constantFrom(
    ...'a é 🌙 1 . ! ( ) ] - # > " : \\ \\. \\* \\[ \\- \\\\ \\a * + ='.split(" "),
    " ",
    "  ",
    "\n",
    "\n\n",
    "word ",
    "\n\nword",
    "- ",
    "1. ",
    "```",
    "<ul>"
  );
  fc.assert(
    fc.property(fc.string({ unit: piece }), (markdown) => {
      expect(convertMarkdownToText(markdown)).toEqual(parseMarkdown(markdown));
    }),
    PROPERTY_OPTIONS
  );
});

test("every word survives any markup around it, in order", () => {
  const markup = fc.constantFrom(
    ..."* ** _ ` ``` ~~ ~~~ == [ ] [[ ]] ( ) < > <b> </p> <!-- --> & | # - 1. \\ --- !".split(" "),
    " ",
    "\n",
    "\n\n",
    "    "
  );
  fc.assert(
    fc.property(fc.array(fc.string({ unit: markup, maxLength: 4 }), { minLength: 1 }), (gaps) => {
      const words = gaps.map((_gap, index) => `word${index}x`);
      const markdown = gaps.map((gap, index) => gap + words[index]).join("");
      // A wiki link with a label shows only the label.
      fc.pre(!/\[\[.*\|.*\]\]/.test(markdown));

      expect(convertMarkdownToText(markdown).text.match(/word\d+x/g)).toEqual(words);
    }),
    PROPERTY_OPTIONS
  );
});
