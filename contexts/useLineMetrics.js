import { Platform, useWindowDimensions } from "react-native";
import { computeLineMetrics } from "../features/fonts/lineMetrics";
import { useTypeface } from "./AppearanceContext";
import { useSetting } from "./RuntimeContext";

/**
 * The sizes include the system font scale and the page-text size setting, so text that uses them
 * sets allowFontScaling false.
 */
export function useLineMetrics() {
  const typeface = useTypeface({ isDiaryText: true });
  const textScale = useSetting("textScale");
  const { fontScale, scale } = useWindowDimensions();
  return computeLineMetrics({
    typeface,
    fontScale: fontScale * textScale,
    pixelRatio: scale,
    platform: Platform.OS
  });
}
