import { FlashList } from "@shopify/flash-list";
import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { ROW_LIST_PADDING } from "../../constants/layout";
import { useTabContentSize } from "../../contexts/useTabContentSize";
import { findLowerBound, findLowerBoundIndex } from "../../utils/collections";
import MonthHeading from "./MonthHeading";
import { SCREEN_ENTRY_COUNT, useRowWindow } from "./useRowWindow";

// A row that ends above this line is hidden by the pinned heading.
const PINNED_HEADING_HEIGHT = 44;
// A heading and one row.
const MIN_MONTH_HEIGHT = 116;

const isHeading = (row) => row.entries.length === 0;
const getRowKey = (row) => row.key;
const getRowType = (row) => (isHeading(row) ? "heading" : "entries");

function findRowIndex(rows, entryId) {
  return rows.findIndex((row) => row.entries.some((entry) => entry.id === entryId));
}

/** Deleting a month's last entry moves the next month up without a scroll event. */
function findPinnedRow(rows, topRow) {
  if (rows.some((row) => row.monthKey === topRow.monthKey)) return topRow;
  return rows.find((row) => row.monthKey < topRow.monthKey) ?? rows.at(-1);
}

/** A FlashList of the rows around `initialIndex`, under a pinned heading. See MonthList. */
export default function MonthListWindow({
  ref,
  entries,
  initialIndex,
  columnCount = 1,
  section,
  header,
  renderRow,
  onChooseMonth,
  onTopEntryChange,
  ...listProps
}) {
  const listRef = useRef(null);
  const sectionIndex = section?.startIndex;
  const { rows, extendStart, extendEnd } = useRowWindow(entries, {
    initialIndex,
    columnCount,
    sectionIndex
  });
  const getHeadingProps = (row) => ({
    monthKey: row.monthKey,
    caption: row.index >= sectionIndex ? section.caption : undefined
  });
  // The row that holds the entry or, for a month's first entry, its heading.
  const [initialRowIndex] = useState(() =>
    findLowerBound(rows, (row) => row.index + Math.max(1, row.entries.length) <= initialIndex)
  );
  const startsAtTop = initialIndex === 0;
  // The oldest months need room below them to reach the top.
  const isNearEnd = !startsAtTop && entries.length - initialIndex < SCREEN_ENTRY_COUNT;
  const paddingBottom = useTabContentSize().height - MIN_MONTH_HEIGHT;
  const [topRow, setTopRow] = useState(startsAtTop ? null : rows[initialRowIndex]);
  const pinnedRow = topRow && findPinnedRow(rows, topRow);
  const pinnedProps = pinnedRow && getHeadingProps(pinnedRow);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current.scrollToTop({ animated: false }),
    hasEntry: (entryId) => findRowIndex(rows, entryId) !== -1,
    revealEntry(entryId) {
      const index = findRowIndex(rows, entryId);
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      if (index > startIndex + 1 && index < endIndex) return;
      listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  }));

  /** Null while the list's own header or first heading is in view. */
  function findTopRow(scrollOffset) {
    const rowOffset = scrollOffset - listRef.current.getFirstItemOffset();
    if (rowOffset <= 0) return null;
    const rowIndex = findLowerBoundIndex(rows.length, (index) => {
      const layout = listRef.current.getLayout(index);
      return layout && layout.y + layout.height < rowOffset + PINNED_HEADING_HEIGHT;
    });
    return rows[rowIndex] ?? rows.at(-1) ?? null;
  }

  function handleScroll(event) {
    // A throttled event can arrive after a jump has replaced this window.
    if (!listRef.current) return;
    const row = findTopRow(event.nativeEvent.contentOffset.y);
    const nextProps = row && getHeadingProps(row);
    onTopEntryChange(row && entries[row.index].id);
    const isPinned =
      nextProps?.monthKey === pinnedProps?.monthKey && nextProps?.caption === pinnedProps?.caption;
    if (!isPinned) setTopRow(row);
  }

  function renderItem({ item: row }) {
    if (!isHeading(row)) return renderRow(row);
    return <MonthHeading {...getHeadingProps(row)} onChooseMonth={onChooseMonth} />;
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderItem}
        initialScrollIndex={startsAtTop ? undefined : initialRowIndex}
        // At the top, this would keep a new first entry out of sight above the viewport.
        maintainVisibleContentPosition={{ disabled: startsAtTop }}
        ListHeaderComponent={<View className="px-2.5">{header}</View>}
        contentContainerStyle={
          isNearEnd ? { ...ROW_LIST_PADDING, paddingBottom } : ROW_LIST_PADDING
        }
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onStartReached={startsAtTop ? undefined : extendStart}
        onStartReachedThreshold={1}
        onEndReached={extendEnd}
        onEndReachedThreshold={1}
        {...listProps}
      />
      {pinnedProps && (
        <View testID="pinned-month" className="absolute inset-x-0 top-0 bg-page px-2.5">
          <MonthHeading {...pinnedProps} onChooseMonth={onChooseMonth} />
        </View>
      )}
    </View>
  );
}
