import { useWindowDimensions } from "react-native";
import {
  FIXED_CELL_FONT_SCALE,
  NARROW_WINDOW_MAX_WIDTH,
  SHORT_WINDOW_MAX_HEIGHT,
  TABLET_MIN_WIDTH,
  TWO_PANE_MIN_WIDTH
} from "../constants/layout";

/** Follows the window instead of the device, so split screen gets the layout that fits. */
export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    fontScale,
    isNarrow: width <= NARROW_WINDOW_MAX_WIDTH,
    isTablet: width >= TABLET_MIN_WIDTH,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    isShort: height <= SHORT_WINDOW_MAX_HEIGHT,
    // Large text fits few words on a line, so rows and cards give it a second one.
    summaryLineCount: fontScale > FIXED_CELL_FONT_SCALE ? 2 : 1,
    // The eight moods always fill whole rows.
    moodColumnCount: fontScale > 1 ? 2 : 4
  };
}
