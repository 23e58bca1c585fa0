import { getPartVersion, setPartVersions } from "../store/entryParts";
import { isLiveRecord } from "../store/records";
import { rankAbove } from "../store/versions";
import { getDraftName } from "./draftStorage";
import {
  buildRemovedEntry,
  completeDeletion,
  LIVE_FIELDS,
  putTombstones,
  eraseGeneratedEntry
} from "./trash";
import { UNWRITTEN_VERSION } from "./trashCopies";

// The same on every device, so importing a file twice creates equal versions, and below every
// change that a user makes. It is above UNWRITTEN_VERSION, so a Merge can undo a Replace all.
const IMPORT_VERSION = { updatedAt: new Date(1).toISOString() };

function getImportVersion(tombstoneVersion) {
  return tombstoneVersion ? rankAbove(IMPORT_VERSION, tombstoneVersion) : IMPORT_VERSION;
}

/** True if `entryId` is unused, or was removed by an Undo or a Replace all and not by a Delete. */
export function canImportEntry(reader, entryId) {
  const entry = reader.getRecord("entries", entryId);
  if (!entry?.purged) return !entry;
  const removal = getPartVersion(entry, entry.isExpired ? "trash" : "existence");
  return removal.updatedAt <= IMPORT_VERSION.updatedAt;
}

/** Stores an entry from another diary, for whose `id` canImportEntry is true. */
export function putImportedEntry(transaction, { revisionId, photos, ...fields }) {
  photos.forEach((photo, order) => {
    const version = getImportVersion(transaction.getRecord("photos", photo.id));
    transaction.importRecord("photos", { ...photo, ...version, entryId: fields.id, order });
  });
  const entry = {
    ...fields,
    ...LIVE_FIELDS,
    ...IMPORT_VERSION,
    wantsReply: false,
    revisionIds: [revisionId]
  };
  const tombstone = transaction.getRecord("entries", entry.id);
  if (!tombstone) return transaction.importRecord("entries", entry);

  const trash = getImportVersion(getPartVersion(tombstone, "trash"));
  const existence = getImportVersion(getPartVersion(tombstone, "existence"));
  return transaction.importRecord("entries", setPartVersions(entry, { trash, existence }));
}

/** Undoes an import. Returns "erased", "trashed" for an entry changed since, or null. */
export function eraseImportedEntry(transaction, entryId) {
  const entry = transaction.getRecord("entries", entryId);
  if (!isLiveRecord(entry)) return null;
  const hasDraft = transaction.getLocalValue(getDraftName(entryId)) !== null;
  if (hasDraft || entry.updatedAt !== IMPORT_VERSION.updatedAt) {
    const removed = buildRemovedEntry(entry, {
      deletedAt: transaction.timestamp,
      trashReason: null
    });
    completeDeletion(transaction, transaction.importRecord("entries", removed));
    return "trashed";
  }

  // Any other copy of an entry that never left this device is from another import, and must win.
  if (transaction.committed.isUnsent("entries", entryId) && !entry.partVersions) {
    const unwrittenEntry = setPartVersions(entry, { trash: UNWRITTEN_VERSION });
    putTombstones(transaction, unwrittenEntry, UNWRITTEN_VERSION);
  } else {
    eraseGeneratedEntry(transaction, entry);
  }
  return "erased";
}
