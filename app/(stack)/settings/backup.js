import ProgressDialog from "../../../components/Backup/ProgressDialog";
import RestoreDialog from "../../../components/Backup/RestoreDialog";
import { useBackupTasks } from "../../../components/Backup/useBackupTasks";
import Dialog from "../../../components/common/Dialog";
import InlineMessage from "../../../components/common/InlineMessage";
import ScrollScreen from "../../../components/common/ScrollScreen";
import Sheet from "../../../components/Paper/Sheet";
import InfoRow from "../../../components/Settings/InfoRow";
import SettingsRow from "../../../components/Settings/SettingsRow";
import SettingsSection from "../../../components/Settings/SettingsSection";
import { useDates } from "../../../contexts/DateContext";
import { useSetting } from "../../../contexts/RuntimeContext";
import { toDateKey } from "../../../utils/dates";

export default function BackupScreen() {
  const { formatShortDate } = useDates();
  const lastBackupAt = useSetting("lastBackupAt");
  const backups = useBackupTasks();

  return (
    <ScrollScreen title="Backup and restore">
      <Sheet texture="laid">
        <InlineMessage
          icon="archive"
          mood="grateful"
          title="Every page, photo and letter in one file"
          message={
            lastBackupAt
              ? `Last exported on ${formatShortDate(toDateKey(lastBackupAt))}.`
              : "You haven't made a backup yet."
          }
          action={{ label: "Export a backup", onPress: backups.startExport }}
          className="py-7"
        />
      </Sheet>
      <SettingsSection>
        <SettingsRow
          icon="backup-restore"
          label="Restore from a backup"
          onPress={backups.startRestore}
        />
      </SettingsSection>
      <SettingsSection title="Good to know">
        <InfoRow
          icon="lock-open-variant-outline"
          title="The file is not encrypted"
          text="Anyone who has it can read your diary, even with the lock on. Keep it somewhere private, away from this device."
        />
      </SettingsSection>
      {backups.task && <ProgressDialog {...backups.task} />}
      {backups.isExportUnconfirmed && (
        <Dialog
          title="Did you save the backup?"
          message="It only protects your diary once it is kept somewhere else."
          cancelLabel="Not yet"
          confirmLabel="It's saved"
          onConfirm={backups.confirmExport}
          onClose={backups.dismissExport}
        />
      )}
      {backups.stagedBackup && (
        <RestoreDialog
          backup={backups.stagedBackup}
          onChoose={backups.finishRestore}
          onClose={backups.cancelRestore}
        />
      )}
    </ScrollScreen>
  );
}
