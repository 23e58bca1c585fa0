import { createTaskQueue } from "../../utils/async";
import { createEmitter } from "../../utils/observable";
import { listLaunchKeys } from "./launchKeys";
import { createRowCache } from "./rowCache";
import {
  buildKey,
  encodeRow,
  FORMAT_VERSION_KEY,
  LAUNCH_KEYS_KEY,
  STORE_FORMAT_VERSION,
  UnsupportedStoreFormatError
} from "./storageFormat";
import { readAllRows, readLaunchRows } from "./storageReader";
import { createTransaction } from "./transaction";

/**
 * The record store. `loadStatus` moves from "loading" through "partial" (the launch rows are
 * readable) to "complete", or to "failed" or "unsupported". Subscribers receive the changed rows.
 */
export function createStore({ storage, clock }) {
  const cache = createRowCache();
  const emitter = createEmitter();
  const enqueueWrite = createTaskQueue();
  let loadStatus = "loading";
  let corruptRowCount = 0;
  let launchLoad = null;
  let fullLoad = null;

  function setLoadStatus(nextStatus) {
    loadStatus = nextStatus;
    emitter.emitEvent([]);
  }

  function handleLoadError(error) {
    launchLoad = null;
    fullLoad = null;
    setLoadStatus(error instanceof UnsupportedStoreFormatError ? "unsupported" : "failed");
    throw error;
  }

  // A cached row may have been written while the read was in flight, so it takes precedence.
  function cacheLoadedRows(rows) {
    cache.applyRows(rows.filter((row) => !cache.hasRow(row)));
  }

  /** Resolves to false when there is no launch index, in which case nothing was loaded. */
  function loadLaunchRecords() {
    launchLoad ??= readLaunchRows(storage).then((rows) => {
      if (!rows) return false;
      cacheLoadedRows(rows);
      setLoadStatus("partial");
      return true;
    }, handleLoadError);
    return launchLoad;
  }

  function loadAllRecords() {
    fullLoad ??= loadLaunchRecords().then(async () => {
      const result = await readAllRows(storage).catch(handleLoadError);
      cacheLoadedRows(result.rows);
      corruptRowCount = result.corruptRowCount;
      setLoadStatus("complete");
    });
    return fullLoad;
  }

  function commitChange(applyChange) {
    return enqueueWrite(async () => {
      const transaction = createTransaction(cache.queries, clock);
      const result = applyChange(transaction);
      const rows = transaction.listStagedRows();
      if (rows.length === 0) return result;

      const batch = {
        [FORMAT_VERSION_KEY]: String(STORE_FORMAT_VERSION),
        [LAUNCH_KEYS_KEY]: JSON.stringify(listLaunchKeys(transaction))
      };
      for (const row of rows) batch[buildKey(row.namespace, row.id)] = encodeRow(row);
      await storage.setMany(batch);

      emitter.emitEvent(cache.applyRows(rows));
      return result;
    });
  }

  /** Runs the synchronous `applyChange(transaction)` and commits its rows as one atomic batch. */
  async function runTransaction(applyChange) {
    await loadAllRecords();
    return commitChange(applyChange);
  }

  /** Unlike runTransaction, does not wait for a full load: every local value is a launch row. */
  async function writeLocalValue(name, value) {
    if (loadStatus !== "partial") await loadAllRecords();
    return commitChange((transaction) => transaction.setLocalValue(name, value));
  }

  function updateSettings(changes) {
    return runTransaction((transaction) => {
      Object.entries(changes).forEach(([name, value]) => transaction.putSetting(name, value));
    });
  }

  return {
    ...cache.queries,
    subscribe: emitter.subscribe,
    getLoadStatus: () => loadStatus,
    getCorruptRowCount: () => corruptRowCount,
    loadLaunchRecords,
    loadAllRecords,
    runTransaction,
    writeLocalValue,
    updateSettings
  };
}
