import { getDraftName } from "./draftStorage";

function hasUnsavedContent({ fields, initialFields, isAwaitingPicker }) {
  const initialPhotoIds = initialFields.photos.map((photo) => photo.id);
  return (
    isAwaitingPicker ||
    fields.title !== initialFields.title ||
    fields.body.trimEnd() !== initialFields.body.trimEnd() ||
    fields.photos.some((photo) => !initialPhotoIds.includes(photo.id))
  );
}

/** A draft holds a copy of its entry, so it outlives the entry only for words or photos of its own. */
export function deleteObsoleteDraft(transaction, erasedEntryId) {
  const draftName = getDraftName(erasedEntryId);
  const draft = transaction.getLocalValue(draftName);
  if (draft && !hasUnsavedContent(draft)) transaction.setLocalValue(draftName, null);
}
