import { useLetter } from "../../contexts/useLetters";
import { isDelivered } from "../../features/letters/letterState";
import DeliveredLetter from "./DeliveredLetter";
import WaitingLetter from "./WaitingLetter";

export default function EntryLetter({ entryId }) {
  const letter = useLetter(entryId);
  if (!letter) return null;
  return isDelivered(letter) ? (
    <DeliveredLetter letter={letter} />
  ) : (
    <WaitingLetter letter={letter} />
  );
}
