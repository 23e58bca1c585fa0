import { createTaskQueue } from "../../utils/async";
import { createObservableState } from "../../utils/observable";
import { isOutOfSpaceError } from "../errors/failures";
import { createSyncRunner } from "./syncRun";
import { SyncError } from "./syncStore";

const CHANGE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 30 * 1000;
const MAX_RETRY_DELAY_MS = 15 * 60 * 1000;
// In any other phase, a change waits for the retry timer, a resume or the user.
const ACTIVE_PHASES = ["syncing", "incomplete", "upToDate"];

function getPauseReason(error) {
  if (error instanceof SyncError) return error.reason;
  return isOutOfSpaceError(error) ? "deviceFull" : "deviceError";
}

export function needsPassword({ phase, pauseReason }) {
  return phase === "paused" && pauseReason === "unauthorized";
}

function awaitsInput(state) {
  return state.phase === "needsKey" || needsPassword(state);
}

/**
 * Decides when sync runs. Its `phase` is "starting", "off", "needsKey" (see `keyStep`), "syncing",
 * "incomplete" (see `pendingCounts`), "upToDate" or "paused" (see `pauseReason`).
 */
export function createSyncEngine({
  store,
  syncStore,
  clock,
  files,
  photoStorage,
  photoCleaner,
  errorReporter
}) {
  const runSync = createSyncRunner({ store, syncStore, clock, files, photoStorage, photoCleaner });
  const { getState, updateState, subscribe } = createObservableState({
    phase: "starting",
    progress: null,
    keyStep: null,
    pauseReason: null,
    pendingCounts: null,
    syncedAt: null
  });
  const enqueueRun = createTaskQueue();
  let waitingRun = null;
  let cancelTimer = null;
  let retryCount = 0;
  let isCheckRequested = false;

  const setPhase = (phase, details) => updateState({ phase, progress: null, ...details });

  function scheduleRun(delayMs) {
    cancelTimer?.();
    cancelTimer = clock.startTimer(syncNow, delayMs);
  }

  function scheduleRetry() {
    scheduleRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
    retryCount += 1;
  }

  function handleResult(pendingCounts) {
    const isComplete = Object.values(pendingCounts).every((count) => count === 0);
    setPhase(isComplete ? "upToDate" : "incomplete", { pendingCounts, syncedAt: clock.getNow() });
    const awaitsOtherDevice = pendingCounts.incomingPhotoCount + pendingCounts.unreadableCount > 0;
    if (!awaitsOtherDevice) retryCount = 0;
    // A change during the run has set an earlier timer.
    else if (!cancelTimer) scheduleRetry();
  }

  function handleFailure(error) {
    if (error.reason === "disconnected") return setPhase("off");
    if (error.isKeyStep) return setPhase("needsKey", { keyStep: error.reason });
    if (error.isTransient) scheduleRetry();
    else errorReporter.reportError("runSync", error);
    if (error.isTransient && awaitsInput(getState())) return;
    setPhase("paused", { pauseReason: getPauseReason(error) });
  }

  async function attemptSync() {
    const checksPhotos = isCheckRequested;
    isCheckRequested = false;
    waitingRun = null;
    cancelTimer?.();
    cancelTimer = null;
    if (!syncStore || !(await syncStore.status()).isConfigured) return setPhase("off");
    // The form stays on screen when the user comes back from a password manager.
    if (!awaitsInput(getState())) setPhase("syncing");
    const onProgress = (progress) => setPhase("syncing", { progress });
    handleResult(await runSync({ checksPhotos, onProgress }));
  }

  /** Resolves, and never rejects, after a run that started after this call. */
  function syncNow() {
    waitingRun ??= enqueueRun(() => attemptSync().catch(handleFailure));
    return waitingRun;
  }

  /** A run that also compares every photo with the store, as one run a day does by itself. */
  function runFullSync() {
    isCheckRequested = true;
    return syncNow();
  }

  /** A run after the user has taken a key step or entered a new password. */
  function resumeSync() {
    setPhase("syncing");
    return syncNow();
  }

  store.subscribe((rows) => {
    const isActive = ACTIVE_PHASES.includes(getState().phase);
    if (isActive && rows.some((row) => row.isUnsent)) scheduleRun(CHANGE_DELAY_MS);
  });

  return { getState, subscribe, syncNow, runFullSync, resumeSync };
}
