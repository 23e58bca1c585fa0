import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { useDates } from "../../contexts/DateContext";
import { describeEntry } from "../../features/diary/entrySummary";
import { createRange } from "../../utils/collections";
import { openEntry } from "../common/navigation";
import Touchable from "../common/Touchable";
import BookCover from "./BookCover";
import { useCoverMotion } from "./useCoverMotion";

const MAX_COVER_WIDTH = 460;
const COVER_ASPECT_RATIO = 0.58;
// Keeps the shadow from being clipped by the pager.
const SHADOW_MARGIN = 48;
// The carousel visits all of its data on each render, so it gets this many pages on either side.
const RANGE_RADIUS = 100;

function getCoverSize(viewport) {
  const availableHeight = viewport.height - SHADOW_MARGIN;
  const width = Math.min(
    viewport.width * 0.79,
    Math.max(availableHeight * 0.72, 240),
    MAX_COVER_WIDTH
  );
  return { width, height: Math.min(availableHeight, width / COVER_ASPECT_RATIO) };
}

function RangeCarousel({ startIndex, endIndex, pageIndex, viewport, getEntry, onPageChange }) {
  const dates = useDates();
  const [pageIndexes] = useState(() =>
    createRange(endIndex - startIndex).map((offset) => startIndex + offset)
  );
  // The current cover is painted first.
  const showsNeighbors = useDeferredValue(true, false);
  const { width, height } = getCoverSize(viewport);
  const motionProps = useCoverMotion({
    index: pageIndex - startIndex,
    count: pageIndexes.length,
    width,
    leftMargin: (viewport.width - width) / 2,
    onIndexChange: (index) => onPageChange(startIndex + index)
  });

  function renderItem({ item: itemPageIndex }) {
    const entry = getEntry(itemPageIndex);
    const isCurrent = itemPageIndex === pageIndex;
    return (
      <View className="flex-1 items-center justify-center pb-8">
        {entry && (isCurrent || showsNeighbors) && (
          <Touchable
            testID="book-cover"
            aria-label={describeEntry(entry, dates)}
            tabIndex={isCurrent ? 0 : -1}
            feedbackClassName="active:opacity-95"
            onPress={() => (isCurrent ? openEntry(entry.id) : onPageChange(itemPageIndex))}
          >
            <BookCover entry={entry} width={width} height={height} />
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Carousel
      data={pageIndexes}
      renderItem={renderItem}
      renderWindowSize={2}
      style={viewport}
      {...motionProps}
    />
  );
}

/** Pages 0 (the oldest, at the left) to `pageCount` - 1. `getEntry(pageIndex)` gives each entry. */
export default function CoverCarousel({ pageCount, ...props }) {
  const { pageIndex, viewport } = props;
  const [centerIndex, setCenterIndex] = useState(pageIndex);
  if (Math.abs(pageIndex - centerIndex) >= RANGE_RADIUS) setCenterIndex(pageIndex);
  const startIndex = Math.max(0, centerIndex - RANGE_RADIUS);
  const endIndex = Math.min(pageCount, centerIndex + RANGE_RADIUS + 1);
  return (
    <RangeCarousel
      // The carousel keeps its position in points, which a new size or range invalidates.
      key={[viewport.width, viewport.height, startIndex, endIndex].join()}
      startIndex={startIndex}
      endIndex={endIndex}
      {...props}
    />
  );
}
