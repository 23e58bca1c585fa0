import { sumBy } from "../../utils/collections";
import { isOutOfSpaceError } from "../errors/failures";
import { BYTES_PER_PIXEL, computeArea, listPrintSizes } from "./bookSize";

const MAX_PHOTO_DPI = 300;
const MIN_PHOTO_EDGE_PX = 160;
const JPEG_QUALITY = 0.7;
// A smaller JPEG takes more bytes for each pixel, so a retry aims below its limit.
const RETRY_MARGIN = 0.9;

async function readResizedImage({ files, imageProcessor }, uri, maxEdge) {
  const image = await imageProcessor.resizeImage(uri, maxEdge, { quality: JPEG_QUALITY });
  return files.readUriAsBase64(image.uri).finally(() => files.deleteUri(image.uri));
}

/** Resolves to the base64 of the sharpest copy for `printSize` that stays within `maxBytes`. */
async function encodePhoto({ files, imageProcessor }, uri, printSize, maxBytes) {
  const maxDpiForBudget = Math.sqrt(maxBytes / BYTES_PER_PIXEL / computeArea(printSize));
  let edge = Math.max(printSize.width, printSize.height) * Math.min(maxDpiForBudget, MAX_PHOTO_DPI);
  for (;;) {
    const maxEdge = Math.max(MIN_PHOTO_EDGE_PX, Math.round(edge));
    const base64 = await readResizedImage({ files, imageProcessor }, uri, maxEdge);
    if (base64.length <= maxBytes || maxEdge === MIN_PHOTO_EDGE_PX) return base64;
    edge *= Math.sqrt(maxBytes / base64.length) * RETRY_MARGIN;
  }
}

/**
 * Encodes the photos of `bookEntries` one at a time, sharing `maxBytes` by their area on paper.
 * Resolves to a Map from photo id to base64, without the photos that are missing or unreadable.
 */
export async function encodeBookPhotos(
  { files, imageProcessor, photoStorage, errorReporter },
  bookEntries,
  { maxBytes, signal, onProgress }
) {
  const printSizes = bookEntries.flatMap(({ photos }) => listPrintSizes(photos));
  const base64ByPhotoId = new Map();
  let remainingBytes = maxBytes;

  function handleEncodingError(error) {
    if (isOutOfSpaceError(error)) throw error;
    errorReporter.reportError("encodeBookPhoto", error);
  }

  for (const [index, printSize] of printSizes.entries()) {
    if (signal.aborted) break;
    onProgress({ completedCount: index, totalCount: printSizes.length });
    const uri = await photoStorage.resolvePhotoUri(printSize.photo.fileName);
    if (!uri) continue;
    const share = computeArea(printSize) / sumBy(printSizes.slice(index), computeArea);
    const photoBytes = Math.max(0, remainingBytes * share);
    const base64 = await encodePhoto({ files, imageProcessor }, uri, printSize, photoBytes).catch(
      handleEncodingError
    );
    if (!base64) continue;
    base64ByPhotoId.set(printSize.photo.id, base64);
    remainingBytes -= base64.length;
  }
  return base64ByPhotoId;
}
