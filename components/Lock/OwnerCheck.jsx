import { useEffect, useEffectEvent, useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import Button from "../common/Button";
import InlineMessage from "../common/InlineMessage";
import LockoutCountdown from "./LockoutCountdown";
import PasscodeInput from "./PasscodeInput";
import RecoveryForm from "./RecoveryForm";
import { usePasscodeStatus } from "./usePasscodeStatus";

const BIOMETRIC_KEYS = {
  face: { icon: "face-recognition", label: "Use your face" },
  fingerprint: { icon: "fingerprint", label: "Use your fingerprint" }
};

/**
 * Asks for biometrics, then the passcode, and calls `onVerified`. It calls `onResetAllowed`
 * instead when the owner was verified without a passcode and needs a new one.
 */
export default function OwnerCheck({ onVerified, onResetAllowed }) {
  const { appLock, biometrics, errorReporter } = useRuntime();
  const { status, reloadStatus, checkCode } = usePasscodeStatus();
  const [isRecovering, setIsRecovering] = useState(false);
  const [isRejected, setIsRejected] = useState(false);
  const isLockedOut = status?.lockoutSeconds > 0;
  // The lockout replaces the rejection, so the keypad starts afresh when it ends.
  if (isLockedOut && isRejected) setIsRejected(false);

  async function runSystemCheck(verifyOwner, onSuccess) {
    const verification = appLock.runWithSystemUi(verifyOwner);
    if (await verification.catch(errorReporter.createHandler("verifyOwner"))) onSuccess();
  }

  // Prompts once per mount, so cancelling the prompt cannot bring it back.
  const biometricKey = BIOMETRIC_KEYS[status?.biometricKind];
  const canPrompt = Boolean(biometricKey && status.passcodeLength);
  const promptBiometrics = useEffectEvent(() =>
    runSystemCheck(biometrics.verifyBiometrics, onVerified)
  );
  useEffect(() => {
    if (canPrompt) promptBiometrics();
  }, [canPrompt]);

  function buildBiometricAction(onSuccess) {
    if (!biometricKey) return null;
    return {
      ...biometricKey,
      onPress: () => runSystemCheck(biometrics.verifyBiometrics, onSuccess)
    };
  }

  async function submitPasscode(passcode) {
    if (await checkCode(appLock.verifyPasscode(passcode))) onVerified();
    else setIsRejected(true);
  }

  async function submitRecoveryCode(code) {
    const isCorrect = await checkCode(appLock.verifyRecoveryCode(code));
    if (isCorrect) onResetAllowed();
    return isCorrect;
  }

  if (!status) return null;
  if (status.hasFailed) {
    return (
      <InlineMessage
        title="Your passcode can't be checked just now."
        message="Your diary is safe, and stays locked until it can."
        action={{ label: "Try again", onPress: reloadStatus }}
      />
    );
  }
  if (status.passcodeLength === null) {
    return (
      <InlineMessage
        title="This device no longer has your passcode."
        message="That can happen after moving to a new phone. Your diary is still here."
        action={{
          label: "Choose a new passcode",
          onPress: () => runSystemCheck(biometrics.verifyDeviceOwner, onResetAllowed)
        }}
      />
    );
  }
  if (isRecovering) {
    return (
      <RecoveryForm
        lockoutSeconds={status.lockoutSeconds}
        biometricAction={buildBiometricAction(onResetAllowed)}
        onSubmit={submitRecoveryCode}
        onCancel={() => setIsRecovering(false)}
      />
    );
  }

  const entryPrompt = isRejected ? "That isn't your passcode" : "Enter your passcode";
  return (
    <PasscodeInput
      prompt={isLockedOut ? "Too many tries" : entryPrompt}
      isError={isLockedOut || isRejected}
      isDisabled={isLockedOut}
      maxLength={status.passcodeLength}
      extraKey={buildBiometricAction(onVerified)}
      footer={
        isLockedOut ? (
          <LockoutCountdown seconds={status.lockoutSeconds} />
        ) : (
          <Button label="Forgot passcode?" variant="text" onPress={() => setIsRecovering(true)} />
        )
      }
      onSubmit={submitPasscode}
    />
  );
}
