import { createRange } from "../../utils/collections";
import { createSeededRandom } from "../../utils/random";

// A pattern is `{ size, layers }`: a square tile and the merged paths stroked on it in ink.

/** A multiple of every pattern's size, so stacked tiles join without a seam. */
export const TEXTURE_TILE_HEIGHT = 480;

function buildGrainPattern() {
  const size = 160;
  const getRandom = createSeededRandom(7);
  const getCoordinate = () => (6 + getRandom() * (size - 12)).toFixed(1);
  const getOffset = (range) => ((getRandom() - 0.5) * range).toFixed(1);
  const buildFleck = () => `M${getCoordinate()} ${getCoordinate()}l${getOffset(1)} 0.2`;
  const buildFiber = () =>
    `M${getCoordinate()} ${getCoordinate()}q${getOffset(6)} ${getOffset(6)} ${getOffset(12)} ${getOffset(12)}`;
  return {
    size,
    layers: [
      { path: createRange(70).map(buildFleck).join(""), strokeWidth: 1.1, opacity: 0.14 },
      { path: createRange(22).map(buildFiber).join(""), strokeWidth: 0.6, opacity: 0.1 }
    ]
  };
}

function buildLinenPattern() {
  const size = 96;
  const getRandom = createSeededRandom(11);
  const positions = createRange(size / 3).map((index) => index * 3 + 1.5);
  const getStart = () => Math.round(getRandom() * (size - 24));
  const getLength = () => Math.round(6 + getRandom() * 18);
  const threads = positions.map((position) => `M0 ${position}h${size}M${position} 0v${size}`);
  const slubs = positions.map(
    (position) =>
      `M${getStart()} ${position}h${getLength()}M${position} ${getStart()}v${getLength()}`
  );
  return {
    size,
    layers: [
      { path: threads.join(""), strokeWidth: 1, opacity: 0.07 },
      { path: slubs.join(""), strokeWidth: 1, opacity: 0.07 }
    ]
  };
}

function buildLaidPattern() {
  const size = 60;
  const laidLines = createRange(size / 4).map((index) => `M0 ${index * 4 + 1.5}h${size}`);
  return {
    size,
    layers: [
      { path: laidLines.join(""), strokeWidth: 1, opacity: 0.08 },
      { path: `M30.5 0v${size}`, strokeWidth: 1, opacity: 0.12 }
    ]
  };
}

export const TEXTURE_PATTERNS = {
  grain: buildGrainPattern(),
  linen: buildLinenPattern(),
  laid: buildLaidPattern()
};
