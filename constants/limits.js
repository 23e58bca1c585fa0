// Text lengths are in Unicode code points; see countCharacters in utils/text.js.
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 20000;
// Bounds an over-long paste so that a stored draft stays below Android's 2 MB row limit.
export const MAX_DRAFT_FIELD_LENGTH = 120000;

export const MAX_PHOTOS_PER_ENTRY = 10;
export const MAX_PHOTO_EDGE_PX = 2048;
// Several times the size of any JPEG within MAX_PHOTO_EDGE_PX.
export const MAX_PHOTO_BYTES = 32 * 1024 * 1024;
export const MAX_THUMBNAIL_EDGE_PX = 640;

export const DRAFT_AUTOSAVE_INTERVAL_MS = 5000;
export const TRASH_RETENTION_DAYS = 30;

export const MAX_PEN_PAL_NAME_LENGTH = 30;
export const MAX_PEN_PAL_CHARACTER_LENGTH = 300;
export const MAX_ABOUT_ME_LENGTH = 300;
export const MAX_MEMORY_LENGTH = 1500;

export const MAX_FONT_BYTES = 10 * 1024 * 1024;

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;
