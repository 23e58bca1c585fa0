export const BYTES_PER_MB = 1000 * 1000;

export const MAX_ENTRY_COUNT = 50000;
// All the text files of one import together, uncompressed.
export const MAX_TEXT_BYTES = 200 * BYTES_PER_MB;
// One Markdown, text or HTML file, each of which holds one entry.
export const MAX_ENTRY_FILE_BYTES = 10 * BYTES_PER_MB;
// A photo, or a zip inside the zip. Either is held in memory while it is unpacked.
export const MAX_UNPACKED_FILE_BYTES = 100 * BYTES_PER_MB;
