import * as Notifications from "expo-notifications";

/** Shows the system's prompt the first time only. */
async function requestPermission() {
  const { status, granted } = await Notifications.getPermissionsAsync();
  if (status !== "undetermined") return granted;
  const request = { ios: { allowAlert: true, allowSound: true } };
  return (await Notifications.requestPermissionsAsync(request)).granted;
}

/** Replaces every scheduled notification. Each item is `{ title, body, dueAt, entryId }`. */
async function replaceSchedule(schedule) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, dueAt, entryId } of schedule) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { entryId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(dueAt) }
    });
  }
}

/** Calls `onOpen(entryId)` for a tapped notification, including one that launched the app. */
function subscribeToOpen(onOpen) {
  function handleResponse(response) {
    const entryId = response?.notification.request.content.data?.entryId;
    if (!entryId) return;
    Notifications.clearLastNotificationResponse();
    onOpen(entryId);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const notifications = { requestPermission, replaceSchedule, subscribeToOpen };
