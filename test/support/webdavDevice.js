import { createWebDavSyncStore } from "../../adapters/webdav/webdavSyncStore";
import { SYNC_LOGIN } from "../../dev/testLogins.cjs";
import { createFakeServices } from "./fakeServices";
import { launchRuntime } from "./testRuntime";

/** Launches a device and connects its real WebDAV store to `address`. */
export async function launchWebDavDevice(address, services = createFakeServices()) {
  const runtime = await launchRuntime({ ...services, syncStore: createWebDavSyncStore(services) });
  await runtime.syncStore.connectAccount({ ...SYNC_LOGIN, address });
  return runtime;
}
