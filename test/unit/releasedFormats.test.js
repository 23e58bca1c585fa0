// The files in test/fixtures/v1 stand for users' data. They are never edited or generated again.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { listOfferedDrafts } from "../../features/diary/draftStorage";
import { createEditorSession } from "../../features/editor/editorSession";
import { flattenRecordSet, isSyncedRecord } from "../../features/store/records";
import { createFakeStorage } from "../standins/fakeStorage";
import { restoreBackupBytes, unzipBytes } from "../support/backups";
import { createFakeServices } from "../support/fakeServices";
import { connectBatchStore } from "../support/syncDevices";
import { launchRuntime } from "../support/testRuntime";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/v1");

function readFixture(...segments) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, ...segments));
}

/** `[path, bytes]` for each file in `directory` of the fixture `rootName`. */
function readFixtureFiles(rootName, directory) {
  return readdirSync(path.join(FIXTURE_DIRECTORY, rootName, directory)).map((fileName) => [
    `${directory}/${fileName}`,
    Uint8Array.from(readFixture(rootName, directory, fileName))
  ]);
}

async function openStore() {
  const storage = createFakeStorage(
    new Map(Object.entries(JSON.parse(readFixture("storage.json"))))
  );
  const services = createFakeServices({ storage });
  for (const [filePath, bytes] of readFixtureFiles("documents", "photos")) {
    await services.files.writeBytes(filePath, bytes);
  }
  return launchRuntime(services);
}

async function openBackup() {
  const runtime = await launchRuntime();
  await restoreBackupBytes(runtime, Uint8Array.from(readFixture("backup.zip")), "merge");
  return runtime;
}

function openCloud() {
  const files = ["batches", "photos"].flatMap((directory) => readFixtureFiles("cloud", directory));
  return launchRuntime(connectBatchStore(createFakeServices(), new Map(files)));
}

describe.each([
  ["store", openStore],
  ["backup", openBackup],
  ["cloud", openCloud]
])("a version 1 %s", (_name, openFixture) => {
  test("opens with its text", async () => {
    const { store } = await openFixture();

    expect(store.getTimeline()).toMatchObject([
      { entryDate: "2027-01-04", body: "Tea at the café 🌙\nكان يوما جميلا.\n今日は晴れ。" }
    ]);
  });

  test("opens with every field of every shared record", async () => {
    const data = JSON.parse((await unzipBytes(readFixture("backup.zip")))["data.json"]);
    const expectedItems = flattenRecordSet(data).filter(({ tableName, record }) =>
      isSyncedRecord(tableName, record)
    );

    const { store } = await openFixture();

    expect(expectedItems).toHaveLength(11);
    for (const { tableName, record } of expectedItems) {
      expect(store.getRecord(tableName, record.id)).toMatchObject(record);
    }
  });

  test("opens with its photos byte for byte", async () => {
    const { disk } = await openFixture();

    expect(
      new Map([...disk.contents].filter(([filePath]) => filePath.startsWith("photos/")))
    ).toEqual(new Map(readFixtureFiles("documents", "photos")));
  });
});

test.each([
  ["store", openStore],
  ["backup", openBackup]
])("a version 1 %s keeps the look", async (_name, openFixture) => {
  const { store } = await openFixture();

  expect(store.getSettings()).toMatchObject({ theme: "sage", paper: "dotted" });
});

test("a version 1 store keeps its draft", async () => {
  const runtime = await openStore();

  const [{ entryId }] = listOfferedDrafts(runtime.store);

  expect(createEditorSession(runtime, { entryId }).getFields().body).toBe("An unfinished page");
});
