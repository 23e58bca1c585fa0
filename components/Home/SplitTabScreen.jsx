import { View } from "react-native";
import { DETAIL_PANE_PADDING, LIST_PANE_WIDTH } from "../../constants/layout";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import MessageSheet from "../common/MessageSheet";
import EntryDetail from "../Detail/EntryDetail";
import TabScreen from "./TabScreen";

/** A tab that shows an EntryDetail with `detailProps` beside its list where there is room. */
export default function SplitTabScreen({ emptyPaneText, children, ...detailProps }) {
  const { hasTwoPanes } = useWindowLayout();
  return (
    <View className="flex-1 flex-row justify-center">
      <View className="max-w-page" style={{ width: hasTwoPanes ? LIST_PANE_WIDTH : "100%" }}>
        <TabScreen>{children}</TabScreen>
      </View>
      {hasTwoPanes && (
        <View className="flex-1 overflow-hidden pt-3" style={{ paddingRight: DETAIL_PANE_PADDING }}>
          {detailProps.entryId ? (
            <EntryDetail {...detailProps} />
          ) : (
            <MessageSheet icon="book-open-page-variant" tint="stone" title={emptyPaneText} />
          )}
        </View>
      )}
    </View>
  );
}
