import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { FIXED_COLORS } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";
import { createRange } from "../../utils/collections";

const LOBE_COUNT = 10;
const POINT_COUNT = LOBE_COUNT * 10;

// All paths use a 48 × 48 view box.
const OUTLINE = `M${createRange(POINT_COUNT)
  .map((index) => {
    const angle = (index / POINT_COUNT) * 2 * Math.PI;
    const radius = 21.8 + 1.1 * Math.cos(LOBE_COUNT * angle) + 0.35 * Math.sin(3 * angle);
    const x = 24 + radius * Math.sin(angle);
    const y = 24 - radius * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  })
  .join("L")}z`;

const OPEN_EYES = "M18 19.5v1.6M30 19.5v1.6";
const HEART = "c-4.6-2.8-3.6-6-1.6-6q1.1 0 1.6 1.2q0.5-1.2 1.6-1.2c2 0 3 3.2-1.6 6z";

const FACES = {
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

/** A decorative wax seal: the caller names the mood. `hasRim` sets it off from its own color. */
export default function MoodSeal({ mood, size = 46, hasRim = false }) {
  const { colors, moodColors } = useAppearance();
  const face = FACES[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={OUTLINE}
          fill={moodColors[mood]}
          stroke={hasRim ? colors.sheet : "none"}
          strokeWidth={1.6}
        />
        <Circle
          cx={24}
          cy={24}
          r={17.6}
          fill="none"
          stroke={FIXED_COLORS.shade}
          strokeOpacity={0.09}
        />
        <Path
          d={face.stroke}
          fill="none"
          stroke={colors.onTint}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
        {face.fill && <Path d={face.fill} fill={colors.onTint} />}
      </Svg>
    </View>
  );
}
