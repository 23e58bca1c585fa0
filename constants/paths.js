/** Scratch files, relative to the document directory. Emptied at every launch. */
export const TEMP_DIRECTORY = "tmp";

/** Files made for the share sheet. Emptied whenever a record is erased. */
export const EXPORT_DIRECTORY = `${TEMP_DIRECTORY}/export`;
