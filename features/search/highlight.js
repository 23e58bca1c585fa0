import { collapseWhitespace, sliceText } from "../../utils/text";
import { foldText, mapFoldedIndex, mapFoldedRange } from "./foldText";

// Short enough that the match is still visible in one line of a narrow row.
const ROW_SNIPPET = { leadLength: 12, totalLength: 110 };

function findMatchRanges(text, terms) {
  const foldedText = foldText(text);
  const ranges = [];
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      ranges.push(mapFoldedRange(text, index, index + term.length));
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return ranges.sort((left, right) => left.start - right.start);
}

/** Splits `text` into `{ text, isMatch }` segments around the folded `terms`. */
export function highlightTerms(text, terms) {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const segments = [];
  let position = 0;

  function appendSegment(endIndex, isMatch) {
    if (endIndex <= position) return;
    segments.push({ text: text.slice(position, endIndex), isMatch });
    position = endIndex;
  }

  for (const { start, end } of findMatchRanges(text, terms)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(text.length, false);
  return segments;
}

/** The words of `text` around its first match of `terms`, or null when none matches. */
export function buildSnippet(text, terms, { leadLength, totalLength } = ROW_SNIPPET) {
  if (terms.length === 0) return null;
  const foldedText = foldText(text);
  const indexes = terms.map((term) => foldedText.indexOf(term)).filter((index) => index !== -1);
  if (indexes.length === 0) return null;

  const matchStart = mapFoldedIndex(text, Math.min(...indexes));
  if (matchStart <= leadLength) return collapseWhitespace(sliceText(text, 0, totalLength));

  const spaceIndex = text.slice(matchStart - leadLength, matchStart).search(/\s/);
  // A script without spaces has wide characters, so it gets half the lead.
  const start = matchStart - leadLength + (spaceIndex === -1 ? leadLength / 2 : spaceIndex);
  return `…${collapseWhitespace(sliceText(text, start, start + totalLength))}`;
}
