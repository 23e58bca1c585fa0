import { createRange } from "../../utils/collections";
import { shiftDateKey } from "../../utils/dates";
import { isLateNight } from "../../utils/lateNight";
import { toLocalDateKey, toTimestamp } from "../../utils/localTime";
import { listEntriesInRange } from "../store/timeline";

const CONTENT = { title: "Dear future me,", body: "Today's page is here, if you'd like it." };

// A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64.
const SCHEDULED_DAY_COUNT = 30;

/** One notification at `reminderTime` for each coming day that has no entry. */
export function listReminders({ reminderTime, timeline, now, timeZone }) {
  if (reminderTime === null) return [];
  const todayKey = toLocalDateKey(now, timeZone);
  const isAboutDayBefore = isLateNight(toTimestamp(todayKey, reminderTime, timeZone), timeZone);

  function isDayWritten(dateKey) {
    const entryDate = isAboutDayBefore ? shiftDateKey(dateKey, -1) : dateKey;
    return listEntriesInRange(timeline, entryDate, entryDate).length > 0;
  }

  return createRange(SCHEDULED_DAY_COUNT)
    .map((dayOffset) => shiftDateKey(todayKey, dayOffset))
    .filter((dateKey) => !isDayWritten(dateKey))
    .map((dateKey) => toTimestamp(dateKey, reminderTime, timeZone))
    .filter((dueAt) => dueAt > now.toISOString())
    .map((dueAt) => ({ ...CONTENT, id: `reminder-${dueAt}`, dueAt, entryId: null }));
}
