import { useObservable, useRuntime, useStoreValue } from "../../contexts/RuntimeContext";

/** The phase to show: sync is not up to date while a change waits for its run. */
export function useSyncPhase() {
  const phase = useObservable(useRuntime().syncEngine, (state) => state.phase);
  const hasUnsentRecords = useStoreValue(
    (store) => phase === "upToDate" && store.countUnsentRecords() > 0
  );
  return hasUnsentRecords ? "syncing" : phase;
}
