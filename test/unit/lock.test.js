import { createHash } from "node:crypto";
import { OTHER_PASSCODE, PASSCODE } from "../../dev/testLogins.cjs";
import { yieldToEventLoop } from "../../utils/async";
import { createRange } from "../../utils/collections";
import { createFakeServices } from "../support/fakeServices";
import { launchRuntime } from "../support/testRuntime";

let runtime;
let appLock;

beforeEach(async () => {
  runtime = await launchRuntime();
  appLock = runtime.appLock;
  await appLock.enableLock(PASSCODE);
});

function enterWrongPasscodes(count) {
  return Promise.all(createRange(count).map(() => appLock.verifyPasscode(OTHER_PASSCODE)));
}

describe("the passcode", () => {
  test("rejects other digits", async () => {
    expect(await appLock.verifyPasscode(OTHER_PASSCODE)).toBe(false);
  });

  test("is accepted after four wrong tries", async () => {
    await enterWrongPasscodes(4);

    expect(await appLock.verifyPasscode(PASSCODE)).toBe(true);
  });

  test.each([
    [29999, false],
    [30000, true]
  ])("%i ms after five wrong tries and a relaunch verifies as %s", async (elapsedMs, expected) => {
    await enterWrongPasscodes(5);
    runtime.clock.advanceTime(elapsedMs);

    expect(await (await launchRuntime(runtime)).appLock.verifyPasscode(PASSCODE)).toBe(expected);
  });

  test("has a lockout of at most 30 s when the clock is set back", async () => {
    await enterWrongPasscodes(5);
    runtime.clock.setNow("2020-01-01T00:00:00Z");

    const { lockoutEndMs } = await appLock.readPasscodeStatus();

    expect(lockoutEndMs).toBe(Date.parse("2020-01-01T00:00:30Z"));
  });

  test("is hashed with a new salt each time", async () => {
    const firstHashes = await runtime.secrets.readSecret("passcodeHashes");

    await appLock.enableLock(PASSCODE);

    const secondHashes = await runtime.secrets.readSecret("passcodeHashes");
    expect(secondHashes.passcodeHash).not.toBe(firstHashes.passcodeHash);
  });
});

describe("the recovery code", () => {
  test("is accepted in lower case and with spaces", async () => {
    const typedCode = appLock.getState().recoveryCode.toLowerCase().replaceAll("-", " ");

    expect(await appLock.verifyRecoveryCode(typedCode)).toBe(true);
  });

  test("is shown again after an unlock while it is unacknowledged", async () => {
    const relaunchedLock = (await launchRuntime(runtime)).appLock;

    await relaunchedLock.unlockDiary();

    expect(relaunchedLock.getState().recoveryCode).toBe(appLock.getState().recoveryCode);
  });

  test("stays valid through a change of passcode while it is unacknowledged", async () => {
    const { recoveryCode } = appLock.getState();

    await appLock.enableLock(OTHER_PASSCODE);

    expect(await appLock.verifyRecoveryCode(recoveryCode)).toBe(true);
  });

  test("is not shown again once it is acknowledged", async () => {
    await appLock.acknowledgeRecoveryCode();

    await appLock.unlockDiary();

    expect(appLock.getState().recoveryCode).toBeNull();
  });

  test("is stored only as a hash once it is acknowledged", async () => {
    const code = appLock.getState().recoveryCode.replaceAll("-", "");

    await appLock.acknowledgeRecoveryCode();

    expect([...runtime.secrets.values.values()].join()).not.toContain(code);
  });
});

describe("after a change of passcode", () => {
  let oldCode;
  let newCode;

  beforeEach(async () => {
    oldCode = appLock.getState().recoveryCode;
    await appLock.acknowledgeRecoveryCode();
    await appLock.enableLock(OTHER_PASSCODE);
    newCode = appLock.getState().recoveryCode;
  });

  async function verifyCodesAfterRelaunch() {
    const { verifyRecoveryCode } = (await launchRuntime(runtime)).appLock;
    return { old: await verifyRecoveryCode(oldCode), new: await verifyRecoveryCode(newCode) };
  }

  test("both recovery codes work if the app ends before the acknowledgement", async () => {
    expect(await verifyCodesAfterRelaunch()).toEqual({ old: true, new: true });
  });

  test("only the new recovery code works after the acknowledgement", async () => {
    await appLock.acknowledgeRecoveryCode();

    expect(await verifyCodesAfterRelaunch()).toEqual({ old: false, new: true });
  });

  test("both recovery codes work if the acknowledgement cannot be stored", async () => {
    runtime.flags.failsSecrets = true;
    await appLock.acknowledgeRecoveryCode();
    runtime.flags.failsSecrets = false;

    expect(await verifyCodesAfterRelaunch()).toEqual({ old: true, new: true });
  });
});

