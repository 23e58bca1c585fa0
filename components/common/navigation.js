import { router } from "expo-router";

let letterRequestCount = 0;

/** A screen opened by a link may have no history, in which case this opens Index. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * Pages turn through the whole diary unless `scope` narrows them: `{ query, moodList }` to the
 * results of a search, or `{ anniversary }` to earlier years' pages of a day.
 */
export function openEntry(entryId, scope) {
  router.navigate({ pathname: "/entry/[entryId]", params: { entryId, ...scope } });
}

/** Each call has its own `letterRequestId`, so a page that is already open scrolls too. */
export function openLetter(entryId) {
  letterRequestCount += 1;
  router.navigate(`/entry/${entryId}?letterRequestId=${letterRequestCount}`);
}

/**
 * `params` is `{ entryId }` to edit an entry, `{ entryDate }` to start one on that day, or
 * `{ continuesToday }` to add to today's latest.
 */
export function openEditor(params) {
  router.navigate({ pathname: "/write", params });
}

/** Closes every stack screen and shows `entry` in Cover. */
export function showSavedEntry(entry) {
  router.dismissTo({ pathname: "/cover", params: { entryId: entry.id, savedAt: entry.updatedAt } });
}
