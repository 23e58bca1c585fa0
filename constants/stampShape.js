// A postage stamp, as SVG paths. The screens and the printed book both draw it from here.

const HOLE_PITCH = 6;
const HOLE_RADIUS = 1.7;
const COLUMN_COUNT = 8;
const ROW_COUNT = 10;
const FRAME_INSET = 5.5;

export const STAMP_WIDTH = COLUMN_COUNT * HOLE_PITCH;
export const STAMP_HEIGHT = ROW_COUNT * HOLE_PITCH;

function buildPerforatedEdge(holeCount, unitX, unitY) {
  const gap = HOLE_PITCH / 2 - HOLE_RADIUS;
  const line = `l${gap * unitX} ${gap * unitY}`;
  const diameter = HOLE_RADIUS * 2;
  const hole = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 0 0 ${diameter * unitX} ${diameter * unitY}`;
  return `${line}${hole}${line}`.repeat(holeCount);
}

export const STAMP_OUTLINE = [
  "M0 0",
  buildPerforatedEdge(COLUMN_COUNT, 1, 0),
  buildPerforatedEdge(ROW_COUNT, 0, 1),
  buildPerforatedEdge(COLUMN_COUNT, -1, 0),
  buildPerforatedEdge(ROW_COUNT, 0, -1),
  "z"
].join("");

export const STAMP_FRAME = `M${FRAME_INSET} ${FRAME_INSET}H${STAMP_WIDTH - FRAME_INSET}V${STAMP_HEIGHT - FRAME_INSET}H${FRAME_INSET}z`;
