import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { appendPhoto, movePhoto, removePhoto, restorePhoto } from "./draftPhotos";

export const INITIAL_PHOTO_STATE = {
  selectedPhotoId: null,
  // `{ photo, index, wasCover }` while the last removal can be undone.
  photoRemoval: null,
  // `{ completedCount, totalCount }` during an import. `totalCount` is null until a picker returns.
  photoProgress: null
};

export function isImportingPhotos(state) {
  return state.photoProgress !== null;
}

/** The part of an editor session that imports, selects, moves and removes photos. */
export function createPhotoActions(
  { photoStorage, photoCleaner, errorReporter },
  { getState, updateState, getFields, updateFields, storeDraft }
) {
  const usedFileNames = getFields().photos.map((photo) => photo.fileName);
  // Undo needs the file of a removed photo, and Save those of an entry that sync has erased.
  const releaseFiles = photoCleaner.retainFiles(() => usedFileNames);
  const isClosed = () => getState().phase === "closed";

  function countFreePhotoSlots() {
    return Math.max(0, MAX_PHOTOS_PER_ENTRY - getFields().photos.length);
  }

  /** A `photoId` of null clears the selection. */
  function selectPhoto(photoId) {
    updateState({ selectedPhotoId: photoId, photoRemoval: null });
  }

  async function importPhoto(sourceUri, batchSize) {
    const photoFile = await photoStorage.importPhoto(sourceUri);
    if (isClosed()) {
      await photoCleaner.deleteUnreferencedFiles([photoFile.fileName]);
      return;
    }
    usedFileNames.push(photoFile.fileName);
    updateFields(appendPhoto(getFields(), photoFile, batchSize));
    selectPhoto(photoFile.id);
    await storeDraft();
  }

  /**
   * Imports `sourceUris` in order. One failure does not stop the others. Resolves to the `errors`
   * and to `skippedCount`, the number of photos for which the page had no room.
   */
  async function importPhotos(sourceUris) {
    const totalCount = sourceUris.length;
    const result = { errors: [], skippedCount: 0 };
    for (const [index, sourceUri] of sourceUris.entries()) {
      updateState({ photoProgress: { completedCount: index, totalCount }, photoRemoval: null });
      if (countFreePhotoSlots() === 0) {
        result.skippedCount += 1;
      } else if (!isClosed()) {
        await importPhoto(sourceUri, totalCount).catch((error) => {
          errorReporter.reportError("importPhoto", error);
          result.errors.push(error);
        });
      }
      await photoStorage.discardSource(sourceUri);
    }
    updateState({ photoProgress: null });
    return isClosed() ? { errors: [], skippedCount: 0 } : result;
  }

  function reorderPhoto(photoId, targetPhotoId) {
    updateFields(movePhoto(getFields(), photoId, targetPhotoId));
    selectPhoto(photoId);
  }

  function removeSelectedPhoto() {
    const { photos, coverPhotoId } = getFields();
    const index = photos.findIndex(({ id }) => id === getState().selectedPhotoId);
    if (index === -1) return;
    const photo = photos[index];
    const photoRemoval = { photo, index, wasCover: photo.id === coverPhotoId };
    updateState({ selectedPhotoId: null, photoRemoval });
    updateFields(removePhoto(getFields(), photo.id));
  }

  function undoPhotoRemoval() {
    const { photoRemoval } = getState();
    if (!photoRemoval) return;
    updateFields(restorePhoto(getFields(), photoRemoval));
    selectPhoto(photoRemoval.photo.id);
  }

  return {
    countFreePhotoSlots,
    importPhotos,
    selectPhoto,
    reorderPhoto,
    removeSelectedPhoto,
    undoPhotoRemoval,
    releaseFiles
  };
}
