// Each change to an entry's title or body appends a revision id. Comparing the lists tells an
// edit that built on a version from an edit that was made without seeing it.

export function getRevisionId(entry) {
  return entry.revisionIds[entry.revisionIds.length - 1];
}

export function hasSameText(left, right) {
  return left.title === right.title && left.body === right.body;
}

export function hasText(entry) {
  return entry.title !== "" || entry.body.trim() !== "";
}

/** Every revision id of `entries`, in an order that ends with `currentId` on every device. */
export function joinRevisionIds(entries, currentId) {
  const ids = new Set(entries.flatMap((entry) => entry.revisionIds));
  ids.delete(currentId);
  return [...[...ids].sort(), currentId].filter(Boolean);
}

export function markRevisionsAsSeen(entry, revisionIds) {
  return { ...entry, revisionIds: joinRevisionIds([entry, { revisionIds }], getRevisionId(entry)) };
}
