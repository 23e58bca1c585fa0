export const NARROW_WINDOW_MAX_WIDTH = 379;
export const TABLET_MIN_WIDTH = 600;
export const TWO_PANE_MIN_WIDTH = 900;
export const SHORT_WINDOW_MAX_HEIGHT = 480;

export const GUTTER_WIDTH = 20;
export const LIST_PANE_WIDTH = 390;
export const DETAIL_PANE_PADDING = 12;

export const TAB_BAR_HEIGHT = 64;
export const TAB_RAIL_WIDTH = 92;
export const TAB_HEADER_HEIGHTS = { phone: 56, tablet: 76 };

/** Space under a list, so the floating "New entry" button never covers the last row. */
export const LIST_BOTTOM_PADDING = 96;
export const ROW_LIST_PADDING = { paddingHorizontal: 10, paddingBottom: LIST_BOTTOM_PADDING };

export const MOTION_DURATION_MS = 240;
export const MOTION_TIMING = { duration: MOTION_DURATION_MS };

/** The font scale limit for text in a cell that cannot grow, such as a tab or a calendar day. */
export const FIXED_CELL_FONT_SCALE = 1.3;
