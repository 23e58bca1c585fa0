import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_DURATION_MS } from "../../constants/layout";

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 48;
const FADE_DISTANCE = 260;

/** Follows a horizontal drag, and calls `onStep` with -1 or 1 when it ends as a swipe. */
export default function MonthSwipeArea({ onStep, children }) {
  const offset = useSharedValue(0);

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      offset.set(event.translationX);
    })
    .onEnd((event, isSuccessful) => {
      const settle = withTiming(0, { duration: MOTION_DURATION_MS });
      if (!isSuccessful || Math.abs(event.translationX) < SWIPE_DISTANCE) {
        offset.set(settle);
        return;
      }
      const step = event.translationX < 0 ? 1 : -1;
      scheduleOnRN(onStep, step);
      offset.set(withSequence(withTiming(step * FADE_DISTANCE, { duration: 0 }), settle));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }]
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
