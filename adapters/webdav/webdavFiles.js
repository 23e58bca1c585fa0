import { BATCH_DIRECTORY } from "../../features/sync/sealed/cloudLayout";
import { buildPropfindOptions, parseListing } from "./webdavListing";

const ROOT_DIRECTORY = "DearMorrow";
// Enough for a batch, a photo or a listing of all photos on a slow mobile connection.
const LONG_TIMEOUT = { timeoutMs: 120 * 1000 };
// Some servers answer 409 instead of 404 under a directory that does not exist.
const MISSING_STATUSES = [404, 409];
const FORBIDDEN = 403;
const ALREADY_EXISTS = 405;
// How servers refuse a PUT into a missing directory: 404 or 409, and 403 on older Apache.
const MISSING_PARENT_REASONS = ["notFound", "forbidden"];

/** File operations in the app's directory, through `sendRequest(method, path, options)`. */
export function createWebDavFiles(sendRequest) {
  function sendFileRequest(method, path, options) {
    return sendRequest(method, `${ROOT_DIRECTORY}/${path}`, options);
  }

  function requestIfPresent(method, path, options) {
    return sendFileRequest(method, path, { ...options, toleratedStatuses: MISSING_STATUSES });
  }

  async function listFiles(directory) {
    const options = {
      ...buildPropfindOptions("1"),
      ...(directory !== BATCH_DIRECTORY && LONG_TIMEOUT)
    };
    const bytes = await requestIfPresent("PROPFIND", `${directory}/`, options);
    return bytes ? parseListing(bytes) : [];
  }

  async function createDirectory(directory, toleratedStatuses = [ALREADY_EXISTS]) {
    for (const path of ["", `${directory}/`]) {
      await sendFileRequest("MKCOL", path, { toleratedStatuses });
    }
  }

  // There is no PUT and MOVE: behind a TLS proxy, servers refuse MOVE's https Destination.
  async function writeFile(path, bytes) {
    const headers = { "Content-Type": "application/octet-stream" };
    const options = { ...LONG_TIMEOUT, headers, body: bytes };
    try {
      await sendFileRequest("PUT", path, options);
    } catch (error) {
      if (!MISSING_PARENT_REASONS.includes(error.reason)) throw error;
      // Apache answers 403 when another device creates it at the same moment.
      await createDirectory(path.split("/")[0], [ALREADY_EXISTS, FORBIDDEN]);
      await sendFileRequest("PUT", path, options);
    }
  }

  return {
    listFiles,
    createDirectory,
    readFile: (path) => requestIfPresent("GET", path, LONG_TIMEOUT),
    writeFile,
    deleteFile: (path) => requestIfPresent("DELETE", path),
    deleteDirectory: (directory) => requestIfPresent("DELETE", `${directory}/`, LONG_TIMEOUT)
  };
}
