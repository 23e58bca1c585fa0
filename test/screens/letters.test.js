import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { openEditor, openLetter } from "../../components/common/navigation";
import { advanceTimers, enterText, pressControl, renderApp } from "../support/renderApp";
import { launchRuntime, skipToNextMorning, writeEntry } from "../support/testRuntime";

let runtime;
let entryId;

beforeEach(async () => {
  const services = await launchRuntime();
  services.letterWriter.write = async () => "Try the quince.";
  entryId = (await writeEntry(services, { body: "Tea." })).id;
  runtime = await renderApp(services);
});

async function deliverLetter() {
  await act(async () => {
    const delivery = skipToNextMorning(runtime);
    await jest.advanceTimersByTimeAsync(100);
    await delivery;
  });
  await advanceTimers();
}

test("a pal who is created in the Editor takes over its waiting letter", async () => {
  await act(async () => openEditor({ entryId }));
  await advanceTimers();
  await pressControl(/^Choose a pen pal/);
  await pressControl("New pal");
  enterText("Name", "Otto");

  await pressControl("Save");

  expect(runtime.store.getRecord("letters", entryId).penPalName).toBe("Otto");
});

test("an open search finds a letter that is delivered meanwhile", async () => {
  await pressControl("Search", "tab");
  enterText("Search entries", "quince");
  await advanceTimers(500);

  await deliverLetter();

  expect(screen.getByText("In a letter from Sunny")).toBeOnTheScreen();
});

test("a new layout does not scroll back to the letter once the reader has scrolled", async () => {
  await deliverLetter();
  await act(async () => openLetter(entryId));
  await advanceTimers();
  const envelope = screen.getByRole("button", { name: "Open the letter from Sunny" });
  const emitLayout = (y) => fireEvent(envelope, "layout", { nativeEvent: { layout: { y } } });
  ScrollView.prototype.scrollTo.mockClear();
  emitLayout(900);

  fireEvent(envelope, "scrollBeginDrag");
  emitLayout(1400);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
});
