import { SECRET_NAMES } from "../../constants/secrets";
import { SyncError } from "../../features/sync/syncStore";
import { createBatchStore } from "./batchStore";
import { createRemoteLayout } from "./remoteLayout";
import { listCandidateUrls } from "./serverAddress";
import { checkDirectory, createWebDavDrive } from "./webdavDrive";

// The server answered, but not as a WebDAV directory.
const WRONG_PATH_REASONS = ["notFound", "redirected", "unexpectedResponse"];

async function findAccount({ address, userName, password }) {
  const errors = [];
  for (const url of listCandidateUrls(address, userName)) {
    const account = { url, userName, password };
    try {
      await checkDirectory(account);
      return account;
    } catch (error) {
      if (!WRONG_PATH_REASONS.includes(error.reason)) throw error;
      errors.push(error);
    }
  }
  throw errors[0];
}

/** The SyncStore on a WebDAV server, plus the account calls that WebDavSetup uses. */
export function createWebDavSyncStore(services) {
  const { secrets } = services;
  // The account of the current run: it is read by `pull` and cleared by disconnecting.
  let activeAccount = null;

  const readAccount = () => secrets.readSecret(SECRET_NAMES.syncCredentials);
  const createLayout = (getAccount) => createRemoteLayout(createWebDavDrive(getAccount), services);

  function getActiveAccount() {
    if (!activeAccount) throw new SyncError("unreachable");
    return activeAccount;
  }

  const batchStore = createBatchStore(createLayout(getActiveAccount));

  async function getStatus() {
    return { isConfigured: (await readAccount()) !== null };
  }

  async function pullChanges(sinceToken) {
    activeAccount = await readAccount();
    return batchStore.pull(sinceToken);
  }

  /** Checks `{ address, userName, password }` against the server, then stores it. */
  async function connectAccount(login) {
    const account = await findAccount({ ...login, userName: login.userName.trim() });
    await createLayout(() => account).checkWriteAccess();
    await secrets.writeSecret(SECRET_NAMES.syncCredentials, account);
  }

  async function disconnectAccount() {
    await secrets.deleteSecret(SECRET_NAMES.syncCredentials);
    activeAccount = null;
  }

  return {
    status: getStatus,
    pull: pullChanges,
    push: batchStore.push,
    readAccount,
    connectAccount,
    disconnectAccount
  };
}
