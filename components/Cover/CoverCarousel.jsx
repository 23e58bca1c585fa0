import { useCallback, useEffect, useRef } from "react";
import { View } from "react-native";
import { interpolate, useReducedMotion } from "react-native-reanimated";
import { Carousel } from "react-native-reanimated-carousel";
import { MOTION_DURATION_MS } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { describeEntry } from "../../features/diary/entrySummary";
import { openEntry } from "../common/navigation";
import Touchable from "../common/Touchable";
import BookCover from "./BookCover";

const MAX_COVER_WIDTH = 460;
const COVER_ASPECT_RATIO = 0.58;
const MAX_TAP_DISTANCE = 10;
const ANIMATION = { type: "timing", duration: MOTION_DURATION_MS };

function getCoverSize(viewport) {
  const availableHeight = viewport.height - 28;
  const width = Math.min(
    viewport.width * 0.79,
    Math.max(availableHeight * 0.72, 240),
    MAX_COVER_WIDTH
  );
  return { width, height: Math.min(availableHeight, width / COVER_ASPECT_RATIO) };
}

/** The pager. `index` is controlled: a step to a neighbor is animated, and a longer jump is not. */
export default function CoverCarousel({ entries, index, viewport, onIndexChange }) {
  const dates = useDates();
  const isMotionReduced = useReducedMotion();
  const carouselRef = useRef(null);
  const pressStartXRef = useRef(null);
  const { width, height } = getCoverSize(viewport);
  const leftMargin = (viewport.width - width) / 2;

  useEffect(() => {
    const distance = Math.abs(carouselRef.current.getCurrentIndex() - index);
    if (distance > 0) carouselRef.current.scrollTo({ index, animated: distance === 1 });
  }, [index, entries]);

  // A passed cover (progress < 0) swings open around its spine; the next one waits at the right.
  const animateCover = useCallback(
    (progress) => {
      "worklet";
      const waiting = Math.max(0, progress);
      const angle = isMotionReduced ? 0 : interpolate(progress, [-1, 0], [-100, 0], "clamp");
      return {
        zIndex: Math.round(100 - progress * 10),
        opacity: interpolate(progress, [-0.92, -0.6, 1, 1.8], [0, 1, 1, 0], "clamp"),
        transform: [
          { translateX: leftMargin },
          { perspective: 1600 },
          { translateX: waiting * (width * 0.94 + 20) - width / 2 },
          { rotateY: `${angle}deg` },
          { translateX: width / 2 },
          { scale: 1 - Math.min(waiting, 1) * 0.12 }
        ]
      };
    },
    [width, leftMargin, isMotionReduced]
  );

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
      <View className="flex-1 items-center justify-center pb-3">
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
      // The carousel keeps its position in points, which a new width or length invalidates.
      key={`${width}:${entries.length}`}
      ref={carouselRef}
      data={entries}
      renderItem={renderItem}
      defaultIndex={index}
      loop={false}
      renderWindowSize={2}
      itemSize={width}
      itemAnimation={animateCover}
      animation={ANIMATION}
      style={viewport}
      onConfigurePanGesture={(gesture) =>
        gesture.activeOffsetX([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
      }
      onSnapToItem={onIndexChange}
    />
  );
}
