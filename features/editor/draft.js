import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { collapseWhitespace, describeExcess, sliceText, truncateText } from "../../utils/text";
import { findCoverPhoto } from "../diary/entrySummary";

// A draft is `{ entryId, isNew, baseRevisionIds, initialFields, fields }`. `initialFields` is the
// entry as it was when editing began, which makes a three-way merge possible on save. Two optional
// flags say why a draft was stored: `isPostponed` ("Finish later") and `isAwaitingPicker`.

const PHOTO_FIELD_NAMES = ["id", "fileName", "width", "height", "size", "position"];
const MAX_DRAFT_TITLE_LENGTH = 40;

export function createNewDraft({ entryId, entryDate }) {
  const fields = {
    entryDate,
    title: "",
    body: "",
    mood: null,
    wantsReply: true,
    answeredLetterId: null,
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
    answeredLetterId: entry.answeredLetterId,
    coverPhotoId: findCoverPhoto(entry, photos)?.id ?? null,
    photos: photos.map((photo) =>
      Object.fromEntries(PHOTO_FIELD_NAMES.map((name) => [name, photo[name]]))
    )
  };
  const baseRevisionIds = entry.revisionIds;
  return { entryId: entry.id, isNew: false, baseRevisionIds, initialFields: fields, fields };
}

export function isFieldChanged({ fields, initialFields }, fieldName) {
  const [value, initialValue] = [fields[fieldName], initialFields[fieldName]];
  if (value === initialValue) return false;
  if (fieldName === "photos") return JSON.stringify(value) !== JSON.stringify(initialValue);
  // A new paragraph that stays empty is no change.
  return fieldName !== "body" || value.trimEnd() !== initialValue.trimEnd();
}

/** "Write back" sets `answeredLetterId` before the user has done anything, so it does not count. */
export function isDraftChanged(draft) {
  return Object.keys(draft.fields).some(
    (fieldName) => fieldName !== "answeredLetterId" && isFieldChanged(draft, fieldName)
  );
}

/** What Index calls a draft: its title, else its opening words, else its date. */
export function getDraftTitle({ fields }, dateFormatter) {
  const text = fields.title.trim() || fields.body.trim();
  const opening = collapseWhitespace(sliceText(text, 0, 2 * MAX_DRAFT_TITLE_LENGTH));
  return (
    truncateText(opening, MAX_DRAFT_TITLE_LENGTH) ||
    dateFormatter.formatDayAndMonth(fields.entryDate)
  );
}

/** The message that explains why `fields` cannot be saved, or null when they can. */
export function validateDraftFields({ title, body, photos }) {
  if (body.trim() === "" && photos.length === 0) {
    return title.trim() === ""
      ? "Write a few words or add a photo first."
      : "A title alone can't be saved. Write a few words under “Dear future me,” or add a photo.";
  }
  return (
    describeExcess("The title", title, MAX_TITLE_LENGTH) ??
    describeExcess("This page", body, MAX_BODY_LENGTH)
  );
}
