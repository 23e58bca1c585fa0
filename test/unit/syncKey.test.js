import { DIARY_KEY } from "../../dev/testLogins.cjs";
import { createRange } from "../../utils/collections";
import { createBackupBytes } from "../support/backups";
import {
  getSyncPhase,
  keepNewKey,
  launchSyncDevice,
  listPhotoPaths,
  readCloudText,
  syncDevices
} from "../support/syncDevices";
import { launchRuntime, listBodies, snapshotDiary, writeEntry } from "../support/testRuntime";

const PHONE_ENTRY = { body: "from phone", deleted: false, photos: ["phone photo"] };
const TABLET_ENTRY = { body: "from tablet", deleted: false, photos: ["tablet photo"] };
let cloud;
let phone;
let tablet;

const getKeyStep = ({ syncEngine }) => syncEngine.getState().keyStep;
const countCopies = () => new Set([...cloud.keys()].join().match(/\d+-[0-9a-f]{16}\b/g)).size;

async function launchWithEntry({ body, photos }) {
  const device = await launchSyncDevice(cloud, { cloudAsksForKey: true });
  await writeEntry(device, { body, photoContents: photos });
  return device;
}

async function launchDevices() {
  cloud = new Map();
  phone = await launchWithEntry(PHONE_ENTRY);
  tablet = await launchWithEntry(TABLET_ENTRY);
}

async function setUpPhone() {
  const diaryKey = await keepNewKey(phone);
  await syncDevices(phone, tablet);
  return diaryKey;
}

async function startNewCopy({ syncStore, syncEngine }) {
  const diaryKey = await syncStore.diaryKey.proposeKey();
  await syncStore.diaryKey.startNewCopy(diaryKey);
  await syncEngine.syncNow();
  return diaryKey;
}

beforeEach(launchDevices);

test("nothing is uploaded until the key is kept", async () => {
  await phone.syncStore.diaryKey.proposeKey();

  await syncDevices(phone);

  expect([getKeyStep(phone), cloud.size]).toEqual(["newKeyNeeded", 0]);
});

test("the key that was shown is shown again after a relaunch", async () => {
  const shownKey = await phone.syncStore.diaryKey.proposeKey();

  expect(await (await launchRuntime(phone)).syncStore.diaryKey.proposeKey()).toBe(shownKey);
});

test("a run on resume does not take the key step off the screen, even offline", async () => {
  const phases = new Set([getSyncPhase(phone)]);
  phone.syncEngine.subscribe(({ phase }) => phases.add(phase));
  phone.flags.cloudFails = true;

  await syncDevices(phone);

  expect([...phases]).toEqual(["needsKey"]);
});

test("a later device is asked for the key", async () => {
  await setUpPhone();

  expect(getKeyStep(tablet)).toBe("keyNeeded");
});

test("a later device with the key shares the diary", async () => {
  await tablet.syncStore.diaryKey.enterKey(await setUpPhone());

  await syncDevices(tablet, phone);

  expect(snapshotDiary(phone)).toEqual([PHONE_ENTRY, TABLET_ENTRY]);
});

test("a wrong key is refused and changes nothing", async () => {
  await setUpPhone();
  const expectedCloud = new Map(cloud);

  await expect(tablet.syncStore.diaryKey.enterKey(DIARY_KEY)).rejects.toThrow("wrongKey");
  await syncDevices(tablet);

  expect(cloud).toEqual(expectedCloud);
});

test("the key is in no row, file, log or backup", async () => {
  const diaryKey = await setUpPhone();
  phone.flags.onCloudRequest = () => Promise.reject(new Error(diaryKey));
  await syncDevices(phone);

  const logLines = await phone.errorReporter.readLogLines();
  const rows = await phone.storage.getMany(await phone.storage.getAllKeys());
  const files = [await createBackupBytes(phone), ...phone.disk.contents.values()];

  expect(logLines).toHaveLength(1);
  expect(JSON.stringify([logLines, rows]) + Buffer.concat(files)).not.toContain(diaryKey);
});

test("disconnecting forgets the key", async () => {
  const diaryKey = await setUpPhone();

  await phone.syncStore.account.disconnectAccount();

  expect([...phone.secrets.values.values()].join()).not.toContain(diaryKey);
});

