import { View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";

const OUTLINE_ALPHA = "33";
const SIZE = 10;

/** With `lineHeight`, the dot is centered on a first line of text that tall. */
export default function MoodDot({ mood, lineHeight = SIZE }) {
  const { colors, moodColors } = useAppearance();
  return (
    <View
      className="rounded-full border"
      style={{
        width: SIZE,
        height: SIZE,
        marginTop: (lineHeight - SIZE) / 2,
        backgroundColor: moodColors[mood],
        borderColor: colors.ink + OUTLINE_ALPHA
      }}
    />
  );
}
