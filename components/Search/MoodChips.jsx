import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { splitIntoChunks } from "../../utils/collections";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import MoodSeal from "../Mood/MoodSeal";

export default function MoodChips({ selectedMoods, onChange }) {
  const { isNarrow, moodColumnCount } = useWindowLayout();

  function renderChip(mood) {
    const isSelected = selectedMoods.includes(mood);
    const otherMoods = selectedMoods.filter((selectedMood) => selectedMood !== mood);
    return (
      <Touchable
        key={mood}
        role="checkbox"
        aria-checked={isSelected}
        className={`min-h-11 justify-center px-0.5 ${moodColumnCount === 2 ? "w-1/2" : "grow"}`}
        onPress={() => onChange(isSelected ? otherMoods : [...otherMoods, mood])}
      >
        <View
          className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full border ${isSelected ? "border-accent bg-accentSoft" : "border-line"}`}
        >
          <MoodSeal mood={mood} size={isNarrow ? 18 : 22} />
          <AppText
            variant={isNarrow ? "label" : "secondary"}
            color="ink"
            maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
          >
            {MOOD_LABELS[mood]}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Moods" className="-mx-0.5">
      {splitIntoChunks(MOODS, moodColumnCount).map((moods) => (
        <View key={moods[0]} className="flex-row">
          {moods.map(renderChip)}
        </View>
      ))}
    </View>
  );
}
