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

test("two letters for one morning share one notification without diary text", async () => {
  await writeEntry(runtime, { title: "Secret", body: "secret" });
  await writeEntry(runtime, { body: "secret" });

  expect(await readSchedule()).toEqual([
    {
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
