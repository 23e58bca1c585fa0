import { useState } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { useEditorSession } from "../../contexts/EditorContext";
import { useLineMetrics } from "../../contexts/useLineMetrics";
import { useLockState } from "../../contexts/useLockState";
import DraftTextInput from "./DraftTextInput";

/** Android puts the caret at the end itself, and its selection command drops the line height. */
function getInitialSelection({ length }) {
  return length > 0 && Platform.OS !== "android" ? { start: length, end: length } : undefined;
}

/** Android 8 draws an input into a software layer, which stays blank if it outgrows the screen. */
function usesSoftwareLayer() {
  return Platform.OS === "android" && [26, 27].includes(Platform.Version);
}

/** The entry's text. It opens focused, with the caret at its end. */
export default function BodyInput({ ref, fillsSheet }) {
  const session = useEditorSession();
  const { fontSize, lineHeight, linePitch, inputShift } = useLineMetrics();
  // A link can open the Editor behind the lock screen, where it must not raise the keyboard.
  const { isLocked } = useLockState();
  const [selection, setSelection] = useState(() => getInitialSelection(session.getFields().body));
  const { height: windowHeight } = useWindowDimensions();
  const maxHeight = usesSoftwareLayer() ? windowHeight : undefined;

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
      style={{ fontSize, lineHeight, top: inputShift, minHeight: linePitch, maxHeight }}
    />
  );
}
