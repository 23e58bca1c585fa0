import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_TIMING } from "../../constants/layout";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const CLOSE_DISTANCE = 120;
const PAGE_TURN_FRACTION = 0.25;
// A release counts as if the finger had kept its velocity for this long.
const VELOCITY_PROJECTION_S = 0.15;

/**
 * The viewer's gestures. At scale 1 a drag turns the page or, downwards, closes the viewer;
 * above it a drag pans the photo. Every callback runs on the UI thread.
 */
export function useZoomGestures({ viewport, photoSize, index, count, onIndexChange, onClose }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pagePosition = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const dragMode = useSharedValue("none");

  function clampOffset(offset, dimension, atScale) {
    "worklet";
    const limit = Math.max(0, (photoSize[dimension] * atScale - viewport[dimension]) / 2);
    return clamp(offset, -limit, limit);
  }

  /** The offset at `nextScale` that keeps the point under `focal` in the same position. */
  function getZoomedOffset(offset, dimension, focal, nextScale) {
    "worklet";
    const fromCenter = focal - viewport[dimension] / 2;
    const zoomedOffset = fromCenter - ((fromCenter - offset) * nextScale) / scale.get();
    return clampOffset(zoomedOffset, dimension, nextScale);
  }

  function showPage(requestedIndex) {
    "worklet";
    const nextIndex = clamp(requestedIndex, 0, count - 1);
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
    pagePosition.set(withTiming(nextIndex, MOTION_TIMING));
    scheduleOnRN(onIndexChange, nextIndex);
  }

  const pinch = Gesture.Pinch()
    .onStart(() => {
      // The first finger may have started a drag before the second one landed.
      dragMode.set("pan");
      pagePosition.set(withTiming(index, MOTION_TIMING));
      dismissOffset.set(withTiming(0, MOTION_TIMING));
    })
    .onChange((event) => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      offsetX.set(getZoomedOffset(offsetX.get(), "width", event.focalX, nextScale));
      offsetY.set(getZoomedOffset(offsetY.get(), "height", event.focalY, nextScale));
      scale.set(nextScale);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((event) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(
        withTiming(getZoomedOffset(offsetX.get(), "width", event.x, nextScale), MOTION_TIMING)
      );
      offsetY.set(
        withTiming(getZoomedOffset(offsetY.get(), "height", event.y, nextScale), MOTION_TIMING)
      );
      scale.set(withTiming(nextScale, MOTION_TIMING));
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => {
      dragMode.set(scale.get() > 1 ? "pan" : "none");
    })
    .onChange((event) => {
      const distanceX = Math.abs(event.translationX);
      const distanceY = Math.abs(event.translationY);
      if (dragMode.get() === "none" && distanceX !== distanceY) {
        dragMode.set(distanceX > distanceY ? "page" : "dismiss");
      }
      if (dragMode.get() === "page") pagePosition.set(index - event.translationX / viewport.width);
      if (dragMode.get() === "dismiss") dismissOffset.set(Math.max(0, event.translationY));
      if (dragMode.get() === "pan") {
        offsetX.set(clampOffset(offsetX.get() + event.changeX, "width", scale.get()));
        offsetY.set(clampOffset(offsetY.get() + event.changeY, "height", scale.get()));
      }
    })
    .onEnd((event) => {
      const projectedX = event.translationX + event.velocityX * VELOCITY_PROJECTION_S;
      const projectedY = event.translationY + event.velocityY * VELOCITY_PROJECTION_S;
      if (dragMode.get() === "page") {
        const turnsPage = Math.abs(projectedX) > viewport.width * PAGE_TURN_FRACTION;
        showPage(turnsPage ? index - Math.sign(projectedX) : index);
      }
      if (dragMode.get() === "dismiss") {
        if (projectedY > CLOSE_DISTANCE) scheduleOnRN(onClose);
        else dismissOffset.set(withTiming(0, MOTION_TIMING));
      }
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    transform: { scale, offsetX, offsetY, pagePosition, dismissOffset },
    showPage,
    toggleZoom: () => (scale.get() > 1 ? showPage(index) : scale.set(DOUBLE_TAP_SCALE))
  };
}
