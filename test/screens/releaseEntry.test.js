import { appleModel, createCachedImage, storedValues } from "../support/nativeModuleMocks";
import { screen } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import { isTaskDefined } from "expo-task-manager";
import { Platform } from "react-native";
import { MS_PER_DAY } from "../../utils/dates";
import { notificationSystem } from "../support/nativeNotificationMocks";
import { enterText, pressControl, renderEntryPoint, setAppState } from "../support/renderApp";

const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

const renderReleaseEntry = () => renderEntryPoint(() => require("../../index"));

// index.js runs once, so these tests share one diary and each looks only for its own entry.
beforeEach(renderReleaseEntry);

function listCachedImages() {
  return CACHE_DIRECTORY_NAMES.flatMap((name) => new Directory(Paths.cache, name).list()).map(
    (file) => file.uri
  );
}

function findStoredRecord(tableName, isMatch) {
  return [...storedValues]
    .filter(([key]) => key.startsWith(`${tableName}/`))
    .map(([, text]) => JSON.parse(text).value)
    .find(isMatch);
}

async function saveEntry(body, { hasPhoto = false } = {}) {
  await pressControl("New entry");
  enterText("Entry text", body);
  if (hasPhoto) await pressControl("Add photos");
  await pressControl("Save");
  return findStoredRecord("entries", (entry) => entry.body === body);
}

test("an entry reaches the native storage", async () => {
  expect(await saveEntry("First page")).toMatchObject({ body: "First page", deleted: false });
});

test("a photo is resized and moved from the cache to the document directory", async () => {
  const entry = await saveEntry("With a photo", { hasPhoto: true });

  const photo = findStoredRecord("photos", ({ entryId }) => entryId === entry.id);
  expect(photo).toMatchObject({ width: 2048, height: 1536 });
  expect(new Directory(Paths.document, "photos").list()).toMatchObject([{ name: photo.fileName }]);
  expect(listCachedImages()).toEqual([]);
});

test("a launch deletes the images that an ended process left in the cache", async () => {
  screen.unmount();
  CACHE_DIRECTORY_NAMES.forEach((name) => createCachedImage(name));

  await renderReleaseEntry();

  expect(listCachedImages()).toEqual([]);
});

test("the background task is defined", () => {
  expect(isTaskDefined("deliver-letters")).toBe(true);
});

test("Sync offers the real store's form", async () => {
  await pressControl("Settings");

  await pressControl("Sync, Off");

  expect(screen.getByLabelText("Address")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("no reply is offered", async () => {
    expect((await saveEntry("On Android")).wantsReply).toBe(false);
  });
}

if (Platform.OS === "ios") {
  test("a notification is scheduled for 08:00", async () => {
    const { id } = await saveEntry("Notify me");

    expect([...notificationSystem.requestsById.values()]).toMatchObject([
      { content: { data: { entryId: id } }, trigger: { hour: 8, minute: 0 } }
    ]);
  });

  test("the on-device model writes the letter", async () => {
    const { id } = await saveEntry("Write back");
    jest.setSystemTime(Date.now() + 2 * MS_PER_DAY);

    await setAppState("active");

    expect(findStoredRecord("letters", (letter) => letter.id === id).body).toBe(
      "A letter from the model."
    );
    expect(appleModel.generateText).toHaveBeenCalledWith(
      [
        { role: "system", content: expect.not.stringContaining("Write back") },
        { role: "user", content: expect.stringContaining("Write back") }
      ],
      expect.objectContaining({ topP: 0.9 })
    );
  });
}
