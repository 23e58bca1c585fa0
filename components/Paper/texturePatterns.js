import { createRange } from "../../utils/collections";
import { createSeededRandom } from "../../utils/random";

// A texture is a list of layers: merged paths that are stroked on one repeating square.

export const TEXTURE_SIZE = 160;

function buildGrainLayers() {
  const getRandom = createSeededRandom(7);
  const getCoordinate = () => (6 + getRandom() * (TEXTURE_SIZE - 12)).toFixed(1);
  const getOffset = (range) => ((getRandom() - 0.5) * range).toFixed(1);
  const buildFleck = () => `M${getCoordinate()} ${getCoordinate()}l${getOffset(1)} 0.2`;
  const buildFiber = () =>
    `M${getCoordinate()} ${getCoordinate()}q${getOffset(6)} ${getOffset(6)} ${getOffset(12)} ${getOffset(12)}`;
  const path = [...createRange(70).map(buildFleck), ...createRange(22).map(buildFiber)].join("");
  return [{ path, strokeWidth: 0.8, opacity: 0.12 }];
}

function buildLinenLayers() {
  const threadCount = 50;
  const getRandom = createSeededRandom(11);
  const positions = createRange(threadCount).map((index) =>
    (((index + 0.5) * TEXTURE_SIZE) / threadCount).toFixed(1)
  );
  const getStart = () => Math.round(getRandom() * (TEXTURE_SIZE - 12));
  const getLength = () => Math.round(6 + getRandom() * 18);
  const threads = positions.map(
    (position) => `M0 ${position}h${TEXTURE_SIZE}M${position} 0v${TEXTURE_SIZE}`
  );
  const slubs = [...positions, ...positions].map(
    (position) =>
      `M${getStart()} ${position}h${getLength()}M${position} ${getStart()}v${getLength()}`
  );
  return [
    { path: threads.join(""), strokeWidth: 1, opacity: 0.08 },
    { path: slubs.join(""), strokeWidth: 1, opacity: 0.07 }
  ];
}

// Without the vertical chain lines of real laid paper, which would run through the words.
function buildLaidLayers() {
  const lines = createRange(TEXTURE_SIZE / 4).map(
    (index) => `M0 ${index * 4 + 1.5}h${TEXTURE_SIZE}`
  );
  return [{ path: lines.join(""), strokeWidth: 1, opacity: 0.06 }];
}

const GRAIN_LAYERS = buildGrainLayers();

export const TEXTURE_LAYERS = {
  grain: GRAIN_LAYERS,
  linen: [...GRAIN_LAYERS, ...buildLinenLayers()],
  laid: [...GRAIN_LAYERS, ...buildLaidLayers()]
};
