import { useMailbox } from "../../contexts/useLetters";
import { getPenPalStamp } from "../../features/letters/penPals";
import { openLetter } from "../common/navigation";
import NoticeCard from "../common/NoticeCard";
import { useReplySubject } from "./useReplySubject";

/** Announces the newest unread letter. */
export default function UnreadLetterNotice() {
  const letter = useMailbox((state) => state.unreadLetters[0]);
  const subject = useReplySubject(letter);
  if (!letter) return null;
  return (
    <NoticeCard
      stamp={getPenPalStamp(letter.penPalId)}
      title={`A letter from ${letter.penPalName}`}
      message={subject}
      onPress={() => openLetter(letter.id)}
    />
  );
}
