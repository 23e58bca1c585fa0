import {
  areRecordsEqual,
  buildRecordSet,
  flattenRecordSet,
  hasContent,
  isSyncedRecord
} from "../store/records";

export function filterSyncedRecords(listTableRecords) {
  return buildRecordSet((tableName) =>
    listTableRecords(tableName).filter((record) => isSyncedRecord(tableName, record))
  );
}

/** The stored records that are identical to one in `recordSet`, as `{ tableName, record }`. */
function listMatchingRecords(transaction, recordSet) {
  return flattenRecordSet(recordSet).filter(({ tableName, record }) =>
    areRecordsEqual(transaction.getRecord(tableName, record.id), record)
  );
}

export function markAsSent(transaction, recordSet) {
  for (const { tableName, record } of listMatchingRecords(transaction, recordSet)) {
    transaction.setUnsent(tableName, record.id, false);
  }
}

/** Absence never deletes: whatever the snapshot lacks is sent again. */
export function markAgainstSnapshot(transaction, recordSet) {
  const getKey = ({ tableName, record }) => `${tableName}/${record.id}`;
  const remoteKeys = new Set(listMatchingRecords(transaction, recordSet).map(getKey));
  for (const item of flattenRecordSet(filterSyncedRecords(transaction.listRecords))) {
    transaction.setUnsent(item.tableName, item.record.id, !remoteKeys.has(getKey(item)));
  }
}

/** A page counts once, whether its text, its photos or its letter are unsent. */
export function countUnsentEntries(store) {
  const { entries, letters, photos } = store.collectUnsentRecords();
  const attachedEntryIds = [...letters, ...photos].filter(hasContent).map(({ entryId }) => entryId);
  return new Set([...entries.map(({ id }) => id), ...attachedEntryIds]).size;
}
