import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "../../constants/layout";
import { SHADOWS } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";
import Touchable from "./Touchable";

const THUMB_TRAVEL = 20;
const THUMB_STYLE = { width: 22, height: 22, borderRadius: 11, boxShadow: SHADOWS.sheet };

/** A row that is one switch: `children`, then the track. */
export default function SwitchRow({ label, value, onChange, className = "", children }) {
  const { colors, isDark } = useAppearance();
  const thumbColor = isDark && !value ? colors.inkSoft : colors.onAccent;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }
    ]
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className={`flex-row items-center gap-3 ${className}`}
      onPress={() => onChange(!value)}
    >
      {children}
      <View className={`h-7 w-12 rounded-full p-[3px] ${value ? "bg-accent" : "bg-line"}`}>
        <Animated.View style={[THUMB_STYLE, { backgroundColor: thumbColor }, thumbPosition]} />
      </View>
    </Touchable>
  );
}
