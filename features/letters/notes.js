import { collapseWhitespace, truncateText } from "../../utils/text";
import { getEntryText, isSourceIntact } from "./letterSource";
import { MAX_NOTE_LENGTH } from "./letterText";
import { findKeyPassage, getMoodWeight } from "./significance";

const DATE_PREFIX_PATTERN = /^\d{4}-\d{2}-\d{2}: /;

// Records are immutable, so a note stays valid for as long as its entry and letter are the same.
const notesByLetter = new WeakMap();

/** The writer's summary while it is true of the entry, and otherwise the entry's own words. */
function getNoteText(exchange) {
  const { entry, letter } = exchange;
  if (letter.note && isSourceIntact(exchange)) {
    return collapseWhitespace(letter.note.replace(DATE_PREFIX_PATTERN, ""));
  }
  const text = getEntryText(entry);
  return truncateText(collapseWhitespace(text.slice(findKeyPassage(text).index)), MAX_NOTE_LENGTH);
}

function buildNote({ entry, letter }) {
  const text = getNoteText({ entry, letter });
  const keyPassage = findKeyPassage(text);
  const weight = keyPassage.score + getMoodWeight(entry.mood);
  return {
    id: entry.id,
    entry,
    letter,
    text,
    line: `${entry.entryDate}: ${text}`,
    keyPassage,
    weight
  };
}

/** What a pal can remember of an exchange. Its `line` is what the Memory holds. */
export function getNote(exchange) {
  const { entry, letter } = exchange;
  if (notesByLetter.get(letter)?.entry !== entry) notesByLetter.set(letter, buildNote(exchange));
  return notesByLetter.get(letter);
}
