import { useState } from "react";
import { Keyboard, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS } from "../../constants/moods";
import { useDraftField, useEditorState } from "../../contexts/EditorContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";
import Touchable from "../common/Touchable";
import MoodSeal from "../Mood/MoodSeal";
import MoodPicker from "./MoodPicker";

/** The one-line form of the tools, shown above the keyboard. */
export default function EditorToolbar({ photoSources: { addPhotos, hasCamera } }) {
  const mood = useDraftField("mood");
  const isStored = useEditorState((state) => state.storedDraft === state.draft);
  const [isChoosingMood, setIsChoosingMood] = useState(false);

  if (isChoosingMood) return <MoodPicker onSelected={() => setIsChoosingMood(false)} />;
  return (
    <View role="toolbar" className="flex-row items-center px-3.5 py-1">
      <Touchable
        aria-label={`Mood: ${MOOD_LABELS[mood] ?? "None"}`}
        className="h-11 w-11 items-center justify-center"
        onPress={() => setIsChoosingMood(true)}
      >
        {mood ? <MoodSeal mood={mood} size={30} /> : <Icon name="emoticon-outline" />}
      </Touchable>
      <IconAction icon="image-outline" label="Photo library" onPress={() => addPhotos("library")} />
      {hasCamera && (
        <IconAction icon="camera-outline" label="Camera" onPress={() => addPhotos("camera")} />
      )}
      <AppText
        variant="label"
        face="italic"
        className="flex-1 px-2 text-right"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
      >
        {isStored && "Draft saved"}
      </AppText>
      <IconAction icon="keyboard-close" label="Hide keyboard" onPress={() => Keyboard.dismiss()} />
    </View>
  );
}
