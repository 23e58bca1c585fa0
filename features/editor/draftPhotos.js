// Each function takes a draft's fields and returns the fields that change.

export function appendPhoto({ photos, coverPhotoId }, photoFile) {
  const isFirst = photos.length === 0;
  const layout = isFirst
    ? { size: "large", position: "above" }
    : { size: "small", position: "above" };
  return {
    photos: [...photos, { ...photoFile, ...layout }],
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

export function updatePhotoLayout({ photos }, photoId, layout) {
  return {
    photos: photos.map((photo) => (photo.id === photoId ? { ...photo, ...layout } : photo))
  };
}

export function movePhoto({ photos }, fromIndex, toIndex) {
  if (toIndex < 0 || toIndex >= photos.length) return { photos };
  const reordered = photos.filter((_photo, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, photos[fromIndex]);
  return { photos: reordered };
}
