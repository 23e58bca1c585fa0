import { createRange } from "../../utils/collections";

// Runs of Han, Katakana or Hangul. Hiragana is left out because it mostly spells grammar.
const SYLLABLE_RUN_PATTERN = /[\u3400-\u9FFF]+|[\u30A1-\u30FC]+|[\uAC00-\uD7A3]+/g;
const HIRAGANA_TRIGRAM_PATTERN = /(?=([\u3041-\u3096]{3}))/g;
const CJK_PATTERN = /[\u3040-\u9FFF\uAC00-\uD7A3]/g;
const WORD_PATTERN = /[\p{L}\p{M}\d]+/gu;
const MIN_TERM_LENGTH = 4;
// Cutting a word to these lengths drops most endings without knowing the language.
const STEM_LENGTH = 6;
const ROOT_LENGTH = 4;

const ENGLISH_FUNCTION_WORDS = new Set(
  `about after again all also am an and any are as at be been before but by can could did do does
  for from had has have he her here him his how if in into is it its just like ll me more most my
  no not now of on one or our out over re she so some still than that the their them then there
  they this to too up us ve was we were what when where which while who why will with would you
  your`.split(/\s+/)
);

export function hasCjk(text) {
  return text.search(CJK_PATTERN) !== -1;
}

/** The words of `text` in scripts other than CJK, in order. */
export function splitWords(text) {
  return text.replace(CJK_PATTERN, " ").match(WORD_PATTERN) ?? [];
}

export function isContentWord(foldedWord) {
  return foldedWord.length > 1 && !ENGLISH_FUNCTION_WORDS.has(foldedWord);
}

/** CJK has no reliable word boundary, so its units are adjacent pairs and lone syllables. */
function listSyllableGroups(text) {
  return (text.match(SYLLABLE_RUN_PATTERN) ?? []).flatMap((run) =>
    createRange(Math.max(1, run.length - 1)).map((index) => run.slice(index, index + 2))
  );
}

/** The stems of the words in `foldedText` that are long enough to name a subject. */
export function extractTerms(foldedText) {
  const stems = splitWords(foldedText)
    .filter((word) => word.length >= MIN_TERM_LENGTH && isContentWord(word))
    .map((word) => word.slice(0, STEM_LENGTH));
  return new Set([...stems, ...listSyllableGroups(foldedText).filter((group) => group.length > 1)]);
}

/** Coarser than extractTerms and with short words too, for telling whether a word was repeated. */
export function extractRoots(foldedText) {
  const roots = splitWords(foldedText)
    .filter(isContentWord)
    .map((word) => word.slice(0, ROOT_LENGTH));
  // Hiragana also spells names and nouns, and here a miss matters more than a false match.
  const trigrams = [...foldedText.matchAll(HIRAGANA_TRIGRAM_PATTERN)].map((match) => match[1]);
  return new Set([...roots, ...listSyllableGroups(foldedText), ...trigrams]);
}

/** 1 for a whole stem or a pair of syllables, and less for a shorter word. */
export function getTermWeight(term) {
  return hasCjk(term) ? 1 : term.length / STEM_LENGTH;
}
