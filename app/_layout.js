import { Stack } from "expo-router";
import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import LaunchGate from "../components/App/LaunchGate";
import MessageSheet from "../components/common/MessageSheet";
import Screen from "../components/common/Screen";
import ToastHost from "../components/common/ToastHost";
import NotificationRouter from "../components/Letter/NotificationRouter";
import LockGate from "../components/Lock/LockGate";
import RecoveryCodeDialog from "../components/Lock/RecoveryCodeDialog";
import { OverlayProvider } from "../contexts/OverlayContext";
import { useRuntime } from "../contexts/RuntimeContext";

// Puts Home under a screen that a link opens, so Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };

// On iOS 26 a swipe back can start anywhere, where it would compete with the photo strip.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function ErrorBoundary({ retry }) {
  const { appWindow } = useRuntime();
  useEffect(() => {
    appWindow.hideSplashScreen();
  }, [appWindow]);

  return (
    <Screen>
      <MessageSheet
        icon="water-outline"
        mood="sad"
        title="Something went wrong with this screen."
        message="Your diary is safe, and so is any page you were writing."
        action={{ label: "Try again", onPress: retry }}
      />
    </Screen>
  );
}

export default function RootLayout() {
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <LaunchGate>
      <LockGate>
        <OverlayProvider>
          <Stack screenOptions={{ ...SCREEN_OPTIONS, animation }} />
          <RecoveryCodeDialog />
        </OverlayProvider>
        <ToastHost />
      </LockGate>
      <NotificationRouter />
    </LaunchGate>
  );
}
