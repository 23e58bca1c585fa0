import { listOfferedDrafts } from "../diary/draftStorage";

/**
 * Android can end the app while the camera or the photo picker is in front of it. At the next
 * launch, this adds the picker's result to the draft that opened it.
 */
export async function recoverPickedPhotos({ store, photoPicker, createSession }) {
  const draft = listOfferedDrafts(store).find(({ isAwaitingPicker }) => isAwaitingPicker);
  if (!draft) return;
  const session = createSession({ entryId: draft.entryId });
  await session.setAwaitingPicker(false);
  await session.importPhotos(await photoPicker.takePendingResult());
}
