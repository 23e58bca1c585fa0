import WebDavSetup from "../adapters/webdav/WebDavSetup";
import { createWebDavSyncStore } from "../adapters/webdav/webdavSyncStore";
import { createFakeSyncStore } from "../test/standins/fakeSyncStore";
import { flags } from "./tools/flags";

function SyncSetup(props) {
  return flags.usesFakeCloud ? null : <WebDavSetup {...props} />;
}

/** The real store and its form, or the stand-in while the drawer's switch is on. */
export function createSyncServices(services) {
  const webDavStore = createWebDavSyncStore(services);
  const fakeStore = createFakeSyncStore(services, flags);
  const getStore = () => (flags.usesFakeCloud ? fakeStore : webDavStore);
  return {
    SyncSetup,
    syncStore: {
      ...webDavStore,
      status: () => getStore().status(),
      pull: (sinceToken) => getStore().pull(sinceToken),
      push: (records, files) => getStore().push(records, files)
    }
  };
}
