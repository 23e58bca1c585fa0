import { collapseWhitespace } from "../../utils/text";
import { foldText } from "./foldText";

// Languages pair these in different ways, so any of them opens or closes a phrase. Folding has
// already turned the curly and full-width marks into straight ones.
const DOUBLE_QUOTES = '"‟«»‹›「」『』〝〞〟《》〈〉';
// A phrase that is still being typed has no closing mark.
const DOUBLE_QUOTED = `[${DOUBLE_QUOTES}]([^${DOUBLE_QUOTES}]*)[${DOUBLE_QUOTES}]?`;
// A single mark is an apostrophe unless a pair of them encloses whole words.
const SINGLE_QUOTED = "['‚‛](.+?)'(?=\\s|$)";
// A Hebrew abbreviation has a double quotation mark before its last letter.
const HEBREW_ABBREVIATION_END = '"[\\u05D0-\\u05EA](?=\\s|$)';
// An unpaired mark inside a word belongs to it, as in 12".
const WORD = `([^\\s${DOUBLE_QUOTES}]+(?:${HEBREW_ABBREVIATION_END})?(?:"(?!.*[${DOUBLE_QUOTES}])\\S*)?)`;
const TERM_PATTERN = new RegExp([DOUBLE_QUOTED, SINGLE_QUOTED, WORD].join("|"), "g");

/** The distinct folded terms of `query`. A term is a word, or a quoted phrase with single spaces. */
export function parseQuery(query) {
  const terms = [...foldText(query).matchAll(TERM_PATTERN)].map(
    ([, doubleQuoted, singleQuoted, word]) =>
      collapseWhitespace(doubleQuoted ?? singleQuoted ?? word)
  );
  return [...new Set(terms.filter(Boolean))];
}
