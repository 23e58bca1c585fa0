import { createEmitter } from "../../utils/observable";

/** From the first release to the second: Android's 300 ms between taps, plus a short touch. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
/** About half a touch target, so the middle of a neighboring control is out of range. */
export const DOUBLE_TAP_SLOP = 24;

const tapEvents = createEmitter();
let previousTap = null;

/** Calls a listener with `{ x, y }` for each tap that must not be repeated. */
export const subscribeToGuardedTaps = tapEvents.subscribe;

/** Returns null for a press from a keyboard or a screen reader, which has no position. */
function readTap(pressEvent) {
  const { pageX, pageY, timestamp } = pressEvent?.nativeEvent ?? {};
  if (!pageX && !pageY) return null;
  // The time of the touch itself: a busy JavaScript thread handles the second tap much later.
  return { x: pageX, y: pageY, timeMs: timestamp ?? pressEvent.timeStamp };
}

/** Whether `pressEvent` is the second half of a double tap, whichever control it landed on. */
export function isRepeatedTap(pressEvent) {
  const tap = readTap(pressEvent);
  if (!tap || !previousTap) return false;
  return (
    tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.abs(tap.x - previousTap.x) < DOUBLE_TAP_SLOP &&
    Math.abs(tap.y - previousTap.y) < DOUBLE_TAP_SLOP
  );
}

export function recordTap(pressEvent) {
  previousTap = readTap(pressEvent);
  if (previousTap) tapEvents.emitEvent(previousTap);
}
