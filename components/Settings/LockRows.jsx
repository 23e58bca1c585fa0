import { router } from "expo-router";
import { useSetting } from "../../contexts/RuntimeContext";
import SettingsRow from "../common/SettingsRow";

export default function LockRows() {
  const isEnabled = useSetting("lockEnabled");
  return (
    <>
      <SettingsRow
        icon="lock-outline"
        label="Lock"
        isOn={isEnabled}
        onToggle={() => router.navigate(`/settings/passcode${isEnabled ? "?action=disable" : ""}`)}
      />
      {isEnabled && (
        <SettingsRow
          icon="dialpad"
          label="Change passcode"
          onPress={() => router.navigate("/settings/passcode")}
        />
      )}
    </>
  );
}
