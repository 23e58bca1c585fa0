import { useEffect, useEffectEvent, useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useAppStateChange } from "../../contexts/useAppStateChange";

/** `isDenied` is read again on each resume, as the user may return from the system's settings. */
export function useNotificationPermission() {
  const { appLock, errorReporter, notifications } = useRuntime();
  const [isDenied, setIsDenied] = useState(false);
  const handleError = errorReporter.createHandler("checkNotificationPermission");

  function recordPermission(isGranted = false) {
    setIsDenied(!isGranted);
    return isGranted;
  }

  function readPermission() {
    return notifications.hasPermission().catch(handleError).then(recordPermission);
  }

  /** Resolves to whether notifications are allowed afterwards. */
  async function requestPermission() {
    await appLock.runWithSystemUi(notifications.requestPermission).catch(handleError);
    return readPermission();
  }

  const handleMount = useEffectEvent(readPermission);
  useEffect(() => {
    handleMount();
  }, []);
  useAppStateChange((appState) => {
    if (appState === "active") readPermission();
  });

  return { isDenied, requestPermission };
}
