import NoticeCard from "../common/NoticeCard";
import { useConflictNotice } from "../Backup/useConflictNotice";

export default function ConflictNotice() {
  const notice = useConflictNotice();
  return notice && <NoticeCard {...notice} />;
}
