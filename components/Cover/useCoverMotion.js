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
const ANIMATION = { type: "timing", ...MOTION_TIMING };

/** The Carousel props that turn covers like a book and keep the carousel at `index`. */
export function useCoverMotion({ index, count, width, leftMargin, onIndexChange }) {
  const isMotionReduced = useReducedMotion();
  const carouselRef = useRef(null);
  const previousIndexRef = useRef(index);
  const scrollOffset = useSharedValue(-index * width);

  useEffect(() => {
    const distance = Math.abs(previousIndexRef.current - index);
    previousIndexRef.current = index;
    if (distance > 0) carouselRef.current.scrollTo({ index, animated: distance === 1 });
  }, [index]);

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

  // The carousel turns a page only on a flick, so a long drag that ends at rest is handled here.
  const configureDrag = useCallback(
    (gesture) => {
      gesture.activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]);
      gesture.onEnd((event) => {
        "worklet";
        const step = -Math.sign(event.translationX);
        const isFlick = -Math.sign(event.velocityX) === step;
        if (isFlick || Math.abs(event.translationX) < width * PAGE_TURN_FRACTION) return;
        const nextIndex = clamp(index + step, 0, count - 1);
        scrollOffset.set(
          withTiming(-nextIndex * width, MOTION_TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(onIndexChange, nextIndex);
          })
        );
      });
    },
    [index, count, width, scrollOffset, onIndexChange]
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
