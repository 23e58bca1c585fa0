import { TYPEFACES } from "../../constants/typefaces";

/** The typeface of controls. An imported font may hold only symbols, so they never use it. */
export function resolveControlTypeface(fontKind) {
  return fontKind === "custom" ? TYPEFACES.serif : TYPEFACES[fontKind];
}

/** The typeface of pages, titles and letters. */
export function resolveDiaryTypeface(fontKind, loadedFont) {
  if (fontKind !== "custom" || !loadedFont) return resolveControlTypeface(fontKind);
  const { fontFamily, ...metrics } = loadedFont;
  // An imported file has one face. Asking Android for another weight would select a system font.
  const face = { fontFamily };
  return { ...TYPEFACES.serif, regular: face, semibold: face, italic: face, ...metrics };
}

/** The style of one face, sized to look as large as the built-in typefaces do at `fontSize`. */
export function getFaceStyle(typeface, faceName, fontSize) {
  const face = typeface[faceName];
  const needsAdjustment = typeface.sizeAdjust !== 1 && face === typeface.regular;
  return needsAdjustment ? { ...face, fontSize: fontSize * typeface.sizeAdjust } : face;
}
