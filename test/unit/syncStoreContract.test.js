import { Agent } from "undici";
import { buildRecordSet } from "../../features/store/records";
import { createRange } from "../../utils/collections";
import { createFakeServices } from "../support/fakeServices";
import {
  startApacheServer,
  startBehindNginx,
  startRcloneServer
} from "../support/realWebDavServers.cjs";
import { connectBatchStore } from "../support/syncDevices";
import { launchRuntime, writeEntry } from "../support/testRuntime";
import { launchWebDavDevice } from "../support/webdavDevice";
import { startNodeWebDavServer } from "../support/webdavServers.cjs";

const NO_RECORDS = buildRecordSet(() => []);
const PHOTO_BYTES = Uint8Array.from(createRange(256));

async function startFakeCloud() {
  const cloud = new Map();
  return { connectDevice: () => connectBatchStore(createFakeServices(), cloud), stopServer() {} };
}

function trustCertificate(certificate) {
  const dispatcher = new Agent({ connect: { ca: certificate } });
  const systemFetch = fetch;
  jest
    .spyOn(global, "fetch")
    .mockImplementation((url, init) => systemFetch(url, { ...init, dispatcher }));
}

function defineWebDavCloud(startServer) {
  return async () => {
    const { url, certificate, stopServer } = await startServer();
    if (certificate) trustCertificate(certificate);
    return { connectDevice: () => launchWebDavDevice(url), stopServer };
  };
}

const REAL_SERVER_CLOUDS = [
  ["rclone", defineWebDavCloud(startRcloneServer)],
  ["Apache", defineWebDavCloud(startApacheServer)],
  ["rclone behind nginx with TLS", defineWebDavCloud(() => startBehindNginx(startRcloneServer))],
  ["Apache behind nginx with TLS", defineWebDavCloud(() => startBehindNginx(startApacheServer))]
];

const CLOUDS = [
  ["the stand-in", startFakeCloud],
  ["webdav-server", defineWebDavCloud(startNodeWebDavServer)],
  ...(process.env.TEST_WITH_REAL_SERVERS ? REAL_SERVER_CLOUDS : [])
];

async function createChange(fieldsList = [{ body: "Café 🌙", photoContents: ["a"] }]) {
  const runtime = await launchRuntime();
  for (const fields of fieldsList) await writeEntry(runtime, fields);
  const records = runtime.store.collectUnsentRecords();
  const files = records.photos.map(({ fileName }) => ({ fileName, bytes: PHOTO_BYTES }));
  return { records, files };
}

async function pushChange(syncStore, fieldsList) {
  const change = await createChange(fieldsList);
  const { token } = await syncStore.pull(null);
  return { ...change, token: await syncStore.push(change.records, change.files, token) };
}

describe.each(CLOUDS)("the SyncStore contract on %s", (_name, startCloud) => {
  let cloud;
  let sender;
  let receiver;

  beforeEach(async () => {
    cloud = await startCloud();
    sender = (await cloud.connectDevice()).syncStore;
    receiver = (await cloud.connectDevice()).syncStore;
  });

  afterEach(() => {
    jest.restoreAllMocks();
    return cloud.stopServer();
  });

  test("a connected store is configured", async () => {
    expect(await sender.status()).toEqual({ isConfigured: true });
  });

  test("the first pull of a new store is an empty snapshot", async () => {
    expect(await receiver.pull(null)).toMatchObject({ records: NO_RECORDS, isSnapshot: true });
  });

  test("a pull returns only what was pushed since its token", async () => {
    await pushChange(sender);
    const { token } = await receiver.pull(null);

    const { records } = await pushChange(sender);

    expect(await receiver.pull(token)).toEqual(
      expect.objectContaining({ records, isSnapshot: false })
    );
  });

  test("a push's token covers the pushed records", async () => {
    const { token } = await pushChange(sender);

    expect((await sender.pull(token)).records).toEqual(NO_RECORDS);
  });

  test("a pushed file is listed with its size and read byte for byte", async () => {
    const [{ fileName }] = (await pushChange(sender)).files;

    const { files } = await receiver.pull(null);

    expect(await files.listByteCounts([fileName, "other.jpg"])).toEqual(new Map([[fileName, 256]]));
    expect(await files.readFile(fileName)).toEqual(PHOTO_BYTES);
  });

  test("a missing file reads as null", async () => {
    const { files } = await receiver.pull(null);

    expect(await files.readFile("missing.jpg")).toBeNull();
  });

  test("a file pushed without bytes is removed", async () => {
    const { files, token } = await pushChange(sender);
    const [{ fileName }] = files;

    await (await sender.pull(token)).files.deleteFile(fileName);

    expect(await (await receiver.pull(null)).files.readFile(fileName)).toBeNull();
  });

  test("simultaneous pushes both arrive", async () => {
    await sender.pull(null);

    await Promise.all([pushChange(sender), pushChange(receiver)]);

    expect((await receiver.pull(null)).records.entries).toHaveLength(2);
  });

  test("a push of more than 1 MB arrives whole", async () => {
    await pushChange(
      sender,
      createRange(30).map(() => ({ body: "日".repeat(20000) }))
    );

    expect((await receiver.pull(null)).records.entries).toHaveLength(30);
  });

  test("a token from another store gives a snapshot", async () => {
    const { records } = await pushChange(sender);

    expect(await receiver.pull(["unknown.json"])).toEqual(
      expect.objectContaining({ records, isSnapshot: true })
    );
  });

  test("a new copy removes the files of the old one", async () => {
    const [{ fileName }] = (await pushChange(sender)).files;
    const oldFiles = (await sender.pull(null)).files;

    await receiver.diaryKey.startNewCopy(await receiver.diaryKey.proposeKey());
    await pushChange(receiver);

    expect(await oldFiles.readFile(fileName)).toBeNull();
  });
});
