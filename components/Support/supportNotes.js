import { useObservable, useSetting } from "../../contexts/RuntimeContext";
import { mentionsSelfHarm } from "../../features/support/supportCheck";
import { createObservableState } from "../../utils/observable";

// Held in memory only, so that no record, backup or log can tell that a note was shown.
const supportNotes = createObservableState({ entryIds: [] });

export function closeSupportNote(entryId) {
  const entryIds = supportNotes.getState().entryIds.filter((id) => id !== entryId);
  supportNotes.updateState({ entryIds });
}

/** Decides whether an entry that the user has just saved gets the support note. */
export function checkSavedEntry(entry) {
  closeSupportNote(entry.id);
  if (!mentionsSelfHarm(`${entry.title}\n${entry.body}`)) return;
  supportNotes.updateState({ entryIds: [...supportNotes.getState().entryIds, entry.id] });
}

export function useHasSupportNote(entryId) {
  const isFlagged = useObservable(supportNotes, (state) => state.entryIds.includes(entryId));
  return useSetting("showsSupportNote") && isFlagged;
}
