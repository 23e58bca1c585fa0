import { useTypeface } from "../../contexts/AppearanceContext";
import { useSetting } from "../../contexts/RuntimeContext";
import { getFaceStyle } from "../../features/fonts/typeface";

/** The width that a mood's seal takes from the title, in the Editor and in Detail. */
export const SEAL_COLUMN_WIDTH = 56;

export function useTitleStyle() {
  const textScale = useSetting("textScale");
  const typeface = useTypeface({ isDiaryText: true });
  const size = { fontSize: 23 * textScale, lineHeight: Math.round(34 * textScale) };
  // An imported font has a size and a line height of its own.
  const { fontSize, lineHeight } = {
    ...size,
    ...getFaceStyle(typeface, "semibold", size.fontSize)
  };
  return { fontSize, lineHeight };
}
