import "../support/nativeModuleMocks";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { clearLastNotificationResponse } from "expo-notifications";
import { ScrollView } from "react-native";
import { PASSCODE } from "../../dev/testLogins.cjs";
import { notifications } from "../../device/notifications";
import { deleteEntry } from "../../features/diary/trash";
import { createFakeServices } from "../support/fakeServices";
import { notificationSystem } from "../support/nativeNotificationMocks";
import {
  advanceTimers,
  enterPasscode,
  pressControl,
  renderApp,
  setAppState
} from "../support/renderApp";
import { launchRuntime, skipToNextMorning, writeEntry } from "../support/testRuntime";

const HIDDEN = { includeHiddenElements: true };

let services;

beforeEach(async () => {
  notificationSystem.permission = "unasked";
  clearLastNotificationResponse();
  services = await launchRuntime(createFakeServices({ notifications }));
});

async function tapNotification(data) {
  await act(async () => notificationSystem.tapNotification(data));
  await advanceTimers();
}

async function enableLock() {
  await services.appLock.enableLock(PASSCODE);
  await services.appLock.acknowledgeRecoveryCode();
}

describe("a letter's notification", () => {
  const queryEnvelope = (options) => screen.queryByLabelText("Open the letter from Sunny", options);
  let entryId;

  beforeEach(async () => {
    entryId = (await writeEntry(services, { body: "Soup" })).id;
    await skipToNextMorning(services);
  });

  test("opens the letter from a cold start", async () => {
    notificationSystem.tapNotification({ entryId });

    await renderApp(services);

    expect(queryEnvelope()).toBeOnTheScreen();
  });

  test("has Home behind the letter after a cold start", async () => {
    notificationSystem.tapNotification({ entryId });
    await renderApp(services);

    await pressControl("Back");

    expect(screen.getByRole("button", { name: "New entry" })).toBeOnTheScreen();
  });

  test("scrolls to the letter when its page is already open", async () => {
    await renderApp(services);
    await pressControl(/Soup/);
    ScrollView.prototype.scrollTo.mockClear();

    await tapNotification({ entryId });
    fireEvent(queryEnvelope(), "layout", { nativeEvent: { layout: { y: 2000 } } });

    expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBeGreaterThan(1500);
  });

  test("does not render the letter while locked", async () => {
    await enableLock();
    await renderApp(services);

    await tapNotification({ entryId });

    expect(queryEnvelope(HIDDEN)).toBeNull();
  });

  test("opens the letter after the unlock of a cold start", async () => {
    await enableLock();
    notificationSystem.tapNotification({ entryId });
    await renderApp(services);

    await enterPasscode(PASSCODE);

    expect(queryEnvelope()).toBeOnTheScreen();
  });

  test("offers to restore a deleted page", async () => {
    await deleteEntry(services.store, entryId);
    await renderApp(services);

    await tapNotification({ entryId });

    expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
  });

  test("says so when the page no longer exists", async () => {
    await renderApp(services);

    await tapNotification({ entryId: services.crypto.createUuid() });

    expect(screen.getByText(/This page/)).toBeOnTheScreen();
  });
});

describe("a tapped reminder", () => {
  test("opens the Editor from a cold start", async () => {
    notificationSystem.tapNotification({});

    await renderApp(services);

    expect(screen.getByLabelText("Entry text")).toBeOnTheScreen();
  });

  test("opens the Editor only after the unlock", async () => {
    await enableLock();
    await renderApp(services);

    await tapNotification({});

    expect(screen.queryByLabelText("Entry text", HIDDEN)).toBeNull();
    await enterPasscode(PASSCODE);
    expect(screen.getByLabelText("Entry text")).toBeOnTheScreen();
  });
});

describe("the reminder in Settings", () => {
  const DENIED_PATTERN = /^Notifications are off/;
  let store;

  beforeEach(async () => {
    ({ store } = await renderApp(services));
    await pressControl("Settings");
    await pressControl("Evening reminder", "switch");
  });

  test("stays off, with no permission prompt, when the chooser is cancelled", async () => {
    await pressControl("Cancel");

    expect(screen.getByRole("switch", { name: "Evening reminder" })).not.toBeChecked();
    expect(notificationSystem.permission).toBe("unasked");
  });

  test("stores the chosen time", async () => {
    await pressControl(/^(10|22):00/, "radio");
    await pressControl("15 minutes earlier");

    await pressControl("Remind me");

    expect(store.getSettings().reminderTime).toBe("21:45");
  });

  test("asks for permission and reaches the system's schedule", async () => {
    await pressControl("Remind me");

    expect(notificationSystem.requestsById.size).toBe(30);
    expect(screen.queryByText(DENIED_PATTERN)).toBeNull();
  });

  describe("with notifications blocked", () => {
    beforeEach(async () => {
      notificationSystem.permission = "blocked";
      await pressControl("Remind me");
    });

    test("leads to the system's settings", async () => {
      const openSettings = jest.spyOn(services.systemSettings, "openSettings");

      await pressControl("Allow notifications");

      expect(openSettings).toHaveBeenCalledTimes(1);
    });

    test("warns until they are allowed", async () => {
      expect(screen.getByText(DENIED_PATTERN)).toBeOnTheScreen();

      notificationSystem.permission = "granted";
      await setAppState("active");

      expect(screen.queryByText(DENIED_PATTERN)).toBeNull();
    });
  });
});
