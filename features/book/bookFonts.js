import { TYPEFACES } from "../../constants/typefaces";
import { getFaceStyle } from "../fonts/typeface";

const FACE_NAMES = ["regular", "semibold", "italic", "handwriting", "signature"];
const SYSTEM_FAMILY = TYPEFACES.system.regular.fontFamily;
// The system typeface has no handwriting, whose letters are small for their size.
const SYSTEM_HANDWRITING_SCALE = 2 / 3;

function formatFont(typeface, faceName, size) {
  const { fontFamily, fontStyle = "normal", fontWeight = "400" } = typeface[faceName];
  const isSystem = fontFamily === SYSTEM_FAMILY;
  const fontSize =
    isSystem && faceName === "handwriting"
      ? size * SYSTEM_HANDWRITING_SCALE
      : (getFaceStyle(typeface, faceName, size).fontSize ?? size);
  const families = isSystem ? "system-ui, sans-serif" : `"${fontFamily}", serif`;
  return `font-family: ${families}; font-style: ${fontStyle}; font-weight: ${fontWeight}; font-size: ${fontSize.toFixed(2)}pt;`;
}

/**
 * Resolves to `{ fontFaceRules, formatFont(faceName, size) }` for `typeface`. The files are
 * inlined, because the page that iOS prints can load none.
 */
export async function loadBookFonts({ files, fontLoader }, typeface) {
  const families = new Set(FACE_NAMES.map((faceName) => typeface[faceName].fontFamily));
  families.delete(SYSTEM_FAMILY);

  async function buildFontFaceRule(fontFamily) {
    const isImported = fontFamily === typeface.importedFile?.fontFamily;
    const uri = isImported
      ? typeface.importedFile.uri
      : await fontLoader.resolveBundledFontUri(fontFamily);
    const base64 = await files.readUriAsBase64(uri);
    return `@font-face { font-family: "${fontFamily}"; src: url(data:font/ttf;base64,${base64}); }`;
  }

  const rules = await Promise.all([...families].map(buildFontFaceRule));
  return {
    fontFaceRules: rules.join("\n"),
    formatFont: (faceName, size) => formatFont(typeface, faceName, size)
  };
}
