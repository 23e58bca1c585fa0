import { createRange } from "../../utils/collections";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { seedEntries } from "../support/seedEntries";
import { launchSyncDevice, syncDevices } from "../support/syncDevices";
import { launchRuntime } from "../support/testRuntime";

// With two photos each, these are more rows than one call to the storage can take.
const ENTRY_COUNT = 340;

function seedLargeDiary(runtime) {
  function createPhoto() {
    const id = runtime.crypto.createUuid();
    return { id, fileName: `${id}.jpg`, width: 4, height: 3, size: "small", position: "above" };
  }
  const createFields = () => ({ entryDate: "2027-01-01", photos: [createPhoto(), createPhoto()] });
  return seedEntries(runtime, createRange(ENTRY_COUNT).map(createFields));
}

function countRecords({ store }) {
  return [store.listRecords("entries").length, store.listRecords("photos").length];
}

test("a restore above the storage's key limit is whole after a relaunch", async () => {
  const source = await launchRuntime();
  await seedLargeDiary(source);
  const target = await launchRuntime();

  await restoreBackupBytes(target, await createBackupBytes(source), "merge");

  expect(countRecords(await launchRuntime(target))).toEqual([340, 680]);
});

test("a first sync above the storage's key limit is whole", async () => {
  const cloud = new Map();
  const source = await launchSyncDevice(cloud);
  await seedLargeDiary(source);
  await syncDevices(source);

  expect(countRecords(await launchSyncDevice(cloud))).toEqual([340, 680]);
});
