import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowLayout } from "./useWindowLayout";

const MAX_PAGE_WIDTH = 680;
const GUTTER_WIDTH = 20;
// What the side rail, the list and the pane's own padding take from a two-pane window.
const LIST_PANE_WIDTH = 92 + 390 + 12;

/** The width of an entry's sheet. The Editor and Detail share it, so their lines break alike. */
export function usePageWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { hasTwoPanes } = useWindowLayout();
  const paneWidth = width - left - right - (hasTwoPanes ? LIST_PANE_WIDTH : 0);
  return Math.min(MAX_PAGE_WIDTH, paneWidth - 2 * GUTTER_WIDTH);
}
