import { toMonthKey } from "../../utils/dates";

/** The first index of the run of `entries` that share a month with `entries[index]`. */
export function findMonthStartIndex(entries, index) {
  let startIndex = index;
  const getMonthKey = (entryIndex) => toMonthKey(entries[entryIndex].entryDate);
  while (startIndex > 0 && getMonthKey(startIndex - 1) === getMonthKey(index)) startIndex -= 1;
  return startIndex;
}

/**
 * Lays out `entries` from `startIndex` up to `endIndex` as `{ key, monthKey, index, entries }` rows,
 * where `index` is that of the row's first entry. A row with no entries is a month's heading, which
 * is repeated at `sectionIndex`.
 */
export function buildMonthRows(entries, { startIndex, endIndex, columnCount, sectionIndex }) {
  const rows = [];
  entries.slice(startIndex, endIndex).forEach((entry, offset) => {
    const index = startIndex + offset;
    const monthKey = toMonthKey(entry.entryDate);
    const lastRow = rows.at(-1);
    const startsMonth = lastRow?.monthKey !== monthKey || index === sectionIndex;
    if (startsMonth) {
      const key = index >= sectionIndex ? `section:${monthKey}` : monthKey;
      rows.push({ key, monthKey, index, entries: [] });
    }
    if (startsMonth || lastRow.entries.length === columnCount) {
      rows.push({ key: entry.id, monthKey, index, entries: [entry] });
    } else {
      lastRow.entries.push(entry);
    }
  });
  return rows;
}
