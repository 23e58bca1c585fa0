import { isErased, isLiveRecord } from "../store/records";
import { getDraftName } from "./draftStorage";
import { LIVE_FIELDS, putEntryInTrash, withdrawEntry } from "./trash";

// The same on every device, so importing a file twice creates equal versions, and below every
// change that a user makes. It is above UNWRITTEN_VERSION, so a Merge can undo a Replace all.
const IMPORT_TIMESTAMP = new Date(1).toISOString();

/** Stores an entry from another diary. Neither its `id` nor those of its `photos` may be in use. */
export function putImportedEntry(transaction, { revisionId, photos, ...fields }) {
  photos.forEach((photo, order) =>
    transaction.importRecord("photos", {
      ...photo,
      updatedAt: IMPORT_TIMESTAMP,
      entryId: fields.id,
      order
    })
  );
  return transaction.importRecord("entries", {
    ...fields,
    ...LIVE_FIELDS,
    updatedAt: IMPORT_TIMESTAMP,
    wantsReply: false,
    revisionIds: [revisionId]
  });
}

/** Undoes an import. Returns "erased", "trashed" for an entry changed since, or null. */
export function eraseImportedEntry(transaction, entryId) {
  const entry = transaction.getRecord("entries", entryId);
  if (!isLiveRecord(entry)) return null;
  if (entry.updatedAt !== IMPORT_TIMESTAMP || transaction.getLocalValue(getDraftName(entryId))) {
    putEntryInTrash(transaction, entry);
    return "trashed";
  }
  withdrawEntry(transaction, entry);
  return "erased";
}

/** Tells the tombstone of eraseImportedEntry from that of "Delete for good". */
export function isUndoneImport(record) {
  return isErased(record) && record.updatedAt === IMPORT_TIMESTAMP;
}
