import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { TEMP_DIRECTORY } from "../constants/paths";
import { concatBytes } from "../utils/bytes";

// Every `path` is relative to the document directory, whose location changes between iOS updates.

// Android allocates each read and write on the Java heap, which can be as small as 128 MB.
const MAX_TRANSFER_BYTES = 4 * 1024 * 1024;

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function moveToPath(file, path) {
  await file.move(prepareDestination(path), { overwrite: true });
}

/** A file URI is a module's temporary copy and is moved. A content URI is the user's original. */
async function importFile(sourceUri, path) {
  const source = new File(sourceUri);
  if (sourceUri.startsWith("file:")) await moveToPath(source, path);
  else await source.copy(prepareDestination(path), { overwrite: true });
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

async function openWriter(path) {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    async appendBytes(bytes) {
      for (let start = 0; start < bytes.length; start += MAX_TRANSFER_BYTES) {
        handle.writeBytes(bytes.subarray(start, start + MAX_TRANSFER_BYTES));
      }
    },
    closeFile: async () => handle.close()
  };
}

async function openReader(path) {
  const handle = getFile(path).open(FileMode.ReadOnly);
  return {
    byteCount: handle.size,
    async readRange(offset, length) {
      handle.offset = offset;
      const chunks = [];
      for (let start = 0; start < length; start += MAX_TRANSFER_BYTES) {
        chunks.push(handle.readBytes(Math.min(MAX_TRANSFER_BYTES, length - start)));
      }
      return concatBytes(chunks);
    },
    closeFile: async () => handle.close()
  };
}

/** Writes to a temporary file first, so `path` never holds a partial file. */
async function writeBytes(path, bytes) {
  const temporaryPath = `${TEMP_DIRECTORY}/${randomUUID()}`;
  const writer = await openWriter(temporaryPath);
  try {
    await writer.appendBytes(bytes);
  } finally {
    await writer.closeFile();
  }
  await moveToPath(getFile(temporaryPath), path);
}

export const files = {
  hasFile: async (path) => getFile(path).exists,
  async resolveUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },
  /** The files that a module keeps in its own directory of the cache. */
  async listCacheUris(directoryName) {
    const directory = new Directory(Paths.cache, directoryName);
    return directory.exists ? directory.list().map((child) => child.uri) : [];
  },
  readBytes: async (path) => getFile(path).bytes(),
  readUriAsBase64: async (uri) => new File(uri).base64(),
  writeBytes,
  openReader,
  openWriter,
  importFile,
  moveFile: async (sourcePath, path) => moveToPath(getFile(sourcePath), path),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  /** Deletes only the app's own cached copies: any other URI may be the user's original. */
  async deleteUri(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  }
};
