import { OTHER_PASSCODE, PASSCODE } from "../../dev/testLogins.cjs";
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

  test("stops working once the passcode is replaced", async () => {
    const { recoveryCode } = appLock.getState();

    await appLock.enableLock(OTHER_PASSCODE);

    expect(await appLock.verifyRecoveryCode(recoveryCode)).toBe(false);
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

  test.each([
    [60000, true],
    [60001, false]
  ])("after %i ms in a picker isUnlocked is %s", async (durationMs, expected) => {
    await appLock.runWithSystemUi(async () => leaveApp("background", durationMs));

    expect(appLock.getState().isUnlocked).toBe(expected);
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
