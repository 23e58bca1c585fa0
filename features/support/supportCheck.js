import { foldText } from "../search/foldText";
import { SPACED_LANGUAGES, UNSPACED_PHRASES } from "./supportPhrases";

function joinAsWholeWords(listName) {
  return `\\b(?:${SPACED_LANGUAGES.flatMap((language) => language[listName]).join("|")})\\b`;
}

const PHRASE_PATTERN = new RegExp([joinAsWholeWords("phrases"), ...UNSPACED_PHRASES].join("|"));
const IDIOM_PATTERN = new RegExp(joinAsWholeWords("idioms"), "g");

/** Whether `entryText` speaks plainly of suicide or self-harm. A phrase list, so it misses things. */
export function mentionsSelfHarm(entryText) {
  const text = foldText(entryText).replace(/'/g, "").replace(/ {2,}/g, " ");
  return PHRASE_PATTERN.test(text) && PHRASE_PATTERN.test(text.replace(IDIOM_PATTERN, "_"));
}
