import { TEMP_DIRECTORY } from "../../constants/paths";
import { sumBy } from "../../utils/collections";
import { loadBookFonts } from "./bookFonts";
import { renderSingleEntry, renderVolume } from "./bookHtml";
import { encodeBookPhotos } from "./bookPhotos";
import { computeCapacity, estimateTextBytes } from "./bookSize";
import { buildStyleSheet } from "./bookStyles";
import { buildFileName } from "./dateRange";
import { PAGE_MARGINS, PAGE_SIZE } from "./pageGeometry";

const BOOK_DIRECTORY = `${TEMP_DIRECTORY}/book`;

function waitForAbort(signal) {
  return new Promise((resolve) => signal.addEventListener("abort", () => resolve(null)));
}

function attachPhotoData(bookEntry, base64ByPhotoId) {
  const photos = bookEntry.photos
    .filter((photo) => base64ByPhotoId.has(photo.id))
    .map((photo) => ({ ...photo, base64: base64ByPhotoId.get(photo.id) }));
  return { ...bookEntry, photos };
}

/**
 * `printVolume` and `printEntry` take `{ typeface, dateFormatter, signal, onProgress }` and resolve
 * to `{ uri, fileName, missingPhotoCount }`, or to null once `signal` is aborted.
 */
export function createBookPrinter({
  errorReporter,
  files,
  fontLoader,
  imageProcessor,
  photoStorage,
  printer
}) {
  async function loadResources(bookEntries, { hasCover, typeface, signal, onProgress }) {
    const fonts = await loadBookFonts({ files, fontLoader }, typeface);
    const maxBytes = computeCapacity(typeface) - sumBy(bookEntries, estimateTextBytes);
    const base64ByPhotoId = await encodeBookPhotos(
      { files, imageProcessor, photoStorage, errorReporter },
      bookEntries,
      { maxBytes, signal, onProgress }
    );
    return {
      styleSheet: buildStyleSheet({
        fonts,
        hasCover,
        supportsPageRules: printer.supportsPageRules
      }),
      bookEntries: bookEntries.map((bookEntry) => attachPhotoData(bookEntry, base64ByPhotoId)),
      missingPhotoCount: sumBy(bookEntries, ({ photos }) => photos.length) - base64ByPhotoId.size
    };
  }

  async function writePdf(html, path, signal) {
    const outputUri = await printer
      .printToFile({ html, ...PAGE_SIZE, margins: PAGE_MARGINS })
      .catch(async (error) => {
        await printer.deleteOutputFiles();
        throw error;
      });
    try {
      if (signal.aborted) return null;
      await files.importFile(outputUri, path);
      return await files.resolveUri(path);
    } finally {
      await files.deleteUri(outputUri);
    }
  }

  async function printHtml(html, range, signal) {
    // A PDF stays until the next one or the next launch, as the receiving app may read it late.
    await files.deleteDirectory(BOOK_DIRECTORY);
    if (signal.aborted) return null;
    const fileName = buildFileName(range);
    // The system cannot cancel a print, and iOS never ends one whose web process has crashed.
    const uri = await Promise.race([
      waitForAbort(signal),
      writePdf(html, `${BOOK_DIRECTORY}/${fileName}`, signal)
    ]);
    return uri && { uri, fileName };
  }

  async function printVolume(volume, options) {
    const { dateFormatter, signal } = options;
    const { styleSheet, bookEntries, missingPhotoCount } = await loadResources(volume.bookEntries, {
      ...options,
      hasCover: true
    });
    const html = renderVolume({ ...volume, bookEntries }, { styleSheet, dateFormatter });
    const file = await printHtml(html, volume.range, signal);
    return file && { ...file, missingPhotoCount };
  }

  async function printEntry(bookEntry, options) {
    const { dateFormatter, signal } = options;
    const { entryDate } = bookEntry.entry;
    const { styleSheet, bookEntries, missingPhotoCount } = await loadResources([bookEntry], {
      ...options,
      hasCover: false
    });
    const html = renderSingleEntry(bookEntries[0], { styleSheet, dateFormatter });
    const file = await printHtml(html, { firstDateKey: entryDate, lastDateKey: entryDate }, signal);
    return file && { ...file, missingPhotoCount };
  }

  return { printVolume, printEntry };
}
