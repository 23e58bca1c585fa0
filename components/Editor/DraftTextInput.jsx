import { useDraftField, useEditorSession } from "../../contexts/EditorContext";
import AppTextInput from "../common/AppTextInput";

/**
 * A growing input for one text field of the draft; a keystroke renders nothing else. It must be
 * controlled: on iOS an uncontrolled input that starts empty never grows, and one that starts with
 * text reverts to that text when the system's font scale changes.
 */
export default function DraftTextInput({ fieldName, className = "", ...props }) {
  const session = useEditorSession();
  return (
    <AppTextInput
      value={useDraftField(fieldName)}
      isDiaryText
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      textBreakStrategy="simple"
      importantForAutofill="no"
      className={`p-0 ${className}`}
      onChangeText={(text) => session.updateText(fieldName, text)}
      onFocus={() => session.selectPhoto(null)}
      {...props}
    />
  );
}
