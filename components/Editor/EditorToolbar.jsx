import { useState } from "react";
import { Keyboard, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS } from "../../constants/moods";
import { useDraftField, useEditorState } from "../../contexts/EditorContext";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";
import Touchable from "../common/Touchable";
import MoodSeal from "../Mood/MoodSeal";
import MoodPicker from "./MoodPicker";
import { describePhotoProgress } from "./photoProgress";

function describeDraftStatus(state) {
  const photoCount = state.draft.fields.photos.length;
  const parts = [
    photoCount > 0 && formatCount(photoCount, "photo"),
    state.storedDraft === state.draft && "Draft saved"
  ];
  return describePhotoProgress(state) ?? parts.filter(Boolean).join(" · ");
}

/** The one-line form of the tools, shown above the keyboard. */
export default function EditorToolbar({ photoSources }) {
  const mood = useDraftField("mood");
  const statusText = useEditorState(describeDraftStatus);
  const [isChoosingMood, setIsChoosingMood] = useState(false);

  function addPhotos(source) {
    // Without the keyboard, the strip shows the photos as they are added.
    Keyboard.dismiss();
    photoSources.addPhotos(source);
  }

  if (isChoosingMood) {
    return (
      <View className="py-1.5">
        <MoodPicker onSelected={() => setIsChoosingMood(false)} />
      </View>
    );
  }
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
      {photoSources.hasCamera && (
        <IconAction icon="camera-outline" label="Camera" onPress={() => addPhotos("camera")} />
      )}
      <AppText
        variant="label"
        face="italic"
        className="flex-1 px-2 text-right"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
      >
        {statusText}
      </AppText>
      <IconAction icon="keyboard-close" label="Hide keyboard" onPress={() => Keyboard.dismiss()} />
    </View>
  );
}
