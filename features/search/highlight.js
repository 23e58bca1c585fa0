import { collapseWhitespace, sliceText } from "../../utils/text";
import { findTerm, findWholeWord } from "./findTerm";
import { foldText } from "./foldText";
import { createRangeMapper } from "./rangeMapper";

// `marks` is `{ terms, isWholeWord }`. With `isWholeWord`, a term inside a longer word is skipped.

// Short enough that the match is still visible in one line of a narrow row.
const LEAD_LENGTH = 12;
const SNIPPET_LENGTH = 110;
// A match that starts this soon after another is visible in the same snippet.
const SHARED_SNIPPET_DISTANCE = 12;
// Each mark is a nested Text, and one letter on a long page would make thousands.
const MAX_MARKS_PER_TERM = 40;

/** The first `maxCountPerTerm` matches of each term as ranges of `text`, ascending. */
function listMatchRanges(text, { terms, isWholeWord }, maxCountPerTerm) {
  const foldedText = foldText(text);
  const findRange = isWholeWord ? findWholeWord : findTerm;

  function listFoldedRanges(term) {
    const ranges = [];
    while (ranges.length < maxCountPerTerm) {
      const range = findRange(foldedText, term, ranges.at(-1)?.end);
      if (!range) break;
      ranges.push(range);
    }
    return ranges;
  }

  const foldedRanges = terms.flatMap(listFoldedRanges);
  if (foldedRanges.length === 0) return [];
  return foldedRanges.sort((left, right) => left.start - right.start).map(createRangeMapper(text));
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

  for (const { start, end } of listMatchRanges(text, marks, MAX_MARKS_PER_TERM)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(text.length, false);
  return segments;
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
  for (const { start: matchIndex } of listMatchRanges(text, marks, 1)) {
    const isShown = matchIndex - startIndexes.at(-1) <= SHARED_SNIPPET_DISTANCE;
    if (!isShown) startIndexes.push(matchIndex);
  }
  return startIndexes.map((matchIndex) => sliceSnippet(text, matchIndex));
}
