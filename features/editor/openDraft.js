import { MAX_BODY_LENGTH } from "../../constants/limits";
import { isValidDateKey } from "../../utils/dates";
import { getTodayKey } from "../../utils/localTime";
import { exceedsLength } from "../../utils/text";
import { listOfferedDrafts } from "../diary/draftStorage";
import { isReplyRequested } from "../letters/letterState";
import { isLiveRecord } from "../store/records";
import { createDraftFromEntry, createNewDraft } from "./draft";

// A target says what the Editor opens on:
//   { entryId }                           an entry, or a stored draft
//   { entryDate }                         a new page on that day, which is today by default
//   { continuesToday, answeredLetterId }  a new paragraph of today's latest page, else a new page

const PARAGRAPH_SEPARATOR = "\n\n";

function findLatestEntry(store, maxDateKey) {
  return store.getTimeline().find((entry) => entry.entryDate <= maxDateKey);
}

function resolveEntryId(store, { entryId, continuesToday }, todayKey) {
  if (!continuesToday) return entryId;
  const entry = findLatestEntry(store, todayKey);
  return entry?.entryDate === todayKey ? entry.id : undefined;
}

function findDraftOfEntry(store, entryId) {
  return listOfferedDrafts(store).find((draft) => draft.entryId === entryId);
}

/** A postponed draft waits on Index instead, so that a second page of its day can be started. */
function findInterruptedDraft(store, entryDate) {
  return listOfferedDrafts(store).find(
    (draft) => draft.isNew && !draft.isPostponed && draft.fields.entryDate === entryDate
  );
}

function createEditDraft(store, entryId) {
  const entry = store.getRecord("entries", entryId);
  // A reply that was cancelled shows as off.
  const wantsReply = isReplyRequested(store, entry);
  return createDraftFromEntry({ ...entry, wantsReply }, store.getEntryPhotos(entryId));
}

function appendEmptyParagraph(body) {
  const extendedBody = body.trimEnd() + PARAGRAPH_SEPARATOR;
  return body.trim() === "" || exceedsLength(extendedBody, MAX_BODY_LENGTH) ? body : extendedBody;
}

/** False while the records of `target` are loading, and for an entry that is deleted or unknown. */
export function canOpenDraft(store, target, todayKey) {
  const entryId = resolveEntryId(store, target, todayKey);
  if (!entryId) {
    const isComplete = store.getLoadStatus() === "complete";
    return !target.continuesToday || isComplete || Boolean(findLatestEntry(store, todayKey));
  }
  if (findDraftOfEntry(store, entryId)) return true;
  return store.isEntryLoaded(entryId) && isLiveRecord(store.getRecord("entries", entryId));
}

/** Returns the `draft` to edit, and the `storedDraft` that it resumes or null. */
export function openDraft({ store, clock, crypto }, target) {
  const todayKey = getTodayKey(clock);
  const entryId = resolveEntryId(store, target, todayKey);
  const entryDate = isValidDateKey(target.entryDate) ? target.entryDate : todayKey;
  const storedDraft =
    (entryId ? findDraftOfEntry(store, entryId) : findInterruptedDraft(store, entryDate)) ?? null;
  const draft =
    storedDraft ??
    (entryId
      ? createEditDraft(store, entryId)
      : createNewDraft({ entryId: crypto.createUuid(), entryDate }));
  if (!target.continuesToday) return { draft, storedDraft };

  const fields = {
    ...draft.fields,
    body: appendEmptyParagraph(draft.fields.body),
    answeredLetterId: target.answeredLetterId ?? draft.fields.answeredLetterId
  };
  return { draft: { ...draft, fields }, storedDraft };
}
