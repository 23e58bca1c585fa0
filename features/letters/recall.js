import { buildSnippet } from "../search/highlight";
import { getFoldedText } from "../search/searchEntries";
import { extractKeywords } from "./keywords";

// A term in more entries than this says little about any of them.
const MAX_ENTRIES_PER_TERM = 3;
// Bounds the cost of a prompt, however long the entry and the diary are.
const MAX_SCAN_COUNT = 4500;
// Reached by one six-letter word that is in 1 of 30 entries, or two that are in 1 of 6.
const MIN_MATCH_SCORE = 3.4;
const EXCERPT_SHAPE = { leadLength: 120, totalLength: 300 };

function scoreKeyword({ letterCount }, matchCount, entryCount) {
  return (Math.log(entryCount / matchCount) * Math.min(letterCount, 8)) / 6;
}

/** `{ entryDate, text }` from the one of `earlierEntries` that best matches `entry`, or null. */
export function findRelatedExcerpt(entry, earlierEntries) {
  const foldedTexts = earlierEntries.map(getFoldedText);
  const candidates = new Map();
  let scanCount = 0;

  function findRareMatchIndexes(term) {
    const indexes = [];
    for (let index = 0; index < foldedTexts.length; index += 1) {
      scanCount += 1;
      if (foldedTexts[index].includes(term)) indexes.push(index);
      if (indexes.length > MAX_ENTRIES_PER_TERM) return [];
    }
    return indexes;
  }

  for (const keyword of extractKeywords(getFoldedText(entry))) {
    if (scanCount >= MAX_SCAN_COUNT) break;
    const indexes = findRareMatchIndexes(keyword.term);
    for (const index of indexes) {
      const candidate = candidates.get(index) ?? { index, score: 0, term: keyword.term };
      candidate.score += scoreKeyword(keyword, indexes.length, earlierEntries.length);
      candidates.set(index, candidate);
    }
  }

  const [best] = [...candidates.values()].sort((left, right) => right.score - left.score);
  if (!best || best.score < MIN_MATCH_SCORE) return null;
  const { entryDate, title, body } = earlierEntries[best.index];
  return { entryDate, text: buildSnippet(`${title}\n${body}`, [best.term], EXCERPT_SHAPE) };
}
