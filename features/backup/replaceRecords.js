import { BACKUP_SETTING_NAMES, DEFAULT_SETTINGS } from "../../constants/settings";
import { buildTrashCopy, hasSameText } from "../diary/revisions";
import { putEntryInTrash } from "../diary/trash";
import { isDelivered } from "../letters/letterState";
import { refreshMemories } from "../letters/memory";
import { buildRecordSet, hasContent } from "../store/records";

function collectIds(records) {
  return new Set(records.map((record) => record.id));
}

/** Moves what a restore is about to overwrite, text or photos, to a copy in the trash. */
function keepOverwrittenContent(
  transaction,
  stored,
  restored,
  { backupPhotoIds, localFileNames, crypto }
) {
  // A photo whose file has not arrived is left alone: stamping it could outlive its last copy.
  const extraPhotos = transaction.committed
    .getEntryPhotos(stored.id)
    .filter((photo) => !backupPhotoIds.has(photo.id) && localFileNames.has(photo.fileName));
  if (hasSameText(stored, restored) && extraPhotos.length === 0) return;

  const id = crypto.createUuid();
  const options = { id, trashReason: "replaced", deletedAt: transaction.timestamp };
  transaction.putRecord("entries", buildTrashCopy(stored, options));
  extraPhotos.forEach((photo) => transaction.putRecord("photos", { ...photo, entryId: id }));
}

/** The restored text descends from the stored text, so sync sees an edit and not a conflict. */
function joinRevisionIds(stored, restored, crypto) {
  const storedIds = stored?.revisionIds ?? [];
  const knownIds = [...restored.revisionIds.filter((id) => !storedIds.includes(id)), ...storedIds];
  const isTextUnchanged = hasContent(stored) && hasSameText(stored, restored);
  return isTextUnchanged ? knownIds : [...knownIds, crypto.createUuid()];
}

function replaceEntries(transaction, { entries, photos }, { localFileNames, crypto }) {
  const backupEntryIds = collectIds(entries);
  transaction.committed
    .getTimeline()
    .filter((entry) => !backupEntryIds.has(entry.id))
    .forEach((entry) => putEntryInTrash(transaction, entry, "replaced"));

  const backupPhotoIds = collectIds(photos);
  for (const entry of entries) {
    const stored = transaction.getRecord("entries", entry.id);
    if (hasContent(stored)) {
      keepOverwrittenContent(transaction, stored, entry, {
        backupPhotoIds,
        localFileNames,
        crypto
      });
    }
    transaction.putRecord("entries", {
      ...entry,
      revisionIds: joinRevisionIds(stored, entry, crypto),
      // An entry in the backup's trash gets its full retention period again.
      deletedAt: entry.deleted ? transaction.timestamp : null
    });
  }
  photos.forEach((photo) => transaction.putRecord("photos", photo));
}

function replacePenPals(transaction, { penPals }) {
  const backupIds = collectIds(penPals);
  transaction
    .listRecords("penPals")
    .filter((penPal) => hasContent(penPal) && !backupIds.has(penPal.id))
    .forEach((penPal) => transaction.putTombstone("penPals", penPal.id));
  penPals.forEach((penPal) => transaction.putRecord("penPals", penPal));
}

/** "Replace all". Every restored record is stamped as new, so no sync or purge can undo it. */
export function replaceRecords(transaction, recordSet, { localFileNames, crypto }) {
  const backup = buildRecordSet((tableName) => recordSet[tableName].filter(hasContent));
  replaceEntries(transaction, backup, { localFileNames, crypto });
  replacePenPals(transaction, backup);
  backup.letters
    .filter(
      (letter) => isDelivered(letter) || !isDelivered(transaction.getRecord("letters", letter.id))
    )
    .forEach((letter) => transaction.putRecord("letters", letter));
  for (const name of BACKUP_SETTING_NAMES) {
    const setting = backup.settings.find(({ id }) => id === name);
    transaction.putSetting(name, setting ? setting.value : DEFAULT_SETTINGS[name]);
  }
  refreshMemories(transaction);
}
