import { useReadableLetters } from "../../contexts/useLetters";
import { sortByNewestDelivery } from "../../features/letters/exchanges";
import { getPenPalStamp } from "../../features/letters/penPals";
import { openLetter } from "../common/navigation";
import NoticeCard from "../common/NoticeCard";
import { useReplySubject } from "./useReplySubject";

/** Announces the newest unread letter. */
export default function UnreadLetterNotice() {
  const [letter] = sortByNewestDelivery(useReadableLetters({ isUnreadOnly: true }));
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
