import { useMemo, useState } from "react";
import { useEntryCursor } from "../../contexts/useEntryIndex";
import { buildMonthRows, findMonthStartIndex } from "../../features/browsing/monthRows";

/** More entries than any screen shows. A window starts with as many on either side. */
export const SCREEN_ENTRY_COUNT = 40;
const GROWTH_FACTOR = 4;

/**
 * The rows of a part of `entries` that starts around `initialIndex` and grows at either end.
 * FlashList lays out every row it is given, so a window keeps the cost independent of the diary.
 */
export function useRowWindow(entries, { initialIndex, columnCount, sectionIndex }) {
  // A window that starts at the top has no first entry of its own, so it takes in newer ones.
  const getStartId = (index) => (index > 0 ? entries[index]?.id : null);
  const [firstIndex, selectFirst] = useEntryCursor(
    entries,
    getStartId(initialIndex - SCREEN_ENTRY_COUNT)
  );
  const [length, setLength] = useState(
    Math.min(initialIndex, SCREEN_ENTRY_COUNT) + SCREEN_ENTRY_COUNT
  );

  const rows = useMemo(
    () =>
      buildMonthRows(entries, {
        // Whole months, so that growing never regroups the rows on screen.
        startIndex: findMonthStartIndex(entries, firstIndex),
        endIndex: firstIndex + length,
        columnCount,
        sectionIndex
      }),
    [entries, firstIndex, length, columnCount, sectionIndex]
  );

  function extendStart() {
    const addedCount = Math.min(firstIndex, length * GROWTH_FACTOR);
    selectFirst(getStartId(firstIndex - addedCount));
    setLength(length + addedCount);
  }

  function extendEnd() {
    if (firstIndex + length < entries.length) setLength(length * GROWTH_FACTOR);
  }

  return { rows, extendStart, extendEnd };
}
