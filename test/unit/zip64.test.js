import { Readable } from "node:stream";
import yauzl from "yauzl";
import { listZipEntries, readZipEntry } from "../../features/backup/zipReader";
import { createZipWriter } from "../../features/backup/zipWriter";
import { decodeText, encodeText } from "../../utils/bytes";
import { readYauzlFiles } from "../support/backups";

// The first file starts just below 4 GB and the second above it. The bytes before read as zeros.
const START_OFFSET = 2 ** 32 - 20;

async function createLargeArchive() {
  const chunks = [];
  const zipWriter = createZipWriter({ appendBytes: (bytes) => chunks.push(bytes) }, START_OFFSET);
  await zipWriter.addFile("below", encodeText("first"));
  await zipWriter.addFile("above", encodeText("second"));
  await zipWriter.finishArchive();
  const tail = Buffer.concat(chunks);
  return {
    byteCount: START_OFFSET + tail.length,
    readRange: (offset, length) =>
      Uint8Array.from({ length }, (_value, index) => tail[offset + index - START_OFFSET] ?? 0)
  };
}

test("an independent reader finds files past 4 GB", async () => {
  const { byteCount, readRange } = await createLargeArchive();
  const reader = new yauzl.RandomAccessReader();
  reader._readStreamForRange = (start, end) =>
    Readable.from(Buffer.from(readRange(start, end - start)));

  const files = await readYauzlFiles(await yauzl.fromRandomAccessReaderPromise(reader, byteCount));

  expect(Object.values(files).map(String)).toEqual(["first", "second"]);
});

test("the app's reader finds files past 4 GB", async () => {
  const fileReader = await createLargeArchive();

  const [, zipEntry] = await listZipEntries(fileReader);

  expect(decodeText(await readZipEntry(fileReader, zipEntry))).toBe("second");
});
