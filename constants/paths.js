/** Scratch files, relative to the document directory. Emptied at every launch. */
export const TEMP_DIRECTORY = "tmp";
