import { hasSameText } from "../diary/revisions";
import { isDelivered } from "../letters/letterState";
import { isPartEqual } from "../store/entryParts";
import { hasContent, hasSameFields, isInTrash, isLiveRecord } from "../store/records";

const VISIBLE_PART_NAMES = ["date", "mood", "cover", "reply", "answer"];

function isEntryEdited({ previous, record }) {
  const isPartChanged = (partName) => !isPartEqual(previous, record, partName);
  return !hasSameText(previous, record) || VISIBLE_PART_NAMES.some(isPartChanged);
}

function isContentChanged({ previous, record }) {
  if (!hasContent(previous) || !hasContent(record))
    return hasContent(previous) || hasContent(record);
  return !hasSameFields(previous, record);
}

/** Counts what `transaction` changes as a user sees it. A new rank alone is no change. */
export function summarizeRestore(transaction) {
  const { committed } = transaction;
  const rows = transaction.listStagedRows();
  const listChanges = (tableName) =>
    rows
      .filter((row) => row.namespace === tableName)
      .map(({ id, value }) => ({ previous: committed.getRecord(tableName, id), record: value }));
  const entryChanges = listChanges("entries");
  const countEntries = (isCounted) =>
    entryChanges.filter(({ previous, record }) => isCounted(previous, record)).length;
  const staysLive = (id) =>
    [committed, transaction].every((reader) => isLiveRecord(reader.getRecord("entries", id)));

  const editedIds = entryChanges
    .filter((change) => change.previous && isEntryEdited(change))
    .map(({ record }) => record.id);
  const letterChanges = listChanges("letters").filter(({ record }) => isDelivered(record));
  const reattachedIds = [...listChanges("photos"), ...letterChanges]
    .filter(isContentChanged)
    .flatMap(({ previous, record }) => [previous?.entryId, record.entryId]);

  return {
    addedCount: countEntries((previous, entry) => !isLiveRecord(previous) && isLiveRecord(entry)),
    updatedCount: new Set([...editedIds, ...reattachedIds].filter(staysLive)).size,
    trashedCount: countEntries((previous, entry) => !isInTrash(previous) && isInTrash(entry)),
    // A copy is withdrawn only when its words are back in the diary.
    erasedCount: countEntries(
      (previous, entry) => hasContent(previous) && !previous.copiedFromId && entry.purged
    ),
    penPalCount: listChanges("penPals").filter(isContentChanged).length,
    settingCount: listChanges("settings").filter(
      ({ record }) => record.value !== committed.getSettings()[record.id]
    ).length
  };
}
