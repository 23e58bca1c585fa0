import { MAX_DRAFT_FIELD_LENGTH, MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { createTaskQueue, ignoreError } from "../../utils/async";
import { isValidDateKey, toDateKey } from "../../utils/dates";
import { createObservableState } from "../../utils/observable";
import { isLiveRecord } from "../store/records";
import { commitDraft } from "./commitDraft";
import { createDraftFromEntry, createNewDraft, isDraftChanged, validateDraftFields } from "./draft";
import { appendPhoto } from "./draftPhotos";
import { getDraftName } from "../diary/draftStorage";

const SAVE_FAILED_MESSAGE =
  "This page couldn't be saved. Your words are still here. Free some space, then try again.";
const AUTOSAVE_FAILED_MESSAGE =
  "Your draft couldn't be kept. Free some space before you leave this page.";

export function canOpenEditor(store, entryId) {
  if (!entryId || store.getLocalValue(getDraftName(entryId))) return true;
  // The launch rows hold only the cover photo of an entry.
  return store.getLoadStatus() === "complete" && isLiveRecord(store.getRecord("entries", entryId));
}

function createInitialDraft({ store, clock, crypto }, { entryId, entryDate }) {
  if (entryId) {
    return createDraftFromEntry(store.getRecord("entries", entryId), store.getEntryPhotos(entryId));
  }
  return createNewDraft({
    entryId: crypto.createUuid(),
    entryDate: isValidDateKey(entryDate) ? entryDate : toDateKey(clock.getNow())
  });
}

/**
 * The state of one open Editor, for `target.entryId` or for a new entry on `target.entryDate`.
 * A stored draft takes precedence over both. `phase` is "editing", "saving" or "closed".
 */
export function createEditorSession(runtime, target = {}) {
  const { store, crypto, photoStorage, photoCleaner, letterDelivery } = runtime;
  const draftName = getDraftName(target.entryId);
  const recoveredDraft = store.getLocalValue(draftName);
  const { getState, updateState, subscribe } = createObservableState({
    draft: recoveredDraft ?? createInitialDraft(runtime, target),
    storedDraft: recoveredDraft,
    phase: "editing",
    errorMessage: null,
    photoProgress: null
  });
  // Keeps a late autosave from writing the draft back after a save or discard has removed it.
  const enqueueWrite = createTaskQueue();
  const usedFileNames = getState().draft.fields.photos.map((photo) => photo.fileName);

  function getFields() {
    return getState().draft.fields;
  }

  function updateFields(changes) {
    const { draft } = getState();
    updateState({
      draft: { ...draft, fields: { ...draft.fields, ...changes } },
      errorMessage: null
    });
  }

  function updateText(fieldName, text) {
    if (text.length > MAX_DRAFT_FIELD_LENGTH) {
      updateState({ errorMessage: "That is too much to paste at once. Try it in smaller parts." });
    } else {
      updateFields({ [fieldName]: text });
    }
  }

  function countFreePhotoSlots() {
    return Math.max(0, MAX_PHOTOS_PER_ENTRY - getFields().photos.length);
  }

  function storeDraft() {
    return enqueueWrite(async () => {
      const { draft, storedDraft, phase } = getState();
      const nextStoredDraft = isDraftChanged(draft) ? draft : null;
      if (phase === "closed" || nextStoredDraft === storedDraft) return;
      try {
        await store.writeLocalValue(draftName, nextStoredDraft);
        updateState({ storedDraft: nextStoredDraft });
      } catch {
        updateState({ errorMessage: getState().errorMessage ?? AUTOSAVE_FAILED_MESSAGE });
      }
    });
  }

  /** Imports `sourceUris` in order. One failure does not stop the others. */
  async function importPhotos(sourceUris) {
    const errors = [];
    let skippedCount = 0;
    for (const [index, sourceUri] of sourceUris.entries()) {
      updateState({ photoProgress: { completedCount: index, totalCount: sourceUris.length } });
      if (getState().phase === "closed" || countFreePhotoSlots() === 0) {
        skippedCount += 1;
      } else {
        await importPhoto(sourceUri).catch((error) => errors.push(error));
      }
      await photoStorage.discardSource(sourceUri);
    }
    updateState({ photoProgress: null });
    return { errors, skippedCount };
  }

  async function importPhoto(sourceUri) {
    const photoFile = await photoStorage.importPhoto(sourceUri);
    usedFileNames.push(photoFile.fileName);
    updateFields(appendPhoto(getFields(), photoFile));
    await storeDraft();
  }

  function closeSession() {
    updateState({ phase: "closed", storedDraft: null });
    photoCleaner.deleteUnreferencedFiles(usedFileNames);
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
    } catch {
      updateState({ phase: "editing", errorMessage: SAVE_FAILED_MESSAGE });
      await storeDraft();
      return null;
    }
  }

  function discardDraft() {
    return enqueueWrite(async () => {
      // A full disk must not keep the Editor open. The draft is then offered again.
      if (getState().storedDraft) await store.writeLocalValue(draftName, null).catch(ignoreError);
      closeSession();
    });
  }

  return {
    subscribe,
    getState,
    getFields,
    isRecovered: recoveredDraft !== null,
    updateFields,
    updateText,
    countFreePhotoSlots,
    importPhotos,
    storeDraft,
    saveEntry,
    discardDraft
  };
}
