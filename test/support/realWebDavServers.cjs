const { execFileSync, spawn } = require("node:child_process");
const { createHash } = require("node:crypto");
const { once } = require("node:events");
const fs = require("node:fs");
const net = require("node:net");
const path = require("node:path");
const { setTimeout: delay } = require("node:timers/promises");
const { SYNC_LOGIN } = require("../../dev/testLogins.cjs");
const { createDataDirectory } = require("./webdavServers.cjs");

// Debian's servers, which .ci/run installs. Each runs as one process on a free loopback port, with
// its own configuration in a new directory.

const APACHE_MODULES = [
  "mpm_event",
  "authn_core",
  "authn_file",
  "authz_core",
  "authz_user",
  "auth_basic",
  "dav",
  "dav_fs"
];
const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 1200;

// Below the ephemeral range, so no other test's socket takes a port before its server starts.
let nextPort = 20000 + (process.pid % 100) * 100;

async function isPortFree(port) {
  const server = net.createServer();
  try {
    await once(server.listen(port, "127.0.0.1"), "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return false;
    throw error;
  }
  await once(server.close(), "close");
  return true;
}

async function findFreePort() {
  const port = nextPort++;
  return (await isPortFree(port)) ? port : findFreePort();
}

function isListening(port) {
  const socket = net.connect(port, "127.0.0.1");
  return once(socket, "connect")
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy());
}

/** Resolves, once `port` accepts connections, to a function that stops the process. */
async function startProcess({ command, args, port, directory }) {
  // Detached, because Apache signals its whole process group when it stops.
  const child = spawn(command, args, { detached: true, stdio: ["ignore", "ignore", "pipe"] });
  await once(child, "spawn");
  const exit = once(child, "exit");
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput += chunk));

  async function stopProcess() {
    child.kill("SIGKILL");
    await exit;
    fs.rmSync(directory, { recursive: true });
  }

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && child.exitCode === null; pollCount += 1) {
    if (await isListening(port)) return stopProcess;
    await delay(POLL_INTERVAL_MS);
  }
  await stopProcess();
  throw new Error(`Server did not start: command=${command}, stderr=${errorOutput}`);
}

function writeConfigFile(directory, fileName, text) {
  const filePath = path.join(directory, fileName);
  fs.writeFileSync(filePath, text);
  return filePath;
}

async function startRcloneServer() {
  const directory = createDataDirectory();
  const port = await findFreePort();
  const login = ["--user", SYNC_LOGIN.userName, "--pass", SYNC_LOGIN.password];
  const args = [
    "serve",
    "webdav",
    directory,
    "--addr",
    `127.0.0.1:${port}`,
    "--config",
    "",
    ...login
  ];
  const stopServer = await startProcess({ command: "rclone", args, port, directory });
  return { url: `http://127.0.0.1:${port}`, stopServer };
}

async function startApacheServer() {
  const directory = createDataDirectory();
  const port = await findFreePort();
  // When root starts it, Apache serves as www-data.
  fs.mkdirSync(path.join(directory, "data"));
  for (const name of ["", "data"]) fs.chmodSync(path.join(directory, name), 0o777);
  const passwordHash = createHash("sha1").update(SYNC_LOGIN.password).digest("base64");
  writeConfigFile(directory, "users", `${SYNC_LOGIN.userName}:{SHA}${passwordHash}\n`);
  const loadModule = (name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`;
  const configPath = writeConfigFile(
    directory,
    "httpd.conf",
    `${APACHE_MODULES.map(loadModule).join("\n")}
    ServerRoot ${directory}
    ServerName 127.0.0.1
    Listen 127.0.0.1:${port}
    User www-data
    Group www-data
    PidFile httpd.pid
    ErrorLog error.log
    DavLockDB locks
    DocumentRoot ${directory}/data
    <Directory ${directory}/data>
      Dav On
      AuthType Basic
      AuthName test
      AuthUserFile users
      Require valid-user
    </Directory>
    `
  );
  const args = ["-X", "-f", configPath];
  const stopServer = await startProcess({ command: "/usr/sbin/apache2", args, port, directory });
  return { url: `http://127.0.0.1:${port}`, stopServer };
}

function createCertificate(directory) {
  const options =
    "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=test " +
    "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem";
  execFileSync("openssl", options.split(" "), { cwd: directory, stdio: "ignore" });
  return fs.readFileSync(path.join(directory, "certificate.pem"), "utf8");
}

/** nginx with its default limits as a TLS reverse proxy. A client must trust `certificate`. */
async function startBehindNginx(startUpstream) {
  const upstream = await startUpstream();
  const directory = createDataDirectory();
  const port = await findFreePort();
  const certificate = createCertificate(directory);
  const tempPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${directory}/${name};`
  );
  const configPath = writeConfigFile(
    directory,
    "nginx.conf",
    `daemon off;
    master_process off;
    pid ${directory}/nginx.pid;
    events {}
    http {
      access_log off;
      ${tempPaths.join("\n")}
      server {
        listen 127.0.0.1:${port} ssl;
        ssl_certificate certificate.pem;
        ssl_certificate_key key.pem;
        location / {
          proxy_pass ${upstream.url};
          proxy_set_header Host $http_host;
        }
      }
    }
    `
  );
  const args = ["-e", "stderr", "-c", configPath];
  const stopProxy = await startProcess({ command: "/usr/sbin/nginx", args, port, directory }).catch(
    async (error) => {
      await upstream.stopServer();
      throw error;
    }
  );
  const stopServer = () => Promise.all([stopProxy(), upstream.stopServer()]);
  return { url: `https://127.0.0.1:${port}`, certificate, stopServer };
}

module.exports = { startApacheServer, startBehindNginx, startRcloneServer };
