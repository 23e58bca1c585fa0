import { useState } from "react";
import { useStoreValue } from "./RuntimeContext";

function findEntryIndex(entries, entryId, likelyIndex) {
  if (entryId === null) return -1;
  if (entries[likelyIndex]?.id === entryId) return likelyIndex;
  return entries.findIndex((entry) => entry.id === entryId);
}

/**
 * Returns `{ index, isListed }` for `entryId`. Once the entry has left `entries`, `index` is its
 * last one, which the entry after it has taken. It is -1 for an entry that was never listed.
 */
export function useEntryIndex(entries, entryId) {
  const [known, setKnown] = useState({ entryId, index: -1 });
  const knownIndex = known.entryId === entryId ? known.index : -1;
  const index = findEntryIndex(entries, entryId, knownIndex);
  if (index === -1) return { index: knownIndex, isListed: false };
  if (index !== knownIndex) setKnown({ entryId, index });
  return { index, isListed: true };
}

/**
 * Returns `[index, selectEntry]`: a position in `entries` that stays on its entry when others come
 * and go, and passes to a neighbor when its own goes. With a null id it follows the first entry.
 */
export function useEntryCursor(entries, initialEntryId = null) {
  const [entryId, selectEntry] = useState(initialEntryId);
  const { index } = useEntryIndex(entries, entryId);
  return [Math.max(0, Math.min(index, entries.length - 1)), selectEntry];
}

/**
 * The last entry of a timeline that is still loading, otherwise null. It may be a back-dated one
 * with unloaded entries before it, so its index and neighbors are not known yet.
 */
export function useUnindexedEntry() {
  return useStoreValue((store) => {
    const timeline = store.getTimeline();
    return timeline.length < store.countLiveEntries() ? timeline.at(-1) : null;
  });
}
