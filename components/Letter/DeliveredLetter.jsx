import { useIsFocused } from "expo-router";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useHasOverlay } from "../../contexts/OverlayContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useLockState } from "../../contexts/useLockState";
import { markLetterRead } from "../../features/letters/letterActions";
import FadeInView from "../common/FadeInView";
import Envelope from "./Envelope";
import LetterSheet from "./LetterSheet";
import { useIsFullyVisible } from "./useIsFullyVisible";

/** An unread letter stays in its envelope until the reader can see it open. */
export default function DeliveredLetter({ letter }) {
  const { store, errorReporter } = useRuntime();
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  const { isConcealed, isForeground } = useLockState();
  const isScreenShown = isFocused && isForeground && !isConcealed && !hasOverlay;
  const envelopeRef = useRef(null);
  const isVisible = useIsFullyVisible(envelopeRef, !letter.readAt && isScreenShown);
  const [wasOpenedHere, setWasOpenedHere] = useState(false);

  function handleOpened() {
    setWasOpenedHere(true);
    // If this write fails, the letter only appears as new once more.
    markLetterRead(store, letter.id).catch(errorReporter.createHandler("markLetterRead"));
  }

  if (wasOpenedHere) {
    return (
      <FadeInView offsetY={48}>
        <LetterSheet letter={letter} />
      </FadeInView>
    );
  }
  if (letter.readAt) return <LetterSheet letter={letter} />;
  return (
    <View ref={envelopeRef} collapsable={false}>
      <Envelope letter={letter} isOpening={isVisible} onOpened={handleOpened} />
    </View>
  );
}
