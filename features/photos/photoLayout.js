// Lengths are fractions of the page's text width, so a layout is the same at every width.
export const PRINT_EDGE = 0.016;
export const PRINT_GAP = 0.03;

// A photo is cropped only beyond these aspect ratios, where its print would be too thin to tap.
const MIN_ASPECT_RATIO = 1 / 3;
const MAX_ASPECT_RATIO = 7;

const MAX_LARGE_HEIGHT = 1.1;
const SMALL_HEIGHT = { min: 0.17, preferred: 0.34, maxAlone: 0.5, max: 0.7 };
const SMALL_ROW_LENGTHS = [2, 3, 4];
const HALF_ROW_WIDTH = (1 - PRINT_GAP) / 2 - 2 * PRINT_EDGE;

function getAspectRatio({ width, height }) {
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The image height at which the prints of `row` fill the width exactly. */
function computeJustifiedHeight(row) {
  const imageWidth = 1 - row.length * 2 * PRINT_EDGE - (row.length - 1) * PRINT_GAP;
  return imageWidth / sumValues(row.map(getAspectRatio));
}

function computeImageHeight(row) {
  const justifiedHeight = computeJustifiedHeight(row);
  if (row.length > 1) return Math.min(justifiedHeight, SMALL_HEIGHT.max);
  if (row[0].size === "large") return Math.min(justifiedHeight, MAX_LARGE_HEIGHT);
  const halfRowHeight = Math.max(SMALL_HEIGHT.min, HALF_ROW_WIDTH / getAspectRatio(row[0]));
  return Math.min(justifiedHeight, halfRowHeight, SMALL_HEIGHT.maxAlone);
}

/** Every way to split `photos` into rows of SMALL_ROW_LENGTHS: at most 17 for ten photos. */
function listPartitions(photos) {
  if (photos.length === 0) return [[]];
  return SMALL_ROW_LENGTHS.filter((length) => length <= photos.length).flatMap((length) =>
    listPartitions(photos.slice(length)).map((rows) => [photos.slice(0, length), ...rows])
  );
}

function computePartitionCost(rows) {
  const getDeviation = (row) => Math.log(computeJustifiedHeight(row) / SMALL_HEIGHT.preferred);
  return sumValues(rows.map((row) => row.length * getDeviation(row) ** 2));
}

/** Splits consecutive small photos into the full rows that come closest to the preferred height. */
function splitIntoRows(photos) {
  if (photos.length === 1) return [photos];
  return listPartitions(photos).reduce((best, rows) =>
    computePartitionCost(rows) < computePartitionCost(best) ? rows : best
  );
}

/**
 * The rows of the photos at `position` ("above" or "below"): a large photo has a row to itself,
 * and consecutive small photos share rows.
 */
function listPhotoRows(photos, position) {
  const groups = [];
  for (const photo of photos.filter((candidate) => candidate.position === position)) {
    const lastGroup = groups[groups.length - 1];
    if (photo.size === "small" && lastGroup?.[0].size === "small") lastGroup.push(photo);
    else groups.push([photo]);
  }
  return groups.flatMap(splitIntoRows);
}

/**
 * Lays out the photos at `position` as `{ rows, height }`. A row is a list of prints, each
 * `{ photo, left, top, width, height }` with its white edge included. A narrow row is centered.
 */
export function computePhotoLayout(photos, position) {
  let top = 0;
  const rows = listPhotoRows(photos, position).map((row) => {
    const imageHeight = computeImageHeight(row);
    const height = imageHeight + 2 * PRINT_EDGE;
    const widths = row.map((photo) => imageHeight * getAspectRatio(photo) + 2 * PRINT_EDGE);
    const rowLeft = (1 - sumValues(widths) - (row.length - 1) * PRINT_GAP) / 2;
    const prints = row.map((photo, index) => {
      const left = rowLeft + sumValues(widths.slice(0, index)) + index * PRINT_GAP;
      return { photo, left, top, width: widths[index], height };
    });
    top += height + PRINT_GAP;
    return prints;
  });
  return { rows, height: Math.max(0, top - PRINT_GAP) };
}

/** `photos` in the order in which they appear on the page. */
export function sortInReadingOrder(photos) {
  return ["above", "below"].flatMap((position) =>
    photos.filter((photo) => photo.position === position)
  );
}
