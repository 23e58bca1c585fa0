import { useEffect, useState } from "react";
import { isDelivered, isWaiting } from "../features/letters/letterState";
import { listRememberedNotes } from "../features/letters/memory";
import { listPenPals, resolvePenPal } from "../features/letters/penPals";
import { useObservable, useRuntime, useSetting, useStoreValue } from "./RuntimeContext";

export function useAreLettersSupported() {
  return useObservable(useRuntime().letterDelivery).isSupported;
}

export function useCanRequestLetters() {
  const isEnabled = useSetting("lettersEnabled");
  return useAreLettersSupported() && isEnabled;
}

/** The letter to show for `entryId`, or null. Where none can be written, only a delivered one. */
export function useLetter(entryId) {
  const letter = useStoreValue((store) => store.getRecord("letters", entryId));
  const isOnItsWay = useCanRequestLetters() && isWaiting(letter);
  return isDelivered(letter) || isOnItsWay ? letter : null;
}

/** Whether a reply can still be requested or cancelled for the entry of `letter`, if any. */
export function useOffersReply(letter) {
  return useCanRequestLetters() && !isDelivered(letter);
}

/** The pal who will write `letter` or, without one, the active pal. */
export function useWritingPenPal(letter) {
  return useStoreValue((store) =>
    resolvePenPal(store, letter?.penPalId ?? store.getSettings().activePenPalId)
  );
}

/** The delivered letters of live entries, newest first. */
export function useReadableLetters() {
  const { mailbox } = useRuntime();
  return useObservable(mailbox, mailbox.listLetters);
}

export function useMailbox(selectValue) {
  return useObservable(useRuntime().mailbox, selectValue);
}

export function usePenPals() {
  return listPenPals(useStoreValue((store) => store.listRecords("penPals")));
}

/** Must mount after the full load. */
export function useRememberedNotes(penPalId) {
  const { store, mailbox } = useRuntime();
  const [notes, setNotes] = useState(() => listRememberedNotes(store, penPalId));
  useEffect(
    () => mailbox.subscribe(() => setNotes(listRememberedNotes(store, penPalId))),
    [store, mailbox, penPalId]
  );
  return notes;
}
