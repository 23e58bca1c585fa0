import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { describeExcess } from "../../utils/text";
import { findCoverPhoto } from "../diary/entrySummary";

// A draft is `{ entryId, isNew, baseRevisionIds, initialFields, fields }`. `initialFields` is the
// entry as it was when editing began, which makes a three-way merge possible on save.

const PHOTO_FIELD_NAMES = ["id", "fileName", "width", "height", "size", "position"];

export function createNewDraft({ entryId, entryDate }) {
  const fields = {
    entryDate,
    title: "",
    body: "",
    mood: null,
    wantsReply: true,
    coverPhotoId: null,
    photos: []
  };
  return { entryId, isNew: true, baseRevisionIds: [], initialFields: fields, fields };
}

export function createDraftFromEntry(entry, photos) {
  const fields = {
    entryDate: entry.entryDate,
    title: entry.title,
    body: entry.body,
    mood: entry.mood,
    wantsReply: entry.wantsReply,
    coverPhotoId: findCoverPhoto(entry, photos)?.id ?? null,
    photos: photos.map((photo) =>
      Object.fromEntries(PHOTO_FIELD_NAMES.map((name) => [name, photo[name]]))
    )
  };
  const baseRevisionIds = entry.revisionIds;
  return { entryId: entry.id, isNew: false, baseRevisionIds, initialFields: fields, fields };
}

export function isFieldChanged({ fields, initialFields }, fieldName) {
  if (fieldName !== "photos") return fields[fieldName] !== initialFields[fieldName];
  return JSON.stringify(fields.photos) !== JSON.stringify(initialFields.photos);
}

export function isDraftChanged(draft) {
  return Object.keys(draft.fields).some((fieldName) => isFieldChanged(draft, fieldName));
}

/** The message that explains why `fields` cannot be saved, or null when they can. */
export function validateDraftFields({ title, body, photos }) {
  if (body.trim() === "" && photos.length === 0) return "Write a few words or add a photo first.";
  return (
    describeExcess("The title", title, MAX_TITLE_LENGTH) ??
    describeExcess("This page", body, MAX_BODY_LENGTH)
  );
}
