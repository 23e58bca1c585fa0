import { router } from "expo-router";
import { useIsStoreComplete } from "../../contexts/RuntimeContext";
import {
  useAreLettersSupported,
  usePenPals,
  useReadableLetters,
  useWritingPenPal
} from "../../contexts/useLetters";
import { getPenPalStamp, listSenders } from "../../features/letters/penPals";
import { formatCount } from "../../utils/text";
import SettingsRow from "../common/SettingsRow";
import SettingsSection from "../common/SettingsSection";

/** The Memory of each pal who has one, and the letters of each who has written, deleted or not. */
export default function SenderSections() {
  const isSupported = useAreLettersSupported();
  const isComplete = useIsStoreComplete();
  const activeId = useWritingPenPal().id;
  const penPals = usePenPals();
  const senders = listSenders(useReadableLetters(), penPals);
  const hasMemory = ({ id }) => id === activeId || senders.some(({ penPalId }) => penPalId === id);

  return (
    <>
      {isSupported && (
        <SettingsSection title="Memory">
          <SettingsRow
            icon="card-account-details-outline"
            label="What your pal should know"
            onPress={() => router.navigate("/pals/about-me")}
          />
          {penPals.filter(hasMemory).map(({ id, name }) => (
            <SettingsRow
              key={id}
              icon="thought-bubble-outline"
              label={`What ${name} remembers`}
              onPress={() => router.navigate(`/pals/memory?penPalId=${id}`)}
            />
          ))}
        </SettingsSection>
      )}
      {senders.length > 0 && (
        <SettingsSection title="Letters to reread">
          {senders.map(({ penPalId, name, letterCount }) => (
            <SettingsRow
              key={penPalId}
              icon={getPenPalStamp(penPalId).icon}
              label={name}
              detail={isComplete && formatCount(letterCount, "letter")}
              onPress={() => router.navigate(`/pals/${penPalId}`)}
            />
          ))}
        </SettingsSection>
      )}
    </>
  );
}
