import { ENTRY_FONT_SIZE, ENTRY_LINE_HEIGHT, TYPEFACES } from "../../constants/typefaces";

// In em, between that of Literata (0.507) and that of Nunito (0.484).
const TARGET_X_HEIGHT = 0.49;
const MIN_SIZE_ADJUST = 0.8;
const MAX_SIZE_ADJUST = 1.5;
const MIN_LINE_HEIGHT_EM = 1.4;
const MAX_LINE_HEIGHT_EM = ENTRY_LINE_HEIGHT / ENTRY_FONT_SIZE;

/** The factor that matches a font's lowercase letters to the built-in ones, if its lines allow. */
function computeSizeAdjust({ ascent, descent, xHeight }) {
  const matchingAdjust = xHeight ? TARGET_X_HEIGHT / xHeight : 1;
  const fittingAdjust = MAX_LINE_HEIGHT_EM / (ascent + descent);
  return Math.max(MIN_SIZE_ADJUST, Math.min(matchingAdjust, fittingAdjust, MAX_SIZE_ADJUST));
}

/** The typeface of controls. An imported font may hold only symbols, so they never use it. */
export function resolveControlTypeface(fontKind) {
  return fontKind === "custom" ? TYPEFACES.serif : TYPEFACES[fontKind];
}

/** The typeface of pages, titles and letters. */
export function resolveDiaryTypeface(fontKind, loadedFont) {
  if (fontKind !== "custom" || !loadedFont) return resolveControlTypeface(fontKind);
  const { fontFamily, uri, byteCount, ascent, descent } = loadedFont;
  // An imported file has one face. Asking Android for another weight would select a system font.
  const face = { fontFamily };
  return {
    ...TYPEFACES.serif,
    regular: face,
    semibold: face,
    italic: face,
    ascent,
    descent,
    sizeAdjust: computeSizeAdjust(loadedFont),
    importedFile: { fontFamily, uri, byteCount }
  };
}

/** The style of one face, sized to look as large as the built-in typefaces do at `fontSize`. */
export function getFaceStyle(typeface, faceName, fontSize) {
  const face = typeface[faceName];
  if (face.fontFamily !== typeface.importedFile?.fontFamily) return face;
  // Phones clip the glyphs that stand out of their line, so the line grows with the font.
  const { ascent, descent, sizeAdjust } = typeface;
  const lineHeightEm = Math.max(MIN_LINE_HEIGHT_EM, (ascent + descent) * sizeAdjust);
  return {
    ...face,
    fontSize: fontSize * sizeAdjust,
    lineHeight: Math.round(fontSize * Math.min(lineHeightEm, MAX_LINE_HEIGHT_EM))
  };
}
