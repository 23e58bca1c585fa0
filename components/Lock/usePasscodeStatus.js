import { useCallback, useEffect, useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";

const COUNTDOWN_INTERVAL_MS = 500;

async function readStatus({ appLock, biometrics, clock }) {
  try {
    const { passcodeLength, lockoutEndMs } = await appLock.readPasscodeStatus();
    return {
      passcodeLength,
      lockoutSeconds: Math.max(0, Math.ceil((lockoutEndMs - clock.getNow().getTime()) / 1000)),
      biometricKind: await biometrics.getBiometricKind().catch(() => null)
    };
  } catch {
    return { hasFailed: true };
  }
}

/**
 * `status` is null while loading, `{ hasFailed }` when secure storage failed, and otherwise
 * `{ passcodeLength, lockoutSeconds, biometricKind }`. `checkCode(verification)` awaits a
 * verification, updates `status`, and resolves to whether the code was correct.
 */
export function usePasscodeStatus() {
  const runtime = useRuntime();
  const [status, setStatus] = useState(null);
  const reloadStatus = useCallback(() => readStatus(runtime).then(setStatus), [runtime]);

  useEffect(() => {
    reloadStatus();
  }, [reloadStatus]);

  const isLockedOut = status?.lockoutSeconds > 0;
  useEffect(() => {
    if (!isLockedOut) return undefined;
    const intervalId = setInterval(reloadStatus, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isLockedOut, reloadStatus]);

  async function checkCode(verification) {
    try {
      if (await verification) return true;
      await reloadStatus();
    } catch {
      setStatus({ hasFailed: true });
    }
    return false;
  }

  return { status, reloadStatus, checkCode };
}
