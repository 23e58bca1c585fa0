// The zip structures that surround the files, as named little-endian fields and their byte counts.

export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

function defineRecord(signature, fields) {
  const layout = Object.entries({ signature: 4, ...fields });
  return { signature, layout, byteCount: layout.reduce((sum, [, width]) => sum + width, 0) };
}

const FILE_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  modifiedAt: 4,
  crc32: 4,
  compressedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2
};

export const LOCAL_HEADER = defineRecord(0x04034b50, FILE_FIELDS);

export const CENTRAL_HEADER = defineRecord(0x02014b50, {
  versionMadeBy: 2,
  ...FILE_FIELDS,
  commentLength: 2,
  diskNumber: 2,
  attributes: 6,
  offset: 4
});

export const END_RECORD = defineRecord(0x06054b50, {
  diskNumbers: 4,
  diskFileCount: 2,
  fileCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2
});

export const ZIP64_END_RECORD = defineRecord(0x06064b50, {
  remainingSize: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  diskNumbers: 8,
  diskFileCount: 8,
  fileCount: 8,
  directorySize: 8,
  directoryOffset: 8
});

export const ZIP64_LOCATOR = defineRecord(0x07064b50, {
  diskNumber: 4,
  endRecordOffset: 8,
  diskCount: 4
});

export const ZIP64_EXTRA_ID = 1;
// An extra field with only an offset. Its "signature" is the id, then the data length of 8.
export const ZIP64_OFFSET_EXTRA = defineRecord(0x00080000 + ZIP64_EXTRA_ID, { offset: 8 });

export function readUint(bytes, start, width) {
  return bytes.subarray(start, start + width).reduceRight((value, byte) => value * 256 + byte, 0);
}

/** A field that `values` lacks is written as zero. */
export function encodeRecord(record, values) {
  const bytes = [];
  for (const [name, width] of record.layout) {
    const value = name === "signature" ? record.signature : (values[name] ?? 0);
    for (let index = 0; index < width; index += 1)
      bytes.push(Math.floor(value / 256 ** index) % 256);
  }
  return Uint8Array.from(bytes);
}

/** Returns null unless a whole `record` with its signature starts at `start`. */
export function decodeRecord(record, bytes, start = 0) {
  const isInside = start >= 0 && start + record.byteCount <= bytes.length;
  if (!isInside || readUint(bytes, start, 4) !== record.signature) return null;
  const values = {};
  let position = start;
  for (const [name, width] of record.layout) {
    values[name] = readUint(bytes, position, width);
    position += width;
  }
  return values;
}
