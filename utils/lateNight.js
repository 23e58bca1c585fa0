import { toLocalTime } from "./localTime";

const LATE_NIGHT_END_TIME = "04:00";

/** True from midnight until 04:00, when a page is likely to be about the day before. */
export function isLateNight(instant, timeZone) {
  return toLocalTime(instant, timeZone) < LATE_NIGHT_END_TIME;
}
