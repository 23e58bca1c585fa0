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

  function listPendingLetters() {
    if (!letterDelivery.getState().isSupported) return [];
    return letterDelivery.listWaitingLetters().filter((letter) => letter.state === "pending");
  }

  function buildSchedule(timeZone) {
    const now = clock.getNow();
    const { reminderTime } = store.getSettings();
    return [
      ...listLetterNotifications({ letters: listPendingLetters(), now, timeZone }),
      ...listReminders({ reminderTime, timeline: store.getTimeline(), now, timeZone })
    ];
  }

  async function applySchedule() {
    await store.loadAllRecords();
    // The reminder asks for permission in Settings, when its time is chosen.
    if (listPendingLetters().length > 0) await notifications.requestPermission();
    const isAllowed = await notifications.hasPermission();
    const timeZone = clock.getTimeZone();
    await notifications.replaceSchedule(isAllowed ? buildSchedule(timeZone) : [], timeZone);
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
