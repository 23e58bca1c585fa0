import { ScrollView, View } from "react-native";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import { useDraftField, useEditorSession } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import SelectionRing from "../common/SelectionRing";
import Touchable from "../common/Touchable";
import MoodSeal from "../Mood/MoodSeal";

/** None and the eight seals, in one scrolling row or, with `isWrapped`, in a grid. */
export default function MoodPicker({ isWrapped = false, onSelected }) {
  const { haptics } = useRuntime();
  const session = useEditorSession();
  const selectedMood = useDraftField("mood");

  function selectMood(mood) {
    haptics.playSelection();
    session.updateFields({ mood });
    onSelected?.();
  }

  const options = (
    <View
      role="radiogroup"
      aria-label="Mood"
      className={`flex-row px-4 ${isWrapped ? "flex-wrap gap-y-2" : ""}`}
    >
      {[null, ...MOODS].map((mood) => (
        <Touchable
          key={mood}
          role="radio"
          aria-checked={mood === selectedMood}
          aria-label={MOOD_LABELS[mood] ?? "None"}
          className="items-center px-0.5"
          onPress={() => selectMood(mood)}
        >
          <SelectionRing isSelected={mood === selectedMood}>
            {mood ? (
              <MoodSeal mood={mood} />
            ) : (
              <View className="h-[46px] w-[46px] items-center justify-center rounded-full border border-dashed border-inkSoft">
                <Icon name="slash-forward" size={18} />
              </View>
            )}
          </SelectionRing>
          <AppText
            variant="label"
            className="px-1"
            {...(mood === selectedMood && { face: "semibold", color: "ink" })}
          >
            {MOOD_LABELS[mood] ?? "None"}
          </AppText>
        </Touchable>
      ))}
    </View>
  );

  if (isWrapped) return options;
  return (
    <ScrollView
      horizontal
      className="shrink-0 grow-0"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
    >
      {options}
    </ScrollView>
  );
}
