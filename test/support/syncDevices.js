import { createBatchStore } from "../../adapters/webdav/batchStore";
import { createRemoteLayout } from "../../adapters/webdav/remoteLayout";
import { SyncError } from "../../features/sync/syncStore";
import { createFakeFiles, createMemoryDisk } from "../standins/fakeFiles";
import { createFakeSyncStore } from "../standins/fakeSyncStore";

// `cloud` is a Map from path to bytes that several devices share.

/** The interface of createWebDavDrive. Once `flags.requestsUntilOutage` runs out, calls fail. */
function createMemoryDrive(cloud, flags) {
  const operations = {
    listFiles: (directory) =>
      [...cloud]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, bytes]) => ({ name: path.split("/").pop(), byteCount: bytes.length }))
        .sort((left, right) => (left.name < right.name ? -1 : 1)),
    createDirectory: () => {},
    hasFile: (path) => cloud.has(path),
    readFile: (path) => cloud.get(path) ?? null,
    writeFile: (path, bytes) => cloud.set(path, bytes),
    moveFile(sourcePath, path) {
      if (!cloud.has(sourcePath)) throw new SyncError("notFound");
      cloud.set(path, cloud.get(sourcePath)).delete(sourcePath);
    },
    deleteFile: (path) => cloud.delete(path)
  };

  function injectOutage(operation) {
    return async (...args) => {
      flags.requestsUntilOutage = (flags.requestsUntilOutage ?? Infinity) - 1;
      if (flags.cloudFails || flags.requestsUntilOutage < 0) throw new SyncError("unreachable");
      return operation(...args);
    };
  }
  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [name, injectOutage(operation)])
  );
}

/** Returns `services` with the stand-in SyncStore on `cloud`. */
export function connectFakeStore(services, cloud) {
  services.flags.usesFakeCloud = true;
  const files = createFakeFiles(createMemoryDisk(cloud));
  return { ...services, syncStore: createFakeSyncStore({ ...services, files }, services.flags) };
}

/** Returns `services` with the WebDAV store's batches and compaction on `cloud`, without HTTP. */
export function connectBatchStore(services, cloud) {
  const layout = createRemoteLayout(createMemoryDrive(cloud, services.flags), services);
  const getStatus = async () => ({ isConfigured: true });
  return { ...services, syncStore: { ...createBatchStore(layout), status: getStatus } };
}

/** Syncs each of `devices` in turn. */
export async function syncDevices(...devices) {
  for (const device of devices) await device.syncEngine.syncNow();
}
