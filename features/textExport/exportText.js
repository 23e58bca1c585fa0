import { EXPORT_DIRECTORY } from "../../constants/paths";
import { encodeText } from "../../utils/bytes";
import { toYearKey } from "../../utils/dates";
import { getTodayKey } from "../../utils/localTime";
import { processFiles } from "../backup/processFiles";
import { writeZipFile } from "../backup/zipWriter";
import { isDelivered } from "../letters/letterState";
import { getPhotoPath } from "../photos/photoStorage";
import { encodeLetterFile, encodePageFile } from "./textFormat";

/** The live entries, oldest first. Later pages of a day are named 2027-01-07_2 and so on. */
function listPages(store) {
  const pageCounts = new Map();
  return [...store.getTimeline()].reverse().map((entry) => {
    const pageNumber = (pageCounts.get(entry.entryDate) ?? 0) + 1;
    pageCounts.set(entry.entryDate, pageNumber);
    return {
      name: pageNumber === 1 ? entry.entryDate : `${entry.entryDate}_${pageNumber}`,
      entry,
      photos: store.getEntryPhotos(entry.id),
      letter: store.getRecord("letters", entry.id)
    };
  });
}

/** Resolves to the number of the page's photos whose file is not on this device. */
async function addPageFiles(files, addFile, { name, entry, photos, letter }) {
  const year = toYearKey(entry.entryDate);
  const addedPhotos = [];
  for (const photo of photos) {
    if (!(await files.hasFile(getPhotoPath(photo.fileName)))) continue;
    const bytes = await files.readBytes(getPhotoPath(photo.fileName));
    const path = `photos/${name}_photo${addedPhotos.length + 1}.jpg`;
    await addFile(`${year}/${path}`, bytes);
    addedPhotos.push({ ...photo, path, byteCount: bytes.length });
  }
  await addFile(`${year}/${name}.md`, encodeText(encodePageFile(entry, addedPhotos)));
  if (isDelivered(letter)) {
    await addFile(`${year}/${name}_letter.md`, encodeText(encodeLetterFile(entry, letter)));
  }
  return photos.length - addedPhotos.length;
}

/**
 * Writes the diary as a zip of Markdown files, and resolves to `{ path, absentFileCount }`.
 * `options` is `{ signal, onProgress }`.
 */
export async function exportText({ store, files, clock, photoCleaner }, options) {
  const path = `${EXPORT_DIRECTORY}/dear-morrow-text-${getTodayKey(clock)}.zip`;
  let absentFileCount = 0;
  const addPages = (addFile) =>
    processFiles(listPages(store), options, async (page) => {
      absentFileCount += await addPageFiles(files, addFile, page);
    });

  await store.loadAllRecords();
  await files.deleteDirectory(EXPORT_DIRECTORY);
  await photoCleaner.runWithoutCleanup(() => writeZipFile(files, path, addPages));
  return { path, absentFileCount };
}
