import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useIsStoreComplete } from "../../contexts/RuntimeContext";
import { usePagedItems } from "../../contexts/usePagedItems";
import AppText from "./AppText";
import LoadingIndicator from "./LoadingIndicator";
import MessageSheet from "./MessageSheet";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 20 };

/** Lists `records` under a `caption` and `children`. `emptyState` is for a MessageSheet. */
export default function ListScreen({
  records,
  renderRecord,
  caption,
  emptyState,
  children,
  ...headerProps
}) {
  const isComplete = useIsStoreComplete();
  const listProps = usePagedItems(records);

  function renderContent() {
    if (!isComplete) return <LoadingIndicator />;
    if (records.length === 0) return <MessageSheet {...emptyState} />;
    return (
      <View className="w-full max-w-page flex-1 self-center">
        <FlashList
          {...listProps}
          renderItem={({ item }) => renderRecord(item)}
          contentContainerStyle={CONTENT_STYLE}
          ListHeaderComponent={
            <>
              <AppText variant="secondary" className="px-3 pb-3 text-center">
                {caption}
              </AppText>
              {children}
            </>
          }
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      {renderContent()}
    </Screen>
  );
}
