const MAX_TAP_DISTANCE = 10;

// A browser claims a horizontal touch inside a scroll view, and gesture-handler blocks a vertical one.
const SWIPE_AREA_RULE =
  "[data-testid=swipe-area], [data-testid=swipe-area] * { touch-action: pan-y !important; }";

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
function blockScrollingUnderGestures() {
  function handleTouchMove(event) {
    if (event.cancelable && isOwnedByGesture(event.target)) event.preventDefault();
  }
  document.addEventListener("touchmove", handleTouchMove, { passive: false, capture: true });
}

/** On a phone, a drag cancels the press under it. A mouse drag ends in a click. */
function cancelClicksAfterDrags() {
  let startX = 0;
  function handleClick(event) {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.pageX - startX) > MAX_TAP_DISTANCE)
      event.stopPropagation();
  }
  document.addEventListener("mousedown", (event) => (startX = event.pageX), { capture: true });
  document.addEventListener("click", handleClick, { capture: true });
}

/** Makes scrolling, dragging and pressing share a pointer as they do on a phone. */
export function emulateNativeTouchScrolling() {
  blockScrollingUnderGestures();
  cancelClicksAfterDrags();
  document.head.appendChild(document.createElement("style")).textContent = SWIPE_AREA_RULE;
}
