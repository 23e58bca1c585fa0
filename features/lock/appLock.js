import { createObservableState } from "../../utils/observable";
import { createPasscodes } from "./passcodes";

const SYSTEM_UI_GRACE_PERIOD_MS = 60000;

/**
 * When the diary is locked. The state applies only while the `lockEnabled` setting is on.
 * `lockCount` rises each time the app locks, `recoveryCode` is set until the user acknowledges it,
 * and `confirmation` is set while an action waits for the owner to be verified.
 */
export function createAppLock({ store, clock, crypto, secrets, errorReporter }) {
  const passcodes = createPasscodes({ clock, crypto, secrets });
  const { getState, updateState, subscribe } = createObservableState({
    isUnlocked: false,
    isForeground: false,
    lockCount: 0,
    recoveryCode: null,
    confirmation: null
  });
  const systemUiCalls = new Set();
  let gracePeriodStartMs = null;

  function settleConfirmation(isConfirmed) {
    getState().confirmation?.resolve(isConfirmed);
    updateState({ confirmation: null });
  }

  /** Resolves to whether the owner was verified. `title` names the action that is waiting. */
  async function confirmOwner(title) {
    if (!store.getSettings().lockEnabled) return true;
    if (!getState().isUnlocked || getState().confirmation) return false;
    return new Promise((resolve) => updateState({ confirmation: { title, resolve } }));
  }

  function lockDiary() {
    settleConfirmation(false);
    updateState({ isUnlocked: false, lockCount: getState().lockCount + 1 });
  }

  async function showPendingRecoveryCode() {
    updateState({ recoveryCode: await passcodes.readPendingRecoveryCode() });
  }

  async function unlockDiary() {
    // An authentication screen that outlasted the grace period must not lock the app again.
    if (gracePeriodStartMs !== null) gracePeriodStartMs = clock.getNow().getTime();
    updateState({ isUnlocked: true });
    await showPendingRecoveryCode().catch(errorReporter.createHandler("readRecoveryCode"));
  }

  /** Resolves at once unless the diary is locked. */
  async function waitForUnlock() {
    if (!store.getSettings().lockEnabled || getState().isUnlocked) return;
    await new Promise((resolve) => {
      const unsubscribe = subscribe(({ isUnlocked }) => {
        if (!isUnlocked) return;
        unsubscribe();
        resolve();
      });
    });
  }

  // "inactive" only hides the diary: iOS reports it for the biometric prompt itself.
  function handleAppState(appState) {
    const nowMs = clock.getNow().getTime();
    if (appState === "background") {
      if (systemUiCalls.size > 0) gracePeriodStartMs ??= nowMs;
      else lockDiary();
    }
    if (appState === "active" && gracePeriodStartMs !== null) {
      const elapsedMs = nowMs - gracePeriodStartMs;
      gracePeriodStartMs = null;
      if (elapsedMs < 0 || elapsedMs > SYSTEM_UI_GRACE_PERIOD_MS) lockDiary();
    }
    updateState({ isForeground: appState === "active" });
  }

  /** Runs `task`, which opens a picker, prompt or share sheet that may background the app. */
  async function runWithSystemUi(task) {
    const call = Symbol();
    systemUiCalls.add(call);
    try {
      return await task();
    } finally {
      systemUiCalls.delete(call);
    }
  }

  /** A picker that was open when Android destroyed the activity never settles. */
  function handleUnmount() {
    systemUiCalls.clear();
    gracePeriodStartMs = null;
    handleAppState("background");
  }

  /** Sets or replaces the passcode. The hash is stored before the setting that depends on it. */
  async function enableLock(passcode) {
    await passcodes.savePasscode(passcode);
    // Turning the setting on must not show the lock screen.
    updateState({ isUnlocked: true });
    if (!store.getSettings().lockEnabled) await store.updateSettings({ lockEnabled: true });
    await unlockDiary();
  }

  /** If the write fails, both codes stay valid and the next unlock shows the new one again. */
  function acknowledgeRecoveryCode() {
    updateState({ recoveryCode: null });
    return passcodes.commitRecoveryCode().catch(errorReporter.createHandler("commitRecoveryCode"));
  }

  async function disableLock() {
    await store.updateSettings({ lockEnabled: false });
    await passcodes.deletePasscode().catch(errorReporter.createHandler("deletePasscode"));
  }

  return {
    getState,
    subscribe,
    readPasscodeStatus: passcodes.readStatus,
    verifyPasscode: passcodes.verifyPasscode,
    verifyRecoveryCode: passcodes.verifyRecoveryCode,
    handleAppState,
    handleUnmount,
    runWithSystemUi,
    unlockDiary,
    waitForUnlock,
    enableLock,
    disableLock,
    acknowledgeRecoveryCode,
    confirmOwner,
    settleConfirmation
  };
}
