import { DIARY_KEY } from "../../dev/testLogins.cjs";
import { createDiaryKey } from "../../features/sync/diaryKey";
import { SyncError } from "../../features/sync/syncStore";
import { decodeText } from "../../utils/bytes";
import { createSeededCrypto } from "../standins/seededCrypto";
import {
  getSyncPhase,
  keepNewKey,
  launchSyncDevice,
  recordRequests,
  syncDevices
} from "../support/syncDevices";
import {
  BODY,
  buildLateBatch,
  createPlainCloud,
  LATE_BATCH_PATH,
  MARKER_PATH,
  PLAIN_BATCH,
  PLAIN_PHOTOS
} from "../support/syncVersion1Cloud";
import { listBodies } from "../support/testRuntime";

let cloud;
beforeEach(() => {
  cloud = createPlainCloud();
});

const launchWithoutKey = () => launchSyncDevice(cloud, { cloudAsksForKey: true });
const listPlainPaths = () =>
  [...cloud.keys()].filter((name) => /\.(json|jpg)$|upload-/.test(name) && name !== MARKER_PATH);

async function launchWithKey(diaryKey) {
  const device = await launchWithoutKey();
  await device.syncStore.diaryKey.enterKey(diaryKey);
  await syncDevices(device);
  return device;
}

async function expectWholeSealedCloud(diaryKey = DIARY_KEY) {
  expect(listPlainPaths()).toEqual([]);
  const device = await launchWithKey(diaryKey);
  expect(listBodies(device)).toEqual([BODY]);
  for (const [name, bytes] of PLAIN_PHOTOS) {
    expect(Buffer.compare(device.disk.contents.get(name), bytes)).toBe(0);
  }
}

/** Runs `finishUpgrade(device)` after an outage at each request of an upgrade in turn. */
async function interruptAtEachRequest(finishUpgrade) {
  for (let requestsUntilOutage = 0; requestsUntilOutage < 100; requestsUntilOutage += 1) {
    cloud = createPlainCloud();
    const device = await launchSyncDevice(cloud, { requestsUntilOutage });
    if (getSyncPhase(device) === "upToDate") return expect(requestsUntilOutage).toBeGreaterThan(15);
    device.flags.requestsUntilOutage = Infinity;
    await finishUpgrade(device);
  }
  throw new Error("The upgrade did not finish within 100 requests");
}

test("a version 1 cloud waits, untouched, for the key step", async () => {
  const device = await launchWithoutKey();

  expect(device.syncEngine.getState()).toMatchObject({
    phase: "needsKey",
    keyStep: "upgradeKeyNeeded"
  });
  expect(cloud).toEqual(createPlainCloud());
});

test("an upgrade leaves no word, name, date, id or JPEG header on the server", async () => {
  cloud.set("batches/upload-1799000000000-11111111-1111-4111-8111-111111111111", PLAIN_BATCH[1]);
  const strings = decodeText(PLAIN_BATCH[1]).match(/(?<=:")[^"\\]{6,}/g);

  await launchSyncDevice(cloud);

  const content = Buffer.concat([Buffer.from([...cloud.keys()].join()), ...cloud.values()]);
  const forbiddenValues = [...strings, "1799000000000", PLAIN_PHOTOS[0][1].slice(0, 4)];
  expect(strings).toEqual(expect.arrayContaining(["Tea at the café 🌙", "2027-01-04"]));
  expect(forbiddenValues.filter((forbiddenValue) => content.includes(forbiddenValue))).toEqual([]);
});

test("the first write is a batch that 1.0.0 reads as a newer format", async () => {
  const device = await launchWithoutKey();
  await keepNewKey(device);
  const requests = recordRequests(device);

  await syncDevices(device);

  const firstWrite = requests.find(({ method }) => method === "PUT");
  // The name pattern and the comparison of 1.0.0.
  expect(firstWrite.path).toMatch(/^batches\/[0-9a-f-]{36}\.json$/);
  expect(JSON.parse(decodeText(firstWrite.bytes)).formatVersion).toBeGreaterThan(1);
});

