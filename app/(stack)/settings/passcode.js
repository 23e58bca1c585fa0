import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { goBack } from "../../../components/common/navigation";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import { useWriteErrorHandler } from "../../../components/common/useWriteErrorHandler";
import LockLayout from "../../../components/Lock/LockLayout";
import OwnerCheck from "../../../components/Lock/OwnerCheck";
import PasscodeSetup from "../../../components/Lock/PasscodeSetup";
import { useRuntime } from "../../../contexts/RuntimeContext";
import { useLockState } from "../../../contexts/useLockState";

/** Sets or changes the passcode or, with `action=disable`, turns the lock off. */
export default function PasscodeScreen() {
  const handleWriteError = useWriteErrorHandler("disableLock");
  const { appLock } = useRuntime();
  const { isEnabled, isLocked } = useLockState();
  const isDisabling = useLocalSearchParams().action === "disable";
  const [isVerified, setIsVerified] = useState(!isEnabled);

  function handleVerified() {
    if (isDisabling) appLock.disableLock().then(goBack, handleWriteError);
    else setIsVerified(true);
  }

  return (
    <Screen>
      <ScreenHeader title={isDisabling ? "Turn the lock off" : "Passcode"} />
      <LockLayout>
        {isVerified && <PasscodeSetup onSaved={goBack} />}
        {/* Behind the lock screen this would start a second biometric prompt. */}
        {!isVerified && !isLocked && (
          <OwnerCheck onVerified={handleVerified} onResetAllowed={handleVerified} />
        )}
      </LockLayout>
    </Screen>
  );
}
