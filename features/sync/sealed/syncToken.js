import { flattenRecordSet } from "../../store/records";

// The token is read at every launch, so ids are shortened. A collision costs one needless rewrite.
const ID_PREFIX_LENGTH = 8;

export function createEmptyToken(copyId) {
  return {
    copyId,
    /** For each merged batch, by name: `{ recordKeys, purgedKeys }`, each joined with spaces. */
    mergedBatches: {},
    /** For each damaged batch that another device must repair, by name: when it was found. */
    damagedBatches: {},
    /** A merged batch may still hold purged content. */
    hasPendingPurge: false,
    /** What the next push deletes, once it has written its records. */
    obsoleteDirectories: [],
    obsoleteNames: [],
    reportedPhotoIds: []
  };
}

function joinKeys(items) {
  return items
    .map(({ tableName, record }) => tableName[0] + record.id.slice(0, ID_PREFIX_LENGTH))
    .join(" ");
}

function splitKeys(joinedKeys) {
  return joinedKeys === "" ? [] : joinedKeys.split(" ");
}

/** Photo records are left out: they hold no content, so a superseded one can stay where it is. */
export function listTextRecords(recordSet) {
  return flattenRecordSet({ ...recordSet, photos: [] });
}

function summarizeBatch({ records }) {
  const items = listTextRecords(records);
  return {
    recordKeys: joinKeys(items),
    purgedKeys: joinKeys(items.filter(({ record }) => record.purged))
  };
}

export function summarizeBatches(batches) {
  return Object.fromEntries(batches.map((batch) => [batch.name, summarizeBatch(batch)]));
}

/** The keys of the records that have versions in more than one batch. */
function collectSharedKeys(mergedBatches) {
  const seenKeys = new Set();
  const sharedKeys = new Set();
  for (const { recordKeys } of Object.values(mergedBatches)) {
    for (const key of new Set(splitKeys(recordKeys))) {
      if (seenKeys.has(key)) sharedKeys.add(key);
      seenKeys.add(key);
    }
  }
  return sharedKeys;
}

/** The only batches that can hold a superseded version of a record. */
export function listOverlappingNames(mergedBatches) {
  const sharedKeys = collectSharedKeys(mergedBatches);
  return Object.keys(mergedBatches).filter((name) =>
    splitKeys(mergedBatches[name].recordKeys).some((key) => sharedKeys.has(key))
  );
}

function listPurgedKeys(mergedBatches) {
  return Object.values(mergedBatches).flatMap((batch) => splitKeys(batch.purgedKeys));
}

function countPurgedRecords(mergedBatches) {
  return new Set(listPurgedKeys(mergedBatches)).size;
}

function hasSharedTombstone(mergedBatches) {
  const purgedKeys = listPurgedKeys(mergedBatches);
  if (purgedKeys.length === 0) return false;
  const sharedKeys = collectSharedKeys(mergedBatches);
  return purgedKeys.some((key) => sharedKeys.has(key));
}

/** Returns `token` with `batches`, which were pulled or pushed, among its merged batches. */
export function addMergedBatches(token, batches) {
  if (batches.length === 0) return token;
  const mergedBatches = { ...token.mergedBatches, ...summarizeBatches(batches) };
  // The purged words can also be in an old version of another record, as with a conflict copy.
  // A tombstone that arrives compacted counts too: this device may have sent such a version since.
  const hasNewTombstone =
    countPurgedRecords(mergedBatches) > countPurgedRecords(token.mergedBatches) ||
    batches.some(
      ({ name, replaces }) => replaces.length === 0 && mergedBatches[name].purgedKeys !== ""
    );
  const hasPendingPurge =
    token.hasPendingPurge || hasNewTombstone || hasSharedTombstone(mergedBatches);
  return { ...token, mergedBatches, hasPendingPurge };
}

export function removeMergedBatches(token, names) {
  const mergedBatches = { ...token.mergedBatches };
  names.forEach((name) => delete mergedBatches[name]);
  return { ...token, mergedBatches };
}
