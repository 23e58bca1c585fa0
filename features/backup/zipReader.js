import JSZip from "jszip";
import { computeCrc32, concatBytes } from "../../utils/bytes";
import { BackupError } from "./backupError";
import {
  CENTRAL_HEADER,
  decodeRecord,
  encodeRecord,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  readUint,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR
} from "./zipRecords";

// About 600,000 file names.
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;
const MAX_TAIL_BYTES = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_UINT16;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
// A multiple of the 16 KB chunks in which JSZip emits inflated data.
export const HEAD_BYTE_COUNT = 32 * 1024;

async function readExactRange(fileReader, offset, length) {
  if (offset + length > fileReader.byteCount) throw new BackupError("corrupt");
  return fileReader.readRange(offset, length);
}

async function readRecord(fileReader, record, offset) {
  const values = decodeRecord(record, await readExactRange(fileReader, offset, record.byteCount));
  if (!values) throw new BackupError("corrupt");
  return values;
}

/** An archive without files starts with its end record. */
export async function startsAsZip(fileReader) {
  const signature = readUint(await fileReader.readRange(0, 4), 0, 4);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

async function readEndRecord(fileReader) {
  if (fileReader.byteCount === 0) throw new BackupError("empty");
  const tailLength = Math.min(fileReader.byteCount, MAX_TAIL_BYTES);
  const tail = await fileReader.readRange(fileReader.byteCount - tailLength, tailLength);
  // A comment of any length may follow the end record, so it is searched for from the end.
  for (let start = tail.length - END_RECORD.byteCount; start >= 0; start -= 1) {
    const endRecord = decodeRecord(END_RECORD, tail, start);
    if (!endRecord) continue;
    const locator = decodeRecord(ZIP64_LOCATOR, tail, start - ZIP64_LOCATOR.byteCount);
    return locator ? readRecord(fileReader, ZIP64_END_RECORD, locator.endRecordOffset) : endRecord;
  }
  throw new BackupError((await startsAsZip(fileReader)) ? "truncated" : "notAZip");
}

/** Replaces each overflowed field of `header` with its value from the zip64 extra field. */
function applyZip64Extra(header, extra) {
  let position = 0;
  while (position < extra.length && readUint(extra, position, 2) !== ZIP64_EXTRA_ID) {
    position += 4 + readUint(extra, position + 2, 2);
  }
  const overflowedFields = ["size", "compressedSize", "offset"]
    .filter((name) => header[name] === MAX_UINT32)
    .map((name, index) => [name, readUint(extra, position + 4 + index * 8, 8)]);
  return { ...header, ...Object.fromEntries(overflowedFields) };
}

/** The central directory's headers, each with its `name` and uncompressed `size`. */
export async function listZipEntries(fileReader) {
  const { directoryOffset, directorySize } = await readEndRecord(fileReader);
  if (directorySize > MAX_DIRECTORY_BYTES) throw new BackupError("tooLarge");
  const directory = await readExactRange(fileReader, directoryOffset, directorySize);

  const nameDecoder = new TextDecoder();
  const zipEntries = [];
  let position = 0;
  while (position < directory.length) {
    const header = decodeRecord(CENTRAL_HEADER, directory, position);
    if (!header) throw new BackupError("corrupt");
    const nameStart = position + CENTRAL_HEADER.byteCount;
    const extraStart = nameStart + header.nameLength;
    const extraEnd = extraStart + header.extraLength;
    zipEntries.push({
      ...applyZip64Extra(header, directory.subarray(extraStart, extraEnd)),
      // Some Windows tools separate with backslashes.
      name: nameDecoder.decode(directory.subarray(nameStart, extraStart)).replace(/\\/g, "/")
    });
    position = extraEnd + header.commentLength;
  }
  return zipEntries;
}

/** Wraps one entry's deflated `data` as an archive of its own, which JSZip can load. */
function wrapInArchive(data, size) {
  const name = Uint8Array.of("f".charCodeAt(0));
  const header = {
    method: DEFLATED_METHOD,
    compressedSize: data.length,
    size,
    nameLength: name.length
  };
  return concatBytes([
    encodeRecord(LOCAL_HEADER, header),
    name,
    data,
    encodeRecord(CENTRAL_HEADER, header),
    name,
    encodeRecord(END_RECORD, {
      fileCount: 1,
      directorySize: CENTRAL_HEADER.byteCount + name.length,
      directoryOffset: LOCAL_HEADER.byteCount + name.length + data.length
    })
  ]);
}

/** Stops after `byteCount` bytes, so data that is larger than its header says cannot fill memory. */
async function inflateData(data, size, byteCount) {
  const zip = await JSZip.loadAsync(wrapInArchive(data, size));
  const stream = zip.file("f").internalStream("uint8array");
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  return new Promise((resolve, reject) => {
    stream.on("data", (chunk) => {
      const keptChunk = chunk.subarray(0, byteCount - offset);
      bytes.set(keptChunk, offset);
      offset += keptChunk.length;
      if (offset < byteCount) return;
      stream.pause();
      resolve(bytes);
    });
    stream.on("end", () => resolve(bytes));
    stream.on("error", reject);
    stream.resume();
  });
}

/** Unpacks the first `byteCount` bytes of `zipEntry` from at most `maxDataBytes` of its data. */
async function unpackBytes(fileReader, zipEntry, byteCount, maxDataBytes) {
  const { flags, method, compressedSize, size, offset } = zipEntry;
  if (flags & ENCRYPTED_FLAG) throw new BackupError("encrypted");
  if (method !== STORED_METHOD && method !== DEFLATED_METHOD) {
    throw new BackupError("unsupportedCompression");
  }
  const { nameLength, extraLength } = await readRecord(fileReader, LOCAL_HEADER, offset);
  const dataOffset = offset + LOCAL_HEADER.byteCount + nameLength + extraLength;
  const data = await readExactRange(fileReader, dataOffset, Math.min(compressedSize, maxDataBytes));
  if (method === STORED_METHOD) return data.length > byteCount ? data.slice(0, byteCount) : data;
  return inflateData(data, size, byteCount).catch((error) => {
    throw new BackupError("corrupt", error);
  });
}

/** The bytes of `zipEntry`, verified by one CRC-32 pass. */
export async function readZipEntry(fileReader, zipEntry) {
  const bytes = await unpackBytes(fileReader, zipEntry, zipEntry.size, zipEntry.compressedSize);
  if (computeCrc32(bytes) !== zipEntry.crc32) throw new BackupError("corrupt");
  return bytes;
}

/** Up to HEAD_BYTE_COUNT unverified bytes from the start of `zipEntry`. */
export function readZipEntryHead(fileReader, zipEntry) {
  const byteCount = Math.min(zipEntry.size, HEAD_BYTE_COUNT);
  return unpackBytes(fileReader, zipEntry, byteCount, 2 * HEAD_BYTE_COUNT);
}
