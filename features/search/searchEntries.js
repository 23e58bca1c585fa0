import { createYielder } from "../../utils/async";
import { splitIntoChunks } from "../../utils/collections";
import { foldText } from "./foldText";

const SLICE_DURATION_MS = 12;
const ENTRIES_PER_CLOCK_CHECK = 50;

// Records are immutable, so an edit gets a new key and the old text is collected with its record.
const foldedTexts = new WeakMap();

export function getFoldedText(entry) {
  let foldedText = foldedTexts.get(entry);
  if (foldedText === undefined) {
    foldedText = foldText(`${entry.title}\n${entry.body}`);
    foldedTexts.set(entry, foldedText);
  }
  return foldedText;
}

/** The distinct folded words of `query`. */
export function parseQuery(query) {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}

/** Filters in slices so that typing stays responsive. Resolves to null once `signal` aborts. */
async function filterInSlices(entries, isMatch, signal) {
  const matches = [];
  const yieldWhenDue = createYielder(SLICE_DURATION_MS);
  for (const chunk of splitIntoChunks(entries, ENTRIES_PER_CLOCK_CHECK)) {
    await yieldWhenDue();
    if (signal?.aborted) return null;
    matches.push(...chunk.filter(isMatch));
  }
  return matches;
}

/** Folds `entries` ahead of the first query. */
export function prepareSearch(entries, signal) {
  return filterInSlices(entries, getFoldedText, signal);
}

/** The `entries` that hold every one of `terms` and, if `moods` is not empty, one of them. */
export function searchEntries(entries, { terms, moods = [] }, signal) {
  function isMatch(entry) {
    if (moods.length > 0 && !moods.includes(entry.mood)) return false;
    return terms.every((term) => getFoldedText(entry).includes(term));
  }
  return filterInSlices(entries, isMatch, signal);
}
