const { once } = require("node:events");
const http = require("node:http");

/** Serves `handleRequest` on a free loopback port. */
async function startHttpServer(handleRequest) {
  const server = http.createServer(handleRequest);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer() {
      server.closeAllConnections();
      server.close();
    }
  };
}

module.exports = { startHttpServer };
