import { act, screen } from "@testing-library/react-native";
import { PASSCODE } from "../../dev/testLogins.cjs";
import { pressAndroidBack, pressControl, renderApp, setAppState } from "../support/renderApp";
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
  for (const digit of PASSCODE) await pressControl(digit);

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
