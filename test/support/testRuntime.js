import { createEditorSession } from "../../features/editor/editorSession";
import { createRuntime } from "../../features/runtime";
import { decodeText, encodeText } from "../../utils/bytes";
import { shiftDateKey } from "../../utils/dates";
import { getTodayKey, toTimestamp } from "../../utils/localTime";
import { createFakeServices } from "./fakeServices";

/** Launches the app without screens. Pass an earlier runtime to relaunch on the same device. */
export async function launchRuntime(services = createFakeServices()) {
  const runtime = createRuntime(services);
  await runtime.prepareFirstScreen();
  await runtime.completeLaunch();
  return runtime;
}

/** Writes `content` (text or bytes) to the cache, as a picker does, and resolves to its URI. */
export async function createCachedFile({ disk, crypto }, content) {
  const path = `cache/${crypto.createUuid()}`;
  await disk.writeFile(path, typeof content === "string" ? encodeText(content) : content);
  return disk.resolveUri(path);
}

/** Adds one photo to `session` for each string of `photoContents`. */
export async function addPhotos(runtime, session, photoContents) {
  const sourceUris = photoContents.map((content) => createCachedFile(runtime, content));
  return session.importPhotos(await Promise.all(sourceUris));
}

/** Saves a new entry, or an edit of `entryId`, through an editor session. */
export async function writeEntry(runtime, { entryId, photoContents = [], ...fields }) {
  const session = createEditorSession(runtime, { entryId });
  session.updateFields(fields);
  await addPhotos(runtime, session, photoContents);
  const entry = await session.saveEntry();
  if (!entry) throw new Error(`saveEntry failed: errorMessage=${session.getState().errorMessage}`);
  return entry;
}

export function skipToNextMorning({ clock, runDueTasks }) {
  clock.setNow(toTimestamp(shiftDateKey(getTodayKey(clock), 1), "08:00", clock.getTimeZone()));
  return runDueTasks();
}

export function listBodies({ store }) {
  return store.getTimeline().map((entry) => entry.body);
}

/** The content of each photo file of `entryId`, or null for a missing file. */
export function listPhotoContents({ store, disk }, entryId) {
  return store.getEntryPhotos(entryId).map((photo) => {
    const bytes = disk.contents.get(`photos/${photo.fileName}`);
    return bytes ? decodeText(bytes) : null;
  });
}

/** Every entry with content, in a form that does not depend on ids or timestamps. */
export function snapshotDiary(runtime) {
  return runtime.store
    .listRecords("entries")
    .filter((entry) => !entry.purged)
    .map(({ id, body, deleted }) => ({ body, deleted, photos: listPhotoContents(runtime, id) }))
    .sort((left, right) => left.body.localeCompare(right.body));
}

export function waitForFileCleanup(runtime) {
  return runtime.photoCleaner.waitForDeletions();
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}
