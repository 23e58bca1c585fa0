import { act, screen } from "@testing-library/react-native";
import { PASSCODE } from "../../dev/testLogins.cjs";
import { decodeText } from "../../utils/bytes";
import {
  advanceTimers,
  pressAndroidBack,
  pressControl,
  renderApp,
  setAppState
} from "../support/renderApp";
import { seedEntries } from "../support/seedEntries";
import { createCachedFile, createDeferred, launchRuntime } from "../support/testRuntime";

let services;
let shareFile;

async function pressButtons(...names) {
  for (const name of names) await pressControl(name);
}

beforeEach(async () => {
  services = await launchRuntime();
  shareFile = jest.spyOn(services.sharing, "shareFile");
  await seedEntries(services, [
    { entryDate: "2026-03-02", title: "Soup", body: "A pot", letter: { body: "Dear you" } }
  ]);
});

describe("with the lock on", () => {
  beforeEach(async () => {
    await services.appLock.enableLock(PASSCODE);
    await services.appLock.acknowledgeRecoveryCode();
    await renderApp(services);
    await pressButtons(...PASSCODE, "Settings", "Make a book", "Make the book");
  });

  test("no book is made without the passcode", async () => {
    await pressAndroidBack();
    await advanceTimers();

    expect(shareFile).not.toHaveBeenCalled();
  });

  test("a book that is finished behind the lock screen is shared only after unlocking", async () => {
    const output = createDeferred();
    jest.spyOn(services.printer, "printToFile").mockReturnValue(output.promise);
    await pressButtons(...PASSCODE);
    await setAppState("background");
    await setAppState("active");

    await act(async () => output.resolve(await createCachedFile(services, "%PDF")));
    await advanceTimers();
    expect(shareFile).not.toHaveBeenCalled();

    await pressButtons(...PASSCODE);
    expect(shareFile).toHaveBeenCalledTimes(1);
  });
});

test("a page is shared without its letter when that is chosen", async () => {
  await renderApp(services);

  await pressButtons(/^Soup/, "More", "Share this page", "Just the page");

  const html = decodeText(await services.disk.readUri(shareFile.mock.lastCall[0].uri));
  expect(html).toContain("A pot");
  expect(html).not.toContain("Dear you");
});

test("a full disk is named as the reason that a book failed", async () => {
  jest.spyOn(services.printer, "printToFile").mockRejectedValue(new Error("ENOSPC"));
  await renderApp(services);

  await pressButtons("Settings", "Make a book", "Make the book");

  expect(screen.getByText("Free some space, then try again.")).toBeOnTheScreen();
});
