import { deleteEntry, purgeEntries, restoreEntry } from "../../features/diary/trash";
import { MS_PER_DAY } from "../../utils/dates";
import { collectCrashOutcomes } from "../support/crashes";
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

test("an entry that is deleted while the clock is a year behind does not expire early", async () => {
  await restoreEntry(runtime, entry.id);
  runtime.clock.advanceTime(-365 * MS_PER_DAY);
  await deleteEntry(runtime.store, entry.id);

  runtime.clock.advanceTime(365 * MS_PER_DAY);

  expect(snapshotDiary(await launchRuntime(runtime))).toEqual(TRASHED_DIARY);
});
