import { hasContent } from "../store/records";

// A staged backup's `lostFiles` are missing or corrupt in its zip, and not on this device either.

const FONT_SETTING_NAMES = ["fontKind", "customFontFile"];

function listLostPhotos({ recordSet, lostFiles }) {
  const fileNames = new Set(lostFiles.map((file) => file.photoFileName));
  return recordSet.photos.filter((photo) => hasContent(photo) && fileNames.has(photo.fileName));
}

function isFontLost({ lostFiles }) {
  return lostFiles.some((file) => !file.photoFileName);
}

/** `{ photoCount, entries, includesFont }`, where `entries` are those that lose a photo. */
export function summarizeLostFiles(backup) {
  const photos = listLostPhotos(backup);
  const entryIds = new Set(photos.map((photo) => photo.entryId));
  return {
    photoCount: photos.length,
    entries: backup.recordSet.entries.filter(
      (entry) => entryIds.has(entry.id) && hasContent(entry)
    ),
    includesFont: isFontLost(backup)
  };
}

/** The records of `backup`, without those that would add a reference to a lost file. */
export function omitLostFiles(transaction, backup) {
  const { recordSet } = backup;
  const omittedPhotos = new Set(
    listLostPhotos(backup).filter(({ id }) => !hasContent(transaction.getRecord("photos", id)))
  );
  const omittedSettingNames = isFontLost(backup) ? FONT_SETTING_NAMES : [];
  return {
    ...recordSet,
    photos: recordSet.photos.filter((photo) => !omittedPhotos.has(photo)),
    settings: recordSet.settings.filter(({ id }) => !omittedSettingNames.includes(id))
  };
}
