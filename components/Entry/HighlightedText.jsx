import { Text } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import { highlightTerms } from "../../features/search/highlight";
import AppText from "../common/AppText";

/** `text` with each of the folded search `terms` highlighted. */
export default function HighlightedText({ text, terms, ...props }) {
  const { colors, moodColors } = useAppearance();
  const matchStyle = { color: colors.ink, backgroundColor: moodColors.happy };
  return (
    <AppText {...props}>
      {highlightTerms(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        )
      )}
    </AppText>
  );
}
