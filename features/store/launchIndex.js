import * as v from "valibot";
import { buildKey, isRowKey, LOCAL_NAMESPACE } from "./storageFormat";
import { updateTimeline } from "./timeline";

// The launch index lists the rows that the first screen and a save need. Reading only these keeps
// both independent of the number of entries.

// Fills the first screen of Index on a tablet.
const LAUNCH_ENTRY_COUNT = 24;

/** The namespaces whose rows are all in the launch index. */
export const LAUNCH_NAMESPACES = ["settings", "penPals", "memories", LOCAL_NAMESPACE];

const LAUNCH_INDEX_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ keys: v.array(v.pipe(v.string(), v.check(isRowKey))), liveEntryCount: v.number() })
);

/** Returns `{ keys, liveEntryCount }`, or null when `text` is missing or corrupt. */
export function parseLaunchIndex(text) {
  const result = v.safeParse(LAUNCH_INDEX_SCHEMA, text);
  return result.success ? result.output : null;
}

/**
 * The launch index once `stagedRows` join `cache`. `unloadedEntryCount` is the number of live
 * entries that are stored but not in `cache`.
 */
export function buildLaunchIndex(cache, stagedRows, unloadedEntryCount) {
  const stagedEntries = stagedRows.filter((row) => row.namespace === "entries");
  const timeline = updateTimeline(
    cache.queries,
    stagedEntries.map((row) => row.value)
  );
  const entryIds = new Set(timeline.slice(0, LAUNCH_ENTRY_COUNT).map((entry) => entry.id));

  function isLaunchRow({ namespace, id, value }) {
    if (LAUNCH_NAMESPACES.includes(namespace)) return value !== null;
    return entryIds.has(namespace === "photos" ? value.entryId : id);
  }

  const rows = [
    ...LAUNCH_NAMESPACES.flatMap(cache.listRows),
    ...[...entryIds].flatMap(cache.listEntryRows),
    ...stagedRows
  ];
  const rowsByKey = new Map(rows.map((row) => [buildKey(row.namespace, row.id), row]));
  return {
    keys: [...rowsByKey].filter(([, row]) => isLaunchRow(row)).map(([key]) => key),
    liveEntryCount: timeline.length + unloadedEntryCount
  };
}
