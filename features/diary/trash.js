import { compareStrings } from "../../utils/collections";
import { transitionLetter } from "../letters/letterState";
import { refreshMemories, refreshMemoryOfEntry } from "../letters/memory";
import { getPartVersion, setPartVersions } from "../store/entryParts";
import { isInTrash, isLiveRecord } from "../store/records";
import { parseRecord } from "../store/schema";
import { rankAbove } from "../store/versions";
import { buildAttachmentTombstone, listAttachments, restoreAttachments } from "./attachments";
import { getDraftName } from "./draftStorage";
import { deleteObsoleteDraft } from "./obsoleteDraft";
import {
  countDaysLeft,
  getRetentionStart,
  isKeptCopy,
  startRetention,
  updateRetention
} from "./retention";
import { UNWRITTEN_VERSION } from "./trashCopies";

/** The "trash" part of an entry that is not deleted. */
export const LIVE_FIELDS = {
  deleted: false,
  deletedAt: null,
  trashReason: null,
  copiedFromId: undefined
};

/** The entries in the trash, most recently deleted first. */
export function listTrashedEntries(entries) {
  return entries
    .filter(isInTrash)
    .sort(
      (left, right) =>
        compareStrings(right.deletedAt, left.deletedAt) ||
        compareStrings(right.entryDate, left.entryDate)
    );
}

/** A move to the trash that no user made for this entry. It loses to any change unseen here. */
export function buildRemovedEntry(entry, { deletedAt, trashReason }) {
  const trash = rankAbove(UNWRITTEN_VERSION, getPartVersion(entry, "trash"));
  const fields = { ...entry, deleted: true, deletedAt, trashReason };
  return parseRecord("entries", setPartVersions(fields, { trash }));
}

/** What follows when `entry` has just been stored as trashed. */
export function completeDeletion(transaction, entry) {
  startRetention(transaction, [entry]);
  transitionLetter(transaction, entry.id, "cancel");
  refreshMemoryOfEntry(transaction, entry.id);
}

export function deleteEntry(store, entryId) {
  return store.runTransaction((transaction) => {
    const entry = transaction.getRecord("entries", entryId);
    if (!isLiveRecord(entry)) return;
    const deletedAt = transaction.getNextTimestamp("entries", entryId);
    const trashedEntry = transaction.putRecord("entries", { ...entry, deleted: true, deletedAt });
    completeDeletion(transaction, trashedEntry);
  });
}

function findTrashedEntries(transaction, entryIds) {
  return entryIds.map((id) => transaction.getRecord("entries", id)).filter(isInTrash);
}

/** Restores those of `entryIds` that are in the trash, and resolves to their number. */
export function restoreEntries(store, entryIds) {
  return store.runTransaction((transaction) => {
    const entries = findTrashedEntries(transaction, entryIds);
    for (const entry of entries) {
      restoreAttachments(
        transaction,
        transaction.putRecord("entries", { ...entry, ...LIVE_FIELDS })
      );
    }
    if (entries.length === 1) refreshMemoryOfEntry(transaction, entries[0].id);
    else refreshMemories(transaction);
    return entries.length;
  });
}

export function restoreEntry({ store }, entryId) {
  return restoreEntries(store, [entryId]);
}

/**
 * Replaces `entry` and its attachments with tombstones. That of the entry lists the revisions and
 * photos that this device has seen. Without `erasureVersion` the entry has only expired.
 */
export function putTombstones(transaction, entry, erasureVersion) {
  const photos = transaction.committed.getEntryPhotos(entry.id);
  transaction.importRecord("entries", {
    ...setPartVersions(entry, { existence: erasureVersion }),
    deleted: true,
    deletedAt: entry.deletedAt ?? transaction.timestamp,
    purged: true,
    isExpired: !erasureVersion,
    photoIds: photos.map((photo) => photo.id).sort()
  });
  for (const { tableName, record } of listAttachments(transaction, entry.id)) {
    transaction.importRecord(tableName, buildAttachmentTombstone(record));
  }
  deleteObsoleteDraft(transaction, entry.id);
}

/** "Delete for good", for those of `entryIds` that are in the trash. */
export function purgeEntries(store, entryIds) {
  return store.runTransaction((transaction) => {
    for (const entry of findTrashedEntries(transaction, entryIds)) {
      const updatedAt = transaction.getNextTimestamp("entries", entry.id);
      putTombstones(transaction, entry, { updatedAt });
      const draftName = getDraftName(entry.id);
      if (transaction.getLocalValue(draftName)) transaction.setLocalValue(draftName, null);
    }
    // The deletion could not find the Memory if the letter was corrupt at the time.
    refreshMemories(transaction);
  });
}

/** Erases an `entry` that the app created. It loses to any change that a user has made to it. */
export function eraseGeneratedEntry(transaction, entry) {
  const version = getPartVersion(entry, "existence");
  putTombstones(transaction, entry, rankAbove(version, version));
}

export function purgeExpiredEntries(store) {
  return store.runTransaction((transaction) => {
    const entries = transaction.committed.listRecords("entries");
    updateRetention(transaction);
    entries
      .filter((entry) => isInTrash(entry) && !isKeptCopy(entry))
      .filter(
        (entry) => countDaysLeft(getRetentionStart(transaction, entry), transaction.now) === 0
      )
      .forEach((entry) => putTombstones(transaction, entry));
  });
}
