import { View } from "react-native";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import MessageSheet from "../common/MessageSheet";
import EntryDetail from "../Detail/EntryDetail";
import TabScreen from "./TabScreen";

/** A tab that shows an EntryDetail with `detailProps` beside its list where there is room. */
export default function SplitTabScreen({ emptyPaneText, children, ...detailProps }) {
  const { hasTwoPanes } = useWindowLayout();
  return (
    <View className="flex-1 flex-row justify-center">
      <View className={hasTwoPanes ? "w-[390px]" : "w-full max-w-page"}>
        <TabScreen>{children}</TabScreen>
      </View>
      {hasTwoPanes && (
        <View className="flex-1 overflow-hidden pr-3 pt-3">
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
