import { EPOCH_TIMESTAMP } from "../../utils/dates";

// Each change to an entry's title or body appends a revision id. Comparing the lists tells an
// edit that built on a version from an edit that was made without seeing it.

export function getRevisionId(entry) {
  return entry.revisionIds[entry.revisionIds.length - 1];
}

export function hasSameText(left, right) {
  return left.title === right.title && left.body === right.body;
}

/** The fields of a copy of `entry` for the trash, without photos or a letter. */
export function buildTrashCopy(entry, { id, trashReason, deletedAt }) {
  return {
    ...entry,
    id,
    revisionIds: [id],
    wantsReply: false,
    coverPhotoId: null,
    deleted: true,
    deletedAt,
    trashReason
  };
}

/**
 * Keeps the text of `losingEntry` in the trash. The copy takes the revision id as its id and
 * time zero as `updatedAt`, so every device creates the same copy and any later change to it wins.
 */
export function putConflictCopy(transaction, losingEntry) {
  const id = getRevisionId(losingEntry);
  if (transaction.getRecord("entries", id)) return;
  const options = { id, trashReason: "conflict", deletedAt: losingEntry.updatedAt };
  const copy = buildTrashCopy(losingEntry, options);
  transaction.importRecord("entries", { ...copy, updatedAt: EPOCH_TIMESTAMP });
}
