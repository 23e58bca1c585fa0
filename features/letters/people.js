import { foldText } from "../search/foldText";
import { isContentWord, splitWords } from "./keywords";
import { createPhraseMatcher } from "./phraseMatcher";
import { RELATIVES } from "./vocabulary";

const findRelativePhrases = createPhraseMatcher(RELATIVES);

export function listRelatives(foldedText) {
  return findRelativePhrases(foldedText).map(({ label }) => label);
}

/** The relatives in `text`, then its capitalized words, any of which may be a name. */
export function extractPeople(text) {
  const names = splitWords(text)
    .filter((word) => word[0] !== word[0].toLowerCase())
    .map(foldText)
    .filter(isContentWord);
  return new Set([...listRelatives(foldText(text)), ...names]);
}
