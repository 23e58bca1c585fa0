// A frame is `{ left, top, width, height }` in the scrolled content. `viewport` is `{ top, height }`.

// Less of a photo than this is not enough to recognize it.
const MIN_VISIBLE_HEIGHT = 32;
const REVEAL_MARGIN = 16;

export function isFrameInView(frame, viewport) {
  const bottom = Math.min(frame.top + frame.height, viewport.top + viewport.height);
  return bottom - Math.max(frame.top, viewport.top) >= Math.min(MIN_VISIBLE_HEIGHT, frame.height);
}

/** The scroll offset nearest to `viewport` that shows `frame`, or the top of a taller frame. */
export function computeRevealOffset(frame, viewport) {
  const minOffset = frame.top + frame.height + REVEAL_MARGIN - viewport.height;
  return Math.max(0, Math.min(frame.top - REVEAL_MARGIN, Math.max(minOffset, viewport.top)));
}

function computeDistance({ left, top, width, height }, { x, y }) {
  return Math.hypot(
    Math.max(left - x, 0, x - left - width),
    Math.max(top - y, 0, y - top - height)
  );
}

export function findNearestFrame(frames, point) {
  return frames.reduce((nearest, frame) =>
    computeDistance(frame, point) < computeDistance(nearest, point) ? frame : nearest
  );
}
