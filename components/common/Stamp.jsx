import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import Icon from "./Icon";

const HOLE_PITCH = 6;
const HOLE_RADIUS = 1.7;
const COLUMN_COUNT = 8;
const ROW_COUNT = 10;
const WIDTH = COLUMN_COUNT * HOLE_PITCH;
const HEIGHT = ROW_COUNT * HOLE_PITCH;

function buildPerforatedEdge(holeCount, unitX, unitY) {
  const gap = HOLE_PITCH / 2 - HOLE_RADIUS;
  const line = `l${gap * unitX} ${gap * unitY}`;
  const diameter = HOLE_RADIUS * 2;
  const hole = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 0 0 ${diameter * unitX} ${diameter * unitY}`;
  return `${line}${hole}${line}`.repeat(holeCount);
}

const OUTLINE = [
  "M0 0",
  buildPerforatedEdge(COLUMN_COUNT, 1, 0),
  buildPerforatedEdge(ROW_COUNT, 0, 1),
  buildPerforatedEdge(COLUMN_COUNT, -1, 0),
  buildPerforatedEdge(ROW_COUNT, 0, -1),
  "z"
].join("");

/** A perforated postage stamp in the color `tint`, a key of the theme's `tints`. */
export default function Stamp({ icon, tint, mood, width = 48, rotation = 0 }) {
  const { colors, tints, moodColors } = useAppearance();
  const height = (width * HEIGHT) / WIDTH;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width, height, transform: [{ rotate: `${rotation}deg` }] }}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={OUTLINE} fill={moodColors[mood] ?? tints[tint]} />
        <Rect
          x={5.5}
          y={5.5}
          width={WIDTH - 11}
          height={HEIGHT - 11}
          fill="none"
          stroke={colors.onTint}
          strokeOpacity={0.35}
        />
      </Svg>
      <Icon name={icon} size={Math.round(width * 0.54)} color="onTint" />
    </View>
  );
}
