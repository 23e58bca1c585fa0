import NoticeCard from "../common/NoticeCard";
import { useBackupReminder } from "./useBackupReminder";

export default function BackupReminder() {
  const notice = useBackupReminder();
  return notice && <NoticeCard {...notice} />;
}
