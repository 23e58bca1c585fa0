import { useBackupReminder } from "../Backup/useBackupReminder";
import { useConflictNotice } from "../Backup/useConflictNotice";
import NoticeCard from "../common/NoticeCard";
import { useDraftNotice } from "../Editor/useDraftNotice";
import { useUnreadLetterNotice } from "../Letter/useUnreadLetterNotice";
import { useDiaryKeyNotice } from "../Sync/useDiaryKeyNotice";
import { useCorruptRowNotice } from "./useCorruptRowNotice";
import { usePastPagesNotice } from "./usePastPagesNotice";

const MAX_CARD_COUNT = 2;

/** The cards at the top of Index. Each hook returns a NoticeCard's props, or null. */
export default function IndexNotices() {
  // In order of priority. The others wait until one of the first is dealt with.
  const notices = {
    diaryKey: useDiaryKeyNotice(),
    corruptRows: useCorruptRowNotice(),
    conflict: useConflictNotice(),
    drafts: useDraftNotice(),
    unreadLetter: useUnreadLetterNotice(),
    pastPages: usePastPagesNotice(),
    backup: useBackupReminder()
  };
  return Object.entries(notices)
    .filter(([, notice]) => notice)
    .slice(0, MAX_CARD_COUNT)
    .map(([name, notice]) => <NoticeCard key={name} {...notice} />);
}
