import { sortInReadingOrder } from "../photos/photoLayout";

// Each function takes a draft's fields and returns the fields that change.

function insertPhoto(photos, photo, index) {
  return [...photos.slice(0, index), photo, ...photos.slice(index)];
}

/** The first photo is large, unless its `batchSize` is 2: a pair shares a row instead. */
export function appendPhoto({ photos, coverPhotoId }, photoFile, batchSize = 1) {
  const isFirst = photos.length === 0;
  const size = isFirst && batchSize !== 2 ? "large" : "small";
  return {
    photos: [...photos, { ...photoFile, size, position: "above" }],
    coverPhotoId: isFirst ? photoFile.id : coverPhotoId
  };
}

export function removePhoto({ photos, coverPhotoId }, photoId) {
  const removedIndex = photos.findIndex((photo) => photo.id === photoId);
  const remaining = photos.filter((photo) => photo.id !== photoId);
  const nextPhoto = remaining[removedIndex] ?? remaining[0];
  return {
    photos: remaining,
    coverPhotoId: coverPhotoId === photoId ? (nextPhoto?.id ?? null) : coverPhotoId
  };
}

export function restorePhoto({ photos, coverPhotoId }, { photo, index, wasCover }) {
  return {
    photos: insertPhoto(photos, photo, index),
    coverPhotoId: wasCover ? photo.id : coverPhotoId
  };
}

export function updatePhotoLayout({ photos }, photoId, layout) {
  return {
    photos: photos.map((photo) => (photo.id === photoId ? { ...photo, ...layout } : photo))
  };
}

/** Gives `photoId` the index that `targetPhotoId` has in reading order, and its side of the text. */
export function movePhoto({ photos }, photoId, targetPhotoId) {
  const ordered = sortInReadingOrder(photos);
  const photo = ordered.find(({ id }) => id === photoId);
  const targetIndex = ordered.findIndex(({ id }) => id === targetPhotoId);
  if (!photo || targetIndex === -1 || photoId === targetPhotoId) return { photos };
  const otherPhotos = ordered.filter((candidate) => candidate !== photo);
  const { position } = ordered[targetIndex];
  return { photos: insertPhoto(otherPhotos, { ...photo, position }, targetIndex) };
}
