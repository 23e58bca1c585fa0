import { getCalendars } from "expo-localization";
import { isValidTimeZone } from "../utils/localTime";

/** Asks the system on every call, so the answer is current after a flight. */
function getTimeZone() {
  const { timeZone } = getCalendars()[0];
  if (isValidTimeZone(timeZone)) return timeZone;
  // Android can report a custom id such as "GMT+08:00", which Hermes's Intl rejects. The sign of
  // an Etc zone is that of getTimezoneOffset.
  const offsetHours = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${offsetHours < 0 ? "" : "+"}${offsetHours}`;
}

export const clock = {
  getNow: () => new Date(),
  getTimeZone,
  /** Returns a function that cancels the timer. */
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  }
};
