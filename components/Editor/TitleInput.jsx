import { View } from "react-native";
import { useDraftField, useEditorState } from "../../contexts/EditorContext";
import AppText from "../common/AppText";
import MoodSeal from "../Mood/MoodSeal";
import { SEAL_COLUMN_WIDTH, useTitleStyle } from "../Page/useTitleStyle";
import DraftTextInput from "./DraftTextInput";

const PLACEHOLDER_SCALE = 0.78;

/** The title, beside the chosen mood's seal as it will be in Detail. */
export default function TitleInput({ onSubmit }) {
  const { fontSize, lineHeight } = useTitleStyle();
  const mood = useDraftField("mood");
  const isEmpty = useEditorState((state) => state.draft.fields.title === "");
  return (
    <View className="flex-row">
      {/* A placeholder takes the input's font, which iOS does not restyle during a composition. */}
      {isEmpty && (
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <AppText
            isDiaryText
            face="italic"
            color="inkSoft"
            numberOfLines={1}
            style={{ fontSize: fontSize * PLACEHOLDER_SCALE, lineHeight }}
          >
            Title, if you like
          </AppText>
        </View>
      )}
      <DraftTextInput
        fieldName="title"
        aria-label="Title"
        face="semibold"
        // The padding makes a 44-point target, and the margin takes it out of the layout again.
        className="-my-[5px] flex-1"
        style={{
          fontSize,
          lineHeight,
          minHeight: lineHeight + 10,
          paddingVertical: 5
        }}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      {mood && (
        <View className="-mt-2 items-end" style={{ width: SEAL_COLUMN_WIDTH }}>
          <MoodSeal mood={mood} size={40} />
        </View>
      )}
    </View>
  );
}
