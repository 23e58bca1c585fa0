import { listZipEntries, readZipEntry, readZipEntryHead } from "../../features/backup/zipReader";
import { createSeededRandom } from "../../utils/random";
import { zipFiles } from "../support/backups";

const getRandom = createSeededRandom(18);
const CONTENTS = {
  empty: new Uint8Array(0),
  repetitive: new Uint8Array(200000).fill(7),
  incompressible: Uint8Array.from({ length: 200000 }, () => getRandom() * 256)
};
const CASES = ["STORE", "DEFLATE"].flatMap((compression) =>
  Object.keys(CONTENTS).map((name) => [name, compression])
);

async function openEntry(content, compression) {
  const bytes = await zipFiles({ file: content }, { compression });
  const fileReader = {
    byteCount: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length)
  };
  const [zipEntry] = await listZipEntries(fileReader);
  return { fileReader, zipEntry };
}

test.each(CASES)("an %s entry packed with %s is read whole", async (name, compression) => {
  const { fileReader, zipEntry } = await openEntry(CONTENTS[name], compression);

  expect(Buffer.compare(await readZipEntry(fileReader, zipEntry), CONTENTS[name])).toBe(0);
});

test.each(CASES)(
  "the head of an %s entry packed with %s is its first 32 KB",
  async (name, compression) => {
    const { fileReader, zipEntry } = await openEntry(CONTENTS[name], compression);

    const head = await readZipEntryHead(fileReader, zipEntry);

    expect(Buffer.compare(head, CONTENTS[name].subarray(0, 32768))).toBe(0);
  }
);

test.each([10, 300000])(
  "a deflated entry whose header gives the wrong size %i is corrupt",
  async (size) => {
    const { fileReader, zipEntry } = await openEntry(CONTENTS.repetitive, "DEFLATE");

    await expect(readZipEntry(fileReader, { ...zipEntry, size })).rejects.toMatchObject({
      reason: "corrupt"
    });
  }
);
