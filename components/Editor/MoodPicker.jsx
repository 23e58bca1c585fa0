import { ScrollView, useWindowDimensions, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import { useDraftField, useEditorSession } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import MoodSeal from "../Mood/MoodSeal";

const MIN_TARGET_SIZE = 44;
const MAX_ROW_PADDING = 14;
// Cuts a seal at the edge of a 320-point window, which shows that the row scrolls.
const SCROLLING_ROW_PADDING = 26;

function MoodOption({ mood, isSelected, isGridCell, onPress }) {
  const { isTablet } = useWindowLayout();
  const sealSize = isTablet ? 46 : 38;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={MOOD_LABELS[mood]}
      className={`items-center pb-6 pt-1 ${isGridCell ? "mb-2 w-1/4" : "min-w-11 flex-1"}`}
      onPress={onPress}
    >
      <MoodSeal mood={mood} size={sealSize} />
      {isSelected && (
        <View
          className="absolute top-0 rounded-full border-2 border-accent"
          style={{ width: sealSize + 8, height: sealSize + 8 }}
        />
      )}
      {(isSelected || isTablet) && (
        <AppText
          variant="label"
          className="pointer-events-none absolute bottom-0 w-[72px] text-center"
          maxFontSizeMultiplier={1.15}
          {...(isSelected && { face: "semibold", color: "ink" })}
        >
          {MOOD_LABELS[mood]}
        </AppText>
      )}
    </Touchable>
  );
}

/** The eight seals and then None, in one row or, with `isGrid`, in two. */
export default function MoodPicker({ isGrid = false, onSelected }) {
  const { haptics } = useRuntime();
  const session = useEditorSession();
  const selectedMood = useDraftField("mood");
  const spareWidth = useWindowDimensions().width - MOODS.length * MIN_TARGET_SIZE;
  const isScrollable = spareWidth < 0;
  const rowPadding = isScrollable
    ? SCROLLING_ROW_PADDING
    : Math.min(MAX_ROW_PADDING, spareWidth / 2);

  function selectMood(mood) {
    haptics.playSelection();
    session.updateFields({ mood });
    onSelected?.();
  }

  const seals = (
    <View
      className={`flex-row ${isGrid ? "flex-wrap" : ""}`}
      style={{ paddingHorizontal: rowPadding }}
    >
      {MOODS.map((mood) => (
        <MoodOption
          key={mood}
          mood={mood}
          isSelected={mood === selectedMood}
          isGridCell={isGrid}
          onPress={() => selectMood(mood)}
        />
      ))}
    </View>
  );

  return (
    <View role="radiogroup" aria-label="Mood">
      <AppText
        variant="handwriting"
        className="min-h-11 pl-5 pt-2.5"
        maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
      >
        How did it feel?
      </AppText>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
        >
          {seals}
        </ScrollView>
      ) : (
        seals
      )}
      <Touchable
        role="radio"
        aria-checked={selectedMood === null}
        className="absolute right-0 top-0 h-11 justify-center px-5 pt-1"
        onPress={() => selectMood(null)}
      >
        <AppText variant="secondary" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          None
        </AppText>
      </Touchable>
    </View>
  );
}
