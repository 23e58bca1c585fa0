import { mergeRecords } from "../diary/merge";
import { buildRecordSet, hasContent, isLiveRecord } from "../store/records";
import { syncPhotos } from "./photoSync";
import { invalidatePhotoIndex } from "./remotePhotoIndex";
import { filterSyncedRecords, markAgainstSnapshot, markAsSent } from "./unsentMarks";

const TOKEN_NAME = "syncToken";
const CORRUPT_ROW_COUNT_NAME = "syncedCorruptRowCount";
const NO_RECORDS = buildRecordSet(() => []);

function areTokensEqual(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Null, which asks for a snapshot, when the store may hold a good copy of a corrupt row. */
function getSinceToken(store) {
  const syncedCorruptRowCount = store.getLocalValue(CORRUPT_ROW_COUNT_NAME) ?? 0;
  return store.getCorruptRowCount() > syncedCorruptRowCount
    ? null
    : store.getLocalValue(TOKEN_NAME);
}

/** Whether only a listing can tell if the store has the file of the pulled `photo`. */
function isFileUncertain(store, photo) {
  const storedPhoto = store.getRecord("photos", photo.id);
  if (!hasContent(storedPhoto)) return false;
  // The sender of a tombstone has deleted the file, although the tombstone has lost here.
  return photo.purged || !isLiveRecord(store.getRecord("entries", storedPhoto.entryId));
}

async function pullRecords({ store, syncStore, files }, onProgress) {
  const sinceToken = getSinceToken(store);
  const pulled = await syncStore.pull(sinceToken, onProgress);
  if (!pulled.isSnapshot && areTokensEqual(pulled.token, sinceToken)) return pulled;

  // A store that has lost text may have lost photos too.
  if (pulled.isSnapshot) await invalidatePhotoIndex(files);
  const recordSet = filterSyncedRecords((tableName) => pulled.records[tableName]);
  await store.runTransaction((transaction) => {
    mergeRecords(transaction, recordSet);
    if (pulled.isSnapshot) markAgainstSnapshot(transaction, recordSet);
    else markAsSent(transaction, recordSet);
    transaction.setLocalValue(TOKEN_NAME, pulled.token);
    transaction.setLocalValue(CORRUPT_ROW_COUNT_NAME, store.getCorruptRowCount());
  });

  if (recordSet.photos.some((photo) => isFileUncertain(store, photo))) {
    await invalidatePhotoIndex(files);
  }
  return pulled;
}

async function pushRecords({ store, syncStore }, pulledToken) {
  const recordSet = store.collectUnsentRecords();
  const token = await syncStore.push(recordSet, [], pulledToken);
  if (areTokensEqual(token, pulledToken)) return token;
  await store.runTransaction((transaction) => {
    // A record that changed during the push no longer matches, so it stays unsent.
    markAsSent(transaction, recordSet);
    transaction.setLocalValue(TOKEN_NAME, token);
  });
  return token;
}

/**
 * Returns `runSync({ checksPhotos, onProgress })`, which pulls and pushes records, then moves photo
 * files, and resolves to the counts of what is still to come. Each step is derived from stored
 * state, so an interrupted run resumes.
 */
export function createSyncRunner({ store, syncStore, clock, files, photoStorage, photoCleaner }) {
  const failedPhotoNames = new Set();

  return async function runSync({ checksPhotos, onProgress }) {
    if (checksPhotos) await invalidatePhotoIndex(files);
    await store.loadAllRecords();
    const pulled = await pullRecords({ store, syncStore, files }, onProgress);

    // A store that refuses the records, such as a full one, can still deliver and delete photos.
    const [push] = await Promise.allSettled([pushRecords({ store, syncStore }, pulled.token)]);
    if (push.reason?.isTransient) throw push.reason;
    async function pushFile(file) {
      if (push.reason) throw push.reason;
      await syncStore.push(NO_RECORDS, [file], push.value);
    }

    const photoCounts = await syncPhotos(
      { store, clock, files, photoStorage, photoCleaner },
      { ...pulled.files, pushFile },
      { failedPhotoNames, onProgress }
    );
    // The deletions may have made room.
    if (push.reason) await pushRecords({ store, syncStore }, pulled.token);
    return { ...photoCounts, unreadableCount: pulled.unreadableCount };
  };
}
