import { useEffect, useState } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useAndroidBack } from "../../contexts/useAndroidBack";
import { useLockState } from "../../contexts/useLockState";
import OwnerCheck from "./OwnerCheck";
import PasscodeSetup from "./PasscodeSetup";

export default function UnlockFlow() {
  const { appLock } = useRuntime();
  const { isForeground } = useLockState();
  const [isResetting, setIsResetting] = useState(false);
  // In the background there is no biometric prompt, and the keychain may be unreadable.
  const [hasResumed, setHasResumed] = useState(isForeground);
  if (isForeground && !hasResumed) setHasResumed(true);

  // Back must not reach the screens behind the lock.
  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  if (!hasResumed) return null;
  if (isResetting) return <PasscodeSetup />;
  return (
    <OwnerCheck onVerified={appLock.unlockDiary} onResetAllowed={() => setIsResetting(true)} />
  );
}
