import { TEMP_DIRECTORY } from "../../constants/paths";
import { ignoreError } from "../../utils/async";
import { mergeRecords } from "../diary/merge";
import { BackupError } from "./backupError";
import { DATA_FILE, decodeBackupData, listReferencedFiles } from "./backupFormat";
import { processFiles } from "./processFiles";
import { replaceRecords } from "./replaceRecords";
import { listZipEntries, readZipEntry } from "./zipReader";

const STAGING_DIRECTORY = `${TEMP_DIRECTORY}/restore`;
const ARCHIVE_PATH = `${STAGING_DIRECTORY}/backup.zip`;

function getStagingPath(path) {
  return `${STAGING_DIRECTORY}/${path}`;
}

/** The directory of data.json: empty, or the top directory that zipping a folder adds. */
function findRootPrefix(zipEntries) {
  const dataNames = zipEntries
    .map((zipEntry) => zipEntry.name)
    .filter((name) => `/${name}`.endsWith(`/${DATA_FILE.path}`) && !name.includes("__MACOSX/"));
  if (dataNames.length === 0) throw new BackupError("notABackup");
  if (dataNames.length > 1) throw new BackupError("severalBackups");
  return dataNames[0].slice(0, -DATA_FILE.path.length);
}

async function extractArchive(files, fileReader, options) {
  const zipEntries = await listZipEntries(fileReader);
  const rootPrefix = findRootPrefix(zipEntries);
  const zipEntriesByName = new Map(zipEntries.map((zipEntry) => [zipEntry.name, zipEntry]));

  // Paths come from validated records, never from the zip, so no other file is ever unpacked.
  function getZipEntry({ path, maxBytes }) {
    const zipEntry = zipEntriesByName.get(rootPrefix + path);
    if (!zipEntry) throw new BackupError("missingFile");
    if (Math.max(zipEntry.size, zipEntry.compressedSize) > maxBytes)
      throw new BackupError("tooLarge");
    return zipEntry;
  }

  const data = decodeBackupData(await readZipEntry(fileReader, getZipEntry(DATA_FILE)));
  const absentPaths = new Set(data.absentFiles);
  const stagedFiles = listReferencedFiles(data.recordSet)
    .filter((file) => !absentPaths.has(file.path))
    .map((file) => ({ ...file, zipEntry: getZipEntry(file) }));
  await processFiles(stagedFiles, options, async ({ path, zipEntry }) =>
    files.writeBytes(getStagingPath(path), await readZipEntry(fileReader, zipEntry))
  );
  return { recordSet: data.recordSet, createdAt: data.createdAt, stagedFiles };
}

export function discardStagedBackup({ files }) {
  return files.deleteDirectory(STAGING_DIRECTORY).catch(ignoreError);
}

/**
 * Checks every record and checksum of the backup at `sourceUri` and unpacks it to a staging
 * directory, without touching the diary. `options` is `{ signal, onProgress }`.
 */
export async function stageBackup(runtime, sourceUri, options) {
  const { files } = runtime;
  try {
    await files.importFile(sourceUri, ARCHIVE_PATH);
    const fileReader = await files.openReader(ARCHIVE_PATH);
    const backup = await extractArchive(files, fileReader, options).finally(fileReader.closeFile);
    await files.deleteFile(ARCHIVE_PATH);
    return backup;
  } catch (error) {
    await discardStagedBackup(runtime);
    throw error;
  }
}

/**
 * Moves the staged files in, then commits all records at once. `options.mode` is "merge" or
 * "replace". Files moved before a crash have no record, so the next launch removes them.
 */
export async function commitBackup(runtime, { recordSet, stagedFiles }, options) {
  const { store, files, crypto, photoStorage, photoCleaner, customFont } = runtime;

  function installFile({ path, photoFileName }) {
    const moveFile = () => files.moveFile(getStagingPath(path), path);
    return photoFileName ? photoStorage.addPhotoFile(photoFileName, moveFile) : moveFile();
  }

  try {
    await photoCleaner.runWithoutCleanup(async () => {
      await processFiles(stagedFiles, options, installFile);
      const localFileNames = new Set(await photoStorage.listFileNames());
      await store.runTransaction((transaction) =>
        options.mode === "replace"
          ? replaceRecords(transaction, recordSet, { localFileNames, crypto })
          : mergeRecords(transaction, recordSet)
      );
    });
  } finally {
    await discardStagedBackup(runtime);
    // A merge can reject a photo that has been purged since the backup was made.
    const fileNames = stagedFiles.map((file) => file.photoFileName).filter(Boolean);
    await photoCleaner.deleteUnreferencedFiles(fileNames);
  }
  await customFont.loadStoredFont();
}
