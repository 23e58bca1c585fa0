import { incrementTimestamp, isSyncedRecord } from "./records";
import { parseRecord } from "./schema";
import { buildKey, LOCAL_NAMESPACE } from "./storageFormat";

/**
 * Collects the rows of one atomic change. `getRecord` and `getLocalValue` see the transaction's
 * own writes; `committed` exposes the store's queries, which do not.
 */
export function createTransaction(committed, now) {
  const timestamp = now.toISOString();
  const rowsByKey = new Map();

  function stageRow(row) {
    rowsByKey.set(buildKey(row.namespace, row.id), row);
  }

  function getRecord(tableName, id) {
    return rowsByKey.get(buildKey(tableName, id))?.value ?? committed.getRecord(tableName, id);
  }

  /** Stores `input` with the `updatedAt` it has. Throws InvalidRecordError. */
  function importRecord(tableName, input) {
    const record = parseRecord(tableName, input);
    const isUnsent = isSyncedRecord(tableName, record);
    stageRow({ namespace: tableName, id: record.id, value: record, isUnsent });
    return record;
  }

  /** Stores `fields` with `updatedAt = max(now, previous + 1 ms)`. */
  function putRecord(tableName, fields) {
    const previous = getRecord(tableName, fields.id);
    const laterTimestamps = [previous?.updatedAt, fields.updatedAt]
      .filter(Boolean)
      .map(incrementTimestamp);
    const updatedAt = [timestamp, ...laterTimestamps].sort().pop();
    return importRecord(tableName, { ...fields, updatedAt });
  }

  /** Replaces a record with a tombstone, which stops a stale copy from reviving it. */
  function putTombstone(tableName, id) {
    const revisionIds = getRecord(tableName, id)?.revisionIds;
    const tombstone = { id, deleted: true, purged: true };
    return putRecord(tableName, revisionIds ? { ...tombstone, revisionIds } : tombstone);
  }

  function setUnsent(tableName, id, isUnsent) {
    const isStaged = rowsByKey.has(buildKey(tableName, id));
    if (!isStaged && committed.isUnsent(tableName, id) === isUnsent) return;
    stageRow({ namespace: tableName, id, value: getRecord(tableName, id), isUnsent });
  }

  function getLocalValue(name) {
    const row = rowsByKey.get(buildKey(LOCAL_NAMESPACE, name));
    return row ? row.value : committed.getLocalValue(name);
  }

  return {
    now,
    timestamp,
    committed,
    getRecord,
    importRecord,
    putRecord,
    putTombstone,
    putSetting: (name, value) => putRecord("settings", { id: name, value }),
    setUnsent,
    getLocalValue,
    /** Local values stay on this device. A `value` of null removes one. */
    setLocalValue: (name, value) =>
      stageRow({ namespace: LOCAL_NAMESPACE, id: name, value, isUnsent: false }),
    listStagedRows: () => [...rowsByKey.values()]
  };
}
