import { exportBackup } from "../../features/backup/exportBackup";
import { listOfferedDrafts } from "../../features/diary/draftStorage";
import {
  deleteEntry,
  purgeEntries,
  restoreEntries,
  restoreEntry
} from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { MS_PER_DAY } from "../../utils/dates";
import { collectCrashOutcomes } from "../support/crashes";
import { readRawText } from "../support/histories/diaryView";
import {
  launchRuntime,
  listBodies,
  snapshotDiary,
  waitForFileCleanup,
  writeEntry
} from "../support/testRuntime";

const LIVE_DIARY = [{ body: "secret", deleted: false, photos: ["a"] }];
const TRASHED_DIARY = [{ body: "secret", deleted: true, photos: ["a"] }];

let runtime;
let entry;

function writeSampleEntry(device) {
  return writeEntry(device, { body: "secret", photoContents: ["a"] });
}

beforeEach(async () => {
  runtime = await launchRuntime();
  entry = await writeSampleEntry(runtime);
  await deleteEntry(runtime.store, entry.id);
});

test("a deleted entry leaves the timeline", () => {
  expect(listBodies(runtime)).toEqual([]);
});

test("a restored entry has its photos", async () => {
  await restoreEntry(runtime, entry.id);

  expect(snapshotDiary(runtime)).toEqual(LIVE_DIARY);
});

test("an entry is kept until 30 days have passed", async () => {
  runtime.clock.advanceTime(30 * MS_PER_DAY - 1);

  expect(snapshotDiary(await launchRuntime(runtime))).toEqual(TRASHED_DIARY);
});

test("after 30 days neither the text nor the files remain", async () => {
  runtime.clock.advanceTime(30 * MS_PER_DAY);

  await waitForFileCleanup(await launchRuntime(runtime));

  expect([...runtime.storage.values.values()].join()).not.toContain("secret");
  expect([...runtime.disk.contents.keys()]).toEqual([]);
});

test("a purge leaves a tombstone that lists what it had seen", async () => {
  await purgeEntries(runtime.store, [entry.id]);

  expect(runtime.store.getRecord("entries", entry.id)).toMatchObject({
    purged: true,
    revisionIds: entry.revisionIds,
    photoIds: [entry.coverPhotoId]
  });
});

test("a purge skips an entry that was restored in the meantime", async () => {
  await restoreEntry(runtime, entry.id);

  await purgeEntries(runtime.store, [entry.id]);

  expect(snapshotDiary(runtime)).toEqual(LIVE_DIARY);
});

test("a crash at any write of a delete and purge leaves a whole state", async () => {
  const outcomes = await collectCrashOutcomes(writeSampleEntry, async ({ store }, { id }) => {
    await deleteEntry(store, id);
    await purgeEntries(store, [id]);
  });

  expect(outcomes).toEqual([LIVE_DIARY, TRASHED_DIARY, []]);
});

test("Restore all restores every entry in one step", async () => {
  const otherEntry = await writeEntry(runtime, { body: "other" });
  await deleteEntry(runtime.store, otherEntry.id);

  await restoreEntries(runtime.store, [entry.id, otherEntry.id]);

  expect(listBodies(runtime).sort()).toEqual(["other", "secret"]);
});

async function storeEditDraft() {
  await restoreEntry(runtime, entry.id);
  const session = createEditorSession(runtime, { entryId: entry.id });
  session.updateText("body", "secret, continued");
  await session.storeDraft();
  runtime = await launchRuntime(runtime);
  await deleteEntry(runtime.store, entry.id);
}

test("an unsaved draft outlasts the expiry of its entry, with the photos", async () => {
  await storeEditDraft();
  runtime.clock.advanceTime(31 * MS_PER_DAY);
  runtime = await launchRuntime(runtime);
  await waitForFileCleanup(runtime);

  const [{ entryId }] = listOfferedDrafts(runtime.store);
  await createEditorSession(runtime, { entryId }).saveEntry();

  expect(snapshotDiary(runtime)).toEqual([{ ...LIVE_DIARY[0], body: "secret, continued" }]);
});

async function quarantineEntry() {
  const key = `entries/${entry.id}`;
  const text = runtime.storage.values.get(key);
  await runtime.storage.setMany({ [key]: text.slice(0, -1) });
  await launchRuntime(runtime);
  await runtime.storage.setMany({ [key]: text });
  runtime = await launchRuntime(runtime);
}

test.each([
  ["the last export", () => exportBackup(runtime)],
  ["the quarantine", quarantineEntry],
  ["a draft", storeEditDraft]
])("a purge also erases the text in %s", async (_location, copyText) => {
  await copyText();

  await purgeEntries(runtime.store, [entry.id]);

  await waitForFileCleanup(runtime);
  expect(readRawText(runtime)).not.toContain("secret");
});

describe("the retention period", () => {
  async function resumeAfterDays(dayCount) {
    runtime.clock.advanceTime(dayCount * MS_PER_DAY);
    await runtime.runDueTasks();
  }

  // The clock moves by each number of days in `before`, and after the deletion by those in `after`.
  describe.each([
    { clock: "a year behind", before: [100, -365], after: [365] },
    { clock: "a year behind, for a two-year-old entry", before: [730, -365], after: [365] },
    { clock: "a year behind, after having been ahead", before: [200, -565], after: [365] },
    { clock: "ahead, and then a year behind", before: [100], after: [-465, 365] },
    { clock: "a year ahead", before: [365], after: [-365] }
  ])("of a deletion with the clock $clock", ({ before, after }) => {
    beforeEach(async () => {
      await restoreEntry(runtime, entry.id);
      for (const dayCount of before) await resumeAfterDays(dayCount);
      await deleteEntry(runtime.store, entry.id);
      for (const dayCount of after) await resumeAfterDays(dayCount);
    });

    test("has not ended 29 days after the correction", async () => {
      await resumeAfterDays(29);

      expect(snapshotDiary(runtime)).toEqual(TRASHED_DIARY);
    });

    test("ends 30 days after the correction", async () => {
      await resumeAfterDays(30);

      expect(snapshotDiary(runtime)).toEqual([]);
    });
  });

  test("starts again with a second deletion", async () => {
    await resumeAfterDays(20);
    await restoreEntry(runtime, entry.id);
    await deleteEntry(runtime.store, entry.id);

    await resumeAfterDays(20);

    expect(snapshotDiary(runtime)).toEqual(TRASHED_DIARY);
  });
});
