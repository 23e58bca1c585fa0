import { foldText } from "../search/foldText";
import { isContentWord, splitWords } from "./keywords";
import { createPhraseMatcher } from "./phraseMatcher";
import { RELATIVES } from "./vocabulary";

const PROPER_NOUN_PATTERNS = [
  /[^\s.!?…:"”)] +(\p{Lu}[\p{L}\p{M}]*)/gu,
  /(\p{Lu}\p{L}+)(?:['’]s| and I)\b/gu
];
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

/** The folded words of `text` that are capitalized in mid-sentence, or are used as names are. */
export function extractProperNouns(text) {
  const matches = PROPER_NOUN_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  return new Set(matches.map(([, word]) => foldText(word)));
}
