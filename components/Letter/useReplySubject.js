import { useDates } from "../../contexts/DateContext";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { hasContent } from "../../features/store/records";

/** Names the entry that `letter` answers. */
export function useReplySubject(letter) {
  const { formatShortDate } = useDates();
  const entry = useStoreValue((store) => store.getRecord("entries", letter?.id));
  if (!hasContent(entry)) return "";
  return `In reply to ${entry.title ? `“${entry.title}”` : formatShortDate(entry.entryDate)}`;
}
