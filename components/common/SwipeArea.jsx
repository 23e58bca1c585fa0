import { useLayoutEffect, useRef } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_TIMING } from "../../constants/layout";

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 48;
const ENTRY_DISTANCE = 96;
const FADE_DISTANCE = 360;
// Leaves the screen's edge to the system's swipe back.
const BACK_GESTURE_WIDTH = 24;
// How far the content follows a drag toward a side that has nothing.
const RESISTANCE_FACTOR = 0.2;
// If a step brings no new content within this time, the old content returns.
const STEP_TIMEOUT_MS = 800;

/**
 * Follows a horizontal drag, and calls `onStep` with -1 (earlier) or 1 (later) when it ends as a
 * swipe. `contentKey` names the content and sorts by time, so new content enters from its own side.
 */
export default function SwipeArea({
  contentKey,
  hasEarlier = true,
  hasLater = true,
  style,
  onStep,
  children
}) {
  const offset = useSharedValue(0);
  const previousKeyRef = useRef(contentKey);

  useLayoutEffect(() => {
    if (contentKey === previousKeyRef.current) return;
    const startOffset = contentKey > previousKeyRef.current ? ENTRY_DISTANCE : -ENTRY_DISTANCE;
    previousKeyRef.current = contentKey;
    offset.set(
      withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, MOTION_TIMING))
    );
  }, [contentKey, offset]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onUpdate(({ translationX }) => {
      const canStep = translationX < 0 ? hasLater : hasEarlier;
      offset.set(canStep ? translationX : translationX * RESISTANCE_FACTOR);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const canStep = translationX < 0 ? hasLater : hasEarlier;
      if (!isSuccessful || !canStep || Math.abs(translationX) < SWIPE_DISTANCE) {
        offset.set(withTiming(0, MOTION_TIMING));
        return;
      }
      const fadeOut = withTiming(Math.sign(translationX) * FADE_DISTANCE, MOTION_TIMING);
      offset.set(withSequence(fadeOut, withDelay(STEP_TIMEOUT_MS, withTiming(0, MOTION_TIMING))));
      scheduleOnRN(onStep, -Math.sign(translationX));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }]
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View testID="swipe-area" style={[style, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
