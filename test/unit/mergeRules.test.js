import { deleteEntry, purgeEntries, restoreEntry } from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { MS_PER_DAY } from "../../utils/dates";
import { readRawText } from "../support/histories/diaryView";
import { launchSyncDevice, readCloudText, syncDevices } from "../support/syncDevices";
import {
  skipToNextMorning,
  snapshotDiary,
  waitForFileCleanup,
  writeEntry
} from "../support/testRuntime";

const SHARED = { body: "shared text", deleted: false, photos: ["first photo", "second photo"] };

let cloud;
let phone;
let tablet;
let entryId;

beforeEach(async () => {
  cloud = new Map();
  phone = await launchSyncDevice(cloud);
  tablet = await launchSyncDevice(cloud, { isWriterUnsupported: true });
  entryId = (await writeEntry(phone, { body: SHARED.body, photoContents: SHARED.photos })).id;
  await skipToNextMorning(phone);
  tablet.clock.setNow(phone.clock.getNow());
  await syncDevices(phone, tablet);
});

function advanceClocks(dayCount) {
  [phone, tablet].forEach(({ clock }) => clock.advanceTime(dayCount * MS_PER_DAY));
}

/** Runs each of `changes` a day after the previous one. */
async function runOnSuccessiveDays(...changes) {
  for (const runChange of changes) {
    advanceClocks(1);
    await runChange();
  }
}

const syncBothDevices = () => syncDevices(phone, tablet, phone, tablet);
const editEntry = (device, fields) => writeEntry(device, { entryId, ...fields });
const getEntry = ({ store }) => store.getRecord("entries", entryId);
const getLetter = ({ store }) => store.getRecord("letters", entryId);

async function purgeOnPhone() {
  await deleteEntry(phone.store, entryId);
  await purgeEntries(phone.store, [entryId]);
}

function removePhoto(device, photoIndex) {
  const { photos } = createEditorSession(device, { entryId }).getFields();
  return editEntry(device, { photos: photos.filter((_photo, index) => index !== photoIndex) });
}

function expectOnBothDevices(expectedDiary) {
  expect([phone, tablet].map(snapshotDiary)).toEqual([expectedDiary, expectedDiary]);
}

describe("changes to different parts", () => {
  const OTHER_CHANGES = [{ mood: "calm" }, { entryDate: "2027-01-01" }, { wantsReply: false }];
  const lengthenText = () => editEntry(phone, { body: "longer text" });

  test.each(OTHER_CHANGES)("both stay when %j follows the text", async (fields) => {
    await runOnSuccessiveDays(lengthenText, () => editEntry(tablet, fields), syncBothDevices);

    expect(getEntry(phone)).toMatchObject({ body: "longer text", ...fields });
    expectOnBothDevices([{ ...SHARED, body: "longer text" }]);
  });

  test.each(OTHER_CHANGES)("both stay when the text follows %j", async (fields) => {
    await runOnSuccessiveDays(() => editEntry(tablet, fields), lengthenText, syncBothDevices);

    expect(getEntry(tablet)).toMatchObject({ body: "longer text", ...fields });
  });

  test("both stay when a new photo follows the text", async () => {
    const addPhoto = () => editEntry(tablet, { photoContents: ["new photo"] });

    await runOnSuccessiveDays(lengthenText, addPhoto, syncBothDevices);

    expectOnBothDevices([
      { ...SHARED, body: "longer text", photos: [...SHARED.photos, "new photo"] }
    ]);
  });

  test("removing one photo does not undo the removal of another", async () => {
    await runOnSuccessiveDays(
      () => removePhoto(phone, 1),
      () => removePhoto(tablet, 0),
      syncBothDevices
    );

    expectOnBothDevices([{ ...SHARED, photos: [] }]);
  });
});

test("of two moods the newer one wins, without a conflict copy", async () => {
  await runOnSuccessiveDays(
    () => editEntry(tablet, { mood: "tired" }),
    () => editEntry(phone, { mood: "calm" }),
    syncBothDevices
  );

  expect(getEntry(tablet).mood).toBe("calm");
  expectOnBothDevices([SHARED]);
});

test("a title and a body from two devices are a conflict, and the older text is kept", async () => {
  await runOnSuccessiveDays(
    () => editEntry(tablet, { body: "tablet text" }),
    () => editEntry(phone, { title: "Title" }),
    syncBothDevices
  );

  expectOnBothDevices([SHARED, { body: "tablet text", deleted: true, photos: [] }]);
});

