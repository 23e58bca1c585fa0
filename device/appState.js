import { AppState } from "react-native";

export const appState = {
  isInBackground: () => AppState.currentState === "background",
  /** Calls `listener` each time the app enters the background. Returns the unsubscribe function. */
  subscribeToBackground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") listener();
    });
    return () => subscription.remove();
  }
};
