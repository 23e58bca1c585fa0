import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { KeyboardEvents, useKeyboardState } from "react-native-keyboard-controller";
import { createEditorSession } from "../../features/editor/editorSession";
import { createFakeServices } from "../support/fakeServices";
import {
  advanceTimers,
  enterText,
  pressAndroidBack,
  pressControl,
  renderApp,
  setAppState
} from "../support/renderApp";
import {
  createCachedFile,
  createDeferred,
  launchRuntime,
  listPhotoContents,
  writeEntry
} from "../support/testRuntime";

const selectVisibleKeyboard = (selector) => selector({ isVisible: true, height: 300 });

async function openNewEntry(services) {
  const runtime = await renderApp(services);
  await pressControl("New entry");
  return runtime;
}

/** The body that the Editor would show if the app were relaunched now. */
async function readStoredDraftBody(services) {
  return createEditorSession(await launchRuntime(services)).getFields().body;
}

function stubPickedPhotos(runtime, contents) {
  runtime.photoPicker.pickFromLibrary = () =>
    Promise.all(contents.map((content) => createCachedFile(runtime, content)));
}

test("saving an entry opens Cover on it", async () => {
  await openNewEntry();
  enterText("Title", "The long way home");
  enterText("Entry text", "I walked along the ridge.");
  await pressControl("Calm", "radio");

  await pressControl("Save");

  expect(screen.getByRole("tab", { name: "Cover" })).toBeSelected();
  expect(screen.getByRole("button", { name: /^The long way home, .*Calm$/ })).toBeOnTheScreen();
});

test("a failed save keeps the Editor open and says so", async () => {
  const runtime = await openNewEntry();
  enterText("Entry text", "text");
  jest.spyOn(runtime.storage, "setMany").mockRejectedValue(new Error("ENOSPC"));

  await pressControl("Save");

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Entry text")).toBeOnTheScreen();
});

test("Save waits for photos that iOS still loads after its picker has closed", async () => {
  const runtime = await openNewEntry();
  enterText("Entry text", "text");
  const pickerResult = createDeferred();
  runtime.photoPicker.pickFromLibrary = () => pickerResult.promise;
  await pressControl("Add photos");

  await pressControl("Save");
  await act(async () => pickerResult.resolve([await createCachedFile(runtime, "a")]));
  await advanceTimers();

  expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
});

test("Finish later cannot be chosen while a picker still loads its photos", async () => {
  const runtime = await openNewEntry();
  runtime.photoPicker.pickFromLibrary = () => createDeferred().promise;
  await pressControl("Add photos");

  await pressControl("Close");

  expect(screen.getByRole("button", { name: "Finish later" })).toBeDisabled();
});

test("the tools return as soon as the keyboard starts to close", async () => {
  await useKeyboardState.withImplementation(selectVisibleKeyboard, async () => {
    await openNewEntry();
    const [, handleWillHide] = KeyboardEvents.addListener.mock.calls.findLast(
      ([eventName]) => eventName === "keyboardWillHide"
    );

    act(() => handleWillHide());
    await advanceTimers();

    expect(screen.getByRole("radio", { name: "Happy" })).toBeOnTheScreen();
  });
});

if (Platform.OS === "android") {
  test("an entry opens without a selection command, which would drop its line height", async () => {
    const runtime = await launchRuntime();
    await writeEntry(runtime, { body: "text" });
    await renderApp(runtime);

    await pressControl(/^Add to today/);

    expect(screen.getByLabelText("Entry text").props.selection).toBeFalsy();
  });

  test("on Android 8 the input is no taller than the window", async () => {
    const getVersion = jest.spyOn(Platform, "Version", "get").mockReturnValue(27);

    await openNewEntry();

    getVersion.mockRestore();
    expect(screen.getByLabelText("Entry text")).toHaveStyle({ maxHeight: 844 });
  });
}

test("the mood can be chosen above the keyboard", async () => {
  await useKeyboardState.withImplementation(selectVisibleKeyboard, async () => {
    await openNewEntry();

    await pressControl("Mood: None");
    await pressControl("Happy", "radio");

    expect(screen.getByRole("button", { name: "Mood: Happy" })).toBeOnTheScreen();
  });
});

test("the native input is given the typed text, without which iOS does not grow it", async () => {
  await openNewEntry();

  enterText("Entry text", "typed");

  expect(screen.getByLabelText("Entry text")).toHaveProp("value", "typed");
});

test("the title keeps its style at the first character, which iOS may be composing", async () => {
  await openNewEntry();
  const emptyStyle = screen.getByLabelText("Title").props.style;

  enterText("Title", "ㅎ");

  expect(screen.getByLabelText("Title")).toHaveProp("style", emptyStyle);
});

test("a tapped notification does not cover an open Editor", async () => {
  const runtime = await launchRuntime();
  const { id } = await writeEntry(runtime, { body: "answered" });
  await openNewEntry(runtime);

  await act(async () => runtime.notifications.openNotification(id));

  expect(screen.getByLabelText("Entry text")).toBeOnTheScreen();
});

