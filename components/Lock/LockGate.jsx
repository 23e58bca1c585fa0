import { useEffect, useLayoutEffect } from "react";
import { AppState, View } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useAppStateChange } from "../../contexts/useAppStateChange";
import { useLockState } from "../../contexts/useLockState";
import { ignoreError } from "../../utils/async";
import Screen from "../common/Screen";
import LockLayer from "./LockLayer";
import LockLayout from "./LockLayout";
import UnlockFlow from "./UnlockFlow";

/** Hides `children` instead of unmounting them, so unlocking returns to the same state. */
export default function LockGate({ children }) {
  const { appLock, screenPrivacy } = useRuntime();
  const { isEnabled, isLocked, isConcealed, lockCount } = useLockState();

  useAppStateChange(appLock.handleAppState);
  useLayoutEffect(() => {
    // The system can launch the app in the background to run its task.
    appLock.handleAppState(AppState.currentState === "background" ? "background" : "active");
    // Nothing watches the app state while an error screen replaces this gate.
    return () => appLock.handleAppState("background");
  }, [appLock]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    screenPrivacy.setProtected(true).catch(ignoreError);
    return () => {
      screenPrivacy.setProtected(false).catch(ignoreError);
    };
  }, [screenPrivacy, isEnabled]);

  return (
    <>
      <View
        testID="diary-content"
        collapsable={false}
        aria-hidden={isConcealed}
        className={`flex-1 ${isConcealed ? "pointer-events-none invisible" : ""}`}
      >
        {children}
      </View>
      {isConcealed && (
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
