import { getPhotoPath } from "../photos/photoStorage";
import { hasContent } from "../store/records";
import { getPhotoId } from "../store/schema";

// JPEG, and the RIFF container of WebP.
const IMAGE_SIGNATURES = [
  [0xff, 0xd8],
  [0x52, 0x49, 0x46, 0x46]
];

function isImage(bytes) {
  return IMAGE_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte)
  );
}

/**
 * A photo never changes, so of two copies that differ, one is cut off or is a web page. Returns a
 * positive number when `left` is the better one.
 */
function comparePhotoCopies(left, right) {
  return isImage(left) - isImage(right) || left.length - right.length;
}

/** The transfers of single photos. Each records its outcome in `index`; see remotePhotoIndex.js. */
export function createPhotoTransfers({ store, files, photoStorage, photoCleaner }, remote, index) {
  const isNeeded = (fileName) => hasContent(store.getRecord("photos", getPhotoId(fileName)));

  /** Resolves to null when the photo has been removed since the run began. */
  function readLocalBytes(fileName) {
    const path = getPhotoPath(fileName);
    return photoCleaner.runWithoutCleanup(async () =>
      isNeeded(fileName) && (await files.hasFile(path)) ? files.readBytes(path) : null
    );
  }

  async function pushBytes(fileName, bytes) {
    try {
      await remote.pushFile({ fileName, bytes });
      index.byteCounts.set(fileName, bytes.length);
    } catch (error) {
      if (error.reason !== "tooLarge") throw error;
      index.refusedNames.push(fileName);
    }
  }

  async function uploadPhoto(fileName) {
    const bytes = await readLocalBytes(fileName);
    if (bytes) await pushBytes(fileName, bytes);
  }

  async function downloadPhoto(fileName) {
    const bytes = await remote.readFile(fileName);
    if (!bytes) return;
    index.byteCounts.set(fileName, bytes.length);
    if (!isNeeded(fileName)) return;
    await photoStorage.addPhotoFile(fileName, (path) => files.writeBytes(path, bytes));
  }

  /** For a photo whose sizes differ: either side can hold the damaged copy. */
  async function repairPhoto(fileName) {
    const localBytes = await readLocalBytes(fileName);
    if (!localBytes) return;
    const isRemoteTruncated =
      isImage(localBytes) && index.byteCounts.get(fileName) < localBytes.length;
    const remoteBytes = isRemoteTruncated ? null : await remote.readFile(fileName);
    const order = remoteBytes ? comparePhotoCopies(localBytes, remoteBytes) : 1;
    if (order > 0) return pushBytes(fileName, localBytes);
    index.byteCounts.set(fileName, remoteBytes.length);
    if (order === 0) return;
    await photoStorage.replacePhotoFile(fileName, (path) => files.writeBytes(path, remoteBytes));
  }

  async function deleteRemotePhoto(fileName) {
    if (isNeeded(fileName)) return;
    await remote.deleteFile(fileName);
    index.byteCounts.delete(fileName);
  }

  return { uploadPhoto, downloadPhoto, repairPhoto, deleteRemotePhoto };
}