describe("the draft", () => {
  test("is stored after a pause of 1 s", async () => {
    const runtime = await openNewEntry();
    enterText("Entry text", "a pause");

    await advanceTimers(1000);

    expect(await readStoredDraftBody(runtime)).toBe("a pause");
  });

  test("is stored once in 6 s of typing without a pause", async () => {
    const runtime = await openNewEntry();
    const setMany = jest.spyOn(runtime.storage, "setMany");

    for (let length = 1; length <= 10; length += 1) {
      enterText("Entry text", "x".repeat(length));
      await advanceTimers(600);
    }

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test("is stored when the Editor fails to render", async () => {
    const runtime = await openNewEntry();
    enterText("Entry text", "typed just before");
    jest.spyOn(console, "error").mockImplementation(() => {});
    const failRender = () => {
      throw new Error("render failed");
    };

    await useKeyboardState.withImplementation(failRender, async () => {
      act(() => Dimensions.set({ window: { ...Dimensions.get("window"), width: 400 } }));
      await advanceTimers();
    });

    expect(screen.queryByLabelText("Entry text")).toBeNull();
    expect(await readStoredDraftBody(runtime)).toBe("typed just before");
  });

  test("of each postponed page is offered on Index", async () => {
    await renderApp();
    for (const body of ["First thought", "Second thought"]) {
      await pressControl("New entry");
      enterText("Entry text", body);
      await pressControl("Close");
      await pressControl("Finish later");
    }

    await pressControl(/^2 unfinished pages/);
    await pressControl(/^Second thought/);

    expect(screen.getByLabelText("Entry text")).toHaveDisplayValue("Second thought");
  });

  test("is stored when the app goes inactive straight after typing", async () => {
    const runtime = await openNewEntry();
    enterText("Entry text", "last line");

    await setAppState("inactive");

    expect(await readStoredDraftBody(runtime)).toBe("last line");
  });

  test("is stored before a picker opens", async () => {
    const runtime = await openNewEntry();
    runtime.photoPicker.pickFromLibrary = () => new Promise(() => {});
    enterText("Entry text", "before the picker");

    await pressControl("Add photos");

    expect(await readStoredDraftBody(runtime)).toBe("before the picker");
  });

  test("is intact when the app is backgrounded during 10 s storage reads", async () => {
    const services = createFakeServices();
    const session = createEditorSession(await launchRuntime(services));
    session.updateText("body", "keep me");
    await session.storeDraft();
    const slowStorage = {
      ...services.storage,
      setMany: jest.fn(),
      getMany: (keys) =>
        new Promise((resolve) => setTimeout(() => resolve(services.storage.getMany(keys)), 10000))
    };
    await renderApp({ ...services, storage: slowStorage });
    await advanceTimers(20000);

    await pressControl("New entry");
    await setAppState("background");
    await advanceTimers(20000);

    const writtenKeys = slowStorage.setMany.mock.calls.flatMap(([batch]) => Object.keys(batch));
    expect(writtenKeys.filter((key) => key.startsWith("local/draft/"))).toEqual([]);
    expect(screen.getByLabelText("Entry text")).toHaveDisplayValue("keep me");
  });
});

describe("leaving the Editor", () => {
  const exits = [
    ["the close button", () => pressControl("Close")],
    ...(Platform.OS === "android" ? [["Android Back", pressAndroidBack]] : [])
  ];

  test.each(exits)("by %s without changes asks nothing", async (_name, leaveEditor) => {
    await openNewEntry();

    await leaveEditor();

    expect(screen.getByRole("button", { name: "Write the first page" })).toBeOnTheScreen();
  });

  test.each(exits)("by %s with changes asks to discard", async (_name, leaveEditor) => {
    await openNewEntry();
    enterText("Entry text", "unsaved");

    await leaveEditor();

    expect(screen.getByText("Discard?")).toBeOnTheScreen();
  });
});

describe("photos", () => {
  test("a denied permission links to the system settings", async () => {
    const runtime = await openNewEntry();
    runtime.flags.deniesPhotos = true;

    await pressControl("Add photos");
    await pressControl("Open Settings");

    expect(runtime.systemSettings.getOpenCount()).toBe(1);
  });

  test("without a camera only the library is offered", async () => {
    const services = createFakeServices();
    services.flags.lacksCamera = true;

    await openNewEntry(services);

    expect(screen.getByRole("button", { name: "Add photos" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Take a photo" })).toBeNull();
  });

  test("an accessibility action reorders them", async () => {
    const runtime = await openNewEntry();
    stubPickedPhotos(runtime, ["a", "b"]);
    await pressControl("Add photos");

    fireEvent(screen.getByRole("button", { name: "Photo 1" }), "accessibilityAction", {
      nativeEvent: { actionName: "moveLater" }
    });
    await pressControl("Save");

    expect(listPhotoContents(runtime, runtime.store.getTimeline()[0].id)).toEqual(["b", "a"]);
  });

  test("an edit shows no photo controls until one is selected", async () => {
    const runtime = await launchRuntime();
    await writeEntry(runtime, { title: "Ridge", photoContents: ["a", "b"] });
    await renderApp(runtime);
    await pressControl(/^Ridge/);

    await pressControl("Edit");

    expect(screen.getByRole("button", { name: "Photo 2" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Remove photo" })).toBeNull();
  });

  test("Undo brings back the one that was removed", async () => {
    const runtime = await openNewEntry();
    stubPickedPhotos(runtime, ["a", "b"]);
    await pressControl("Add photos");
    await pressControl("Remove photo");

    await pressControl("Undo");

    expect(screen.getByRole("button", { name: "Photo 2" })).toBeSelected();
  });

  test("pressing one in Detail opens the viewer", async () => {
    const runtime = await launchRuntime();
    await writeEntry(runtime, { title: "Ridge", photoContents: ["a", "b"] });
    await renderApp(runtime);
    await pressControl(/^Ridge/);

    await pressControl("Open photo 2 of 2");

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });
});

test("a failed read shows an error screen whose retry opens the diary", async () => {
  const runtime = await launchRuntime();
  await writeEntry(runtime, { title: "Kept", body: "text" });
  jest.spyOn(runtime.storage, "getMany").mockRejectedValueOnce(new Error("EIO"));
  await renderApp(runtime);

  await pressControl("Try again");

  expect(screen.getByRole("button", { name: /^Kept/ })).toBeOnTheScreen();
});
