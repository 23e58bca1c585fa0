import { useRef } from "react";
import { View } from "react-native";
import EntryList from "../../components/Entry/EntryList";
import AddToTodayLink from "../../components/Home/AddToTodayLink";
import EmptyDiary from "../../components/Home/EmptyDiary";
import IndexNotices from "../../components/Home/IndexNotices";
import SplitTabScreen from "../../components/Home/SplitTabScreen";
import TabScreen from "../../components/Home/TabScreen";
import { useEntrySelection } from "../../components/Home/useEntrySelection";
import { useDates } from "../../contexts/DateContext";
import { useFocusedTimeline } from "../../contexts/useFocusedStoreValue";
import { useTabReselect } from "../../contexts/useTabReselect";
import { findMonthIndex } from "../../features/diary/monthSummary";
import { listEntriesInRange } from "../../features/store/timeline";

export default function IndexScreen() {
  const { todayKey } = useDates();
  const entries = useFocusedTimeline();
  const selection = useEntrySelection(entries);
  const listRef = useRef(null);
  const [latestTodayEntry] = listEntriesInRange(entries, todayKey, todayKey);

  useTabReselect(() => {
    listRef.current?.showIndex(0);
    selection.selectEntry(null);
  });

  function showMonth(monthKey) {
    const index = findMonthIndex(entries, monthKey);
    listRef.current.showIndex(index);
    selection.selectEntry(entries[index].id);
  }

  function turnToEntry(entry) {
    listRef.current.revealEntry(entry.id);
    selection.selectEntry(entry.id);
  }

  if (entries.length === 0) {
    return (
      <TabScreen>
        <View className="w-full max-w-page self-center px-5">
          <IndexNotices />
        </View>
        <EmptyDiary />
      </TabScreen>
    );
  }
  return (
    <SplitTabScreen entryId={selection.selectedEntryId} entries={entries} onTurn={turnToEntry}>
      <EntryList
        ref={listRef}
        entries={entries}
        selection={selection}
        header={<IndexNotices />}
        renderRowFooter={(entry) => entry === latestTodayEntry && <AddToTodayLink />}
        onChooseMonth={showMonth}
      />
    </SplitTabScreen>
  );
}
