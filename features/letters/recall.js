import { buildSnippet } from "../search/highlight";
import { getFoldedText } from "../search/searchEntries";
import { extractTerms, getTermWeight } from "./keywords";

// A term in more entries than this says little about any of them.
const MAX_ENTRIES_PER_TERM = 3;
// Reached by one six-letter word that is in 1 of 30 entries, or two that are in 1 of 6.
const MIN_MATCH_SCORE = 3.4;
const EXCERPT_SHAPE = { leadLength: 120, totalLength: 300 };

const termsByEntry = new WeakMap();

function getTerms(entry) {
  if (!termsByEntry.has(entry)) termsByEntry.set(entry, extractTerms(getFoldedText(entry)));
  return termsByEntry.get(entry);
}

function findRareMatches(candidates, term) {
  const matches = [];
  for (const candidate of candidates) {
    if (candidate.terms.has(term)) matches.push(candidate);
    if (matches.length > MAX_ENTRIES_PER_TERM) return [];
  }
  return matches;
}

/** A long entry shares more terms by chance, so its score counts for less. */
function computeRank({ score, terms }) {
  return score / Math.sqrt(terms.size);
}

/** `{ entryDate, text }` from the one of `earlierEntries` that best matches `entry`, or null. */
export function findRelatedExcerpt(entry, earlierEntries) {
  const candidates = earlierEntries.map((earlierEntry) => ({
    earlierEntry,
    terms: getTerms(earlierEntry),
    matchedTerms: [],
    score: 0
  }));
  for (const term of getTerms(entry)) {
    const matches = findRareMatches(candidates, term);
    for (const candidate of matches) {
      candidate.score += Math.log(candidates.length / matches.length) * getTermWeight(term);
      candidate.matchedTerms.push(term);
    }
  }

  const [best] = candidates
    .filter(({ score }) => score >= MIN_MATCH_SCORE)
    .sort((left, right) => computeRank(right) - computeRank(left));
  if (!best) return null;
  const { entryDate, title, body } = best.earlierEntry;
  return { entryDate, text: buildSnippet(`${title}\n${body}`, best.matchedTerms, EXCERPT_SHAPE) };
}
