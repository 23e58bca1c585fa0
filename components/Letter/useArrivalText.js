import { useDates } from "../../contexts/DateContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useWritingPenPal } from "../../contexts/useLetters";
import { computeDueAt } from "../../features/letters/letterState";
import { shiftDateKey, toDateKey } from "../../utils/dates";

/** Who writes `letter` and when; without one, who would write a reply that is requested now. */
export function useArrivalText(letter) {
  const { todayKey, formatTime, formatShortDate } = useDates();
  const { name } = useWritingPenPal(letter);
  const now = useRuntime().clock.getNow();
  const dueAt = new Date(letter?.dueAt ?? computeDueAt(now));
  if (dueAt <= now) return `From ${name}, soon`;

  const dueKey = toDateKey(dueAt);
  const relativeDays = { [todayKey]: "today", [shiftDateKey(todayKey, 1)]: "tomorrow" };
  return `From ${name}, ${relativeDays[dueKey] ?? formatShortDate(dueKey)} at ${formatTime(dueAt)}`;
}
