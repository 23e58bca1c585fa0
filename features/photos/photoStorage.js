import { MAX_PHOTO_EDGE_PX, MAX_THUMBNAIL_EDGE_PX } from "../../constants/limits";
import { createTaskQueue } from "../../utils/async";
import { createEmitter } from "../../utils/observable";
import { getPhotoFileName } from "../store/schema";

const PHOTO_DIRECTORY = "photos";
const THUMBNAIL_DIRECTORY = "thumbnails";

export class UnreadableImageError extends Error {
  constructor(cause) {
    super("imageProcessor could not decode sourceUri", { cause });
    this.name = "UnreadableImageError";
  }
}

export function getPhotoPath(fileName) {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export function getThumbnailPath(fileName) {
  return `${THUMBNAIL_DIRECTORY}/${fileName}`;
}

/** Photo files and their thumbnails. Subscribers receive the name of each file that arrives. */
export function createPhotoStorage({ files, imageProcessor, crypto, errorReporter }) {
  const emitter = createEmitter();
  const enqueueThumbnail = createTaskQueue();
  // A file is written before the record that names it, so it can look orphaned in between.
  const retainedFileNames = new Set();

  async function createThumbnail(fileName) {
    if (await files.hasFile(getThumbnailPath(fileName))) return;
    const photoUri = await resolvePhotoUri(fileName);
    if (!photoUri) return;
    const thumbnail = await imageProcessor.resizeImage(photoUri, MAX_THUMBNAIL_EDGE_PX);
    await files.importFile(thumbnail.uri, getThumbnailPath(fileName));
  }

  /** Encodes `sourceUri` again, which applies its EXIF orientation and drops its metadata. */
  async function importPhoto(sourceUri) {
    const image = await imageProcessor.resizeImage(sourceUri, MAX_PHOTO_EDGE_PX).catch((error) => {
      throw new UnreadableImageError(error);
    });
    const id = crypto.createUuid();
    const fileName = getPhotoFileName(id);
    retainedFileNames.add(fileName);
    await files.importFile(image.uri, getPhotoPath(fileName));
    await createThumbnail(fileName);
    return { id, fileName, width: image.width, height: image.height };
  }

  /** Calls `writeFile(path)`, which overwrites a damaged photo, and drops the old thumbnail. */
  async function replacePhotoFile(fileName, writeFile) {
    retainedFileNames.add(fileName);
    await writeFile(getPhotoPath(fileName));
    await files.deleteFile(getThumbnailPath(fileName));
    emitter.emitEvent(fileName);
  }

  /** Calls `writeFile(path)` unless the photo is already stored. Used by sync and restore. */
  async function addPhotoFile(fileName, writeFile) {
    retainedFileNames.add(fileName);
    if (await files.hasFile(getPhotoPath(fileName))) return;
    await writeFile(getPhotoPath(fileName));
    emitter.emitEvent(fileName);
  }

  /** Resolves to null while the file is not on this device. */
  function resolvePhotoUri(fileName) {
    return files.resolveUri(getPhotoPath(fileName));
  }

  /** Thumbnails are neither synced nor backed up, so a missing one is created on first use. */
  async function resolveThumbnailUri(fileName) {
    const path = getThumbnailPath(fileName);
    const storedUri = await files.resolveUri(path);
    if (storedUri) return storedUri;
    await enqueueThumbnail(() => createThumbnail(fileName)).catch(
      errorReporter.createHandler("createThumbnail")
    );
    return (await files.resolveUri(path)) ?? resolvePhotoUri(fileName);
  }

  async function deletePhotoFile(fileName) {
    await files.deleteFile(getThumbnailPath(fileName));
    await files.deleteFile(getPhotoPath(fileName));
  }

  return {
    subscribe: emitter.subscribe,
    importPhoto,
    /** Deletes the picker's cached copy, which still holds the location data. */
    discardSource: (sourceUri) =>
      files.deleteUri(sourceUri).catch(errorReporter.createHandler("discardPhotoSource")),
    addPhotoFile,
    replacePhotoFile,
    resolvePhotoUri,
    resolveThumbnailUri,
    deletePhotoFile,
    listFileNames: () => files.listFileNames(PHOTO_DIRECTORY),
    isRetained: (fileName) => retainedFileNames.has(fileName)
  };
}
