/** react-native-web renders `scrollEnabled={false}` as these two styles. */
function isInsideDisabledScrollView(element) {
  if (!element) return false;
  const { touchAction, overflowX } = getComputedStyle(element);
  const isDisabled = touchAction === "none" && overflowX === "hidden";
  return isDisabled || isInsideDisabledScrollView(element.parentElement);
}

/**
 * A phone stops scrolling when a list disables it during a touch, as hold-to-reorder does.
 * A browser decides when the touch starts, and would cancel the drag.
 */
export function emulateNativeTouchScrolling() {
  function handleTouchMove(event) {
    if (event.cancelable && isInsideDisabledScrollView(event.target)) event.preventDefault();
  }
  document.addEventListener("touchmove", handleTouchMove, { passive: false, capture: true });
}
