import { ActivityIndicator, View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useWritingPenPal } from "../../contexts/useLetters";
import { retryLetter } from "../../features/letters/letterActions";
import { hasExhaustedAttempts } from "../../features/letters/letterState";
import { getPenPalStamp } from "../../features/letters/penPals";
import Button from "../common/Button";
import StampedText from "../common/StampedText";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import { useDueTimeText } from "./useDueTimeText";

function describeLetter(letter, penPalName, arrival) {
  if (letter.state === "generating") {
    return { title: `${penPalName} is writing`, message: "It will be here in a moment." };
  }
  if (hasExhaustedAttempts(letter)) {
    return {
      title: "This letter couldn't be written",
      message: "You wrote nothing wrong. Your page matters, and it is safe here."
    };
  }
  const arrivalText = arrival ? `${arrival.day} at ${arrival.time}` : "soon";
  const message =
    letter.state === "failed"
      ? "It is taking longer than usual."
      : `From ${penPalName}, ${arrivalText}`;
  return { title: "A letter is on its way", message };
}

/** A letter that is pending, being written or failed. */
export default function WaitingLetter({ letter }) {
  const handleWriteError = useWriteErrorHandler("retryLetter");
  const { store } = useRuntime();
  const { colors } = useAppearance();
  const penPal = useWritingPenPal(letter);
  const arrival = useDueTimeText(letter);
  return (
    <View className="gap-3 rounded-sheet border border-dashed border-inkSoft px-5 py-4">
      <View className="flex-row items-center gap-3">
        <StampedText
          stamp={getPenPalStamp(penPal.id)}
          {...describeLetter(letter, penPal.name, arrival)}
        />
        {letter.state === "generating" && <ActivityIndicator aria-hidden color={colors.accent} />}
      </View>
      {letter.state === "failed" && (
        <Button
          label="Try again"
          variant="secondary"
          onPress={() => retryLetter(store, letter.id).catch(handleWriteError)}
        />
      )}
    </View>
  );
}
