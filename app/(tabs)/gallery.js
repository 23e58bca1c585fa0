import { useRef } from "react";
import { View } from "react-native";
import GalleryCard from "../../components/Gallery/GalleryCard";
import EmptyDiary from "../../components/Home/EmptyDiary";
import TabScreen from "../../components/Home/TabScreen";
import MonthList from "../../components/MonthList/MonthList";
import { useFocusedTimeline } from "../../contexts/useFocusedStoreValue";
import { useTabReselect } from "../../contexts/useTabReselect";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { findMonthIndex } from "../../features/diary/monthSummary";

export default function GalleryScreen() {
  const columnCount = useWindowLayout().isTablet ? 4 : 2;
  const entries = useFocusedTimeline();
  const listRef = useRef(null);
  useTabReselect(() => listRef.current?.showIndex(0));

  function renderRow(row) {
    return (
      <View className="flex-row px-[3px]">
        {row.entries.map((entry, columnIndex) => (
          // The column is the key, so a recycled row keeps its views.
          <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
            <GalleryCard entry={entry} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <TabScreen>
      {entries.length === 0 ? (
        <EmptyDiary />
      ) : (
        <MonthList
          ref={listRef}
          entries={entries}
          columnCount={columnCount}
          renderRow={renderRow}
          onChooseMonth={(monthKey) => listRef.current.showIndex(findMonthIndex(entries, monthKey))}
        />
      )}
    </TabScreen>
  );
}
