import { useLocalSearchParams } from "expo-router";
import ListScreen from "../../../components/common/ListScreen";
import LetterCard from "../../../components/Letter/LetterCard";
import { useStoreValue } from "../../../contexts/RuntimeContext";
import { useReadableLetters } from "../../../contexts/useLetters";
import { findPenPal, getPenPalStamp } from "../../../features/letters/penPals";
import { formatCount } from "../../../utils/text";

export default function PenPalLettersScreen() {
  const { penPalId } = useLocalSearchParams();
  const penPal = useStoreValue((store) => findPenPal(store, penPalId));
  const letters = useReadableLetters().filter((letter) => letter.penPalId === penPalId);
  const name = penPal?.name ?? letters[0]?.penPalName;

  return (
    <ListScreen
      title={name ? `Letters from ${name}` : "Letters"}
      caption={formatCount(letters.length, "letter")}
      records={letters}
      renderRecord={(letter) => <LetterCard letter={letter} />}
      emptyState={{ ...getPenPalStamp(penPalId), title: "No letters yet." }}
    />
  );
}
