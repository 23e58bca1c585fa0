import { createRange } from "../../utils/collections";

// Runs of Han, Katakana or Hangul. Hiragana is left out because it mostly spells grammar.
const SYLLABLE_RUN_PATTERN = /[\u3400-\u9FFF]{2,}|[\u30A1-\u30FC]{2,}|[\uAC00-\uD7A3]{2,}/g;
const CJK_PATTERN = /[\u3040-\u9FFF\uAC00-\uD7A3]/g;
const WORD_PATTERN = /[\p{L}\p{M}]{4,}/gu;
const LETTERS_PER_SYLLABLE = 3;

/**
 * The distinct content words of `foldedText` as `{ term, letterCount }`, longest first.
 * CJK has no reliable word boundary, so its terms are pairs of adjacent syllables.
 */
export function extractKeywords(foldedText) {
  const words = foldedText.replace(CJK_PATTERN, " ").match(WORD_PATTERN) ?? [];
  const syllablePairs = (foldedText.match(SYLLABLE_RUN_PATTERN) ?? []).flatMap((run) =>
    createRange(run.length - 1).map((index) => run.slice(index, index + 2))
  );
  return [
    ...[...new Set(words)].map((term) => ({ term, letterCount: term.length })),
    ...[...new Set(syllablePairs)].map((term) => ({ term, letterCount: 2 * LETTERS_PER_SYLLABLE }))
  ].sort((left, right) => right.letterCount - left.letterCount);
}
