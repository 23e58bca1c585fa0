import { compareStrings } from "../../utils/collections";
import { mergeLetters } from "../letters/mergeLetters";
import { getPartVersion, PART_FIELD_NAMES, PART_NAMES, setPartVersions } from "../store/entryParts";
import { areRecordsEqual, buildRecordSet, hasContent, isErased } from "../store/records";
import { parseRecord } from "../store/schema";
import { compareVersions, getRank } from "../store/versions";
import { getRevisionId, hasSameText, hasText, joinRevisionIds } from "./revisions";

// Pure functions over the versions of one record. No result depends on the order of `versions`.

const STATE_PART_NAMES = ["trash", "existence"];

function selectGreatest(items, compareItems) {
  return items.reduce((greatest, item) => (compareItems(item, greatest) > 0 ? item : greatest));
}

/** Orders equal versions of a part the same way on every device. */
function getTieBreakKey(entry, partName) {
  if (partName === "existence") return String(!isErased(entry));
  const values = JSON.stringify(PART_FIELD_NAMES[partName].map((name) => entry[name]));
  return partName === "text" ? `${getRevisionId(entry) ?? ""}${values}` : values;
}

function comparePartVersions(left, right, partName) {
  return compareVersions(getPartVersion(left, partName), getPartVersion(right, partName));
}

function selectPartWinner(entries, partName) {
  return selectGreatest(
    entries,
    (left, right) =>
      comparePartVersions(left, right, partName) ||
      compareStrings(getTieBreakKey(left, partName), getTieBreakKey(right, partName))
  );
}

/** `base` with each of `partNames` taken from the one of `entries` in which it ranks highest. */
function mergeParts(base, entries, partNames) {
  const fields = {};
  const versions = {};
  for (const partName of partNames) {
    const winner = selectPartWinner(entries, partName);
    PART_FIELD_NAMES[partName].forEach((name) => (fields[name] = winner[name]));
    versions[partName] = getPartVersion(winner, partName);
  }
  return setPartVersions({ ...base, ...fields }, versions);
}

function mergeAllParts(entries) {
  const revisionId = getRevisionId(selectPartWinner(entries, "text"));
  const revisionIds = joinRevisionIds(entries, revisionId);
  return { ...mergeParts(entries[0], entries, PART_NAMES), revisionIds };
}

function mergeIntoTombstone(entries) {
  return parseRecord("entries", {
    ...mergeAllParts(entries),
    deleted: true,
    purged: true,
    isExpired: !isErased(selectPartWinner(entries, "existence")),
    photoIds: [...new Set(entries.flatMap((entry) => entry.photoIds ?? []))].sort()
  });
}

function mergeContents(entries) {
  const [createdAt] = entries.map((entry) => entry.createdAt).sort();
  return { ...mergeAllParts(entries), createdAt };
}

/**
 * Merges the versions of one entry part by part. "Delete for good" wins unless the user edited or
 * restored the entry later. Expiry wins only over the trashed content that it had seen, and with
 * `ignoresExpiry` not even over that.
 */
export function mergeEntryVersions(versions, { ignoresExpiry = false } = {}) {
  const tombstones = versions.filter((entry) => entry.purged);
  const contents = versions.filter(hasContent);
  if (tombstones.length === 0) return parseRecord("entries", mergeContents(contents));
  const tombstone = mergeIntoTombstone(tombstones);
  if (contents.length === 0) return tombstone;

  const content = mergeContents(contents);
  const existenceOrder = comparePartVersions(tombstone, content, "existence");
  if (isErased(tombstone) && existenceOrder > 0) {
    // A tombstone is always in the trash, so that part must not come from a live version.
    return mergeIntoTombstone([tombstone, mergeParts(content, [tombstone], ["trash"])]);
  }
  const mergedEntry = mergeParts(content, [content, tombstone], STATE_PART_NAMES);
  const hasExpired =
    tombstone.isExpired &&
    mergedEntry.deleted &&
    existenceOrder >= 0 &&
    tombstone.revisionIds.includes(getRevisionId(content));
  return hasExpired && !ignoresExpiry
    ? mergeIntoTombstone([tombstone, mergedEntry])
    : parseRecord("entries", mergedEntry);
}

/** Those of `versions` whose text `merged` lacks, although no user overwrote or erased it. */
export function listUnseenTexts(versions, merged) {
  const seenIds = new Set(
    versions.flatMap(({ revisionIds, purged }) =>
      purged && merged.purged ? revisionIds : revisionIds.slice(0, -1)
    )
  );
  return versions
    .filter((entry) => hasContent(entry) && !seenIds.has(getRevisionId(entry)))
    .filter((entry) => hasText(entry) && !hasSameText(entry, merged));
}

/** On equal versions a tombstone wins, then the greater JSON text. */
function compareRecords(left, right) {
  return (
    compareVersions(left, right) ||
    Number(hasContent(right)) - Number(hasContent(left)) ||
    compareStrings(JSON.stringify(left), JSON.stringify(right))
  );
}

/** Forgetting a letter's note is final, so it carries over from any version, tombstones included. */
export function applyForgottenMark(letter, versions) {
  const isForgotten = versions.some((version) => version.noteMark === "forgotten");
  return isForgotten ? { ...letter, note: "", noteMark: "forgotten" } : letter;
}

/** Merges the versions of one record of `tableName`. */
export function mergeVersions(tableName, versions) {
  if (tableName === "entries") return mergeEntryVersions(versions);
  const winner = selectGreatest(versions, compareRecords);
  if (tableName !== "letters" || versions.length === 1) return winner;
  if (winner.purged) return parseRecord("letters", applyForgottenMark(winner, versions));

  const letter = versions
    .filter(hasContent)
    .map((version) => ({ ...version, rank: undefined }))
    .reduce(mergeLetters);
  const rank = getRank(winner) > letter.updatedAt ? getRank(winner) : undefined;
  return parseRecord("letters", applyForgottenMark({ ...letter, rank }, versions));
}

/** Maps each id among `records` to its distinct versions. */
export function groupVersionsById(records) {
  const versionsById = new Map();
  for (const record of records) {
    const versions = versionsById.get(record.id);
    if (!versions) versionsById.set(record.id, [record]);
    else if (!versions.some((version) => areRecordsEqual(version, record))) versions.push(record);
  }
  return versionsById;
}

function isSupersededBy(tableName, version, other) {
  const merged = mergeVersions(tableName, [version, other]);
  if (!areRecordsEqual(merged, mergeVersions(tableName, [other, other]))) return false;
  return tableName !== "entries" || listUnseenTexts([version, other], merged).length === 0;
}

/** `recordSet` without the versions that add nothing to another one in it. Creates no record. */
export function dropSupersededVersions(recordSet) {
  function addVersion(tableName, keptVersions, version) {
    if (keptVersions.some((kept) => isSupersededBy(tableName, version, kept))) return keptVersions;
    return [...keptVersions.filter((kept) => !isSupersededBy(tableName, kept, version)), version];
  }
  return buildRecordSet((tableName) =>
    [...groupVersionsById(recordSet[tableName]).values()].flatMap((versions) =>
      versions.reduce((keptVersions, version) => addVersion(tableName, keptVersions, version), [])
    )
  );
}
