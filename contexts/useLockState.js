import { useObservable, useRuntime, useSetting } from "./RuntimeContext";

/** `isConcealed` is true while locked and, with the lock on, whenever the app is not in front. */
export function useLockState() {
  const isEnabled = useSetting("lockEnabled");
  const { isUnlocked, isForeground, lockCount } = useObservable(useRuntime().appLock);
  return {
    isEnabled,
    isForeground,
    lockCount,
    isLocked: isEnabled && !isUnlocked,
    isConcealed: isEnabled && !(isUnlocked && isForeground)
  };
}
