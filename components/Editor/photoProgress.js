/** An editor state selector: the progress of a photo import in words, or null without one. */
export function describePhotoProgress({ photoProgress }) {
  if (!photoProgress) return null;
  return `Adding ${photoProgress.completedCount + 1} of ${photoProgress.totalCount}`;
}
