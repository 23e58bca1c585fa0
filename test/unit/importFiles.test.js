import { MAX_ENTRY_COUNT } from "../../features/import/importLimits";
import { createBackupBytes, zipFiles } from "../support/backups";
import { buildDaylioCsv, buildDayOneJson } from "../support/diaryExports.cjs";
import { importFile, importOnNewDevice, pickFile } from "../support/imports";
import { launchRuntime } from "../support/testRuntime";

const JOURNAL = buildDayOneJson([{ text: "Text" }]);
const CSV = buildDaylioCsv(["2022-10-30,,,20:00,good,,,Café"]);

async function patchDirectory(offset, value) {
  const bytes = Buffer.from(await zipFiles({ "Journal.json": JOURNAL }));
  bytes.writeUInt32LE(value, bytes.indexOf("PK\x01\x02") + offset);
  return bytes;
}

test.each([
  ["dayOne", { name: "download", content: JOURNAL }],
  ["dayOne", { zip: { "data.json": JOURNAL } }],
  ["daylio", { name: "daylio_2024_01_31.txt", content: CSV }],
  ["datedText", { zip: { "2021-03-14.md": "Text" } }],
  [null, { zip: { "notes.txt": "Text" } }],
  [null, { name: "backup.zip", content: "PK\x03\x04 cut off" }]
])("the picker recognises %s by content", async (format, file) => {
  expect(await pickFile(await launchRuntime(), file)).toBe(format);
});

test("the picker recognises a backup, also when zipped again", async () => {
  const runtime = await launchRuntime();
  const content = await createBackupBytes(runtime);

  expect(await pickFile(runtime, { content })).toBe("backup");
  expect(await pickFile(runtime, { zip: { "backup.zip": content } })).toBe("backup");
});

test("a zip that was zipped again imports the same", async () => {
  const zip = { "Downloads/export.zip": await zipFiles({ "Journal.json": JOURNAL }) };

  expect((await importOnNewDevice({ zip })).pages).toMatchObject([{ body: "Text" }]);
});

test.each([
  ["no bytes", "empty", () => ({ content: "" })],
  [
    "a picture",
    "unknownFormat",
    () => ({ name: "2021-03-14.jpg", content: Uint8Array.of(255, 216) })
  ],
  ["an empty zip", "unknownFormat", () => ({ zip: {} })],
  [
    "other JSON",
    "unknownFormat",
    () => ({ name: "a.json", content: '{"entries":[{"body":"a"}]}' })
  ],
  ["undated text", "undatedFile", () => ({ name: "notes.txt", content: "Text" })],
  ["cut-off JSON", "damagedFile", () => ({ name: "a.json", content: JOURNAL.slice(0, -5) })],
  ["an empty journal", "noEntries", () => ({ name: "a.json", content: buildDayOneJson([]) })],
  [
    "UTF-16",
    "wrongEncoding",
    () => ({ name: "a.csv", content: Buffer.from(`\uFEFF${CSV}`, "utf16le") })
  ],
  ["Latin-1", "wrongEncoding", () => ({ name: "a.csv", content: Buffer.from(CSV, "latin1") })],
  ["several zips", "innerZip", () => ({ zip: { "a.zip": "a", "b.zip": "b" } })],
  ["a cut-off zip", "truncated", () => ({ content: "PK\x03\x04 cut off" })],
  ["a password", "encrypted", async () => ({ content: await patchDirectory(8, 1) })],
  ["1 GB of text", "tooMuchText", async () => ({ content: await patchDirectory(24, 2 ** 30) })],
  [
    "11 MB for one day",
    "oversizedFile",
    () => ({ name: "2021-03-14.md", content: Buffer.alloc(11e6, "a") })
  ],
  [
    "too many entries",
    "tooManyEntries",
    () => ({ name: "a.json", content: buildDayOneJson(Array(MAX_ENTRY_COUNT + 1).fill({})) })
  ]
])(
  "a file with %s is refused as %s and stores nothing",
  async (_description, reason, createFile) => {
    const runtime = await launchRuntime();
    const valuesBefore = [...runtime.storage.values];

    await expect(importFile(runtime, await createFile())).rejects.toMatchObject({ reason });

    expect([...runtime.storage.values]).toEqual(valuesBefore);
  }
);
