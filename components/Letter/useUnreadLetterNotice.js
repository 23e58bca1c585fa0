import { useMailbox } from "../../contexts/useLetters";
import { getPenPalStamp } from "../../features/letters/penPals";
import { openLetter } from "../common/navigation";
import { useReplySubject } from "./useReplySubject";

/** The props of the NoticeCard that announces the newest unread letter, or null. */
export function useUnreadLetterNotice() {
  const letter = useMailbox((state) => state.unreadLetters[0]);
  const subject = useReplySubject(letter);
  if (!letter) return null;
  return {
    stamp: getPenPalStamp(letter.penPalId),
    title: `A letter from ${letter.penPalName}`,
    message: subject,
    onPress: () => openLetter(letter.id)
  };
}
