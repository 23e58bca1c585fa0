import { act, screen } from "@testing-library/react-native";
import { openEditor } from "../../components/common/navigation";
import { MS_PER_DAY } from "../../utils/dates";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderApp,
  setAppState
} from "../support/renderApp";
import { seedEntries } from "../support/seedEntries";
import { launchWithEntries } from "../support/storedDiary";
import { launchRuntime } from "../support/testRuntime";

const queryButton = (name) => screen.queryByRole("button", { name });

describe("while the full load never finishes", () => {
  beforeEach(async () => {
    const services = await launchWithEntries(40);
    const storage = { ...services.storage, getAllKeys: () => new Promise(() => {}) };
    await renderApp({ ...services, storage });
  });

  async function savePage(entryDate) {
    await act(async () => openEditor({ entryDate }));
    await advanceTimers();
    enterText("Entry text", "Just saved");
    await pressControl("Save");
  }

  test("Save lands on the new cover, counted among all pages", async () => {
    await savePage("2027-01-07");

    expect(queryButton(/^Just saved/)).toBeOnTheScreen();
    expect(queryButton("41 of 41")).toBeOnTheScreen();
  });

  test("Save lands on a back-dated cover, which claims no position", async () => {
    await savePage("2026-12-01");

    expect(queryButton(/^Just saved/)).toBeOnTheScreen();
    expect(queryButton(/of 41/)).toBeNull();
  });

  test("the footer turns to the earlier page", async () => {
    await pressControl(/^day 0,/);

    await pressControl("Earlier page, Wednesday");

    expect(screen.getByText("day 1")).toBeOnTheScreen();
  });
});

describe("on a date with pages of earlier years", () => {
  let runtime;

  beforeEach(async () => {
    const services = await launchRuntime();
    await seedEntries(services, [
      { entryDate: "2023-01-07", body: "The new flat" },
      { entryDate: "2024-01-08", body: "Another day" },
      { entryDate: "2026-01-07", body: "Snow" }
    ]);
    runtime = await renderApp(services);
  });

  test("the envelope opens them in turn, and no other page", async () => {
    await pressControl(/^From you, four years ago/);

    await pressControl(/^Later page/);

    expect(screen.getByText("Snow")).toBeOnTheScreen();
  });

  test("the envelope is put away until the next day", async () => {
    await pressControl("Put away for today");
    expect(queryButton(/^From you/)).toBeNull();

    runtime.clock.advanceTime(MS_PER_DAY);
    await setAppState("active");

    expect(queryButton(/^From you, three years ago/)).toBeOnTheScreen();
  });

  test("a third card waits until one of the first two is dealt with", async () => {
    const letter = { body: "Dear friend", isUnread: true };
    const fields = { entryDate: "2026-11-01", createdAt: "2026-11-01T20:00:00.000Z", letter };
    await act(() => seedEntries(runtime, [{ ...fields, body: "Never backed up" }]));
    expect(screen.getAllByTestId("notice-card")).toHaveLength(2);

    await pressControl("Put away for today");

    expect(screen.getAllByTestId("notice-card")).toHaveLength(2);
  });

  test("the envelope stays away when it is switched off", async () => {
    await act(() => runtime.store.updateSettings({ showsPastPages: false }));

    expect(queryButton(/^From you/)).toBeNull();
  });
});

test("tapping the Cover tab again returns to the newest page", async () => {
  await renderApp(await launchWithEntries(3));
  await pressControl("Cover", "tab");
  await pressControl("Older entry");
  expect(queryButton("2 of 3")).toBeOnTheScreen();

  await pressControl("Cover", "tab");

  expect(queryButton("3 of 3")).toBeOnTheScreen();
});

test("Index offers to add to today's page only on its day", async () => {
  const runtime = await renderApp(await launchWithEntries(1));
  expect(queryButton("Add to today's page")).toBeOnTheScreen();

  runtime.clock.advanceTime(MS_PER_DAY);
  await setAppState("active");

  expect(queryButton("Add to today's page")).toBeNull();
});

test.each([
  ["Cover", /^day 0(January 7,|7 January) 2027Thursday$/],
  ["Gallery", /^day 0(January 7|7 January)Thursday$/]
])("%s titles an untitled page by its date and shows its words once", async (tabName, pattern) => {
  await renderApp(await launchWithEntries(1));

  await pressControl(tabName, "tab");

  expect(queryButton(/^day 0,/)).toHaveTextContent(pattern);
});
