import { Text } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import AppText from "../common/AppText";

/** One line of `segments`, each `{ text, isMatch }`. */
export default function HighlightedText({ segments, ...props }) {
  const { colors, moodColors } = useAppearance();
  const matchStyle = { color: colors.ink, backgroundColor: moodColors.happy };
  return (
    <AppText numberOfLines={1} {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={matchStyle}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </AppText>
  );
}
