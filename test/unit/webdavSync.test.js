import { SYNC_LOGIN } from "../../dev/testLogins.cjs";
import { createRange } from "../../utils/collections";
import { getSyncPhase, syncDevices } from "../support/syncDevices";
import { createDeferred, snapshotDiary, writeEntry } from "../support/testRuntime";
import { launchWebDavDevice } from "../support/webdavDevice";
import { startNodeWebDavServer } from "../support/webdavServers.cjs";

const PHOTO = "photo ".repeat(100);
const DIARY = [{ body: "text", deleted: false, photos: [PHOTO] }];

let server;
let phone;
let tablet;

beforeEach(async () => {
  server = await startNodeWebDavServer();
  phone = await launchWebDavDevice(server.url);
  tablet = await launchWebDavDevice(server.url);
  await writeEntry(phone, { body: "text", photoContents: [PHOTO] });
});

afterEach(() => {
  jest.restoreAllMocks();
  server.stopServer();
});

const sendWebPage = (response) =>
  response
    .writeHead(200, { "Content-Type": "text/html" })
    .end("<html>Please sign in to use this network</html>");

/** Leaves every request unanswered, and resolves when the first arrives. */
function hangRequests() {
  const arrival = createDeferred();
  server.state.interceptRequest = () => {
    arrival.resolve();
    return true;
  };
  return arrival.promise;
}

test.each([
  [401, "unauthorized"],
  [403, "forbidden"],
  [413, "tooLarge"],
  [423, "busy"],
  [429, "busy"],
  [503, "busy"],
  [507, "storageFull"]
])("status %i pauses sync as %s", async (status, pauseReason) => {
  server.state.interceptRequest = (_request, response) => response.writeHead(status).end();

  await syncDevices(phone);

  expect(phone.syncEngine.getState()).toMatchObject({ phase: "paused", pauseReason });
});

test("a server that refuses MOVE, as behind a TLS proxy, works", async () => {
  server.state.interceptRequest = (request, response) =>
    request.headers.destination && response.writeHead(502).end();

  await syncDevices(await launchWebDavDevice(server.url), phone, tablet);

  expect(snapshotDiary(tablet)).toEqual(DIARY);
});

test("a server that answers 409 under a missing directory works", async () => {
  const systemFetch = fetch;
  jest.spyOn(global, "fetch").mockImplementation(async (url, init) => {
    const response = await systemFetch(url, init);
    return response.status === 404 ? new Response(null, { status: 409 }) : response;
  });

  await syncDevices(phone, tablet);

  expect(snapshotDiary(tablet)).toEqual(DIARY);
});

describe("a path that is locked while another device writes it", () => {
  /** Answers 423 to the first `method` request for each path, as rclone and Nextcloud can. */
  function lockEachPathOnce(method) {
    const unlockedPaths = new Set();
    server.state.interceptRequest = (request, response) => {
      if (request.method !== method || unlockedPaths.has(request.url)) return false;
      unlockedPaths.add(request.url);
      return response.writeHead(423).end();
    };
  }

  test.each(["MKCOL", "PUT", "GET", "DELETE"])("does not fail a run at %s", async (method) => {
    lockEachPathOnce(method);

    await syncDevices(phone, tablet);

    expect([getSyncPhase(tablet), snapshotDiary(tablet)]).toEqual(["upToDate", DIARY]);
  });

  test("does not fail Connect", async () => {
    lockEachPathOnce("MKCOL");

    const { syncStore } = await launchWebDavDevice(server.url);

    expect(await syncStore.status()).toEqual({ isConfigured: true });
  });
});

// A first sync reads the batch listing, a batch, the photo listing and a photo.
describe.each(createRange(4))("when response %i of a first sync", (responseIndex) => {
  function rewriteResponse(buildResponse) {
    const systemFetch = fetch;
    let responseCount = 0;
    jest.spyOn(global, "fetch").mockImplementation(async (url, init) => {
      const response = await systemFetch(url, init);
      if (init.method === "DELETE" || responseCount++ !== responseIndex) return response;
      return buildResponse(await response.arrayBuffer(), response.status);
    });
  }

  // Like expo/fetch on Android, these resolve although the connection broke.
  const truncateBody = (body, status, headers) =>
    new Response(body.slice(0, body.byteLength * 0.6), { status, headers });

  test.each([
    [
      "is shorter than its Content-Length",
      (body, status) => truncateBody(body, status, { "Content-Length": body.byteLength })
    ],
    ["is cut off without a Content-Length", truncateBody],
    ["is a web page", () => new Response("<html>Please sign in to use this network</html>")]
  ])(
    "%s, sync is not up to date until the next run has the whole diary",
    async (_fault, buildResponse) => {
      await syncDevices(phone);
      rewriteResponse(buildResponse);

      await syncDevices(tablet);
      expect(getSyncPhase(tablet)).not.toBe("upToDate");

      await syncDevices(tablet);
      expect([getSyncPhase(tablet), snapshotDiary(tablet)]).toEqual(["upToDate", DIARY]);
    }
  );
});

test("an upload that a web page answers is not taken as sent", async () => {
  await syncDevices(tablet);
  server.state.interceptRequest = (request, response) =>
    request.method === "PUT" && sendWebPage(response);

  await syncDevices(phone);

  expect(phone.syncEngine.getState().pauseReason).toBe("unexpectedResponse");
});

describe("the account", () => {
  test("is not stored with a wrong password", async () => {
    const login = { ...SYNC_LOGIN, address: server.url, password: `${SYNC_LOGIN.password}x` };

    await expect(phone.syncStore.account.connectAccount(login)).rejects.toThrow("unauthorized");
  });

  test("is connected without uploading a file", () => {
    expect(server.readFiles().size).toBe(0);
  });

  test("is not stored when Connect is abandoned", async () => {
    const { account, status } = phone.syncStore;
    await account.disconnectAccount();
    const controller = new AbortController();
    server.state.interceptRequest = () => controller.abort();

    const connection = account.connectAccount(
      { ...SYNC_LOGIN, address: server.url },
      controller.signal
    );

    await expect(connection).rejects.toThrow("disconnected");
    expect(await status()).toEqual({ isConfigured: false });
  });

  test("makes no request once disconnected", async () => {
    await phone.syncStore.account.disconnectAccount();
    server.state.requestCount = 0;

    await syncDevices(phone);

    expect(server.state.requestCount).toBe(0);
  });

  test("ends a hanging run when it is disconnected", async () => {
    const arrival = hangRequests();
    const run = phone.syncEngine.syncNow();
    await arrival;

    await phone.syncStore.account.disconnectAccount();
    await run;

    expect(getSyncPhase(phone)).toBe("off");
  });

  test("needs only the password after that has changed on the server", async () => {
    const credentials = await phone.secrets.readSecret("syncCredentials");
    await phone.secrets.writeSecret("syncCredentials", {
      ...credentials,
      password: `${SYNC_LOGIN.password}x`
    });
    await syncDevices(phone);

    await phone.syncStore.account.changePassword(SYNC_LOGIN.password);
    await syncDevices(phone, tablet);

    expect(snapshotDiary(tablet)).toEqual(DIARY);
  });
});
