import { DEFAULT_SETTINGS } from "../../constants/settings";
import { compareStrings } from "../../utils/collections";
import { buildRecordSet, hasContent, isInTrash, TABLE_NAMES } from "./records";
import { LOCAL_NAMESPACE, ROW_NAMESPACES } from "./storageFormat";
import { updateTimeline } from "./timeline";

const NO_PHOTOS = Object.freeze([]);

function comparePhotos(left, right) {
  return left.order - right.order || compareStrings(left.id, right.id);
}

/**
 * The in-memory copy of the store with its indexes. Every query returns the same reference until
 * its result changes, so React can use the queries as selectors.
 */
export function createRowCache() {
  const valuesById = Object.fromEntries(ROW_NAMESPACES.map((name) => [name, new Map()]));
  const unsentIds = Object.fromEntries(ROW_NAMESPACES.map((name) => [name, new Set()]));
  const valueLists = new Map();
  const photosByEntryId = new Map();
  const trashedEntriesById = new Map();
  let trash = null;
  let timeline = [];
  let settings = DEFAULT_SETTINGS;

  function listValues(namespace) {
    if (!valueLists.has(namespace)) valueLists.set(namespace, [...valuesById[namespace].values()]);
    return valueLists.get(namespace);
  }

  function getEntryPhotos(entryId) {
    return photosByEntryId.get(entryId) ?? NO_PHOTOS;
  }

  function updatePhotoIndex(previous, next) {
    if (hasContent(previous)) {
      const remaining = getEntryPhotos(previous.entryId).filter((photo) => photo !== previous);
      photosByEntryId.set(previous.entryId, remaining);
    }
    if (hasContent(next)) {
      photosByEntryId.set(
        next.entryId,
        [...getEntryPhotos(next.entryId), next].sort(comparePhotos)
      );
    }
  }

  function updateTrashIndex(entry) {
    const wasTrashed = trashedEntriesById.delete(entry.id);
    if (isInTrash(entry)) trashedEntriesById.set(entry.id, entry);
    if (wasTrashed || isInTrash(entry)) trash = null;
  }

  function getTrash() {
    trash ??= [...trashedEntriesById.values()];
    return trash;
  }

  function applyRow({ namespace, id, value, isUnsent }) {
    const previous = valuesById[namespace].get(id);
    if (isUnsent) unsentIds[namespace].add(id);
    else unsentIds[namespace].delete(id);
    if (previous === value) return;

    valuesById[namespace].set(id, value);
    valueLists.delete(namespace);
    if (namespace === "entries") updateTrashIndex(value);
    if (namespace === "photos") updatePhotoIndex(previous, value);
    if (namespace === "settings") settings = { ...settings, [id]: value.value };
  }

  function getLocalValue(name) {
    return valuesById[LOCAL_NAMESPACE].get(name) ?? null;
  }

  const queries = {
    getRecord: (tableName, id) => valuesById[tableName].get(id),
    listRecords: listValues,
    getTimeline: () => timeline,
    getTrash,
    getEntryPhotos,
    getSettings: () => settings,
    getLocalValue,
    listLocalNames: () =>
      [...valuesById[LOCAL_NAMESPACE].keys()].filter((name) => getLocalValue(name) !== null),
    isUnsent: (tableName, id) => unsentIds[tableName].has(id),
    countUnsentRecords: () => TABLE_NAMES.reduce((sum, name) => sum + unsentIds[name].size, 0),
    collectUnsentRecords: () =>
      buildRecordSet((name) => [...unsentIds[name]].map((id) => valuesById[name].get(id)))
  };

  /** Returns those of `rows` that changed a value and not only its unsent mark. */
  function applyRows(rows) {
    const changedRows = rows.filter((row) => row.value !== valuesById[row.namespace].get(row.id));
    const entries = rows.filter((row) => row.namespace === "entries").map((row) => row.value);
    timeline = updateTimeline(queries, entries);
    rows.forEach(applyRow);
    return changedRows;
  }

  function hasRow({ namespace, id }) {
    return valuesById[namespace].has(id);
  }

  function getRow(namespace, id) {
    return { namespace, id, value: valuesById[namespace].get(id) };
  }

  function listRows(namespace) {
    return [...valuesById[namespace].keys()].map((id) => getRow(namespace, id));
  }

  /** The rows of an entry, its letter and its photos. */
  function listEntryRows(entryId) {
    const photoRows = getEntryPhotos(entryId).map((photo) => getRow("photos", photo.id));
    return [getRow("entries", entryId), getRow("letters", entryId), ...photoRows].filter(hasRow);
  }

  return { queries, applyRows, hasRow, listRows, listEntryRows };
}
