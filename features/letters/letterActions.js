import { isLiveRecord } from "../store/records";
import { applyReplyChoice, isDelivered, isWaiting, transitionLetter } from "./letterState";
import { resolvePenPal } from "./penPals";

export function setWantsReply(store, entryId, wantsReply) {
  return store.runTransaction((transaction) => {
    const entry = transaction.getRecord("entries", entryId);
    if (!isLiveRecord(entry)) return;
    const changedEntry = transaction.putRecord("entries", { ...entry, wantsReply });
    applyReplyChoice(transaction, changedEntry, { isNewChoice: true });
  });
}

export function setLettersEnabled(store, isEnabled) {
  return store.runTransaction((transaction) => {
    transaction.putSetting("lettersEnabled", isEnabled);
    if (isEnabled) return;
    for (const { id } of transaction.committed.listRecords("letters").filter(isWaiting)) {
      // The entry is left alone: a write would revive it where another device has erased it.
      transitionLetter(transaction, id, "cancel", { isDeclined: true });
    }
  });
}

/** Makes `penPalId` the active pal, and the writer of `letterId` if that has not been started. */
export function selectPenPal(store, penPalId, letterId) {
  return store.runTransaction((transaction) => {
    const { id, name } = resolvePenPal(transaction, penPalId);
    transaction.putSetting("activePenPalId", id);
    if (!letterId) return;
    transitionLetter(transaction, letterId, "reassign", { penPalId: id, penPalName: name });
  });
}

export function retryLetter(store, entryId) {
  return store.runTransaction((transaction) => transitionLetter(transaction, entryId, "retry"));
}

export function markLetterRead(store, entryId) {
  return store.runTransaction((transaction) => {
    const letter = transaction.getRecord("letters", entryId);
    if (!isDelivered(letter) || letter.readAt) return;
    transaction.putRecord("letters", { ...letter, readAt: transaction.timestamp });
  });
}
