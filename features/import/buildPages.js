import { toTimestamp } from "../../utils/localTime";
import { resolveDateKey } from "./findDate";
import { paginateEntry } from "./paginateEntry";

// Control characters but for tab and line feed, and the placeholder of an embedded object.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE_PATTERN = /[\0-\b\v-\x1f\uFFFC]/g;

function cleanText(text) {
  return text.replace(UNPRINTABLE_PATTERN, "").normalize();
}

/** Returns a function that counts the earlier calls with the same key. */
function createOccurrenceCounter() {
  const counts = new Map();
  return function countEarlierOccurrences(key) {
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return count;
  };
}

/** Photos in different folders can share a name. */
function assignPhotoKeys(photos) {
  const countEarlierNames = createOccurrenceCounter();
  return photos.map((photo) => ({
    ...photo,
    key: `${countEarlierNames(photo.name)}\n${photo.name}`
  }));
}

/**
 * Returns a function from a reader's entry to its pages. A page's `key` depends only on the source,
 * never on the device, the file's name or the folders around it.
 */
export function createPageBuilder({ format, dateOrder, timeZone, now }) {
  const countEarlierKeys = createOccurrenceCounter();
  const countEarlierTimes = createOccurrenceCounter();
  const bodiesBySourceId = new Map();

  return function buildPages({ sourceId, exportedEntryId, mood = null, photos = [], ...entry }) {
    // A zip can hold one journal twice.
    if (sourceId && bodiesBySourceId.get(sourceId) === entry.body) return [];
    bodiesBySourceId.set(sourceId, entry.body);

    const texts = [entry.title ?? "", entry.body];
    const [title, body] = exportedEntryId ? texts : texts.map(cleanText);
    const entryDate = resolveDateKey(entry.date, dateOrder);
    const { time } = entry;
    // Without a time the page counts as created now, so its heading shows no invented hour.
    const createdAtMs =
      entry.createdAtMs ??
      (time ? Date.parse(toTimestamp(entryDate, time, timeZone)) : now.getTime());
    const entryKey =
      sourceId || [entryDate, time, title, body, ...photos.map((photo) => photo.name)].join("\n");
    const occurrence = countEarlierKeys(entryKey);

    return paginateEntry({ title, body, photos: assignPhotoKeys(photos) }).map(
      (page, pageIndex) => ({
        ...page,
        key: [format, occurrence, pageIndex, entryKey].join("\n"),
        exportedEntryId,
        isContinuation: pageIndex > 0,
        entryDate,
        // A millisecond apart, so pages that share a time keep the order of the source.
        createdAt: new Date(
          createdAtMs + countEarlierTimes(`${entryDate} ${createdAtMs}`)
        ).toISOString(),
        mood
      })
    );
  };
}
