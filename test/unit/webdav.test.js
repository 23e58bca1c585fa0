import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { normalizeAddress } from "../../adapters/webdav/serverAddress";
import { sendRequest } from "../../adapters/webdav/webdavRequest";
import { SYNC_LOGIN } from "../../dev/testLogins.cjs";
import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { createRange } from "../../utils/collections";
import { startHttpServer } from "../support/httpServer.cjs";
import { syncDevices } from "../support/syncDevices";
import { createDeferred, listBodies, writeEntry } from "../support/testRuntime";
import { launchWebDavDevice } from "../support/webdavDevice";
import { startNodeWebDavServer } from "../support/webdavServers.cjs";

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

describe("with a WebDAV server", () => {
  let server;
  let phone;

  beforeEach(async () => {
    server = await startNodeWebDavServer();
    phone = await launchWebDavDevice(server.url);
  });

  afterEach(() => server.stopServer());

  function readServerFiles() {
    return readdirSync(server.dataDirectory, { recursive: true, withFileTypes: true })
      .filter((item) => item.isFile())
      .map((item) => readFileSync(path.join(item.parentPath, item.name)));
  }

  async function countRequests(device) {
    server.state.requestCount = 0;
    await syncDevices(device);
    return server.state.requestCount;
  }

  async function pushEntries(entryCount) {
    for (const index of createRange(entryCount)) {
      await writeEntry(phone, { body: `entry ${index}` });
      await syncDevices(phone);
    }
  }

  test("a wrong password is named", async () => {
    const login = { ...SYNC_LOGIN, address: server.url, password: `${SYNC_LOGIN.password}x` };

    await expect(phone.syncStore.connectAccount(login)).rejects.toThrow("unauthorized");
  });

  test.each([
    [401, "unauthorized"],
    [403, "forbidden"],
    [413, "tooLarge"],
    [429, "busy"],
    [503, "busy"],
    [507, "storageFull"]
  ])("status %i pauses sync as %s", async (forcedStatus, pauseReason) => {
    server.state.forcedStatus = forcedStatus;

    await syncDevices(phone);

    expect(phone.syncEngine.getState()).toMatchObject({ phase: "paused", pauseReason });
  });

  test("no request is made after disconnecting", async () => {
    await phone.syncStore.disconnectAccount();

    expect(await countRequests(phone)).toBe(0);
  });

  test("an idle sync is one request", async () => {
    await pushEntries(1);

    expect(await countRequests(phone)).toBe(1);
  });

  test("every batch is under 1 MB", async () => {
    for (const index of createRange(30))
      await writeEntry(phone, { body: index + "日".repeat(19000) });

    await syncDevices(phone);

    expect(readServerFiles().map((bytes) => bytes.length < 1e6)).toEqual([true, true]);
  });

  test("a purge takes the text and the photo off the server", async () => {
    const { id } = await writeEntry(phone, { body: "secret", photoContents: ["secret photo"] });
    await pushEntries(1);

    await deleteEntry(phone.store, id);
    await purgeEntries(phone.store, [id]);
    await syncDevices(phone);

    expect(readServerFiles().map(String)).toEqual([expect.not.stringContaining("secret")]);
  });

  test("compaction bounds the number of batches and keeps every entry", async () => {
    await pushEntries(30);
    const tablet = await launchWebDavDevice(server.url);

    await syncDevices(tablet);

    expect(readServerFiles()).toHaveLength(6);
    expect(listBodies(tablet)).toHaveLength(30);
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

  test("a bare Nextcloud address is completed", async () => {
    const davPath = `/remote.php/dav/files/${SYNC_LOGIN.userName}/`;
    const listing = `<d:multistatus xmlns:d="DAV:"><d:response><d:href>${davPath}</d:href></d:response></d:multistatus>`;
    const url = await serveRequests((request, response) =>
      response.writeHead(request.url.startsWith(davPath) ? 207 : 405).end(listing)
    );

    const { syncStore } = await launchWebDavDevice(url);

    expect((await syncStore.readAccount()).url).toBe(url + davPath);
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
