import { useMemo } from "react";
import { filterReadableLetters } from "../features/letters/exchanges";
import { canTransition, isDelivered } from "../features/letters/letterState";
import { resolvePenPal } from "../features/letters/penPals";
import {
  useObservable,
  useRuntime,
  useSetting,
  useStoreValue,
  useTimeline
} from "./RuntimeContext";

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
  const isOnItsWay = useCanRequestLetters() && canTransition(letter, "cancel");
  return isDelivered(letter) || isOnItsWay ? letter : null;
}

/** The pal who will write `letter` or, without one, the active pal. */
export function useWritingPenPal(letter) {
  return useStoreValue((store) =>
    resolvePenPal(store, letter?.penPalId ?? store.getSettings().activePenPalId)
  );
}

/** The delivered letters of live entries. With `isUnreadOnly`, those that have not been opened. */
export function useReadableLetters({ isUnreadOnly = false } = {}) {
  const { store } = useRuntime();
  const letters = useStoreValue(() => store.listRecords("letters"));
  const candidates = useMemo(
    () => (isUnreadOnly ? letters.filter((letter) => letter.readAt === null) : letters),
    [letters, isUnreadOnly]
  );
  // Subscribes to deleted and restored entries, which change the result but not the letters.
  useTimeline();
  return filterReadableLetters(store, candidates);
}
