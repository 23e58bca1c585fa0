import { useEffect, useLayoutEffect } from "react";
import { AppState, View } from "react-native";
import { useObservable, useRuntime } from "../../contexts/RuntimeContext";
import { useLockState } from "../../contexts/useLockState";
import Screen from "../common/Screen";
import LockLayer from "./LockLayer";
import LockLayout from "./LockLayout";
import OwnerConfirmation from "./OwnerConfirmation";
import UnlockFlow from "./UnlockFlow";

/** Hides `children` instead of unmounting them, so unlocking returns to the same state. */
export default function LockGate({ children }) {
  const { appLock, errorReporter, screenPrivacy } = useRuntime();
  const { isEnabled, isLocked, isConcealed, lockCount } = useLockState();
  const confirmation = useObservable(appLock, (state) => state.confirmation);
  const isCovered = isConcealed || confirmation !== null;

  useLayoutEffect(() => {
    // The app can still be in the background. Subscribing in the same effect misses no change.
    const subscription = AppState.addEventListener("change", appLock.handleAppState);
    appLock.handleAppState(AppState.currentState === "background" ? "background" : "active");
    return () => {
      subscription.remove();
      // Nothing watches the app state while an error screen replaces this gate.
      appLock.handleUnmount();
    };
  }, [appLock]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const handleError = errorReporter.createHandler("protectScreen");
    screenPrivacy.setProtected(true).catch(handleError);
    return () => {
      screenPrivacy.setProtected(false).catch(handleError);
    };
  }, [errorReporter, screenPrivacy, isEnabled]);

  return (
    <>
      <View
        testID="diary-content"
        collapsable={false}
        aria-hidden={isCovered}
        className={`flex-1 ${isCovered ? "pointer-events-none invisible" : ""}`}
      >
        {children}
      </View>
      {confirmation && <OwnerConfirmation title={confirmation.title} />}
      {isConcealed && !confirmation && (
        <LockLayer>
          <Screen>
            {/* The key restarts the flow, so a half-finished reset does not outlive a relock. */}
            <LockLayout>{isLocked && <UnlockFlow key={lockCount} />}</LockLayout>
          </Screen>
        </LockLayer>
      )}
    </>
  );
}
