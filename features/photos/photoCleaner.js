import { createTaskQueue, ignoreError } from "../../utils/async";
import { listStoredDrafts } from "../diary/draftStorage";
import { hasContent } from "../store/records";
import { getPhotoFileName, getPhotoId } from "../store/schema";

/** Deletes photo files after, and only after, no record or draft names them. */
export function createPhotoCleaner({ store, photoStorage }) {
  const enqueueDeletions = createTaskQueue();
  const candidateNames = new Set();
  let suspensionCount = 0;

  function isReferenced(fileName) {
    if (hasContent(store.getRecord("photos", getPhotoId(fileName)))) return true;
    return listStoredDrafts(store).some((draft) =>
      draft.fields.photos.some((photo) => photo.fileName === fileName)
    );
  }

  /** Best effort: deleteOrphanedFiles removes what is left at the next launch. */
  function deleteUnreferencedFiles(fileNames) {
    fileNames.forEach((fileName) => candidateNames.add(fileName));
    return enqueueDeletions(async () => {
      await store.loadAllRecords();
      for (const fileName of candidateNames) {
        if (suspensionCount > 0) return;
        candidateNames.delete(fileName);
        if (!isReferenced(fileName)) await photoStorage.deletePhotoFile(fileName);
      }
    }).catch(ignoreError);
  }

  /** Removes the files that a crash left between a file write and its record. */
  async function deleteOrphanedFiles() {
    await store.loadAllRecords();
    // A corrupt row may be the only reference to a file that has no record.
    const keepsUnknownFiles = store.getCorruptRowCount() > 0;
    const fileNames = (await photoStorage.listFileNames())
      .filter((fileName) => !photoStorage.isRetained(fileName))
      .filter((fileName) => !keepsUnknownFiles || store.getRecord("photos", getPhotoId(fileName)));
    await deleteUnreferencedFiles(fileNames);
  }

  /** Defers every deletion until `task` has settled, so the files it reads cannot vanish. */
  async function runWithoutCleanup(task) {
    suspensionCount += 1;
    try {
      // Waits for a deletion that is already under way.
      await deleteUnreferencedFiles([]);
      return await task();
    } finally {
      suspensionCount -= 1;
      deleteUnreferencedFiles([]);
    }
  }

  store.subscribe((rows) => {
    const fileNames = rows
      .filter((row) => row.namespace === "photos" && row.value.purged)
      .map((row) => getPhotoFileName(row.id));
    if (fileNames.length > 0) deleteUnreferencedFiles(fileNames);
  });

  return { deleteUnreferencedFiles, deleteOrphanedFiles, runWithoutCleanup };
}
