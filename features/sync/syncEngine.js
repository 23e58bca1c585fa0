import { createTaskQueue } from "../../utils/async";
import { createObservableState } from "../../utils/observable";
import { runSync } from "./syncRun";
import { SyncError } from "./syncStore";

const CHANGE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 30 * 1000;
const MAX_RETRY_DELAY_MS = 15 * 60 * 1000;

/** Decides when sync runs. Its `phase` is "starting", "off", "syncing", "upToDate" or "paused". */
export function createSyncEngine(dependencies) {
  const { store, clock, syncStore } = dependencies;
  const { getState, updateState, subscribe } = createObservableState({
    phase: "starting",
    progress: null,
    pauseReason: null,
    syncedAt: null,
    unreadableCount: 0
  });
  const enqueueRun = createTaskQueue();
  let waitingRun = null;
  let cancelTimer = null;
  let transientFailureCount = 0;

  function scheduleRun(delayMs) {
    cancelTimer?.();
    cancelTimer = clock.startTimer(syncNow, delayMs);
  }

  function handleFailure(error) {
    const pauseReason = error instanceof SyncError ? error.reason : "deviceError";
    updateState({ phase: "paused", pauseReason, progress: null });
    if (!error.isTransient) return;
    scheduleRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** transientFailureCount, MAX_RETRY_DELAY_MS));
    transientFailureCount += 1;
  }

  async function attemptSync() {
    waitingRun = null;
    cancelTimer?.();
    if (!syncStore || !(await syncStore.status()).isConfigured) {
      updateState({ phase: "off" });
      return;
    }
    updateState({ phase: "syncing" });
    await store.loadAllRecords();
    const result = await runSync(dependencies, (progress) => updateState({ progress }));
    transientFailureCount = 0;
    updateState({ ...result, phase: "upToDate", progress: null, syncedAt: clock.getNow() });
  }

  /** Resolves, and never rejects, after a run that started after this call. */
  function syncNow() {
    waitingRun ??= enqueueRun(() => attemptSync().catch(handleFailure));
    return waitingRun;
  }

  // While paused, a change waits for the retry timer, a resume or "Sync now".
  store.subscribe((rows) => {
    const isActive = ["syncing", "upToDate"].includes(getState().phase);
    if (isActive && rows.some((row) => row.isUnsent)) scheduleRun(CHANGE_DELAY_MS);
  });

  return { getState, subscribe, syncNow };
}
