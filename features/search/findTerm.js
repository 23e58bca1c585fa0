// Both functions take folded text and a term from parseQuery, and return `{ start, end }` or null.

const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;
// Scripts in which no space ends a word: Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han. Hangul
// is among them because a particle joins the word before it.
const UNSPACED_SCRIPT_PATTERN =
  /[\u0E00-\u109F\u1780-\u17FF\u2E80-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF]/;
const WHITESPACE_PATTERN = /\s+/y;

function isSpacedWordCharacter(character = " ") {
  // Most characters are decided without a pattern, which is slow on Hermes.
  if (character === " ") return false;
  if (character >= "a" && character <= "z") return true;
  return WORD_CHARACTER_PATTERN.test(character) && !UNSPACED_SCRIPT_PATTERN.test(character);
}

function isInsideWord(text, index) {
  return isSpacedWordCharacter(text[index - 1]) && isSpacedWordCharacter(text[index]);
}

/** The end of `words` if they follow `startIndex`, each after some whitespace; otherwise -1. */
function matchFollowingWords(text, words, startIndex) {
  let index = startIndex;
  for (const word of words) {
    WHITESPACE_PATTERN.lastIndex = index;
    if (!WHITESPACE_PATTERN.test(text)) return -1;
    if (!text.startsWith(word, WHITESPACE_PATTERN.lastIndex)) return -1;
    index = WHITESPACE_PATTERN.lastIndex + word.length;
  }
  return index;
}

function findPhrase(text, [firstWord, ...otherWords], fromIndex) {
  let start = text.indexOf(firstWord, fromIndex);
  while (start !== -1) {
    const end = matchFollowingWords(text, otherWords, start + firstWord.length);
    if (end !== -1) return { start, end };
    start = text.indexOf(firstWord, start + 1);
  }
  return null;
}

/** The first occurrence of `term`, also inside a longer word. A phrase may span a line break. */
export function findTerm(text, term, fromIndex = 0) {
  if (term.includes(" ")) return findPhrase(text, term.split(" "), fromIndex);
  const start = text.indexOf(term, fromIndex);
  return start === -1 ? null : { start, end: start + term.length };
}

/** The first occurrence of `term` that neither starts nor ends inside a word. */
export function findWholeWord(text, term, fromIndex = 0) {
  let range = findTerm(text, term, fromIndex);
  while (range && (isInsideWord(text, range.start) || isInsideWord(text, range.end))) {
    range = findTerm(text, term, range.start + 1);
  }
  return range;
}
