import RestoreDialog from "../../../components/Backup/RestoreDialog";
import { useBackupExport } from "../../../components/Backup/useBackupExport";
import { useBackupRestore } from "../../../components/Backup/useBackupRestore";
import Dialog from "../../../components/common/Dialog";
import InfoRow from "../../../components/common/InfoRow";
import InlineMessage from "../../../components/common/InlineMessage";
import ScrollScreen from "../../../components/common/ScrollScreen";
import SettingsRow from "../../../components/common/SettingsRow";
import SettingsSection from "../../../components/common/SettingsSection";
import { useProgressTask } from "../../../components/common/useProgressTask";
import Sheet from "../../../components/Paper/Sheet";
import { useDates } from "../../../contexts/DateContext";
import { useSetting } from "../../../contexts/RuntimeContext";

export default function BackupScreen() {
  const { formatShortDate, toDateKey } = useDates();
  const lastBackupAt = useSetting("lastBackupAt");
  const { runTask, dialog: progressDialog } = useProgressTask();
  const { startExport, isUnconfirmed, confirmExport, dismissExport } = useBackupExport(runTask);
  const { stagedBackup, startRestore, finishRestore, cancelRestore } = useBackupRestore(runTask);

  return (
    <ScrollScreen title="Backup and restore">
      <Sheet texture="laid">
        <InlineMessage
          icon="archive"
          tint="apricot"
          title="Every page, photo and letter in one file"
          message={
            lastBackupAt
              ? `Last exported on ${formatShortDate(toDateKey(lastBackupAt))}.`
              : "You haven't made a backup yet."
          }
          action={{ label: "Export a backup", onPress: startExport }}
          className="py-7"
        />
      </Sheet>
      <SettingsSection>
        <SettingsRow icon="backup-restore" label="Restore from a backup" onPress={startRestore} />
      </SettingsSection>
      <SettingsSection title="Good to know">
        <InfoRow
          icon="lock-open-variant-outline"
          title="The file is not encrypted"
          text="Anyone who has it can read your diary, even with the lock on. Keep it somewhere private, away from this device."
        />
      </SettingsSection>
      {progressDialog}
      {isUnconfirmed && (
        <Dialog
          title="Did you save the backup?"
          message="It only protects your diary once it is kept somewhere else."
          cancelLabel="Not yet"
          confirmLabel="It's saved"
          onConfirm={confirmExport}
          onClose={dismissExport}
        />
      )}
      {stagedBackup && (
        <RestoreDialog backup={stagedBackup} onChoose={finishRestore} onClose={cancelRestore} />
      )}
    </ScrollScreen>
  );
}
