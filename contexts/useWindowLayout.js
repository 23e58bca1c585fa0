import { useWindowDimensions } from "react-native";
import { SHORT_WINDOW_MAX_HEIGHT, TABLET_MIN_WIDTH, TWO_PANE_MIN_WIDTH } from "../constants/layout";

/** Follows the window instead of the device, so split screen gets the layout that fits. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  return {
    isTablet: width >= TABLET_MIN_WIDTH,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    isShort: height <= SHORT_WINDOW_MAX_HEIGHT
  };
}