describe("hashes stored by version 1.0", () => {
  const RECOVERY_CODE = "0123ABCD4567";
  const hashCode = (code) => createHash("sha256").update(`salt:${code}`).digest("hex");

  beforeEach(() =>
    runtime.secrets.writeSecret("passcodeHashes", {
      salt: "salt",
      passcodeLength: PASSCODE.length,
      passcodeHash: hashCode(PASSCODE),
      recoveryHash: hashCode(RECOVERY_CODE)
    })
  );

  test("verify the passcode", async () => {
    expect(await appLock.verifyPasscode(PASSCODE)).toBe(true);
  });

  test("verify the recovery code", async () => {
    expect(await appLock.verifyRecoveryCode(RECOVERY_CODE)).toBe(true);
  });

  test("keep the recovery code through an unacknowledged change of passcode", async () => {
    await appLock.enableLock(OTHER_PASSCODE);

    expect(await appLock.verifyRecoveryCode(RECOVERY_CODE)).toBe(true);
  });
});

describe("owner confirmation", () => {
  test("passes at once with the lock off", async () => {
    await appLock.disableLock();

    expect(await appLock.confirmOwner("Export")).toBe(true);
  });

  test.each([true, false])("resolves to the result %s of the check", async (isConfirmed) => {
    const confirmation = appLock.confirmOwner("Export");

    appLock.settleConfirmation(isConfirmed);

    expect(await confirmation).toBe(isConfirmed);
  });

  test("is refused when the app locks first", async () => {
    const confirmation = appLock.confirmOwner("Export");

    appLock.handleAppState("background");

    expect(await confirmation).toBe(false);
  });

  test("is refused while another one is open", async () => {
    appLock.confirmOwner("Export");

    expect(await appLock.confirmOwner("Export")).toBe(false);
  });
});

describe("locking", () => {
  function leaveApp(appState, durationMs) {
    appLock.handleAppState(appState);
    runtime.clock.advanceTime(durationMs);
    appLock.handleAppState("active");
  }

  test.each([
    ["background", false],
    ["inactive", true]
  ])("after the %s state isUnlocked is %s", (appState, expected) => {
    leaveApp(appState, 1);

    expect(appLock.getState().isUnlocked).toBe(expected);
  });

  test("waitForUnlock resolves only after the unlock", async () => {
    leaveApp("background", 1);
    const onResolved = jest.fn();
    appLock.waitForUnlock().then(onResolved);
    await yieldToEventLoop();
    expect(onResolved).not.toHaveBeenCalled();

    await appLock.unlockDiary();
    await yieldToEventLoop();

    expect(onResolved).toHaveBeenCalled();
  });

  test.each([
    [60000, true],
    [60001, false]
  ])("after %i ms in a picker isUnlocked is %s", async (durationMs, expected) => {
    await appLock.runWithSystemUi(async () => leaveApp("background", durationMs));

    expect(appLock.getState().isUnlocked).toBe(expected);
  });

  test("a picker that never settles gives no grace period after the screens remount", async () => {
    appLock.runWithSystemUi(() => new Promise(() => {}));
    appLock.handleUnmount();
    await appLock.unlockDiary();

    leaveApp("background", 1000);

    expect(appLock.getState().isUnlocked).toBe(false);
  });
});

test("a fresh install clears the secrets that an earlier one left", async () => {
  await runtime.secrets.writeSecret("syncCredentials", {});

  await launchRuntime(createFakeServices({ secrets: runtime.secrets }));

  expect([...runtime.secrets.values.keys()]).toEqual([]);
});

test("a relaunch of an empty diary keeps its secrets", async () => {
  const emptyRuntime = await launchRuntime();
  await emptyRuntime.secrets.writeSecret("syncCredentials", {});

  await launchRuntime(emptyRuntime);

  expect([...emptyRuntime.secrets.values.keys()]).toEqual(["syncCredentials"]);
});
