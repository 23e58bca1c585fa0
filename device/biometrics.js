import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const PROMPT_MESSAGE = "Open your diary";

/** Resolves to "face", "fingerprint", or null when no strong biometric is enrolled. */
async function getBiometricKind() {
  // isEnrolledAsync also counts Android's weak biometrics, which a photograph can pass.
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level !== SecurityLevel.BIOMETRIC_STRONG) return null;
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
    biometricsSecurityLevel: "strong",
    disableDeviceFallback: true
  });
  return result.success;
}

/** Accepts biometrics or the device's PIN. A device with neither has no owner to verify. */
async function verifyDeviceOwner() {
  if ((await LocalAuthentication.getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  // On Android 9 and 10, BiometricPrompt throws for strong biometrics together with the PIN.
  const canRequireStrong = Platform.OS !== "android" || ![28, 29].includes(Platform.Version);
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: PROMPT_MESSAGE,
    biometricsSecurityLevel: canRequireStrong ? "strong" : "weak"
  });
  return result.success;
}

export const biometrics = { getBiometricKind, verifyBiometrics, verifyDeviceOwner };
