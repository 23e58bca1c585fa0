import { createYielder, yieldToEventLoop } from "../../utils/async";
import { findTerm, findWholeWord } from "./findTerm";
import { foldText } from "./foldText";

const SLICE_DURATION_MS = 12;
const ENTRIES_PER_CLOCK_CHECK = 25;
// Fills the list on a tablet.
const FIRST_SCREEN_COUNT = 20;
const PREVIEW_INTERVAL_MS = 200;

// Records are immutable, so an edit gets a new key and the old text is collected with its record.
const foldedTexts = new WeakMap();

/** The searchable text of an entry or a letter. */
function getFoldedText(record) {
  let foldedText = foldedTexts.get(record);
  if (foldedText === undefined) {
    // The separator is not whitespace, so a phrase cannot run from the title into the body.
    foldedText = foldText(`${record.title ?? ""}\0${record.body}`);
    foldedTexts.set(record, foldedText);
  }
  return foldedText;
}

function hasEveryTerm(record, terms, findRange) {
  return terms.every((term) => findRange(getFoldedText(record), term));
}

/**
 * How `entry` or its delivered `letter`, if any, holds every one of `terms`: `{ isWholeWord,
 * isInLetter }`, or null when neither does. Whole words take precedence, then the entry's own text.
 */
export function matchEntry(entry, letter, terms) {
  const isInEntry = hasEveryTerm(entry, terms, findTerm);
  if (isInEntry && hasEveryTerm(entry, terms, findWholeWord)) {
    return { isWholeWord: true, isInLetter: false };
  }
  const isInLetter = Boolean(letter) && hasEveryTerm(letter, terms, findTerm);
  if (isInLetter && hasEveryTerm(letter, terms, findWholeWord)) {
    return { isWholeWord: true, isInLetter: true };
  }
  return isInEntry || isInLetter ? { isWholeWord: false, isInLetter: !isInEntry } : null;
}

/** Calls `visitChunk` on `entries` in slices, so typing stays responsive, until `signal` aborts. */
async function scanInSlices(entries, visitChunk, signal) {
  const yieldWhenDue = createYielder(SLICE_DURATION_MS);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_CLOCK_CHECK) {
    await yieldWhenDue();
    if (signal?.aborted) return;
    await visitChunk(entries.slice(start, start + ENTRIES_PER_CLOCK_CHECK));
  }
}

/** Folds `entries` and their letters ahead of the first query. */
export function prepareSearch(entries, { getLetter, signal } = {}) {
  function foldEntry(entry) {
    const letter = getLetter?.(entry);
    getFoldedText(entry);
    if (letter) getFoldedText(letter);
  }
  return scanInSlices(entries, (chunk) => chunk.forEach(foldEntry), signal);
}

/**
 * Finds the `entries` that match `terms` and, if `moods` is not empty, have one of them. Resolves
 * to `{ entries, wholeWordCount }` with the whole-word matches first, or to null once `signal`
 * aborts. `onPreview` receives the results so far until the first screen of them is final.
 */
export async function searchEntries(
  entries,
  { terms, moods = [] },
  { getLetter, signal, onPreview } = {}
) {
  const wholeWordMatches = [];
  const partialMatches = [];
  let needsPreview = Boolean(onPreview);
  let previewTimeMs = Date.now() + PREVIEW_INTERVAL_MS;

  const buildResults = () => ({
    entries: wholeWordMatches.concat(partialMatches),
    wholeWordCount: wholeWordMatches.length
  });

  function collectEntry(entry) {
    if (moods.length > 0 && !moods.includes(entry.mood)) return;
    const match = matchEntry(entry, getLetter?.(entry), terms);
    if (match) (match.isWholeWord ? wholeWordMatches : partialMatches).push(entry);
  }

  async function searchChunk(chunk) {
    chunk.forEach(collectEntry);
    const isFirstScreenFinal = wholeWordMatches.length >= FIRST_SCREEN_COUNT;
    if (!needsPreview || (!isFirstScreenFinal && Date.now() < previewTimeMs)) return;
    needsPreview = !isFirstScreenFinal;
    onPreview(buildResults());
    await yieldToEventLoop();
    previewTimeMs = Date.now() + PREVIEW_INTERVAL_MS;
  }

  await scanInSlices(entries, searchChunk, signal);
  return signal?.aborted ? null : buildResults();
}
