const path = require("node:path");
const sirv = require("sirv");
const { startHttpServer } = require("./httpServer.cjs");

/** Serves the output of `npm run build:preview`. The working directory is the project's root. */
function startPreviewServer() {
  return startHttpServer(sirv(path.resolve("dev/dist"), { single: true, etag: true }));
}

module.exports = { startPreviewServer };
