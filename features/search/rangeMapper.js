import { findLowerBoundIndex } from "../../utils/collections";
import { foldText } from "./foldText";

// A chunk ends before a space or CJK punctuation, so it folds the same alone as within its text.
const CHUNK_PATTERN = /[^]{1,200}[^\s、。，]*/g;

function getFoldedLength(text, prefixLength) {
  return foldText(text.slice(0, prefixLength)).length;
}

/** The index of the character of `text` that produced `foldText(text)[foldedIndex]`. */
function mapFoldedIndex(text, foldedIndex) {
  const isBefore = (index) => getFoldedLength(text, index + 1) <= foldedIndex;
  // Folding keeps the length of most text, which saves the binary search.
  if (isBefore(foldedIndex - 1) && !isBefore(foldedIndex)) return foldedIndex;
  return findLowerBoundIndex(text.length, isBefore);
}

/** The end of that character, even when `foldedIndex` is inside an expansion such as ß to "ss". */
function mapCharacterEnd(text, foldedIndex) {
  return mapFoldedIndex(text, getFoldedLength(text, mapFoldedIndex(text, foldedIndex) + 1));
}

/**
 * Returns a function from a `{ start, end }` range of `foldText(text)` to the whole characters of
 * `text` that produced it. A call folds only the chunks in which the range starts and ends.
 */
export function createRangeMapper(text) {
  const chunks = [];
  let foldedLength = 0;
  for (const match of text.matchAll(CHUNK_PATTERN)) {
    chunks.push({ text: match[0], start: match.index, foldedStart: foldedLength });
    foldedLength += foldText(match[0]).length;
  }

  function mapWithinChunk(foldedIndex, mapIndex) {
    const isAtOrBefore = (chunkIndex) => chunks[chunkIndex].foldedStart <= foldedIndex;
    const chunk = chunks[findLowerBoundIndex(chunks.length, isAtOrBefore) - 1];
    return chunk.start + mapIndex(chunk.text, foldedIndex - chunk.foldedStart);
  }

  return ({ start, end }) => ({
    start: mapWithinChunk(start, mapFoldedIndex),
    end: mapWithinChunk(end - 1, mapCharacterEnd)
  });
}
