export { createNotificationScheduler as createLetterNotifier } from "../notifications/notificationScheduler";
