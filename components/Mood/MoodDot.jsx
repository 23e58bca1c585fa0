import { View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";

const OUTLINE_ALPHA = "33";

export default function MoodDot({ mood }) {
  const { colors, moodColors } = useAppearance();
  return (
    <View
      className="h-2.5 w-2.5 rounded-full border"
      style={{ backgroundColor: moodColors[mood], borderColor: colors.ink + OUTLINE_ALPHA }}
    />
  );
}
