import { SYNCED_SETTING_NAMES } from "../../constants/settings";

// Sync sends tables in this order: entries before what refers to them, and text before photos.
export const TABLE_NAMES = ["entries", "penPals", "letters", "memories", "settings", "photos"];

/** False for a missing record and for a tombstone. */
export function hasContent(record) {
  return Boolean(record) && !record.purged;
}

/** False for a missing record, a tombstone and an entry in the trash. */
export function isLiveRecord(record) {
  return Boolean(record) && !record.deleted;
}

export function isInTrash(entry) {
  return hasContent(entry) && entry.deleted;
}

/** True for the tombstone of "Delete for good", and false for that of an expired entry. */
export function isErased(entry) {
  return entry?.purged === true && !entry.isExpired;
}

export function isSyncedRecord(tableName, record) {
  return tableName !== "settings" || SYNCED_SETTING_NAMES.includes(record.id);
}

/** Both records must come from parseRecord, which fixes the field order. */
export function areRecordsEqual(left, right) {
  return left?.updatedAt === right?.updatedAt && JSON.stringify(left) === JSON.stringify(right);
}

/** Like areRecordsEqual, but ignores `updatedAt` and `rank`. */
export function hasSameFields(left, right) {
  const serialize = (record) => JSON.stringify({ ...record, updatedAt: null, rank: undefined });
  return serialize(left) === serialize(right);
}

/** Builds `{ [tableName]: record[] }`, the shape of backups and sync batches. */
export function buildRecordSet(listTableRecords) {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, listTableRecords(name)]));
}

/** The records of `recordSet` as `{ tableName, record }`, entries first. */
export function flattenRecordSet(recordSet) {
  return TABLE_NAMES.flatMap((tableName) =>
    (recordSet[tableName] ?? []).map((record) => ({ tableName, record }))
  );
}
