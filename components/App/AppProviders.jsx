import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppearanceProvider } from "../../contexts/AppearanceContext";
import { DateProvider } from "../../contexts/DateContext";
import { RuntimeContext } from "../../contexts/RuntimeContext";
import ThemeRoot from "./ThemeRoot";

/** Sits above the router, so the error and not-found screens are themed like the rest. */
export default function AppProviders({ runtime, children }) {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <KeyboardProvider>
        <RuntimeContext value={runtime}>
          <AppearanceProvider>
            <DateProvider>
              <ThemeRoot>{children}</ThemeRoot>
            </DateProvider>
          </AppearanceProvider>
        </RuntimeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
