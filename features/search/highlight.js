import { collapseWhitespace, sliceText } from "../../utils/text";
import { findTerm, findWholeWord } from "./findTerm";
import { foldText, mapFoldedIndex, mapFoldedRange } from "./foldText";

// `marks` is `{ terms, isWholeWord }`. With `isWholeWord`, a term inside a longer word is skipped.

// Short enough that the match is still visible in one line of a narrow row.
const LEAD_LENGTH = 12;
const SNIPPET_LENGTH = 110;
// A match that starts this soon after another is visible in the same snippet.
const SHARED_SNIPPET_DISTANCE = 12;
// Mapping a range folds the text before it, so one letter on a long page would take seconds.
const MAX_MARKS_PER_TERM = 40;

function selectFinder({ isWholeWord }) {
  return isWholeWord ? findWholeWord : findTerm;
}

function listMatchRanges(text, marks) {
  const foldedText = foldText(text);
  const findRange = selectFinder(marks);

  function listTermRanges(term) {
    const ranges = [];
    let range = findRange(foldedText, term);
    while (range && ranges.length < MAX_MARKS_PER_TERM) {
      ranges.push(mapFoldedRange(text, range.start, range.end));
      range = findRange(foldedText, term, range.end);
    }
    return ranges;
  }

  return marks.terms.flatMap(listTermRanges).sort((left, right) => left.start - right.start);
}

/** Splits `text` into `{ text, isMatch }` segments. */
export function splitAtMatches(text, marks) {
  const segments = [];
  let position = 0;

  function appendSegment(endIndex, isMatch) {
    if (endIndex <= position) return;
    segments.push({ text: text.slice(position, endIndex), isMatch });
    position = endIndex;
  }

  for (const { start, end } of listMatchRanges(text, marks)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(text.length, false);
  return segments;
}

/** The index in `text` of each term's first match, ascending. */
function listFirstMatchIndexes(text, marks) {
  const foldedText = foldText(text);
  return marks.terms
    .map((term) => selectFinder(marks)(foldedText, term))
    .filter(Boolean)
    .map((range) => mapFoldedIndex(text, range.start))
    .sort((left, right) => left - right);
}

function sliceSnippet(text, matchIndex) {
  if (matchIndex <= LEAD_LENGTH) return collapseWhitespace(sliceText(text, 0, SNIPPET_LENGTH));

  const spaceIndex = text.slice(matchIndex - LEAD_LENGTH, matchIndex).search(/\s/);
  // A script without spaces has wide characters, so it gets half the lead.
  const start = matchIndex - LEAD_LENGTH + (spaceIndex === -1 ? LEAD_LENGTH / 2 : spaceIndex);
  return `…${collapseWhitespace(sliceText(text, start, start + SNIPPET_LENGTH))}`;
}

/** Snippets for a row that together show every term that `text` holds, each near a start. */
export function listRowSnippets(text, marks) {
  const startIndexes = [];
  for (const matchIndex of listFirstMatchIndexes(text, marks)) {
    const isShown = matchIndex - startIndexes.at(-1) <= SHARED_SNIPPET_DISTANCE;
    if (!isShown) startIndexes.push(matchIndex);
  }
  return startIndexes.map((matchIndex) => sliceSnippet(text, matchIndex));
}
