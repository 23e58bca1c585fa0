import { DEFAULT_SETTINGS } from "../../constants/settings";
import { compareStrings } from "../../utils/collections";
import { buildRecordSet, hasContent } from "./records";
import { TABLE_NAMES } from "./schema";
import { LOCAL_NAMESPACE } from "./storageFormat";
import { buildTimeline, updateTimeline } from "./timeline";

const NO_PHOTOS = Object.freeze([]);
// Above this many rows, one sort is cheaper than an array copy for each row.
const MAX_INCREMENTAL_ROW_COUNT = 32;

function comparePhotos(left, right) {
  return left.order - right.order || compareStrings(left.id, right.id);
}

/**
 * The in-memory copy of the store with its indexes. Every query returns the same reference until
 * its result changes, so React can use the queries as selectors.
 */
export function createRowCache() {
  const namespaces = [...TABLE_NAMES, LOCAL_NAMESPACE];
  const valuesById = Object.fromEntries(namespaces.map((name) => [name, new Map()]));
  const unsentIds = Object.fromEntries(namespaces.map((name) => [name, new Set()]));
  const valueLists = new Map();
  const photosByEntryId = new Map();
  let timeline = null;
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

  function applyRow({ namespace, id, value, isUnsent }) {
    const previous = valuesById[namespace].get(id);
    if (isUnsent) unsentIds[namespace].add(id);
    else unsentIds[namespace].delete(id);
    if (previous === value) return;

    valuesById[namespace].set(id, value);
    valueLists.delete(namespace);
    if (namespace === "entries" && timeline) timeline = updateTimeline(timeline, previous, value);
    if (namespace === "photos") updatePhotoIndex(previous, value);
    if (namespace === "settings") settings = { ...settings, [id]: value.value };
  }

  function applyRows(rows) {
    const changedEntryCount = rows.filter(
      (row) => row.namespace === "entries" && row.value !== valuesById.entries.get(row.id)
    ).length;
    if (changedEntryCount > MAX_INCREMENTAL_ROW_COUNT) timeline = null;
    rows.forEach(applyRow);
  }

  function getTimeline() {
    timeline ??= buildTimeline(listValues("entries"));
    return timeline;
  }

  function getLocalValue(name) {
    return valuesById[LOCAL_NAMESPACE].get(name) ?? null;
  }

  return {
    applyRows,
    hasRow: ({ namespace, id }) => valuesById[namespace].has(id),
    queries: {
      getRecord: (tableName, id) => valuesById[tableName].get(id),
      listRecords: listValues,
      getTimeline,
      getEntryPhotos,
      getSettings: () => settings,
      getLocalValue,
      listLocalNames: () =>
        [...valuesById[LOCAL_NAMESPACE].keys()].filter((name) => getLocalValue(name) !== null),
      isUnsent: (tableName, id) => unsentIds[tableName].has(id),
      countUnsentRecords: () => TABLE_NAMES.reduce((sum, name) => sum + unsentIds[name].size, 0),
      collectUnsentRecords: () =>
        buildRecordSet((name) => [...unsentIds[name]].map((id) => valuesById[name].get(id)))
    }
  };
}
