import { useEffect } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import MessageSheet from "../common/MessageSheet";
import Screen from "../common/Screen";

/** The router's error boundary. An open Editor stores its draft as it unmounts. */
export default function ErrorScreen({ error, retry }) {
  const { appWindow, errorReporter } = useRuntime();
  useEffect(() => {
    appWindow.hideSplashScreen();
    errorReporter.reportError("render", error);
  }, [appWindow, errorReporter, error]);

  return (
    <Screen>
      <MessageSheet
        icon="water-outline"
        tint="sky"
        title="Something went wrong with this screen."
        message="Your diary is safe, and so is any page you were writing."
        action={{ label: "Try again", onPress: retry }}
      />
    </Screen>
  );
}
