import { useState } from "react";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useEditorState } from "../../contexts/EditorContext";
import { isImportingPhotos } from "../../features/editor/photoActions";
import Button from "../common/Button";

// An ordinary save ends sooner, and a spinner would only flicker.
const SPINNER_DELAY_MS = 400;

export default function SaveButton({ onPress }) {
  const isImporting = useEditorState(isImportingPhotos);
  const [isSlow, setIsSlow] = useState(false);

  async function handlePress() {
    const timerId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    await onPress();
    clearTimeout(timerId);
    setIsSlow(false);
  }

  return (
    <Button
      label="Save"
      isBusy={isSlow}
      disabled={isImporting}
      maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
      onPress={handlePress}
    />
  );
}
