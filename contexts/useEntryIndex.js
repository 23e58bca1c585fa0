import { useState } from "react";
import { useStoreValue } from "./RuntimeContext";

function findEntryIndex(entries, entryId, likelyIndex) {
  if (entryId === null) return null;
  if (entries[likelyIndex]?.id === entryId) return likelyIndex;
  const index = entries.findIndex((entry) => entry.id === entryId);
  return index === -1 ? null : index;
}

const UNKNOWN_POSITION = { index: -1, idAtIndex: null };

/**
 * Returns `{ index, isListed }` for `entryId`. Once the entry has left `entries`, `index` follows
 * the entry that took its index. It is -1 for an entry that was never listed.
 */
export function useEntryIndex(entries, entryId) {
  const [position, setPosition] = useState({ entryId, ...UNKNOWN_POSITION });
  const known = position.entryId === entryId ? position : UNKNOWN_POSITION;
  const listedIndex = findEntryIndex(entries, entryId, known.index);
  const index = listedIndex ?? findEntryIndex(entries, known.idAtIndex, known.index) ?? known.index;
  const idAtIndex = entries[index]?.id ?? null;
  if (index !== known.index || idAtIndex !== known.idAtIndex)
    setPosition({ entryId, index, idAtIndex });
  return { index, isListed: listedIndex !== null };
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
