import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_HEIGHT, TAB_HEADER_HEIGHTS, TAB_RAIL_WIDTH } from "../../constants/layout";
import { useMeasuredSize } from "../../contexts/useMeasuredSize";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { COUNTER_HEIGHT } from "./CoverCounter";

/**
 * Returns `[size, onLayout]` for the area of the covers, in whole points. Until it is measured, the
 * size follows from the window, so the first cover needs no second render.
 */
export function useCoverViewport() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const barsHeight = isTablet
    ? TAB_HEADER_HEIGHTS.tablet
    : TAB_HEADER_HEIGHTS.phone + TAB_BAR_HEIGHT;
  const { width, height } = measuredSize ?? {
    width: window.width - insets.left - insets.right - (isTablet ? TAB_RAIL_WIDTH : 0),
    height: window.height - insets.top - insets.bottom - barsHeight - COUNTER_HEIGHT
  };
  return [{ width: Math.round(width), height: Math.round(height) }, handleLayout];
}
