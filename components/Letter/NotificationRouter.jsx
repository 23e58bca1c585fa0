import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { openLetter } from "../common/navigation";

// A form that is covered by another screen would ask "Discard?" about text that is out of sight.
const FORM_PATHS = ["/write", "/pals/edit"];

/** Opens the letter of a tapped notification. It mounts with the navigator that it needs. */
export default function NotificationRouter() {
  const { notifications } = useRuntime();
  const pathname = usePathname();
  const handleOpen = useEffectEvent((entryId) => {
    if (!FORM_PATHS.includes(pathname)) openLetter(entryId);
  });
  useEffect(() => notifications.subscribeToOpen((entryId) => handleOpen(entryId)), [notifications]);
  return null;
}
