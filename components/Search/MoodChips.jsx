import { memo } from "react";
import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import MoodSeal from "../Mood/MoodSeal";

function MoodChips({ selectedMoods, onChange }) {
  function renderChip(mood) {
    const isSelected = selectedMoods.includes(mood);
    const otherMoods = selectedMoods.filter((selectedMood) => selectedMood !== mood);
    return (
      <Touchable
        key={mood}
        role="checkbox"
        aria-checked={isSelected}
        className="min-h-11 justify-center"
        onPress={() => onChange(isSelected ? otherMoods : [...otherMoods, mood])}
      >
        <View
          className={`min-h-9 flex-row items-center gap-1.5 rounded-full border pl-1.5 pr-3 ${isSelected ? "border-accent bg-accentSoft" : "border-line"}`}
        >
          <MoodSeal mood={mood} size={24} />
          <AppText variant="secondary" color="ink" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
            {MOOD_LABELS[mood]}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Moods" className="flex-row flex-wrap gap-x-2">
      {MOODS.map(renderChip)}
    </View>
  );
}

export default memo(MoodChips);
