import { EPOCH_TIMESTAMP } from "../../utils/dates";
import { FORMAT_VERSION, migrateLocalValue, migrateRecord } from "./migrations";
import { TABLE_NAMES } from "./records";
import { parseRecord } from "./schema";

// The key and value layout is specified in docs/formats.md.
export const FORMAT_VERSION_KEY = "meta/formatVersion";
export const LAUNCH_INDEX_KEY = "meta/launchKeys";
export const UNDO_STATE_KEY = "meta/undoLog";
export const UNDO_NAMESPACE = "undo";
export const LOCAL_NAMESPACE = "local";
export const QUARANTINE_NAMESPACE = "quarantine";
export const ROW_NAMESPACES = [...TABLE_NAMES, LOCAL_NAMESPACE];

// AsyncStorage binds one SQL variable a key, and SQLite allows 999 before Android 12.
export const MAX_KEYS_PER_CALL = 998;

export class UnsupportedStoreFormatError extends Error {
  constructor(formatVersion) {
    super(`Store formatVersion=${formatVersion} is newer than ${FORMAT_VERSION}`);
    this.name = "UnsupportedStoreFormatError";
  }
}

/** `namespace` is a table name, LOCAL_NAMESPACE or QUARANTINE_NAMESPACE. */
export function buildKey(namespace, id) {
  return `${namespace}/${id}`;
}

export function parseKey(key) {
  const separatorIndex = key.indexOf("/");
  return { namespace: key.slice(0, separatorIndex), id: key.slice(separatorIndex + 1) };
}

export function isRowKey(key) {
  return ROW_NAMESPACES.includes(parseKey(key).namespace);
}

/** A row is `{ namespace, id, value, isUnsent }`; `value` is a record or a local value. */
function encodeRow({ value, isUnsent }) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value, isUnsent });
}

/** The texts that one commit writes, by key. */
export function encodeBatch(rows, launchIndex) {
  const batch = {
    [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
    [LAUNCH_INDEX_KEY]: JSON.stringify(launchIndex)
  };
  for (const row of rows) batch[buildKey(row.namespace, row.id)] = encodeRow(row);
  return batch;
}

/**
 * Throws when `text` is not a valid row for `key`. An older row is migrated as it is read and is
 * rewritten only when it changes, so an upgrade has no step that a crash could interrupt.
 */
export function decodeRow(key, text) {
  const { namespace, id } = parseKey(key);
  const { formatVersion = 1, value = null, isUnsent } = JSON.parse(text);
  return {
    namespace,
    id,
    value:
      namespace === LOCAL_NAMESPACE
        ? migrateLocalValue(id, value, formatVersion)
        : parseRecord(namespace, migrateRecord(namespace, value, formatVersion)),
    isUnsent: isUnsent === true
  };
}

export function createSettingRow(name, value) {
  const record = { id: name, updatedAt: EPOCH_TIMESTAMP, value };
  return { namespace: "settings", id: name, value: record, isUnsent: false };
}

/** The rows that a store of `formatVersion` gains. A theme chosen in 1.0.0 stays on after dark. */
export function listUpgradeRows(formatVersion) {
  return formatVersion === 1 ? [createSettingRow("followsDarkMode", false)] : [];
}
