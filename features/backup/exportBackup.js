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
import { writeZipFile } from "./zipWriter";

async function addBackupFiles({ store, files, clock }, addFile, options) {
  const recordSet = omitDeviceSettings(buildRecordSet(store.listRecords));
  const createdAt = clock.getNow().toISOString();
  const absentFiles = [];
  await processFiles(listReferencedFiles(recordSet), options, async ({ path }) => {
    if (await files.hasFile(path)) await addFile(path, await files.readBytes(path));
    else absentFiles.push(path);
  });
  await addFile(DATA_FILE.path, encodeBackupData({ recordSet, createdAt, absentFiles }));
  return absentFiles.length;
}

/**
 * Writes a backup and resolves to `{ path, absentFileCount }`. `options` is `{ signal, onProgress }`.
 * The receiving app may read the file later, so it stays until the next export, launch or erasure.
 */
export async function exportBackup({ store, files, clock, photoCleaner }, options) {
  const path = `${EXPORT_DIRECTORY}/dear-morrow-${getTodayKey(clock)}.zip`;
  await store.loadAllRecords();
  await files.deleteDirectory(EXPORT_DIRECTORY);
  let absentFileCount;
  await photoCleaner.runWithoutCleanup(() =>
    writeZipFile(files, path, async (addFile) => {
      absentFileCount = await addBackupFiles({ store, files, clock }, addFile, options);
    })
  );
  return { path, absentFileCount };
}
