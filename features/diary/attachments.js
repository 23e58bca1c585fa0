import { requestLetter } from "../letters/letterState";
import { flattenRecordSet, hasContent } from "../store/records";
import { rankAbove } from "../store/versions";

// An entry's photos and its letter are its attachments. They are erased because the entry is, and
// come back with it from any device that still holds them.

/** The attachments of `entryId`, as `{ tableName, record }`. */
export function listAttachments(transaction, entryId) {
  return flattenRecordSet({
    photos: transaction.listEntryPhotos(entryId),
    letters: [transaction.getRecord("letters", entryId)].filter(hasContent)
  });
}

/** It keeps the version of `attachment`, so it wins over no change to it. */
export function buildAttachmentTombstone(attachment) {
  const { id, updatedAt, rank, entryId } = attachment;
  const noteMark = attachment.noteMark === "forgotten" ? "forgotten" : undefined;
  return { id, updatedAt, rank, deleted: true, purged: true, entryId, noteMark };
}

/**
 * For an `entry` that has outlived a deletion. Its attachments may have been erased elsewhere, so
 * they are ranked above those tombstones. A letter that the deletion cancelled is requested again.
 */
export function restoreAttachments(transaction, entry) {
  for (const { tableName, record } of listAttachments(transaction, entry.id)) {
    transaction.importRecord(tableName, rankAbove(record, record));
  }
  const isCancelled = transaction.getRecord("letters", entry.id)?.state === "cancelled";
  if (isCancelled && entry.wantsReply && !entry.deleted) requestLetter(transaction, entry.id);
}
