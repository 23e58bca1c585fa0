import { compareStrings } from "../../utils/collections";
import { isDelivered } from "../letters/letterState";
import { refreshMemories } from "../letters/memory";
import { flattenRecordSet, hasContent, incrementTimestamp } from "../store/records";
import { getRevisionId, hasSameText, putConflictCopy } from "./revisions";
import { purgeOrphanedRecords } from "./trash";

/** The newest `updatedAt` wins, then the greater JSON, so every device makes the same choice. */
export function selectNewerRecord(current, candidate) {
  const order =
    compareStrings(candidate.updatedAt, current.updatedAt) ||
    compareStrings(JSON.stringify(candidate), JSON.stringify(current));
  return order > 0 ? candidate : current;
}

/** The first delivery is final. If it is the older copy, it is stamped to win from now on. */
function selectLetter(newer, older) {
  const wasDeliveredFirst =
    isDelivered(older) &&
    hasContent(newer) &&
    (!isDelivered(newer) || older.deliveredAt < newer.deliveredAt);
  return wasDeliveredFirst ? { ...older, updatedAt: incrementTimestamp(newer.updatedAt) } : newer;
}

function holdsUnseenText(older, newer, supersededRevisionIds) {
  if (!hasContent(older) || hasSameText(older, newer)) return false;
  const revisionId = getRevisionId(older);
  return !newer.revisionIds?.includes(revisionId) && !supersededRevisionIds.has(revisionId);
}

/** Merges validated records from sync or a backup. `recordSet` may hold several versions of one. */
export function mergeRecords(transaction, recordSet) {
  // A purge supersedes the last revision too.
  const supersededRevisionIds = new Set(
    recordSet.entries.flatMap(({ revisionIds = [], purged }) =>
      purged ? revisionIds : revisionIds.slice(0, -1)
    )
  );

  for (const { tableName, record } of flattenRecordSet(recordSet)) {
    const stored = transaction.getRecord(tableName, record.id);
    const newer = stored ? selectNewerRecord(stored, record) : record;
    const older = newer === record ? stored : record;
    const merged = tableName === "letters" ? selectLetter(newer, older) : newer;
    if (merged !== stored) transaction.importRecord(tableName, merged);
    if (tableName === "entries" && holdsUnseenText(older, newer, supersededRevisionIds)) {
      putConflictCopy(transaction, older);
    }
  }
  purgeOrphanedRecords(transaction);
  refreshMemories(transaction);
}
