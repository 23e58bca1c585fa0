import { useBackupReminder } from "../Backup/useBackupReminder";
import { useConflictNotice } from "../Backup/useConflictNotice";
import NoticeCard from "../common/NoticeCard";
import UnreadLetterNotice from "../Letter/UnreadLetterNotice";
import DraftNotice from "./DraftNotice";
import { useCorruptRowNotice } from "./useCorruptRowNotice";
import { usePastPagesNotice } from "./usePastPagesNotice";

const MAX_CARD_COUNT = 2;

/** The cards at the top of Index. Each hook returns a NoticeCard's props, or null. */
export default function IndexNotices() {
  // In order of priority. The others wait until one of the first is dealt with.
  const notices = {
    corruptRows: useCorruptRowNotice(),
    conflict: useConflictNotice(),
    pastPages: usePastPagesNotice(),
    backup: useBackupReminder()
  };
  const cards = Object.entries(notices)
    .filter(([, notice]) => notice)
    .slice(0, MAX_CARD_COUNT)
    .map(([name, notice]) => <NoticeCard key={name} {...notice} />);
  return (
    <>
      <DraftNotice />
      <UnreadLetterNotice />
      {cards}
    </>
  );
}
