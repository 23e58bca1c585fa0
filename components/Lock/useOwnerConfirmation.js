import { useRuntime } from "../../contexts/RuntimeContext";

/**
 * Returns `confirmOwner(title)`, to await before the diary or its key leaves the app. With the lock
 * on, it asks for biometrics or the passcode under `title`, and resolves to false if the user goes
 * back or the app locks. With the lock off, it resolves to true at once.
 */
export function useOwnerConfirmation() {
  return useRuntime().appLock.confirmOwner;
}
