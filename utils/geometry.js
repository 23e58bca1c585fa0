/** Scales `size` to the largest size that fits in `bounds`, keeping its aspect ratio. */
export function scaleToFit(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale))
  };
}

export function formatPercent(fraction) {
  return `${(fraction * 100).toFixed(3)}%`;
}
