// The files in test/fixtures stand for users' data. They are never edited or generated again.
// The version 2 cloud is encrypted with DIARY_KEY of dev/testLogins.cjs.
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { listOfferedDrafts } from "../../features/diary/draftStorage";
import { createEditorSession } from "../../features/editor/editorSession";
import { flattenRecordSet, isSyncedRecord } from "../../features/store/records";
import { createFakeStorage } from "../standins/fakeStorage";
import { restoreBackupBytes, unzipBytes } from "../support/backups";
import { createFakeServices } from "../support/fakeServices";
import { launchSyncDevice } from "../support/syncDevices";
import { launchRuntime } from "../support/testRuntime";

const BODY = "Tea at the café 🌙\nكان يوما جميلا.\n今日は晴れ。";

/** A Map from relative path to bytes, for every file under `directory`. */
function readFiles(directory) {
  return new Map(
    readdirSync(directory, { recursive: true })
      .filter((name) => statSync(path.join(directory, name)).isFile())
      .map((name) => [
        name.replaceAll(path.sep, "/"),
        Uint8Array.from(readFileSync(path.join(directory, name)))
      ])
  );
}

describe.each([
  { version: 1, sharedRecordCount: 11 },
  { version: 2, sharedRecordCount: 19 }
])("format version $version", ({ version, sharedRecordCount }) => {
  const getPath = (name) => path.join(__dirname, `../fixtures/v${version}`, name);
  const backupBytes = Uint8Array.from(readFileSync(getPath("backup.zip")));

  async function openStore() {
    const values = JSON.parse(readFileSync(getPath("storage.json")));
    const services = createFakeServices({
      storage: createFakeStorage(new Map(Object.entries(values)))
    });
    for (const [filePath, bytes] of readFiles(getPath("documents"))) {
      await services.files.writeBytes(filePath, bytes);
    }
    return launchRuntime(services);
  }

  async function openBackup() {
    const runtime = await launchRuntime();
    await restoreBackupBytes(runtime, backupBytes, "merge");
    return runtime;
  }

  function openCloud() {
    return launchSyncDevice(readFiles(getPath("cloud")));
  }

  describe.each([
    ["store", openStore],
    ["backup", openBackup],
    ["cloud", openCloud]
  ])("a %s", (_name, openFixture) => {
    test("opens with its text", async () => {
      const { store } = await openFixture();

      expect(store.getTimeline()).toContainEqual(
        expect.objectContaining({ entryDate: "2027-01-04", body: BODY })
      );
    });

    test("opens with every field of every shared record", async () => {
      const data = JSON.parse((await unzipBytes(backupBytes))["data.json"]);
      const expectedItems = flattenRecordSet(data).filter(({ tableName, record }) =>
        isSyncedRecord(tableName, record)
      );

      const { store } = await openFixture();

      expect(expectedItems).toHaveLength(sharedRecordCount);
      expect(store.listRecords("entries")).toHaveLength(data.entries.length);
      for (const { tableName, record } of expectedItems) {
        expect(store.getRecord(tableName, record.id)).toMatchObject(record);
      }
    });

    test("opens with its photos byte for byte", async () => {
      const { disk } = await openFixture();

      const photoFiles = [...disk.contents].filter(([filePath]) => filePath.startsWith("photos/"));
      expect(new Map(photoFiles)).toEqual(readFiles(getPath("documents")));
    });
  });

  test.each([
    ["store", openStore],
    ["backup", openBackup]
  ])("a %s keeps the look", async (_name, openFixture) => {
    const { store } = await openFixture();

    expect(store.getSettings()).toMatchObject({ theme: "sage", paper: "dotted" });
  });

  test("a store keeps its draft", async () => {
    const runtime = await openStore();

    const [{ entryId }] = listOfferedDrafts(runtime.store);

    expect(createEditorSession(runtime, { entryId }).getFields().body).toBe("An unfinished page");
  });
});
