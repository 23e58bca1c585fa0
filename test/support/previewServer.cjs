const path = require("node:path");
const sirv = require("sirv");
const { startHttpServer } = require("./httpServer.cjs");

/** Serves the output of `npm run build:preview`. The working directory is the project's root. */
function startPreviewServer(directory = "dev/dist") {
  return startHttpServer(sirv(path.resolve(directory), { single: true, etag: true }));
}

module.exports = { startPreviewServer };
