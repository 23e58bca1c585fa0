import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import { createRange } from "../../utils/collections";

// At least as wide as the widest text column; the SVG clips the rest.
const PATH_WIDTH = 660;

const STROKES = {
  lines: { strokeWidth: 1, strokeOpacity: 0.26 },
  grid: { strokeWidth: 1, strokeOpacity: 0.22 },
  dots: { strokeWidth: 2.2, strokeOpacity: 0.48, strokeLinecap: "round" }
};

function buildRulingPath({ ruling, linePitch, ruleOffset, lineCount }) {
  const rowPositions = createRange(lineCount).map((index) => index * linePitch + ruleOffset);
  const columnPitch = ruling === "dots" ? linePitch / 2 : linePitch;
  const columnPositions = createRange(Math.ceil(PATH_WIDTH / columnPitch)).map(
    (index) => (index + 0.5) * columnPitch
  );
  if (ruling === "dots") {
    return rowPositions.flatMap((y) => columnPositions.map((x) => `M${x} ${y}h0.01`)).join("");
  }
  const rows = rowPositions.map((y) => `M0 ${y}H${PATH_WIDTH}`);
  const columns = columnPositions.map((x) => `M${x} 0V${lineCount * linePitch}`);
  return (ruling === "grid" ? [...rows, ...columns] : rows).join("");
}

/** `lineCount` rows of `ruling` ("lines", "dots" or "grid") as one merged path. */
function Ruling(props) {
  const { colors } = useAppearance();
  return (
    <Svg width="100%" height={props.lineCount * props.linePitch}>
      <Path
        testID="ruling"
        d={buildRulingPath(props)}
        fill="none"
        stroke={colors.inkSoft}
        {...STROKES[props.ruling]}
      />
    </Svg>
  );
}

export default memo(Ruling);
