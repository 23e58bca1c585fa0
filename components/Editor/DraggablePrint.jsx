import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_TIMING } from "../../constants/layout";

const HOLD_DURATION_MS = 250;
// A held print shrinks, so that the one under it can be seen.
const HELD_SCALE = 0.8;
const HELD_ROTATION_DEGREES = -3;

/** Follows the finger after a hold, and reports to `photoDrag`, from usePhotoDrag. */
export default function DraggablePrint({ photoId, photoDrag, style, children }) {
  const { activeDrag, startDrag, moveDrag, endDrag } = photoDrag;
  const offset = useSharedValue({ x: 0, y: 0 });
  const holdProgress = useSharedValue(0);
  const isDragged = activeDrag?.photoId === photoId;

  const gesture = Gesture.Pan()
    .enabled(!activeDrag || isDragged)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x, y }) => {
      holdProgress.set(withTiming(1, MOTION_TIMING));
      scheduleOnRN(startDrag, photoId, x, y);
    })
    .onUpdate(({ translationX, translationY }) => {
      offset.set({ x: translationX, y: translationY });
      scheduleOnRN(moveDrag, translationX, translationY);
    })
    .onEnd((_event, isDropped) => {
      offset.set({ x: 0, y: 0 });
      holdProgress.set(withTiming(0, MOTION_TIMING));
      scheduleOnRN(endDrag, isDropped);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: 1 + (HELD_SCALE - 1) * holdProgress.get() },
      { rotate: `${HELD_ROTATION_DEGREES * holdProgress.get()}deg` }
    ]
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID="draggable-print"
        style={[style, { zIndex: isDragged ? 1 : 0 }, animatedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
