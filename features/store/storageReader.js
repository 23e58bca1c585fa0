import { splitIntoChunks } from "../../utils/collections";
import { parseLaunchIndex } from "./launchIndex";
import { FORMAT_VERSION } from "./migrations";
import {
  buildKey,
  createSettingRow,
  decodeRow,
  FORMAT_VERSION_KEY,
  isRowKey,
  LAUNCH_INDEX_KEY,
  MAX_KEYS_PER_CALL,
  UnsupportedStoreFormatError
} from "./storageFormat";

// Small enough that decoding one batch does not delay a tap.
const BACKGROUND_BATCH_SIZE = 100;

// An unreadable lock setting must fail closed instead of falling back to its default.
const LOCK_SETTING_KEY = buildKey("settings", "lockEnabled");
const LOCKED_ROW = createSettingRow("lockEnabled", true);

/** Resolves to `{ rows, corruptTexts }`, awaiting `waitForTurn()` between the `keyBatches`. */
async function readRows(storage, keyBatches, waitForTurn) {
  const rows = [];
  const corruptTexts = new Map();
  for (const [index, keys] of keyBatches.entries()) {
    if (index > 0) await waitForTurn?.();
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      if (text === null) continue;
      try {
        rows.push(decodeRow(key, text));
      } catch {
        corruptTexts.set(key, text);
        if (key === LOCK_SETTING_KEY) rows.push(LOCKED_ROW);
      }
    }
  }
  return { rows, corruptTexts };
}

/** Resolves to the stored format version, or to null for an empty store. Rejects on a newer one. */
export async function readFormatVersion(storage) {
  const formatVersion = Number(await storage.getItem(FORMAT_VERSION_KEY));
  if (formatVersion > FORMAT_VERSION) throw new UnsupportedStoreFormatError(formatVersion);
  return formatVersion || null;
}

/** Resolves to `{ rows, liveEntryCount }`, or to null when the launch index cannot be relied on. */
export async function readLaunchRows(storage) {
  const launchIndex = parseLaunchIndex(await storage.getItem(LAUNCH_INDEX_KEY));
  if (!launchIndex) return null;
  const keyBatches = splitIntoChunks(launchIndex.keys, MAX_KEYS_PER_CALL);
  const { rows, corruptTexts } = await readRows(storage, keyBatches);
  return corruptTexts.size > 0 ? null : { rows, liveEntryCount: launchIndex.liveEntryCount };
}

/** Resolves to `{ keys, rows, corruptTexts }` for the whole storage. */
export async function readAllRows(storage, waitForTurn) {
  const keys = await storage.getAllKeys();
  const keyBatches = splitIntoChunks(keys.filter(isRowKey), BACKGROUND_BATCH_SIZE);
  return { keys, ...(await readRows(storage, keyBatches, waitForTurn)) };
}

export async function areKeysAbsent(storage, keys) {
  for (const keyBatch of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    if (Object.values(await storage.getMany(keyBatch)).some((text) => text !== null)) return false;
  }
  return true;
}
