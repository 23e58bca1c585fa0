import { router } from "expo-router";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useReadableLetters } from "../../contexts/useLetters";
import { findPenPal, getPenPalStamp } from "../../features/letters/penPals";
import { formatCount } from "../../utils/text";
import SettingsRow from "../Settings/SettingsRow";
import SettingsSection from "../Settings/SettingsSection";

/** A row for each pal who has written, including deleted ones. */
export default function LetterArchiveSection() {
  const { store } = useRuntime();
  const senders = new Map();
  for (const { penPalId, penPalName } of useReadableLetters()) {
    const letterCount = (senders.get(penPalId)?.letterCount ?? 0) + 1;
    senders.set(penPalId, { penPalId, penPalName, letterCount });
  }
  if (senders.size === 0) return null;

  return (
    <SettingsSection title="Letters to reread">
      {[...senders.values()]
        .sort((left, right) => right.letterCount - left.letterCount)
        .map(({ penPalId, penPalName, letterCount }) => (
          <SettingsRow
            key={penPalId}
            icon={getPenPalStamp(penPalId).icon}
            label={findPenPal(store, penPalId)?.name ?? penPalName}
            detail={formatCount(letterCount, "letter")}
            onPress={() => router.navigate(`/pals/${penPalId}`)}
          />
        ))}
    </SettingsSection>
  );
}
