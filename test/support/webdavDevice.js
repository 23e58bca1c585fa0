import { createWebDavSyncStore } from "../../adapters/webdav/webdavSyncStore";
import { DIARY_KEY, SYNC_LOGIN } from "../../dev/testLogins.cjs";
import { createFakeServices } from "./fakeServices";
import { launchRuntime } from "./testRuntime";

/** Launches a device, connects its real WebDAV store to `address` and gives it DIARY_KEY. */
export async function launchWebDavDevice(address, services = createFakeServices()) {
  const runtime = await launchRuntime({ ...services, syncStore: createWebDavSyncStore(services) });
  await runtime.syncStore.account.connectAccount({ ...SYNC_LOGIN, address });
  await runtime.syncStore.diaryKey.startFirstCopy(DIARY_KEY);
  return runtime;
}
