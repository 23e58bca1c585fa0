import { getExcerpt } from "../diary/entrySummary";
import { findTerm } from "../search/findTerm";
import { foldText } from "../search/foldText";
import { listRowSnippets } from "../search/highlight";
import { matchEntry } from "../search/searchEntries";

const MAX_SNIPPET_COUNT = 3;
// The characters of a title that a narrow row is sure to show.
const VISIBLE_TITLE_LENGTH = 32;

/** A long title starts at its match when the row would otherwise cut the match off. */
function shortenTitle(title, marks) {
  const [snippet = title] = listRowSnippets(title, marks);
  const visibleText = foldText(title.slice(0, VISIBLE_TITLE_LENGTH));
  return marks.terms.some((term) => findTerm(visibleText, term)) ? title : snippet;
}

/**
 * What a row shows of `entry`: `{ title, excerpts, marks, isInLetter }`. With search `terms`, the
 * excerpts are the passages that made the entry, or its delivered `letter`, match.
 */
export function buildRowText(entry, letter, terms) {
  const match = terms.length > 0 ? matchEntry(entry, letter, terms) : null;
  const openingExcerpts = [getExcerpt(entry)].filter(Boolean);
  if (!match) {
    return { title: entry.title, excerpts: openingExcerpts, marks: null, isInLetter: false };
  }

  const marks = { terms, isWholeWord: match.isWholeWord };
  const snippets = listRowSnippets(match.isInLetter ? letter.body : entry.body, marks);
  return {
    title: shortenTitle(entry.title, marks),
    excerpts: snippets.length > 0 ? snippets.slice(0, MAX_SNIPPET_COUNT) : openingExcerpts,
    marks,
    isInLetter: match.isInLetter
  };
}
