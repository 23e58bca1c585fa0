const DRAFT_NAME_PREFIX = "draft/";

/** The local value name of the draft for `entryId`, or for a new entry when it is null. */
export function getDraftName(entryId) {
  return `${DRAFT_NAME_PREFIX}${entryId ?? "new"}`;
}

export function listStoredDrafts(store) {
  return store
    .listLocalNames()
    .filter((name) => name.startsWith(DRAFT_NAME_PREFIX))
    .map(store.getLocalValue);
}
