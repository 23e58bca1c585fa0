import { decodeText, encodeText } from "../../utils/bytes";
import { MS_PER_DAY } from "../../utils/dates";
import { eraseImportedEntry } from "../diary/importedEntries";

// `{ format, pageCount, importedAt, idFileName }`. The ids would slow the launch, so they are in a file.
const LAST_IMPORT_NAME = "lastImport";
const ID_DIRECTORY = "imports";

const UNDO_PERIOD_DAYS = 30;

export function getLastImport(store) {
  return store.getLocalValue(LAST_IMPORT_NAME);
}

/** The ISO timestamp after which Undo is no longer offered: the source may be gone by then. */
export function getUndoDeadline({ importedAt }) {
  return new Date(Date.parse(importedAt) + UNDO_PERIOD_DAYS * MS_PER_DAY).toISOString();
}

/** Writes `entryIds` to a file. Resolves to the function that records it in the import's transaction. */
export async function prepareUndo({ store, files, crypto }, entryIds) {
  for (const fileName of await files.listFileNames(ID_DIRECTORY)) {
    const isInUse = fileName === getLastImport(store)?.idFileName;
    if (!isInUse) await files.deleteFile(`${ID_DIRECTORY}/${fileName}`);
  }
  const idFileName = `${crypto.createUuid()}.json`;
  await files.writeBytes(`${ID_DIRECTORY}/${idFileName}`, encodeText(JSON.stringify(entryIds)));
  return function recordImport(transaction, summary) {
    const importedAt = transaction.timestamp;
    transaction.setLocalValue(LAST_IMPORT_NAME, { ...summary, importedAt, idFileName });
  };
}

/**
 * Removes the pages of the last import in one transaction. Those changed since go to the trash.
 * Resolves to `{ erasedCount, trashedCount }`.
 */
export async function undoLastImport({ store, files }) {
  const bytes = await files.readBytes(`${ID_DIRECTORY}/${getLastImport(store).idFileName}`);
  const entryIds = JSON.parse(decodeText(bytes));
  const outcomes = await store.runTransaction((transaction) => {
    transaction.setLocalValue(LAST_IMPORT_NAME, null);
    return entryIds.map((entryId) => eraseImportedEntry(transaction, entryId));
  });
  const countOutcomes = (name) => outcomes.filter((outcome) => outcome === name).length;
  return { erasedCount: countOutcomes("erased"), trashedCount: countOutcomes("trashed") };
}
