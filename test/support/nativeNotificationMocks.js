import { DeviceEventEmitter, Platform } from "react-native";

const PERMISSIONS = {
  // Android 13 reports "denied" until the first request.
  unasked: {
    status: Platform.OS === "android" ? "denied" : "undetermined",
    granted: false,
    canAskAgain: true
  },
  granted: { status: "granted", granted: true, canAskAgain: true },
  blocked: { status: "denied", granted: false, canAskAgain: false }
};

let lastResponse = null;

/** The state of the system behind expo-notifications. `permission` is a key of PERMISSIONS. */
export const notificationSystem = {
  permission: "unasked",
  requestsById: new Map(),
  tapNotification(data) {
    const content = Platform.OS === "android" ? { dataString: JSON.stringify(data) } : { data };
    lastResponse = { notification: { request: { content } } };
    DeviceEventEmitter.emit("onDidReceiveNotificationResponse", lastResponse);
  }
};

export const notificationModules = {
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: jest.fn(async () => null),
    setNotificationChannelAsync: jest.fn()
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => PERMISSIONS[notificationSystem.permission],
    async requestPermissionsAsync() {
      if (notificationSystem.permission === "unasked") notificationSystem.permission = "granted";
      return PERMISSIONS[notificationSystem.permission];
    }
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...notificationSystem.requestsById.values()],
    cancelScheduledNotificationAsync: async (id) => notificationSystem.requestsById.delete(id),
    scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
      if (Platform.OS === "android" && trigger.type === "calendar") {
        throw new Error("Trigger of type: calendar is not supported on Android.");
      }
      notificationSystem.requestsById.set(identifier, { identifier, content, trigger });
    })
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    }
  }
};
