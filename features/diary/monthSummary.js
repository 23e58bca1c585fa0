import { listEntriesInRange } from "../store/timeline";

/** Maps each written day of `monthKey` to `{ entryCount, mood }`, the mood of its latest entry. */
export function summarizeMonth(timeline, monthKey) {
  const summaries = new Map();
  for (const entry of listEntriesInRange(timeline, `${monthKey}-01`, `${monthKey}-31`)) {
    // The timeline lists a day's entries by descending createdAt, so the first is the latest.
    const summary = summaries.get(entry.entryDate) ?? { entryCount: 0, mood: entry.mood };
    summaries.set(entry.entryDate, { ...summary, entryCount: summary.entryCount + 1 });
  }
  return summaries;
}
