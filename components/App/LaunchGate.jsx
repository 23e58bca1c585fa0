import { useEffect, useState } from "react";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { useAppStateChange } from "../../contexts/useAppStateChange";
import { ignoreError } from "../../utils/async";
import MessageSheet from "../common/MessageSheet";
import Screen from "../common/Screen";

// The longest that the full load waits for the first screen to finish drawing.
const IDLE_TIMEOUT_MS = 500;

function selectLoadFailure(store) {
  const status = store.getLoadStatus();
  return status === "failed" || status === "unsupported" ? status : null;
}

/** Keeps the splash screen up until the fonts, the theme and the first rows are ready. */
export default function LaunchGate({ children }) {
  const runtime = useRuntime();
  const loadFailure = useStoreValue(selectLoadFailure);
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    if (isPrepared) return;
    const tasks = [runtime.fontLoader.loadBundledFonts(), runtime.prepareFirstScreen()];
    Promise.allSettled(tasks).then(() => setIsPrepared(true));
  }, [runtime, isPrepared]);

  useEffect(() => {
    if (isPrepared) runtime.appWindow.hideSplashScreen();
  }, [runtime, isPrepared]);

  const isOpen = isPrepared && !loadFailure;
  useEffect(() => {
    if (!isOpen) return undefined;
    const completeLaunch = () => runtime.completeLaunch().catch(ignoreError);
    const callbackId = requestIdleCallback(completeLaunch, { timeout: IDLE_TIMEOUT_MS });
    return () => cancelIdleCallback(callbackId);
  }, [runtime, isOpen]);

  useAppStateChange((appState) => {
    if (appState === "active" && isOpen) runtime.runDueTasks();
  });

  if (isOpen) return children;
  if (!loadFailure) return null;
  return (
    <Screen>
      {loadFailure === "unsupported" ? (
        <MessageSheet
          icon="update"
          mood="sad"
          title="This diary needs a newer Dear Morrow."
          message="Update the app to open it. Nothing has been changed."
        />
      ) : (
        <MessageSheet
          icon="book-alert-outline"
          mood="sad"
          title="Your diary couldn't be opened just now."
          message="Nothing has been changed or erased."
          action={{ label: "Try again", isBusy: !isPrepared, onPress: () => setIsPrepared(false) }}
        />
      )}
    </Screen>
  );
}
