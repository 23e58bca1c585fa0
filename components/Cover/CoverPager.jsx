import { useState } from "react";
import { View } from "react-native";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { useMeasuredSize } from "../../contexts/useMeasuredSize";
import { hasContent } from "../../features/store/records";
import { findTimelineIndex } from "../../features/store/timeline";
import { formatNumber } from "../../utils/text";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import CoverCarousel from "./CoverCarousel";

/** Tracks the current entry by id, so the pager stays on it when others are added or removed. */
export default function CoverPager({ entries, initialEntryId }) {
  const [viewport, handleLayout] = useMeasuredSize();
  const [entryId, setEntryId] = useState(initialEntryId ?? entries[0].id);
  const entry = useStoreValue((store) => store.getRecord("entries", entryId));
  const lastIndex = entries.length - 1;
  const index = hasContent(entry) ? Math.min(findTimelineIndex(entries, entry), lastIndex) : 0;
  const selectIndex = (nextIndex) => setEntryId(entries[nextIndex].id);

  return (
    <>
      <View testID="cover-viewport" className="flex-1 overflow-hidden" onLayout={handleLayout}>
        {viewport && (
          <CoverCarousel
            // The carousel keeps its position in points, which a new size or length invalidates.
            key={`${viewport.width}:${viewport.height}:${entries.length}`}
            entries={entries}
            index={index}
            viewport={viewport}
            onIndexChange={selectIndex}
          />
        )}
      </View>
      <View className="h-[72px] flex-row items-start justify-center">
        <IconAction
          icon="chevron-left"
          label="Newer entry"
          disabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <View className="h-11 justify-center">
          <AppText variant="secondary" maxFontSizeMultiplier={1}>
            {`${formatNumber(index + 1)} of ${formatNumber(entries.length)}`}
          </AppText>
        </View>
        <IconAction
          icon="chevron-right"
          label="Older entry"
          disabled={index === lastIndex}
          onPress={() => selectIndex(index + 1)}
        />
      </View>
    </>
  );
}
