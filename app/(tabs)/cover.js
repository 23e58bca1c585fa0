import { useLocalSearchParams } from "expo-router";
import LoadingIndicator from "../../components/common/LoadingIndicator";
import CoverPager from "../../components/Cover/CoverPager";
import EmptyDiary from "../../components/Home/EmptyDiary";
import TabScreen from "../../components/Home/TabScreen";
import { useIsStoreComplete, useTimeline } from "../../contexts/RuntimeContext";

export default function CoverScreen() {
  const { entryId, savedAt } = useLocalSearchParams();
  const entries = useTimeline();
  const isComplete = useIsStoreComplete();

  function renderContent() {
    if (!isComplete) return <LoadingIndicator />;
    if (entries.length === 0) return <EmptyDiary />;
    // Each save has its own `savedAt`, which restarts the pager on the saved entry.
    return <CoverPager key={savedAt} entries={entries} initialEntryId={entryId} />;
  }

  return <TabScreen>{renderContent()}</TabScreen>;
}
