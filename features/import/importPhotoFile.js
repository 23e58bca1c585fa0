import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from "../../constants/limits";
import { BackupError } from "../backup/backupError";
import { isOutOfSpaceError } from "../errors/failures";
import { getPhotoFileName } from "../store/schema";
import { MAX_UNPACKED_FILE_BYTES } from "./importLimits";
import { IMPORT_DIRECTORY } from "./pickedFile";

async function readPhotoBytes(sourceFile) {
  if (sourceFile.byteCount > MAX_UNPACKED_FILE_BYTES) return null;
  return sourceFile.readBytes().catch((error) => {
    if (error instanceof BackupError) return null;
    throw error;
  });
}

/** Encoding again applies the EXIF orientation and drops the metadata, locations included. */
async function encodePhoto({ files, imageProcessor }, { id, name }, bytes) {
  // Image loaders cache by path, so each photo has its own.
  const sourcePath = `${IMPORT_DIRECTORY}/${id}${/\.\w{3,4}$/.exec(name)?.[0] ?? ".jpg"}`;
  await files.writeBytes(sourcePath, bytes);
  const image = await imageProcessor
    .resizeImage(await files.resolveUri(sourcePath), MAX_PHOTO_EDGE_PX)
    .catch((error) => {
      if (isOutOfSpaceError(error)) throw error;
      return null;
    });
  await files.deleteFile(sourcePath);
  return image;
}

/** Stores `sourceFile` as the file of `photo`. Resolves to its fields, or to null if it is damaged. */
export async function importPhotoFile({ files, imageProcessor, photoStorage }, photo, sourceFile) {
  const bytes = await readPhotoBytes(sourceFile);
  if (!bytes) return null;
  const fileName = getPhotoFileName(photo.id);

  // A photo of this app's own export is stored as it is, since each encoding loses detail.
  if (photo.byteCount === bytes.length && bytes.length <= MAX_PHOTO_BYTES) {
    await photoStorage.addPhotoFile(fileName, (path) => files.writeBytes(path, bytes));
    return { fileName, width: photo.width, height: photo.height };
  }

  const image = await encodePhoto({ files, imageProcessor }, photo, bytes);
  if (!image) return null;
  await photoStorage.addPhotoFile(fileName, (path) => files.importFile(image.uri, path));
  await files.deleteUri(image.uri);
  return { fileName, width: image.width, height: image.height };
}
