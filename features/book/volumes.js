import { sumBy } from "../../utils/collections";
import { toMonthKey } from "../../utils/dates";
import { groupByDate } from "./bookEntries";
import { computeCapacity, estimateEntryBytes } from "./bookSize";
import { getMonthRange } from "./dateRange";

/** Bounds the pages that the printer lays out at once. A year of two entries a day fits. */
export const MAX_VOLUME_ENTRY_COUNT = 750;

/** Splits into runs that each fit a volume, by the largest of `units` that is small enough. */
function splitIntoRuns(bookEntries, fitsVolume, [unit, ...smallerUnits]) {
  if (!unit) return bookEntries.map((bookEntry) => [bookEntry]);
  return groupByDate(bookEntries, unit).flatMap((group) =>
    fitsVolume(group) ? [group] : splitIntoRuns(group, fitsVolume, smallerUnits)
  );
}

function packRuns(runs, fitsVolume) {
  const groups = [];
  for (const run of runs) {
    const lastGroup = groups.at(-1);
    if (lastGroup && fitsVolume([...lastGroup, ...run])) lastGroup.push(...run);
    else groups.push(run);
  }
  return groups;
}

/** Where the volume of `earlierEntries` ends and the next begins: at whole months if possible. */
function findBoundary(earlierEntries, laterEntries) {
  const lastDateKey = earlierEntries.at(-1).entry.entryDate;
  const firstDateKey = laterEntries[0].entry.entryDate;
  if (toMonthKey(lastDateKey) === toMonthKey(firstDateKey)) return { lastDateKey, firstDateKey };
  return {
    lastDateKey: getMonthRange(lastDateKey).lastDateKey,
    firstDateKey: getMonthRange(firstDateKey).firstDateKey
  };
}

/**
 * Divides the `bookEntries` of `range`, oldest first, into volumes that the printer can hold.
 * A volume is `{ bookEntries, range, number }`; `number` is null when there is only one.
 */
export function planVolumes(bookEntries, range, typeface) {
  const capacity = computeCapacity(typeface);
  const byteCounts = new Map(bookEntries.map((item) => [item, estimateEntryBytes(item)]));
  const fitsVolume = (group) =>
    group.length <= MAX_VOLUME_ENTRY_COUNT &&
    sumBy(group, (item) => byteCounts.get(item)) <= capacity;

  const runs = splitIntoRuns(bookEntries, fitsVolume, ["year", "month", "day"]);
  return packRuns(runs, fitsVolume).map((group, index, groups) => {
    const { firstDateKey } = index > 0 ? findBoundary(groups[index - 1], group) : range;
    const { lastDateKey } = groups[index + 1] ? findBoundary(group, groups[index + 1]) : range;
    return {
      bookEntries: group,
      range: { firstDateKey, lastDateKey },
      number: groups.length > 1 ? index + 1 : null
    };
  });
}
