import { PRESET_PEN_PALS } from "../../constants/penPals";
import {
  deleteEntry,
  listTrashedEntries,
  purgeEntries,
  restoreEntry
} from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { setLettersEnabled, setWantsReply } from "../../features/letters/letterActions";
import { MS_PER_DAY } from "../../utils/dates";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { launchSyncDevice, syncDevices } from "../support/syncDevices";
import {
  launchRuntime,
  skipToNextMorning,
  snapshotDiary,
  writeEntry
} from "../support/testRuntime";

const SHARED = { body: "shared", deleted: false, photos: ["a"] };

let cloud;
let phone;
let tablet;
let entryId;

function launchDevice() {
  return launchSyncDevice(cloud);
}

beforeEach(async () => {
  cloud = new Map();
  phone = await launchDevice();
  tablet = await launchDevice();
  // The tablet's changes are the newer ones in every test.
  tablet.clock.advanceTime(60000);
  entryId = (await writeEntry(phone, { body: "shared", photoContents: ["a"] })).id;
  await syncDevices(phone, tablet);
});

describe("what travels", () => {
  test("an entry with its photo", () => {
    expect(snapshotDiary(tablet)).toEqual([SHARED]);
  });

  test("an edit, without a conflict copy", async () => {
    await writeEntry(tablet, { entryId, body: "edited" });

    await syncDevices(tablet, phone);

    expect(snapshotDiary(phone)).toEqual([{ ...SHARED, body: "edited" }]);
  });

  test("not the look", async () => {
    await phone.store.updateSettings({ theme: "sage" });

    await syncDevices(phone, tablet);

    expect(tablet.store.getSettings().theme).toBe("cream");
  });

  test("letters off, despite later changes to other settings and a fresh install", async () => {
    await setLettersEnabled(phone.store, false);
    await tablet.store.updateSettings({ theme: "sage", activePenPalId: PRESET_PEN_PALS[1].id });

    await syncDevices(phone, tablet, await launchDevice(), phone);

    expect([phone, tablet].map(({ store }) => store.getSettings().lettersEnabled)).toEqual([
      false,
      false
    ]);
  });
});

describe("concurrent edits", () => {
  const CONFLICT_DIARY = [
    { body: "from phone", deleted: true, photos: [] },
    { ...SHARED, body: "from tablet" }
  ];

  async function editOnBothDevices() {
    await writeEntry(phone, { entryId, body: "from phone" });
    await writeEntry(tablet, { entryId, body: "from tablet" });
    await syncDevices(phone, tablet, phone);
  }

  test("keep the losing text once on each device", async () => {
    await editOnBothDevices();

    expect([phone, tablet].map(snapshotDiary)).toEqual([CONFLICT_DIARY, CONFLICT_DIARY]);
  });

  test("keep the losing text beyond 30 days", async () => {
    await editOnBothDevices();

    phone.clock.advanceTime(400 * MS_PER_DAY);

    expect(snapshotDiary(await launchRuntime(phone))).toEqual(CONFLICT_DIARY);
  });

  test("do not recreate a purged conflict copy on a new device", async () => {
    await editOnBothDevices();
    const [copy] = listTrashedEntries(phone.store.listRecords("entries"));

    await purgeEntries(phone.store, [copy.id]);
    await syncDevices(phone);

    expect(snapshotDiary(await launchDevice())).toEqual([CONFLICT_DIARY[1]]);
  });

  async function saveAfterRemoteEdit(fields) {
    const session = createEditorSession(tablet, { entryId });
    await writeEntry(phone, { entryId, body: "from phone" });
    await syncDevices(phone, tablet);
    session.updateFields(fields);
    await session.saveEntry();
  }

  test("keep text that arrived while the entry was open in the Editor", async () => {
    await saveAfterRemoteEdit({ body: "from tablet" });

    expect(snapshotDiary(tablet)).toEqual(CONFLICT_DIARY);
  });

  test("do not revive a photo that was removed while the entry was open", async () => {
    const session = createEditorSession(tablet, { entryId });
    await writeEntry(phone, { entryId, photos: [] });
    await syncDevices(phone, tablet);

    session.updateFields({ body: "edited" });
    await session.saveEntry();

    expect(tablet.store.getEntryPhotos(entryId)).toEqual([]);
  });

  test("do not conflict when the open Editor changed only the mood", async () => {
    await saveAfterRemoteEdit({ mood: "calm" });

    expect(snapshotDiary(tablet)).toEqual([{ ...SHARED, body: "from phone" }]);
  });
});

