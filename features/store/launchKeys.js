import { DEFAULT_SETTINGS } from "../../constants/settings";
import { buildKey, LOCAL_NAMESPACE } from "./storageFormat";
import { buildTimeline } from "./timeline";

// Fills the first screen of Index on a tablet.
const LAUNCH_ENTRY_COUNT = 24;

/**
 * The launch index: the keys that the first screen needs once `stagedRows` are committed.
 * Reading only these keeps the launch time independent of the number of entries.
 */
export function listLaunchKeys(committed, stagedRows) {
  const listStaged = (namespace) => stagedRows.filter((row) => row.namespace === namespace);

  const stagedEntries = listStaged("entries").map((row) => row.value);
  const stagedEntryIds = new Set(stagedEntries.map((entry) => entry.id));
  const unchangedEntries = committed
    .getTimeline()
    .slice(0, LAUNCH_ENTRY_COUNT + stagedEntries.length)
    .filter((entry) => !stagedEntryIds.has(entry.id));
  const entries = buildTimeline([...stagedEntries, ...unchangedEntries]).slice(
    0,
    LAUNCH_ENTRY_COUNT
  );

  const idsByNamespace = {
    settings: Object.keys(DEFAULT_SETTINGS),
    penPals: [...committed.listRecords("penPals"), ...listStaged("penPals")].map(({ id }) => id),
    [LOCAL_NAMESPACE]: [
      ...committed.listLocalNames(),
      ...listStaged(LOCAL_NAMESPACE).map(({ id }) => id)
    ],
    entries: entries.map((entry) => entry.id),
    letters: entries.map((entry) => entry.id),
    photos: entries.map((entry) => entry.coverPhotoId).filter(Boolean)
  };
  return Object.entries(idsByNamespace).flatMap(([namespace, ids]) =>
    [...new Set(ids)].map((id) => buildKey(namespace, id))
  );
}
