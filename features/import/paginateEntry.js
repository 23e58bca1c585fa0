import { MAX_BODY_LENGTH, MAX_PHOTOS_PER_ENTRY, MAX_TITLE_LENGTH } from "../../constants/limits";
import { createRange, splitIntoChunks } from "../../utils/collections";
import { collapseWhitespace, exceedsLength } from "../../utils/text";

// From the most to the least natural place to turn a page.
const BOUNDARIES = ["\n\n", "\n", ". ", "。", " "];

function findPageEndIndex(text) {
  const fittingText = Array.from(text.slice(0, 2 * MAX_BODY_LENGTH))
    .slice(0, MAX_BODY_LENGTH)
    .join("");
  const endIndexes = BOUNDARIES.map(
    (boundary) => fittingText.lastIndexOf(boundary) + boundary.length
  );
  return endIndexes.find((index) => index > fittingText.length / 2) ?? fittingText.length;
}

function splitBody(body) {
  const parts = [];
  let rest = body;
  // A character is at most two code units, so longer text need not be counted.
  while (rest.length > 2 * MAX_BODY_LENGTH || exceedsLength(rest, MAX_BODY_LENGTH)) {
    const endIndex = findPageEndIndex(rest);
    parts.push(rest.slice(0, endIndex).trimEnd());
    rest = rest.slice(endIndex).trimStart();
  }
  return [...parts, rest].filter(Boolean);
}

function numberTitle(title, pageIndex) {
  if (pageIndex === 0 || title === "") return title;
  const numberedTitle = `${title} (${pageIndex + 1})`;
  return exceedsLength(numberedTitle, MAX_TITLE_LENGTH) ? title : numberedTitle;
}

/** The `{ title, body, photos }` of as many pages as `entry` needs: none when it is empty. */
export function paginateEntry(entry) {
  let title = collapseWhitespace(entry.title);
  let { body } = entry;
  // A page needs text or a photo, so a title alone becomes its text, as does an over-long one.
  if (exceedsLength(title, MAX_TITLE_LENGTH) || (body === "" && entry.photos.length === 0)) {
    body = [title, body].filter(Boolean).join("\n\n");
    title = "";
  }
  const bodies = splitBody(body);
  const photoGroups = splitIntoChunks(entry.photos, MAX_PHOTOS_PER_ENTRY);
  return createRange(Math.max(bodies.length, photoGroups.length)).map((index) => ({
    title: numberTitle(title, index),
    body: bodies[index] ?? "",
    photos: photoGroups[index] ?? []
  }));
}

/** `page` with only `photos`, or null when that leaves nothing of its own on it. */
export function replacePagePhotos(page, photos) {
  if (photos.length > 0 || page.body.trim() !== "") return { ...page, photos };
  const hasOwnTitle = page.title !== "" && !page.isContinuation;
  return hasOwnTitle ? { ...page, title: "", body: page.title, photos } : null;
}
