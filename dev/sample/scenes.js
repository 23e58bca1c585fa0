import { createSeededRandom } from "../../utils/random";

// Each scene is drawn on a 1600 × 1200 plane: a sky, a sun, and layers from far to near.
const WIDTH = 1600;
const HEIGHT = 1200;

// The part of the plane that a scene's picture shows.
const LANDSCAPE = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
const PORTRAIT = { x: 350, y: 0, width: 900, height: HEIGHT };

const SCENES = {
  dusk: { sky: ["#F3C9A0", "#DF8C80"], sun: "#FFF0CE", layers: ["#A96F7A", "#6F4D68", "#40324E"] },
  dunes: { sky: ["#EFE3C8", "#F4EBD8"], sun: "#E8A85C", layers: ["#CDB178", "#A68A55", "#6B6138"] },
  hills: {
    crop: PORTRAIT,
    sky: ["#D3E0DC", "#F2E9D4"],
    sun: "#FFFFFF",
    layers: ["#9DB3A5", "#688878", "#3A584E"]
  },
  dawn: { sky: ["#3F4C6B", "#DE9A85"], sun: "#F8E3B2", layers: ["#4D5878", "#333E5C", "#1F2740"] },
  forest: {
    sky: ["#E5E3CF", "#F3D9B1"],
    sun: "#FBF4E0",
    layers: ["#B4B894", "#76896C", "#3C5245"],
    drawDetail: drawPines
  },
  night: {
    crop: PORTRAIT,
    sky: ["#1D2440", "#59567F"],
    sun: "#F1EBD3",
    layers: ["#434670", "#2D3157", "#181C36"],
    drawDetail: drawPines
  },
  sea: {
    sky: ["#BFD8E4", "#FBE3C8"],
    sun: "#FFF6DD",
    layers: ["#8FB6C4", "#5C91A8", "#35647F"],
    amplitude: 12,
    drawDetail: drawSailboat
  },
  town: {
    sky: ["#8D86B0", "#F4C2A1"],
    sun: "#FFEBC8",
    layers: ["#B58B94", "#7C6079", "#453A52"],
    amplitude: 24,
    drawDetail: drawHouses
  }
};

export const SCENE_NAMES = Object.keys(SCENES);

function fillPolygon(context, points) {
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.fill();
}

function drawPines(context, { getGroundY, getRandom, scale }) {
  for (let x = 30; x < WIDTH; x += (25 + getRandom() * 130) * scale) {
    const height = (70 + getRandom() * 50) * scale;
    const baseY = getGroundY(x) + 14;
    for (const tier of [0, 0.28, 0.52]) {
      const y = baseY - height * tier;
      const halfWidth = height * (0.27 - tier * 0.22);
      fillPolygon(context, [
        [x - halfWidth, y],
        [x, y - height / 2],
        [x + halfWidth, y]
      ]);
    }
  }
}

function drawHouses(context, { getGroundY, getRandom, scale, color }) {
  for (let x = 0; x < WIDTH; x += (78 + getRandom() * 70) * scale) {
    const width = 70 * scale;
    const eaveY = getGroundY(x) - (40 + getRandom() * 44) * scale;
    context.fillStyle = color;
    context.fillRect(x, eaveY - 1, width, HEIGHT);
    fillPolygon(context, [
      [x - 6, eaveY],
      [x + width / 2, eaveY - width / 2],
      [x + width + 6, eaveY]
    ]);
    context.fillStyle = "#FBD98E";
    if (getRandom() > 0.4)
      context.fillRect(x + width * 0.3, eaveY + width * 0.2, width / 6, width / 4);
  }
}

function drawSailboat(context, { getGroundY, getRandom, scale }) {
  const x = 400 + getRandom() * 800;
  const y = getGroundY(x) - 14 * scale;
  const size = 44 * scale;
  fillPolygon(context, [
    [x - size, y],
    [x + size, y],
    [x, y + size]
  ]);
  context.fillStyle = "#FFFCF5";
  fillPolygon(context, [
    [x + 3, y - 5],
    [x + 3, y - size * 2.2],
    [x + size, y - 5]
  ]);
  fillPolygon(context, [
    [x - 3, y - 5],
    [x - 3, y - size * 1.7],
    [x - size * 0.8, y - 5]
  ]);
}

function drawSky(context, scene, getRandom) {
  const gradient = context.createLinearGradient(0, 0, 0, HEIGHT * 0.6);
  scene.sky.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = scene.sun;
  context.beginPath();
  context.arc(500 + getRandom() * 600, 340 + getRandom() * 160, 95, 0, 2 * Math.PI);
  context.fill();
}

export function getSceneCrop(sceneName) {
  return SCENES[sceneName].crop ?? LANDSCAPE;
}

/** Resolves to the JPEG bytes of a picture whose long edge is `longEdge` pixels. */
export async function renderScene(sceneName, longEdge) {
  const crop = getSceneCrop(sceneName);
  const scene = SCENES[sceneName];
  const getRandom = createSeededRandom(SCENE_NAMES.indexOf(sceneName) * 977 + 31);
  const scale = longEdge / Math.max(crop.width, crop.height);
  const canvas = new OffscreenCanvas(crop.width * scale, crop.height * scale);
  const context = canvas.getContext("2d");
  context.scale(scale, scale);
  context.translate(-crop.x, -crop.y);
  drawSky(context, scene, getRandom);

  scene.layers.forEach((color, depth) => {
    const phase = getRandom() * 2 * Math.PI;
    const getGroundY = (x) =>
      640 +
      depth * 170 +
      (scene.amplitude ?? 52) * (Math.sin(x / 210 + phase) + 0.4 * Math.sin(x / 95 + phase * 3));
    const ridge = Array.from({ length: WIDTH / 8 + 1 }, (_value, step) => [
      step * 8,
      getGroundY(step * 8)
    ]);
    context.fillStyle = color;
    fillPolygon(context, [...ridge, [WIDTH, HEIGHT], [0, HEIGHT]]);
    scene.drawDetail?.(context, { getGroundY, getRandom, color, scale: 0.8 + depth * 0.45 });
  });

  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}
