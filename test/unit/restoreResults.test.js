import { describeConflicts } from "../../components/Backup/conflictMessages";
import { describeRestore } from "../../components/Backup/restoreMessages";
import { summarizeLostFiles } from "../../features/backup/lostFiles";
import { stageBackup } from "../../features/backup/restoreBackup";
import { encodeText } from "../../utils/bytes";
import { createFakeStorage } from "../standins/fakeStorage";
import { createBackupBytes, restoreBackupBytes, unzipBytes, zipFiles } from "../support/backups";
import { TTF_BYTES } from "../support/fontFiles.cjs";
import { createCachedFile, launchRuntime, snapshotDiary, writeEntry } from "../support/testRuntime";

const WALK = { body: "walk", deleted: false, photos: ["first photo", "second photo"] };
const SOUP = { body: "soup", deleted: false, photos: [] };

let runtime;
let walkEntry;
let photoPath;
let backupBytes;

beforeEach(async () => {
  runtime = await launchRuntime();
  walkEntry = await writeEntry(runtime, { body: WALK.body, photoContents: WALK.photos });
  await writeEntry(runtime, { body: SOUP.body });
  photoPath = `photos/${walkEntry.coverPhotoId}.jpg`;
  backupBytes = await createBackupBytes(runtime);
});

async function removeFiles(bytes, pathPrefix) {
  const files = Object.entries(await unzipBytes(bytes));
  return zipFiles(Object.fromEntries(files.filter(([path]) => !path.startsWith(pathPrefix))));
}

describe("a restore says", () => {
  async function restoreAndDescribe(device, mode) {
    return describeRestore(await restoreBackupBytes(device, backupBytes, mode));
  }

  test("how many pages it added", async () => {
    const { message } = await restoreAndDescribe(await launchRuntime(), "merge");

    expect(message).toBe("2 pages added.");
  });

  test.each(["merge", "replace"])("that nothing was new (%s)", async (mode) => {
    expect((await restoreAndDescribe(runtime, mode)).title).toBe("Nothing was new in this backup");
  });

  test.each([{ body: "longer" }, { mood: "calm" }, { photoContents: ["third photo"] }])(
    "that a page with %j was updated",
    async (fields) => {
      const otherRuntime = await launchRuntime();
      await restoreBackupBytes(otherRuntime, backupBytes, "merge");
      await writeEntry(runtime, { entryId: walkEntry.id, ...fields });
      await writeEntry(runtime, { body: "new" });
      backupBytes = await createBackupBytes(runtime);

      const { message } = await restoreAndDescribe(otherRuntime, "merge");

      expect(message).toBe("1 page added, 1 updated.");
    }
  );

  test("what Replace all removed", async () => {
    await writeEntry(runtime, { body: "new" });
    await runtime.store.updateSettings({ theme: "sage" });

    const { message } = await restoreAndDescribe(runtime, "replace");

    expect(message).toBe("1 page put in Recently deleted, 1 setting changed.");
  });

  test("that it repaired a photo", async () => {
    await runtime.files.deleteFile(photoPath);

    expect((await restoreAndDescribe(runtime, "merge")).message).toBe("1 photo repaired.");
  });
});

describe.each([
  ["missing", () => removeFiles(backupBytes, photoPath)],
  [
    "corrupt",
    () => {
      const bytes = Buffer.from(backupBytes);
      bytes[bytes.indexOf("first photo")] = 0;
      return bytes;
    }
  ]
])("a backup with a %s photo", (_fault, createBytes) => {
  async function summarizeOnDevice(device) {
    const uri = await createCachedFile(device, await createBytes());
    return summarizeLostFiles(await stageBackup(device, uri));
  }

  test("names the affected entry", async () => {
    const summary = await summarizeOnDevice(await launchRuntime());

    expect(summary).toMatchObject({ photoCount: 1, entries: [{ body: "walk" }] });
  });

  test("reports nothing on a device that has the photo", async () => {
    expect((await summarizeOnDevice(runtime)).photoCount).toBe(0);
  });

  test("restores the rest", async () => {
    const newRuntime = await launchRuntime();

    await restoreBackupBytes(newRuntime, await createBytes(), "merge");

    expect(snapshotDiary(newRuntime)).toEqual([SOUP, { ...WALK, photos: ["second photo"] }]);
  });

  test("does not remove the device's own copy", async () => {
    await restoreBackupBytes(runtime, await createBytes(), "replace");

    expect(snapshotDiary(runtime)).toEqual([SOUP, WALK]);
  });
});

test("a backup without its font restores the entries in the default typeface", async () => {
  const uri = await createCachedFile(runtime, TTF_BYTES);
  await runtime.customFont.importFont({ name: "a.ttf", uri });
  const bytes = await removeFiles(await createBackupBytes(runtime), "fonts/");
  const newRuntime = await launchRuntime();

  await restoreBackupBytes(newRuntime, bytes, "replace");

  expect(snapshotDiary(newRuntime)).toEqual([SOUP, WALK]);
  expect(newRuntime.store.getSettings()).toMatchObject({ fontKind: "serif", customFontFile: null });
});

test.each(["first", "", "first phoTo", "<html>an error page</html>"])(
  "a local photo that reads %j is repaired",
  async (content) => {
    await runtime.files.writeBytes(photoPath, encodeText(content));

    await restoreBackupBytes(runtime, backupBytes, "merge");

    expect(snapshotDiary(runtime)).toEqual([SOUP, WALK]);
  }
);

test.each([
  ["cut off", [0xff, 0xd8, 1]],
  ["no JPEG", [60, 104, 116, 109, 108, 62]]
])("a backup's photo that is %s does not overwrite a whole one", async (_fault, damagedBytes) => {
  const wholeBytes = Uint8Array.of(0xff, 0xd8, 1, 2, 0xff, 0xd9);
  await runtime.files.writeBytes(photoPath, Uint8Array.from(damagedBytes));
  const damagedBackup = await createBackupBytes(runtime);
  await runtime.files.writeBytes(photoPath, wholeBytes);

  await restoreBackupBytes(runtime, damagedBackup, "merge");

  expect(await runtime.files.readBytes(photoPath)).toEqual(wholeBytes);
});

describe("photo files beside an empty database", () => {
  const launchWithoutDatabase = () => launchRuntime({ ...runtime, storage: createFakeStorage() });

  test("survive the first launch", async () => {
    const { files } = await launchWithoutDatabase();

    expect(await files.listFileNames("photos")).toHaveLength(2);
  });

  test("survive a launch after a new entry", async () => {
    const emptyRuntime = await launchWithoutDatabase();
    await writeEntry(emptyRuntime, { body: "new", photoContents: ["third photo"] });

    const { files } = await launchRuntime(emptyRuntime);

    expect(await files.listFileNames("photos")).toHaveLength(3);
  });
});

describe("the conflict notice", () => {
  const DATES = { formatShortDate: () => "7 January" };
  const buildCopy = (copiedFromId, title, body = "") => ({ copiedFromId, title, body });

  test("names an untitled page by its opening words", () => {
    expect(describeConflicts([buildCopy("a", "", "A good,\nplain day")], DATES)).toEqual({
      title: "1 page changed in two places",
      message: "“A good, plain day”. See the other version."
    });
  });

  test("counts pages and not copies", () => {
    const copies = ["Soup", "Soup", "Walk", "Rain"].map((title) => buildCopy(title, title));

    expect(describeConflicts(copies, DATES)).toEqual({
      title: "3 pages changed in two places",
      message: "“Soup”, “Walk” and 1 more. See the other versions."
    });
  });
});
