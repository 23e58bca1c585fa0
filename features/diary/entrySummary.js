import { MOOD_LABELS } from "../../constants/moods";
import { collapseWhitespace, getFirstLine, sliceText, truncateText } from "../../utils/text";

const MAX_EXCERPT_LENGTH = 180;

export function getOpeningWords(text) {
  const opening = collapseWhitespace(sliceText(text.trimStart(), 0, MAX_EXCERPT_LENGTH * 2));
  return truncateText(opening, MAX_EXCERPT_LENGTH);
}

/** The text of a row: the first line under a title, or the opening words in its place. */
export function getExcerpt({ title, body }) {
  return title ? sliceText(getFirstLine(body), 0, MAX_EXCERPT_LENGTH) : getOpeningWords(body);
}

/** Falls back to the first photo: sync can remove the photo that `coverPhotoId` names. */
export function findCoverPhoto({ coverPhotoId }, photos) {
  return photos.find((photo) => photo.id === coverPhotoId) ?? photos[0] ?? null;
}

/** The accessible name of a row, card or cover. It names the mood that color alone would show. */
export function describeEntry(entry, dates, extraParts = []) {
  const subject = entry.title || getOpeningWords(entry.body);
  const parts = [subject, dates.formatFullDate(entry.entryDate), MOOD_LABELS[entry.mood]];
  return [...new Set([...parts, ...extraParts])].filter(Boolean).join(", ");
}
