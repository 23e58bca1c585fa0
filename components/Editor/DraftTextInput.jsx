import { useState } from "react";
import { useEditorSession } from "../../contexts/EditorContext";
import AppTextInput from "../common/AppTextInput";

/**
 * A growing input for one text field of the draft. It is uncontrolled: React never writes its
 * text, so a keystroke renders nothing and an input method's composition is never interrupted.
 */
export default function DraftTextInput({ fieldName, className = "", ...props }) {
  const session = useEditorSession();
  const [mount, setMount] = useState(() => ({ key: 0, text: session.getFields()[fieldName] }));

  function handleChangeText(text) {
    const isAccepted = session.updateText(fieldName, text);
    // Mounting the input again is the only way to revert an uncontrolled one.
    if (!isAccepted) setMount({ key: mount.key + 1, text: session.getFields()[fieldName] });
  }

  return (
    <AppTextInput
      key={mount.key}
      defaultValue={mount.text}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      importantForAutofill="no"
      className={`p-0 ${className}`}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
