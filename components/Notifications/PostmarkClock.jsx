import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import { createRange } from "../../utils/collections";
import Stamp from "../common/Stamp";

/** A stroke along a radius. `turnCount` is measured clockwise from twelve o'clock. */
function buildRadialStroke(turnCount, innerRadius, outerRadius) {
  const angle = 2 * Math.PI * turnCount;
  const formatPoint = (radius) =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${formatPoint(innerRadius)}L${formatPoint(outerRadius)}`;
}

const HOUR_MARKS = createRange(12)
  .map((hour) => buildRadialStroke(hour / 12, hour % 3 === 0 ? 25 : 28, 30))
  .join("");
const CANCELLATION_WAVES = [-13, -1, 11].map((y) => `M44 ${y}q6 -5 12 0t12 0t12 0`).join("");

/** A night stamp whose postmark is a clock that shows `time`, an "HH:mm". */
export default function PostmarkClock({ time }) {
  const { colors } = useAppearance();
  const [hour, minute] = time.split(":").map(Number);
  const hourHand = buildRadialStroke((hour + minute / 60) / 12, 0, 14);
  const minuteHand = buildRadialStroke(minute / 60, 0, 21);
  return (
    <View aria-hidden className="flex-row items-center justify-center">
      <Stamp icon="weather-night" tint="lilac" width={56} rotation={-6} />
      <View className="-ml-2.5 mt-3">
        <Svg width={122} height={80} viewBox="-40 -40 122 80" fill="none" strokeLinecap="round">
          <Circle r={38} fill={colors.sheet} stroke={colors.inkSoft} strokeWidth={1.5} />
          <Circle r={34} stroke={colors.inkSoft} strokeWidth={0.6} />
          <Path d={HOUR_MARKS + CANCELLATION_WAVES} stroke={colors.inkSoft} strokeWidth={1.2} />
          <Path d={hourHand + minuteHand} stroke={colors.accent} strokeWidth={2.6} />
        </Svg>
      </View>
    </View>
  );
}
