import { isErased } from "./records";
import { TABLE_NAMES } from "./schema";
import { buildKey, QUARANTINE_NAMESPACE } from "./storageFormat";

/** Holds the raw text of corrupt rows, where no later write to those rows reaches it. */
export function createQuarantine({ storageWriter, getRecord }) {
  const quarantineKeys = new Set();

  /** `storedKeys` are all the keys of the storage, and `corruptTexts` is a Map of texts by key. */
  async function addCorruptRows(storedKeys, corruptTexts) {
    const batch = Object.fromEntries(
      [...corruptTexts].map(([key, text]) => [buildKey(QUARANTINE_NAMESPACE, key), text])
    );
    [...storedKeys, ...Object.keys(batch)]
      .filter((key) => key.startsWith(QUARANTINE_NAMESPACE))
      .forEach((key) => quarantineKeys.add(key));
    if (corruptTexts.size > 0) await storageWriter.writeBatch(batch);
  }

  // The key of a record ends with its id, and so does the key of an entry's draft.
  function isPurged(quarantineKey) {
    const [, namespace, ...idParts] = quarantineKey.split("/");
    const id = idParts.pop();
    // A draft outlives the expiry of its entry.
    if (!TABLE_NAMES.includes(namespace)) return isErased(getRecord("entries", id));
    return getRecord(namespace, id)?.purged === true;
  }

  /** Deletes the copies of records that have since been purged. */
  async function deletePurgedRows() {
    const purgedKeys = [...quarantineKeys].filter(isPurged);
    await storageWriter.removeKeys(purgedKeys);
    purgedKeys.forEach((key) => quarantineKeys.delete(key));
  }

  return { addCorruptRows, deletePurgedRows };
}
