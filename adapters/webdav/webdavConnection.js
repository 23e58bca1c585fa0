import { SECRET_NAMES } from "../../constants/secrets";
import { BATCH_DIRECTORY } from "../../features/sync/sealed/cloudLayout";
import { SyncError } from "../../features/sync/syncStore";
import { listCandidateUrls } from "./serverAddress";
import { createWebDavFiles } from "./webdavFiles";
import { buildPropfindOptions, parseListing } from "./webdavListing";
import { sendRequest } from "./webdavRequest";

// The server answered, but not as this user's WebDAV directory.
const WRONG_PATH_REASONS = ["notFound", "forbidden", "redirected", "unexpectedResponse"];

/** Rejects with SyncError unless `account.url` is a WebDAV directory that accepts the login. */
async function checkDirectory(account, signal) {
  const options = { ...buildPropfindOptions("0"), signal };
  await parseListing(await sendRequest(account, "PROPFIND", "", options));
}

async function findAccount({ address, userName, password }, signal) {
  const errors = [];
  for (const url of listCandidateUrls(address, userName)) {
    const account = { url, userName, password };
    try {
      await checkDirectory(account, signal);
      return account;
    } catch (error) {
      if (!WRONG_PATH_REASONS.includes(error.reason)) throw error;
      errors.push(error);
    }
  }
  throw errors[0];
}

/** The account in secure storage, and requests in its name. Aborting a `signal` stores nothing. */
export function createWebDavConnection({ secrets }) {
  let disconnectController = new AbortController();

  const readCredentials = () => secrets.readSecret(SECRET_NAMES.syncCredentials);
  const writeCredentials = (account) => secrets.writeSecret(SECRET_NAMES.syncCredentials, account);

  async function requireCredentials() {
    const account = await readCredentials();
    if (!account) throw new SyncError("disconnected");
    return account;
  }

  async function readAccount() {
    const account = await readCredentials();
    return account && { url: account.url, userName: account.userName };
  }

  async function sendAccountRequest(method, path, options) {
    const { signal } = disconnectController;
    return sendRequest(await requireCredentials(), method, path, { ...options, signal });
  }

  /** Checks `{ address, userName, password }` against the server, then stores it. */
  async function connectAccount(login, signal) {
    const account = await findAccount({ ...login, userName: login.userName.trim() }, signal);
    const files = createWebDavFiles((method, path, options) =>
      sendRequest(account, method, path, { ...options, signal })
    );
    // Shows that the user may write there, without uploading a file.
    await files.createDirectory(BATCH_DIRECTORY);
    await writeCredentials(account);
  }

  async function changePassword(password, signal) {
    const account = { ...(await requireCredentials()), password };
    await checkDirectory(account, signal);
    await writeCredentials({ ...(await requireCredentials()), password });
  }

  /** Also ends the requests that are under way. */
  async function disconnectAccount() {
    await secrets.deleteSecret(SECRET_NAMES.syncCredentials);
    disconnectController.abort();
    disconnectController = new AbortController();
  }

  return { readAccount, sendAccountRequest, connectAccount, changePassword, disconnectAccount };
}
