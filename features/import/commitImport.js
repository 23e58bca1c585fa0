import { processFiles } from "../backup/processFiles";
import { canImportEntry, putImportedEntry } from "../diary/importedEntries";
import { getPhotoFileName } from "../store/schema";
import { importPhotoFile } from "./importPhotoFile";
import { createOmissionTally } from "./omissions";
import { replacePagePhotos } from "./paginateEntry";
import { inspectPickedFile } from "./pickedFile";
import { prepareUndo } from "./undoImport";

/** Unless the source says otherwise, the first photo leads the page and the rest follow the text. */
function layOutPhotos(photos, photoFiles) {
  return photos.map(({ id, size, position }, index) => ({
    id,
    ...photoFiles.get(id),
    size: size ?? (index === 0 || photos.length === 2 ? "large" : "small"),
    position: position ?? (index === 0 ? "above" : "below")
  }));
}

function putPage(transaction, page, photoFiles) {
  const { id, revisionId, entryDate, createdAt, title, body, mood, photos } = page;
  putImportedEntry(transaction, {
    id,
    revisionId,
    entryDate,
    createdAt,
    title,
    body,
    mood,
    coverPhotoId: (photos.find((photo) => photo.isCover) ?? photos[0])?.id ?? null,
    photos: layOutPhotos(photos, photoFiles)
  });
}

/**
 * Stores the photo files of `plan` one at a time, then all its pages in one transaction. Resolves
 * to `{ pageCount, photoCount, omissions }`. `options` is `{ signal, onProgress }`.
 */
export async function commitImport(
  { store, files, crypto, imageProcessor, photoStorage, photoCleaner },
  plan,
  options
) {
  const photos = plan.pages.flatMap(({ photos, entryDate }) =>
    photos.map((photo) => ({ ...photo, entryDate }))
  );
  const { omissions, addOmission } = createOmissionTally();
  const photoFiles = new Map();

  function storePhotoFiles(sourceFiles) {
    const sourceFilesByPath = new Map(sourceFiles.map((file) => [file.path, file]));
    return processFiles(photos, options, async (photo) => {
      const sourceFile = sourceFilesByPath.get(photo.file.path);
      const photoFile = await importPhotoFile(
        { files, imageProcessor, photoStorage },
        photo,
        sourceFile
      );
      if (photoFile) photoFiles.set(photo.id, photoFile);
      else addOmission("damagedPhoto", { example: photo.entryDate });
    });
  }

  async function storePages() {
    await inspectPickedFile(files, "", storePhotoFiles);
    const isStored = (photo) => photoFiles.has(photo.id);
    const pages = plan.pages
      .map((page) => replacePagePhotos(page, page.photos.filter(isStored)))
      .filter(Boolean);
    const entryIds = pages.map((page) => page.id);
    const recordImport = await prepareUndo({ store, files, crypto }, entryIds);
    return store.runTransaction((transaction) => {
      // Sync may have brought the same pages from another device since the plan was made.
      const newPages = pages.filter((page) => canImportEntry(transaction, page.id));
      newPages.forEach((page) => putPage(transaction, page, photoFiles));
      const pageCount = newPages.length;
      if (pageCount > 0) recordImport(transaction, { format: plan.format, pageCount });
      return { pageCount, photoCount: newPages.flatMap((page) => page.photos).length };
    });
  }

  try {
    const counts = await photoCleaner.runWithoutCleanup(storePages);
    return { ...counts, omissions: { ...plan.omissions, ...omissions } };
  } finally {
    await photoCleaner.deleteUnreferencedFiles([...photoFiles.keys()].map(getPhotoFileName));
  }
}
