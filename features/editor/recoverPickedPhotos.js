import { listOfferedDrafts, listStoredDrafts } from "../diary/draftStorage";

// Where expo-image-picker and expo-image-manipulator put their files.
const PICKER_CACHE_NAME = "ImagePicker";
const MANIPULATOR_CACHE_NAME = "ImageManipulator";

async function importPendingPhotos({ store, photoPicker, createSession }, cachedUris) {
  const draft = listStoredDrafts(store).find(({ isAwaitingPicker }) => isAwaitingPicker);
  if (!draft) return;
  // Only its entry says whether the draft can be opened, and an old entry is not a launch row.
  if (!draft.isNew && !store.isEntryLoaded(draft.entryId)) await store.loadAllRecords();
  if (!listOfferedDrafts(store).some(({ entryId }) => entryId === draft.entryId)) return;

  const session = createSession({ entryId: draft.entryId });
  await session.setAwaitingPicker(false);
  // A result is pending only if the process outlived its activity. The camera's file outlives both.
  const pendingUris = await photoPicker.takePendingResult();
  await session.importPhotos(pendingUris.length > 0 ? pendingUris : cachedUris);
  await session.interruptSession();
}

/**
 * Android can end the app while the camera or the photo picker is in front of it. At the next
 * launch, this adds the picker's result to the draft that opened it, and then deletes the cached
 * originals, which hold location data. No picker may be open meanwhile.
 */
export async function recoverPickedPhotos({ store, files, photoPicker, createSession }) {
  const [pickerUris, manipulatorUris] = await Promise.all([
    files.listCacheUris(PICKER_CACHE_NAME),
    files.listCacheUris(MANIPULATOR_CACHE_NAME)
  ]);
  try {
    await importPendingPhotos({ store, photoPicker, createSession }, pickerUris);
  } finally {
    await Promise.all([...pickerUris, ...manipulatorUris].map((uri) => files.deleteUri(uri)));
  }
}
