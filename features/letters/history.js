import { sliceText } from "../../utils/text";
import { foldText } from "../search/foldText";
import { getFoldedText } from "../search/searchEntries";
import { listExchanges } from "./exchanges";
import { extractTerms } from "./keywords";
import { splitSentences } from "./letterText";
import { buildMemorySummary, HISTORY_EXCHANGE_COUNT } from "./memory";
import { findRelatedExcerpt } from "./recall";

const CLOSING_SENTENCE_COUNT = 3;
const MAX_CLOSING_LENGTH = 240;

/** A letter may quote an earlier entry, so it is unusable once an answered entry is deleted. */
function hasDeletionSince(store, timestamp) {
  return store
    .listRecords("entries")
    .some(
      (entry) =>
        entry.deleted && entry.updatedAt >= timestamp && store.getRecord("letters", entry.id)
    );
}

function getLastClosing(store, exchanges) {
  if (exchanges.length === 0) return "";
  const { letter } = exchanges.reduce((latest, exchange) =>
    exchange.letter.deliveredAt > latest.letter.deliveredAt ? exchange : latest
  );
  // dueAt precedes the moment at which the letter's own prompt was built.
  if (hasDeletionSince(store, letter.dueAt)) return "";
  const closing = splitSentences(letter.body).slice(-CLOSING_SENTENCE_COUNT).join("").trim();
  return sliceText(closing, -MAX_CLOSING_LENGTH);
}

/** What `penPalId` knows when answering `entry`: `{ memory, lastClosing, excerpt }`, as text. */
export function collectHistory(store, penPalId, entry) {
  const exchanges = listExchanges(store, penPalId, HISTORY_EXCHANGE_COUNT);
  const earlierEntries = exchanges.map((exchange) => exchange.entry);
  const excerpt = findRelatedExcerpt(entry, earlierEntries);
  return {
    memory: buildMemorySummary(exchanges),
    lastClosing: getLastClosing(store, exchanges),
    excerpt: excerpt ? `${excerpt.entryDate}: ${excerpt.text}` : ""
  };
}

/**
 * `letterBody` without the sentences that draw on `history` instead of on `entry`. A note written
 * from the result repeats nothing of an earlier entry, which may be deleted later.
 */
export function removeRecalledSentences(letterBody, history, entry) {
  const historyTerms = extractTerms(foldText(Object.values(history).join("\n")));
  const recalledTerms = [...historyTerms].filter((term) => !getFoldedText(entry).includes(term));
  return splitSentences(letterBody)
    .filter((sentence) => {
      const foldedSentence = foldText(sentence);
      return !recalledTerms.some((term) => foldedSentence.includes(term));
    })
    .join("")
    .trim();
}
