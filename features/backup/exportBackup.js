import { TEMP_DIRECTORY } from "../../constants/paths";
import { ignoreError } from "../../utils/async";
import { toDateKey } from "../../utils/dates";
import { buildRecordSet } from "../store/records";
import {
  DATA_FILE,
  encodeBackupData,
  listReferencedFiles,
  omitDeviceSettings
} from "./backupFormat";
import { processFiles } from "./processFiles";
import { createZipWriter } from "./zipWriter";

const EXPORT_DIRECTORY = `${TEMP_DIRECTORY}/export`;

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
 * The file stays until the next export or launch, because the receiving app may read it later.
 */
export async function exportBackup(runtime, options) {
  const { store, files, clock, photoCleaner } = runtime;
  const path = `${EXPORT_DIRECTORY}/dear-morrow-${toDateKey(clock.getNow())}.zip`;
  await store.loadAllRecords();
  await files.deleteDirectory(EXPORT_DIRECTORY);
  try {
    const fileWriter = await files.openWriter(path);
    const absentFileCount = await photoCleaner
      .runWithoutCleanup(() => writeArchive(runtime, fileWriter, options))
      .finally(fileWriter.closeFile);
    return { path, absentFileCount };
  } catch (error) {
    await files.deleteDirectory(EXPORT_DIRECTORY).catch(ignoreError);
    throw error;
  }
}
