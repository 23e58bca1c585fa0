import { screen } from "@testing-library/react-native";
import { PASSCODE } from "../../dev/testLogins.cjs";
import {
  enterPasscode,
  enterText,
  pressControl,
  renderApp,
  setAppState
} from "../support/renderApp";
import { keepNewKey, launchSyncDevice, syncDevices } from "../support/syncDevices";
import { writeEntry } from "../support/testRuntime";

const NOTICE_NAME = /Sync is waiting for you/;

async function launchWithoutKey(cloud = new Map()) {
  const device = await launchSyncDevice(cloud, { cloudAsksForKey: true });
  await writeEntry(device, { body: "text" });
  return device;
}

test("the key that was saved is the one in use, although the app locked behind the share sheet", async () => {
  const device = await launchWithoutKey();
  await device.appLock.enableLock(PASSCODE);
  await device.appLock.acknowledgeRecoveryCode();
  const shareText = jest.spyOn(device.sharing, "shareText");
  await renderApp(device);
  for (const name of [...PASSCODE, NOTICE_NAME, "Save or copy the key"]) await pressControl(name);

  await setAppState("background");
  await setAppState("active");
  await enterPasscode(PASSCODE);
  await pressControl("I've kept my key");

  const [{ text }] = shareText.mock.lastCall;
  expect(await device.syncStore.diaryKey.readKey()).toBe(text.replaceAll("-", ""));
});

test("a later device is up to date once the key is entered", async () => {
  const cloud = new Map();
  const firstDevice = await launchWithoutKey(cloud);
  const diaryKey = await keepNewKey(firstDevice);
  await syncDevices(firstDevice);
  await renderApp(await launchWithoutKey(cloud));
  await pressControl(NOTICE_NAME);

  enterText("Diary key", diaryKey.toLowerCase());
  await pressControl("Continue");

  expect(screen.getByRole("heading", { name: "Up to date" })).toBeOnTheScreen();
});
