import JSZip from "jszip";
import { buffer } from "node:stream/consumers";
import yauzl from "yauzl";
import { exportBackup } from "../../features/backup/exportBackup";
import { commitBackup, stageBackup } from "../../features/backup/restoreBackup";
import { createCachedFile } from "./testRuntime";

export async function createBackupBytes(runtime) {
  return runtime.files.readBytes((await exportBackup(runtime)).path);
}

export async function restoreBackupBytes(runtime, bytes, mode) {
  const backup = await stageBackup(runtime, await createCachedFile(runtime, bytes));
  return commitBackup(runtime, backup, { mode });
}

/** Reads every file of a zip that yauzl, which shares no code with the app, has opened. */
export async function readYauzlFiles(zipFile) {
  const files = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return files;
}

/** Resolves to `{ [name]: Buffer }`. */
export async function unzipBytes(bytes) {
  return readYauzlFiles(await yauzl.fromBufferPromise(Buffer.from(bytes)));
}

export function zipFiles(files, options) {
  const zip = new JSZip();
  Object.entries(files).forEach(([name, content]) => zip.file(name, Buffer.from(content)));
  return zip.generateAsync({ type: "uint8array", ...options });
}
