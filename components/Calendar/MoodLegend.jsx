import { memo } from "react";
import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import AppText from "../common/AppText";
import MoodDot from "../Mood/MoodDot";

/** Hidden from screen readers, which hear the mood in each day's own label. */
function MoodLegend() {
  const { fontScale, isNarrow } = useWindowLayout();
  const fitsFourColumns = fontScale <= (isNarrow ? 1 : FIXED_CELL_FONT_SCALE);
  const widthClass = fitsFourColumns ? "w-1/4" : "w-1/2";
  return (
    <View aria-hidden className="mx-2.5 mt-2 flex-row flex-wrap gap-y-1 border-t border-line pt-3">
      {MOODS.map((mood) => (
        <View key={mood} className={`flex-row items-center gap-1 ${widthClass}`}>
          <MoodDot mood={mood} />
          <AppText variant="label">{MOOD_LABELS[mood]}</AppText>
        </View>
      ))}
    </View>
  );
}

export default memo(MoodLegend);
