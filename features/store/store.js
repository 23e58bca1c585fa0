import { createTaskQueue } from "../../utils/async";
import { createEmitter } from "../../utils/observable";
import { buildLaunchIndex } from "./launchIndex";
import { createPartialQueries, IncompleteStoreError } from "./partialQueries";
import { createQuarantine } from "./quarantine";
import { createRowCache } from "./rowCache";
import {
  buildKey,
  encodeBatch,
  FORMAT_VERSION_KEY,
  listUpgradeRows,
  UnsupportedStoreFormatError
} from "./storageFormat";
import { areKeysAbsent, readAllRows, readFormatVersion, readLaunchRows } from "./storageReader";
import { createStorageWriter } from "./storageWriter";
import { createTransaction } from "./transaction";

// A larger change waits for the full load, which must not read rows that may yet be rolled back.
const MAX_PARTIAL_ROW_COUNT = 100;

/**
 * The record store. `loadStatus` moves from "loading" through "partial" (the launch rows are
 * readable) to "complete", or to "failed" or "unsupported". Subscribers receive the changed rows.
 */
export function createStore({ storage, clock, scheduler, errorReporter }) {
  const cache = createRowCache();
  const emitter = createEmitter();
  const enqueueWrite = createTaskQueue();
  const storageWriter = createStorageWriter({ storage, errorReporter });
  const quarantine = createQuarantine({ storageWriter, cache });
  let loadStatus = "loading";
  let corruptRowCount = 0;
  let unloadedEntryCount = 0;
  // Cached by the full load, and stored with the next commit.
  let upgradeRows = [];
  let reader = null;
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

  async function runLaunchLoad() {
    // The first read refuses a newer store before any write; a rollback can lower the version.
    await readFormatVersion(storage);
    reader = await enqueueWrite(storageWriter.openReader);
    upgradeRows = listUpgradeRows(await readFormatVersion(reader));
    const launch = await readLaunchRows(reader);
    if (!launch) return false;
    cacheLoadedRows(launch.rows);
    unloadedEntryCount = launch.liveEntryCount - cache.queries.getTimeline().length;
    setLoadStatus("partial");
    return true;
  }

  /** Resolves to false when there is no launch index, in which case nothing was loaded. */
  function loadLaunchRecords() {
    launchLoad ??= runLaunchLoad().catch(handleLoadError);
    return launchLoad;
  }

  /** Once a screen is showing, the full load gives way to writes and to rendering. */
  async function waitForLoadTurn() {
    if (loadStatus !== "partial") return;
    await enqueueWrite(() => {});
    await scheduler.waitForIdle();
  }

  async function runFullLoad() {
    const { keys, rows, corruptTexts } = await readAllRows(reader, waitForLoadTurn);
    if (loadStatus === "partial" && !keys.includes(FORMAT_VERSION_KEY)) {
      throw new Error(`getAllKeys omitted stored keys: keyCount=${keys.length}`);
    }
    await enqueueWrite(async () => {
      // The corrupt row stays in place, so a failed copy is retried at the next launch.
      await quarantine
        .addCorruptRows(keys, corruptTexts)
        .catch(errorReporter.createHandler("quarantineRows"));
      cacheLoadedRows([...upgradeRows, ...rows]);
      corruptRowCount = corruptTexts.size;
      unloadedEntryCount = 0;
      setLoadStatus("complete");
      await deleteObsoleteKeys([]);
    });
  }

  function loadAllRecords() {
    fullLoad ??= loadLaunchRecords().then(() => runFullLoad().catch(handleLoadError));
    return fullLoad;
  }

  /** Best effort: a removed local value reads as null, and each launch checks the quarantine. */
  async function deleteObsoleteKeys(committedRows) {
    const removedRows = committedRows.filter((row) => row.value === null);
    try {
      await storageWriter.removeKeys(removedRows.map((row) => buildKey(row.namespace, row.id)));
      await quarantine.deletePurgedRows();
    } catch (error) {
      errorReporter.reportError("deleteObsoleteKeys", error);
    }
  }

  function stageChange(applyChange, queries) {
    const transaction = createTransaction(queries, clock);
    return { result: applyChange(transaction), rows: transaction.listStagedRows() };
  }

  /** Throws IncompleteStoreError when the change depends on a row that is not loaded. */
  async function stagePartialChange(applyChange) {
    const { queries, assumedAbsentKeys } = createPartialQueries(cache);
    let change;
    try {
      change = stageChange(applyChange, queries);
    } catch (error) {
      throw assumedAbsentKeys.size > 0 ? new IncompleteStoreError("getRecord") : error;
    }
    // A row that is written without having been read may also exist already.
    change.rows.forEach((row) => queries.getRecord(row.namespace, row.id));
    const isAnswered =
      change.rows.length <= MAX_PARTIAL_ROW_COUNT &&
      (await areKeysAbsent(reader, [...assumedAbsentKeys]));
    if (!isAnswered) throw new IncompleteStoreError("getRecord");
    return change;
  }

  function commitChange(applyChange) {
    return enqueueWrite(async () => {
      const { result, rows } =
        loadStatus === "complete"
          ? stageChange(applyChange, cache.queries)
          : await stagePartialChange(applyChange);
      const unstoredRows = [...upgradeRows, ...rows];
      if (unstoredRows.length === 0) return result;

      const launchIndex = buildLaunchIndex(cache, unstoredRows, unloadedEntryCount);
      await storageWriter.writeBatch(encodeBatch(unstoredRows, launchIndex));
      upgradeRows = [];
      emitter.emitEvent(cache.applyRows(rows));
      await deleteObsoleteKeys(rows);
      return result;
    });
  }

  /**
   * Runs the synchronous `applyChange(transaction)` and commits its rows, all or nothing. If it
   * needs more than the launch rows it runs again after the full load, so it must have no side effect.
   */
  async function runTransaction(applyChange) {
    if (loadStatus === "partial") {
      try {
        return await commitChange(applyChange);
      } catch (error) {
        if (!(error instanceof IncompleteStoreError)) throw error;
      }
    }
    await loadAllRecords();
    return commitChange(applyChange);
  }

  function writeLocalValue(name, value) {
    return runTransaction((transaction) => transaction.setLocalValue(name, value));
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
    /** True when the entry, its photos and its letter are known, or known to be absent. */
    isEntryLoaded: (id) => loadStatus === "complete" || cache.hasRow({ namespace: "entries", id }),
    countLiveEntries: () => cache.queries.getTimeline().length + unloadedEntryCount,
    loadLaunchRecords,
    loadAllRecords,
    runTransaction,
    writeLocalValue,
    updateSettings
  };
}