describe("an entry that expires here after an unsynced edit elsewhere", () => {
  async function expireOnPhone() {
    advanceClocks(31);
    await phone.runDueTasks();
    expect(snapshotDiary(phone)).toEqual([]);
  }

  test("comes back with its photos and its letter", async () => {
    const { body } = getLetter(phone);

    await runOnSuccessiveDays(
      () => deleteEntry(phone.store, entryId),
      () => editEntry(tablet, { body: "edited", photoContents: ["new photo"] }),
      expireOnPhone,
      syncBothDevices
    );

    expectOnBothDevices([{ ...SHARED, body: "edited", photos: [...SHARED.photos, "new photo"] }]);
    expect([phone, tablet].map(getLetter)).toMatchObject([{ body }, { body }]);
  });

  test("has the unseen text in the trash if the deletion was the later change", async () => {
    await runOnSuccessiveDays(
      () => editEntry(tablet, { body: "edited" }),
      () => deleteEntry(phone.store, entryId),
      expireOnPhone,
      syncBothDevices
    );

    expectOnBothDevices([{ ...SHARED, body: "edited", deleted: true }]);
  });
});

test("an edit that undoes a deletion also undoes the cancellation of the letter", async () => {
  entryId = (await writeEntry(phone, { body: "awaiting a letter" })).id;
  await syncBothDevices();

  await runOnSuccessiveDays(
    () => deleteEntry(phone.store, entryId),
    () => editEntry(tablet, { mood: "calm" }),
    syncBothDevices
  );

  expect(getLetter(tablet).state).toBe("pending");
});

describe("Delete for good", () => {
  test("leaves no text, photo or letter on a device or in the cloud", async () => {
    const letterOpening = getLetter(phone).body.slice(0, 20);

    await runOnSuccessiveDays(purgeOnPhone, syncBothDevices);

    await Promise.all([phone, tablet].map(waitForFileCleanup));
    const storedText = readRawText(phone) + readRawText(tablet) + (await readCloudText(cloud));
    for (const text of [SHARED.body, ...SHARED.photos, letterOpening]) {
      expect(storedText).not.toContain(text);
    }
  });

  test("puts the text and photo that it had not seen in the trash, as one entry", async () => {
    const editOnTablet = () => editEntry(tablet, { body: "unseen", photoContents: ["new photo"] });

    await runOnSuccessiveDays(editOnTablet, purgeOnPhone, syncBothDevices);

    expectOnBothDevices([{ body: "unseen", deleted: true, photos: ["new photo"] }]);
  });

  test("puts a photo that it had not seen in the trash without the erased text", async () => {
    const addPhoto = () => editEntry(tablet, { photoContents: ["new photo"] });

    await runOnSuccessiveDays(addPhoto, purgeOnPhone, syncBothDevices);

    expectOnBothDevices([{ body: "", deleted: true, photos: ["new photo"] }]);
  });

  test("loses to a later edit, which brings back the whole entry", async () => {
    await runOnSuccessiveDays(
      purgeOnPhone,
      () => editEntry(tablet, { mood: "calm" }),
      syncBothDevices
    );

    expectOnBothDevices([SHARED]);
    expect(getLetter(phone).state).toBe("delivered");
  });

  test("is not undone by a later move to the trash", async () => {
    await runOnSuccessiveDays(
      purgeOnPhone,
      () => deleteEntry(tablet.store, entryId),
      syncBothDevices
    );

    expectOnBothDevices([]);
  });
});

describe("one device's wrong clock", () => {
  async function expireEarlyOnPhone() {
    await deleteEntry(phone.store, entryId);
    phone.clock.advanceTime(31 * MS_PER_DAY);
    await phone.runDueTasks();
    phone.clock.advanceTime(-31 * MS_PER_DAY);
    await syncBothDevices();
  }

  test("31 days ahead erases nothing on another", async () => {
    await expireEarlyOnPhone();

    await tablet.runDueTasks();

    expect(snapshotDiary(tablet)).toEqual([{ ...SHARED, deleted: true }]);
  });

  test("31 days ahead is undone by a restore on another", async () => {
    await expireEarlyOnPhone();

    await runOnSuccessiveDays(() => restoreEntry(tablet, entryId), syncBothDevices);

    expectOnBothDevices([SHARED]);
    expect(getLetter(phone).state).toBe("delivered");
  });

  test("a year behind erases nothing on another", async () => {
    advanceClocks(100);
    phone.clock.advanceTime(-365 * MS_PER_DAY);
    await deleteEntry(phone.store, entryId);
    await syncDevices(phone);

    await tablet.runDueTasks();

    expect(snapshotDiary(tablet)).toEqual([{ ...SHARED, deleted: true }]);
  });
});
