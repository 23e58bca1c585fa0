import { createYielder } from "../../utils/async";
import { foldText } from "../search/foldText";
import { listExchanges } from "./exchanges";
import { extractTerms, splitWords } from "./keywords";
import { getEntryText } from "./letterSource";
import { getNote } from "./notes";
import { extractPeople, extractProperNouns } from "./people";
import { assessPassage, splitPassages } from "./significance";

const SLICE_DURATION_MS = 12;

const subjectsByEntry = new WeakMap();

function extractSubjects(text) {
  const events = splitPassages(text)
    .map((passage) => ({ ...passage, ...assessPassage(passage.text) }))
    .filter(({ score }) => score > 0);
  return {
    terms: extractTerms(foldText(text)),
    words: new Set(splitWords(text)),
    people: extractPeople(text),
    properNouns: extractProperNouns(text),
    events: events.map((event) => ({ score: event.score, people: extractPeople(event.text) }))
  };
}

/** What recall compares entries by. `words` keep their case; an event is `{ score, people }`. */
export function getSubjects(entry) {
  if (!subjectsByEntry.has(entry)) subjectsByEntry.set(entry, extractSubjects(getEntryText(entry)));
  return subjectsByEntry.get(entry);
}

/** Reads a pal's exchanges in slices, so that building the first prompt does not block a touch. */
export async function prepareRecall(store, penPalId) {
  const yieldWhenDue = createYielder(SLICE_DURATION_MS);
  for (const exchange of listExchanges(store, penPalId)) {
    getNote(exchange);
    getSubjects(exchange.entry);
    await yieldWhenDue();
  }
}
