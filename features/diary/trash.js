import { TRASH_RETENTION_DAYS } from "../../constants/limits";
import { compareStrings } from "../../utils/collections";
import { MS_PER_DAY } from "../../utils/dates";
import { getDraftName } from "../editor/draftStorage";
import { requestLetter, transitionLetter } from "../letters/letterState";
import { refreshMemories } from "../letters/memory";
import { hasContent, isLiveRecord } from "../store/records";

function isInTrash(entry) {
  return hasContent(entry) && entry.deleted;
}

/** The entries in the trash, most recently deleted first. */
export function listTrashedEntries(entries) {
  return entries
    .filter(isInTrash)
    .sort((left, right) => compareStrings(right.deletedAt, left.deletedAt));
}

/** Whole days until `entry` is purged; null for a conflict copy, which never expires. */
export function countDaysUntilPurge(entry, now) {
  if (entry.trashReason === "conflict") return null;
  const elapsedDays = Math.floor((now.getTime() - Date.parse(entry.deletedAt)) / MS_PER_DAY);
  return Math.max(0, TRASH_RETENTION_DAYS - Math.max(0, elapsedDays));
}

export function putEntryInTrash(transaction, entry, trashReason = null) {
  const deletedAt = transaction.timestamp;
  transaction.putRecord("entries", { ...entry, deleted: true, deletedAt, trashReason });
  transitionLetter(transaction, entry.id, "cancel");
}

export function deleteEntry(store, entryId) {
  return store.runTransaction((transaction) => {
    const entry = transaction.getRecord("entries", entryId);
    if (!isLiveRecord(entry)) return;
    putEntryInTrash(transaction, entry);
    refreshMemories(transaction);
  });
}

export function restoreEntry(store, entryId) {
  return store.runTransaction((transaction) => {
    const entry = transaction.getRecord("entries", entryId);
    if (!isInTrash(entry)) return;
    const restoredFields = { deleted: false, deletedAt: null, trashReason: null };
    transaction.putRecord("entries", { ...entry, ...restoredFields });
    if (entry.wantsReply) requestLetter(transaction, entryId);
    refreshMemories(transaction);
  });
}

function purgeEntry(transaction, entryId) {
  transaction.putTombstone("entries", entryId);
  for (const photo of transaction.committed.getEntryPhotos(entryId)) {
    transaction.putTombstone("photos", photo.id);
  }
  if (transaction.getRecord("letters", entryId)) transaction.putTombstone("letters", entryId);
  const draftName = getDraftName(entryId);
  if (transaction.getLocalValue(draftName)) transaction.setLocalValue(draftName, null);
}

/** Permanently deletes those of `entryIds` that are in the trash. */
export function purgeEntries(store, entryIds) {
  return store.runTransaction((transaction) => {
    entryIds
      .filter((entryId) => isInTrash(transaction.getRecord("entries", entryId)))
      .forEach((entryId) => purgeEntry(transaction, entryId));
  });
}

/**
 * Purges the photos and letters that sync left without their entry. One that is newer than the
 * entry's tombstone may belong to a restore that is still arriving, so it gets the retention period.
 */
export function purgeOrphanedRecords(transaction) {
  const retentionStartMs = transaction.now.getTime() - TRASH_RETENTION_DAYS * MS_PER_DAY;
  for (const tableName of ["photos", "letters"]) {
    for (const { id, entryId, updatedAt } of transaction.listRecords(tableName)) {
      const entry = transaction.getRecord("entries", entryId);
      if (!entry?.purged) continue;
      if (updatedAt <= entry.updatedAt || Date.parse(updatedAt) < retentionStartMs) {
        transaction.putTombstone(tableName, id);
      }
    }
  }
}

export function purgeExpiredEntries(store) {
  return store.runTransaction((transaction) => {
    transaction.committed
      .listRecords("entries")
      .filter((entry) => isInTrash(entry) && countDaysUntilPurge(entry, transaction.now) === 0)
      .forEach((entry) => purgeEntry(transaction, entry.id));
  });
}
