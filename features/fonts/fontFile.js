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

function readTableDirectory(bytes, view) {
  if (bytes.length < HEADER_BYTES) throw new FontError("truncated");
  const directoryEnd = HEADER_BYTES + view.getUint16(4) * TABLE_RECORD_BYTES;
  if (directoryEnd > bytes.length) throw new FontError("truncated");

  const tables = new Map();
  for (let position = HEADER_BYTES; position < directoryEnd; position += TABLE_RECORD_BYTES) {
    const table = { offset: view.getUint32(position + 8), length: view.getUint32(position + 12) };
    if (table.offset + table.length > bytes.length) throw new FontError("truncated");
    tables.set(readTag(bytes, position), table);
  }
  return tables;
}

/**
 * Validates the header and table directory of a TrueType or OpenType file, because Android's
 * loader accepts any file. Returns `{ ascent, descent }` in em, or throws FontError.
 */
export function parseFontMetrics(bytes) {
  if (bytes.length === 0) throw new FontError("empty");
  const signature = readTag(bytes, 0);
  if (WOFF_SIGNATURES.includes(signature)) throw new FontError("webFont");
  if (!SFNT_SIGNATURES.includes(signature)) throw new FontError("notAFont");

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const tables = readTableDirectory(bytes, view);
  const hasRequiredTables =
    Object.entries(MIN_TABLE_BYTES).every(([tag, length]) => tables.get(tag)?.length >= length) &&
    OUTLINE_TABLES.some((tag) => tables.has(tag));
  if (!hasRequiredTables) throw new FontError("corrupt");

  const headOffset = tables.get("head").offset;
  const unitsPerEm = view.getUint16(headOffset + 18);
  if (view.getUint32(headOffset + 12) !== HEAD_MAGIC_NUMBER || unitsPerEm === 0) {
    throw new FontError("corrupt");
  }
  const hheaOffset = tables.get("hhea").offset;
  return {
    ascent: view.getInt16(hheaOffset + 4) / unitsPerEm,
    descent: Math.abs(view.getInt16(hheaOffset + 6)) / unitsPerEm
  };
}
