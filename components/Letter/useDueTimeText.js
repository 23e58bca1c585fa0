import { useSyncExternalStore } from "react";
import { useDates } from "../../contexts/DateContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { buildDueFields, computeDueDate, getDueDate } from "../../features/letters/dueTime";
import { shiftDateKey } from "../../utils/dates";

const MS_PER_MINUTE = 60 * 1000;

/** The current time to the minute, read again at each render and on resume. */
function useCurrentMinute() {
  const { clock, subscribeToResume } = useRuntime();
  const minuteCount = useSyncExternalStore(subscribeToResume, () =>
    Math.floor(clock.getNow() / MS_PER_MINUTE)
  );
  return new Date(minuteCount * MS_PER_MINUTE);
}

/**
 * `{ day, time }` in words for the waiting `letter` or, without one, for a reply that is requested
 * now for a page dated `entryDate`. Null once the letter is due.
 */
export function useDueTimeText(letter, entryDate) {
  const { todayKey, timeZone, formatTime, formatShortDate } = useDates();
  const now = useCurrentMinute();
  const latestDate = computeDueDate(entryDate, now, timeZone);
  const dueDate = letter ? [getDueDate(letter, timeZone), latestDate].sort()[0] : latestDate;
  const { dueAt } = buildDueFields(dueDate, timeZone);
  if (dueAt <= now.toISOString()) return null;

  const relativeDays = { [todayKey]: "today", [shiftDateKey(todayKey, 1)]: "tomorrow" };
  return { day: relativeDays[dueDate] ?? formatShortDate(dueDate), time: formatTime(dueAt) };
}
