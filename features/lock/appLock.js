import { ignoreError } from "../../utils/async";
import { createObservableState } from "../../utils/observable";
import { createPasscodes } from "./passcodes";

const SYSTEM_UI_GRACE_PERIOD_MS = 60000;

/**
 * When the diary is locked. The state applies only while the `lockEnabled` setting is on.
 * `lockCount` rises each time the app locks; `recoveryCode` is set until the user has seen it.
 */
export function createAppLock(services) {
  const { store, clock } = services;
  const passcodes = createPasscodes(services);
  const { getState, updateState, subscribe } = createObservableState({
    isUnlocked: false,
    isForeground: false,
    lockCount: 0,
    recoveryCode: null
  });
  let systemUiCount = 0;
  let gracePeriodStartMs = null;

  function lockDiary() {
    updateState({ isUnlocked: false, lockCount: getState().lockCount + 1 });
  }

  function unlockDiary() {
    // An authentication screen that outlasted the grace period must not lock the app again.
    if (gracePeriodStartMs !== null) gracePeriodStartMs = clock.getNow().getTime();
    updateState({ isUnlocked: true });
  }

  // "inactive" only hides the diary: iOS reports it for the biometric prompt itself.
  function handleAppState(appState) {
    const nowMs = clock.getNow().getTime();
    if (appState === "background") {
      if (systemUiCount > 0) gracePeriodStartMs ??= nowMs;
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
    systemUiCount += 1;
    try {
      return await task();
    } finally {
      systemUiCount -= 1;
    }
  }

  /** Sets or replaces the passcode. The hash is stored before the setting that depends on it. */
  async function enableLock(passcode) {
    const recoveryCode = await passcodes.savePasscode(passcode);
    unlockDiary();
    if (!store.getSettings().lockEnabled) await store.updateSettings({ lockEnabled: true });
    updateState({ recoveryCode });
  }

  async function disableLock() {
    await store.updateSettings({ lockEnabled: false });
    await passcodes.deletePasscode().catch(ignoreError);
  }

  return {
    getState,
    subscribe,
    readPasscodeStatus: passcodes.readStatus,
    verifyPasscode: passcodes.verifyPasscode,
    verifyRecoveryCode: passcodes.verifyRecoveryCode,
    handleAppState,
    runWithSystemUi,
    unlockDiary,
    enableLock,
    disableLock,
    dismissRecoveryCode: () => updateState({ recoveryCode: null })
  };
}
