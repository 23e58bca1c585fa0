/**
 * The rows of the photos at `position` ("above" or "below"): a large photo fills a row, and
 * consecutive small photos share one in pairs.
 */
export function listPhotoRows(photos, position) {
  const rows = [];
  for (const photo of photos.filter((candidate) => candidate.position === position)) {
    const lastRow = rows[rows.length - 1];
    const fitsLastRow =
      photo.size === "small" && lastRow?.length === 1 && lastRow[0].size === "small";
    if (fitsLastRow) lastRow.push(photo);
    else rows.push([photo]);
  }
  return rows;
}

/** `photos` in the order in which they appear on the page. */
export function sortInReadingOrder(photos) {
  return [...listPhotoRows(photos, "above"), ...listPhotoRows(photos, "below")].flat();
}
