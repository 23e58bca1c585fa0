import { router } from "expo-router";
import { useState } from "react";
import { useRuntime, useSetting } from "../../contexts/RuntimeContext";
import { useAreLettersSupported, useWritingPenPal } from "../../contexts/useLetters";
import { setLettersEnabled } from "../../features/letters/letterActions";
import { formatCount } from "../../utils/text";
import Dialog from "../common/Dialog";
import SettingsRow from "../common/SettingsRow";
import SettingsSection from "../common/SettingsSection";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

export default function LettersSection() {
  const handleWriteError = useWriteErrorHandler("setLettersEnabled");
  const { store, letterDelivery } = useRuntime();
  const isSupported = useAreLettersSupported();
  const isEnabled = useSetting("lettersEnabled");
  const activePenPal = useWritingPenPal();
  const [cancelCount, setCancelCount] = useState(0);

  async function toggleLetters(isOn) {
    await store.loadAllRecords();
    const waitingCount = isOn ? 0 : letterDelivery.listWaitingLetters().length;
    if (waitingCount > 0) setCancelCount(waitingCount);
    else await setLettersEnabled(store, isOn);
  }

  return (
    <SettingsSection title="Letters">
      {isSupported && (
        <SettingsRow
          icon="email-outline"
          label="Letters"
          isOn={isEnabled}
          onToggle={(isOn) => toggleLetters(isOn).catch(handleWriteError)}
        />
      )}
      <SettingsRow
        icon="feather"
        label="Pen pals"
        detail={isSupported && isEnabled && activePenPal.name}
        onPress={() => router.navigate("/pals")}
      />
      <SettingsRow
        icon="lifebuoy"
        label="Someone to talk to"
        onPress={() => router.navigate("/support")}
      />
      {cancelCount > 0 && (
        <Dialog
          title="Switch letters off?"
          message={`This cancels ${formatCount(cancelCount, "letter")} still on the way. Those you have received stay.`}
          cancelLabel="Keep them on"
          confirmLabel="Switch off"
          onConfirm={() => setLettersEnabled(store, false).catch(handleWriteError)}
          onClose={() => setCancelCount(0)}
        />
      )}
    </SettingsSection>
  );
}
