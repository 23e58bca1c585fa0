import { useCallback, useEffect, useRef } from "react";
import {
  clamp,
  interpolate,
  useReducedMotion,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_TIMING } from "../../constants/layout";

const DRAG_ACTIVATION_DISTANCE = 10;
const PAGE_TURN_FRACTION = 0.4;
// A flick counts as a drag that goes on at its speed for this long.
const FLICK_DURATION_SECONDS = 2;
const ANIMATION = { type: "timing", ...MOTION_TIMING };

/** The Carousel props that turn covers like a book and keep the carousel at `index`. */
export function useCoverMotion({ index, count, width, leftMargin, onIndexChange }) {
  const isMotionReduced = useReducedMotion();
  const carouselRef = useRef(null);
  const previousIndexRef = useRef(index);
  const scrollOffset = useSharedValue(-index * width);
  // Ahead of `index` during a turn, so that a swipe that interrupts one turns a further cover.
  const targetIndex = useSharedValue(index);

  useEffect(() => {
    const distance = Math.abs(previousIndexRef.current - index);
    previousIndexRef.current = index;
    targetIndex.set(index);
    if (distance > 0) carouselRef.current.scrollTo({ index, animated: distance === 1 });
  }, [index, targetIndex]);

  // Earlier covers (progress < 0) wait at the left and later ones at the right. On its way between
  // the left and the middle, a cover lifts around its spine.
  const animateCover = useCallback(
    (progress) => {
      "worklet";
      const distance = Math.abs(progress);
      const angle = isMotionReduced
        ? 0
        : interpolate(progress, [-1, -0.5, 0], [0, -38, 0], "clamp");
      return {
        zIndex: Math.round(100 - progress * 10),
        opacity: interpolate(distance, [1, 1.5], [1, 0], "clamp"),
        transform: [
          { translateX: leftMargin },
          { perspective: 2400 },
          { translateX: progress * (width * 0.94 + 20) - width / 2 },
          { rotateY: `${angle}deg` },
          { translateX: width / 2 },
          { scale: 1 - Math.min(distance, 1) * 0.12 }
        ]
      };
    },
    [width, leftMargin, isMotionReduced]
  );

  // Replaces the carousel's own snap, which ignores a long drag that ends at rest.
  const configureDrag = useCallback(
    (gesture) => {
      gesture.activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]);
      gesture.onEnd((event) => {
        "worklet";
        const step = -Math.sign(event.translationX);
        const isFlick = -Math.sign(event.velocityX) === step;
        const distance =
          event.translationX + (isFlick ? event.velocityX * FLICK_DURATION_SECONDS : 0);
        const isTurn = Math.abs(distance) >= width * PAGE_TURN_FRACTION;
        const nextIndex = clamp(targetIndex.get() + (isTurn ? step : 0), 0, count - 1);
        targetIndex.set(nextIndex);
        scrollOffset.set(
          withTiming(-nextIndex * width, MOTION_TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(onIndexChange, nextIndex);
          })
        );
      });
    },
    [count, width, scrollOffset, targetIndex, onIndexChange]
  );

  return {
    ref: carouselRef,
    defaultIndex: index,
    itemSize: width,
    scrollOffsetValue: scrollOffset,
    animation: ANIMATION,
    itemAnimation: animateCover,
    onConfigurePanGesture: configureDrag,
    onSnapToItem: onIndexChange
  };
}
