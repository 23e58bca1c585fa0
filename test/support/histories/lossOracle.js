import assert from "node:assert";
import { findEntry, getLetterItem, listEntryItems, listItems } from "./diaryView";

const DAY_MS = 24 * 60 * 60 * 1000;
// A clock can be a few hours off without the device noticing.
const MIN_RETENTION_MS = 29.5 * DAY_MS;

/**
 * Follows every item on every device. An item may leave a device only if a user gave it up while
 * looking at it, or if it has been in that device's own trash for 30 days.
 */
export function createLossOracle() {
  const releasedItems = new Set();
  const replacedItems = new Set();
  const expiredItems = new Set();
  const expiredEntryIds = new Set();
  const purgedEntryIds = new Set();
  const trashArrivalTimes = new Map();

  function recordTrashArrivals({ deviceIndex, before, after, time }) {
    after.entries
      .filter((entry) => entry.isTrashed && !findEntry(before, entry.id)?.isTrashed)
      .forEach((entry) => trashArrivalTimes.set(`${deviceIndex}/${entry.id}`, time.trueTimeMs));
  }

  function listExpiredEntries({ deviceIndex, before, after, time }) {
    // A device cannot tell a clock that is ahead from time that has passed.
    const isClockAhead = time.clockMs - time.trueTimeMs > DAY_MS;
    const getAgeMs = ({ id }) => time.trueTimeMs - trashArrivalTimes.get(`${deviceIndex}/${id}`);
    return before.entries
      .filter((entry) => entry.isTrashed && !findEntry(after, entry.id))
      .filter((entry) => isClockAhead || getAgeMs(entry) > MIN_RETENTION_MS);
  }

  function recordAction({ action, before, after }) {
    action?.releasedItems?.forEach((item) => releasedItems.add(item));
    if (action?.type === "replace") {
      listItems(before).forEach((item) => replacedItems.add(item));
      before.penPals
        .filter(({ id }) => !listItems(after).includes(id))
        .forEach(({ id }) => releasedItems.add(id));
    }
    if (action?.type === "purge") {
      purgedEntryIds.add(action.entryId);
      // A letter quotes its entry, so it is erased with it even where it had not yet arrived.
      releasedItems.add(getLetterItem(action.entryId));
    }
  }

  /** `change` is `{ deviceIndex, before, after, time, action }`, with two views of the device. */
  function checkChange(change) {
    const { deviceIndex, before, after } = change;
    const expiredEntries = listExpiredEntries(change);
    const locallyExpiredItems = expiredEntries.flatMap(listEntryItems);
    expiredEntries.forEach((entry) => expiredEntryIds.add(entry.id));
    locallyExpiredItems.forEach((item) => expiredItems.add(item));
    recordAction(change);
    recordTrashArrivals(change);

    // Expiry elsewhere is enough only after a Replace all, or a purge of the item's entry.
    const purgedItems = before.entries
      .filter(({ id }) => purgedEntryIds.has(id) && expiredEntryIds.has(id))
      .flatMap(listEntryItems);
    const isAbandoned = (item) =>
      (expiredItems.has(item) && replacedItems.has(item)) || purgedItems.includes(item);
    const accountedItems = [...listItems(after), ...locallyExpiredItems];
    const lostItems = listItems(before).filter(
      (item) => !accountedItems.includes(item) && !releasedItems.has(item) && !isAbandoned(item)
    );
    assert.deepEqual(lostItems, [], `Lost on device ${deviceIndex}: ${lostItems}`);
  }

  /** Once all devices have synced, they differ only in trashed entries that some had erased. */
  function checkSettledViews(views) {
    const wasErased = (id) => expiredEntryIds.has(id) || purgedEntryIds.has(id);
    const [expectedView, ...otherViews] = views.map(({ entries, penPals }) => ({
      entries: entries.filter(({ id, isTrashed }) => !isTrashed || !wasErased(id)),
      penPals
    }));
    otherViews.forEach((view) => assert.deepEqual(view, expectedView));
  }

  return { checkChange, checkSettledViews };
}
