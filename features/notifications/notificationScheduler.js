import { createTaskQueue } from "../../utils/async";
import { listLetterNotifications } from "./letterNotifications";
import { listReminders } from "./reminders";

/** Keeps the system's schedule equal to the letters and reminders that are still to come. */
export function createNotificationScheduler({
  store,
  clock,
  notifications,
  letterDelivery,
  errorReporter
}) {
  const enqueueUpdate = createTaskQueue();

  async function applySchedule() {
    await store.loadAllRecords();
    const now = clock.getNow();
    const timeZone = clock.getTimeZone();
    const letters = letterDelivery.getState().isSupported ? store.listRecords("letters") : [];
    const { reminderTime } = store.getSettings();
    const letterNotifications = listLetterNotifications({ letters, now, timeZone });
    const reminders = listReminders({ reminderTime, timeline: store.getTimeline(), now, timeZone });

    // The reminder asks for permission in Settings, when its time is chosen.
    if (letterNotifications.length > 0) await notifications.requestPermission();
    const isAllowed = await notifications.hasPermission();
    const schedule = isAllowed ? [...letterNotifications, ...reminders] : [];
    await notifications.replaceSchedule(schedule, timeZone);
  }

  function updateSchedule() {
    return enqueueUpdate(applySchedule).catch(errorReporter.createHandler("scheduleNotifications"));
  }

  function affectsSchedule({ namespace, id }) {
    if (namespace === "entries") return store.getSettings().reminderTime !== null;
    return namespace === "letters" || (namespace === "settings" && id === "reminderTime");
  }

  store.subscribe((rows) => {
    if (rows.some(affectsSchedule)) updateSchedule();
  });

  return { updateSchedule };
}
