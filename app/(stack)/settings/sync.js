import ScrollScreen from "../../../components/common/ScrollScreen";
import SyncStatusSheet from "../../../components/Sync/SyncStatusSheet";
import { useObservable, useRuntime } from "../../../contexts/RuntimeContext";

export default function SyncScreen() {
  const { syncEngine, SyncSetup } = useRuntime();
  const isOff = useObservable(syncEngine, (state) => state.phase === "off");
  return (
    <ScrollScreen title="Sync">
      <SyncStatusSheet />
      {/* The key reloads the set-up when sync turns on or off. */}
      {SyncSetup && <SyncSetup key={isOff} onChange={syncEngine.syncNow} />}
    </ScrollScreen>
  );
}
