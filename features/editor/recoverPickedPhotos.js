import { listOfferedDrafts } from "../diary/draftStorage";

// Where expo-image-picker and expo-image-manipulator put their files.
const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

async function importPendingPhotos({ store, photoPicker, createSession }) {
  const draft = listOfferedDrafts(store).find(({ isAwaitingPicker }) => isAwaitingPicker);
  if (!draft) return;
  const session = createSession({ entryId: draft.entryId });
  await session.setAwaitingPicker(false);
  await session.importPhotos(await photoPicker.takePendingResult());
  await session.interruptSession();
}

/**
 * Android can end the app while the camera or the photo picker is in front of it. At the next
 * launch, this adds the picker's result to the draft that opened it, and then deletes the cached
 * originals, which hold location data. No picker may be open meanwhile.
 */
export async function recoverPickedPhotos({ store, files, photoPicker, createSession }) {
  const uriLists = await Promise.all(
    CACHE_DIRECTORY_NAMES.map((name) => files.listCacheUris(name))
  );
  try {
    await importPendingPhotos({ store, photoPicker, createSession });
  } finally {
    await Promise.all(uriLists.flat().map((uri) => files.deleteUri(uri)));
  }
}
