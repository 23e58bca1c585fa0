import { useIsFocused } from "expo-router";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useLockState } from "../../contexts/useLockState";
import { markLetterRead } from "../../features/letters/letterActions";
import { ignoreError } from "../../utils/async";
import FadeInView from "../common/FadeInView";
import { useIsInView } from "../Paper/useIsInView";
import Envelope from "./Envelope";
import LetterSheet from "./LetterSheet";

/** An unread letter stays in its envelope until the reader can see it open. */
export default function DeliveredLetter({ letter }) {
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  const { isConcealed } = useLockState();
  const [isInView, viewProps] = useIsInView();
  const [wasOpenedHere, setWasOpenedHere] = useState(false);

  const handleOpened = useCallback(() => {
    setWasOpenedHere(true);
    // If this write fails, the letter only appears as new once more.
    markLetterRead(store, letter.id).catch(ignoreError);
  }, [store, letter.id]);

  if (wasOpenedHere) {
    return (
      <FadeInView offsetY={48}>
        <LetterSheet letter={letter} />
      </FadeInView>
    );
  }
  if (letter.readAt) return <LetterSheet letter={letter} />;
  return (
    <View {...viewProps}>
      <Envelope
        letter={letter}
        isOpening={isInView && isFocused && !isConcealed}
        onOpened={handleOpened}
      />
    </View>
  );
}
