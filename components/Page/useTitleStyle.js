import { useTypeface } from "../../contexts/AppearanceContext";
import { useSetting } from "../../contexts/RuntimeContext";

/** The width that a mood's seal takes from the title, in the Editor and in Detail. */
export const SEAL_COLUMN_WIDTH = 56;

export function useTitleStyle() {
  const textScale = useSetting("textScale");
  const { sizeAdjust } = useTypeface({ isDiaryText: true });
  return { fontSize: 23 * textScale * sizeAdjust, lineHeight: Math.round(34 * textScale) };
}
