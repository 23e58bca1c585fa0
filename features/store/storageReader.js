import { ignoreError, yieldToEventLoop } from "../../utils/async";
import { splitIntoChunks } from "../../utils/collections";
import { EPOCH_TIMESTAMP } from "../../utils/dates";
import {
  buildKey,
  decodeRow,
  FORMAT_VERSION_KEY,
  isRowKey,
  LAUNCH_KEYS_KEY,
  QUARANTINE_NAMESPACE,
  STORE_FORMAT_VERSION,
  UnsupportedStoreFormatError
} from "./storageFormat";

const READ_BATCH_SIZE = 500;

// An unreadable lock setting must fail closed instead of falling back to its default.
const LOCK_SETTING_KEY = buildKey("settings", "lockEnabled");
const LOCKED_ROW = {
  namespace: "settings",
  id: "lockEnabled",
  value: { id: "lockEnabled", updatedAt: EPOCH_TIMESTAMP, value: true },
  isUnsent: false
};

async function readRows(storage, keys) {
  const rows = [];
  const corruptTexts = new Map();
  for (const [key, text] of Object.entries(await storage.getMany(keys))) {
    if (text === null) continue;
    try {
      rows.push(decodeRow(key, text));
    } catch {
      corruptTexts.set(key, text);
      if (key === LOCK_SETTING_KEY) rows.push(LOCKED_ROW);
    }
  }
  return { rows, corruptTexts };
}

function parseLaunchKeys(text) {
  try {
    return JSON.parse(text).filter(isRowKey);
  } catch {
    return null;
  }
}

/**
 * Checks the format version and reads the rows that the first screen needs.
 * Returns null when the store has no usable launch index.
 */
export async function readLaunchRows(storage) {
  const meta = await storage.getMany([FORMAT_VERSION_KEY, LAUNCH_KEYS_KEY]);
  const formatVersion = Number(meta[FORMAT_VERSION_KEY]);
  if (formatVersion > STORE_FORMAT_VERSION) throw new UnsupportedStoreFormatError(formatVersion);

  const launchKeys = parseLaunchKeys(meta[LAUNCH_KEYS_KEY]);
  return launchKeys ? (await readRows(storage, launchKeys)).rows : null;
}

/** Reads every row. A corrupt row is copied to the quarantine, where no later write reaches it. */
export async function readAllRows(storage) {
  const rows = [];
  const quarantinedTexts = {};
  const rowKeys = (await storage.getAllKeys()).filter(isRowKey);
  for (const keys of splitIntoChunks(rowKeys, READ_BATCH_SIZE)) {
    if (rows.length > 0) await yieldToEventLoop();
    const batch = await readRows(storage, keys);
    rows.push(...batch.rows);
    for (const [key, text] of batch.corruptTexts) {
      quarantinedTexts[buildKey(QUARANTINE_NAMESPACE, key)] = text;
    }
  }

  const corruptRowCount = Object.keys(quarantinedTexts).length;
  // The original stays in place, so a failed copy (disk full) is retried at the next launch.
  if (corruptRowCount > 0) await storage.setMany(quarantinedTexts).catch(ignoreError);
  return { rows, corruptRowCount };
}
