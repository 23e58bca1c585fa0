import { findExchange } from "./exchanges";
import { hasRoomToKeep, isKept, refreshMemory } from "./memory";

function putNoteMark(transaction, letter, changes) {
  // The newest mark wins a merge, so it must be later than the last one whatever the clock says.
  const previousMs = letter.noteMarkedAt ? Date.parse(letter.noteMarkedAt) : 0;
  const noteMarkedAt = new Date(Math.max(transaction.now, previousMs + 1)).toISOString();
  transaction.putRecord("letters", { ...letter, ...changes, noteMarkedAt });
  refreshMemory(transaction, letter.penPalId);
}

/** Keeps a line in the Memory for good. Resolves to false when the kept lines leave no room. */
export function keepNote(store, entryId) {
  return store.runTransaction((transaction) => {
    const exchange = findExchange(transaction, entryId);
    if (!exchange || isKept(exchange)) return true;
    if (!hasRoomToKeep(transaction, exchange)) return false;
    putNoteMark(transaction, exchange.letter, { noteMark: "kept" });
    return true;
  });
}

function changeNoteMark(store, entryId, changes) {
  return store.runTransaction((transaction) => {
    const exchange = findExchange(transaction, entryId);
    if (exchange) putNoteMark(transaction, exchange.letter, changes);
  });
}

export function clearNoteMark(store, entryId) {
  return changeNoteMark(store, entryId, { noteMark: null });
}

/** Erases the line and keeps its entry out of every later prompt. This cannot be undone. */
export function forgetNote(store, entryId) {
  return changeNoteMark(store, entryId, { noteMark: "forgotten", note: "" });
}
