import { useEffect, useState } from "react";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { useAppStateChange } from "../../contexts/useAppStateChange";
import MessageSheet from "../common/MessageSheet";
import Screen from "../common/Screen";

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
    const { fontLoader, prepareFirstScreen, errorReporter } = runtime;
    Promise.all([
      fontLoader.loadBundledFonts().catch(errorReporter.createHandler("loadBundledFonts")),
      prepareFirstScreen().catch(errorReporter.createHandler("prepareFirstScreen"))
    ]).then(() => setIsPrepared(true));
  }, [runtime, isPrepared]);

  useEffect(() => {
    if (isPrepared) runtime.appWindow.hideSplashScreen();
  }, [runtime, isPrepared]);

  const isOpen = isPrepared && !loadFailure;
  useEffect(() => {
    if (!isOpen) return;
    runtime.scheduler
      .waitForIdle()
      .then(runtime.completeLaunch)
      .catch(runtime.errorReporter.createHandler("completeLaunch"));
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
          tint="sky"
          title="This diary needs a newer Dear Morrow."
          message="Update the app to open it. Nothing has been changed."
        />
      ) : (
        <MessageSheet
          icon="book-alert-outline"
          tint="sky"
          title="Your diary couldn't be opened just now."
          message="Nothing has been changed or erased."
          action={{ label: "Try again", isBusy: !isPrepared, onPress: () => setIsPrepared(false) }}
        />
      )}
    </Screen>
  );
}
