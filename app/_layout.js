import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import ErrorScreen from "../components/App/ErrorScreen";
import LaunchGate from "../components/App/LaunchGate";
import ToastHost from "../components/common/ToastHost";
import LockGate from "../components/Lock/LockGate";
import RecoveryCodeDialog from "../components/Lock/RecoveryCodeDialog";
import NotificationRouter from "../components/Notifications/NotificationRouter";
import { OverlayProvider } from "../contexts/OverlayContext";

// Puts Home under a screen that a link opens, so Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };

// On iOS 26 a swipe back can start anywhere, where it would compete with a page turn.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const ErrorBoundary = ErrorScreen;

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
