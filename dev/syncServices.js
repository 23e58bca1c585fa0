import { createWebDavSyncStore } from "../adapters/webdav/webdavSyncStore";
import { createFakeSyncStore } from "../test/standins/fakeSyncStore";
import { flags } from "./tools/flags";

/** The real store, or the stand-in while the drawer's switch is on. */
export function createSyncServices(services) {
  const webDavStore = createWebDavSyncStore(services);
  const fakeStore = createFakeSyncStore(services, flags);
  const getStore = () => (flags.usesFakeCloud ? fakeStore : webDavStore);
  return { syncStore: new Proxy({}, { get: (_target, name) => getStore()[name] }) };
}
