import { useState } from "react";
import { useEditorSession } from "../../contexts/EditorContext";
import { useLineMetrics } from "../../contexts/useLineMetrics";
import { useLockState } from "../../contexts/useLockState";
import DraftTextInput from "./DraftTextInput";

/** The entry's text. It opens focused, with the caret at its end. */
export default function BodyInput({ ref, fillsSheet }) {
  const session = useEditorSession();
  const { fontSize, lineHeight, linePitch, inputShift } = useLineMetrics();
  // A link can open the Editor behind the lock screen, where it must not raise the keyboard.
  const { isLocked } = useLockState();
  const [selection, setSelection] = useState(() => {
    const { length } = session.getFields().body;
    return length > 0 ? { start: length, end: length } : undefined;
  });

  return (
    <DraftTextInput
      ref={ref}
      fieldName="body"
      aria-label="Entry text"
      autoFocus={!isLocked}
      allowFontScaling={false}
      // Controlled only until the first layout, after which the caret is the user's.
      selection={selection}
      onLayout={selection && (() => setSelection(undefined))}
      className={fillsSheet ? "grow" : ""}
      style={{ fontSize, lineHeight, top: inputShift, minHeight: linePitch }}
    />
  );
}
