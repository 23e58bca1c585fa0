import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../../components/common/AppText";
import IconAction from "../../../components/common/IconAction";
import LoadingIndicator from "../../../components/common/LoadingIndicator";
import MessageSheet from "../../../components/common/MessageSheet";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import PurgeDialog from "../../../components/Trash/PurgeDialog";
import TrashCard from "../../../components/Trash/TrashCard";
import { TRASH_RETENTION_DAYS } from "../../../constants/limits";
import { useIsStoreComplete } from "../../../contexts/RuntimeContext";
import { useTrashedEntries } from "../../../contexts/useTrashedEntries";

const EXPLANATION = `Deleted pages wait here for ${TRASH_RETENTION_DAYS} days, then go for good.`;

export default function TrashScreen() {
  const isComplete = useIsStoreComplete();
  const entries = useTrashedEntries();
  const [entriesToPurge, setEntriesToPurge] = useState(null);

  const purgeAllAction = entries.length > 1 && (
    <IconAction
      icon="delete-sweep-outline"
      label="Delete all for good"
      onPress={() => setEntriesToPurge(entries)}
    />
  );

  function renderContent() {
    if (!isComplete) return <LoadingIndicator />;
    if (entries.length === 0) {
      return (
        <MessageSheet
          icon="trash-can-outline"
          mood="neutral"
          title="Nothing has been deleted."
          message={EXPLANATION}
        />
      );
    }
    return (
      <View className="w-full max-w-page flex-1 self-center">
        <FlashList
          data={entries}
          renderItem={({ item }) => <TrashCard entry={item} />}
          keyExtractor={(entry) => entry.id}
          ListHeaderComponent={
            <AppText variant="secondary" className="px-8 pb-3 text-center">
              {EXPLANATION}
            </AppText>
          }
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Recently deleted" action={purgeAllAction} />
      {renderContent()}
      {entriesToPurge && (
        <PurgeDialog entries={entriesToPurge} onClose={() => setEntriesToPurge(null)} />
      )}
    </Screen>
  );
}
