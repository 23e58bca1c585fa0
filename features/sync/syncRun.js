import { mergeRecords } from "../diary/merge";
import { getPhotoPath } from "../photos/photoStorage";
import { buildRecordSet, flattenRecordSet, hasContent } from "../store/records";
import {
  filterSyncedRecords,
  markAgainstSnapshot,
  markAsSent,
  markUnsentFiles
} from "./unsentMarks";

const TOKEN_NAME = "syncToken";
const CORRUPT_ROW_COUNT_NAME = "syncedCorruptRowCount";

/** A cleanup can delete a file for a tombstone that a concurrent restore then supersedes. */
async function listUnsentFileNames(photoStorage, { files, isSnapshot, followsCleanup }) {
  if (!isSnapshot && !followsCleanup) return [];
  const remoteNames = new Set(await files.listFileNames());
  return (await photoStorage.listFileNames()).filter((name) => !remoteNames.has(name));
}

/** Null, which asks for a snapshot, when the store may hold a good copy of a corrupt row. */
function getSinceToken(store) {
  const syncedCorruptRowCount = store.getLocalValue(CORRUPT_ROW_COUNT_NAME) ?? 0;
  return store.getCorruptRowCount() > syncedCorruptRowCount
    ? null
    : store.getLocalValue(TOKEN_NAME);
}

async function pullChanges({ store, syncStore, photoStorage }) {
  const sinceToken = getSinceToken(store);
  const pulled = await syncStore.pull(sinceToken);
  if (!pulled.isSnapshot && JSON.stringify(pulled.token) === JSON.stringify(sinceToken))
    return pulled;

  const recordSet = filterSyncedRecords((tableName) => pulled.records[tableName]);
  const unsentFileNames = await listUnsentFileNames(photoStorage, pulled);
  await store.runTransaction((transaction) => {
    mergeRecords(transaction, recordSet);
    if (pulled.isSnapshot) markAgainstSnapshot(transaction, recordSet);
    else markAsSent(transaction, recordSet);
    markUnsentFiles(transaction, unsentFileNames);
    transaction.setLocalValue(TOKEN_NAME, pulled.token);
    transaction.setLocalValue(CORRUPT_ROW_COUNT_NAME, store.getCorruptRowCount());
  });
  return pulled;
}

async function listUploads({ files, photoStorage }, photos, onProgress) {
  const localNames = new Set(await photoStorage.listFileNames());
  const localPhotos = photos.filter((photo) => localNames.has(photo.fileName));
  return localPhotos.map(({ fileName }, index) => ({
    fileName,
    readBytes() {
      onProgress({ direction: "upload", completedCount: index, totalCount: localPhotos.length });
      return files.readBytes(getPhotoPath(fileName));
    }
  }));
}

async function pushRecords({ store, syncStore }, recordSet, uploads) {
  const token = await syncStore.push(recordSet, uploads);
  await store.runTransaction((transaction) => {
    // A record that changed during the push no longer matches, so it stays unsent.
    markAsSent(transaction, recordSet);
    transaction.setLocalValue(TOKEN_NAME, token);
  });
}

/** Text and tombstones go first, so a slow or refused photo holds back neither. */
async function pushChanges(dependencies, { hasPendingCleanup }, onProgress) {
  const unsentRecords = dependencies.store.collectUnsentRecords();
  const photos = unsentRecords.photos.filter(hasContent);
  const photoTombstones = unsentRecords.photos.filter((photo) => photo.purged);
  const textRecords = { ...unsentRecords, photos: photoTombstones };
  if (hasPendingCleanup || flattenRecordSet(textRecords).length > 0) {
    await pushRecords(dependencies, textRecords, []);
  }
  if (photos.length > 0) {
    const uploads = await listUploads(dependencies, photos, onProgress);
    await pushRecords(dependencies, { ...buildRecordSet(() => []), photos }, uploads);
  }
}

async function downloadPhotos({ store, files, photoStorage }, remoteFiles, onProgress) {
  const localNames = new Set(await photoStorage.listFileNames());
  const photos = store
    .listRecords("photos")
    .filter((photo) => hasContent(photo) && !localNames.has(photo.fileName));
  for (const [index, { fileName }] of photos.entries()) {
    onProgress({ direction: "download", completedCount: index, totalCount: photos.length });
    const bytes = await remoteFiles.readFile(fileName);
    if (bytes) await photoStorage.addPhotoFile(fileName, (path) => files.writeBytes(path, bytes));
  }
}

/** Pulls, pushes, then downloads photos. Each step is derived from stored state, so it resumes. */
export async function runSync(dependencies, onProgress) {
  const { photoCleaner } = dependencies;
  const pulled = await pullChanges(dependencies);
  try {
    await photoCleaner.runWithoutCleanup(() => pushChanges(dependencies, pulled, onProgress));
  } finally {
    // A store that is full can still be read.
    await downloadPhotos(dependencies, pulled.files, onProgress);
  }
  return { unreadableCount: pulled.unreadableCount };
}
