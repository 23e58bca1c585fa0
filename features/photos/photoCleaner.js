import { EXPORT_DIRECTORY } from "../../constants/paths";
import { createTaskQueue } from "../../utils/async";
import { listStoredDrafts } from "../diary/draftStorage";
import { hasContent } from "../store/records";
import { getPhotoFileName, getPhotoId } from "../store/schema";

const KEEPS_UNKNOWN_FILES_NAME = "keepsUnknownPhotoFiles";

/**
 * Deletes photo files after, and only after, no record or draft names them. When a record is
 * erased it also deletes the last export, which holds a copy.
 */
export function createPhotoCleaner({ store, photoStorage, files, errorReporter }) {
  const enqueueDeletions = createTaskQueue();
  const candidateNames = new Set();
  const retainers = new Set();
  let isExportOutdated = false;
  let suspensionCount = 0;

  function isReferenced(fileName) {
    if (hasContent(store.getRecord("photos", getPhotoId(fileName)))) return true;
    if ([...retainers].some((listFileNames) => listFileNames().includes(fileName))) return true;
    return listStoredDrafts(store).some((draft) =>
      draft.fields.photos.some((photo) => photo.fileName === fileName)
    );
  }

  async function deleteCandidates() {
    if (isExportOutdated && suspensionCount === 0) {
      isExportOutdated = false;
      await files.deleteDirectory(EXPORT_DIRECTORY);
    }
    for (const fileName of candidateNames) {
      await store.loadAllRecords();
      if (suspensionCount > 0) return;
      candidateNames.delete(fileName);
      if (!isReferenced(fileName)) await photoStorage.deletePhotoFile(fileName);
    }
  }

  /** Best effort: the next launch removes what is left. */
  function startDeletions() {
    return enqueueDeletions(deleteCandidates).catch(errorReporter.createHandler("deleteFiles"));
  }

  function deleteUnreferencedFiles(fileNames) {
    fileNames.forEach((fileName) => candidateNames.add(fileName));
    return startDeletions();
  }

  function waitForDeletions() {
    return enqueueDeletions(() => {});
  }

  /**
   * Files beside a store without entries are the remains of a lost database, and not of a crash.
   * That is remembered until a restore or sync has brought a record for each of them.
   */
  async function detectLostRecords(unknownFileCount) {
    const wasDetected = store.getLocalValue(KEEPS_UNKNOWN_FILES_NAME) === true;
    const isDetected =
      unknownFileCount > 0 && (wasDetected || store.listRecords("entries").length === 0);
    if (isDetected !== wasDetected) {
      await store.writeLocalValue(KEEPS_UNKNOWN_FILES_NAME, isDetected || null);
    }
    return isDetected;
  }

  /** Removes the files that a crash left between a file write and its record. */
  async function deleteOrphanedFiles() {
    await store.loadAllRecords();
    const orphanNames = (await photoStorage.listFileNames()).filter(
      (fileName) => !photoStorage.isRetained(fileName) && !isReferenced(fileName)
    );
    const erasedNames = orphanNames.filter((name) => store.getRecord("photos", getPhotoId(name)));
    // A corrupt row may be the only reference to a file that has no record.
    const keepsUnknownFiles =
      store.getCorruptRowCount() > 0 ||
      (await detectLostRecords(orphanNames.length - erasedNames.length));
    await deleteUnreferencedFiles(keepsUnknownFiles ? erasedNames : orphanNames);
  }

  /** Keeps the files that `listFileNames()` names until the returned function is called. */
  function retainFiles(listFileNames) {
    retainers.add(listFileNames);
    return function releaseFiles() {
      retainers.delete(listFileNames);
      return deleteUnreferencedFiles(listFileNames());
    };
  }

  /** Defers every deletion until `task` has settled, so the files it reads cannot vanish. */
  async function runWithoutCleanup(task) {
    suspensionCount += 1;
    try {
      await waitForDeletions();
      return await task();
    } finally {
      suspensionCount -= 1;
      startDeletions();
    }
  }

  store.subscribe((rows) => {
    const erasedRows = rows.filter((row) => row.value?.purged);
    if (erasedRows.length === 0) return;
    isExportOutdated = true;
    const photoRows = erasedRows.filter((row) => row.namespace === "photos");
    deleteUnreferencedFiles(photoRows.map((row) => getPhotoFileName(row.id)));
  });

  return {
    deleteUnreferencedFiles,
    deleteOrphanedFiles,
    waitForDeletions,
    retainFiles,
    runWithoutCleanup
  };
}
