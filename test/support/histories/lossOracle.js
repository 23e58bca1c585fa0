import assert from "node:assert";
import { findEntry, getLetterItem, listEntryItems, listItems } from "./diaryView";

const DAY_MS = 24 * 60 * 60 * 1000;
const RETENTION_MS = 30 * DAY_MS;

/**
 * Follows every item on every device. An item may leave a device only if a user gave it up while
 * looking at it, or if it has been in that device's own trash for 30 days.
 */
export function createLossOracle() {
  const releasedItems = new Set();
  const replacedItems = new Set();
  const expiredItems = new Set();
  const expiredEntryIds = new Set();
  // Both are keyed by "<deviceIndex>/<entryId>".
  const trashArrivals = new Map();
  const expiredItemsByKey = new Map();

  function hasExpired(arrival, { trueTimeMs, clockMs }) {
    // A device cannot tell a clock that is ahead from time that has passed.
    const isClockAhead = clockMs - trueTimeMs > DAY_MS;
    const trueAgeMs = trueTimeMs - arrival.trueTimeMs;
    return isClockAhead || trueAgeMs > RETENTION_MS - DAY_MS / 2;
  }

  function recordTrashArrivals({ deviceIndex, before, after, time }) {
    after.entries
      .filter((entry) => entry.isTrashed && !findEntry(before, entry.id)?.isTrashed)
      .forEach((entry) => trashArrivals.set(`${deviceIndex}/${entry.id}`, time));
  }

  function listExpiredEntries({ deviceIndex, before, after, time }) {
    return before.entries
      .filter((entry) => entry.isTrashed && !findEntry(after, entry.id))
      .filter((entry) => hasExpired(trashArrivals.get(`${deviceIndex}/${entry.id}`), time));
  }

  function releaseItems({ action, before, deviceIndex }, removedItems) {
    if (action?.type === "replace") {
      removedItems
        .filter((item) => before.penPals.some((penPal) => penPal.id === item))
        .forEach((item) => releasedItems.add(item));
      listItems(before).forEach((item) => replacedItems.add(item));
    }
    action?.releasedItems?.forEach((item) => releasedItems.add(item));
    if (action?.type !== "purge") return;
    expiredItemsByKey
      .get(`${deviceIndex}/${action.entryId}`)
      ?.forEach((item) => releasedItems.add(item));
    // A letter quotes its entry, so it is erased with it even where it had not yet arrived.
    releasedItems.add(getLetterItem(action.entryId));
  }

  /** `change` is `{ deviceIndex, before, after, time, action }`, with two views of the device. */
  function checkChange(change) {
    const items = new Set(listItems(change.after));
    const removedItems = listItems(change.before).filter((item) => !items.has(item));
    const expiredEntries = listExpiredEntries(change);
    const locallyExpiredItems = expiredEntries.flatMap(listEntryItems);
    for (const entry of expiredEntries) {
      const key = `${change.deviceIndex}/${entry.id}`;
      expiredEntryIds.add(entry.id);
      expiredItemsByKey.set(key, [...(expiredItemsByKey.get(key) ?? []), ...listEntryItems(entry)]);
    }
    locallyExpiredItems.forEach((item) => expiredItems.add(item));
    releaseItems(change, removedItems);
    recordTrashArrivals(change);

    const lostItems = removedItems.filter(
      (item) =>
        !releasedItems.has(item) &&
        !locallyExpiredItems.includes(item) &&
        // The copy that Replace all made can expire before this device has received it.
        !(replacedItems.has(item) && expiredItems.has(item))
    );
    assert.deepEqual(lostItems, [], `Lost on device ${change.deviceIndex}: ${lostItems}`);
  }

  /** Once all devices have synced, they differ only by entries that have expired on some. */
  function checkSettledViews(views) {
    const [expectedView, ...otherViews] = views.map(({ entries, penPals }) => ({
      entries: entries.filter(({ id, isTrashed }) => !isTrashed || !expiredEntryIds.has(id)),
      penPals
    }));
    otherViews.forEach((view) => assert.deepEqual(view, expectedView));
  }

  return { checkChange, checkSettledViews };
}
