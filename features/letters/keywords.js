import { createRange } from "../../utils/collections";

// Runs of Han, Katakana or Hangul. Hiragana is left out because it mostly spells grammar.
const SYLLABLE_RUN_PATTERN = /[\u3400-\u9FFF]{2,}|[\u30A1-\u30FC]{2,}|[\uAC00-\uD7A3]{2,}/g;
const CJK_PATTERN = /[\u3040-\u9FFF\uAC00-\uD7A3]/g;
const WORD_PATTERN = /[\p{L}\p{M}]{4,}/gu;
// Cutting a word to this length drops most endings without knowing the language.
const STEM_LENGTH = 6;

/**
 * The set of word stems in `foldedText`. CJK has no reliable word boundary, so its terms are
 * pairs of adjacent syllables.
 */
export function extractTerms(foldedText) {
  const words = foldedText.replace(CJK_PATTERN, " ").match(WORD_PATTERN) ?? [];
  const syllablePairs = (foldedText.match(SYLLABLE_RUN_PATTERN) ?? []).flatMap((run) =>
    createRange(run.length - 1).map((index) => run.slice(index, index + 2))
  );
  return new Set([...words.map((word) => word.slice(0, STEM_LENGTH)), ...syllablePairs]);
}

/** 1 for a whole stem or a pair of syllables, and less for a shorter word. */
export function getTermWeight(term) {
  return term.match(CJK_PATTERN) ? 1 : term.length / STEM_LENGTH;
}
