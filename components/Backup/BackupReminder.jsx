import { router } from "expo-router";
import {
  useObservable,
  useRuntime,
  useSetting,
  useStoreValue,
  useTimeline
} from "../../contexts/RuntimeContext";
import { useDates } from "../../contexts/DateContext";
import { isBackupReminderDue } from "../../features/backup/backupReminder";
import NoticeCard from "../common/NoticeCard";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

const DISMISSED_AT_NAME = "backupReminderDismissedAt";

export default function BackupReminder() {
  const handleWriteError = useWriteErrorHandler("dismissBackupReminder");
  const { store, clock, syncEngine } = useRuntime();
  const isSyncOff = useObservable(syncEngine, (state) => state.phase === "off");
  const timeline = useTimeline();
  const lastBackupAt = useSetting("lastBackupAt");
  const dismissedAt = useStoreValue(() => store.getLocalValue(DISMISSED_AT_NAME));
  // Subscribes to the change of day.
  useDates();
  const now = clock.getNow();
  if (!isSyncOff || !isBackupReminderDue({ timeline, lastBackupAt, dismissedAt, now })) return null;

  return (
    <NoticeCard
      stamp={{ icon: "archive", mood: "grateful" }}
      title="A month of pages, only here"
      message="Keep a copy somewhere safe."
      onPress={() => router.navigate("/settings/backup")}
      onDismiss={() =>
        store.writeLocalValue(DISMISSED_AT_NAME, now.toISOString()).catch(handleWriteError)
      }
    />
  );
}
