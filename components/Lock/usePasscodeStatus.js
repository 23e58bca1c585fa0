import { useEffect, useEffectEvent, useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";

const COUNTDOWN_INTERVAL_MS = 500;

/**
 * `status` is null while loading, `{ hasFailed }` when secure storage failed, and otherwise
 * `{ passcodeLength, lockoutSeconds, biometricKind }`. `checkCode(verification)` awaits a
 * verification, updates `status`, and resolves to whether the code was correct.
 */
export function usePasscodeStatus() {
  const { appLock, biometrics, clock, errorReporter } = useRuntime();
  const [status, setStatus] = useState(null);

  async function readStatus() {
    const { passcodeLength, lockoutEndMs } = await appLock.readPasscodeStatus();
    return {
      passcodeLength,
      lockoutSeconds: Math.max(0, Math.ceil((lockoutEndMs - clock.getNow().getTime()) / 1000)),
      biometricKind: await biometrics
        .getBiometricKind()
        .catch(errorReporter.createHandler("getBiometricKind"))
    };
  }

  function handleStorageError(error) {
    errorReporter.reportError("checkPasscode", error);
    setStatus({ hasFailed: true });
  }

  const reloadStatus = () => readStatus().then(setStatus, handleStorageError);
  const pollStatus = useEffectEvent(reloadStatus);

  useEffect(() => {
    pollStatus();
  }, []);

  const isLockedOut = status?.lockoutSeconds > 0;
  useEffect(() => {
    if (!isLockedOut) return undefined;
    const intervalId = setInterval(() => pollStatus(), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isLockedOut]);

  async function checkCode(verification) {
    try {
      if (await verification) return true;
      await reloadStatus();
    } catch (error) {
      handleStorageError(error);
    }
    return false;
  }

  return { status, reloadStatus, checkCode };
}
