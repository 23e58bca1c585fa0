import { parseRecord, TABLE_NAMES } from "./schema";

// The key and value layout is specified in docs/formats.md.
export const STORE_FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = "meta/formatVersion";
export const LAUNCH_KEYS_KEY = "meta/launchKeys";
export const LOCAL_NAMESPACE = "local";
export const QUARANTINE_NAMESPACE = "quarantine";
export const ROW_NAMESPACES = [...TABLE_NAMES, LOCAL_NAMESPACE];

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
export function encodeRow({ value, isUnsent }) {
  return JSON.stringify({ value, isUnsent });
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
