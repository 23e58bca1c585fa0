import { MAX_DRAFT_FIELD_LENGTH } from "../../constants/limits";
import { createTaskQueue } from "../../utils/async";
import { shiftDateKey } from "../../utils/dates";
import { isLateNight } from "../../utils/lateNight";
import { getTodayKey } from "../../utils/localTime";
import { createObservableState } from "../../utils/observable";
import { resolveDraftName } from "../diary/draftStorage";
import { getRecoveryAdvice } from "../errors/failures";
import { commitDraft } from "./commitDraft";
import { isDraftChanged, validateDraftFields } from "./draft";
import { openDraft } from "./openDraft";
import { createPhotoActions, INITIAL_PHOTO_STATE } from "./photoActions";

/** Yesterday, for a new page of today that is opened late at night. Otherwise null. */
function suggestEntryDate(clock, { isNew, fields }) {
  if (!isNew || !isLateNight(clock.getNow(), clock.getTimeZone())) return null;
  return fields.entryDate === getTodayKey(clock) ? shiftDateKey(fields.entryDate, -1) : null;
}

/**
 * The state of one open Editor; openDraft.js describes `target`.
 * `phase` is "editing", "saving" or "closed".
 */
export function createEditorSession(
  { store, clock, crypto, photoStorage, photoCleaner, letterDelivery, errorReporter },
  target = {}
) {
  const opened = openDraft({ store, clock, crypto }, target);
  const draftName = resolveDraftName(store, opened.draft.entryId);
  const { getState, updateState, subscribe } = createObservableState({
    ...opened,
    ...INITIAL_PHOTO_STATE,
    suggestedDate: suggestEntryDate(clock, opened.draft),
    phase: "editing",
    errorMessage: null
  });
  // Keeps a late autosave from writing the draft back after a save or discard has removed it.
  const enqueueWrite = createTaskQueue();
  const { releaseFiles, ...photoActions } = createPhotoActions(
    { photoStorage, photoCleaner, errorReporter },
    { getState, updateState, getFields, updateFields, storeDraft }
  );
  let photoImport = null;

  function getFields() {
    return getState().draft.fields;
  }

  function updateDraft(changes) {
    updateState({ draft: { ...getState().draft, ...changes }, errorMessage: null });
  }

  function updateFields(changes) {
    updateDraft({ fields: { ...getFields(), ...changes }, isPostponed: false });
  }

  function updateText(fieldName, text) {
    if (text.length > MAX_DRAFT_FIELD_LENGTH) {
      updateState({ errorMessage: "That is too much to paste at once. Try it in smaller parts." });
    } else {
      updateFields({ [fieldName]: text });
    }
  }

  function setEntryDate(entryDate) {
    updateFields({ entryDate });
    updateState({ suggestedDate: null });
  }

  /** Resolves to false, with the reason in `errorMessage`, when the write fails. */
  function storeDraft() {
    return enqueueWrite(async () => {
      const { draft, storedDraft, phase } = getState();
      const nextStoredDraft = isDraftChanged(draft) || draft.isAwaitingPicker ? draft : null;
      if (phase === "closed" || nextStoredDraft === storedDraft) return true;
      try {
        await store.writeLocalValue(draftName, nextStoredDraft);
        updateState({ storedDraft: nextStoredDraft });
        return true;
      } catch (error) {
        errorReporter.reportError("storeDraft", error);
        const message = `Your draft couldn't be kept. ${getRecoveryAdvice(error)}`;
        updateState({ errorMessage: getState().errorMessage ?? message });
        return false;
      }
    });
  }

  /** Marks this draft as the target of an open picker, for recoverPickedPhotos. */
  function setAwaitingPicker(isAwaitingPicker) {
    updateDraft({ isAwaitingPicker });
    return storeDraft();
  }

  function importPhotos(sourceUris) {
    photoImport = photoActions.importPhotos(sourceUris);
    return photoImport;
  }

  /** iOS closes its picker before it has loaded the photos, so the wait counts as an import. */
  function importPickedPhotos(pickSourceUris) {
    async function pickAndImport() {
      updateState({ photoProgress: { completedCount: 0, totalCount: null } });
      await setAwaitingPicker(true);
      const sourceUris = await pickSourceUris();
      setAwaitingPicker(false);
      return photoActions.importPhotos(sourceUris);
    }
    photoImport = pickAndImport();
    return photoImport;
  }

  function closeSession() {
    updateState({ phase: "closed" });
    releaseFiles();
  }

  /** Resolves to the saved entry, or to null with the reason in `errorMessage`. */
  async function saveEntry() {
    if (getState().phase !== "editing" || getState().photoProgress) return null;
    const errorMessage = validateDraftFields(getFields());
    updateState({ errorMessage, phase: errorMessage ? "editing" : "saving" });
    if (errorMessage) return null;

    try {
      return await enqueueWrite(async () => {
        const entry = await store.runTransaction((transaction) => {
          if (transaction.getLocalValue(draftName)) transaction.setLocalValue(draftName, null);
          const offersReply =
            letterDelivery.getState().isSupported && transaction.getSetting("lettersEnabled");
          return commitDraft(transaction, getState().draft, { crypto, offersReply });
        });
        closeSession();
        return entry;
      });
    } catch (error) {
      errorReporter.reportError("saveEntry", error);
      updateState({
        phase: "editing",
        errorMessage: `This page couldn't be saved. Your words are still here. ${getRecoveryAdvice(error)}`
      });
      await storeDraft();
      return null;
    }
  }

  /** "Finish later". Resolves to false, and stays open, when the draft cannot be stored. */
  async function postponeDraft() {
    await photoImport;
    updateDraft({ isPostponed: true });
    const isStored = await storeDraft();
    if (isStored) closeSession();
    return isStored;
  }

  /** For a session that ends without a choice of the user's, such as by a render error. */
  async function interruptSession() {
    await storeDraft();
    releaseFiles();
  }

  function discardDraft() {
    return enqueueWrite(async () => {
      if (getState().storedDraft) {
        // A full disk must not keep the Editor open. The draft is then offered again.
        await store
          .writeLocalValue(draftName, null)
          .catch(errorReporter.createHandler("discardDraft"));
      }
      closeSession();
    });
  }

  return {
    ...photoActions,
    subscribe,
    getState,
    getFields,
    isRecovered: opened.storedDraft !== null,
    updateFields,
    updateText,
    setEntryDate,
    setAwaitingPicker,
    importPhotos,
    importPickedPhotos,
    storeDraft,
    saveEntry,
    postponeDraft,
    interruptSession,
    discardDraft
  };
}
