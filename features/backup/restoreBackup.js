import { mergeRecords } from "../diary/merge";
import { transitionLetter } from "../letters/letterState";
import { hasContent, isInTrash } from "../store/records";
import { getPhotoId } from "../store/schema";
import { updateEarlierCopies } from "./earlierCopies";
import { extractArchive, getStagingPath, STAGING_DIRECTORY } from "./extractArchive";
import { omitLostFiles } from "./lostFiles";
import { isLocalPhotoDamaged } from "./photoRepair";
import { processFiles } from "./processFiles";
import { rankByWriteTime } from "./rankRecords";
import { rankAsReplacement } from "./replaceRecords";
import { summarizeRestore } from "./restoreSummary";

const ARCHIVE_PATH = getStagingPath("backup.zip");
const RANKING_FUNCTIONS = { merge: rankByWriteTime, replace: rankAsReplacement };

export function discardStagedBackup({ files, errorReporter }) {
  return files
    .deleteDirectory(STAGING_DIRECTORY)
    .catch(errorReporter.createHandler("discardStagedBackup"));
}

/**
 * Checks every record and checksum of the backup at `sourceUri` and unpacks it to a staging
 * directory, without touching the diary. `options` is `{ signal, onProgress }`.
 */
export async function stageBackup({ files, errorReporter }, sourceUri, options) {
  try {
    await files.importFile(sourceUri, ARCHIVE_PATH);
    const fileReader = await files.openReader(ARCHIVE_PATH);
    const backup = await extractArchive(files, fileReader, options).finally(fileReader.closeFile);
    await files.deleteFile(ARCHIVE_PATH);
    return backup;
  } catch (error) {
    await discardStagedBackup({ files, errorReporter });
    throw error;
  }
}

function restoreRecords(transaction, backup, { mode, crypto }) {
  const recordSet = omitLostFiles(transaction, backup);
  mergeRecords(transaction, RANKING_FUNCTIONS[mode](transaction, recordSet, crypto));
  if (mode === "merge") updateEarlierCopies(transaction, recordSet.entries);
  for (const entry of transaction.committed.getTimeline()) {
    if (isInTrash(transaction.getRecord("entries", entry.id))) {
      transitionLetter(transaction, entry.id, "cancel");
    }
  }
  return summarizeRestore(transaction);
}

/** Moves a staged file into the diary. Resolves to "added", "repaired" or "unchanged". */
async function installPhoto({ files, photoStorage }, { path, photoFileName }) {
  const moveFile = () => files.moveFile(getStagingPath(path), path);
  if (!(await files.hasFile(path))) {
    await photoStorage.addPhotoFile(photoFileName, moveFile);
    return "added";
  }
  const backupBytes = await files.readBytes(getStagingPath(path));
  if (!isLocalPhotoDamaged(await files.readBytes(path), backupBytes)) return "unchanged";
  await photoStorage.replacePhotoFile(photoFileName, moveFile);
  return "repaired";
}

/**
 * Moves the staged files in, then commits all records at once, and resolves to the counts of what
 * changed. `options.mode` is "merge" or "replace".
 */
export async function commitBackup(
  { store, files, crypto, photoStorage, photoCleaner, customFont, errorReporter },
  backup,
  options
) {
  const fileNamesByResult = { added: [], repaired: [], unchanged: [] };

  async function installFile(file) {
    if (!file.photoFileName) return files.moveFile(getStagingPath(file.path), file.path);
    fileNamesByResult[await installPhoto({ files, photoStorage }, file)].push(file.photoFileName);
  }

  async function installAndCommit() {
    await processFiles(backup.stagedFiles, options, installFile);
    await store.loadAllRecords();
    const repairedCount = [...fileNamesByResult.added, ...fileNamesByResult.repaired].filter(
      (fileName) => hasContent(store.getRecord("photos", getPhotoId(fileName)))
    ).length;
    const summary = await store.runTransaction((transaction) =>
      restoreRecords(transaction, backup, { mode: options.mode, crypto })
    );
    return { ...summary, repairedCount };
  }

  try {
    const summary = await photoCleaner.runWithoutCleanup(installAndCommit);
    await customFont.loadStoredFont();
    return summary;
  } finally {
    await discardStagedBackup({ files, errorReporter });
    // A merge can reject a photo that has been erased since the backup was made.
    await photoCleaner.deleteUnreferencedFiles(fileNamesByResult.added);
  }
}
