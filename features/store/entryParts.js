import { hasContent } from "./records";

/** The fields of each part of an entry. Every part has its own version and merges on its own. */
export const PART_FIELD_NAMES = {
  text: ["title", "body", "restoredRevisionId"],
  date: ["entryDate"],
  mood: ["mood"],
  cover: ["coverPhotoId"],
  reply: ["wantsReply"],
  answer: ["answeredLetterId"],
  trash: ["deleted", "deletedAt", "trashReason", "copiedFromId"],
  // Whether the entry is erased. Moving it to the trash leaves this part, so it revives nothing.
  existence: []
};

export const PART_NAMES = Object.keys(PART_FIELD_NAMES);

/** `partVersions` omits the parts that were written at the entry's own `updatedAt`. */
export function getPartVersion(entry, partName) {
  return entry.partVersions?.[partName] ?? { updatedAt: entry.updatedAt };
}

export function listPartVersions(entry) {
  return PART_NAMES.map((partName) => getPartVersion(entry, partName));
}

/** `entry` with the versions in `versionsByPartName`. Its other parts keep theirs. */
export function setPartVersions(entry, versionsByPartName) {
  const parts = PART_NAMES.map((name) => [
    name,
    versionsByPartName[name] ?? getPartVersion(entry, name)
  ]);
  const updatedAt = parts
    .map(([, version]) => version.updatedAt)
    .sort()
    .pop();
  const listedParts = parts.filter(([, version]) => version.rank || version.updatedAt < updatedAt);
  const partVersions = listedParts.length > 0 ? Object.fromEntries(listedParts) : undefined;
  return { ...entry, updatedAt, partVersions };
}

export function isPartEqual(left, right, partName) {
  return PART_FIELD_NAMES[partName].every((name) => left[name] === right[name]);
}

/**
 * `entry` as a user's change to `previous` at `updatedAt`. An edit also states that the entry
 * exists and is not in the trash, so it wins over an earlier deletion on another device.
 */
export function updatePartVersions(entry, previous, updatedAt) {
  if (!hasContent(previous)) return { ...entry, updatedAt, partVersions: undefined };

  function isChanged(partName) {
    if (partName === "existence") return !entry.deleted;
    return partName === "trash" || !isPartEqual(entry, previous, partName);
  }
  const versions = PART_NAMES.map((name) => [
    name,
    isChanged(name) ? { updatedAt } : getPartVersion(previous, name)
  ]);
  return setPartVersions(entry, Object.fromEntries(versions));
}
