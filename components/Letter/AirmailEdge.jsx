import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import { createRange } from "../../utils/collections";

const HEIGHT = 6;
const PAIR_WIDTH = 52;
// Enough pairs of stripes for the widest sheet; the SVG clips the rest.
const PAIR_COUNT = 14;

function buildStripes(offset) {
  return createRange(PAIR_COUNT)
    .map((index) => `M${index * PAIR_WIDTH + offset} 0h14l-4 ${HEIGHT}h-14z`)
    .join("");
}

export default function AirmailEdge() {
  const { colors, tints } = useAppearance();
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Path d={buildStripes(0)} fill={colors.accent} fillOpacity={0.8} />
        <Path d={buildStripes(PAIR_WIDTH / 2)} fill={tints.sky} />
      </Svg>
    </View>
  );
}
