import { compareStrings } from "../../utils/collections";
import { hasContent } from "../store/records";

const DRAFT_NAME_PREFIX = "draft/";
// Format version 1 kept the draft of its one new page under this name.
const V1_NEW_DRAFT_NAME = "draft/new";

/** The local value name of the draft for `entryId`. A new entry has its id from the start. */
export function getDraftName(entryId) {
  return `${DRAFT_NAME_PREFIX}${entryId}`;
}

/** Like getDraftName, but a version 1 draft keeps the name that it is stored under. */
export function resolveDraftName(store, entryId) {
  const isV1NewDraft = store.getLocalValue(V1_NEW_DRAFT_NAME)?.entryId === entryId;
  return isV1NewDraft ? V1_NEW_DRAFT_NAME : getDraftName(entryId);
}

export function listStoredDrafts(store) {
  return store
    .listLocalNames()
    .filter((name) => name.startsWith(DRAFT_NAME_PREFIX))
    .map(store.getLocalValue);
}

/** The draft of a trashed entry is hidden until the entry is restored or has expired. */
function isDraftOffered(store, { entryId, isNew }) {
  const entry = store.getRecord("entries", entryId);
  if (!entry) return isNew || store.getLoadStatus() === "complete";
  return !(hasContent(entry) && entry.deleted);
}

/** The drafts that can be opened, latest date first. */
export function listOfferedDrafts(store) {
  return listStoredDrafts(store)
    .filter((draft) => isDraftOffered(store, draft))
    .sort((left, right) => compareStrings(right.fields.entryDate, left.fields.entryDate));
}
