import { MAX_MEMORY_LENGTH } from "../../constants/limits";
import { hasContent } from "../store/records";
import { listExchanges, sortByNewestDelivery } from "./exchanges";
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

/** Rebuilds each Memory record that no longer matches its pal's notes. */
export function refreshMemories(transaction) {
  for (const { id } of listPenPals(transaction.listRecords("penPals"))) {
    const summary = buildMemorySummary(listExchanges(transaction, id, HISTORY_EXCHANGE_COUNT));
    const storedSummary = transaction.getRecord("memories", id)?.summary ?? "";
    if (summary !== storedSummary) transaction.putRecord("memories", { id, penPalId: id, summary });
  }
  for (const { id } of transaction.listRecords("memories").filter(hasContent)) {
    if (!findPenPal(transaction, id)) transaction.putTombstone("memories", id);
  }
}
