import { router } from "expo-router";
import IconAction from "../../components/common/IconAction";
import ListScreen from "../../components/common/ListScreen";
import LetterCard from "../../components/Letter/LetterCard";
import {
  useCanRequestLetters,
  useMailbox,
  useReadableLetters,
  useWritingPenPal
} from "../../contexts/useLetters";
import { getPenPalStamp } from "../../features/letters/penPals";
import { formatCount, formatNumber } from "../../utils/text";

export default function MailboxScreen() {
  const letters = useReadableLetters();
  const unreadCount = useMailbox((state) => state.unreadLetters.length);
  const canRequestLetters = useCanRequestLetters();
  const penPal = useWritingPenPal();
  const total = formatCount(letters.length, "letter");

  return (
    <ListScreen
      title="Mailbox"
      action={
        <IconAction icon="feather" label="Pen pals" onPress={() => router.navigate("/pals")} />
      }
      caption={unreadCount > 0 ? `${total}, ${formatNumber(unreadCount)} unread` : total}
      records={letters}
      renderRecord={(letter) => <LetterCard letter={letter} />}
      emptyState={{
        ...getPenPalStamp(penPal.id),
        title: "No letters yet.",
        message:
          canRequestLetters &&
          `${penPal.name} writes back the morning after you save a page with “Receive a reply” on.`
      }}
    />
  );
}
