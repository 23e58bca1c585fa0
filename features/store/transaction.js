import { incrementTimestamp, isSyncedRecord } from "./records";
import { parseRecord } from "./schema";
import { LOCAL_NAMESPACE, ROW_NAMESPACES } from "./storageFormat";
import { updateTimeline } from "./timeline";

function buildTombstone({ id, revisionIds }) {
  return { id, deleted: true, purged: true, ...(revisionIds && { revisionIds }) };
}

/**
 * Collects the rows of one atomic change. Its queries see its own writes; those of `committed`,
 * the store's cache, do not.
 */
export function createTransaction(committed, clock) {
  const now = clock.getNow();
  const timestamp = now.toISOString();
  const stagedRows = Object.fromEntries(ROW_NAMESPACES.map((name) => [name, new Map()]));
  let timeline = null;

  function stageRow(row) {
    stagedRows[row.namespace].set(row.id, row);
    if (row.namespace === "entries") timeline = null;
  }

  function listStagedValues(namespace) {
    return [...stagedRows[namespace].values()].map((row) => row.value);
  }

  function getRecord(tableName, id) {
    return stagedRows[tableName].get(id)?.value ?? committed.getRecord(tableName, id);
  }

  function listRecords(tableName) {
    const isUnstaged = (record) => !stagedRows[tableName].has(record.id);
    return [...committed.listRecords(tableName).filter(isUnstaged), ...listStagedValues(tableName)];
  }

  function getTimeline() {
    timeline ??= updateTimeline(committed, listStagedValues("entries"));
    return timeline;
  }

  function getLocalValue(name) {
    const row = stagedRows[LOCAL_NAMESPACE].get(name);
    return row ? row.value : committed.getLocalValue(name);
  }

  function listLocalNames() {
    const names = new Set([...committed.listLocalNames(), ...stagedRows[LOCAL_NAMESPACE].keys()]);
    return [...names].filter((name) => getLocalValue(name) !== null);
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
    return putRecord(tableName, buildTombstone(getRecord(tableName, id)));
  }

  /**
   * A tombstone that no user asked for. It supersedes only the stored version, so it loses to any
   * later change that this device has not seen.
   */
  function expireRecord(tableName, id) {
    const record = getRecord(tableName, id);
    const updatedAt = incrementTimestamp(record.updatedAt);
    return importRecord(tableName, { ...buildTombstone(record), updatedAt });
  }

  function setUnsent(tableName, id, isUnsent) {
    if (!stagedRows[tableName].has(id) && committed.isUnsent(tableName, id) === isUnsent) return;
    stageRow({ namespace: tableName, id, value: getRecord(tableName, id), isUnsent });
  }

  return {
    now,
    timestamp,
    timeZone: clock.getTimeZone(),
    committed,
    getRecord,
    listRecords,
    getTimeline,
    getSetting: (name) => {
      const row = stagedRows.settings.get(name);
      return row ? row.value.value : committed.getSettings()[name];
    },
    getLocalValue,
    listLocalNames,
    importRecord,
    putRecord,
    putTombstone,
    expireRecord,
    putSetting: (name, value) => putRecord("settings", { id: name, value }),
    setUnsent,
    /** Local values stay on this device. A `value` of null removes one. */
    setLocalValue: (name, value) =>
      stageRow({ namespace: LOCAL_NAMESPACE, id: name, value, isUnsent: false }),
    listStagedRows: () => ROW_NAMESPACES.flatMap((name) => [...stagedRows[name].values()])
  };
}
