import { listAttachments } from "../diary/attachments";
import { getRevisionId, hasSameText, hasText } from "../diary/revisions";
import { eraseGeneratedEntry } from "../diary/trash";
import { putConflictCopy } from "../diary/trashCopies";
import { hasContent, isErased } from "../store/records";

/** The backup's text, displaced by the Replace all that made `copy`, has lost to a later edit. */
function hasDisplacedTextLost(copy, backupEntry, original) {
  return (
    copy.trashReason === "replaced" &&
    hasContent(backupEntry) &&
    copy.revisionIds.includes(getRevisionId(backupEntry)) &&
    !hasSameText(backupEntry, original)
  );
}

/**
 * After a Merge, updates the copies that earlier restores and syncs put in the trash: text that the
 * Merge could not bring back is kept as a conflict, and a copy that adds nothing is withdrawn.
 */
export function updateEarlierCopies(transaction, backupEntries) {
  const backupEntriesById = new Map(backupEntries.map((entry) => [entry.id, entry]));
  const copies = transaction.committed
    .listRecords("entries")
    .filter((entry) => entry.copiedFromId && entry.trashReason !== "conflict" && !isErased(entry))
    .filter((copy) => transaction.getRecord("entries", copy.id) === copy);

  for (const copy of copies) {
    const original = transaction.getRecord("entries", copy.copiedFromId);
    if (!hasContent(original)) continue;
    const backupEntry = backupEntriesById.get(original.id);
    let textHolder = original;
    if (hasDisplacedTextLost(copy, backupEntry, original)) {
      putConflictCopy(transaction, backupEntry);
      textHolder = transaction.getRecord("entries", getRevisionId(backupEntry));
    }
    const isRedundant =
      hasContent(copy) &&
      (hasSameText(copy, textHolder) || !hasText(copy)) &&
      listAttachments(transaction, copy.id).length === 0;
    if (isRedundant) eraseGeneratedEntry(transaction, copy);
  }
}
