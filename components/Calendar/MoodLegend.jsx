import { View } from "react-native";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { createRange } from "../../utils/collections";
import AppText from "../common/AppText";
import MoodDot from "../Mood/MoodDot";

function renderMood(mood) {
  return (
    <View key={mood} className="flex-row items-center gap-1">
      <MoodDot mood={mood} />
      <AppText variant="label">{MOOD_LABELS[mood]}</AppText>
    </View>
  );
}

/** Hidden from screen readers, which hear the mood in each day's own label. */
export default function MoodLegend() {
  const { moodColumnCount } = useWindowLayout();
  return (
    <View aria-hidden className="mx-2 mt-2 flex-row gap-1 border-t border-line pt-3">
      {createRange(moodColumnCount).map((columnIndex) => (
        <View key={columnIndex} className="grow gap-1">
          {MOODS.filter((_mood, index) => index % moodColumnCount === columnIndex).map(renderMood)}
        </View>
      ))}
    </View>
  );
}
