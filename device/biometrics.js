import * as LocalAuthentication from "expo-local-authentication";

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const PROMPT_MESSAGE = "Open your diary";

/** Resolves to "face", "fingerprint", or null when none is enrolled. */
async function getBiometricKind() {
  if (!(await LocalAuthentication.isEnrolledAsync())) return null;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
}

/** The device's own PIN is not accepted, because whoever can unlock the phone knows it. */
async function verifyBiometrics() {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: PROMPT_MESSAGE,
    cancelLabel: "Use passcode",
    // An empty label hides the iOS fallback button.
    fallbackLabel: "",
    disableDeviceFallback: true
  });
  return result.success;
}

/** Accepts biometrics or the device's PIN. A device with neither has no owner to verify. */
async function verifyDeviceOwner() {
  if ((await LocalAuthentication.getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  return (await LocalAuthentication.authenticateAsync({ promptMessage: PROMPT_MESSAGE })).success;
}

export const biometrics = { getBiometricKind, verifyBiometrics, verifyDeviceOwner };
