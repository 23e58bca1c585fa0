import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** Hides the app in the app switcher. On Android this also blocks screenshots. */
function setProtected(isProtected) {
  if (Platform.OS === "ios") {
    return isProtected
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isProtected
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const screenPrivacy = { setProtected };
