import { View } from "react-native";
import { useDraftField, useEditorState } from "../../contexts/EditorContext";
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
      <DraftTextInput
        fieldName="title"
        aria-label="Title"
        placeholder="Title, if you like"
        face={isEmpty ? "italic" : "semibold"}
        // The padding makes a 44-point target, and the margin takes it out of the layout again.
        className="-my-[5px] flex-1"
        style={{
          fontSize: isEmpty ? fontSize * PLACEHOLDER_SCALE : fontSize,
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
