const { once } = require("node:events");
const http = require("node:http");
const path = require("node:path");
const sirv = require("sirv");

const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dev/dist");

/** Serves the output of `npm run build:preview` on a free loopback port. */
async function startPreviewServer() {
  const server = http.createServer(sirv(PREVIEW_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer() {
      server.closeAllConnections();
      server.close();
    }
  };
}

module.exports = { startPreviewServer };
