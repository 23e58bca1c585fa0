import Svg, { Path } from "react-native-svg";
import { SEAL_FACES, SEAL_OUTLINE, SEAL_RING, SEAL_VIEW_BOX } from "../../constants/sealShape";
import { FIXED_COLORS } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";

// In a smaller seal the ring is too faint to see.
const MIN_SIZE_WITH_RING = 40;

/** A decorative wax seal: the caller names the mood. `hasRim` sets it off from its own color. */
export default function MoodSeal({ mood, size = 46, hasRim = false }) {
  const { colors, moodColors } = useAppearance();
  const face = SEAL_FACES[mood];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={SEAL_VIEW_BOX}>
      <Path
        d={SEAL_OUTLINE}
        fill={moodColors[mood]}
        stroke={hasRim ? colors.sheet : "none"}
        strokeWidth={1.6}
      />
      {size >= MIN_SIZE_WITH_RING && (
        <Path d={SEAL_RING} fill="none" stroke={FIXED_COLORS.shade} strokeOpacity={0.09} />
      )}
      <Path
        d={face.stroke}
        fill="none"
        stroke={colors.onTint}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      {face.fill && <Path d={face.fill} fill={colors.onTint} />}
    </Svg>
  );
}
