import { MS_PER_DAY } from "../../utils/dates";

const REMINDER_INTERVAL_MS = 30 * MS_PER_DAY;

/** True when writing that no backup holds is a month old, and no reminder was dismissed since. */
export function isBackupReminderDue({ timeline, lastBackupAt, dismissedAt, now }) {
  const monthAgo = new Date(now.getTime() - REMINDER_INTERVAL_MS).toISOString();
  const isRecent = (timestamp) => timestamp !== null && timestamp > monthAgo;
  if (isRecent(dismissedAt) || isRecent(lastBackupAt)) return false;
  return timeline.some(
    ({ createdAt }) => createdAt <= monthAgo && createdAt > (lastBackupAt ?? "")
  );
}
