import { TEMP_DIRECTORY } from "../../constants/paths";
import { isInnerZip } from "./fileKinds";
import { MAX_UNPACKED_FILE_BYTES } from "./importLimits";
import { recognizeFormat } from "./recognizeFormat";
import { listSourceFiles } from "./sourceFiles";

export const IMPORT_DIRECTORY = `${TEMP_DIRECTORY}/import`;
export const PICKED_FILE_PATH = `${IMPORT_DIRECTORY}/picked`;

/** Resolves to the result of `inspectFiles(sourceFiles)`, after which the files cannot be read. */
export async function inspectPickedFile(files, fileName, inspectFiles) {
  const fileReader = await files.openReader(PICKED_FILE_PATH);
  return listSourceFiles(fileReader, fileName).then(inspectFiles).finally(fileReader.closeFile);
}

/** Resolves to the bytes of a zip that was zipped again, or to null. */
async function readInnerZip(sourceFiles) {
  const [file] = sourceFiles;
  if (sourceFiles.length !== 1 || !isInnerZip(file)) return null;
  return file.byteCount > MAX_UNPACKED_FILE_BYTES ? null : file.readBytes();
}

/**
 * Takes a picker's `{ uri, name }` to PICKED_FILE_PATH, and resolves to its format. The format is
 * null for an unknown or damaged file, whose fault is reported by the screen that reads it.
 */
export async function receivePickedFile({ files }, { uri, name }) {
  await files.importFile(uri, PICKED_FILE_PATH);
  try {
    const innerZip = await inspectPickedFile(files, name, readInnerZip);
    if (innerZip) await files.writeBytes(PICKED_FILE_PATH, innerZip);
    return (await inspectPickedFile(files, name, recognizeFormat))?.format ?? null;
  } catch (error) {
    if (error.reason) return null;
    throw error;
  }
}

export function discardPickedFile({ files, errorReporter }) {
  return files
    .deleteDirectory(IMPORT_DIRECTORY)
    .catch(errorReporter.createHandler("discardPickedFile"));
}
