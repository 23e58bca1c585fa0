const HANDWRITING = { fontFamily: "Caveat_500Medium" };

const SIGNATURE_FACE = { fontFamily: "HomemadeApple_400Regular" };

/**
 * `ascent` and `descent` are in em, from each font's hhea table. They locate the baseline.
 * `sizeAdjust` multiplies the font size; it differs from 1 only for an imported font.
 */
export const TYPEFACES = {
  serif: {
    label: "Serif",
    regular: { fontFamily: "Literata_400Regular" },
    semibold: { fontFamily: "Literata_600SemiBold" },
    italic: { fontFamily: "Literata_400Regular_Italic" },
    handwriting: HANDWRITING,
    signature: SIGNATURE_FACE,
    sizeAdjust: 1,
    ascent: 1.177,
    descent: 0.308
  },
  rounded: {
    label: "Rounded",
    regular: { fontFamily: "Nunito_400Regular" },
    semibold: { fontFamily: "Nunito_700Bold" },
    italic: { fontFamily: "Nunito_400Regular_Italic" },
    handwriting: HANDWRITING,
    signature: SIGNATURE_FACE,
    sizeAdjust: 1,
    ascent: 1.011,
    descent: 0.353
  },
  system: {
    label: "System",
    regular: { fontFamily: "System" },
    semibold: { fontFamily: "System", fontWeight: "600" },
    italic: { fontFamily: "System", fontStyle: "italic" },
    // Smaller than the handwriting, whose letters are small for their size.
    handwriting: { fontFamily: "System", fontSize: 14 },
    signature: SIGNATURE_FACE,
    sizeAdjust: 1,
    // The mean of San Francisco and Roboto.
    ascent: 0.94,
    descent: 0.243
  }
};

export const ENTRY_FONT_SIZE = 17;
export const ENTRY_LINE_HEIGHT = 30;
