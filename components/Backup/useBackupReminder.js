import { router } from "expo-router";
import { useDates } from "../../contexts/DateContext";
import {
  useObservable,
  useRuntime,
  useSetting,
  useStoreValue,
  useTimeline
} from "../../contexts/RuntimeContext";
import { isBackupReminderDue } from "../../features/backup/backupReminder";
import { parseDateKey } from "../../utils/dates";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

const DISMISSED_AT_NAME = "backupReminderDismissedAt";

/** The props of Index's card for pages that exist only on this device, or null. */
export function useBackupReminder() {
  const handleWriteError = useWriteErrorHandler("dismissBackupReminder");
  const { store, syncEngine } = useRuntime();
  const isSyncOff = useObservable(syncEngine, (state) => state.phase === "off");
  const timeline = useTimeline();
  const lastBackupAt = useSetting("lastBackupAt");
  const dismissedAt = useStoreValue(() => store.getLocalValue(DISMISSED_AT_NAME));
  const now = parseDateKey(useDates().todayKey);
  if (!isSyncOff || !isBackupReminderDue({ timeline, lastBackupAt, dismissedAt, now })) return null;

  return {
    stamp: { icon: "archive", tint: "apricot" },
    title: "A month of pages, only here",
    message: "Keep a copy somewhere safe.",
    onPress: () => router.navigate("/settings/backup"),
    onDismiss: () =>
      store.writeLocalValue(DISMISSED_AT_NAME, now.toISOString()).catch(handleWriteError)
  };
}
