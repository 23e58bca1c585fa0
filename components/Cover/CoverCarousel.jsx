import { useRef } from "react";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { useDates } from "../../contexts/DateContext";
import { describeEntry } from "../../features/diary/entrySummary";
import { openEntry } from "../common/navigation";
import Touchable from "../common/Touchable";
import BookCover from "./BookCover";
import { useCoverMotion } from "./useCoverMotion";

const MAX_COVER_WIDTH = 460;
const COVER_ASPECT_RATIO = 0.58;
// Keeps the shadow from being clipped by the pager.
const SHADOW_MARGIN = 48;
const MAX_TAP_DISTANCE = 10;

function getCoverSize(viewport) {
  const availableHeight = viewport.height - SHADOW_MARGIN;
  const width = Math.min(
    viewport.width * 0.79,
    Math.max(availableHeight * 0.72, 240),
    MAX_COVER_WIDTH
  );
  return { width, height: Math.min(availableHeight, width / COVER_ASPECT_RATIO) };
}

export default function CoverCarousel({ entries, index, viewport, onIndexChange }) {
  const dates = useDates();
  const pressStartXRef = useRef(null);
  const { width, height } = getCoverSize(viewport);
  const motionProps = useCoverMotion({
    index,
    count: entries.length,
    width,
    leftMargin: (viewport.width - width) / 2,
    onIndexChange
  });

  function handlePress(event, entry, itemIndex) {
    const startX = pressStartXRef.current;
    pressStartXRef.current = null;
    // A pointer drag also ends in a press. A screen reader's press has no start position.
    if (startX !== null && Math.abs(event.nativeEvent.pageX - startX) > MAX_TAP_DISTANCE) return;
    if (itemIndex === index) openEntry(entry.id);
    else onIndexChange(itemIndex);
  }

  function renderItem({ item: entry, index: itemIndex }) {
    return (
      <View className="flex-1 items-center justify-center pb-8">
        <Touchable
          testID="book-cover"
          aria-label={describeEntry(entry, dates)}
          tabIndex={itemIndex === index ? 0 : -1}
          feedbackClassName="active:opacity-95"
          onPressIn={(event) => {
            pressStartXRef.current = event.nativeEvent.pageX;
          }}
          onPress={(event) => handlePress(event, entry, itemIndex)}
        >
          <BookCover entry={entry} width={width} height={height} />
        </Touchable>
      </View>
    );
  }

  return (
    <Carousel
      data={entries}
      renderItem={renderItem}
      loop={false}
      renderWindowSize={2}
      style={viewport}
      {...motionProps}
    />
  );
}
