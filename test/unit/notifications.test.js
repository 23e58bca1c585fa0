import { deleteEntry } from "../../features/diary/trash";
import { yieldToEventLoop } from "../../utils/async";
import { launchRuntime, skipToNextMorning, writeEntry } from "../support/testRuntime";

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
});

async function readSchedule() {
  await yieldToEventLoop();
  return runtime.notifications.getSchedule();
}

test("permission is not requested before a reply is", async () => {
  const requestPermission = jest.spyOn(runtime.notifications, "requestPermission");

  await writeEntry(runtime, { body: "text", wantsReply: false });
  await runtime.runDueTasks();

  expect(requestPermission).not.toHaveBeenCalled();
});

test("the first reply asks for permission", async () => {
  runtime.flags.needsNotificationPrompt = true;

  await writeEntry(runtime, { body: "text" });

  expect(await readSchedule()).toHaveLength(1);
});

test("two letters for one morning share one notification without diary text", async () => {
  await writeEntry(runtime, { title: "Secret", body: "secret" });
  await writeEntry(runtime, { body: "secret" });

  expect(await readSchedule()).toEqual([
    {
      id: expect.any(String),
      title: "Good morning",
      body: "Open Dear Morrow for your pen pal's reply.",
      dueAt: "2027-01-08T08:00:00.000Z",
      entryId: expect.any(String)
    }
  ]);
});

test("the notification moves to the remaining letter when one is cancelled", async () => {
  const remainingEntry = await writeEntry(runtime, { body: "first" });
  const deletedEntry = await writeEntry(runtime, { body: "second" });

  await deleteEntry(runtime.store, deletedEntry.id);

  expect(await readSchedule()).toMatchObject([{ entryId: remainingEntry.id }]);
});

test("the notification is cancelled with its last letter", async () => {
  const entry = await writeEntry(runtime, { body: "text" });

  await deleteEntry(runtime.store, entry.id);

  expect(await readSchedule()).toEqual([]);
});

test("a letter is delivered when notifications are denied", async () => {
  runtime.flags.deniesNotifications = true;
  const entry = await writeEntry(runtime, { body: "text" });

  await skipToNextMorning(runtime);

  expect(runtime.store.getRecord("letters", entry.id).state).toBe("delivered");
});

test("a letter's notification moves to 08:00 in the time zone of the next resume", async () => {
  await writeEntry(runtime, { body: "text" });
  runtime.clock.setTimeZone("America/New_York");

  await runtime.runDueTasks();

  expect(await readSchedule()).toMatchObject([{ dueAt: "2027-01-08T13:00:00.000Z" }]);
});

test("a scheduling failure is logged and does not fail the save", async () => {
  jest.spyOn(runtime.notifications, "replaceSchedule").mockRejectedValue(new RangeError());

  await writeEntry(runtime, { body: "text" });
  await readSchedule();

  expect((await runtime.errorReporter.readLogLines())[0]).toMatch(
    "scheduleNotifications RangeError"
  );
});

describe("the evening reminder", () => {
  const setReminderTime = (reminderTime) => runtime.store.updateSettings({ reminderTime });

  async function listReminderTimes() {
    return (await readSchedule()).filter(({ entryId }) => !entryId).map(({ dueAt }) => dueAt);
  }

  const getNextReminderTime = async () => (await listReminderTimes())[0];

  test("is off on a fresh install", async () => {
    expect(await readSchedule()).toEqual([]);
  });

  test("covers 30 days, starting today", async () => {
    await setReminderTime("21:30");

    const times = await listReminderTimes();
    expect(times).toHaveLength(30);
    expect([times[0], times[29]]).toEqual(["2027-01-07T21:30:00.000Z", "2027-02-05T21:30:00.000Z"]);
  });

  test("starts tomorrow when its time has passed", async () => {
    await setReminderTime("19:00");

    expect(await getNextReminderTime()).toBe("2027-01-08T19:00:00.000Z");
  });

  test("skips a day that has an entry", async () => {
    await setReminderTime("21:30");

    await writeEntry(runtime, { body: "text", wantsReply: false });

    expect(await getNextReminderTime()).toBe("2027-01-08T21:30:00.000Z");
  });

  test("is not skipped for an entry about another day", async () => {
    await setReminderTime("21:30");

    await writeEntry(runtime, { entryDate: "2027-01-05", body: "text" });

    expect(await getNextReminderTime()).toBe("2027-01-07T21:30:00.000Z");
  });

  test("returns when the day's only entry is deleted", async () => {
    await setReminderTime("21:30");
    const entry = await writeEntry(runtime, { body: "text", wantsReply: false });

    await deleteEntry(runtime.store, entry.id);

    expect(await getNextReminderTime()).toBe("2027-01-07T21:30:00.000Z");
  });

  test("after midnight is skipped when the evening before has an entry", async () => {
    await setReminderTime("00:30");

    await writeEntry(runtime, { body: "text" });

    expect(await getNextReminderTime()).toBe("2027-01-09T00:30:00.000Z");
  });

  test("keeps its wall-clock time across daylight saving", async () => {
    runtime.clock.setTimeZone("Europe/London");
    runtime.clock.setNow("2027-03-27T12:00:00Z");

    await setReminderTime("21:00");

    expect((await listReminderTimes()).slice(0, 2)).toEqual([
      "2027-03-27T21:00:00.000Z",
      "2027-03-28T20:00:00.000Z"
    ]);
  });

  test("follows the time zone on resume", async () => {
    await setReminderTime("21:00");
    runtime.clock.setTimeZone("America/New_York");

    await runtime.runDueTasks();

    expect(await getNextReminderTime()).toBe("2027-01-08T02:00:00.000Z");
  });

  test("has the same fixed words every day", async () => {
    await writeEntry(runtime, { title: "Secret", body: "secret", wantsReply: false });

    await setReminderTime("21:00");

    const texts = (await readSchedule()).map(({ title, body }) => `${title} ${body}`);
    expect([...new Set(texts)]).toEqual([
      "Dear future me, Today's page is here, if you'd like it."
    ]);
  });

  test("leaves a letter's notification when it is switched off", async () => {
    await setReminderTime("21:00");
    const entry = await writeEntry(runtime, { body: "text" });

    await setReminderTime(null);

    expect(await readSchedule()).toMatchObject([{ entryId: entry.id }]);
  });

  test("is scheduled on the resume after notifications are allowed", async () => {
    runtime.flags.deniesNotifications = true;
    await setReminderTime("21:00");
    await readSchedule();
    runtime.flags.deniesNotifications = false;

    await runtime.runDueTasks();

    expect(await getNextReminderTime()).toBe("2027-01-07T21:00:00.000Z");
  });
});
