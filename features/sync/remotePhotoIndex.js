import { decodeText, encodeText } from "../../utils/bytes";

// A file rather than a local value, which every launch would have to read.
const INDEX_PATH = "syncedPhotos.json";

/**
 * The index caches which photos the store has, so that an ordinary run lists none:
 * `{ checkedAtMs, byteCounts, refusedNames }`. Resolves to null when there is no usable index.
 */
export async function readPhotoIndex(files) {
  if (!(await files.hasFile(INDEX_PATH))) return null;
  const bytes = await files.readBytes(INDEX_PATH);
  try {
    const index = JSON.parse(decodeText(bytes));
    return { ...index, byteCounts: new Map(index.byteCounts) };
  } catch {
    return null;
  }
}

export function writePhotoIndex(files, index) {
  const json = JSON.stringify({ ...index, byteCounts: [...index.byteCounts] });
  return files.writeBytes(INDEX_PATH, encodeText(json));
}

/** Makes the next run compare every photo with the store. */
export async function invalidatePhotoIndex(files) {
  if (await files.hasFile(INDEX_PATH)) await files.deleteFile(INDEX_PATH);
}
