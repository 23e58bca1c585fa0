import { createHash } from "node:crypto";
import { DIARY_KEY } from "../../dev/testLogins.cjs";
import { createFakeFiles, createMemoryDisk } from "../standins/fakeFiles";
import { createFakeSyncStore } from "../standins/fakeSyncStore";
import { decryptBytes } from "../standins/seededCrypto";
import { createFakeServices } from "./fakeServices";
import { launchRuntime } from "./testRuntime";

// `cloud` is a Map from path to bytes that several devices share.

/** Returns `services` with the stand-in SyncStore, which is the sealed store, on `cloud`. */
export function connectBatchStore(services, cloud) {
  services.flags.usesFakeCloud = true;
  const cloudFiles = createFakeFiles(createMemoryDisk(cloud));
  return {
    ...services,
    syncStore: createFakeSyncStore(services, services.flags, { cloudFiles, prefix: "" })
  };
}

/** Launches a new device on `cloud`, which includes its first sync. */
export function launchSyncDevice(cloud, flags = {}) {
  const services = createFakeServices();
  Object.assign(services.flags, flags);
  return launchRuntime(connectBatchStore(services, cloud));
}

/** Gives each of `devices` an ordinary run in turn. */
export async function syncDevices(...devices) {
  for (const device of devices) await device.syncEngine.syncNow();
}

/** Taps "Sync now" on each of `devices` in turn. */
export async function checkDevices(...devices) {
  for (const device of devices) await device.syncEngine.runFullSync();
}

/** Taps "I've kept my key" on a first device, without the run that follows. Resolves to the key. */
export async function keepNewKey({ syncStore }) {
  const diaryKey = await syncStore.diaryKey.proposeKey();
  await syncStore.diaryKey.startFirstCopy(diaryKey);
  return diaryKey;
}

export function getSyncPhase({ syncEngine }) {
  return syncEngine.getState().phase;
}

/** Returns an array that receives each later request of `device` as `{ method, path, bytes }`. */
export function recordRequests({ flags }) {
  const requests = [];
  flags.onCloudRequest = (request) => requests.push(request);
  return requests;
}

export function listBatchPaths(cloud) {
  return [...cloud.keys()].filter((path) => path.includes(".batch."));
}

export function listPhotoPaths(cloud) {
  return [...cloud.keys()].filter((path) => !path.startsWith("batches/"));
}

/** Every file in `cloud` as text, decrypted as docs/formats.md describes where the key opens it. */
export async function readCloudText(cloud, diaryKey = DIARY_KEY) {
  const keyHex = createHash("sha256").update(`dear-morrow/encryption/${diaryKey}`).digest("hex");
  const texts = [];
  for (const [path, sealedBytes] of cloud) {
    const plaintext = await decryptBytes({
      keyHex,
      sealedBytes,
      additionalData: Buffer.from(path)
    });
    texts.push(Buffer.from(plaintext ?? sealedBytes).toString());
  }
  return texts.join("\n");
}
