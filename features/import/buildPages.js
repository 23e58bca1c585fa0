import { toTimestamp } from "../../utils/localTime";
import { UNKNOWN_WRITING_TIME_MS } from "../diary/writingTime";
import { resolveDateKey } from "./findDate";
import { paginateEntry } from "./paginateEntry";

const LINE_SEPARATORS = "\v\f\u2028\u2029";
// Control characters but for tab and line feed, and the placeholder of an embedded object.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE_PATTERN = /[\0-\b\v-\x1f\u2028\u2029\uFFFC]/g;

function cleanText(text) {
  const getReplacement = (character) => (LINE_SEPARATORS.includes(character) ? "\n" : "");
  return text.replace(UNPRINTABLE_PATTERN, getReplacement).normalize();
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
export function createPageBuilder({ format, dateOrder, timeZone }) {
  const countEarlierKeys = createOccurrenceCounter();
  const countEarlierTimes = createOccurrenceCounter();
  const contentKeysBySourceId = new Map();

  function getCreatedAtMs({ createdAtMs, time }, entryDate) {
    if (Number.isFinite(createdAtMs)) return createdAtMs;
    return time ? Date.parse(toTimestamp(entryDate, time, timeZone)) : UNKNOWN_WRITING_TIME_MS;
  }

  /** Pages that share a time are a millisecond apart, which keeps the order of the source. */
  function createUniqueTimestamp(entryDate, timeMs) {
    return new Date(timeMs + countEarlierTimes(`${entryDate} ${timeMs}`)).toISOString();
  }

  return function buildPages({ sourceId, exportedEntryId, mood = null, photos = [], ...entry }) {
    const texts = [entry.title ?? "", entry.body];
    const [title, body] = exportedEntryId ? texts : texts.map(cleanText);
    const entryDate = resolveDateKey(entry.date, dateOrder);
    const photoNames = photos.map((photo) => photo.name);
    const contentKey = [entryDate, entry.time, title, body, ...photoNames].join("\n");

    // A zip can hold one journal twice.
    if (sourceId && contentKeysBySourceId.get(sourceId) === contentKey) return [];
    contentKeysBySourceId.set(sourceId, contentKey);

    const entryKey = sourceId || contentKey;
    const occurrence = countEarlierKeys(entryKey);
    const pages = paginateEntry({ title, body, photos: assignPhotoKeys(photos) });
    return pages.map((page, pageIndex) => ({
      ...page,
      key: [format, occurrence, pageIndex, entryKey].join("\n"),
      exportedEntryId,
      isContinuation: pageIndex > 0,
      entryDate,
      createdAt: createUniqueTimestamp(entryDate, getCreatedAtMs(entry, entryDate)),
      mood
    }));
  };
}
