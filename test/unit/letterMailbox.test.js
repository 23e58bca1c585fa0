import { deleteEntry, restoreEntry } from "../../features/diary/trash";
import { markLetterRead } from "../../features/letters/letterActions";
import { createRuntime } from "../../features/runtime";
import { createRange } from "../../utils/collections";
import { shiftDateKey } from "../../utils/dates";
import { seedEntries } from "../support/seedEntries";
import { launchRuntime, writeEntry } from "../support/testRuntime";

let runtime;
let entryIds;

// Newest first. The letters of the newest and the oldest entry are unread.
beforeEach(async () => {
  runtime = await launchRuntime();
  const fieldsList = createRange(30).map((index) => ({
    entryDate: shiftDateKey("2027-01-06", -index),
    body: `day ${index}`,
    letter: { body: "Hello.", isUnread: index % 29 === 0 }
  }));
  entryIds = (await seedEntries(runtime, fieldsList)).map((entry) => entry.id);
});

function listUnreadIds() {
  return runtime.mailbox.getState().unreadLetters.map((letter) => letter.id);
}

test("the mailbox lists every letter, newest first", () => {
  expect(runtime.mailbox.listLetters().map((letter) => letter.id)).toEqual(entryIds);
});

test("reading a letter takes it out of the unread ones", async () => {
  await markLetterRead(runtime.store, entryIds[0]);

  expect(listUnreadIds()).toEqual([entryIds[29]]);
});

test("the letter of a deleted page is not counted", async () => {
  await deleteEntry(runtime.store, entryIds[29]);

  expect(listUnreadIds()).toEqual([entryIds[0]]);
});

test("the letter of a restored page is counted again", async () => {
  await deleteEntry(runtime.store, entryIds[0]);

  await restoreEntry(runtime, entryIds[0]);

  expect(listUnreadIds()).toEqual([entryIds[0], entryIds[29]]);
});

test("the count is marked incomplete until the full load has found older letters", async () => {
  runtime = createRuntime(runtime);
  const describeCount = () => [listUnreadIds().length, runtime.mailbox.getState().isComplete];
  await runtime.prepareFirstScreen();
  const countAtFirstScreen = describeCount();

  await runtime.completeLaunch();

  expect([countAtFirstScreen, describeCount()]).toEqual([
    [1, false],
    [2, true]
  ]);
});

test("a save lists no table", async () => {
  const listRecords = jest.spyOn(runtime.store, "listRecords");

  await writeEntry(runtime, { body: "text" });

  expect(listRecords).not.toHaveBeenCalledWith("letters");
});

test("an answered page is edited before the full load", async () => {
  runtime = createRuntime(runtime);
  await runtime.prepareFirstScreen();

  await writeEntry(runtime, { entryId: entryIds[0], body: "edited" });

  expect(runtime.store.getLoadStatus()).toBe("partial");
});
