import { sumBy } from "../../utils/collections";
import { getDeliveredLetter } from "../letters/letterState";

const DATE_KEY_LENGTHS = { year: 4, month: 7, day: 10 };

/** A book entry is `{ entry, photos, letter }`: all that is printed for one page of the diary. */
export function createBookEntry(store, entry) {
  return {
    entry,
    photos: store.getEntryPhotos(entry.id),
    letter: getDeliveredLetter(store, entry.id)
  };
}

export function countPhotos(bookEntries) {
  return sumBy(bookEntries, ({ photos }) => photos.length);
}

export function omitLetter(bookEntry) {
  return { ...bookEntry, letter: null };
}

/** Splits `bookEntries`, which are in date order, at each new `unit`: "year", "month" or "day". */
export function groupByDate(bookEntries, unit) {
  const groups = new Map();
  for (const bookEntry of bookEntries) {
    const key = bookEntry.entry.entryDate.slice(0, DATE_KEY_LENGTHS[unit]);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(bookEntry);
  }
  return [...groups.values()];
}
