import { act, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform
} from "react-native";
import { showToast } from "../../components/common/toast";
import { OTHER_PASSCODE, PASSCODE } from "../../dev/testLogins.cjs";
import {
  advanceTimers,
  enterPasscode,
  pressAndroidBack,
  pressControl,
  renderApp,
  setAppState
} from "../support/renderApp";
import { createDeferred, launchRuntime, writeEntry } from "../support/testRuntime";

let services;

beforeEach(async () => {
  services = await launchRuntime();
  await writeEntry(services, { title: "Secret", body: "text" });
  await services.appLock.enableLock(PASSCODE);
  await services.appLock.acknowledgeRecoveryCode();
});

const queryEntryRow = () => screen.queryByRole("button", { name: /^Secret/ });
const getDiaryContent = () => screen.getByTestId("diary-content", { includeHiddenElements: true });

test("a locked launch neither draws nor exposes the diary", async () => {
  await renderApp(services);

  expect(queryEntryRow()).toBeNull();
  expect(getDiaryContent()).toHaveStyle({ opacity: 0, pointerEvents: "none" });
});

test("a toast is announced only once the diary is unlocked", async () => {
  await renderApp(services);

  await act(async () => showToast({ title: "Secret" }));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith("Secret");

  await enterPasscode(PASSCODE);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Secret");
});

test("the app switcher is protected while the lock is on", async () => {
  await renderApp(services);

  expect(services.screenPrivacy.isProtected()).toBe(true);
});

test("the diary is hidden while the app is inactive", async () => {
  services.flags.hasBiometrics = true;
  await renderApp(services);

  await setAppState("inactive");

  expect(getDiaryContent()).toHaveStyle({ opacity: 0 });
});

test("Back while locked does not change the screen behind the lock", async () => {
  await renderApp(services);
  for (const name of [...PASSCODE, "Settings"]) await pressControl(name);
  await setAppState("background");
  await setAppState("active");

  await pressAndroidBack();
  await enterPasscode(PASSCODE);

  expect(screen.getByRole("switch", { name: "Lock" })).toBeOnTheScreen();
});

test.each([
  ["inactive", true],
  ["inactive", false],
  ["background", true],
  ["background", false]
])(
  "a biometric prompt that makes the app %s and returns %s is shown once",
  async (appState, isVerified) => {
    const prompt = createDeferred();
    services.flags.hasBiometrics = true;
    jest.spyOn(services.biometrics, "verifyBiometrics").mockReturnValue(prompt.promise);
    await renderApp(services);

    await setAppState(appState);
    await act(async () => prompt.resolve(isVerified));
    await setAppState("active");

    expect(services.biometrics.verifyBiometrics).toHaveBeenCalledTimes(1);
    expect(queryEntryRow() !== null).toBe(isVerified);
  }
);

test("a secure storage failure stays locked and can be retried", async () => {
  services.flags.failsSecrets = true;
  await renderApp(services);
  services.flags.failsSecrets = false;

  await pressControl("Try again");

  expect(screen.getByText("Enter your passcode")).toBeOnTheScreen();
});

test.each([true, false])(
  "with the hash gone, device authentication %s decides on a new passcode",
  async (isOwner) => {
    services.secrets.values.clear();
    services.flags.rejectsAuthentication = !isOwner;
    await renderApp(services);

    await pressControl("Choose a new passcode");

    expect(screen.queryByText("Choose a passcode of 4 to 6 digits") !== null).toBe(isOwner);
  }
);

test("the keypad starts afresh when the 30 s wait ends", async () => {
  await renderApp(services);
  await enterPasscode(OTHER_PASSCODE.repeat(5));

  services.clock.advanceTime(30000);
  await advanceTimers(500);

  expect(screen.getByText("Enter your passcode")).toBeOnTheScreen();
});

test("a recovery code that was never acknowledged is shown after the next unlock", async () => {
  await services.appLock.enableLock(OTHER_PASSCODE);
  await renderApp(services);

  await enterPasscode(OTHER_PASSCODE);

  expect(screen.getByText(services.appLock.getState().recoveryCode)).toBeOnTheScreen();
});

test("a keyboard that opens behind the lock is dismissed", async () => {
  await renderApp(services);
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: {} }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("Back while locked leaves the app", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockClear();
    await renderApp(services);

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

describe("owner confirmation", () => {
  let onSettled;

  beforeEach(async () => {
    const { appLock } = await renderApp(services);
    await enterPasscode(PASSCODE);
    onSettled = jest.fn();
    await act(async () => void appLock.confirmOwner("Export a backup").then(onSettled));
  });

  test("passes with the passcode", async () => {
    await enterPasscode(PASSCODE);

    expect(onSettled).toHaveBeenCalledWith(true);
  });

  test("stays open after a wrong passcode", async () => {
    await enterPasscode(OTHER_PASSCODE);

    expect(onSettled).not.toHaveBeenCalled();
  });

  test("is refused by going back, which leaves the diary unlocked", async () => {
    await (Platform.OS === "android" ? pressAndroidBack() : pressControl("Back"));

    expect(onSettled).toHaveBeenCalledWith(false);
    expect(queryEntryRow()).toBeOnTheScreen();
  });
});
