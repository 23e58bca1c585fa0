import { fromByteArray } from "base64-js";
import { concatBytes } from "../../utils/bytes";

const MEMORY_SCHEME = "memory://";

/** A disk in memory, on which the URI of a file is "memory://" followed by its path. */
export function createMemoryDisk(contents = new Map()) {
  const getPath = (uri) => uri.slice(MEMORY_SCHEME.length);
  return {
    contents,
    listPaths: async () => [...contents.keys()],
    readFile: async (path) => contents.get(path),
    writeFile: async (path, bytes) => contents.set(path, bytes),
    deleteFile: async (path) => contents.delete(path),
    resolveUri: async (path) => (contents.has(path) ? MEMORY_SCHEME + path : null),
    readUri: async (uri) => contents.get(getPath(uri)),
    deleteUri: async (uri) => contents.delete(getPath(uri))
  };
}

/** The interface of device/files.js over `disk`. */
export function createFakeFiles(disk = createMemoryDisk()) {
  async function readBytes(path) {
    const bytes = await disk.readFile(path);
    if (!bytes) throw new Error(`File not found: path=${path}`);
    return bytes;
  }

  async function listPathsUnder(directory) {
    return (await disk.listPaths(directory)).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    hasFile: async (path) => (await disk.resolveUri(path)) !== null,
    resolveUri: (path) => disk.resolveUri(path),
    listFileNames: async (directory) =>
      (await listPathsUnder(directory)).map((path) => path.slice(directory.length + 1)),
    listCacheUris: async (directoryName) =>
      Promise.all(
        (await listPathsUnder(`cache/${directoryName}`)).map((path) => disk.resolveUri(path))
      ),
    readBytes,
    readUriAsBase64: async (uri) => fromByteArray(await disk.readUri(uri)),
    writeBytes: (path, bytes) => disk.writeFile(path, bytes),
    async openReader(path) {
      const bytes = await readBytes(path);
      return {
        byteCount: bytes.length,
        readRange: async (offset, length) => bytes.slice(offset, offset + length),
        closeFile: async () => {}
      };
    },
    async openWriter(path) {
      const chunks = [];
      return {
        appendBytes: async (bytes) => chunks.push(bytes),
        closeFile: () => disk.writeFile(path, concatBytes(chunks))
      };
    },
    async importFile(sourceUri, path) {
      await disk.writeFile(path, await disk.readUri(sourceUri));
      await disk.deleteUri(sourceUri);
    },
    async moveFile(sourcePath, path) {
      await disk.writeFile(path, await readBytes(sourcePath));
      await disk.deleteFile(sourcePath);
    },
    deleteFile: (path) => disk.deleteFile(path),
    async deleteDirectory(directory) {
      for (const path of await listPathsUnder(directory)) await disk.deleteFile(path);
    },
    deleteUri: (uri) => disk.deleteUri(uri)
  };
}
