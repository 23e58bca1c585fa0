import { TRASH_RETENTION_DAYS } from "../../constants/limits";
import { compareStrings } from "../../utils/collections";
import { MS_PER_DAY } from "../../utils/dates";
import { getDraftName } from "./draftStorage";
import { requestLetter, transitionLetter } from "../letters/letterState";
import { refreshMemoryOfEntry } from "../letters/memory";
import { flattenRecordSet, hasContent, isLiveRecord } from "../store/records";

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

/** The photos and the letter of `entryId`, as `{ tableName, record }`. */
function listAttachedRecords(transaction, entryId) {
  return flattenRecordSet({
    photos: transaction.committed.getEntryPhotos(entryId),
    letters: [transaction.getRecord("letters", entryId)].filter(hasContent)
  });
}

export function putEntryInTrash(transaction, entry, trashReason = null) {
  // A clock that is behind must not shorten the retention period.
  const [newestEntry] = transaction.committed.getTimeline();
  const deletedAt = [transaction.timestamp, newestEntry.updatedAt].sort().pop();
  transaction.putRecord("entries", { ...entry, deleted: true, deletedAt, trashReason });
  transitionLetter(transaction, entry.id, "cancel");
}

export function deleteEntry(store, entryId) {
  return store.runTransaction((transaction) => {
    const entry = transaction.getRecord("entries", entryId);
    if (!isLiveRecord(entry)) return;
    putEntryInTrash(transaction, entry);
    refreshMemoryOfEntry(transaction, entryId);
  });
}

export async function restoreEntry({ store, photoStorage }, entryId) {
  await store.loadAllRecords();
  const localFileNames = new Set();
  for (const { fileName } of store.getEntryPhotos(entryId)) {
    if (await photoStorage.resolvePhotoUri(fileName)) localFileNames.add(fileName);
  }
  return store.runTransaction((transaction) => {
    const entry = transaction.getRecord("entries", entryId);
    if (!isInTrash(entry)) return;
    const restoredFields = { deleted: false, deletedAt: null, trashReason: null };
    transaction.putRecord("entries", { ...entry, ...restoredFields });
    // Stamped with the entry, so they too win over an earlier purge on another device.
    // A photo whose file never arrived must lose, because that purge deleted the last copy.
    for (const { tableName, record } of listAttachedRecords(transaction, entryId)) {
      if (tableName === "photos" && !localFileNames.has(record.fileName)) continue;
      transaction.putRecord(tableName, record);
    }
    if (entry.wantsReply) requestLetter(transaction, entryId);
    refreshMemoryOfEntry(transaction, entryId);
  });
}

/** `removeRecord` is the transaction's putTombstone or expireRecord. */
function purgeEntry(transaction, entryId, removeRecord) {
  removeRecord("entries", entryId);
  for (const { tableName, record } of listAttachedRecords(transaction, entryId)) {
    removeRecord(tableName, record.id);
  }
  const draftName = getDraftName(entryId);
  if (transaction.getLocalValue(draftName)) transaction.setLocalValue(draftName, null);
}

/** Permanently deletes those of `entryIds` that are in the trash. */
export function purgeEntries(store, entryIds) {
  return store.runTransaction((transaction) => {
    entryIds
      .filter((entryId) => isInTrash(transaction.getRecord("entries", entryId)))
      .forEach((entryId) => purgeEntry(transaction, entryId, transaction.putTombstone));
  });
}

function isOrphaned(transaction, tableName, record) {
  const { committed, now } = transaction;
  const entry = transaction.getRecord("entries", record.entryId);
  if (!entry?.purged) return false;
  const wasAttached =
    committed.getRecord(tableName, record.id) === record &&
    hasContent(committed.getRecord("entries", entry.id));
  if (wasAttached || record.updatedAt <= entry.updatedAt) return true;
  // An incoming record that is newer than the tombstone may belong to a restore still arriving.
  return now.getTime() - Date.parse(record.updatedAt) > TRASH_RETENTION_DAYS * MS_PER_DAY;
}

/** Purges the photos and letters that sync left without their entry. */
export function purgeOrphanedRecords(transaction) {
  for (const tableName of ["photos", "letters"]) {
    transaction
      .listRecords(tableName)
      .filter((record) => isOrphaned(transaction, tableName, record))
      .forEach((record) => transaction.expireRecord(tableName, record.id));
  }
}

export function purgeExpiredEntries(store) {
  return store.runTransaction((transaction) => {
    purgeOrphanedRecords(transaction);
    transaction.committed
      .listRecords("entries")
      .filter((entry) => isInTrash(entry) && countDaysUntilPurge(entry, transaction.now) === 0)
      .forEach((entry) => purgeEntry(transaction, entry.id, transaction.expireRecord));
  });
}
