import { MOOD_LABELS } from "../../constants/moods";
import { collapseWhitespace, getFirstLine, sliceText, truncateText } from "../../utils/text";

const MAX_FALLBACK_TITLE_LENGTH = 40;
const MAX_EXCERPT_LENGTH = 180;
// The lower bound skips an abbreviation such as "Mr." at the start.
const FIRST_SENTENCE_PATTERN = /^.{8,}?(?:[.!?](?= )|[。！？])/;

function getFallbackTitle(body) {
  const opening = truncateText(getFirstLine(body), MAX_FALLBACK_TITLE_LENGTH);
  return opening.match(FIRST_SENTENCE_PATTERN)?.[0] ?? opening;
}

/** The title; for an untitled entry its opening words; with no text either, its date. */
export function getDisplayTitle(entry, dateFormatter) {
  return (
    entry.title || getFallbackTitle(entry.body) || dateFormatter.formatDayAndMonth(entry.entryDate)
  );
}

/** The first line of the body that the display title does not already show. */
export function getFirstLineExcerpt({ title, body }) {
  const shownLength = title ? 0 : getFallbackTitle(body).replace(/…$/, "").length;
  const remainder = body.trimStart().slice(shownLength);
  const line = getFirstLine(title ? remainder : remainder.replace(/^[,;:.…]+/, ""));
  return sliceText(line, 0, MAX_EXCERPT_LENGTH);
}

export function getOpeningWords(text) {
  const opening = collapseWhitespace(sliceText(text.trimStart(), 0, MAX_EXCERPT_LENGTH * 2));
  return truncateText(opening, MAX_EXCERPT_LENGTH);
}

/** Falls back to the first photo: sync can remove the photo that `coverPhotoId` names. */
export function findCoverPhoto({ coverPhotoId }, photos) {
  return photos.find((photo) => photo.id === coverPhotoId) ?? photos[0] ?? null;
}

/** The accessible name of a row, card or cover. It names the mood that color alone would show. */
export function describeEntry(entry, dateFormatter, extraParts = []) {
  const date = dateFormatter.formatFullDate(entry.entryDate);
  return [getDisplayTitle(entry, dateFormatter), date, MOOD_LABELS[entry.mood], ...extraParts]
    .filter(Boolean)
    .join(", ");
}
