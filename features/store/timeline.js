import { compareStrings, findLowerBound } from "../../utils/collections";
import { isLiveRecord } from "./records";

// The timeline is the immutable array of live entries, newest first.

// Above this many changes, one sort is cheaper than a splice for each.
const MAX_INCREMENTAL_ENTRY_COUNT = 32;

function compareEntries(left, right) {
  return (
    compareStrings(right.entryDate, left.entryDate) ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(right.id, left.id)
  );
}

export function buildTimeline(entries) {
  return entries.filter(isLiveRecord).sort(compareEntries);
}

/** The index of `entry`, or the index at which it would be inserted. */
function findTimelineIndex(timeline, entry) {
  return findLowerBound(timeline, (candidate) => compareEntries(candidate, entry) < 0);
}

/** The timeline of `cache` once `entries` replace or join its own. */
export function updateTimeline(cache, entries) {
  const changedEntries = entries.filter((entry) => entry !== cache.getRecord("entries", entry.id));
  if (changedEntries.length === 0) return cache.getTimeline();

  if (changedEntries.length > MAX_INCREMENTAL_ENTRY_COUNT) {
    const changedIds = new Set(changedEntries.map((entry) => entry.id));
    const unchangedEntries = cache.getTimeline().filter((entry) => !changedIds.has(entry.id));
    return buildTimeline([...unchangedEntries, ...changedEntries]);
  }

  const timeline = cache.getTimeline().slice();
  for (const entry of changedEntries) {
    const previous = cache.getRecord("entries", entry.id);
    if (isLiveRecord(previous)) timeline.splice(findTimelineIndex(timeline, previous), 1);
    if (isLiveRecord(entry)) timeline.splice(findTimelineIndex(timeline, entry), 0, entry);
  }
  return timeline;
}

/** The entries dated from `firstDateKey` through `lastDateKey`, newest first. */
export function listEntriesInRange(timeline, firstDateKey, lastDateKey) {
  const startIndex = findLowerBound(timeline, (entry) => entry.entryDate > lastDateKey);
  const endIndex = findLowerBound(timeline, (entry) => entry.entryDate >= firstDateKey);
  return timeline.slice(startIndex, endIndex);
}
