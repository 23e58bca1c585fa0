import { ENTRY_FONT_SIZE, ENTRY_LINE_HEIGHT } from "../../constants/typefaces";

const RULE_GAP_EM = 0.12;
const ROUNDING_MARGIN = 0.01;

/**
 * The geometry of one line of entry text, in points from the top of the line.
 * `linePitch` is a whole number of pixels, so text and ruling cannot drift apart on a long page.
 */
export function computeLineMetrics({ typeface, fontScale, pixelRatio, platform }) {
  const fontSize = ENTRY_FONT_SIZE * fontScale * typeface.sizeAdjust;
  const linePitch = Math.round(ENTRY_LINE_HEIGHT * fontScale * pixelRatio) / pixelRatio;
  const halfLeading = (linePitch - (typeface.ascent + typeface.descent) * fontSize) / 2;
  // iOS puts all the leading above the glyphs. Text moves a positive leading back to the
  // center; TextInput does not.
  const textShift = platform === "ios" ? Math.max(0, -halfLeading) : 0;
  const inputShift = platform === "ios" ? -halfLeading : 0;
  const baseline = halfLeading + typeface.ascent * fontSize;
  return {
    fontSize,
    linePitch,
    // Android rounds lineHeight up to a pixel, so floating-point error must not push it over one.
    lineHeight: platform === "android" ? linePitch - ROUNDING_MARGIN : linePitch,
    ruleOffset: Math.min(Math.round(baseline + RULE_GAP_EM * fontSize) + 0.5, linePitch - 1),
    textShift,
    inputShift
  };
}
