import { compareStrings, findLowerBound } from "../../utils/collections";
import { isLiveRecord } from "./records";

// The timeline is the immutable array of live entries, newest first.

export function compareEntries(left, right) {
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
export function findTimelineIndex(timeline, entry) {
  return findLowerBound(timeline, (candidate) => compareEntries(candidate, entry) < 0);
}

/** Applies one changed entry without sorting again. */
export function updateTimeline(timeline, previousEntry, nextEntry) {
  const updated = timeline.slice();
  if (isLiveRecord(previousEntry)) updated.splice(findTimelineIndex(updated, previousEntry), 1);
  if (isLiveRecord(nextEntry)) updated.splice(findTimelineIndex(updated, nextEntry), 0, nextEntry);
  return updated;
}

/** The entries dated from `firstDateKey` through `lastDateKey`, newest first. */
export function listEntriesInRange(timeline, firstDateKey, lastDateKey) {
  const startIndex = findLowerBound(timeline, (entry) => entry.entryDate > lastDateKey);
  const endIndex = findLowerBound(timeline, (entry) => entry.entryDate >= firstDateKey);
  return timeline.slice(startIndex, endIndex);
}
