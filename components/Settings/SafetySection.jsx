import { router } from "expo-router";
import { useDates } from "../../contexts/DateContext";
import { useRuntime, useSetting } from "../../contexts/RuntimeContext";
import { useTrashedEntries } from "../../contexts/useTrashedEntries";
import { formatNumber } from "../../utils/text";
import SettingsRow from "../common/SettingsRow";
import SettingsSection from "../common/SettingsSection";
import { PHASE_LABELS } from "../Sync/syncMessages";
import { useSyncPhase } from "../Sync/useSyncPhase";
import LockRows from "./LockRows";

const SINGLE_COPY_NOTE =
  "Your diary exists only on this device, and the device's own backup may leave it out.";

export default function SafetySection() {
  const { syncStore } = useRuntime();
  const { formatShortDate, toDateKey } = useDates();
  const syncPhase = useSyncPhase();
  const lastBackupAt = useSetting("lastBackupAt");
  const trashedCount = useTrashedEntries().length;

  return (
    <SettingsSection
      title="Keeping it safe"
      footnote={syncPhase === "off" && !lastBackupAt && SINGLE_COPY_NOTE}
    >
      <LockRows />
      {syncStore && (
        <SettingsRow
          icon="cloud-sync-outline"
          label="Sync"
          detail={PHASE_LABELS[syncPhase]}
          onPress={() => router.navigate("/settings/sync")}
        />
      )}
      <SettingsRow
        icon="archive-outline"
        label="Backup and restore"
        detail={lastBackupAt && formatShortDate(toDateKey(lastBackupAt))}
        onPress={() => router.navigate("/settings/backup")}
      />
      <SettingsRow
        icon="trash-can-outline"
        label="Recently deleted"
        detail={trashedCount > 0 && formatNumber(trashedCount)}
        onPress={() => router.navigate("/settings/trash")}
      />
    </SettingsSection>
  );
}
