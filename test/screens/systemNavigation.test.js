import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { PASSCODE } from "../../dev/testLogins.cjs";
import {
  advanceTimers,
  enterPasscode,
  enterText,
  pressAndroidBack,
  pressControl,
  renderApp,
  resizeWindow,
  setAppState,
  swipeBack
} from "../support/renderApp";
import { launchRuntime, writeEntry } from "../support/testRuntime";

const isAndroid = Platform.OS === "android";
const goBackBySystem = isAndroid ? pressAndroidBack : swipeBack;

let runtime;

beforeEach(async () => {
  const services = await launchRuntime();
  await writeEntry(services, { title: "Ridge", photoContents: ["a"] });
  runtime = await renderApp(services);
});

async function lockApp() {
  await act(async () => {
    await runtime.appLock.enableLock(PASSCODE);
    await runtime.appLock.acknowledgeRecoveryCode();
  });
  await setAppState("background");
  await setAppState("active");
}

describe(`${isAndroid ? "Back" : "the back swipe"} in the Editor`, () => {
  beforeEach(() => pressControl("New entry"));

  test("leaves an unchanged page", async () => {
    await goBackBySystem();

    expect(screen.queryByLabelText("Entry text")).toBeNull();
    expect(screen.getByRole("button", { name: "New entry" })).toBeOnTheScreen();
  });

  test("keeps the text after Keep writing", async () => {
    enterText("Entry text", "unsaved");

    await goBackBySystem();
    await pressControl("Keep writing");

    expect(screen.getByLabelText("Entry text")).toHaveDisplayValue("unsaved");
  });

  test.each(["Discard", "Finish later"])("leaves after %s", async (choice) => {
    enterText("Entry text", "unsaved");

    await goBackBySystem();
    await pressControl(choice);

    expect(screen.getByRole("button", { name: "New entry" })).toBeOnTheScreen();
  });

  if (isAndroid) {
    test("closes only the question when pressed again", async () => {
      enterText("Entry text", "unsaved");

      await pressAndroidBack();
      await pressAndroidBack();

      expect(screen.getByLabelText("Entry text")).toHaveDisplayValue("unsaved");
    });
  }
});

describe("the photo viewer", () => {
  const queryViewer = () => screen.queryByLabelText("Photo viewer");

  beforeEach(async () => {
    await pressControl(/^Ridge/);
    await pressControl("Open photo 1 of 1");
  });

  test("is closed by a tapped notification", async () => {
    await act(async () => runtime.notifications.openNotification());
    await advanceTimers();

    expect(queryViewer()).toBeNull();
  });

  if (isAndroid) {
    test("is closed by Back, which stays on the page", async () => {
      await pressAndroidBack();

      expect(screen.getByRole("button", { name: "Open photo 1 of 1" })).toBeOnTheScreen();
    });

    test("is not closed by Back on the lock screen", async () => {
      await lockApp();

      await pressAndroidBack();
      await enterPasscode(PASSCODE);

      expect(queryViewer()).toBeOnTheScreen();
    });
  } else {
    test("is outside the stack, where the back swipe cannot start", () => {
      expect(queryViewer()).toBeOnTheScreen();
      expect(screen.UNSAFE_getByType("RNSScreenStack")).not.toContainElement(queryViewer());
    });

    test("is closed by VoiceOver's escape gesture", () => {
      fireEvent(queryViewer(), "accessibilityEscape");

      expect(queryViewer()).toBeNull();
    });
  }
});

if (!isAndroid) {
  test("the lock covers the window, above the stack and its back swipe", async () => {
    await lockApp();

    expect(screen.UNSAFE_getByType("RNSFullWindowOverlay")).toContainElement(
      screen.getByText("Enter your passcode")
    );
  });
}

describe("the keyboard toolbar at 200% text and 320 wide", () => {
  const selectHiddenKeyboard = useKeyboardState.getMockImplementation();
  const getToolbar = () => within(screen.UNSAFE_getAllByProps({ role: "toolbar" }).at(-1));

  beforeEach(async () => {
    useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 300 }));
    await resizeWindow({ width: 320, height: 640, fontScale: 2 });
    await pressControl("New entry");
  });

  afterEach(() => useKeyboardState.mockImplementation(selectHiddenKeyboard));

  test("keeps every control at 44 points", () => {
    for (const name of ["Mood: None", "Photo library", "Camera", "Hide keyboard"]) {
      expect(getToolbar().getByRole("button", { name })).toHaveStyle({ width: 44, height: 44 });
    }
  });

  test("keeps its only text on one line, in the width that is left", async () => {
    enterText("Entry text", "typed");

    await advanceTimers(5000);

    const status = getToolbar().getByText("Draft saved");
    expect(status).toHaveProp("numberOfLines", 1);
    expect(status).toHaveStyle({ flexShrink: 1 });
  });

  test("reaches the last mood", async () => {
    await pressControl("Mood: None");

    await pressControl("Angry", "radio");

    expect(getToolbar().getByRole("button", { name: "Mood: Angry" })).toBeOnTheScreen();
  });
});
