import { useRuntime } from "../../contexts/RuntimeContext";

/** Returns `shareFile({ uri, fileName })`, which resolves when the share sheet closes. */
export function useFileSharing() {
  const { appLock, sharing } = useRuntime();
  return async function shareFile(file) {
    // The diary may have locked while the file was made, and the sheet would cover the lock screen.
    await appLock.waitForUnlock();
    await appLock.runWithSystemUi(() => sharing.shareFile(file));
  };
}
