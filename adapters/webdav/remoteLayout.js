import { buildRecordSet, flattenRecordSet } from "../../features/store/records";
import { decodeBatch, encodeBatch } from "../../features/sync/batchFormat";
import { encodeText } from "../../utils/bytes";
import { MS_PER_DAY } from "../../utils/dates";

const BATCH_DIRECTORY = "batches";
const PHOTO_DIRECTORY = "photos";
const BATCH_NAME_PATTERN = /^[0-9a-f-]{36}(\.purge)?\.json$/;
const UPLOAD_NAME_PATTERN = /^upload-(\d+)-[0-9a-f-]{36}$/;
// Leaves room for the list of replaced batches within 1 MB.
const MAX_BATCH_RECORD_BYTES = 900 * 1000;

/** A batch with a tombstone that compaction has not yet applied to the other batches. */
export function isPurgeBatch(name) {
  return name.endsWith(".purge.json");
}

/** Splits `recordSet` into record sets that each fit one batch, keeping the order of tables. */
export function splitIntoBatches(recordSet) {
  const recordSets = [];
  let byteCount = Infinity;
  for (const { tableName, record } of flattenRecordSet(recordSet)) {
    const recordByteCount = encodeText(JSON.stringify(record)).length + 1;
    if (byteCount + recordByteCount > MAX_BATCH_RECORD_BYTES) {
      recordSets.push(buildRecordSet(() => []));
      byteCount = 0;
    }
    recordSets[recordSets.length - 1][tableName].push(record);
    byteCount += recordByteCount;
  }
  return recordSets;
}

/** Immutable batches and one file per photo on `drive`; see createWebDavDrive. */
export function createRemoteLayout(drive, { crypto, clock }) {
  const existingDirectories = new Set();
  const getBatchPath = (name) => `${BATCH_DIRECTORY}/${name}`;
  const getPhotoPath = (fileName) => `${PHOTO_DIRECTORY}/${fileName}`;

  async function listFiles(directory) {
    const files = await drive.listFiles(directory);
    if (files) existingDirectories.add(directory);
    return files ?? [];
  }

  async function ensureDirectory(directory) {
    if (!existingDirectories.has(directory)) await drive.createDirectory(directory);
    existingDirectories.add(directory);
  }

  /** Some servers keep a half-finished PUT, so a file gets its name only once it is whole. */
  async function uploadFile(path, bytes) {
    const uploadPath = getBatchPath(createUploadName());
    await ensureDirectory(BATCH_DIRECTORY);
    await drive.writeFile(uploadPath, bytes);
    await drive.moveFile(uploadPath, path);
  }

  function createUploadName() {
    return `upload-${clock.getNow().getTime()}-${crypto.createUuid()}`;
  }

  function isAbandonedUpload(name) {
    const startedAtMs = Number(name.match(UPLOAD_NAME_PATTERN)?.[1]);
    return clock.getNow().getTime() - startedAtMs > MS_PER_DAY;
  }

  /** Resolves to `byteCounts`, a map from batch name, and `abandonedNames` of old uploads. */
  async function listBatches() {
    existingDirectories.clear();
    const files = await listFiles(BATCH_DIRECTORY);
    const batches = files.filter(({ name }) => BATCH_NAME_PATTERN.test(name));
    return {
      byteCounts: new Map(batches.map(({ name, byteCount }) => [name, byteCount])),
      abandonedNames: files.map(({ name }) => name).filter(isAbandonedUpload)
    };
  }

  /** Resolves to the readable `batches` among `names`, and the number that are invalid. */
  async function readBatches(names) {
    const batches = [];
    let unreadableCount = 0;
    for (const name of names) {
      // Another device's compaction can delete a batch after it was listed.
      const bytes = await drive.readFile(getBatchPath(name));
      const batch = bytes && decodeBatch(bytes);
      if (batch) batches.push({ ...batch, name });
      else if (bytes) unreadableCount += 1;
    }
    return { batches, unreadableCount };
  }

  async function writeBatch(batch, { isPurge = false } = {}) {
    const name = `${crypto.createUuid()}${isPurge ? ".purge" : ""}.json`;
    const bytes = encodeBatch(batch);
    await uploadFile(getBatchPath(name), bytes);
    return { name, byteCount: bytes.length };
  }

  async function writePhoto({ fileName, readBytes }) {
    // A photo's bytes never change, so an interrupted push skips those it has sent.
    if (await drive.hasFile(getPhotoPath(fileName))) return;
    await ensureDirectory(PHOTO_DIRECTORY);
    await uploadFile(getPhotoPath(fileName), await readBytes());
  }

  /** Rejects unless the account may create, move and delete a file. */
  async function checkWriteAccess() {
    const path = getBatchPath(createUploadName());
    await uploadFile(path, encodeText("check"));
    await drive.deleteFile(path);
  }

  return {
    listBatches,
    readBatches,
    writeBatch,
    deleteBatch: (name) => drive.deleteFile(getBatchPath(name)),
    listPhotoNames: async () =>
      (await listFiles(PHOTO_DIRECTORY))
        .map(({ name }) => name)
        .filter((name) => name.endsWith(".jpg")),
    readPhoto: (fileName) => drive.readFile(getPhotoPath(fileName)),
    writePhoto,
    deletePhoto: (fileName) => drive.deleteFile(getPhotoPath(fileName)),
    checkWriteAccess
  };
}
