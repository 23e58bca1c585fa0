import { parseRecord, TABLE_NAMES } from "./schema";

// The key and value layout is specified in docs/formats.md.
export const STORE_FORMAT_VERSION = 1;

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
    super(`Store formatVersion=${formatVersion} is newer than ${STORE_FORMAT_VERSION}`);
    this.name = "UnsupportedStoreFormatError";
  }
}

/** `namespace` is a table name, LOCAL_NAMESPACE or QUARANTINE_NAMESPACE. */
export function buildKey(namespace, id) {
  return `${namespace}/${id}`;
}

function parseKey(key) {
  const separatorIndex = key.indexOf("/");
  return { namespace: key.slice(0, separatorIndex), id: key.slice(separatorIndex + 1) };
}

export function isRowKey(key) {
  return ROW_NAMESPACES.includes(parseKey(key).namespace);
}

/** A row is `{ namespace, id, value, isUnsent }`; `value` is a record or a local value. */
function encodeRow({ value, isUnsent }) {
  return JSON.stringify({ value, isUnsent });
}

/** The texts that one commit writes, by key. */
export function encodeBatch(rows, launchIndex) {
  const batch = {
    [FORMAT_VERSION_KEY]: String(STORE_FORMAT_VERSION),
    [LAUNCH_INDEX_KEY]: JSON.stringify(launchIndex)
  };
  for (const row of rows) batch[buildKey(row.namespace, row.id)] = encodeRow(row);
  return batch;
}

/** Throws when `text` is not a valid row for `key`. */
export function decodeRow(key, text) {
  const { namespace, id } = parseKey(key);
  const { value, isUnsent } = JSON.parse(text);
  return {
    namespace,
    id,
    value: namespace === LOCAL_NAMESPACE ? (value ?? null) : parseRecord(namespace, value),
    isUnsent: isUnsent === true
  };
}
