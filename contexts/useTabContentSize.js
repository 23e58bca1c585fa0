import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_HEIGHT, TAB_HEADER_HEIGHTS, TAB_RAIL_WIDTH } from "../constants/layout";
import { useWindowLayout } from "./useWindowLayout";

/** The size that the header and the tab bar leave for a tab, known before any layout. */
export function useTabContentSize() {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const barsHeight = isTablet
    ? TAB_HEADER_HEIGHTS.tablet
    : TAB_HEADER_HEIGHTS.phone + TAB_BAR_HEIGHT;
  return {
    width: width - left - right - (isTablet ? TAB_RAIL_WIDTH : 0),
    height: height - top - bottom - barsHeight
  };
}
