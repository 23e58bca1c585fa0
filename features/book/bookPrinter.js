import { EXPORT_DIRECTORY } from "../../constants/paths";
import { sumBy } from "../../utils/collections";
import { countPhotos } from "./bookEntries";
import { loadBookFonts } from "./bookFonts";
import { renderSingleEntry, renderVolume } from "./bookHtml";
import { encodeBookPhotos } from "./bookPhotos";
import { computeCapacity, estimateTextBytes } from "./bookSize";
import { buildFileName } from "./dateRange";
import { PAGE_MARGINS, PAGE_SIZE } from "./pageGeometry";

const BOOK_DIRECTORY = `${EXPORT_DIRECTORY}/book`;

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
  async function loadPhotos(bookEntries, { typeface, signal, onProgress }) {
    const maxBytes = computeCapacity(typeface) - sumBy(bookEntries, estimateTextBytes);
    const base64ByPhotoId = await encodeBookPhotos(
      { files, imageProcessor, photoStorage, errorReporter },
      bookEntries,
      { maxBytes, signal, onProgress }
    );
    return bookEntries.map((bookEntry) => attachPhotoData(bookEntry, base64ByPhotoId));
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

  async function printPdf(volume, renderHtml, options) {
    const { typeface, dateFormatter, signal } = options;
    // A PDF stays until the next export or the next launch, as the receiving app may read it late.
    await files.deleteDirectory(EXPORT_DIRECTORY);
    const fonts = await loadBookFonts({ files, fontLoader }, typeface);
    const bookEntries = await loadPhotos(volume.bookEntries, options);
    if (signal.aborted) return null;

    const { supportsPageRules } = printer;
    const html = renderHtml(
      { ...volume, bookEntries },
      { fonts, supportsPageRules, dateFormatter }
    );
    const fileName = buildFileName(volume.range, volume.number);
    // The system cannot cancel a print, and iOS never ends one whose web process has crashed.
    const uri = await Promise.race([
      waitForAbort(signal),
      writePdf(html, `${BOOK_DIRECTORY}/${fileName}`, signal)
    ]);
    const missingPhotoCount = countPhotos(volume.bookEntries) - countPhotos(bookEntries);
    return uri && { uri, fileName, missingPhotoCount };
  }

  function printEntry(bookEntry, options) {
    const { entryDate } = bookEntry.entry;
    const range = { firstDateKey: entryDate, lastDateKey: entryDate };
    return printPdf({ bookEntries: [bookEntry], range }, renderSingleEntry, options);
  }

  return { printVolume: (volume, options) => printPdf(volume, renderVolume, options), printEntry };
}
