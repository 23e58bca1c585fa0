import { Platform, StyleSheet, Text } from "react-native";
import { useTypeface } from "../../contexts/AppearanceContext";
import { getFaceStyle } from "../../features/fonts/typeface";

const VARIANTS = {
  coverTitle: { face: "semibold", color: "ink", size: { fontSize: 27, lineHeight: 35 } },
  title: { face: "semibold", color: "ink", size: { fontSize: 23, lineHeight: 31 } },
  lead: { face: "italic", color: "ink", size: { fontSize: 21, lineHeight: 32 } },
  heading: { face: "semibold", color: "ink", size: { fontSize: 18, lineHeight: 26 } },
  strong: { face: "semibold", color: "ink", size: { fontSize: 16, lineHeight: 24 } },
  body: { face: "regular", color: "ink", size: { fontSize: 16, lineHeight: 24 } },
  secondary: { face: "regular", color: "inkSoft", size: { fontSize: 14, lineHeight: 21 } },
  label: { face: "regular", color: "inkSoft", size: { fontSize: 12, lineHeight: 18 } },
  // The padding keeps the overhang of a slanted first or last letter from being clipped.
  handwriting: {
    face: "handwriting",
    color: "inkSoft",
    size: { fontSize: 21, lineHeight: 27, paddingRight: 4 }
  },
  smallHandwriting: {
    face: "handwriting",
    color: "inkSoft",
    size: { fontSize: 19, lineHeight: 23, paddingHorizontal: 2 }
  },
  signature: {
    face: "signature",
    color: "accent",
    size: { fontSize: 20, lineHeight: 44, paddingHorizontal: 4 }
  }
};

const COLOR_CLASSES = {
  ink: "text-ink",
  inkSoft: "text-inkSoft",
  accent: "text-accent",
  onAccent: "text-onAccent",
  onTint: "text-onTint",
  danger: "text-danger"
};

// Truncated text is clipped to its box, which would cut the last letter of a slanted imported font.
const OVERHANG_PADDING = { paddingRight: 4 };

// At a fractional offset, Yoga can round a frame to just under its text's height, and iOS then drops
// the last line. A height that is not a whole number of pixels is rounded up instead.
const ROUNDING_PADDING = Platform.select({ ios: { paddingVertical: 0.02 } });

function scaleSize(size, scale) {
  if (scale === 1) return size;
  return { ...size, fontSize: size.fontSize * scale, lineHeight: size.lineHeight * scale };
}

/**
 * Text in the chosen typeface. `face` and `color` override the variant's own. `isDiaryText` marks
 * a page, a title or a letter, which alone use an imported font. `scale` multiplies the size.
 */
export default function AppText({
  variant = "body",
  face,
  color,
  isDiaryText = false,
  scale = 1,
  className = "",
  style,
  ...props
}) {
  const typeface = useTypeface({ isDiaryText });
  const defaults = VARIANTS[variant];
  const size = scaleSize(defaults.size, scale);
  return (
    <Text
      className={`${COLOR_CLASSES[color ?? defaults.color]} ${className}`}
      // NativeWind appends the classes to an array, where old ones would stay once it is memoized.
      style={StyleSheet.flatten([
        size,
        ROUNDING_PADDING,
        typeface.importedFile && props.numberOfLines > 0 && OVERHANG_PADDING,
        getFaceStyle(typeface, face ?? defaults.face, size.fontSize),
        style
      ])}
      {...props}
    />
  );
}
