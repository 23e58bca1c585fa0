import { createSealedStore } from "../../features/sync/sealed/sealedStore";
import { createWebDavConnection } from "./webdavConnection";
import { createWebDavFiles } from "./webdavFiles";

/** The encrypted SyncStore on a WebDAV server. */
export function createWebDavSyncStore({ clock, crypto, files, secrets }) {
  const { sendAccountRequest, ...accountCalls } = createWebDavConnection({ secrets });
  const driver = { ...accountCalls, ...createWebDavFiles(sendAccountRequest) };
  return createSealedStore({ clock, crypto, driver, files, secrets });
}