test("that batch is written again when it is lost", async () => {
  const device = await launchSyncDevice(cloud);
  cloud.delete(MARKER_PATH);

  await syncDevices(device);

  expect(cloud.has(MARKER_PATH)).toBe(true);
});

describe("an upgrade that is interrupted at any request", () => {
  test("is finished by the same device", () =>
    interruptAtEachRequest(async (device) => {
      await syncDevices(device);

      await expectWholeSealedCloud();
    }));

  test("is finished by another device when the first is gone", () =>
    interruptAtEachRequest(async () => {
      const device = await launchWithKey(DIARY_KEY);
      const hasNoCopyYet = device.syncEngine.getState().keyStep === "upgradeKeyNeeded";
      const diaryKey = hasNoCopyYet ? await keepNewKey(device) : DIARY_KEY;
      await syncDevices(device);

      await expectWholeSealedCloud(diaryKey);
    }));
});

test("two devices that upgrade at once with their own keys leave one whole copy", async () => {
  for (let requestOffset = 0; requestOffset < 30; requestOffset += 1) {
    cloud = createPlainCloud();
    const devices = [await launchWithoutKey(), await launchWithoutKey()];
    const diaryKeys = [await keepNewKey(devices[0]), await keepNewKey(devices[1])];
    // Both list the cloud before either writes. The second then waits for `requestOffset` requests.
    let requestCount = 0;
    const offsetReached = new Promise((resolve) => {
      devices[0].flags.onCloudRequest = () => requestCount++ === requestOffset && resolve();
    });
    const firstRun = syncDevices(devices[0]);
    devices[1].flags.onCloudRequest = ({ method }) =>
      method === "PUT" && Promise.race([offsetReached, firstRun]);
    await Promise.all([firstRun, syncDevices(devices[1])]);
    await syncDevices(...devices);

    const phases = devices.map(getSyncPhase);
    expect([...phases].sort()).toEqual(["needsKey", "upToDate"]);
    await expectWholeSealedCloud(diaryKeys[phases.indexOf("upToDate")]);
  }
});

describe.each([
  ["batch", (path) => path.includes(".batch.")],
  ["photo", (path) => !path.startsWith("batches/")]
])("when another device finishes the upgrade during the upload of a %s", (_kind, isUploadPath) => {
  /** Calls `injectFault(device, path)` once the plain copy is deleted, just before that upload. */
  async function runOverlappingUpgrades(injectFault) {
    const device = await launchWithoutKey();
    await device.syncStore.diaryKey.startFirstCopy(DIARY_KEY);
    device.flags.onCloudRequest = async ({ method, path }) => {
      if (method !== "PUT" || !isUploadPath(path)) return;
      device.flags.onCloudRequest = null;
      await launchWithKey(DIARY_KEY);
      injectFault(device, path);
    };
    await syncDevices(device);
    return device;
  }

  test("a cut-off upload is sent again", async () => {
    const device = await runOverlappingUpgrades(({ flags }) => (flags.requestsUntilOutage = 0));
    device.flags.requestsUntilOutage = Infinity;

    await syncDevices(device);

    await expectWholeSealedCloud();
  });

  test("a failed read-back does not remove the file", async () => {
    await runOverlappingUpgrades(({ flags }, path) => {
      flags.onCloudRequest = () => (flags.cloudLostPaths = new Set([path]));
    });

    await expectWholeSealedCloud();
  });
});

test("a cut-off upload does not hold back sync with a later key", async () => {
  const device = await launchWithoutKey();
  await device.syncStore.diaryKey.startFirstCopy(DIARY_KEY);
  device.flags.onCloudRequest = ({ method, path }) => {
    if (method === "PUT" && path.includes(".batch.")) device.flags.requestsUntilOutage = 0;
  };
  await syncDevices(device);
  Object.assign(device.flags, { onCloudRequest: null, requestsUntilOutage: Infinity });

  await device.syncStore.diaryKey.startNewCopy(await device.syncStore.diaryKey.proposeKey());
  await syncDevices(device);

  expect(getSyncPhase(device)).toBe("upToDate");
});

