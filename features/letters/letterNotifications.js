import { createTaskQueue, ignoreError } from "../../utils/async";
import { compareStrings } from "../../utils/collections";
import { toDateKey } from "../../utils/dates";

// Holds no diary text, and is true whether or not the letter has been written by then.
const CONTENT = { title: "Good morning", body: "Open Dear Morrow for your pen pal's reply." };

function listNotifications(letters, now) {
  const upcomingLetters = letters
    .filter((letter) => letter.state === "pending" && letter.dueAt > now.toISOString())
    .sort((left, right) => compareStrings(left.dueAt, right.dueAt));
  // The last letter of each morning replaces the others, so all are due when it is shown.
  const lettersByDay = new Map(upcomingLetters.map((letter) => [toDateKey(letter.dueAt), letter]));
  return [...lettersByDay.values()].map(({ dueAt, entryId }) => ({ ...CONTENT, dueAt, entryId }));
}

/** Keeps one notification scheduled for each morning on which this device has a letter due. */
export function createLetterNotifier({ store, clock, notifications, letterDelivery }) {
  const enqueueUpdate = createTaskQueue();

  function updateSchedule() {
    return enqueueUpdate(async () => {
      await store.loadAllRecords();
      const letters = letterDelivery.getState().isSupported ? store.listRecords("letters") : [];
      const schedule = listNotifications(letters, clock.getNow());
      const isAllowed = schedule.length > 0 && (await notifications.requestPermission());
      await notifications.replaceSchedule(isAllowed ? schedule : []);
    }).catch(ignoreError);
  }

  store.subscribe((rows) => {
    if (rows.some((row) => row.namespace === "letters")) updateSchedule();
  });

  return { updateSchedule };
}
