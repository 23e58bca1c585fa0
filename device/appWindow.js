import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { ignoreError } from "../utils/async";

// A launch for the background task has no window, so a rejection here is not a failure.
export const appWindow = {
  holdSplashScreen: () => SplashScreen.preventAutoHideAsync().catch(ignoreError),
  hideSplashScreen: () => SplashScreen.hide(),
  /** Sets the color that shows behind a transition or a rotation. */
  setBackgroundColor: (color) => SystemUI.setBackgroundColorAsync(color).catch(ignoreError)
};
