import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { commitImport } from "../../features/import/commitImport";
import { undoLastImport } from "../../features/import/undoImport";
import { buildDayOneZip } from "../support/diaryExports.cjs";
import { importFile, listPages, planFile } from "../support/imports";
import { launchSyncDevice, syncDevices } from "../support/syncDevices";
import {
  launchRuntime,
  listBodies,
  snapshotDiary,
  waitForFileCleanup,
  writeEntry
} from "../support/testRuntime";

const FILE = { zip: { "2021-03-14.md": "Imported ![](a.jpg)", "a.jpg": "a" } };
const IMPORTED = { body: "Imported", deleted: false, photos: ["a"] };
const EDITED = { ...IMPORTED, body: "Edited" };

function getImportedId({ store }) {
  return store.getTimeline().find((entry) => entry.body === "Imported").id;
}

function editImportedPage(runtime) {
  return writeEntry(runtime, { entryId: getImportedId(runtime), body: "Edited" });
}

async function launchWithImport() {
  const runtime = await launchRuntime();
  await importFile(runtime, FILE);
  return runtime;
}

async function launchSyncedDevices() {
  const cloud = new Map();
  return [await launchSyncDevice(cloud), await launchSyncDevice(cloud)];
}

test("a second import adds nothing and keeps an edit", async () => {
  const runtime = await launchWithImport();
  await editImportedPage(runtime);

  const { counts } = await importFile(runtime, FILE);

  expect(counts).toEqual({ new: 0, present: 1, deleted: 0 });
  expect(snapshotDiary(runtime)).toEqual([EDITED]);
});

test("a later export in another folder adds only its new page", async () => {
  const runtime = await launchWithImport();
  const zip = {
    "Later/14 March 2021.md": "Imported ![](a.jpg)\r\n",
    "Later/a.jpg": "a",
    "Later/2021-03-15.md": "New"
  };

  await importFile(runtime, { zip });

  expect(listBodies(runtime)).toEqual(["New", "Imported"]);
});

test("a page that was deleted for good stays deleted", async () => {
  const runtime = await launchWithImport();
  const entryId = getImportedId(runtime);
  await deleteEntry(runtime.store, entryId);
  await purgeEntries(runtime.store, [entryId]);

  const { counts } = await importFile(runtime, FILE);

  expect(counts).toEqual({ new: 0, present: 0, deleted: 1 });
  expect(snapshotDiary(runtime)).toEqual([]);
});

test("a photo that the first file lacked comes once, on a further page", async () => {
  const runtime = await launchRuntime();
  const wholeFile = buildDayOneZip({ text: "Text" }, ["a", "b"]);
  await importFile(runtime, buildDayOneZip({ text: "Text" }, ["a", "b"], ["b"]));

  await importFile(runtime, wholeFile);
  await importFile(runtime, wholeFile);

  expect(listPages(runtime)).toMatchObject([
    { body: "Text", photos: ["b"] },
    { body: "", photos: ["a"] }
  ]);
});

test("two devices in different zones that import one file hold it once", async () => {
  const [first, second] = await launchSyncedDevices();
  second.clock.setTimeZone("Asia/Tokyo");
  await importFile(first, FILE);
  await importFile(second, FILE);

  await syncDevices(first, second, first);

  expect([snapshotDiary(first), snapshotDiary(second)]).toEqual([[IMPORTED], [IMPORTED]]);
});

test("two devices that import different versions of one entry keep both texts", async () => {
  const [first, second] = await launchSyncedDevices();
  await importFile(first, buildDayOneZip({ text: "Earlier" }, []));
  await importFile(second, buildDayOneZip({ text: "Later" }, []));

  await syncDevices(first, second, first);

  expect(snapshotDiary(first).map((entry) => entry.body)).toEqual(["Earlier", "Later"]);
  expect(listBodies(first)).toHaveLength(1);
});

test("a later import on another device does not overwrite an edit", async () => {
  const [first, second] = await launchSyncedDevices();
  await importFile(first, FILE);
  await editImportedPage(first);
  second.clock.setNow("2027-02-01T12:00:00.000Z");
  await importFile(second, FILE);

  await syncDevices(first, second, first);

  expect([snapshotDiary(first), snapshotDiary(second)]).toEqual([[EDITED], [EDITED]]);
});

test("an edit that sync brings during the preview is not overwritten", async () => {
  const [first, second] = await launchSyncedDevices();
  const plan = await planFile(second, FILE);
  await importFile(first, FILE);
  await editImportedPage(first);
  await syncDevices(first, second);

  const { pageCount } = await commitImport(second, plan);

  expect(pageCount).toBe(0);
  expect(snapshotDiary(second)).toEqual([EDITED]);
});

test("Undo after a relaunch removes the import's pages and photos, and no others", async () => {
  const runtime = await launchRuntime();
  await importFile(runtime, { name: "2020-01-01.txt", content: "Earlier" });
  await importFile(runtime, FILE);
  const relaunched = await launchRuntime(runtime);

  await undoLastImport(relaunched);
  await waitForFileCleanup(relaunched);

  expect(snapshotDiary(relaunched)).toEqual([{ body: "Earlier", deleted: false, photos: [] }]);
  expect(await relaunched.files.listFileNames("photos")).toEqual([]);
});

test("Undo moves a page that was edited to the trash", async () => {
  const runtime = await launchWithImport();
  await editImportedPage(runtime);

  expect(await undoLastImport(runtime)).toEqual({ erasedCount: 0, trashedCount: 1 });
  expect(snapshotDiary(runtime)).toEqual([{ ...EDITED, deleted: true }]);
});

test("Undo keeps a photo that the user added to a page", async () => {
  const runtime = await launchWithImport();
  await writeEntry(runtime, { entryId: getImportedId(runtime), photoContents: ["own"] });

  await undoLastImport(runtime);
  await waitForFileCleanup(runtime);

  expect(snapshotDiary(runtime)).toEqual([{ ...IMPORTED, deleted: true, photos: ["a", "own"] }]);
});

test("an import that adds nothing leaves the earlier one to undo", async () => {
  const runtime = await launchWithImport();
  await importFile(runtime, FILE);

  await undoLastImport(runtime);

  expect(snapshotDiary(runtime)).toEqual([]);
});

test("Undo reaches a synced device", async () => {
  const [first, second] = await launchSyncedDevices();
  await importFile(first, FILE);
  await syncDevices(first, second);

  await undoLastImport(first);
  await syncDevices(first, second);

  expect(snapshotDiary(second)).toEqual([]);
});

test("an undone file can be imported again, on both devices, and is held once", async () => {
  const [first, second] = await launchSyncedDevices();
  await importFile(first, FILE);
  await undoLastImport(first);
  await syncDevices(first, second);

  await importFile(first, FILE);
  await importFile(second, FILE);
  await syncDevices(first, second, first);

  expect([snapshotDiary(first), snapshotDiary(second)]).toEqual([[IMPORTED], [IMPORTED]]);
});
