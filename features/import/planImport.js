import { processFiles } from "../backup/processFiles";
import { canImportEntry } from "../diary/importedEntries";
import { isLiveRecord } from "../store/records";
import { createPageBuilder } from "./buildPages";
import { createOmissionTally } from "./omissions";
import { replacePagePhotos } from "./paginateEntry";

/** A version 8 UUID, the same for `key` on every device. */
async function deriveId(crypto, key) {
  const hex = await crypto.computeSha256(key);
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

async function assignPhotoIds(crypto, entryId, photos) {
  const photosWithIds = [];
  for (const photo of photos) {
    photosWithIds.push({ ...photo, id: await deriveId(crypto, `${entryId}\n${photo.key}`) });
  }
  return photosWithIds;
}

/**
 * What the diary lacks of `page`, under the first unused id in the chain that its key starts.
 * An earlier import without the photo files leaves those, which come on a further page so that
 * the first is not touched.
 */
async function findMissingPart({ store, crypto }, page) {
  if (isLiveRecord(store.getRecord("entries", page.exportedEntryId))) return { status: "present" };
  let missingPart = page;
  let id = await deriveId(crypto, page.key);
  for (;;) {
    const photos = await assignPhotoIds(crypto, id, missingPart.photos);
    if (canImportEntry(store, id)) {
      const revisionId = await deriveId(crypto, [id, page.title, missingPart.body].join("\n"));
      return { status: "new", page: { ...missingPart, id, revisionId, photos } };
    }
    if (!isLiveRecord(store.getRecord("entries", id))) return { status: "deleted" };
    const newPhotos = photos.filter((photo) => !store.getRecord("photos", photo.id));
    if (newPhotos.length === 0) return { status: "present" };
    const createdAt = new Date(Date.parse(missingPart.createdAt) + 1).toISOString();
    missingPart = { ...page, createdAt, body: "", photos: newPhotos, isContinuation: true };
    id = await deriveId(crypto, id);
  }
}

/**
 * Compares the result of readDiary with the diary, and changes nothing. Resolves to the `pages` to
 * add, the `counts` of pages by status (new, present, deleted) and all `omissions`.
 */
export async function planImport({ store, crypto, clock }, diary, options) {
  await store.loadAllRecords();
  const { format, dateOrder, entries } = diary;
  const buildPages = createPageBuilder({ format, dateOrder, timeZone: clock.getTimeZone() });
  const { omissions, addOmission } = createOmissionTally();
  const counts = { new: 0, present: 0, deleted: 0 };
  const pages = [];

  async function planPage(sourcePage) {
    const photos = sourcePage.photos.filter((photo) => photo.file);
    const missingCount = sourcePage.photos.length - photos.length;
    addOmission("missingPhoto", { count: missingCount, example: sourcePage.entryDate });
    const availablePage = replacePagePhotos(sourcePage, photos);
    if (!availablePage) return;
    const { status, page } = await findMissingPart({ store, crypto }, availablePage);
    counts[status] += 1;
    if (page) pages.push(page);
  }

  await processFiles(entries, options, async (entry) => {
    if (!entry.title && !entry.body && !entry.photos?.length) addOmission("emptyEntry");
    for (const page of buildPages(entry)) await planPage(page);
  });
  return { format, pages, counts, omissions: { ...diary.omissions, ...omissions } };
}
