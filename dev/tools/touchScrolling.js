/** True when a gesture detector is closer to `element` than any enabled scroll view. */
function isOwnedByGesture(element) {
  if (!element) return false;
  const { touchAction, overflowX, overflowY } = getComputedStyle(element);
  if (overflowX === "auto" || overflowY === "auto") return false;
  return touchAction === "none" || isOwnedByGesture(element.parentElement);
}

/**
 * A phone stops scrolling when a list disables it during a touch, as hold-to-reorder does.
 * A browser decides when the touch starts, and would cancel the drag.
 */
export function emulateNativeTouchScrolling() {
  function handleTouchMove(event) {
    if (event.cancelable && isOwnedByGesture(event.target)) event.preventDefault();
  }
  document.addEventListener("touchmove", handleTouchMove, { passive: false, capture: true });
}
