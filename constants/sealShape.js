// The wax seal of a mood, as SVG paths. The screens and the printed book both draw it from here.

export const SEAL_VIEW_BOX = "0 0 48 48";

const CENTER = 24;
const LOBE_COUNT = 10;
const SEGMENT_COUNT = LOBE_COUNT * 2;

function formatPoint(segmentIndex, radius) {
  const angle = (segmentIndex / SEGMENT_COUNT) * 2 * Math.PI;
  // Wax does not spread evenly.
  const unevenRadius = radius + 0.35 * Math.sin(3 * angle);
  const x = CENTER + unevenRadius * Math.sin(angle);
  const y = CENTER - unevenRadius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Even segments curve outward into a lobe, and odd ones inward. */
function buildSegment(_value, index) {
  return `Q${formatPoint(index, index % 2 === 0 ? 24.3 : 19.9)} ${formatPoint(index + 0.5, 21.8)}`;
}

const SEGMENTS = Array.from({ length: SEGMENT_COUNT }, buildSegment);

export const SEAL_OUTLINE = `M${formatPoint(-0.5, 21.8)}${SEGMENTS.join("")}z`;
export const SEAL_RING = "M6.4 24a17.6 17.6 0 1 0 35.2 0a17.6 17.6 0 1 0-35.2 0";

const OPEN_EYES = "M18 19.5v1.6M30 19.5v1.6";
const HEART = "c-4.6-2.8-3.6-6-1.6-6q1.1 0 1.6 1.2q0.5-1.2 1.6-1.2c2 0 3 3.2-1.6 6z";

/** Each face has a `stroke` path and, in two moods, a `fill` path. */
export const SEAL_FACES = {
  happy: { stroke: OPEN_EYES, fill: "M17 26.5h14a7 7 0 0 1-14 0z" },
  calm: { stroke: "M14.5 21q3.2 3.2 6.4 0M27.1 21q3.2 3.2 6.4 0M20.5 29q3.5 2.8 7 0" },
  grateful: { stroke: "M14.5 22q3.2-4.4 6.4 0M27.1 22q3.2-4.4 6.4 0M18 27.5q6 6 12 0" },
  loved: { stroke: "M19 28.5q5 5 10 0", fill: `M17.5 23.5${HEART}M30.5 23.5${HEART}` },
  neutral: { stroke: `${OPEN_EYES}M19.5 29.5h9` },
  tired: {
    stroke: "M14.5 22.4l6-1.2M27.5 21.2l6 1.2M21.6 30a2.4 2.7 0 1 0 4.8 0a2.4 2.7 0 1 0-4.8 0"
  },
  sad: {
    stroke: "M15 18.5l4.5-1.8M33 18.5l-4.5-1.8M18 22.4v1.2M30 22.4v1.2M19.5 31.5q4.5-4.2 9 0"
  },
  angry: { stroke: "M14.8 17l5.6 2.8M33.2 17l-5.6 2.8M18 23v1M30 23v1M19.5 31q4.5-2.6 9 0" }
};
