import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { version } from "../../package.json";
import { FIXED_LETTER } from "../standins/fakeLetterWriter";
import { createFakeServices } from "../support/fakeServices";
import { advanceTimers, enterText, pressControl, renderApp } from "../support/renderApp";
import { launchRuntime, skipToNextMorning, writeEntry } from "../support/testRuntime";

describe("with an answered entry", () => {
  beforeEach(async () => {
    const runtime = await launchRuntime();
    await writeEntry(runtime, {
      entryDate: "2027-01-07",
      title: "Soup",
      body: "At the café",
      mood: "calm"
    });
    await skipToNextMorning(runtime);
    await renderApp(runtime);
  });

  test("Gallery shows its card", async () => {
    await pressControl("Gallery", "tab");

    expect(screen.getByTestId("gallery-card")).toHaveTextContent(/Soup/);
  });

  test("Calendar tints its day", async () => {
    await pressControl("Calendar", "tab");

    expect(screen.getByTestId("day-2027-01-07")).toHaveStyle({ backgroundColor: "#9ADBC1" });
  });

  test("Search finds it", async () => {
    await pressControl("Search", "tab");

    enterText("Search entries", "cafe");
    await advanceTimers();

    expect(screen.getByTestId("search-match")).toHaveTextContent("café");
  });

  test("its envelope opens to the letter", async () => {
    await pressControl(/A letter from Sunny/);

    await pressControl("Open the letter from Sunny");

    expect(screen.getByText(FIXED_LETTER)).toBeOnTheScreen();
  });

  test("a theme reaches NativeWind's classes", async () => {
    await pressControl("Settings");

    await pressControl("Lamplight", "radio");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#F6ECDB" });
  });

  test.each([
    [/^Pen pals/, "Letters to reread"],
    [/^Backup/, "The file is not encrypted"],
    [/^Recently deleted/, "Nothing is waiting here."],
    [/^About/, `Version ${version}`]
  ])("the Settings row %s opens its screen", async (rowName, expectedText) => {
    await pressControl("Settings");

    await pressControl(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test("without a LetterWriter or a SyncStore, Settings offers neither", async () => {
  await renderApp(createFakeServices({ letterWriter: undefined }));

  await pressControl("Settings");

  expect(screen.queryByRole("switch", { name: "Letters" })).toBeNull();
  expect(screen.queryByText("Sync")).toBeNull();
});

test("an unknown link leads back to the diary", async () => {
  await renderApp();

  await act(async () => router.navigate("/no/such/page"));
  await pressControl("Open my diary");

  expect(screen.getByRole("button", { name: "New entry" })).toBeOnTheScreen();
});

test("a render error shows a screen whose retry recovers", async () => {
  const runtime = await renderApp();
  console.error.mockImplementation(() => {});
  const createUuid = jest.spyOn(runtime.crypto, "createUuid").mockImplementation(() => {
    throw new Error("Injected render fault");
  });

  await pressControl("New entry");
  createUuid.mockRestore();
  await pressControl("Try again");

  expect(screen.queryByText("Something went wrong with this screen.")).toBeNull();
  expect(screen.getAllByRole("button").length).toBeGreaterThan(0);
});
