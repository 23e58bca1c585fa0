import { collapseWhitespace } from "../../utils/text";
import { restoreAttachments } from "../diary/attachments";
import { hasSameText, joinRevisionIds } from "../diary/revisions";
import { LIVE_FIELDS } from "../diary/trash";
import { putConflictCopy } from "../diary/trashCopies";
import { applyReplyChoice } from "../letters/letterState";
import { hasContent, isInTrash } from "../store/records";
import { isFieldChanged } from "./draft";

const TEXT_FIELD_NAMES = ["title", "body"];
const ENTRY_FIELD_NAMES = [
  ...TEXT_FIELD_NAMES,
  "entryDate",
  "mood",
  "wantsReply",
  "coverPhotoId",
  "answeredLetterId"
];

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

function buildRevisionFields(draft, storedEntry, fields, crypto) {
  if (hasContent(storedEntry) && hasSameText(storedEntry, fields)) {
    const { revisionIds, restoredRevisionId } = storedEntry;
    return { revisionIds, restoredRevisionId };
  }
  // The revisions of a tombstone may include text that the draft has not seen.
  const base = hasContent(storedEntry) ? storedEntry : { revisionIds: draft.baseRevisionIds };
  return { revisionIds: joinRevisionIds([base], crypto.createUuid()) };
}

/** Three-way merge: a photo keeps a removal or a layout that arrived while the draft was open. */
function putPhotos(transaction, { entryId, fields, initialFields }) {
  const keptIds = new Set(fields.photos.map((photo) => photo.id));
  for (const { id } of initialFields.photos) {
    const isAttached = transaction.getRecord("photos", id)?.entryId === entryId;
    if (isAttached && !keptIds.has(id)) transaction.putTombstone("photos", id);
  }

  const remainingPhotos = initialFields.photos.filter((photo) => keptIds.has(photo.id));
  let nextOrder = 0;
  let lastWrittenOrder = -1;
  fields.photos.forEach((photo, index) => {
    const stored = transaction.getRecord("photos", photo.id);
    const isRemovedByUser = stored?.purged && !stored.entryId;
    if (isRemovedByUser) return;
    // A new version of an untouched photo would undo its removal on another device.
    const isUntouched =
      hasContent(stored) &&
      stored.entryId === entryId &&
      stored.order > lastWrittenOrder &&
      JSON.stringify(photo) === JSON.stringify(remainingPhotos[index]);
    if (isUntouched) {
      nextOrder = Math.max(nextOrder, stored.order + 1);
    } else {
      transaction.putRecord("photos", { ...photo, entryId, order: nextOrder });
      lastWrittenOrder = nextOrder;
      nextOrder += 1;
    }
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

  putPhotos(transaction, draft);
  const entry = transaction.putRecord("entries", {
    ...fields,
    ...LIVE_FIELDS,
    ...buildRevisionFields(draft, storedEntry, fields, crypto),
    id: draft.entryId,
    wantsReply: fields.wantsReply && (offersReply || storedEntry?.wantsReply === true),
    createdAt: storedEntry?.createdAt ?? transaction.timestamp
  });
  if (isInTrash(storedEntry)) restoreAttachments(transaction, entry);
  const isNewChoice = draft.isNew || isFieldChanged(draft, "wantsReply");
  applyReplyChoice(transaction, entry, { isNewChoice: offersReply && isNewChoice });
  return entry;
}
