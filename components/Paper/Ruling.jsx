import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import { createRange } from "../../utils/collections";

// As wide as the widest sheet; the SVG clips the rest.
const PATH_WIDTH = 680;
// From a rule to the middle of the space between two lines, where a dot is not read as a full stop.
const DOT_OFFSET_IN_LINES = 0.25;

/** The positions from 0 up to `length` that are a whole number of `step`s away from `origin`. */
function listPositions({ origin, step, length }) {
  const start = origin % step;
  return createRange(Math.ceil((length - start) / step)).map((index) => start + index * step);
}

function buildPathProps({ ruling, linePitch, ruleOffset, lineCount, columnOffset = 0 }) {
  const height = lineCount * linePitch;
  const buildRows = (origin, step, left = 0) =>
    listPositions({ origin, step, length: height })
      .map((y) => `M${left} ${y}H${PATH_WIDTH}`)
      .join("");

  if (ruling === "lines") return { d: buildRows(ruleOffset, linePitch), strokeOpacity: 0.22 };
  if (ruling === "dots") {
    const dotOffset = ruleOffset + DOT_OFFSET_IN_LINES * linePitch;
    return {
      d: buildRows(dotOffset, linePitch, columnOffset % linePitch),
      strokeDasharray: [0.01, linePitch - 0.01],
      strokeLinecap: "round",
      strokeOpacity: 0.36,
      strokeWidth: 2.2
    };
  }
  const step = linePitch / 2;
  const columns = listPositions({ origin: columnOffset, step, length: PATH_WIDTH })
    .map((x) => `M${x} 0V${height}`)
    .join("");
  return { d: buildRows(ruleOffset, step) + columns, strokeOpacity: 0.12 };
}

/** `lineCount` rows of `ruling` ("lines", "dots" or "grid") as one merged path. */
function Ruling(props) {
  const { colors } = useAppearance();
  return (
    <Svg width="100%" height={props.lineCount * props.linePitch}>
      <Path testID="ruling" fill="none" stroke={colors.inkSoft} {...buildPathProps(props)} />
    </Svg>
  );
}

export default memo(Ruling);
