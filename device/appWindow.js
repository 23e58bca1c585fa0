import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { ignoreError } from "../utils/async";

export const appWindow = {
  holdSplashScreen: () => SplashScreen.preventAutoHideAsync().catch(ignoreError),
  hideSplashScreen: () => SplashScreen.hide(),
  /** Sets the color that shows behind a transition or a rotation. */
  setBackgroundColor: (color) => SystemUI.setBackgroundColorAsync(color).catch(ignoreError)
};
