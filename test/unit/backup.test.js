import { PASSCODE } from "../../dev/testLogins.cjs";
import { isBackupReminderDue } from "../../features/backup/backupReminder";
import { exportBackup } from "../../features/backup/exportBackup";
import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { buildRecordSet } from "../../features/store/records";
import { MS_PER_DAY } from "../../utils/dates";
import { createBackupBytes, restoreBackupBytes, unzipBytes } from "../support/backups";
import { collectCrashOutcomes } from "../support/crashes";
import { TTF_BYTES } from "../support/fontFiles.cjs";
import {
  createCachedFile,
  launchRuntime,
  listBodies,
  skipToNextMorning,
  snapshotDiary,
  writeEntry
} from "../support/testRuntime";

const BACKED_UP = { body: "backed up", deleted: false, photos: ["a"] };

let runtime;
let entry;
let backupBytes;

beforeEach(async () => {
  runtime = await launchRuntime();
  entry = await writeEntry(runtime, { body: "backed up", photoContents: ["a"] });
  backupBytes = await createBackupBytes(runtime);
});

async function purgeEntry() {
  await deleteEntry(runtime.store, entry.id);
  await purgeEntries(runtime.store, [entry.id]);
}

async function copyToNewDevice() {
  const newRuntime = await launchRuntime();
  await restoreBackupBytes(newRuntime, await createBackupBytes(runtime), "merge");
  return newRuntime;
}

describe("an export", () => {
  test("has a dated name", async () => {
    expect((await exportBackup(runtime)).path).toMatch(/\/dear-morrow-2027-01-07\.zip$/);
  });

  test("opens in an independent zip reader", async () => {
    const files = await unzipBytes(backupBytes);

    expect(JSON.parse(files["data.json"]).entries).toEqual([entry]);
    expect(String(files[`photos/${entry.coverPhotoId}.jpg`])).toBe("a");
  });

  test("holds no draft and no lock setting", async () => {
    await runtime.appLock.enableLock(PASSCODE);
    const session = createEditorSession(runtime);
    session.updateText("body", "unfinished");
    await session.storeDraft();

    const files = await unzipBytes(await createBackupBytes(runtime));

    expect(String(files["data.json"])).not.toMatch(/unfinished|lockEnabled|passcode/i);
  });

  test("leaves no file when it is cancelled", async () => {
    const options = { signal: AbortSignal.abort() };

    await expect(exportBackup(runtime, options)).rejects.toMatchObject({ reason: "cancelled" });

    expect(await runtime.files.listFileNames("tmp")).toEqual([]);
  });
});

describe("a new device receives", () => {
  test("every record", async () => {
    await skipToNextMorning(runtime);
    await runtime.store.updateSettings({ theme: "sage" });

    const { store } = await copyToNewDevice();

    expect(buildRecordSet(store.listRecords)).toEqual(buildRecordSet(runtime.store.listRecords));
  });

  test("emoji that lie across character 16,384", async () => {
    const bodies = ["🌙".repeat(12000), `x${"🌙".repeat(12000)}`];
    for (const body of bodies) await writeEntry(runtime, { body });

    expect(listBodies(await copyToNewDevice())).toEqual(expect.arrayContaining(bodies));
  });

  test("the imported font", async () => {
    await runtime.customFont.importFont({
      name: "a.ttf",
      uri: await createCachedFile(runtime, TTF_BYTES)
    });

    const { customFont } = await copyToNewDevice();

    expect(customFont.getState()).toEqual(runtime.customFont.getState());
  });

  test("the text when a photo had not yet been synced to the old device", async () => {
    await runtime.files.deleteDirectory("photos");

    expect(snapshotDiary(await copyToNewDevice())).toEqual([{ ...BACKED_UP, photos: [null] }]);
  });
});

describe("merge", () => {
  test("keeps a newer local edit", async () => {
    await writeEntry(runtime, { entryId: entry.id, body: "edited" });

    await restoreBackupBytes(runtime, backupBytes, "merge");

    expect(snapshotDiary(runtime)).toEqual([{ ...BACKED_UP, body: "edited" }]);
  });

  test("takes a newer edit from the backup", async () => {
    const otherRuntime = await copyToNewDevice();
    await writeEntry(otherRuntime, { entryId: entry.id, body: "edited" });

    await restoreBackupBytes(runtime, await createBackupBytes(otherRuntime), "merge");

    expect(snapshotDiary(runtime)).toEqual([{ ...BACKED_UP, body: "edited" }]);
  });

  test("revives neither a purged entry nor its file", async () => {
    await purgeEntry();

    await restoreBackupBytes(runtime, backupBytes, "merge");

    expect(snapshotDiary(runtime)).toEqual([]);
    expect(await runtime.files.listFileNames("photos")).toEqual([]);
  });
});

describe("replace all", () => {
  test("revives a purged entry with its photo", async () => {
    await purgeEntry();

    await restoreBackupBytes(runtime, backupBytes, "replace");

    expect(snapshotDiary(await launchRuntime(runtime))).toEqual([BACKED_UP]);
  });

  test("moves an entry that the backup lacks to the trash", async () => {
    await writeEntry(runtime, { body: "newer", photoContents: ["b"] });

    await restoreBackupBytes(runtime, backupBytes, "replace");

    expect(snapshotDiary(runtime)).toEqual([
      BACKED_UP,
      { body: "newer", deleted: true, photos: ["b"] }
    ]);
  });

  test("moves overwritten text and added photos to the trash", async () => {
    await writeEntry(runtime, { entryId: entry.id, body: "edited", photoContents: ["b"] });

    await restoreBackupBytes(runtime, backupBytes, "replace");

    expect(snapshotDiary(runtime)).toEqual([
      BACKED_UP,
      { body: "edited", deleted: true, photos: ["b"] }
    ]);
  });

  test("keeps a letter that was delivered after the backup", async () => {
    await skipToNextMorning(runtime);

    await restoreBackupBytes(runtime, backupBytes, "replace");

    expect(runtime.store.getRecord("letters", entry.id).state).toBe("delivered");
  });
});

test.each(["merge", "replace"])(
  "a crash at any write of a %s leaves the old or the new diary",
  async (mode) => {
    const local = { body: "local", deleted: false, photos: ["b"] };

    const outcomes = await collectCrashOutcomes(
      (device) => writeEntry(device, { body: "local", photoContents: ["b"] }),
      (device) => restoreBackupBytes(device, backupBytes, mode)
    );

    expect(outcomes).toEqual([[local], [BACKED_UP, { ...local, deleted: mode === "replace" }]]);
  }
);

test.each([
  { entryAge: 29, backupAge: null, dismissalAge: null, expected: false },
  { entryAge: 31, backupAge: null, dismissalAge: null, expected: true },
  { entryAge: 31, backupAge: 5, dismissalAge: null, expected: false },
  { entryAge: 31, backupAge: 60, dismissalAge: null, expected: true },
  { entryAge: 90, backupAge: null, dismissalAge: 29, expected: false },
  { entryAge: 90, backupAge: null, dismissalAge: 31, expected: true }
])(
  "the backup reminder, by ages in days: %j",
  ({ entryAge, backupAge, dismissalAge, expected }) => {
    const now = runtime.clock.getNow();
    const toTimestamp = (days) => days && new Date(now - days * MS_PER_DAY).toISOString();

    const isDue = isBackupReminderDue({
      timeline: [{ createdAt: toTimestamp(entryAge) }],
      lastBackupAt: toTimestamp(backupAge),
      dismissedAt: toTimestamp(dismissalAge),
      now
    });

    expect(isDue).toBe(expected);
  }
);
