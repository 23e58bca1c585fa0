import { normalizeAddress } from "../../adapters/webdav/serverAddress";
import { parseListing } from "../../adapters/webdav/webdavListing";
import { sendRequest } from "../../adapters/webdav/webdavRequest";
import { SYNC_LOGIN } from "../../dev/testLogins.cjs";
import { encodeText } from "../../utils/bytes";
import { createRange } from "../../utils/collections";
import { startHttpServer } from "../support/httpServer.cjs";
import { createDeferred } from "../support/testRuntime";
import { launchWebDavDevice } from "../support/webdavDevice";

const LISTING = `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">
  <d:response><d:href>/dav/batches</d:href>
    <d:propstat><d:prop><d:resourcetype><d:collection/></d:resourcetype></d:prop></d:propstat>
    <d:propstat><d:prop><d:getcontentlength/></d:prop></d:propstat>
  </d:response>
  <d:response><d:href>/dav/batches/first</d:href>
    <d:propstat><d:prop><d:getcontentlength>0</d:getcontentlength></d:prop></d:propstat>
  </d:response>
  <d:response><d:href>/dav/batches/second</d:href>
    <d:propstat><d:prop><d:resourcetype/><d:getcontentlength>120</d:getcontentlength></d:prop></d:propstat>
  </d:response>
</d:multistatus>`;

describe("addresses", () => {
  test.each([
    ["cloud.example.com", "https://cloud.example.com/"],
    ["  HTTPS://Cloud.Example.com/dav//  ", "https://cloud.example.com/dav/"],
    ["nas.example.com:5006/My Diary", "https://nas.example.com:5006/My%20Diary/"],
    ["https://nas.example.com/My%20Diary/?view=1", "https://nas.example.com/My%20Diary/"],
    ["http://localhost:8080", "http://localhost:8080/"]
  ])("%j is read as %s", (address, expectedUrl) => {
    expect(normalizeAddress(address)).toBe(expectedUrl);
  });

  test.each([
    ["http://nas.example.com", "insecureAddress"],
    ["http://127.0.0.1.example.com", "insecureAddress"],
    ["ftp://nas.example.com", "invalidAddress"],
    ["my cloud", "invalidAddress"]
  ])("%j is rejected as %s", (address, reason) => {
    expect(() => normalizeAddress(address)).toThrow(reason);
  });
});

describe("a listing", () => {
  const parseText = (text) => parseListing(encodeText(text));

  test.each([
    ["with a namespace prefix", LISTING],
    ["without one", LISTING.replace(/\bd:|:d\b/g, "")]
  ])("%s gives each file's name and size, but not the directory", async (_style, text) => {
    expect(await parseText(text)).toEqual([
      { name: "first", byteCount: 0 },
      { name: "second", byteCount: 120 }
    ]);
  });

  test("that is cut off at any byte is refused", async () => {
    for (const length of createRange(LISTING.length)) {
      await expect(parseText(LISTING.slice(0, length))).rejects.toThrow("Sync failed");
    }
  });

  test("that ends in the server's error message is refused", async () => {
    await expect(parseText(`${LISTING}Internal Server Error`)).rejects.toThrow("unreachable");
  });
});

describe("with another kind of server", () => {
  const servers = [];

  async function serveRequests(handleRequest) {
    servers.push(await startHttpServer(handleRequest));
    return servers.at(-1).url;
  }

  afterEach(() => {
    jest.useRealTimers();
    servers.splice(0).forEach((server) => server.stopServer());
  });

  test("a redirect is not followed", async () => {
    const handleRedirectedRequest = jest.fn((_request, response) => response.end());
    const location = await serveRequests(handleRedirectedRequest);
    const url = await serveRequests((_request, response) =>
      response.writeHead(307, { location }).end()
    );

    await expect(launchWebDavDevice(url)).rejects.toThrow("redirected");

    expect(handleRedirectedRequest).not.toHaveBeenCalled();
  });

  test("a web page is not taken for a directory", async () => {
    const url = await serveRequests((_request, response) => response.end("<html>Sign in</html>"));

    await expect(launchWebDavDevice(url)).rejects.toThrow("unexpectedResponse");
  });

  test.each([
    ["the user's id", `/remote.php/dav/files/${SYNC_LOGIN.userName}/`],
    ["an email address or an LDAP name", "/remote.php/webdav/"]
  ])("a bare Nextcloud address is completed when the login is %s", async (_login, davPath) => {
    const url = await serveRequests((request, response) => {
      if (request.url === "/") return response.writeHead(405).end();
      if (!request.url.startsWith(davPath)) return response.writeHead(404).end();
      return request.method === "PROPFIND"
        ? response.writeHead(207).end(LISTING)
        : response.writeHead(201).end();
    });

    const { syncStore } = await launchWebDavDevice(url);

    expect((await syncStore.account.readAccount()).url).toBe(url + davPath);
  });

  test.each([
    ['Digest realm="Basic plan", nonce="1"', "unsupportedLogin"],
    ['Digest realm="nas", nonce="1", Basic realm="nas"', "unauthorized"],
    ['basic realm="nas"', "unauthorized"]
  ])("the challenge %j is reported as %s", async (challenge, reason) => {
    const url = await serveRequests((_request, response) =>
      response.writeHead(401, { "WWW-Authenticate": challenge }).end()
    );

    await expect(launchWebDavDevice(url)).rejects.toThrow(reason);
  });

  test("a body that expo/fetch on Android resolves cut off is a lost connection", async () => {
    const response = new Response("30%", { headers: { "Content-Length": "10" } });
    jest.spyOn(global, "fetch").mockResolvedValueOnce(response);

    const request = sendRequest({ ...SYNC_LOGIN, url: await serveRequests() }, "GET", "/photo");

    await expect(request).rejects.toThrow("unreachable");
  });

  test("a request without an answer times out", async () => {
    const arrival = createDeferred();
    const url = await serveRequests(arrival.resolve);
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    const outcome = sendRequest({ ...SYNC_LOGIN, url }, "PROPFIND", "/").catch(
      (error) => error.reason
    );
    await arrival.promise;

    jest.advanceTimersByTime(30000);

    expect(await outcome).toBe("unreachable");
  });
});
