import { MAX_MEMORY_LENGTH } from "../../constants/limits";
import { hasContent } from "../store/records";
import { listExchanges, sortByNewestDelivery } from "./exchanges";
import { isDelivered } from "./letterState";
import { findPenPal, listPenPals } from "./penPals";

/** How many of a pal's newest exchanges the Memory and recall draw on. */
export const HISTORY_EXCHANGE_COUNT = 300;

/** The newest notes of `exchanges` that fit MAX_MEMORY_LENGTH, one per line, newest first. */
export function buildMemorySummary(exchanges) {
  const letters = exchanges.map(({ letter }) => letter).filter((letter) => letter.note !== "");
  let summary = "";
  for (const letter of sortByNewestDelivery(letters)) {
    const extendedSummary = summary === "" ? letter.note : `${summary}\n${letter.note}`;
    if (extendedSummary.length > MAX_MEMORY_LENGTH) break;
    summary = extendedSummary;
  }
  return summary;
}

function refreshMemory(transaction, penPalId) {
  const summary = buildMemorySummary(listExchanges(transaction, penPalId, HISTORY_EXCHANGE_COUNT));
  const storedSummary = transaction.getRecord("memories", penPalId)?.summary ?? "";
  if (summary === storedSummary) return;
  transaction.putRecord("memories", { id: penPalId, penPalId, summary });
}

/** Rebuilds the one Memory that a change to `entryId` can affect. */
export function refreshMemoryOfEntry(transaction, entryId) {
  const letter = transaction.getRecord("letters", entryId);
  if (isDelivered(letter) && findPenPal(transaction, letter.penPalId)) {
    refreshMemory(transaction, letter.penPalId);
  }
}

/** Rebuilds each Memory record that no longer matches its pal's notes. */
export function refreshMemories(transaction) {
  for (const { id } of listPenPals(transaction.listRecords("penPals"))) {
    refreshMemory(transaction, id);
  }
  for (const { id } of transaction.listRecords("memories").filter(hasContent)) {
    if (!findPenPal(transaction, id)) transaction.putTombstone("memories", id);
  }
}
