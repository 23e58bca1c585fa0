import { useLocalSearchParams } from "expo-router";
import CoverPager from "../../components/Cover/CoverPager";
import EmptyDiary from "../../components/Home/EmptyDiary";
import TabScreen from "../../components/Home/TabScreen";
import { useTimeline } from "../../contexts/RuntimeContext";

export default function CoverScreen() {
  const { entryId, savedAt } = useLocalSearchParams();
  const entries = useTimeline();
  return (
    <TabScreen>
      {entries.length === 0 ? (
        <EmptyDiary />
      ) : (
        <CoverPager entries={entries} savedEntryId={entryId} savedAt={savedAt} />
      )}
    </TabScreen>
  );
}
