import { foldText } from "../search/foldText";
import { findExchange } from "./exchanges";
import { extractRoots, splitWords } from "./keywords";
import { digestText, getEntryText, isSourceIntact, matchesDigest } from "./letterSource";
import { getClosing, getClosingQuestion } from "./letterText";
import { extractProperNouns } from "./people";

// A later prompt quotes the end of a letter, which can repeat words that the user has since taken
// back. So a letter records `borrowings`: for each other source that its ending shares words with,
// their roots and a digest of that source. A source id is an entry id or ABOUT_ME_ID.

export const ABOUT_ME_ID = "aboutMe";

/** What a prompt may still know of a source. */
export function readSourceText(reader, sourceId) {
  if (sourceId === ABOUT_ME_ID) return reader.getRecord("settings", ABOUT_ME_ID)?.value ?? "";
  const exchange = findExchange(reader, sourceId);
  return exchange ? getEntryText(exchange.entry) : "";
}

/** What a letter could borrow from `text`, the part of the source `id` that is in its prompt. */
export function describeSource(reader, { id, text }) {
  const foldedText = foldText(text);
  const terms = [...extractRoots(foldedText), ...splitWords(foldedText)];
  return { id, terms, ...digestText(readSourceText(reader, id)) };
}

/** The `borrowings` of a letter that was written for `entry` from `history`. */
export function collectBorrowings(letterBody, entry, { sources, quotedLetter }) {
  const ending = `${getClosingQuestion(letterBody)}\n${getClosing(letterBody)}`;
  const entryWords = new Set(splitWords(foldText(getEntryText(entry))));
  const otherText = foldText(ending).replace(/\p{L}+/gu, (word) =>
    entryWords.has(word) ? "" : word
  );
  // A name counts even when it is also a function word, as "Will" is.
  const names = [...extractProperNouns(ending)].filter((name) => name.length > 1);
  const pendingTerms = new Set([...extractRoots(otherText), ...names]);
  const inheritedSources = Object.entries(quotedLetter?.source?.borrowings ?? {}).map(
    ([id, borrowing]) => ({ id, ...borrowing })
  );

  const borrowings = {};
  // An inherited source gets only the terms that no other explains, which keeps the record small.
  for (const group of [sources, inheritedSources]) {
    for (const { id, terms, ...digest } of group) {
      const sharedTerms = terms.filter((term) => pendingTerms.has(term));
      if (sharedTerms.length === 0) continue;
      // The first digest is kept: an inherited one may cover less of the source's text.
      const borrowing = borrowings[id] ?? { ...digest, terms: [] };
      borrowings[id] = { ...borrowing, terms: [...new Set([...borrowing.terms, ...sharedTerms])] };
    }
    for (const { terms } of Object.values(borrowings))
      terms.forEach((term) => pendingTerms.delete(term));
  }
  return borrowings;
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

/** True while nothing has been taken out of the letter's entry or of a source it borrowed from. */
export function isEndingQuotable(reader, exchange) {
  const { source, dueAt } = exchange.letter;
  if (!isSourceIntact(exchange)) return false;
  if (!source) return !hasWithdrawalSince(reader, dueAt);
  return Object.entries(source.borrowings).every(([sourceId, digest]) =>
    matchesDigest(readSourceText(reader, sourceId), digest)
  );
}
