import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useLockState } from "../../contexts/useLockState";
import { openEditor, openLetter } from "../common/navigation";

// A form that is covered by another screen would ask "Discard?" about text that is out of sight.
const FORM_PATHS = ["/write", "/pals/edit", "/pals/about-me"];

/** Opens the letter or the Editor for a tapped notification. It mounts with the navigator. */
export default function NotificationRouter() {
  const { notifications, syncEngine } = useRuntime();
  const { isLocked } = useLockState();
  const pathname = usePathname();

  const handleOpen = useEffectEvent((entryId) => {
    const showsSyncForm = pathname === "/settings/sync" && syncEngine.getState().phase === "off";
    if (showsSyncForm || FORM_PATHS.includes(pathname)) return;
    if (entryId) openLetter(entryId);
    else openEditor({ continuesToday: true });
  });

  // The service holds a tap until there is a subscriber. Opened behind the lock screen, the Editor
  // would raise the keyboard over it.
  useEffect(() => {
    if (isLocked) return undefined;
    return notifications.subscribeToOpen((entryId) => handleOpen(entryId));
  }, [notifications, isLocked]);
  return null;
}
