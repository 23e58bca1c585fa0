// What must, and must not, outlast the removal of an entry.
import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { undoLastImport } from "../../features/import/undoImport";
import { forgetNote } from "../../features/letters/memoryActions";
import { MS_PER_DAY } from "../../utils/dates";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { completeExchange, getNextPrompt, installEchoWriter } from "../support/correspondence";
import { readRawText } from "../support/histories/diaryView";
import { importFile } from "../support/imports";
import { launchSyncDevice, syncDevices } from "../support/syncDevices";
import { launchRuntime, snapshotDiary, writeEntry } from "../support/testRuntime";

let phone;
let tablet;

beforeEach(async () => {
  const cloud = new Map();
  phone = await launchSyncDevice(cloud);
  tablet = await launchSyncDevice(cloud);
});

function resumeAfterDays(dayCount) {
  phone.clock.advanceTime(dayCount * MS_PER_DAY);
  return phone.runDueTasks();
}

async function eraseEntry({ store }, entryId) {
  await deleteEntry(store, entryId);
  await purgeEntries(store, [entryId]);
}

test.each([
  [{ mood: "sad" }, false],
  [{ title: "Unsaved" }, true],
  [{ body: "secret, continued" }, true]
])("a draft with %j outlives an erasure elsewhere: %s", async (fields, expected) => {
  const { id } = await writeEntry(phone, { body: "secret", photoContents: ["secret photo"] });
  await syncDevices(phone, tablet);
  const session = createEditorSession(tablet, { entryId: id });
  session.updateFields(fields);
  await session.interruptSession();

  await eraseEntry(phone, id);
  await syncDevices(phone, tablet);

  expect(readRawText(await launchRuntime(tablet)).includes("secret")).toBe(expected);
});

test.each([0, 31])(
  "a Merge %i days after a Replace all and an edit keeps its text",
  async (dayCount) => {
    const { id } = await writeEntry(phone, { body: "Shrot" });
    const oldBackup = await createBackupBytes(phone);
    await writeEntry(phone, { entryId: id, body: "Shrot, and a long paragraph" });
    const newBackup = await createBackupBytes(phone);
    await restoreBackupBytes(phone, oldBackup, "replace");
    await writeEntry(phone, { entryId: id, body: "Short" });
    await resumeAfterDays(dayCount);

    await restoreBackupBytes(phone, newBackup, "merge");

    expect(phone.store.getTrash()).toMatchObject([
      { body: "Shrot, and a long paragraph", trashReason: "conflict" }
    ]);
  }
);

test("a purge clears the Memory although the letter is corrupt", async () => {
  const runtime = await launchRuntime();
  installEchoWriter(runtime);
  const { entry } = await completeExchange(runtime, { body: "I met Rupert." });
  await runtime.storage.setMany({ [`letters/${entry.id}`]: "{" });
  const relaunched = await launchRuntime(runtime);

  await eraseEntry(relaunched, entry.id);

  expect(readRawText(relaunched)).not.toContain("Rupert");
});

test("a forgotten note stays forgotten after expiry and a Replace all", async () => {
  installEchoWriter(phone);
  const { entry } = await completeExchange(phone, { body: "I met Rupert." });
  const backupBytes = await createBackupBytes(phone);
  await forgetNote(phone.store, entry.id);
  await deleteEntry(phone.store, entry.id);
  await resumeAfterDays(31);

  await restoreBackupBytes(phone, backupBytes, "replace");

  expect(await getNextPrompt(phone)).not.toContain("Rupert");
});

describe("an imported entry", () => {
  const FILE = { zip: { "2021-03-14.md": "Imported ![](a.jpg)", "a.jpg": "a" } };
  const IMPORTED_DIARY = [{ body: "Imported", deleted: false, photos: ["a"] }];

  async function importAndUndoOnTablet() {
    await importFile(phone, FILE);
    await importFile(tablet, FILE);
    await undoLastImport(tablet);
  }

  test("survives the Undo of another device's unsynced import", async () => {
    await importAndUndoOnTablet();

    await syncDevices(tablet, phone, tablet);

    expect([phone, tablet].map(snapshotDiary)).toEqual([IMPORTED_DIARY, IMPORTED_DIARY]);
  });

  test("is not doubled when that device imports it again", async () => {
    await importAndUndoOnTablet();

    await importFile(tablet, FILE);
    await syncDevices(tablet, phone, tablet);

    expect([phone, tablet].map(snapshotDiary)).toEqual([IMPORTED_DIARY, IMPORTED_DIARY]);
  });

  test("can be imported again after a change, an Undo and expiry", async () => {
    await importFile(phone, FILE);
    await writeEntry(phone, { entryId: phone.store.getTimeline()[0].id, mood: "happy" });
    await undoLastImport(phone);
    await resumeAfterDays(31);

    await importFile(phone, FILE);
    await syncDevices(phone, tablet);

    expect(snapshotDiary(tablet)).toEqual(IMPORTED_DIARY);
  });

  test("can be imported again after a Replace all and expiry", async () => {
    const emptyBackup = await createBackupBytes(phone);
    await importFile(phone, FILE);
    await restoreBackupBytes(phone, emptyBackup, "replace");
    await resumeAfterDays(31);
    await syncDevices(phone, tablet);

    await importFile(phone, FILE);
    await syncDevices(phone, tablet);

    expect(snapshotDiary(tablet)).toEqual(IMPORTED_DIARY);
  });

  test("stays deleted after the user's own deletion has expired", async () => {
    await importFile(phone, FILE);
    await deleteEntry(phone.store, phone.store.getTimeline()[0].id);
    await resumeAfterDays(31);

    await importFile(phone, FILE);

    expect(snapshotDiary(phone)).toEqual([]);
  });
});
