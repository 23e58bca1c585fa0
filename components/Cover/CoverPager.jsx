import { useState } from "react";
import { View } from "react-native";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { useEntryCursor, useUnindexedEntry } from "../../contexts/useEntryIndex";
import { useTabReselect } from "../../contexts/useTabReselect";
import { findMonthIndex } from "../../features/diary/monthSummary";
import SupportNote from "../Support/SupportNote";
import { useHasSupportNote } from "../Support/supportNotes";
import CoverCarousel from "./CoverCarousel";
import CoverCounter from "./CoverCounter";
import { useCoverViewport } from "./useCoverViewport";

/** The covers of `entries`, numbered from the oldest. Each new `savedAt` shows the saved entry. */
export default function CoverPager({ entries, savedEntryId, savedAt }) {
  const [viewport, handleLayout] = useCoverViewport();
  const entryCount = useStoreValue((store) => store.countLiveEntries());
  const [index, selectEntry] = useEntryCursor(entries, savedEntryId);
  const [shownSavedAt, setShownSavedAt] = useState(savedAt);
  if (savedAt !== shownSavedAt) {
    setShownSavedAt(savedAt);
    selectEntry(savedEntryId ?? null);
  }
  useTabReselect(() => selectEntry(null));

  const hasSupportNote = useHasSupportNote(entries[index].id);
  const isPositionKnown = useUnindexedEntry() !== entries[index];
  const pageCount = isPositionKnown ? entryCount : 1;
  const pageIndex = isPositionKnown ? entryCount - 1 - index : 0;
  const getEntry = (otherPageIndex) => entries[index + pageIndex - otherPageIndex];

  function selectPage(nextPageIndex) {
    // The carousel also reports its move to a deleted entry's neighbor, which Undo must reverse.
    if (nextPageIndex === pageIndex) return;
    const entry = getEntry(nextPageIndex) ?? entries.at(-1);
    selectEntry(entry.id);
  }

  return (
    <>
      <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
        <CoverCarousel
          pageIndex={pageIndex}
          pageCount={pageCount}
          viewport={viewport}
          getEntry={getEntry}
          onPageChange={selectPage}
        />
        {hasSupportNote && (
          <View className="absolute inset-x-5 bottom-2 max-h-full items-center">
            <SupportNote entry={entries[index]} className="max-w-[460px] border border-line" />
          </View>
        )}
      </View>
      <CoverCounter
        entry={entries[index]}
        pageIndex={pageIndex}
        pageCount={pageCount}
        isPositionKnown={isPositionKnown}
        onPageChange={selectPage}
        onChooseMonth={(monthKey) => selectEntry(entries[findMonthIndex(entries, monthKey)].id)}
      />
    </>
  );
}
