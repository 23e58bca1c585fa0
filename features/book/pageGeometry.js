// Lengths are in points, of which an inch has 72.
export const POINTS_PER_INCH = 72;

/** A5. */
export const PAGE_SIZE = { width: 420, height: 595 };
export const PAGE_MARGINS = { top: 40, right: 40, bottom: 50, left: 40 };

export const TEXT_WIDTH = PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
export const TEXT_HEIGHT = PAGE_SIZE.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
