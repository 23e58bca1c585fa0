import Constants from "expo-constants";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import AppText from "../../../components/common/AppText";
import Button from "../../../components/common/Button";
import Card from "../../../components/common/Card";
import InlineMessage from "../../../components/common/InlineMessage";
import LoadingIndicator from "../../../components/common/LoadingIndicator";
import ScrollScreen from "../../../components/common/ScrollScreen";
import { showErrorToast } from "../../../components/common/toast";
import Sheet from "../../../components/Paper/Sheet";
import { useRuntime } from "../../../contexts/RuntimeContext";
import { shareErrorLog } from "../../../features/errors/shareErrorLog";

const EXPLANATION =
  "When something fails, the time and the kind of failure are noted here. Your words, names and addresses never are, and the report leaves this device only if you share it.";

export default function ErrorLogScreen() {
  const { errorReporter, files, sharing } = useRuntime();
  const [lines, setLines] = useState(null);
  useEffect(() => {
    errorReporter.readLogLines().then(setLines);
  }, [errorReporter]);

  function shareReport() {
    const heading = `Dear Morrow ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
    shareErrorLog({ files, sharing }, [heading, ...lines]).catch((error) => {
      errorReporter.reportError("shareErrorLog", error);
      showErrorToast("The report couldn't be shared", "You can select its lines and copy them.");
    });
  }

  return (
    <ScrollScreen title="Problem report">
      {!lines && <LoadingIndicator />}
      {lines?.length === 0 && (
        <Sheet texture="laid">
          <InlineMessage
            className="py-6"
            icon="check"
            tint="mint"
            title="Nothing has gone wrong."
            message={EXPLANATION}
          />
        </Sheet>
      )}
      {lines?.length > 0 && (
        <>
          <AppText variant="secondary">{EXPLANATION}</AppText>
          <Button label="Share the report" onPress={shareReport} />
          <Card className="p-4">
            <AppText variant="label" selectable>
              {[...lines].reverse().join("\n\n")}
            </AppText>
          </Card>
        </>
      )}
    </ScrollScreen>
  );
}
