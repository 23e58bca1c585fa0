import { listPartVersions, updatePartVersions } from "./entryParts";
import { hasContent, isSyncedRecord } from "./records";
import { parseRecord } from "./schema";
import { LOCAL_NAMESPACE, ROW_NAMESPACES } from "./storageFormat";
import { updateTimeline } from "./timeline";
import { getTimestampAfter } from "./versions";

/**
 * Collects the rows of one atomic change. Its queries see its own writes; those of `committed`,
 * the store's cache, do not.
 */
export function createTransaction(committed, clock) {
  const now = clock.getNow();
  const timestamp = now.toISOString();
  const stagedRows = Object.fromEntries(ROW_NAMESPACES.map((name) => [name, new Map()]));
  const stagedPhotoIdsByEntryId = new Map();
  let timeline = null;

  function stageRow(row) {
    stagedRows[row.namespace].set(row.id, row);
    if (row.namespace === "entries") timeline = null;
    if (row.namespace === "photos" && hasContent(row.value)) {
      const { entryId } = row.value;
      stagedPhotoIdsByEntryId.set(entryId, [
        ...(stagedPhotoIdsByEntryId.get(entryId) ?? []),
        row.id
      ]);
    }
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

  /** The photos of `entryId`, in no particular order. */
  function listEntryPhotos(entryId) {
    const committedIds = committed.getEntryPhotos(entryId).map((photo) => photo.id);
    return [...new Set([...committedIds, ...(stagedPhotoIdsByEntryId.get(entryId) ?? [])])]
      .map((id) => getRecord("photos", id))
      .filter((photo) => hasContent(photo) && photo.entryId === entryId);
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

  /** Stores `input` with the version it has. Throws InvalidRecordError. */
  function importRecord(tableName, input) {
    const record = parseRecord(tableName, input);
    const isUnsent = isSyncedRecord(tableName, record);
    stageRow({ namespace: tableName, id: record.id, value: record, isUnsent });
    return record;
  }

  /** The `updatedAt` of a change made now: never at or below the stored version. */
  function getNextTimestamp(tableName, id) {
    const previous = getRecord(tableName, id);
    if (!previous) return timestamp;
    const versions = tableName === "entries" ? listPartVersions(previous) : [previous];
    return getTimestampAfter(versions, timestamp);
  }

  /** Stores `fields` as a change made now. Of an entry, only the changed parts get a new version. */
  function putRecord(tableName, fields) {
    const updatedAt = getNextTimestamp(tableName, fields.id);
    const record =
      tableName === "entries"
        ? updatePartVersions(fields, getRecord(tableName, fields.id), updatedAt)
        : { ...fields, updatedAt, rank: undefined };
    return importRecord(tableName, record);
  }

  /** Replaces a photo, pal or Memory with a tombstone, which stops a stale copy from reviving it. */
  function putTombstone(tableName, id) {
    return putRecord(tableName, { id, deleted: true, purged: true });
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
    listEntryPhotos,
    getTimeline,
    getSetting: (name) => {
      const row = stagedRows.settings.get(name);
      return row ? row.value.value : committed.getSettings()[name];
    },
    getLocalValue,
    listLocalNames,
    importRecord,
    getNextTimestamp,
    putRecord,
    putTombstone,
    putSetting: (name, value) => putRecord("settings", { id: name, value }),
    setUnsent,
    /** Local values stay on this device. A `value` of null removes one. */
    setLocalValue: (name, value) =>
      stageRow({ namespace: LOCAL_NAMESPACE, id: name, value, isUnsent: false }),
    listStagedRows: () => ROW_NAMESPACES.flatMap((name) => [...stagedRows[name].values()])
  };
}
