import { isErased } from "./records";
import { buildKey, LOCAL_NAMESPACE, parseKey, QUARANTINE_NAMESPACE } from "./storageFormat";

function getQuarantineKey(rowKey) {
  return buildKey(QUARANTINE_NAMESPACE, rowKey);
}

/** Holds the raw text of corrupt rows, where no later write to those rows reaches it. */
export function createQuarantine({ storageWriter, cache }) {
  const { getRecord } = cache.queries;
  const rowKeys = new Set();

  /** `storedKeys` are all the keys of the storage, and `corruptTexts` is a Map of texts by key. */
  async function addCorruptRows(storedKeys, corruptTexts) {
    const quarantineKeys = storedKeys.filter((key) => key.startsWith(QUARANTINE_NAMESPACE));
    quarantineKeys.forEach((key) => rowKeys.add(parseKey(key).id));
    corruptTexts.forEach((_text, key) => rowKeys.add(key));
    if (corruptTexts.size === 0) return;
    await storageWriter.writeBatch(
      Object.fromEntries([...corruptTexts].map(([key, text]) => [getQuarantineKey(key), text]))
    );
  }

  function isPurged(rowKey) {
    const { namespace, id } = parseKey(rowKey);
    // A draft's name ends with its entry's id, and a draft outlives the expiry of that entry.
    if (namespace === LOCAL_NAMESPACE) return isErased(getRecord("entries", id.split("/").pop()));
    return getRecord(namespace === "letters" ? "entries" : namespace, id)?.purged === true;
  }

  /** Deletes the corrupt rows, and their copies, of records that have since been purged. */
  async function deletePurgedRows() {
    const purgedKeys = [...rowKeys].filter(isPurged);
    const corruptKeys = purgedKeys.filter((key) => !cache.hasRow(parseKey(key)));
    await storageWriter.removeKeys([...corruptKeys, ...purgedKeys.map(getQuarantineKey)]);
    purgedKeys.forEach((key) => rowKeys.delete(key));
  }

  return { addCorruptRows, deletePurgedRows };
}
