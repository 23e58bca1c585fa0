// Changes that reach a device after the entry was deleted, expired, erased or replaced there.
import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { MS_PER_DAY } from "../../utils/dates";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { launchSyncDevice, syncDevices } from "../support/syncDevices";
import { snapshotDiary, waitForFileCleanup, writeEntry } from "../support/testRuntime";

let phone;
let tablet;
let entryId;
let backupBytes;

beforeEach(async () => {
  const cloud = new Map();
  phone = await launchSyncDevice(cloud);
  tablet = await launchSyncDevice(cloud);
  entryId = (await writeEntry(phone, { body: "original", photoContents: ["a"] })).id;
  backupBytes = await createBackupBytes(phone);
  await syncDevices(phone, tablet);
  advanceClocks(1);
});

function advanceClocks(dayCount) {
  [phone, tablet].forEach(({ clock }) => clock.advanceTime(dayCount * MS_PER_DAY));
}

const syncBothDevices = () => syncDevices(phone, tablet, phone, tablet);
const listAllBodies = (device) => snapshotDiary(device).map((entry) => entry.body);

async function editEntry(device, fields) {
  await writeEntry(device, { entryId, ...fields });
  advanceClocks(1);
}

async function purgeOnPhone() {
  await deleteEntry(phone.store, entryId);
  await purgeEntries(phone.store, [entryId]);
}

async function expireOnPhone() {
  await deleteEntry(phone.store, entryId);
  advanceClocks(31);
  await phone.runDueTasks();
}

test.each([{ body: "late" }, { photoContents: ["late"] }])(
  "%j that arrives in the trash gets its own 30 days",
  async (fields) => {
    await editEntry(tablet, fields);
    await deleteEntry(phone.store, entryId);
    advanceClocks(29);
    await syncBothDevices();

    advanceClocks(29);
    await phone.runDueTasks();

    expect(JSON.stringify(snapshotDiary(phone))).toContain("late");
  }
);

test("a photo that arrives after the expiry brings the entry back to the trash", async () => {
  await editEntry(tablet, { photoContents: ["b"] });
  await expireOnPhone();

  await syncBothDevices();

  expect(snapshotDiary(phone)).toEqual([{ body: "original", deleted: true, photos: ["a", "b"] }]);
});

test("text that arrives after the expiry of newer text returns the entry to the trash", async () => {
  await editEntry(tablet, { body: "older" });
  await editEntry(phone, { body: "newer" });
  await expireOnPhone();

  await syncBothDevices();

  expect(snapshotDiary(phone)).toEqual([{ body: "older", deleted: true, photos: ["a"] }]);
});

test("devices stop exchanging a photo that has expired on only one of them", async () => {
  await expireOnPhone();
  await syncBothDevices();
  const photos = tablet.store.listRecords("photos");

  await syncBothDevices();

  expect(tablet.store.listRecords("photos")).toEqual(photos);
});

test("text that was recovered from an erased entry never expires", async () => {
  await editEntry(tablet, { body: "unseen" });
  await purgeOnPhone();
  await syncBothDevices();

  advanceClocks(400);
  await phone.runDueTasks();

  expect(listAllBodies(phone)).toEqual(["unseen"]);
});

test.each([
  ["erased", purgeOnPhone],
  ["expired", expireOnPhone]
])(
  "Save brings back the photo of an entry that was %s during the edit",
  async (_change, removeEntry) => {
    const session = createEditorSession(tablet, { entryId });
    session.updateText("body", "edited");
    await removeEntry();
    await syncBothDevices();
    await waitForFileCleanup(tablet);

    await session.saveEntry();
    await syncBothDevices();

    expect(snapshotDiary(phone)).toEqual([{ body: "edited", deleted: false, photos: ["a"] }]);
  }
);

test("a Replace all keeps text that had expired here but not on another device", async () => {
  await editEntry(phone, { body: "edited" });
  await syncBothDevices();
  await expireOnPhone();

  await restoreBackupBytes(phone, backupBytes, "replace");
  await syncBothDevices();

  expect(listAllBodies(tablet)).toEqual(["edited", "original"]);
});

describe("a Merge that undoes a Replace all", () => {
  let newBackupBytes;

  beforeEach(async () => {
    await editEntry(tablet, { body: "from tablet" });
    await editEntry(phone, { body: "from phone" });
    newBackupBytes = await createBackupBytes(phone);
  });

  test("keeps restored text that the newer backup had never seen", async () => {
    await restoreBackupBytes(phone, await createBackupBytes(tablet), "replace");

    await restoreBackupBytes(phone, newBackupBytes, "merge");

    expect(listAllBodies(phone)).toEqual(["from phone", "from tablet"]);
  });

  test("keeps its text when another device edits the restored one later", async () => {
    await restoreBackupBytes(phone, backupBytes, "replace");
    await syncBothDevices();
    await restoreBackupBytes(phone, newBackupBytes, "merge");

    await editEntry(tablet, { body: "latest" });
    await syncBothDevices();

    expect(listAllBodies(tablet)).toEqual(["from phone", "from tablet", "latest"]);
  });

  test("keeps a photo that neither backup has", async () => {
    await editEntry(phone, { photoContents: ["b"] });
    await restoreBackupBytes(phone, backupBytes, "replace");

    await restoreBackupBytes(phone, newBackupBytes, "merge");

    expect(snapshotDiary(phone)).toContainEqual({
      body: "from phone",
      deleted: true,
      photos: ["b"]
    });
  });
});

test("the trash expires while sync is paused", async () => {
  await deleteEntry(phone.store, entryId);
  phone.flags.cloudFails = true;
  advanceClocks(30);

  await phone.runDueTasks();

  expect(phone.syncEngine.getState().phase).toBe("paused");
  expect(snapshotDiary(phone)).toEqual([]);
});

test("photos that two devices added at the same index keep a later reordering", async () => {
  await editEntry(phone, { photoContents: ["x", "y", "z"] });
  await editEntry(tablet, { photoContents: ["v", "w"] });
  await syncBothDevices();
  const [first, second, third, ...others] = createEditorSession(phone, { entryId }).getFields()
    .photos;

  await editEntry(phone, { photos: [third, second, first, ...others] });

  expect(phone.store.getEntryPhotos(entryId).map(({ order }) => order)).toEqual([0, 1, 2, 3, 4, 5]);
});