test.each([0, 1])(
  "a finished upgrade (key %i) wins over another key's unfinished one",
  async (index) => {
    const diaryKeys = [DIARY_KEY, await createDiaryKey(createSeededCrypto("rival"))];
    async function runUpgrade(diaryKey, requestsUntilOutage) {
      cloud = createPlainCloud();
      const device = await launchWithoutKey();
      await device.syncStore.diaryKey.startFirstCopy(diaryKey);
      device.flags.requestsUntilOutage = requestsUntilOutage;
      await syncDevices(device);
    }
    await runUpgrade(diaryKeys[1 - index], 10);
    const otherDeviceFiles = [...cloud];

    await runUpgrade(diaryKeys[index], Infinity);
    cloud = new Map([...otherDeviceFiles, ...cloud]);

    expect(listBodies(await launchWithKey(diaryKeys[index]))).toEqual([BODY]);
  }
);

describe("the plain copy is kept", () => {
  const expectedPaths = [...createPlainCloud().keys()];

  test("when a plain photo arrives cut off", async () => {
    const [photoPath, bytes] = PLAIN_PHOTOS[0];
    const onCloudRequest = (request) =>
      cloud.set(photoPath, request.path === photoPath ? bytes.slice(0, 100) : bytes);

    await launchSyncDevice(cloud, { onCloudRequest });

    expect(listPlainPaths()).toEqual(expectedPaths);
  });

  test("while the server damages what it is sent", async () => {
    jest
      .spyOn(cloud, "set")
      .mockImplementation((name, bytes) =>
        Map.prototype.set.call(
          cloud,
          name,
          name.startsWith("batches/") ? bytes : bytes.toReversed()
        )
      );
    const device = await launchSyncDevice(cloud);

    await syncDevices(device, device, device);

    expect(listPlainPaths()).toEqual(expectedPaths);
  });
});

test("an upload that was not read back before an outage is checked afterwards", async () => {
  function onCloudRequest({ method, path: name }) {
    if (method !== "GET" || /^(batches|photos)\//.test(name)) return;
    cloud.set(name, cloud.get(name).toReversed());
    throw new SyncError("unreachable");
  }
  const device = await launchSyncDevice(cloud, { onCloudRequest });
  device.flags.onCloudRequest = null;

  await syncDevices(device);

  await expectWholeSealedCloud();
});

test("a batch that 1.0.0 was still sending when the upgrade began is included", async () => {
  const onCloudRequest = (request) =>
    request.path === PLAIN_PHOTOS[0][0] && cloud.set(LATE_BATCH_PATH, buildLateBatch());

  expect(listBodies(await launchSyncDevice(cloud, { onCloudRequest }))).toContain("late");
});

test("a version 1 batch that was already damaged does not hold back the upgrade", async () => {
  cloud.set(LATE_BATCH_PATH, buildLateBatch().slice(0, 300));

  await launchSyncDevice(cloud);

  await expectWholeSealedCloud();
});

describe("after the upgrade, a plain batch", () => {
  let device;

  beforeEach(async () => {
    device = await launchSyncDevice(cloud);
    cloud.set(LATE_BATCH_PATH, buildLateBatch());
  });

  test("is deleted unmerged", async () => {
    await syncDevices(device);

    await expectWholeSealedCloud();
  });

  test("is not merged by a new device", async () => {
    expect(listBodies(await launchWithKey(DIARY_KEY))).toEqual([BODY]);
  });

  test("is not merged when the server poses as a version 1 cloud", async () => {
    cloud.clear();
    cloud.set(LATE_BATCH_PATH, buildLateBatch());

    await syncDevices(device);

    expect(listBodies(device)).toEqual([BODY]);
  });

  test("is not merged by a new device when the server forges an unfinished upgrade", async () => {
    const readyPath = [...cloud.keys()].find((name) => name.endsWith(".ready"));
    cloud.set(readyPath.replace("ready", "upgrading"), cloud.get(readyPath)).delete(readyPath);

    expect(listBodies(await launchWithKey(DIARY_KEY))).not.toContain("late");
  });
});
