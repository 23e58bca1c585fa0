import ScrollScreen from "../../../components/common/ScrollScreen";
import AccountSection from "../../../components/Sync/AccountSection";
import ConnectForm from "../../../components/Sync/ConnectForm";
import KeyStep from "../../../components/Sync/KeyStep";
import SyncStatusSheet from "../../../components/Sync/SyncStatusSheet";
import { useObservable, useRuntime } from "../../../contexts/RuntimeContext";

export default function SyncScreen() {
  const { syncEngine, syncStore } = useRuntime();
  const phase = useObservable(syncEngine, (state) => state.phase);
  return (
    <ScrollScreen title="Sync">
      {phase === "needsKey" ? <KeyStep /> : <SyncStatusSheet />}
      {syncStore && (phase === "off" ? <ConnectForm /> : <AccountSection />)}
    </ScrollScreen>
  );
}
