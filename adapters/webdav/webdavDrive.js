import { XMLParser } from "fast-xml-parser";
import { SyncError } from "../../features/sync/syncStore";
import { decodeText } from "../../utils/bytes";
import { sendRequest } from "./webdavRequest";

const ROOT_DIRECTORY = "DearMorrow";
const NOT_FOUND = 404;
const ALREADY_EXISTS = 405;
const PROPFIND_BODY =
  '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><getcontentlength/></prop></propfind>';

const XML_OPTIONS = {
  removeNSPrefix: true,
  parseTagValue: false,
  // The app's own file names hold no entities.
  processEntities: false,
  isArray: (tagName) => ["response", "propstat"].includes(tagName)
};

function parseListing(bytes) {
  try {
    const { multistatus } = new XMLParser(XML_OPTIONS).parse(decodeText(bytes));
    return multistatus.response.map(({ href, propstat = [] }) => ({
      name: href.split("/").pop(),
      byteCount: Number(propstat.map(({ prop }) => prop?.getcontentlength).find(Boolean) ?? 0)
    }));
  } catch {
    // A sign-in page must not be mistaken for an empty directory.
    throw new SyncError("unexpectedResponse");
  }
}

async function readListing(account, path, { depth, toleratedStatuses }) {
  const headers = { Depth: depth, "Content-Type": "application/xml" };
  const options = { headers, body: PROPFIND_BODY, toleratedStatuses };
  const bytes = await sendRequest(account, "PROPFIND", path, options);
  return bytes && parseListing(bytes);
}

/** Rejects with SyncError unless `account.url` is a WebDAV directory that accepts the login. */
export function checkDirectory(account) {
  return readListing(account, "", { depth: "0" });
}

/**
 * File operations in the app's directory on the server. `getAccount` returns
 * `{ url, userName, password }`; it is called for each request, so disconnecting stops a run.
 */
export function createWebDavDrive(getAccount) {
  const getFullPath = (path) => `${ROOT_DIRECTORY}/${path}`;

  async function sendFileRequest(method, path, options) {
    return sendRequest(getAccount(), method, getFullPath(path), options);
  }

  function requestIfPresent(method, path) {
    return sendFileRequest(method, path, { toleratedStatuses: [NOT_FOUND] });
  }

  /** Resolves to `{ name, byteCount }` items, or to null when `directory` does not exist. */
  async function listFiles(directory) {
    const options = { depth: "1", toleratedStatuses: [NOT_FOUND] };
    return readListing(getAccount(), getFullPath(`${directory}/`), options);
  }

  async function createDirectory(directory) {
    for (const path of ["", `${directory}/`]) {
      await sendFileRequest("MKCOL", path, { toleratedStatuses: [ALREADY_EXISTS] });
    }
  }

  async function moveFile(sourcePath, path) {
    const headers = { Destination: getAccount().url + getFullPath(path), Overwrite: "T" };
    await sendFileRequest("MOVE", sourcePath, { headers });
  }

  function writeFile(path, bytes) {
    const headers = { "Content-Type": "application/octet-stream" };
    return sendFileRequest("PUT", path, { headers, body: bytes });
  }

  return {
    listFiles,
    createDirectory,
    hasFile: async (path) => (await requestIfPresent("HEAD", path)) !== null,
    readFile: (path) => requestIfPresent("GET", path),
    writeFile,
    moveFile,
    deleteFile: (path) => requestIfPresent("DELETE", path)
  };
}
