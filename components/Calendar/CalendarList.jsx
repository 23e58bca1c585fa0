import { FlashList } from "@shopify/flash-list";
import { useEffect } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { LIST_BOTTOM_PADDING, ROW_LIST_PADDING } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useIsStoreComplete } from "../../contexts/RuntimeContext";
import { usePagedItems } from "../../contexts/usePagedItems";
import Button from "../common/Button";
import LoadingIndicator from "../common/LoadingIndicator";
import EntryRow from "../Entry/EntryRow";
import Sheet from "../Paper/Sheet";
import EmptyDay from "./EmptyDay";
import MonthGrid from "./MonthGrid";
import MonthHeader from "./MonthHeader";
import MoodLegend from "./MoodLegend";

// One row, clear of the "New entry" button.
const REVEALED_HEIGHT = 68 + LIST_BOTTOM_PADDING;

/** A month over its `entries`: those of `dateKey` or, while that is null, of the whole month. */
export default function CalendarList({
  listRef,
  monthKey,
  dateKey,
  entries,
  selection,
  onMonthChange,
  onDateChange,
  onShowToday
}) {
  const { formatMonth } = useDates();
  const isComplete = useIsStoreComplete();
  const isMotionReduced = useReducedMotion();
  const listProps = usePagedItems(entries);

  // On a short screen, the pages of a chosen day start below the fold.
  useEffect(() => {
    if (dateKey === null) return;
    const list = listRef.current;
    const offset = list.getFirstItemOffset() + REVEALED_HEIGHT - list.getWindowSize().height;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  }, [dateKey, isMotionReduced, listRef]);

  function renderItem({ item: entry, index }) {
    const startsDay = entries[index - 1]?.entryDate !== entry.entryDate;
    return (
      <>
        {startsDay && index > 0 && <View className="mx-2.5 my-0.5 h-px bg-line" />}
        <EntryRow
          entry={entry}
          showsDate={startsDay}
          isSelected={entry.id === selection.selectedEntryId}
          onOpen={selection.showEntry}
        />
      </>
    );
  }

  const month = (
    <View className="gap-1.5 px-2.5 pb-2.5">
      <MonthHeader monthKey={monthKey} onMonthChange={onMonthChange} onShowToday={onShowToday} />
      <Sheet>
        <View className="px-2 py-4">
          <MonthGrid
            monthKey={monthKey}
            selectedDateKey={dateKey}
            onSelectDate={onDateChange}
            onMonthChange={onMonthChange}
          />
          <MoodLegend />
        </View>
      </Sheet>
    </View>
  );
  const footer = (
    <>
      {!isComplete && <LoadingIndicator />}
      {isComplete && entries.length === 0 && <EmptyDay dateKey={dateKey} />}
      {dateKey !== null && (
        <Button
          label={`All of ${formatMonth(monthKey)}`}
          variant="text"
          className="self-center"
          onPress={() => onDateChange(null)}
        />
      )}
    </>
  );

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      renderItem={renderItem}
      ListHeaderComponent={month}
      ListFooterComponent={footer}
      contentContainerStyle={ROW_LIST_PADDING}
    />
  );
}
