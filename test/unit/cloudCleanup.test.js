import { deleteEntry, listTrashedEntries, purgeEntries } from "../../features/diary/trash";
import { SyncError } from "../../features/sync/syncStore";
import { createRange } from "../../utils/collections";
import {
  getSyncPhase,
  launchSyncDevice,
  listBatchPaths,
  readCloudText,
  recordRequests,
  syncDevices
} from "../support/syncDevices";
import { listBodies, skipToNextMorning, writeEntry } from "../support/testRuntime";

let cloud;
let phone;

async function launchPhone() {
  cloud = new Map();
  phone = await launchSyncDevice(cloud);
}

beforeEach(launchPhone);

async function pushEntry(fields, device = phone) {
  const { id } = await writeEntry(device, fields);
  await syncDevices(device);
  return id;
}

async function pushPurge(entryId) {
  await deleteEntry(phone.store, entryId);
  await purgeEntries(phone.store, [entryId]);
  await syncDevices(phone);
}

describe("a purge clears the cloud", () => {
  const SECRET_FIELDS = { body: "secret text", photoContents: ["secret photo"] };

  test("of the text and the photo", async () => {
    const entryId = await pushEntry(SECRET_FIELDS);
    expect(await readCloudText(cloud)).toMatch(/secret text.*secret photo/s);

    await pushPurge(entryId);

    expect(await readCloudText(cloud)).not.toContain("secret");
  });

  test("on the next run when it was interrupted at any request", async () => {
    for (const requestsUntilOutage of createRange(8)) {
      await launchPhone();
      const entryId = await pushEntry(SECRET_FIELDS);
      phone.flags.requestsUntilOutage = requestsUntilOutage;
      await pushPurge(entryId);
      expect(getSyncPhase(phone)).toBe("paused");
      phone.flags.requestsUntilOutage = Infinity;

      await syncDevices(phone);

      expect(await readCloudText(cloud)).not.toContain("secret");
    }
  });

  test("of a letter that an offline device wrote afterwards", async () => {
    const entryId = await pushEntry({ body: "text" });
    const tablet = await launchSyncDevice(cloud);
    await pushPurge(entryId);
    jest.spyOn(tablet.letterWriter, "write").mockResolvedValue("About your secret.");
    tablet.flags.cloudFails = true;
    await skipToNextMorning(tablet);
    expect(tablet.store.getRecord("letters", entryId).body).toContain("secret");
    tablet.flags.cloudFails = false;

    await syncDevices(tablet);

    expect(await readCloudText(cloud)).not.toContain("secret");
  });

  test("of the version that a conflict copy was made from, although the copy was never sent", async () => {
    const entryId = await pushEntry({ body: "text" });
    await pushEntry({ entryId, body: "secret" }, await launchSyncDevice(cloud));
    phone.clock.advanceTime(60000);
    phone.flags.onCloudRequest = ({ bytes }) => bytes && Promise.reject(new SyncError("busy"));
    await pushEntry({ entryId, body: "newer" });
    phone.flags.onCloudRequest = null;
    const [copy] = listTrashedEntries(phone.store.listRecords("entries"));

    await pushPurge(copy.id);

    expect(await readCloudText(cloud)).not.toContain("secret");
  });

  test("of an old batch that the server brings back", async () => {
    const entryId = await pushEntry({ body: "secret" });
    const [oldPath] = listBatchPaths(cloud);
    const oldBytes = cloud.get(oldPath);
    await pushPurge(entryId);
    cloud.set(oldPath, oldBytes);

    await syncDevices(phone);

    expect(await readCloudText(cloud)).not.toContain("secret");
  });
});

describe("a damaged batch with purged text", () => {
  function flipBit(path) {
    cloud.set(path, cloud.get(path).with(15, cloud.get(path)[15] ^ 1));
  }

  test("is replaced by the device that has its other records", async () => {
    await writeEntry(phone, { body: "kept" });
    const entryId = await pushEntry({ body: "secret" });
    const [damagedPath] = listBatchPaths(cloud);
    flipBit(damagedPath);

    await pushPurge(entryId);
    await syncDevices(phone);

    expect(cloud.has(damagedPath)).toBe(false);
    expect(listBodies(await launchSyncDevice(cloud))).toEqual(["kept"]);
  });

  test("is emptied by a device that never read it", async () => {
    const entryId = await pushEntry({ body: "secret" });
    await pushEntry({ entryId, mood: "calm" }, await launchSyncDevice(cloud));
    const damagedPath = listBatchPaths(cloud).at(-1);
    flipBit(damagedPath);

    await pushPurge(entryId);

    expect(cloud.get(damagedPath)).toHaveLength(1);
  });
});

describe("with 3 MB of text", () => {
  beforeEach(async () => {
    for (const index of createRange(50)) {
      await writeEntry(phone, { body: index + "日".repeat(19000), wantsReply: false });
    }
    await syncDevices(phone);
  });

  test("every batch is under 1 MB", () => {
    expect(listBatchPaths(cloud).map((path) => cloud.get(path).length < 1e6)).toEqual([
      true,
      true,
      true
    ]);
  });

  test("a purge downloads only the batch that holds the page", async () => {
    const requests = recordRequests(phone);
    const largePaths = listBatchPaths(cloud);

    await pushPurge(phone.store.getTimeline()[0].id);

    const downloads = requests.filter(
      ({ method, path }) => method === "GET" && largePaths.includes(path)
    );
    expect(downloads).toHaveLength(1);
  });
});

describe("after 30 small changes", () => {
  let tablet;

  beforeEach(async () => {
    await pushEntry({ body: "entry" });
    tablet = await launchSyncDevice(cloud);
    for (const index of createRange(29)) await pushEntry({ body: `entry ${index}` });
  });

  test("compaction has bounded the number of batches and kept every entry", async () => {
    expect(listBatchPaths(cloud)).toHaveLength(6);
    expect(listBodies(await launchSyncDevice(cloud))).toHaveLength(30);
  });

  test("another device does not take the compacted batches for lost data", async () => {
    const pulled = await tablet.syncStore.pull(tablet.store.getLocalValue("syncToken"));

    expect(pulled.isSnapshot).toBe(false);
  });
});
