import { LAUNCH_NAMESPACES } from "./launchIndex";
import { buildKey } from "./storageFormat";

export class IncompleteStoreError extends Error {
  constructor(queryName) {
    super(`Query needs every row to be loaded: queryName=${queryName}`);
    this.name = "IncompleteStoreError";
  }
}

/**
 * The queries of `cache` while it holds only the launch rows. A query over a whole table throws
 * IncompleteStoreError. A row that is not cached reads as absent and its key joins `assumedAbsentKeys`,
 * which the caller must check against the storage before it uses the result.
 */
export function createPartialQueries(cache) {
  const assumedAbsentKeys = new Set();

  function getRecord(tableName, id) {
    const record = cache.queries.getRecord(tableName, id);
    if (!record && !LAUNCH_NAMESPACES.includes(tableName)) {
      assumedAbsentKeys.add(buildKey(tableName, id));
    }
    return record;
  }

  const queries = {
    ...cache.queries,
    getRecord,
    // An entry is always cached together with its photos.
    getEntryPhotos(entryId) {
      getRecord("entries", entryId);
      return cache.queries.getEntryPhotos(entryId);
    },
    listRecords(tableName) {
      if (!LAUNCH_NAMESPACES.includes(tableName)) throw new IncompleteStoreError("listRecords");
      return cache.queries.listRecords(tableName);
    },
    getTrash() {
      throw new IncompleteStoreError("getTrash");
    },
    getTimeline() {
      throw new IncompleteStoreError("getTimeline");
    }
  };
  return { queries, assumedAbsentKeys };
}
