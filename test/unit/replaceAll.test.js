import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { savePenPal } from "../../features/letters/penPals";
import { buildRecordSet } from "../../features/store/records";
import { MS_PER_DAY } from "../../utils/dates";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { launchSyncDevice, syncDevices } from "../support/syncDevices";
import {
  launchRuntime,
  listBodies,
  skipToNextMorning,
  snapshotDiary,
  writeEntry
} from "../support/testRuntime";

const PEN_PAL = {
  id: "00000000-0000-4000-8000-0000000000aa",
  name: "Wren",
  character: "",
  tone: "wise"
};
const CURRENT_DIARY = [
  { body: "added", deleted: false, photos: ["c"] },
  { body: "edited", deleted: false, photos: ["a", "b"] }
];

let cloud;
let phone;
let editedId;
let addedId;
let oldBackup;

// Since `oldBackup`, one entry was edited, one added and one deleted for good, and a pal was made.
beforeEach(async () => {
  cloud = new Map();
  phone = await launchSyncDevice(cloud);
  editedId = (await writeEntry(phone, { body: "original", photoContents: ["a"] })).id;
  const erasedId = (await writeEntry(phone, { body: "erased", entryDate: "2027-01-01" })).id;
  oldBackup = await createBackupBytes(phone);

  phone.clock.advanceTime(MS_PER_DAY);
  await savePenPal(phone.store, PEN_PAL);
  await phone.store.updateSettings({ theme: "sage" });
  await writeEntry(phone, {
    entryId: editedId,
    body: "edited",
    mood: "calm",
    photoContents: ["b"]
  });
  addedId = (await writeEntry(phone, { body: "added", photoContents: ["c"] })).id;
  await deleteEntry(phone.store, erasedId);
  await purgeEntries(phone.store, [erasedId]);
  await skipToNextMorning(phone);
  await syncDevices(phone);
});

async function launchTablet(flags) {
  const tablet = await launchSyncDevice(cloud, flags);
  tablet.clock.setNow(phone.clock.getNow());
  return tablet;
}

describe.each([0, 31])(
  "a Merge of the newer backup, %i days after a mistaken Replace all",
  (dayCount) => {
    let tablet;

    beforeEach(async () => {
      tablet = await launchTablet();
      const newBackup = await createBackupBytes(phone);
      phone.clock.advanceTime(60000);
      await restoreBackupBytes(phone, oldBackup, "replace");
      await syncDevices(phone, tablet);
      for (const device of [phone, tablet]) {
        device.clock.advanceTime(dayCount * MS_PER_DAY);
        await device.runDueTasks();
      }
      await restoreBackupBytes(phone, newBackup, "merge");
      await syncDevices(tablet, phone, tablet);
    });

    test("brings back every text and photo, and leaves nothing in the trash", () => {
      expect([phone, tablet].map(snapshotDiary)).toEqual([CURRENT_DIARY, CURRENT_DIARY]);
    });

    test("brings back the mood and the letter", () => {
      expect(tablet.store.getRecord("entries", editedId).mood).toBe("calm");
      expect(tablet.store.getRecord("letters", addedId).state).toBe("delivered");
    });

    test("brings back the pal and the settings", () => {
      expect(tablet.store.getRecord("penPals", PEN_PAL.id)).toMatchObject(PEN_PAL);
      expect(phone.store.getSettings()).toMatchObject({
        activePenPalId: PEN_PAL.id,
        theme: "sage"
      });
    });
  }
);

test("it reaches a device that holds the versions that it replaced", async () => {
  const tablet = await launchTablet();

  await restoreBackupBytes(phone, oldBackup, "replace");
  await syncDevices(phone, tablet);

  expect(snapshotDiary(tablet)).toEqual([
    { body: "added", deleted: true, photos: ["c"] },
    { body: "edited", deleted: true, photos: ["b"] },
    { body: "erased", deleted: false, photos: [] },
    { body: "original", deleted: false, photos: ["a"] }
  ]);
});

test("it loses to earlier edits that it had not seen", async () => {
  const tablet = await launchTablet();
  await writeEntry(tablet, { entryId: editedId, body: "edited again" });
  await writeEntry(tablet, { entryId: addedId, mood: "happy" });
  phone.clock.advanceTime(MS_PER_DAY);

  await restoreBackupBytes(phone, oldBackup, "replace");
  await syncDevices(phone, tablet, phone);

  expect(listBodies(phone)).toEqual(["added", "edited again", "erased"]);
});

test("into an empty diary it stores the same records as Merge", async () => {
  const [replaced, merged] = [await launchRuntime(), await launchRuntime()];

  await restoreBackupBytes(replaced, oldBackup, "replace");
  await restoreBackupBytes(merged, oldBackup, "merge");

  expect(buildRecordSet(replaced.store.listRecords)).toEqual(
    buildRecordSet(merged.store.listRecords)
  );
});

test("on a new device it rolls no device back, and sync catches up", async () => {
  const tablet = await launchTablet({ cloudFails: true });
  tablet.clock.advanceTime(MS_PER_DAY);
  await restoreBackupBytes(tablet, oldBackup, "replace");
  tablet.flags.cloudFails = false;

  await syncDevices(tablet, phone);

  expect([phone, tablet].map(snapshotDiary)).toEqual([CURRENT_DIARY, CURRENT_DIARY]);
  expect(tablet.store.getSettings().activePenPalId).toBe(PEN_PAL.id);
});

test("with the clock a year behind, its trash outlasts the correction", async () => {
  phone.clock.advanceTime(-300 * MS_PER_DAY);
  await restoreBackupBytes(phone, oldBackup, "replace");
  phone.clock.advanceTime(365 * MS_PER_DAY);

  await phone.runDueTasks();

  expect(
    phone.store
      .getTrash()
      .map((entry) => entry.body)
      .sort()
  ).toEqual(["added", "edited"]);
});

test("it cancels the pending letter of an entry that it removes", async () => {
  const { id } = await writeEntry(phone, { body: "awaiting a letter" });

  await restoreBackupBytes(phone, oldBackup, "replace");

  expect(phone.store.getRecord("letters", id).state).toBe("cancelled");
});

test("a Merge of a backup made after it keeps what was written later", async () => {
  const tablet = await launchTablet();
  await restoreBackupBytes(phone, oldBackup, "replace");

  await restoreBackupBytes(tablet, await createBackupBytes(phone), "merge");

  expect(listBodies(tablet)).toEqual(["added", "edited"]);
});
