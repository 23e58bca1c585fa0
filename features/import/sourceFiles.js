import { decodeText } from "../../utils/bytes";
import { compareStrings } from "../../utils/collections";
import {
  HEAD_BYTE_COUNT,
  listZipEntries,
  readZipEntry,
  readZipEntryHead,
  startsAsZip
} from "../backup/zipReader";
import { getFileKind } from "./fileKinds";
import { ImportError } from "./importError";
import { MAX_ENTRY_FILE_BYTES } from "./importLimits";

// Resource forks, editors' settings and trash, and the files that Windows adds to folders.
const SYSTEM_PATH_PATTERN = /(^|\/)(\.|__MACOSX\/|Thumbs\.db$|desktop\.ini$)/i;

export function getBaseName(path) {
  return path.slice(path.lastIndexOf("/") + 1);
}

/**
 * The files of the zip at `fileReader`, or else that file alone, sorted by path. Each is
 * `{ path, kind, byteCount, isZipped, readBytes, readHead }`.
 */
export async function listSourceFiles(fileReader, fileName) {
  const { byteCount } = fileReader;
  if (byteCount === 0) throw new ImportError("empty");
  if (!(await startsAsZip(fileReader))) {
    const readBytes = () => fileReader.readRange(0, byteCount);
    const readHead = () => fileReader.readRange(0, Math.min(byteCount, HEAD_BYTE_COUNT));
    return [
      {
        path: fileName,
        kind: getFileKind(fileName),
        byteCount,
        isZipped: false,
        readBytes,
        readHead
      }
    ];
  }
  return (await listZipEntries(fileReader))
    .map((zipEntry) => ({
      path: zipEntry.name.replace(/^\.?\//, "").normalize(),
      kind: getFileKind(zipEntry.name),
      byteCount: zipEntry.size,
      isZipped: true,
      readBytes: () => readZipEntry(fileReader, zipEntry),
      readHead: () => readZipEntryHead(fileReader, zipEntry)
    }))
    .filter(({ path }) => getBaseName(path) !== "" && !SYSTEM_PATH_PATTERN.test(path))
    .sort((left, right) => compareStrings(left.path, right.path));
}

export async function readText(file) {
  const bytes = await file.readBytes();
  try {
    return decodeText(bytes);
  } catch {
    throw new ImportError("wrongEncoding", getBaseName(file.path));
  }
}

/** For a file that holds one entry. */
export function readEntryText(file) {
  if (file.byteCount > MAX_ENTRY_FILE_BYTES) {
    throw new ImportError("oversizedFile", getBaseName(file.path));
  }
  return readText(file);
}

export async function readJson(file) {
  const text = await readText(file);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError("damagedFile", getBaseName(file.path));
  }
}
