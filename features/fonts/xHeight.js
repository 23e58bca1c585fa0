// Offsets and formats are those of the OpenType specification. Each table is a DataView.

const LOWERCASE_X = 0x78;
const SEGMENT_MAPPING_FORMAT = 4;
const OS2_X_HEIGHT_OFFSET = 86;

function findSegmentMappingOffset(cmap) {
  for (let index = 0; index < cmap.getUint16(2); index += 1) {
    const offset = cmap.getUint32(8 + index * 8);
    if (cmap.getUint16(offset) === SEGMENT_MAPPING_FORMAT) return offset;
  }
  return null;
}

/** Returns 0 when the font has no glyph for `charCode`. */
function findGlyphId(cmap, charCode) {
  const mappingOffset = findSegmentMappingOffset(cmap);
  if (mappingOffset === null) return 0;
  // Four parallel arrays follow the header: endCode, startCode, idDelta and idRangeOffset.
  const arrayBytes = cmap.getUint16(mappingOffset + 6);
  let endCodeOffset = mappingOffset + 14;
  while (cmap.getUint16(endCodeOffset) < charCode) endCodeOffset += 2;

  const getFieldOffset = (arrayIndex) => endCodeOffset + 2 + arrayIndex * arrayBytes;
  const [startCode, idDelta, idRangeOffset] = [1, 2, 3].map((arrayIndex) =>
    cmap.getUint16(getFieldOffset(arrayIndex))
  );
  if (startCode > charCode) return 0;
  const baseId = idRangeOffset
    ? cmap.getUint16(getFieldOffset(3) + idRangeOffset + (charCode - startCode) * 2)
    : charCode;
  return baseId && (baseId + idDelta) % 0x10000;
}

function measureLowercaseX({ cmap, head, loca, glyf }) {
  const glyphId = glyf && loca && findGlyphId(cmap, LOWERCASE_X);
  if (!glyphId) return 0;
  const hasLongOffsets = head.getInt16(50) === 1;
  const offset = hasLongOffsets ? loca.getUint32(glyphId * 4) : loca.getUint16(glyphId * 2) * 2;
  return glyf.getInt16(offset + 8);
}

function readDeclaredXHeight({ "OS/2": os2 }) {
  return os2?.byteLength > OS2_X_HEIGHT_OFFSET ? os2.getInt16(OS2_X_HEIGHT_OFFSET) : 0;
}

/**
 * The height of a font's lowercase letters in font units, or 0 when it is unknown. The outline of
 * "x" comes first, because many handwriting fonts declare no x-height or a wrong one.
 */
export function readXHeight(tables) {
  try {
    return Math.max(0, measureLowercaseX(tables) || readDeclaredXHeight(tables));
  } catch (error) {
    // An offset outside its table. The system may still draw the font, so it is not rejected.
    if (error instanceof RangeError) return 0;
    throw error;
  }
}
