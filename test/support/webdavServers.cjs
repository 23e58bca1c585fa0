const { spawn } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { v2: webdav } = require("webdav-server");
const { SYNC_LOGIN } = require("../../dev/testLogins.cjs");
const { startHttpServer } = require("./httpServer.cjs");

// Each server listens on a free loopback port, accepts SYNC_LOGIN and serves a new directory.

const CORS_HEADERS = new Map([
  ["Access-Control-Allow-Origin", "*"],
  ["Access-Control-Allow-Methods", "*"],
  ["Access-Control-Allow-Headers", "Authorization, *"]
]);

function createDataDirectory() {
  return fs.mkdtempSync(path.join(os.tmpdir(), "dear-morrow-webdav-"));
}

/** webdav-server from npm. Setting `state.forcedStatus` answers every request with that status. */
async function startNodeWebDavServer() {
  const dataDirectory = createDataDirectory();
  const users = new webdav.SimpleUserManager();
  users.addUser(SYNC_LOGIN.userName, SYNC_LOGIN.password, true);
  const davServer = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(users, "test"),
    rootFileSystem: new webdav.PhysicalFileSystem(dataDirectory)
  });

  const state = { forcedStatus: null, requestCount: 0 };
  const server = await startHttpServer((request, response) => {
    // The preview runs on another origin, so a browser sends a preflight first.
    response.setHeaders(CORS_HEADERS);
    if (request.method === "OPTIONS") return response.writeHead(204).end();
    state.requestCount += 1;
    if (state.forcedStatus) return response.writeHead(state.forcedStatus).end();
    return davServer.executeRequest(request, response);
  });

  function stopServer() {
    server.stopServer();
    fs.rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
  return { url: server.url, dataDirectory, state, stopServer };
}

function waitForUrl(child) {
  return new Promise((resolve, reject) => {
    child.once("error", reject);
    child.once("exit", (exitCode) => reject(new Error(`rclone exited: exitCode=${exitCode}`)));
    child.stderr.on("data", (chunk) => {
      const url = String(chunk).match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
      if (url) resolve(url);
    });
  });
}

async function startRcloneServer() {
  const dataDirectory = createDataDirectory();
  const options = ["--addr", "127.0.0.1:0", "--config", ""];
  const login = ["--user", SYNC_LOGIN.userName, "--pass", SYNC_LOGIN.password];
  const child = spawn("rclone", ["serve", "webdav", dataDirectory, ...options, ...login]);
  const url = await waitForUrl(child);

  async function stopServer() {
    child.kill();
    await once(child, "exit");
    fs.rmSync(dataDirectory, { recursive: true });
  }
  return { url, dataDirectory, stopServer };
}

module.exports = { startNodeWebDavServer, startRcloneServer };
