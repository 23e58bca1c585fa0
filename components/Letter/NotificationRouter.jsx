import { useEffect } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { openLetter } from "../common/navigation";

/** Opens the letter of a tapped notification. It mounts with the navigator that it needs. */
export default function NotificationRouter() {
  const { notifications } = useRuntime();
  useEffect(() => notifications.subscribeToOpen(openLetter), [notifications]);
  return null;
}
