import { memo } from "react";
import { View } from "react-native";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import AppText from "../common/AppText";
import MoodDot from "../Mood/MoodDot";

/** Hidden from screen readers, which hear the mood in each day's own label. */
function MoodLegend() {
  return (
    <View aria-hidden className="mx-2.5 mt-2 flex-row flex-wrap gap-y-1 border-t border-line pt-3">
      {MOODS.map((mood) => (
        <View key={mood} className="min-w-[25%] flex-row items-center gap-1.5 pr-2.5">
          <MoodDot mood={mood} />
          <AppText variant="label">{MOOD_LABELS[mood]}</AppText>
        </View>
      ))}
    </View>
  );
}

export default memo(MoodLegend);
