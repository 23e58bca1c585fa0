import { refreshMemories } from "../letters/memory";
import { areRecordsEqual, hasContent, isErased, isInTrash, isLiveRecord } from "../store/records";
import { parseRecord } from "../store/schema";
import { rankAbove } from "../store/versions";
import { buildAttachmentTombstone, listAttachments, restoreAttachments } from "./attachments";
import {
  applyForgottenMark,
  groupVersionsById,
  listUnseenTexts,
  mergeEntryVersions,
  mergeVersions
} from "./mergeVersions";
import { deleteObsoleteDraft } from "./obsoleteDraft";
import { startRetention } from "./retention";
import { getRevisionId, hasSameText } from "./revisions";
import { buildPlaceholderEntry, buildRecoveredText, putConflictCopy } from "./trashCopies";

/** The stored version, when there is one, and those of `incomingVersions` that differ from it. */
function listVersions(stored, incomingVersions) {
  if (!stored) return incomingVersions;
  return [stored, ...incomingVersions.filter((version) => !areRecordsEqual(version, stored))];
}

function importIfChanged(transaction, tableName, record) {
  const stored = transaction.getRecord(tableName, record.id);
  if (stored === record || (stored && areRecordsEqual(stored, parseRecord(tableName, record)))) {
    return;
  }
  transaction.importRecord(tableName, record);
}

function mergeEntry(transaction, id, incomingVersions) {
  const stored = transaction.getRecord("entries", id);
  const versions = listVersions(stored, incomingVersions);
  if (versions.length === 1) {
    importIfChanged(transaction, "entries", versions[0]);
    return;
  }
  // Each device counts the days in the trash itself, so another's wrong clock erases nothing here.
  const merged = mergeEntryVersions(versions, { ignoresExpiry: hasContent(stored) });
  importIfChanged(transaction, "entries", merged);
  if (merged.purged) deleteObsoleteDraft(transaction, id);

  for (const unseenEntry of listUnseenTexts(versions, merged)) {
    if (!isErased(merged)) {
      putConflictCopy(transaction, unseenEntry);
    } else if (!transaction.getRecord("entries", getRevisionId(unseenEntry))) {
      const recoveredEntry = buildRecoveredText(unseenEntry);
      mergeEntry(transaction, recoveredEntry.id, [recoveredEntry]);
    }
  }
}

/** Erases `photo` if the tombstone of its entry had seen it, and else moves it to the trash. */
function resolveOrphanedPhoto(transaction, photo) {
  const entry = transaction.getRecord("entries", photo.entryId);
  if (!entry.purged) return photo;
  if (entry.photoIds.includes(photo.id)) return buildAttachmentTombstone(photo);
  const placeholderEntry = buildPlaceholderEntry(photo, entry);
  if (!transaction.getRecord("entries", placeholderEntry.id))
    transaction.importRecord("entries", placeholderEntry);
  return resolveOrphanedPhoto(
    transaction,
    rankAbove({ ...photo, entryId: placeholderEntry.id }, photo)
  );
}

/** Merges the `versions` of a photo or letter. Its entry decides whether it is erased. */
function mergeAttachmentVersions(transaction, tableName, versions) {
  const merged = mergeVersions(tableName, versions);
  const entry = merged.entryId && transaction.getRecord("entries", merged.entryId);
  if (!entry || hasContent(entry) === hasContent(merged)) return merged;
  if (entry.purged) {
    return tableName === "photos"
      ? resolveOrphanedPhoto(transaction, merged)
      : buildAttachmentTombstone(merged);
  }

  const contents = versions.filter(hasContent);
  if (contents.length === 0) return merged;
  const { updatedAt, rank, entryId } = merged;
  const content = applyForgottenMark(mergeVersions(tableName, contents), versions);
  const kept = { ...content, updatedAt, rank, entryId };
  // In the trash it must not outrank the tombstone, or an expired device would erase it again.
  return entry.deleted ? kept : rankAbove(kept, merged);
}

function mergeTable(transaction, tableName, records, mergeRecordVersions) {
  for (const [id, incomingVersions] of groupVersionsById(records)) {
    const versions = listVersions(transaction.getRecord(tableName, id), incomingVersions);
    importIfChanged(transaction, tableName, mergeRecordVersions(versions));
  }
}

/** The entries of `entryIds` that `transaction` has changed, as `{ previous, entry }`. */
function listEntryChanges(transaction, entryIds) {
  return [...entryIds]
    .map((id) => ({
      previous: transaction.committed.getRecord("entries", id),
      entry: transaction.getRecord("entries", id)
    }))
    .filter(({ previous, entry }) => previous !== entry);
}

/** True when the entry has left the trash, or stays in it after winning over a tombstone. */
function hasOutlivedDeletion(transaction, id, incomingVersions) {
  const entry = transaction.getRecord("entries", id);
  if (isLiveRecord(entry)) return isInTrash(transaction.committed.getRecord("entries", id));
  const tombstones = incomingVersions.filter((version) => version.purged);
  if (entry.purged || tombstones.length === 0) return false;
  return hasContent(mergeEntryVersions([entry, ...tombstones]));
}

/** The entries that have entered the trash, or have received new text or a photo in it. */
function listTrashArrivals(transaction, changes, incomingPhotos) {
  const isArrival = ({ previous, entry }) =>
    !isInTrash(previous) || previous.deletedAt !== entry.deletedAt || !hasSameText(previous, entry);
  const newPhotos = incomingPhotos.filter(
    (photo) => hasContent(photo) && !transaction.committed.getRecord("photos", photo.id)
  );
  const entryIds = new Set([
    ...changes.filter(isArrival).map(({ entry }) => entry.id),
    ...newPhotos.map((photo) => photo.entryId)
  ]);
  return [...entryIds].map((id) => transaction.getRecord("entries", id)).filter(isInTrash);
}

/** Merges validated records from sync or a backup. `recordSet` may hold several versions of one. */
export function mergeRecords(transaction, recordSet) {
  const entryVersions = groupVersionsById(recordSet.entries);
  entryVersions.forEach((versions, id) => mergeEntry(transaction, id, versions));
  const changes = listEntryChanges(transaction, entryVersions.keys());

  for (const tableName of ["penPals", "memories", "settings"]) {
    mergeTable(transaction, tableName, recordSet[tableName], (versions) =>
      mergeVersions(tableName, versions)
    );
  }
  const orphans = changes
    .filter(({ entry }) => entry.purged)
    .flatMap(({ entry }) => listAttachments(transaction, entry.id));
  for (const tableName of ["letters", "photos"]) {
    const records = orphans
      .filter((item) => item.tableName === tableName)
      .map((item) => item.record);
    mergeTable(transaction, tableName, [...records, ...recordSet[tableName]], (versions) =>
      mergeAttachmentVersions(transaction, tableName, versions)
    );
  }

  for (const [id, versions] of entryVersions) {
    if (hasOutlivedDeletion(transaction, id, versions)) {
      restoreAttachments(transaction, transaction.getRecord("entries", id));
    }
  }
  startRetention(transaction, listTrashArrivals(transaction, changes, recordSet.photos));
  refreshMemories(transaction);
}