describe("deletion", () => {
  async function purgeOnPhone() {
    await deleteEntry(phone.store, entryId);
    await purgeEntries(phone.store, [entryId]);
  }

  test("is not undone by a stale device that uploads to an emptied store", async () => {
    await purgeOnPhone();
    cloud.clear();

    await syncDevices(tablet, phone, tablet);

    expect([phone, tablet].map(snapshotDiary)).toEqual([[], []]);
  });

  test("does not expire on an idle device after another has restored the entry", async () => {
    await deleteEntry(phone.store, entryId);
    await syncDevices(phone, tablet);
    await restoreEntry(phone, entryId);
    await syncDevices(phone);

    tablet.clock.advanceTime(40 * MS_PER_DAY);

    expect(snapshotDiary(await launchRuntime(tablet))).toEqual([SHARED]);
  });

  test("by expiry loses to a restore that was made offline", async () => {
    await deleteEntry(phone.store, entryId);
    await syncDevices(phone, tablet);
    phone.clock.advanceTime(29 * MS_PER_DAY);
    await restoreEntry(phone, entryId);
    tablet.clock.advanceTime(31 * MS_PER_DAY);
    await tablet.runDueTasks();

    await syncDevices(tablet, phone, tablet);

    expect([phone, tablet].map(snapshotDiary)).toEqual([[SHARED], [SHARED]]);
  });

  test("by a purge loses to a later restore, photos included", async () => {
    await deleteEntry(phone.store, entryId);
    await syncDevices(phone, tablet);
    await purgeEntries(phone.store, [entryId]);
    await restoreEntry(tablet, entryId);

    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(snapshotDiary)).toEqual([[SHARED], [SHARED]]);
  });

  test("leaves no conflict copy of text that an earlier Replace all did not change", async () => {
    await restoreBackupBytes(tablet, await createBackupBytes(tablet), "replace");
    phone.clock.advanceTime(MS_PER_DAY);
    await purgeOnPhone();

    await syncDevices(phone, tablet);

    expect(snapshotDiary(tablet)).toEqual([]);
  });

  test("is undone everywhere by Replace all (acceptance check 10 with sync on)", async () => {
    const backupBytes = await createBackupBytes(phone);
    await purgeOnPhone();
    await syncDevices(phone, tablet);

    await restoreBackupBytes(phone, backupBytes, "replace");
    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(snapshotDiary)).toEqual([[SHARED], [SHARED]]);
  });
});

describe("a delivered letter", () => {
  const getLetter = ({ store }) => store.getRecord("letters", entryId);

  function failOnTablet() {
    tablet.flags.writerThrows = true;
    return skipToNextMorning(tablet);
  }

  test.each([
    ["cancelled", () => setWantsReply(tablet.store, entryId, false)],
    ["failed", failOnTablet],
    ["delivered", () => skipToNextMorning(tablet)]
  ])("wins over a newer %s copy", async (_state, changeOnTablet) => {
    await skipToNextMorning(phone);
    const { deliveredAt } = getLetter(phone);
    tablet.flags.cloudFails = true;
    tablet.clock.advanceTime(2 * MS_PER_DAY);
    await changeOnTablet();
    tablet.flags.cloudFails = false;

    await syncDevices(tablet, phone, tablet);

    expect([phone, tablet].map(getLetter)).toMatchObject([{ deliveredAt }, { deliveredAt }]);
  });

  test("is not attempted by a device that cannot write letters", async () => {
    tablet.flags.isWriterUnsupported = true;

    await skipToNextMorning(tablet);

    expect(getLetter(tablet)).toEqual(getLetter(phone));
  });
});
