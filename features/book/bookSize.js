import { sumBy } from "../../utils/collections";
import { computePhotoLayout } from "../photos/photoLayout";
import { POINTS_PER_INCH, TEXT_WIDTH } from "./pageGeometry";

// Every size here is in bytes of the book's HTML, in which fonts and photos are base64.

// Android's WebView takes the HTML as a base64 data URL, and Chromium drops one above 20 MiB.
const MAX_HTML_BYTES = 15500000;
const ACCENT_FONT_BYTES = 500000;
const BUNDLED_TEXT_FONT_BYTES = 1020000;
const MARKUP_BYTES_PER_ENTRY = 2400;
const MARKUP_BYTES_PER_PHOTO = 300;
// The longest escape, "&quot;".
const MAX_BYTES_PER_CHARACTER = 6;
// The resolution of the photos in a full volume.
const PLANNED_PHOTO_DPI = 200;

/** Typical of a detailed photo at the book's JPEG quality. */
export const BYTES_PER_PIXEL = 0.24;

/** What one volume has left for entries once the fonts of `typeface` are inlined. */
export function computeCapacity({ importedFile }) {
  const textFontBytes = importedFile ? (importedFile.byteCount * 4) / 3 : BUNDLED_TEXT_FONT_BYTES;
  return MAX_HTML_BYTES - ACCENT_FONT_BYTES - textFontBytes;
}

/** `{ photo, width, height }` for each of one entry's `photos`, in inches on paper. */
export function listPrintSizes(photos) {
  const inchesPerUnit = TEXT_WIDTH / POINTS_PER_INCH;
  return ["above", "below"]
    .flatMap((position) => computePhotoLayout(photos, position).rows.flat())
    .map(({ photo, width, height }) => ({
      photo,
      width: width * inchesPerUnit,
      height: height * inchesPerUnit
    }));
}

export function computeArea({ width, height }) {
  return width * height;
}

/** An upper bound for everything of a book entry but its photos' data. */
export function estimateTextBytes({ entry, photos, letter }) {
  const characterCount = entry.title.length + entry.body.length + (letter?.body.length ?? 0);
  const markupBytes = MARKUP_BYTES_PER_ENTRY + photos.length * MARKUP_BYTES_PER_PHOTO;
  return markupBytes + characterCount * MAX_BYTES_PER_CHARACTER;
}

export function estimateEntryBytes(bookEntry) {
  const pixelCount = sumBy(listPrintSizes(bookEntry.photos), computeArea) * PLANNED_PHOTO_DPI ** 2;
  return estimateTextBytes(bookEntry) + pixelCount * BYTES_PER_PIXEL;
}
