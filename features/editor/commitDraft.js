import { collapseWhitespace } from "../../utils/text";
import { hasSameText, putConflictCopy } from "../diary/revisions";
import { applyReplyChoice } from "../letters/letterState";
import { hasContent } from "../store/records";
import { isFieldChanged } from "./draft";

const ENTRY_FIELD_NAMES = ["entryDate", "title", "body", "mood", "wantsReply", "coverPhotoId"];
const TEXT_FIELD_NAMES = ["title", "body"];

/** Three-way merge: a field that the draft left alone keeps its stored value. */
function mergeEntryFields(draft, storedEntry) {
  const fields = {};
  for (const name of ENTRY_FIELD_NAMES) {
    const keepsStoredValue = hasContent(storedEntry) && !isFieldChanged(draft, name);
    fields[name] = keepsStoredValue ? storedEntry[name] : draft.fields[name];
  }
  return { ...fields, title: collapseWhitespace(fields.title) };
}

/** True when sync or a restore changed text that `fields` are about to overwrite. */
function overwritesUnseenText(draft, storedEntry, fields) {
  return TEXT_FIELD_NAMES.some(
    (name) => storedEntry[name] !== draft.initialFields[name] && storedEntry[name] !== fields[name]
  );
}

/** Three-way merge: a photo keeps a removal or a layout that arrived while the draft was open. */
function putPhotos(transaction, { entryId, fields, initialFields }) {
  const keptIds = new Set(fields.photos.map((photo) => photo.id));
  for (const { id } of initialFields.photos) {
    const isAttached = transaction.getRecord("photos", id)?.entryId === entryId;
    if (isAttached && !keptIds.has(id)) transaction.putTombstone("photos", id);
  }
  // Saving an entry that was purged elsewhere brings back all of the draft's photos.
  const hasStoredEntry = hasContent(transaction.getRecord("entries", entryId));
  fields.photos.forEach((photo, order) => {
    const stored = transaction.getRecord("photos", photo.id);
    if (stored?.purged && hasStoredEntry) return;
    const isUntouched = JSON.stringify(photo) === JSON.stringify(initialFields.photos[order]);
    const record = { ...(isUntouched && hasContent(stored) ? stored : photo), entryId, order };
    const isChanged = Object.keys(record).some((name) => record[name] !== stored?.[name]);
    if (isChanged) transaction.putRecord("photos", record);
  });
}

/**
 * Writes the entry, photo and letter records of a valid `draft`, and returns the entry.
 * Without `offersReply` no reply can be requested, but declining one still counts.
 */
export function commitDraft(transaction, draft, { crypto, offersReply }) {
  const storedEntry = transaction.getRecord("entries", draft.entryId);
  const fields = mergeEntryFields(draft, storedEntry);
  if (hasContent(storedEntry) && overwritesUnseenText(draft, storedEntry, fields)) {
    putConflictCopy(transaction, storedEntry);
  }

  const revisionIds = storedEntry?.revisionIds ?? draft.baseRevisionIds;
  const isTextUnchanged = hasContent(storedEntry) && hasSameText(storedEntry, fields);
  putPhotos(transaction, draft);
  const entry = transaction.putRecord("entries", {
    ...fields,
    id: draft.entryId,
    wantsReply: fields.wantsReply && (offersReply || storedEntry?.wantsReply === true),
    createdAt: storedEntry?.createdAt ?? transaction.timestamp,
    deleted: false,
    deletedAt: null,
    trashReason: null,
    revisionIds: isTextUnchanged ? revisionIds : [...revisionIds, crypto.createUuid()]
  });
  if (offersReply || !entry.wantsReply) applyReplyChoice(transaction, entry);
  return entry;
}
