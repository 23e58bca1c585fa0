import { expoModules } from "../support/nativeModuleMocks";
import { Directory, Paths } from "expo-file-system";
import { SecurityLevel } from "expo-local-authentication";
import { getCalendars } from "expo-localization";
import { AndroidImportance } from "expo-notifications";
import { Platform } from "react-native";
import { biometrics } from "../../device/biometrics";
import { clock } from "../../device/clock";
import { files } from "../../device/files";
import { createImageProcessor } from "../../device/imageProcessor";
import { notifications } from "../../device/notifications";
import { photoPermissions } from "../../device/photoPermissions";
import { notificationSystem } from "../support/nativeNotificationMocks";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const isAndroid = Platform.OS === "android";

beforeEach(() => jest.clearAllMocks());

describe("biometrics", () => {
  const { authenticateAsync, getEnrolledLevelAsync } = expoModules.ExpoLocalAuthentication;
  const getRequestedLevel = () => authenticateAsync.mock.lastCall[0].biometricsSecurityLevel;

  test.each([
    ["BIOMETRIC_WEAK", null],
    ["BIOMETRIC_STRONG", "fingerprint"]
  ])("with %s enrolled, the kind on offer is %s", async (levelName, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

    expect(await biometrics.getBiometricKind()).toBe(expected);
  });

  test("the unlock prompt accepts strong biometrics only", async () => {
    await biometrics.verifyBiometrics();

    expect(getRequestedLevel()).toBe("strong");
  });

  if (isAndroid) {
    test.each([
      [27, "strong"],
      [28, "weak"],
      [29, "weak"],
      [30, "strong"]
    ])(
      "on API %i the strongest level beside the device's PIN is %s",
      async (apiLevel, expected) => {
        jest.spyOn(Platform, "Version", "get").mockReturnValueOnce(apiLevel);
        getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

        await biometrics.verifyDeviceOwner();

        expect(getRequestedLevel()).toBe(expected);
      }
    );
  }
});

test("a refused library permission stops the picker on iOS only", async () => {
  expoModules.ExpoMediaLibraryNext.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPermissions.requestLibraryAccess()).toBe(isAndroid);
});

describe("the time zone", () => {
  test("follows the system without a restart", () => {
    getCalendars.mockReturnValue([{ timeZone: "Europe/London" }]);
    clock.getTimeZone();

    getCalendars.mockReturnValue([{ timeZone: "Asia/Tokyo" }]);

    expect(clock.getTimeZone()).toBe("Asia/Tokyo");
  });

  test.each([
    [null, 300, "Etc/GMT+5"],
    ["GMT+08:00", -480, "Etc/GMT-8"]
  ])("falls back from %s at offset %i to %s", (timeZone, offsetMinutes, expected) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(offsetMinutes);

    expect(clock.getTimeZone()).toBe(expected);
  });
});

describe("the image processor", () => {
  const { resizeImage } = createImageProcessor({ files });
  const outputDirectory = new Directory(Paths.cache, "ImageManipulator");

  afterEach(() => outputDirectory.delete());

  test.each([
    ["opaque.png", /\.jpeg$/],
    ["transparent.png", /\.webp$/]
  ])("encodes %s as %s", async (fileName, expectedPattern) => {
    expect((await resizeImage(`file:///${fileName}`, 2048)).uri).toMatch(expectedPattern);
  });

  test("leaves only its result in the cache", async () => {
    const { uri } = await resizeImage("file:///opaque.png", 2048);

    expect(outputDirectory.list().map((file) => file.uri)).toEqual([uri]);
  });
});

describe("notifications", () => {
  const { scheduleNotificationAsync } = expoModules.ExpoNotificationScheduler;
  const REMINDER = { id: "a", title: "T", body: "B", dueAt: "2027-01-08T02:30:00Z", entryId: null };
  const replaceSchedule = (items) => notifications.replaceSchedule(items, "America/New_York");

  afterEach(() => replaceSchedule([]));

  test("a fresh install is prompted for permission", async () => {
    notificationSystem.permission = "unasked";

    await notifications.requestPermission();

    expect(await notifications.hasPermission()).toBe(true);
  });

  if (isAndroid) {
    test("a blocked channel counts as no permission", async () => {
      await notifications.requestPermission();
      expoModules.ExpoNotificationChannelManager.getNotificationChannelAsync.mockResolvedValueOnce({
        importance: AndroidImportance.NONE
      });

      expect(await notifications.hasPermission()).toBe(false);
    });
  }

  test("the trigger is a wall-clock time on iOS and an instant on Android", async () => {
    await replaceSchedule([REMINDER]);

    expect(notificationSystem.requestsById.get("a").trigger).toEqual(
      isAndroid
        ? { type: "date", timestamp: Date.UTC(2027, 0, 8, 2, 30), channelId: "reminders" }
        : { type: "calendar", year: 2027, month: 1, day: 7, hour: 21, minute: 30, repeats: false }
    );
  });

  test("an unchanged item is not scheduled again", async () => {
    await replaceSchedule([REMINDER]);

    await replaceSchedule([REMINDER]);

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test("an item that an earlier process listed is scheduled again", async () => {
    notificationSystem.requestsById.set("a", { identifier: "a", content: {} });

    await replaceSchedule([REMINDER]);

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test("only the items that left the schedule are cancelled", async () => {
    await replaceSchedule([REMINDER, { ...REMINDER, id: "b" }]);

    await replaceSchedule([REMINDER]);

    expect([...notificationSystem.requestsById.keys()]).toEqual(["a"]);
  });

  test("a tap is delivered once", () => {
    const onOpen = jest.fn();
    notificationSystem.tapNotification({ entryId: "entry" });

    notifications.subscribeToOpen(onOpen)();
    notifications.subscribeToOpen(onOpen)();

    expect(onOpen.mock.calls).toEqual([["entry"]]);
  });
});
