import { SEAL_OVERHEAD_BYTES } from "./cloudLayout";

/** Each copy has a directory of photos, named by its id. */
export function getSealedPhotoPath(copy, fileId) {
  return `${copy.id}/${fileId}`;
}

/** The photos of `copy`. `reportedIds` are the file ids that have a damage report. */
export function createPhotoFiles({ copy, driver }, reportedIds) {
  const listedIds = new Set();

  async function deleteReport(fileId) {
    if (!reportedIds.includes(fileId)) return;
    await driver.deleteFile(copy.getFlagPath("photo-report", fileId));
  }

  async function readFile(fileName) {
    const fileId = await copy.deriveFileId(fileName);
    const file = await copy.readFile(getSealedPhotoPath(copy, fileId));
    if (!file && !listedIds.has(fileId)) return null;
    if (file?.plaintext) await deleteReport(fileId);
    else if (!reportedIds.includes(fileId)) await copy.writeDamageReport("photo-report", fileId);
    return file?.plaintext ?? null;
  }

  /** A reported file counts as empty, so its size differs from that of any good copy. */
  async function listByteCounts(fileNames) {
    const files = await driver.listFiles(copy.id);
    const sealedByteCounts = new Map(files.map(({ name, byteCount }) => [name, byteCount]));
    const byteCounts = new Map();
    for (const fileName of fileNames) {
      const fileId = await copy.deriveFileId(fileName);
      if (!sealedByteCounts.has(fileId)) continue;
      listedIds.add(fileId);
      const byteCount = Math.max(0, sealedByteCounts.get(fileId) - SEAL_OVERHEAD_BYTES);
      byteCounts.set(fileName, reportedIds.includes(fileId) ? 0 : byteCount);
    }
    return byteCounts;
  }

  async function pushFile({ fileName, bytes }) {
    const fileId = await copy.deriveFileId(fileName);
    await copy.writeFile(getSealedPhotoPath(copy, fileId), bytes);
    await deleteReport(fileId);
  }

  async function deleteFile(fileName) {
    const fileId = await copy.deriveFileId(fileName);
    await driver.deleteFile(getSealedPhotoPath(copy, fileId));
    await deleteReport(fileId);
  }

  return { readFile, listByteCounts, pushFile, deleteFile };
}
