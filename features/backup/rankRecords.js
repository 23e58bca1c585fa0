import { getRevisionId, joinRevisionIds, markRevisionsAsSeen } from "../diary/revisions";
import { getPartVersion, PART_NAMES, setPartVersions } from "../store/entryParts";
import { buildRecordSet, hasContent } from "../store/records";
import { parseRecord } from "../store/schema";
import { compareVersions, rankAbove } from "../store/versions";

// A restore only decides which versions outrank which. mergeRecords then does the rest.

/** `entry` with `partNames` ranked above those of `replacedEntry`. */
export function rankPartsAbove(entry, replacedEntry, partNames, crypto) {
  const raisedParts = partNames
    .map((name) => [name, getPartVersion(entry, name), getPartVersion(replacedEntry, name)])
    .filter(([, version, replacedVersion]) => compareVersions(version, replacedVersion) <= 0)
    .map(([name, version, replacedVersion]) => [name, rankAbove(version, replacedVersion)]);
  if (raisedParts.length === 0) return entry;
  const versions = Object.fromEntries(raisedParts);
  const ranked = setPartVersions(entry, versions);
  const replacesText =
    versions.text && hasContent(entry) && getRevisionId(entry) !== getRevisionId(replacedEntry);
  if (!replacesText) return parseRecord("entries", ranked);

  // Under its old revision id, other devices would take the text for one that was overwritten.
  return parseRecord("entries", {
    ...ranked,
    revisionIds: joinRevisionIds([entry], crypto.createUuid()),
    restoredRevisionId: entry.restoredRevisionId ?? getRevisionId(entry)
  });
}

/** `record`, ranked above `other` wherever it was written later. */
function rankLaterWrites(tableName, record, other, crypto) {
  if (tableName !== "entries") {
    const isOutranked = record.updatedAt > other.updatedAt && compareVersions(record, other) < 0;
    return isOutranked ? parseRecord(tableName, rankAbove(record, other)) : record;
  }
  const partNames = PART_NAMES.filter(
    (name) => getPartVersion(record, name).updatedAt > getPartVersion(other, name).updatedAt
  );
  const ranked = rankPartsAbove(record, other, partNames, crypto);
  // Restored text has a new revision id, but is no conflict to a version that saw the original.
  const supersedesRestoredText =
    partNames.includes(record.purged ? "existence" : "text") &&
    record.revisionIds.includes(other.restoredRevisionId);
  return supersedesRestoredText ? markRevisionsAsSeen(ranked, [getRevisionId(other)]) : ranked;
}

/**
 * The versions that "Merge" adds to the store. It goes by when a version was written and not by
 * its rank, so merging a newer backup undoes a Replace all.
 */
export function rankByWriteTime(transaction, recordSet, crypto) {
  return buildRecordSet((tableName) =>
    recordSet[tableName].flatMap((record) => {
      const stored = transaction.getRecord(tableName, record.id);
      if (!stored) return [record];
      return [
        rankLaterWrites(tableName, record, stored, crypto),
        rankLaterWrites(tableName, stored, record, crypto)
      ].filter((version) => version !== stored);
    })
  );
}
