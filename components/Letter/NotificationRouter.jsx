export { default } from "../Notifications/NotificationRouter";
