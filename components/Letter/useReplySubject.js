import { useDates } from "../../contexts/DateContext";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { getDisplayTitle } from "../../features/diary/entrySummary";
import { hasContent } from "../../features/store/records";

/** Names the entry that `letter` answers. */
export function useReplySubject(letter) {
  const dates = useDates();
  const entry = useStoreValue((store) => store.getRecord("entries", letter?.id));
  return hasContent(entry) ? `In reply to “${getDisplayTitle(entry, dates)}”` : "";
}
