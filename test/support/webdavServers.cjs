const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { v2: webdav } = require("webdav-server");
const { SYNC_LOGIN } = require("../../dev/testLogins.cjs");
const { startHttpServer } = require("./httpServer.cjs");

const CORS_HEADERS = new Map([
  ["Access-Control-Allow-Origin", "*"],
  ["Access-Control-Allow-Methods", "*"],
  ["Access-Control-Allow-Headers", "Authorization, *"]
]);

function createDataDirectory() {
  return fs.mkdtempSync(path.join(os.tmpdir(), "dear-morrow-webdav-"));
}

/**
 * webdav-server from npm, on a free loopback port. It accepts SYNC_LOGIN and serves a new directory.
 * `state.interceptRequest(request, response)` returns a truthy value to answer in its place.
 */
async function startNodeWebDavServer() {
  const dataDirectory = createDataDirectory();
  const users = new webdav.SimpleUserManager();
  users.addUser(SYNC_LOGIN.userName, SYNC_LOGIN.password, true);
  const davServer = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(users, "test"),
    rootFileSystem: new webdav.PhysicalFileSystem(dataDirectory)
  });

  const state = { interceptRequest: null, requestCount: 0 };
  const server = await startHttpServer((request, response) => {
    // The preview runs on another origin, so a browser sends a preflight first.
    response.setHeaders(CORS_HEADERS);
    if (request.method === "OPTIONS") return response.writeHead(204).end();
    state.requestCount += 1;
    if (state.interceptRequest?.(request, response)) return undefined;
    return davServer.executeRequest(request, response);
  });

  function stopServer() {
    server.stopServer();
    fs.rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  /** A Map from each file's path under the data directory to its bytes. */
  function readFiles() {
    const paths = fs
      .readdirSync(dataDirectory, { recursive: true })
      .filter((name) => fs.statSync(path.join(dataDirectory, name)).isFile());
    return new Map(paths.map((name) => [name, fs.readFileSync(path.join(dataDirectory, name))]));
  }

  return { url: server.url, dataDirectory, state, readFiles, stopServer };
}

module.exports = { createDataDirectory, startNodeWebDavServer };
