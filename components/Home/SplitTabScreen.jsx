import { View } from "react-native";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import MessageSheet from "../common/MessageSheet";
import EntryDetail from "../Detail/EntryDetail";
import TabScreen from "./TabScreen";

/** A tab that shows the selected entry beside its list where there is room. */
export default function SplitTabScreen({ selection, emptyPaneText, children }) {
  const { hasTwoPanes } = useWindowLayout();
  const { selectedEntryId } = selection;
  return (
    <View className="flex-1 flex-row justify-center">
      <View className={hasTwoPanes ? "w-[390px]" : "w-full max-w-page"}>
        <TabScreen>{children}</TabScreen>
      </View>
      {hasTwoPanes && (
        <View className="flex-1 pr-3 pt-3">
          {selectedEntryId ? (
            <EntryDetail key={selectedEntryId} entryId={selectedEntryId} />
          ) : (
            <MessageSheet icon="book-open-page-variant" mood="neutral" title={emptyPaneText} />
          )}
        </View>
      )}
    </View>
  );
}