test("a key that is kept after another device made one does not displace it", async () => {
  await keepNewKey(phone);
  await syncDevices(phone);
  const expectedCloud = new Map(cloud);

  await keepNewKey(tablet);
  await syncDevices(tablet);

  expect([getKeyStep(tablet), cloud]).toEqual(["keyChanged", expectedCloud]);
});

test.each(createRange(4))(
  "a device that wrongly saw an empty cloud does not take it over (seed %i)",
  async () => {
    await keepNewKey(phone);
    await syncDevices(phone);
    const hiddenFiles = new Map(cloud);
    cloud.clear();
    tablet.flags.onCloudRequest = ({ method }) =>
      method === "PUT" && hiddenFiles.forEach((bytes, path) => cloud.set(path, bytes));

    await keepNewKey(tablet);
    await syncDevices(tablet, phone);

    expect([phone, tablet].map(getSyncPhase)).toEqual(["upToDate", "needsKey"]);
  }
);

test("of two full copies, neither is deleted by a device that cannot read it", async () => {
  await keepNewKey(phone);
  await syncDevices(phone);
  const hiddenFiles = new Map(cloud);
  cloud.clear();
  await keepNewKey(tablet);
  await syncDevices(tablet);
  hiddenFiles.forEach((bytes, path) => cloud.set(path, bytes));
  const expectedCloud = new Map(cloud);

  await syncDevices(phone, tablet);

  expect(cloud).toEqual(expectedCloud);
});

// The index also varies the devices' seeds, and with them the key that wins.
test.each(createRange(14))(
  "two devices making keys at once end with one key and all pages (interleaving %i)",
  async (index) => {
    const diaryKeys = [await keepNewKey(phone), await keepNewKey(tablet)];
    let requestsUntilSwitch = 1 + (index % 7);
    phone.flags.onCloudRequest = () => requestsUntilSwitch-- === 0 && syncDevices(tablet);
    await (index < 7 ? syncDevices(phone) : Promise.all([syncDevices(phone), syncDevices(tablet)]));
    await syncDevices(phone, tablet);

    const keylessDeviceIndex = [phone, tablet].map(getSyncPhase).indexOf("needsKey");
    await [phone, tablet][keylessDeviceIndex].syncStore.diaryKey.enterKey(
      diaryKeys[1 - keylessDeviceIndex]
    );
    await syncDevices(phone, tablet, phone);

    const expectedDiary = [PHONE_ENTRY, TABLET_ENTRY];
    expect([phone, tablet].map(snapshotDiary)).toEqual([expectedDiary, expectedDiary]);
    expect(countCopies()).toBe(1);
  }
);

test("a new copy leaves nothing that the lost key opens", async () => {
  const lostKey = await setUpPhone();
  expect(await readCloudText(cloud, lostKey)).toContain("phone");

  await startNewCopy(tablet);

  expect(await readCloudText(cloud, lostKey)).not.toContain("phone");
});

test("a device with the old key waits for the new one and keeps its pages", async () => {
  await setUpPhone();
  await startNewCopy(tablet);

  await syncDevices(phone);

  expect([getKeyStep(phone), listBodies(phone)]).toEqual(["keyChanged", ["from phone"]]);
});

test("a device that enters the new key brings its pages along", async () => {
  await setUpPhone();

  await phone.syncStore.diaryKey.enterKey(await startNewCopy(tablet));
  await syncDevices(phone, tablet);

  expect(snapshotDiary(tablet)).toEqual([PHONE_ENTRY, TABLET_ENTRY]);
});

test("photos that a device was still sending to the old copy are removed when it joins", async () => {
  await setUpPhone();
  const [latePhotoPath] = listPhotoPaths(cloud);
  const latePhotoBytes = cloud.get(latePhotoPath);
  const diaryKey = await startNewCopy(tablet);
  cloud.set(latePhotoPath, latePhotoBytes);

  await phone.syncStore.diaryKey.enterKey(diaryKey);
  await syncDevices(phone);

  expect(countCopies()).toBe(1);
});

test("a key that an interrupted disconnect left behind is not used for the next account", async () => {
  await setUpPhone();
  phone.flags.usesFakeCloud = false;
  cloud.clear();

  await phone.syncStore.account.connectAccount();
  await syncDevices(phone);

  expect(cloud.size).toBe(0);
});
