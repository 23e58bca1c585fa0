import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { toLocalDateKey, toLocalTime } from "../utils/localTime";

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
const CHANNEL_ID = "reminders";

// A force stop on Android drops the alarms but not the library's list of them, so only what this
// process has scheduled is known to be set.
const armedIds = new Set();

async function hasPermission() {
  if ((await Notifications.getPermissionsAsync()).status !== "granted") return false;
  if (Platform.OS !== "android") return true;
  // The permission covers only the app's main switch, and the channel has one of its own.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== AndroidImportance.NONE;
}

/** Shows the system's prompt if the system still allows one. */
async function requestPermission() {
  // Android 13 reports "denied", not "undetermined", before the first request.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** iOS takes a wall-clock time, which follows the device to another time zone. Android cannot. */
function buildTrigger(dueAt, timeZone) {
  if (Platform.OS === "android") {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(dueAt),
      channelId: CHANNEL_ID
    };
  }
  const [year, month, day] = toLocalDateKey(dueAt, timeZone).split("-").map(Number);
  const [hour, minute] = toLocalTime(dueAt, timeZone).split(":").map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}

async function cancelObsoleteNotifications(schedule) {
  const currentIds = new Set(schedule.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (currentIds.has(identifier)) continue;
    armedIds.delete(identifier);
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

/** Each item is `{ id, title, body, dueAt, entryId }`. One whose `id` is already set is kept. */
async function replaceSchedule(schedule, timeZone) {
  await cancelObsoleteNotifications(schedule);
  const newItems = schedule.filter(({ id }) => !armedIds.has(id));
  if (Platform.OS === "android" && newItems.length > 0) {
    const channel = { name: "Reminders", importance: AndroidImportance.DEFAULT };
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
  }
  for (const { id, title, body, dueAt, entryId } of newItems) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: entryId ? { entryId } : {} },
      trigger: buildTrigger(dueAt, timeZone)
    });
    armedIds.add(id);
  }
}

/**
 * Calls `onOpen(entryId)` for a tapped notification, including one that launched the app.
 * `entryId` is null for a reminder.
 */
function subscribeToOpen(onOpen) {
  function handleResponse(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onOpen(response.notification.request.content.data?.entryId ?? null);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const notifications = { hasPermission, requestPermission, replaceSchedule, subscribeToOpen };
