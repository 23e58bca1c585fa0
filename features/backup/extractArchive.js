import { TEMP_DIRECTORY } from "../../constants/paths";
import { BackupError } from "./backupError";
import { DATA_FILE, decodeBackupData, listReferencedFiles } from "./backupFormat";
import { processFiles } from "./processFiles";
import { listZipEntries, readZipEntry } from "./zipReader";

export const STAGING_DIRECTORY = `${TEMP_DIRECTORY}/restore`;

// Any other reason says that the whole archive needs attention, such as its password.
const UNREADABLE_FILE_REASONS = ["missingFile", "corrupt"];

export function getStagingPath(path) {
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

/** Unpacks the backup in `fileReader`. A missing or corrupt photo or font is only listed. */
export async function extractArchive(files, fileReader, options) {
  const zipEntries = await listZipEntries(fileReader);
  const rootPrefix = findRootPrefix(zipEntries);
  const zipEntriesByName = new Map(zipEntries.map((zipEntry) => [zipEntry.name, zipEntry]));

  // Paths come from validated records, never from the zip, so no other file is ever unpacked.
  async function readFile({ path, maxBytes }) {
    const zipEntry = zipEntriesByName.get(rootPrefix + path);
    if (!zipEntry) throw new BackupError("missingFile");
    if (Math.max(zipEntry.size, zipEntry.compressedSize) > maxBytes) {
      throw new BackupError("tooLarge");
    }
    return readZipEntry(fileReader, zipEntry);
  }

  const { recordSet, createdAt, absentFiles } = decodeBackupData(await readFile(DATA_FILE));
  const absentPaths = new Set(absentFiles);
  const expectedFiles = listReferencedFiles(recordSet).filter(({ path }) => !absentPaths.has(path));
  const stagedFiles = [];
  const lostFiles = [];
  await processFiles(expectedFiles, options, async (file) => {
    try {
      await files.writeBytes(getStagingPath(file.path), await readFile(file));
      stagedFiles.push(file);
    } catch (error) {
      if (!UNREADABLE_FILE_REASONS.includes(error.reason)) throw error;
      if (!(await files.hasFile(file.path))) lostFiles.push(file);
    }
  });
  return { recordSet, createdAt, stagedFiles, lostFiles };
}
