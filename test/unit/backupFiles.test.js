import { createBackupBytes, restoreBackupBytes, unzipBytes, zipFiles } from "../support/backups";
import { launchRuntime, snapshotDiary, writeEntry } from "../support/testRuntime";

const BODY = "Café 🌙\nsecond line";
const PHOTO_CONTENT = "photo bytes ".repeat(20);

let backupBytes;
let files;
let photoPath;

beforeAll(async () => {
  const runtime = await launchRuntime();
  const entry = await writeEntry(runtime, { body: BODY, photoContents: [PHOTO_CONTENT] });
  photoPath = `photos/${entry.coverPhotoId}.jpg`;
  backupBytes = Buffer.from(await createBackupBytes(runtime));
  files = await unzipBytes(backupBytes);
});

function renameFiles(getName) {
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [getName(name), bytes]));
}

function zipWithText(changeText) {
  return zipFiles({ ...files, "data.json": changeText(String(files["data.json"])) });
}

function zipWithData(changeData) {
  const data = JSON.parse(files["data.json"]);
  changeData(data);
  return zipWithText(() => JSON.stringify(data));
}

function patchBackup(marker, offset, value) {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUInt32LE(value, bytes.indexOf(marker) + offset);
  return bytes;
}

test.each([
  ["a top directory", () => zipFiles(renameFiles((name) => `Mein Tagebuch ü/${name}`))],
  [
    "macOS metadata and data descriptors",
    () =>
      zipFiles(
        {
          ...renameFiles((name) => `backup/${name}`),
          "__MACOSX/backup/._data.json": "fork",
          "backup/.DS_Store": "store"
        },
        { compression: "DEFLATE", streamFiles: true, platform: "UNIX" }
      )
  ],
  ["backslashes", () => zipFiles(renameFiles((name) => `backup/${name}`.replaceAll("/", "\\")))],
  ["deflated photos", () => zipFiles(files, { compression: "DEFLATE" })],
  ["an archive comment", () => zipFiles(files, { comment: "Made on holiday" })],
  ["a byte-order mark", () => zipWithText((text) => `\uFEFF${text}`)],
  ["CRLF line ends", () => zipWithText((text) => text.replaceAll("\n", "\r\n"))]
])("a backup zipped again with %s restores the same", async (_description, createBytes) => {
  const runtime = await launchRuntime();

  await restoreBackupBytes(runtime, await createBytes(), "replace");

  expect(snapshotDiary(runtime)).toEqual([{ body: BODY, deleted: false, photos: [PHOTO_CONTENT] }]);
});

test.each([
  ["no bytes", "empty", () => new Uint8Array(0)],
  ["plain text", "notAZip", () => "Shopping list"],
  ["its first half only", "truncated", () => backupBytes.subarray(0, backupBytes.length / 2)],
  ["unrelated files", "notABackup", () => zipFiles({ "notes.txt": "text" })],
  ["another app's data.json", "notABackup", () => zipWithText(() => '{"entries":[]}')],
  [
    "two backups",
    "severalBackups",
    () => zipFiles({ ...files, ...renameFiles((name) => `b/${name}`) })
  ],
  ["a changed text byte", "corrupt", () => patchBackup("second line", 0, 0x61616161)],
  ["a password", "encrypted", () => patchBackup("PK\x01\x02", 8, 1)],
  ["bzip2 compression", "unsupportedCompression", () => patchBackup("PK\x01\x02", 10, 12)],
  ["a 1 GB photo", "tooLarge", () => patchBackup("PK\x01\x02", 24, 2 ** 30)],
  [
    "UTF-16 text",
    "wrongEncoding",
    () => zipWithText((text) => Buffer.from(`\uFEFF${text}`, "utf16le"))
  ],
  ["cut-off JSON", "invalidJson", () => zipWithText((text) => text.slice(0, -10))],
  ["no entries table", "invalidRecord", () => zipWithData((data) => delete data.entries)],
  ["an unknown mood", "invalidRecord", () => zipWithData((data) => (data.entries[0].mood = "odd"))],
  [
    "a path as a file name",
    "invalidRecord",
    () => zipWithData((data) => (data.photos[0].fileName = "../a.jpg"))
  ],
  ["a newer version", "newerFormat", () => zipWithData((data) => (data.formatVersion = 3))]
])(
  "a file with %s is rejected as %s and changes nothing",
  async (_description, reason, createBytes) => {
    const runtime = await launchRuntime();
    await writeEntry(runtime, { body: "local", photoContents: ["b"] });
    const readDevice = () => [[...runtime.storage.values], [...runtime.disk.contents]];
    const deviceBefore = readDevice();

    const restore = restoreBackupBytes(runtime, await createBytes(), "replace");

    await expect(restore).rejects.toMatchObject({ reason });
    expect(readDevice()).toEqual(deviceBefore);
  }
);

test("a file that no record names is not unpacked", async () => {
  const runtime = await launchRuntime();

  await restoreBackupBytes(runtime, await zipFiles({ ...files, "photos/extra.jpg": "x" }), "merge");

  expect([...runtime.disk.contents.keys()]).toEqual([photoPath]);
});

test("a backup cannot change the lock setting", async () => {
  const runtime = await launchRuntime();
  const setting = { id: "lockEnabled", value: true, updatedAt: "2030-01-01T00:00:00.000Z" };

  await restoreBackupBytes(
    runtime,
    await zipWithData((data) => data.settings.push(setting)),
    "merge"
  );

  expect(runtime.store.getSettings().lockEnabled).toBe(false);
});
