import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { SyncError } from "../../features/sync/syncStore";
import { createRange, sumBy } from "../../utils/collections";
import { seedEntries } from "../support/seedEntries";
import {
  checkDevices,
  keepNewKey,
  launchSyncDevice,
  listBatchPaths,
  listPhotoPaths,
  syncDevices
} from "../support/syncDevices";
import { createPlainCloud, PLAIN_PHOTOS } from "../support/syncVersion1Cloud";
import { listPhotoContents, writeEntry } from "../support/testRuntime";

async function eraseEntry({ store }, entryId) {
  await deleteEntry(store, entryId);
  await purgeEntries(store, [entryId]);
}

function listPlainPhotoPaths(cloud) {
  return [...cloud.keys()].filter((path) => path.endsWith(".jpg"));
}

test("a lost batch of a compaction is sent again although its sibling survives", async () => {
  const cloud = new Map();
  const phone = await launchSyncDevice(cloud);
  const tablet = await launchSyncDevice(cloud);
  const longEntry = { entryDate: "2027-01-01", body: "x".repeat(15000) };
  const entries = await seedEntries(
    phone,
    createRange(100).map(() => longEntry)
  );
  await syncDevices(phone);
  await writeEntry(phone, { entryId: entries[99].id, body: "edited" });
  await syncDevices(phone, tablet);
  const earlierPaths = listBatchPaths(cloud);
  await eraseEntry(phone, entries[0].id);
  await syncDevices(phone);
  cloud.delete(listBatchPaths(cloud).find((path) => !earlierPaths.includes(path)));

  await checkDevices(tablet);

  const { store } = await launchSyncDevice(cloud);
  const keptIds = entries.slice(1).map((entry) => entry.id);
  expect(keptIds.filter((id) => !store.getRecord("entries", id))).toEqual([]);
});

describe("a file that is listed but answers 404", () => {
  test("does not block the upgrade", async () => {
    const cloud = createPlainCloud();
    const [[lostPath]] = PLAIN_PHOTOS;
    const phone = await launchSyncDevice(cloud, {
      cloudAsksForKey: true,
      cloudLostPaths: new Set([lostPath])
    });

    await keepNewKey(phone);
    await syncDevices(phone);

    expect(listPlainPhotoPaths(cloud)).toEqual([]);
  });

  test.each([
    ["batch", listBatchPaths],
    ["photo", listPhotoPaths]
  ])("is sent again when it is a %s", async (_kind, listPaths) => {
    const cloud = new Map();
    const cloudLostPaths = new Set();
    const phone = await launchSyncDevice(cloud, { cloudLostPaths });
    const { id } = await writeEntry(phone, { photoContents: ["a"] });
    await syncDevices(phone);
    cloudLostPaths.add(listPaths(cloud)[0]);
    const tablet = await launchSyncDevice(cloud, { cloudLostPaths });

    await checkDevices(phone, tablet);

    expect(listPhotoContents(tablet, id)).toEqual(["a"]);
  });
});

test("three photos that always fail do not hold back a later one", async () => {
  const cloud = new Map();
  const phone = await launchSyncDevice(cloud);
  const tablet = await launchSyncDevice(cloud);
  await writeEntry(phone, { photoContents: ["a", "b", "c"] });
  await syncDevices(phone);
  const failingPaths = listPhotoPaths(cloud);
  tablet.flags.onCloudRequest = ({ path }) => {
    if (failingPaths.includes(path)) throw new SyncError("busy");
  };
  const { id } = await writeEntry(phone, { photoContents: ["d"] });

  await syncDevices(phone, tablet, tablet);

  expect(listPhotoContents(tablet, id)).toEqual(["d"]);
});

test("deleting a photo for good makes room on a full server", async () => {
  const cloud = new Map();
  const phone = await launchSyncDevice(cloud);
  const { id } = await writeEntry(phone, { photoContents: ["x".repeat(50000)] });
  await syncDevices(phone);
  const countUsedBytes = () => sumBy([...cloud.values()], (bytes) => bytes.length);
  const quotaBytes = countUsedBytes();
  phone.flags.onCloudRequest = ({ bytes }) => {
    if (bytes && countUsedBytes() + bytes.length > quotaBytes) throw new SyncError("storageFull");
  };
  await eraseEntry(phone, id);

  await syncDevices(phone);

  expect(phone.syncEngine.getState().phase).toBe("upToDate");
});

test("plain photos are deleted from a cloud that has lost its plain batches", async () => {
  const cloud = new Map(PLAIN_PHOTOS);

  await launchSyncDevice(cloud);

  expect(listPlainPhotoPaths(cloud)).toEqual([]);
});
