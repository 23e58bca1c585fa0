import { foldText } from "../search/foldText";
import { SPACED_LANGUAGES } from "./supportPhrases";

function compilePattern(listName, flags) {
  const sources = SPACED_LANGUAGES.flatMap((language) => language[listName]);
  return new RegExp(`\\b(?:${sources.join("|")})\\b`, flags);
}

const PHRASE_PATTERN = compilePattern("phrases");
const IDIOM_PATTERN = compilePattern("idioms", "g");

/** Whether the entry speaks plainly of suicide or self-harm. A phrase list, so it misses things. */
export function mentionsSelfHarm({ title, body }) {
  const text = foldText(`${title}\n${body}`).replace(/'/g, "").replace(/ {2,}/g, " ");
  return PHRASE_PATTERN.test(text) && PHRASE_PATTERN.test(text.replace(IDIOM_PATTERN, "_"));
}
