import { router } from "expo-router";

/** A screen opened by a link may have no history, in which case this opens Index. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openEntry(entryId) {
  router.navigate(`/entry/${entryId}`);
}

export function openLetter(entryId) {
  router.navigate(`/entry/${entryId}?section=letter`);
}

/** `params` is `{ entryId }` to edit an entry, or `{ entryDate }` to start one on that day. */
export function openEditor(params) {
  router.navigate({ pathname: "/write", params });
}

/** Closes every stack screen and shows `entry` in Cover. */
export function showSavedEntry(entry) {
  router.dismissTo({ pathname: "/cover", params: { entryId: entry.id, savedAt: entry.updatedAt } });
}
