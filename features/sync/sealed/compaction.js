import { dropSupersededVersions } from "../../diary/mergeVersions";
import { SyncError } from "../syncStore";
import { readBatches, writeBatches } from "./batchFiles";
import { joinBatchRecords } from "./batchFormat";
import { getBatchPath, parseSealedName } from "./cloudLayout";
import { listOverlappingNames, removeMergedBatches, summarizeBatches } from "./syncToken";

const SMALL_BATCH_BYTES = 200 * 1000;
const MAX_SMALL_BATCH_COUNT = 24;
// A device that has missed more than this many batches reads the whole store again.
const MAX_REPLACED_ID_COUNT = 500;

/** Small batches once there are many and, after a purge, those that hold a superseded record. */
function selectSourceNames({ mergedBatches, hasPendingPurge }) {
  const smallNames = Object.keys(mergedBatches).filter(
    (name) => parseSealedName(name).expectedByteCount < SMALL_BATCH_BYTES
  );
  return [
    ...new Set([
      ...(smallNames.length > MAX_SMALL_BATCH_COUNT ? smallNames : []),
      ...(hasPendingPurge ? listOverlappingNames(mergedBatches) : [])
    ])
  ];
}

function listReplacedIds(sources) {
  const sourceIds = sources.map(({ name }) => parseSealedName(name).id);
  const inheritedIds = sources.flatMap((batch) => batch.replaces);
  return [...new Set([...sourceIds, ...inheritedIds])].slice(0, MAX_REPLACED_ID_COUNT);
}

/**
 * Rewrites batches that this device has merged, which bounds their number and takes purged text off
 * the server. The new ones are written before any is deleted, so stopping anywhere loses nothing.
 * Resolves to the next token.
 */
export async function compactBatches({ copy, driver }, token) {
  const sourceNames = selectSourceNames(token);
  const { batches: sources, damagedNames } = await readBatches(copy, sourceNames);
  if (damagedNames.length > 0) {
    // The report makes the next pull a snapshot, after which the records are sent again.
    await copy.writeDamageReport("batch-report", parseSealedName(damagedNames[0]).id);
    throw new SyncError("damagedFile");
  }
  // Another device is compacting the same batches. The next pull brings its result.
  if (sources.length < sourceNames.length) throw new SyncError("busy");

  const records = dropSupersededVersions(joinBatchRecords(sources));
  const batches = await writeBatches(copy, records, listReplacedIds(sources));
  for (const name of sourceNames) await driver.deleteFile(getBatchPath(name));
  const { mergedBatches } = removeMergedBatches(token, sourceNames);
  return {
    ...token,
    mergedBatches: { ...mergedBatches, ...summarizeBatches(batches) },
    hasPendingPurge: false
  };
}
