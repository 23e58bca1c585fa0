import { foldText } from "../search/foldText";
import { findExchange } from "./exchanges";
import { extractRoots } from "./keywords";
import { getEntryText, isSourceIntact } from "./letterSource";
import { getClosing, getClosingQuestion } from "./letterText";
import { getNote } from "./notes";

// A later prompt quotes the end of a letter, which can repeat words that the user has since taken
// back. So a letter records `borrowedTerms`: by source id, the word roots that its ending shares
// with that source. A source id is an entry id or ABOUT_ME_ID.

export const ABOUT_ME_ID = "aboutMe";

function listRoots(text) {
  return [...extractRoots(foldText(text))];
}

/** The `borrowedTerms` of a letter that was written for `entry` from `history`. */
export function collectBorrowedTerms(letterBody, entry, { sources, quotedLetter }) {
  const pendingRoots = new Set(
    listRoots(`${getClosingQuestion(letterBody)}\n${getClosing(letterBody)}`)
  );
  // A root is attributed to the first of these groups that has it, which keeps the record small.
  const sourceGroups = [
    [[entry.id, listRoots(getEntryText(entry))]],
    sources.map(({ id, text }) => [id, listRoots(text)]),
    Object.entries(quotedLetter?.source?.borrowedTerms ?? {})
  ];
  const borrowedTerms = {};
  for (const group of sourceGroups) {
    for (const [id, roots] of group) {
      const sharedRoots = roots.filter((root) => pendingRoots.has(root));
      if (sharedRoots.length === 0) continue;
      borrowedTerms[id] = [...(borrowedTerms[id] ?? []), ...sharedRoots];
    }
    for (const root of Object.values(borrowedTerms).flat()) pendingRoots.delete(root);
  }
  return borrowedTerms;
}

export function readAboutMe(reader) {
  return reader.getRecord("settings", ABOUT_ME_ID)?.value ?? "";
}

/** What a prompt may still know of a source. */
function readSourceText(reader, sourceId) {
  if (sourceId === ABOUT_ME_ID) return readAboutMe(reader);
  const exchange = findExchange(reader, sourceId);
  return exchange ? `${getEntryText(exchange.entry)}\n${getNote(exchange).text}` : "";
}

/** For a letter from format 1, whose ending could have drawn on any answered entry. */
function hasWithdrawalSince(reader, timestamp) {
  return reader.listRecords("letters").some((letter) => {
    if (letter.noteMark === "forgotten") return true;
    if (!letter.purged && letter.state !== "delivered") return false;
    if (reader.getRecord("entries", letter.id)?.updatedAt < timestamp) return false;
    const exchange = findExchange(reader, letter.id);
    return !exchange || !isSourceIntact(exchange);
  });
}

/** True while every word that the letter's ending borrowed is still in its source. */
export function isEndingQuotable(reader, exchange) {
  const { source, dueAt } = exchange.letter;
  if (!source) return isSourceIntact(exchange) && !hasWithdrawalSince(reader, dueAt);
  return Object.entries(source.borrowedTerms).every(([sourceId, roots]) => {
    const currentRoots = listRoots(readSourceText(reader, sourceId));
    return roots.every((root) => currentRoots.includes(root));
  });
}
