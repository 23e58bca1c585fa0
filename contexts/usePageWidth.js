import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  DETAIL_PANE_PADDING,
  GUTTER_WIDTH,
  LIST_PANE_WIDTH,
  TAB_RAIL_WIDTH
} from "../constants/layout";
import { useWindowLayout } from "./useWindowLayout";

const MAX_PAGE_WIDTH = 680;
const TWO_PANE_RESERVED_WIDTH = TAB_RAIL_WIDTH + LIST_PANE_WIDTH + DETAIL_PANE_PADDING;

/** The width of an entry's sheet. The Editor and Detail share it, so their lines break alike. */
export function usePageWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { hasTwoPanes } = useWindowLayout();
  const paneWidth = width - left - right - (hasTwoPanes ? TWO_PANE_RESERVED_WIDTH : 0);
  return Math.min(MAX_PAGE_WIDTH, paneWidth - 2 * GUTTER_WIDTH);
}
