import { Platform, useWindowDimensions } from "react-native";
import { computeLineMetrics } from "../features/fonts/lineMetrics";
import { useAppearance } from "./AppearanceContext";

/** The sizes include the system font scale, so text that uses them sets allowFontScaling false. */
export function useLineMetrics() {
  const { typeface } = useAppearance();
  const { fontScale, scale } = useWindowDimensions();
  return computeLineMetrics({ typeface, fontScale, pixelRatio: scale, platform: Platform.OS });
}
