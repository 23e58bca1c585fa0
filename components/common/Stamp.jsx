import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { STAMP_FRAME, STAMP_HEIGHT, STAMP_OUTLINE, STAMP_WIDTH } from "../../constants/stampShape";
import { useAppearance } from "../../contexts/AppearanceContext";
import Icon from "./Icon";

/** A perforated postage stamp in the color `tint`, a key of the theme's `tints`. */
export default function Stamp({ icon, tint, width = 48, rotation = 0 }) {
  const { colors, tints } = useAppearance();
  const height = (width * STAMP_HEIGHT) / STAMP_WIDTH;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width, height, transform: [{ rotate: `${rotation}deg` }] }}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${STAMP_WIDTH} ${STAMP_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={STAMP_OUTLINE} fill={tints[tint]} />
        <Path d={STAMP_FRAME} fill="none" stroke={colors.onTint} strokeOpacity={0.35} />
      </Svg>
      <Icon name={icon} size={Math.round(width * 0.54)} color="onTint" />
    </View>
  );
}
