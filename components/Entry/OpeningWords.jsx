import { useWindowDimensions, View } from "react-native";
import { useMeasuredSize } from "../../contexts/useMeasuredSize";
import { getOpeningWords } from "../../features/diary/entrySummary";
import AppText from "../common/AppText";

const LINE_HEIGHT_RATIO = 1.55;
const LINE_COUNT_BEFORE_LAYOUT = 4;

/** The start of `text` in italics, in as many whole lines as the parent has room for. */
export default function OpeningWords({ text, fontSize, color, isCentered = false }) {
  const { fontScale } = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize();
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const lineCount = size
    ? Math.floor(size.height / (lineHeight * fontScale))
    : LINE_COUNT_BEFORE_LAYOUT;

  return (
    <View className={`flex-1 ${isCentered ? "justify-center" : ""}`} onLayout={handleLayout}>
      {lineCount > 0 && (
        <AppText
          isDiaryText
          face="italic"
          color={color}
          className={isCentered ? "text-center" : ""}
          numberOfLines={lineCount}
          style={{ fontSize, lineHeight }}
        >
          {getOpeningWords(text)}
        </AppText>
      )}
    </View>
  );
}
