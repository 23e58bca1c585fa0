// What a user can see on a device. Nothing here or in the oracle imports the app's rules.

function compareIds(left, right) {
  return left.id.localeCompare(right.id);
}

function readPhotoContents({ store, disk }, entryId) {
  return store
    .listRecords("photos")
    .filter((photo) => !photo.purged && photo.entryId === entryId)
    .map((photo) => disk.contents.get(`photos/${photo.fileName}`))
    .filter(Boolean)
    .map((bytes) => Buffer.from(bytes).toString())
    .sort();
}

function readEntry(device, { id, body, mood, deleted }) {
  const letter = device.store.getRecord("letters", id);
  return {
    id,
    body,
    mood,
    isTrashed: deleted,
    photos: readPhotoContents(device, id),
    letter: letter?.state === "delivered" ? letter.body.match(/letter-\d+\./)[0] : null
  };
}

export function readView(device) {
  const listContents = (tableName) =>
    device.store
      .listRecords(tableName)
      .filter((record) => !record.purged)
      .sort(compareIds);
  return {
    entries: listContents("entries").map((entry) => readEntry(device, entry)),
    penPals: listContents("penPals").map(({ id, name }) => ({ id, name }))
  };
}

export function omitTrash(view) {
  return { ...view, entries: view.entries.filter((entry) => !entry.isTrashed) };
}

export function findEntry(view, entryId) {
  return view.entries.find((entry) => entry.id === entryId);
}

/** Two devices can each write the letter of an entry, and either one counts. */
export function getLetterItem(entryId) {
  return `letter of ${entryId}`;
}

/** An item is a unique string for one text, photo, letter or pal. */
export function listEntryItems({ id, body, photos, letter }) {
  return [body, ...photos, letter && getLetterItem(id)].filter(Boolean);
}

export function listItems({ entries, penPals }) {
  return [...entries.flatMap(listEntryItems), ...penPals.map((penPal) => penPal.id)];
}

/** Every stored value and file of `device`, as one string. */
export function readRawText({ storage, disk }) {
  const fileTexts = [...disk.contents]
    // The test's own copy of a backup, which a crash can leave there.
    .filter(([path]) => !path.startsWith("cache/"))
    .map(([, bytes]) => Buffer.from(bytes).toString());
  return [...storage.values.values(), ...fileTexts].join("\n");
}
