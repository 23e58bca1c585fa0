import { EXPORT_DIRECTORY } from "../../constants/paths";
import { getTodayKey } from "../../utils/localTime";
import { buildRecordSet } from "../store/records";
import {
  DATA_FILE,
  encodeBackupData,
  listReferencedFiles,
  omitDeviceSettings
} from "./backupFormat";
import { processFiles } from "./processFiles";
import { createZipWriter } from "./zipWriter";

async function writeArchive({ store, files, clock }, fileWriter, options) {
  const recordSet = omitDeviceSettings(buildRecordSet(store.listRecords));
  const createdAt = clock.getNow().toISOString();
  const zipWriter = createZipWriter(fileWriter);
  const absentFiles = [];
  await processFiles(listReferencedFiles(recordSet), options, async ({ path }) => {
    if (await files.hasFile(path)) await zipWriter.addFile(path, await files.readBytes(path));
    else absentFiles.push(path);
  });
  await zipWriter.addFile(DATA_FILE.path, encodeBackupData({ recordSet, createdAt, absentFiles }));
  await zipWriter.finishArchive();
  return absentFiles.length;
}

/**
 * Writes a backup and resolves to `{ path, absentFileCount }`. `options` is `{ signal, onProgress }`.
 * The receiving app may read the file later, so it stays until the next export, launch or erasure.
 */
export async function exportBackup({ store, files, clock, photoCleaner, errorReporter }, options) {
  const path = `${EXPORT_DIRECTORY}/dear-morrow-${getTodayKey(clock)}.zip`;
  await store.loadAllRecords();
  await files.deleteDirectory(EXPORT_DIRECTORY);
  try {
    const fileWriter = await files.openWriter(path);
    const absentFileCount = await photoCleaner
      .runWithoutCleanup(() => writeArchive({ store, files, clock }, fileWriter, options))
      .finally(fileWriter.closeFile);
    return { path, absentFileCount };
  } catch (error) {
    await files
      .deleteDirectory(EXPORT_DIRECTORY)
      .catch(errorReporter.createHandler("deleteExport"));
    throw error;
  }
}
