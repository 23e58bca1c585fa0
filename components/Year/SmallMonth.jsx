import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useDates } from "../../contexts/DateContext";
import { listMonthWeeks } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

const CELL_SIZE = 14;
const VIEW_BOX = `0 0 ${7 * CELL_SIZE} ${6 * CELL_SIZE}`;
const GRID_SHAPE = { aspectRatio: 7 / 6 };
// A day is "empty", "written" without a mood, or named by its mood. They differ in shape too.
const RADII = { empty: 2.4, written: 4.8 };
const MOOD_RADIUS = 5.8;

function buildCircle(columnIndex, rowIndex, radius) {
  const [x, y] = [(columnIndex + 0.5) * CELL_SIZE, (rowIndex + 0.5) * CELL_SIZE];
  const buildArc = (width) => `a${radius} ${radius} 0 1 0 ${width} 0`;
  return `M${x} ${y}m${-radius} 0${buildArc(2 * radius)}${buildArc(-2 * radius)}`;
}

/** One merged path for each kind of day, which keeps a year to about a hundred SVG nodes. */
function buildPathsByKind(weeks, days) {
  const paths = {};
  weeks.forEach((week, rowIndex) => {
    week.forEach((dateKey, columnIndex) => {
      if (!dateKey) return;
      const kind = days.has(dateKey) ? (days.get(dateKey).mood ?? "written") : "empty";
      const circle = buildCircle(columnIndex, rowIndex, RADII[kind] ?? MOOD_RADIUS);
      paths[kind] = (paths[kind] ?? "") + circle;
    });
  });
  return paths;
}

/** A month of the year view, with a dot for each day. `days` comes from summarizeMonth. */
export default function SmallMonth({ monthKey, days, isSelected, isDisabled, onChoose }) {
  const { colors, moodColors } = useAppearance();
  const { firstWeekday, formatMonth, formatMonthAndYear } = useDates();
  const paths = buildPathsByKind(listMonthWeeks(monthKey, firstWeekday), days);
  const paints = {
    empty: { fill: colors.line },
    written: { fill: "none", stroke: colors.inkSoft, strokeWidth: 1.2 }
  };

  return (
    <Touchable
      aria-label={formatMonthAndYear(monthKey)}
      accessibilityHint={`${formatCount(days.size, "day")} written`}
      disabled={isDisabled}
      className={`flex-1 px-1.5 py-0.5 ${isDisabled ? "opacity-40" : ""}`}
      onPress={() => onChoose(monthKey)}
    >
      <AppText
        variant="smallHandwriting"
        color={isSelected ? "accent" : undefined}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {formatMonth(monthKey)}
      </AppText>
      <View aria-hidden className="pointer-events-none" style={GRID_SHAPE}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          {Object.entries(paths).map(([kind, path]) => (
            <Path key={kind} d={path} {...(paints[kind] ?? { fill: moodColors[kind] })} />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}
