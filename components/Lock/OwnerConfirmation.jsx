import { useRuntime } from "../../contexts/RuntimeContext";
import { useAndroidBack } from "../../contexts/useAndroidBack";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import LockLayer from "./LockLayer";
import LockLayout from "./LockLayout";
import OwnerCheck from "./OwnerCheck";

/** The screen that answers `useOwnerConfirmation`. */
export default function OwnerConfirmation({ title }) {
  const { appLock } = useRuntime();
  const confirmAction = () => appLock.settleConfirmation(true);
  const cancelAction = () => appLock.settleConfirmation(false);

  useAndroidBack(cancelAction);

  return (
    <LockLayer>
      <Screen>
        <ScreenHeader title={title} onBack={cancelAction} />
        <LockLayout>
          <OwnerCheck onVerified={confirmAction} onResetAllowed={confirmAction} />
        </LockLayout>
      </Screen>
    </LockLayer>
  );
}
