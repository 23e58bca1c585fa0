import { foldText } from "../search/foldText";
import { isContentWord, splitWords } from "./keywords";
import { createPhraseMatcher } from "./phraseMatcher";
import { RELATIVES } from "./vocabulary";

const MID_SENTENCE_CAPITAL_PATTERN = /[^\s.!?…:"”)] +(\p{Lu}[\p{L}\p{M}]*)/gu;
// Capitalized in English, but never a person.
const CALENDAR_WORD_PATTERN =
  /day$|^(january|february|march|july|august|october|(septem|novem|decem)ber)$/;

const findRelativePhrases = createPhraseMatcher(RELATIVES);

export function listRelatives(foldedText) {
  return findRelativePhrases(foldedText).map(({ label }) => label);
}

/** The relatives in `text`, then its capitalized words, any of which may be a name. */
export function extractPeople(text) {
  const names = splitWords(text)
    .filter((word) => word[0] !== word[0].toLowerCase())
    .map(foldText)
    .filter((word) => isContentWord(word) && !CALENDAR_WORD_PATTERN.test(word));
  return new Set([...listRelatives(foldText(text)), ...names]);
}

/** The folded words of `text` that have a capital although they do not begin a sentence. */
export function extractProperNouns(text) {
  return new Set(
    [...text.matchAll(MID_SENTENCE_CAPITAL_PATTERN)].map(([, word]) => foldText(word))
  );
}
