import { createRange, splitIntoChunks } from "../../utils/collections";
import { buildKey, MAX_KEYS_PER_CALL, UNDO_NAMESPACE, UNDO_STATE_KEY } from "./storageFormat";

// One setMany is atomic. A batch with too many keys for one is written in chunks, each together
// with undo records that hold the texts it overwrites. The last chunk marks the log as committed.

// Leaves room in each call for one undo record a key, and for the log's state.
const KEYS_PER_CHUNK = Math.floor((MAX_KEYS_PER_CALL - 1) / 2);
// Android cannot read a row above 2 MB, and a UTF-16 unit takes up to three bytes.
const MAX_UNDO_RECORD_LENGTH = 200000;

/** Groups `[key, text]` pairs into JSON arrays of bounded length. */
function packUndoRecords(pairs) {
  const groups = [];
  let groupLength = Infinity;
  for (const [key, text] of pairs) {
    const pairLength = key.length + (text?.length ?? 0);
    if (groupLength + pairLength > MAX_UNDO_RECORD_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups[groups.length - 1].push([key, text]);
    groupLength += pairLength;
  }
  return groups.map((group) => JSON.stringify(group));
}

/** Writes batches of any size to `storage`, all or nothing. Calls must not overlap. */
export function createStorageWriter({ storage, errorReporter }) {
  let mayHaveUndoLog = true;

  async function removeKeys(keys) {
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(chunk);
  }

  /** Resolves to the keys of the log, and the `pendingKeys` of the records still to roll back. */
  async function readUndoLog() {
    const state = JSON.parse(await storage.getItem(UNDO_STATE_KEY));
    if (!state) return { logKeys: [], pendingKeys: [] };
    const undoKeys = createRange(state.recordCount).map((index) => buildKey(UNDO_NAMESPACE, index));
    return {
      logKeys: [...undoKeys, UNDO_STATE_KEY],
      pendingKeys: state.isCommitted ? [] : undoKeys
    };
  }

  async function readUndoRecord(undoKey) {
    return JSON.parse(await storage.getItem(undoKey)) ?? [];
  }

  /** Rolls back a batch that was interrupted, and deletes its log. Safe to interrupt and repeat. */
  async function resolveUndoLog() {
    if (!mayHaveUndoLog) return;
    const { logKeys, pendingKeys } = await readUndoLog();
    for (const undoKey of pendingKeys) {
      const pairs = await readUndoRecord(undoKey);
      await removeKeys(pairs.filter(([, text]) => text === null).map(([key]) => key));
      await storage.setMany(Object.fromEntries(pairs.filter(([, text]) => text !== null)));
    }
    await removeKeys(logKeys);
    mayHaveUndoLog = false;
  }

  /** The read calls of `storage` as of the last commit, even if a full disk refuses the rollback. */
  async function openReader() {
    await resolveUndoLog().catch(errorReporter.createHandler("resolveUndoLog"));
    if (!mayHaveUndoLog) return storage;
    const { pendingKeys } = await readUndoLog();
    const previousTexts = new Map((await Promise.all(pendingKeys.map(readUndoRecord))).flat());
    async function getMany(keys) {
      const texts = await storage.getMany(keys);
      const getText = (key) => (previousTexts.has(key) ? previousTexts.get(key) : texts[key]);
      return Object.fromEntries(keys.map((key) => [key, getText(key)]));
    }
    return {
      getAllKeys: storage.getAllKeys,
      getMany,
      getItem: async (key) => (await getMany([key]))[key]
    };
  }

  async function writeInChunks(batch) {
    const keyChunks = splitIntoChunks(Object.keys(batch), KEYS_PER_CHUNK);
    let recordCount = 0;
    for (const [index, keys] of keyChunks.entries()) {
      const chunk = Object.fromEntries(keys.map((key) => [key, batch[key]]));
      for (const undoRecord of packUndoRecords(Object.entries(await storage.getMany(keys)))) {
        chunk[buildKey(UNDO_NAMESPACE, recordCount)] = undoRecord;
        recordCount += 1;
      }
      const isCommitted = index === keyChunks.length - 1;
      chunk[UNDO_STATE_KEY] = JSON.stringify({ recordCount, isCommitted });
      await storage.setMany(chunk);
    }
  }

  /** Stores `batch`, an object of texts by key. */
  async function writeBatch(batch) {
    await resolveUndoLog();
    if (Object.keys(batch).length <= MAX_KEYS_PER_CALL) {
      await storage.setMany(batch);
      return;
    }
    mayHaveUndoLog = true;
    try {
      await writeInChunks(batch);
    } finally {
      // After a failure here, the next write or launch resolves the log first.
      await resolveUndoLog().catch(errorReporter.createHandler("resolveUndoLog"));
    }
  }

  return { openReader, writeBatch, removeKeys };
}
