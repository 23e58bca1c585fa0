import { EXPORT_DIRECTORY } from "../../constants/paths";
import { createTaskQueue } from "../../utils/async";
import { listStoredDrafts } from "../diary/draftStorage";
import { hasContent } from "../store/records";
import { getPhotoFileName, getPhotoId } from "../store/schema";

// Set once the store has had a record for every file. Until then, a file without one may have
// outlived an earlier database, and is kept for the restore or sync that brings its record.
const OWNS_FILES_NAME = "ownsPhotoFiles";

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

  /** Removes the files that a crash left between a file write and its record. */
  async function deleteOrphanedFiles() {
    await store.loadAllRecords();
    const orphanNames = (await photoStorage.listFileNames()).filter(
      (fileName) => !photoStorage.isRetained(fileName) && !isReferenced(fileName)
    );
    const erasedNames = orphanNames.filter((name) => store.getRecord("photos", getPhotoId(name)));
    const ownsFiles = store.getLocalValue(OWNS_FILES_NAME) === true;
    // A corrupt row may be the only reference to a file that has no record.
    const deletesUnknownFiles = ownsFiles && store.getCorruptRowCount() === 0;
    await deleteUnreferencedFiles(deletesUnknownFiles ? orphanNames : erasedNames);
    if (!ownsFiles && orphanNames.length === erasedNames.length) {
      await store.writeLocalValue(OWNS_FILES_NAME, true);
    }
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
