import { readXHeight } from "./xHeight";

const SFNT_SIGNATURES = ["\u0000\u0001\u0000\u0000", "true", "OTTO"];
const WOFF_SIGNATURES = ["wOFF", "wOF2"];
const HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;
const MIN_TABLE_BYTES = { head: 54, hhea: 36, maxp: 6, cmap: 4, hmtx: 4, name: 6 };
const OUTLINE_TABLES = ["glyf", "CFF ", "CFF2"];
const HEAD_MAGIC_NUMBER = 0x5f0f3cf5;

export class FontError extends Error {
  constructor(reason, cause) {
    super(`Font rejected: reason=${reason}`, { cause });
    this.name = "FontError";
    this.reason = reason;
  }
}

function readTag(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Returns `{ [tag]: DataView }`. */
function readTables(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < HEADER_BYTES) throw new FontError("truncated");
  const directoryEnd = HEADER_BYTES + view.getUint16(4) * TABLE_RECORD_BYTES;
  if (directoryEnd > bytes.length) throw new FontError("truncated");

  const tables = {};
  for (let position = HEADER_BYTES; position < directoryEnd; position += TABLE_RECORD_BYTES) {
    const offset = view.getUint32(position + 8);
    const length = view.getUint32(position + 12);
    if (offset + length > bytes.length) throw new FontError("truncated");
    tables[readTag(bytes, position)] = new DataView(
      bytes.buffer,
      bytes.byteOffset + offset,
      length
    );
  }
  return tables;
}

/**
 * Validates the header and table directory of a TrueType or OpenType file, because Android's
 * loader accepts any file. Returns `byteCount` with `ascent`, `descent` and `xHeight` in em, or
 * throws FontError.
 */
export function parseFontMetrics(bytes) {
  if (bytes.length === 0) throw new FontError("empty");
  const signature = readTag(bytes, 0);
  if (WOFF_SIGNATURES.includes(signature)) throw new FontError("webFont");
  if (!SFNT_SIGNATURES.includes(signature)) throw new FontError("notAFont");

  const tables = readTables(bytes);
  const hasRequiredTables =
    Object.entries(MIN_TABLE_BYTES).every(([tag, length]) => tables[tag]?.byteLength >= length) &&
    OUTLINE_TABLES.some((tag) => tag in tables);
  if (!hasRequiredTables) throw new FontError("corrupt");

  const { head, hhea } = tables;
  const unitsPerEm = head.getUint16(18);
  if (head.getUint32(12) !== HEAD_MAGIC_NUMBER || unitsPerEm === 0) {
    throw new FontError("corrupt");
  }
  return {
    byteCount: bytes.length,
    ascent: hhea.getInt16(4) / unitsPerEm,
    descent: Math.abs(hhea.getInt16(6)) / unitsPerEm,
    xHeight: readXHeight(tables) / unitsPerEm
  };
}
