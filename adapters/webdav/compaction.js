import { selectNewerRecord } from "../../features/diary/merge";
import { areRecordsEqual, buildRecordSet, flattenRecordSet } from "../../features/store/records";
import { getPhotoId } from "../../features/store/schema";
import { joinBatchRecords } from "../../features/sync/batchFormat";
import { isPurgeBatch, splitIntoBatches } from "./remoteLayout";

const SMALL_BATCH_BYTES = 200 * 1000;
const MAX_SMALL_BATCH_COUNT = 24;
// A device that has missed more than this many batches reads the whole store again.
const MAX_REPLACED_NAME_COUNT = 500;

export class DamagedBatchError extends Error {
  constructor(unreadableCount) {
    super(`Merged batches are no longer valid: unreadableCount=${unreadableCount}`);
    this.name = "DamagedBatchError";
  }
}

/** Maps each table name to a map from id to the newest version in `batches`. */
function indexNewestRecords(batches) {
  const newestRecords = buildRecordSet(() => new Map());
  for (const { tableName, record } of flattenRecordSet(joinBatchRecords(batches))) {
    const current = newestRecords[tableName].get(record.id);
    newestRecords[tableName].set(record.id, current ? selectNewerRecord(current, record) : record);
  }
  return newestRecords;
}

/**
 * Merges small batches when there are many and, after a purge, rewrites every batch with an
 * outdated record, which takes the purged text and photos off the server. The merged batches are
 * written before any is deleted, so stopping at any point loses nothing.
 *
 * `seenBatches` maps the batches that this device has merged to their sizes, and is updated.
 * `listedNames` holds every batch that its last pull found.
 */
export async function compactBatches(layout, seenBatches, listedNames) {
  const seenNames = [...seenBatches.keys()];
  const smallNames = seenNames.filter((name) => seenBatches.get(name) < SMALL_BATCH_BYTES);
  const hasPurge = seenNames.some(isPurgeBatch);
  if (!hasPurge && smallNames.length <= MAX_SMALL_BATCH_COUNT) return;

  const sourceNames = hasPurge ? seenNames : smallNames;
  const { batches, unreadableCount } = await layout.readBatches(sourceNames);
  if (unreadableCount > 0) throw new DamagedBatchError(unreadableCount);
  const { byteCounts } = await layout.listBatches();
  // Another device is at work, and its batch may restore a photo that looks purged from here.
  const hasNewBatch = [...byteCounts.keys()].some(
    (name) => !seenBatches.has(name) && !listedNames.has(name)
  );
  if (hasNewBatch || batches.length < sourceNames.length) return;

  const newestRecords = indexNewestRecords(batches);
  const isNewest = ({ tableName, record }) =>
    areRecordsEqual(newestRecords[tableName].get(record.id), record);
  const oldBatches = batches.filter(
    ({ name, records }) =>
      smallNames.includes(name) || isPurgeBatch(name) || !flattenRecordSet(records).every(isNewest)
  );
  const oldRecords = indexNewestRecords(oldBatches);
  const keptRecords = buildRecordSet((tableName) =>
    [...oldRecords[tableName].values()].filter((record) => isNewest({ tableName, record }))
  );
  const oldNames = oldBatches.map((batch) => batch.name);
  const inheritedNames = oldBatches.flatMap((batch) => batch.replaces);
  const replaces = [...new Set([...oldNames, ...inheritedNames])].slice(0, MAX_REPLACED_NAME_COUNT);

  for (const fileName of hasPurge ? await layout.listPhotoNames() : []) {
    if (newestRecords.photos.get(getPhotoId(fileName))?.purged) await layout.deletePhoto(fileName);
  }
  for (const records of splitIntoBatches(keptRecords)) {
    const { name, byteCount } = await layout.writeBatch({ records, replaces });
    seenBatches.set(name, byteCount);
  }
  // Purge batches go last, so an interrupted compaction is started again.
  const ordinaryNames = oldNames.filter((name) => !isPurgeBatch(name));
  for (const name of [...ordinaryNames, ...oldNames.filter(isPurgeBatch)]) {
    await layout.deleteBatch(name);
    seenBatches.delete(name);
  }
}
