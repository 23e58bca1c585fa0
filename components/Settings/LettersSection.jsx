import { router } from "expo-router";
import { useRuntime, useSetting } from "../../contexts/RuntimeContext";
import { useAreLettersSupported, useWritingPenPal } from "../../contexts/useLetters";
import { setLettersEnabled } from "../../features/letters/letterActions";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import SettingsRow from "./SettingsRow";
import SettingsSection from "./SettingsSection";

export default function LettersSection() {
  const handleWriteError = useWriteErrorHandler("setLettersEnabled");
  const { store } = useRuntime();
  const isSupported = useAreLettersSupported();
  const isEnabled = useSetting("lettersEnabled");
  const activePenPal = useWritingPenPal();

  return (
    <SettingsSection title="Letters">
      {isSupported && (
        <SettingsRow
          icon="email-outline"
          label="Letters"
          isOn={isEnabled}
          onToggle={(value) => setLettersEnabled(store, value).catch(handleWriteError)}
        />
      )}
      <SettingsRow
        icon="feather"
        label="Pen pals"
        detail={isSupported && isEnabled && activePenPal.name}
        onPress={() => router.navigate("/pals")}
      />
    </SettingsSection>
  );
}
