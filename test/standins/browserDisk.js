import { clear, createStore, del, get, promisifyRequest, set } from "idb-keyval";

async function readBlob(blob) {
  return blob && new Uint8Array(await blob.arrayBuffer());
}

/** A disk for createFakeFiles in IndexedDB, so files survive a reload. URIs are blob: URLs. */
export function createBrowserDisk(databaseName) {
  const database = createStore(databaseName, "files");
  const urisByPath = new Map();

  async function resolveUri(path) {
    if (!urisByPath.has(path)) {
      const blob = await get(path, database);
      if (!blob) return null;
      urisByPath.set(path, URL.createObjectURL(blob));
    }
    return urisByPath.get(path);
  }

  function listPaths(directory) {
    const range = IDBKeyRange.bound(directory, `${directory}\uffff`);
    return database("readonly", (store) => promisifyRequest(store.getAllKeys(range)));
  }

  return {
    listPaths,
    readFile: async (path) => readBlob(await get(path, database)),
    async writeFile(path, bytes) {
      await set(path, new Blob([bytes]), database);
      urisByPath.delete(path);
    },
    async deleteFile(path) {
      await del(path, database);
      urisByPath.delete(path);
    },
    resolveUri,
    readUri: async (uri) => readBlob(await fetch(uri)),
    deleteUri: async (uri) => URL.revokeObjectURL(uri),
    eraseDisk: () => clear(database)
  };
}
