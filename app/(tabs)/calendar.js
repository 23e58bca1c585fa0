import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { View } from "react-native";
import EmptyDay from "../../components/Calendar/EmptyDay";
import MonthGrid from "../../components/Calendar/MonthGrid";
import MonthHeader from "../../components/Calendar/MonthHeader";
import MonthSwipeArea from "../../components/Calendar/MonthSwipeArea";
import MoodLegend from "../../components/Calendar/MoodLegend";
import LoadingIndicator from "../../components/common/LoadingIndicator";
import EntryRow from "../../components/Entry/EntryRow";
import SplitTabScreen from "../../components/Home/SplitTabScreen";
import { useEntrySelection } from "../../components/Home/useEntrySelection";
import Sheet from "../../components/Paper/Sheet";
import { ROW_LIST_PADDING } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useIsStoreComplete, useTimeline } from "../../contexts/RuntimeContext";
import { usePagedItems } from "../../contexts/usePagedItems";
import { listEntriesInRange } from "../../features/store/timeline";
import { shiftMonthKey, toMonthKey } from "../../utils/dates";

export default function CalendarScreen() {
  const { todayKey } = useDates();
  const timeline = useTimeline();
  const isComplete = useIsStoreComplete();
  // Null follows today, also past midnight.
  const [chosenMonthKey, setMonthKey] = useState(null);
  const [chosenDateKey, setDateKey] = useState(null);

  const monthKey = chosenMonthKey ?? toMonthKey(todayKey);
  const selectedKey = chosenDateKey ?? todayKey;
  const dateKey = toMonthKey(selectedKey) === monthKey ? selectedKey : null;
  const entries = useMemo(
    () => (dateKey ? listEntriesInRange(timeline, dateKey, dateKey) : []),
    [timeline, dateKey]
  );
  const selection = useEntrySelection(entries);
  const listProps = usePagedItems(entries);

  function showToday() {
    setMonthKey(null);
    setDateKey(null);
  }

  const month = (
    <View className="gap-1.5 px-2.5 pb-2.5">
      <MonthHeader monthKey={monthKey} onMonthChange={setMonthKey} onShowToday={showToday} />
      <Sheet>
        <View className="px-2 py-4">
          <MonthSwipeArea onStep={(step) => setMonthKey(shiftMonthKey(monthKey, step))}>
            <MonthGrid monthKey={monthKey} selectedDateKey={dateKey} onSelectDate={setDateKey} />
          </MonthSwipeArea>
          <MoodLegend />
        </View>
      </Sheet>
    </View>
  );

  return (
    <SplitTabScreen selection={selection} emptyPaneText="Choose a written day to read it here.">
      <FlashList
        {...listProps}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            showsDate={index === 0}
            isSelected={item.id === selection.selectedEntryId}
            onOpen={selection.selectEntry}
          />
        )}
        ListHeaderComponent={month}
        ListEmptyComponent={isComplete ? <EmptyDay dateKey={dateKey} /> : <LoadingIndicator />}
        contentContainerStyle={ROW_LIST_PADDING}
      />
    </SplitTabScreen>
  );
}
