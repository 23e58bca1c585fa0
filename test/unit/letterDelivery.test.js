import { deleteEntry, purgeEntries, restoreEntry } from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { setLettersEnabled, setWantsReply } from "../../features/letters/letterActions";
import { transitionLetter } from "../../features/letters/letterState";
import { FIXED_LETTER } from "../standins/fakeLetterWriter";
import { createFakeServices } from "../support/fakeServices";
import { connectBatchStore, syncDevices } from "../support/syncDevices";
import { launchRuntime, listBodies, skipToNextMorning, writeEntry } from "../support/testRuntime";

const DUE_AT = "2027-01-08T08:00:00.000Z";

let runtime;
let entry;

beforeEach(async () => {
  runtime = await launchRuntime();
  entry = await writeEntry(runtime, { body: "A pot of soup" });
});

function getLetter(entryId = entry.id) {
  return runtime.store.getRecord("letters", entryId);
}

describe("a requested letter", () => {
  test("is pending until 08:00 the next day", () => {
    expect(getLetter()).toMatchObject({ state: "pending", dueAt: DUE_AT, penPalName: "Sunny" });
  });

  test("is delivered by a timer while the app is open", async () => {
    runtime.clock.setNow(DUE_AT);

    await runtime.clock.runDueTimers();

    expect(getLetter()).toMatchObject({
      state: "delivered",
      body: FIXED_LETTER,
      deliveredAt: DUE_AT
    });
  });

  test("is written before a later one", async () => {
    runtime.clock.advanceTime(1000);
    await writeEntry(runtime, { body: "Before bed" });

    await skipToNextMorning(runtime);

    expect(runtime.prompts[0]).toContain("A pot of soup");
  });

  test("is recovered when a crash left it generating", async () => {
    runtime.clock.setNow(DUE_AT);
    await runtime.store.runTransaction((transaction) =>
      transitionLetter(transaction, entry.id, "start")
    );

    runtime = await launchRuntime(runtime);

    expect(getLetter()).toMatchObject({ state: "delivered", attempts: 0 });
  });
});

describe("no letter is created", () => {
  test("with the reply switched off", async () => {
    const { id } = await writeEntry(runtime, { body: "text", wantsReply: false });

    expect(getLetter(id)).toBeUndefined();
  });

  test("with letters switched off", async () => {
    await setLettersEnabled(runtime.store, false);

    expect(getLetter((await writeEntry(runtime, { body: "text" })).id)).toBeUndefined();
  });

  test("without a LetterWriter", async () => {
    runtime = await launchRuntime(createFakeServices({ letterWriter: undefined }));

    expect(getLetter((await writeEntry(runtime, { body: "text" })).id)).toBeUndefined();
  });
});

describe.each([
  ["switching the reply off", () => writeEntry(runtime, { entryId: entry.id, wantsReply: false })],
  ["deleting the entry", () => deleteEntry(runtime.store, entry.id)],
  ["switching letters off", () => setLettersEnabled(runtime.store, false)]
])("%s", (_description, cancelReply) => {
  test("cancels a pending letter", async () => {
    await cancelReply();

    expect(getLetter().state).toBe("cancelled");
  });

  test("cancels a letter that is being written", async () => {
    jest
      .spyOn(runtime.letterWriter, "write")
      .mockImplementation(() => cancelReply().then(() => "Hello."));

    await skipToNextMorning(runtime);

    expect(getLetter()).toMatchObject({ state: "cancelled", body: "" });
  });

  test("keeps a delivered letter", async () => {
    await skipToNextMorning(runtime);

    await cancelReply();

    expect(getLetter().body).toBe(FIXED_LETTER);
  });
});

describe("a cancelled letter is pending again", () => {
  test("when its entry is restored", async () => {
    await deleteEntry(runtime.store, entry.id);

    await restoreEntry(runtime, entry.id);

    expect(getLetter().state).toBe("pending");
  });

  test("when the reply is requested again", async () => {
    await setWantsReply(runtime.store, entry.id, false);

    await setWantsReply(runtime.store, entry.id, true);

    expect(getLetter().state).toBe("pending");
  });
});

test("declining a reply cancels it even while the model is unavailable", async () => {
  runtime.flags.isWriterUnsupported = true;
  await runtime.runDueTasks();

  await writeEntry(runtime, { entryId: entry.id, wantsReply: false });

  expect(getLetter().state).toBe("cancelled");
});

describe("after letters are switched off and on", () => {
  beforeEach(async () => {
    await setLettersEnabled(runtime.store, false);
    await setLettersEnabled(runtime.store, true);
  });

  test("an edit orders no letter", async () => {
    await writeEntry(runtime, { entryId: entry.id, body: "A pot of stew" });

    expect(getLetter().state).toBe("cancelled");
  });

  test("a reply that is requested again survives deleting and restoring the entry", async () => {
    await setWantsReply(runtime.store, entry.id, true);

    await deleteEntry(runtime.store, entry.id);
    await restoreEntry(runtime, entry.id);

    expect(getLetter().state).toBe("pending");
  });

  test("deleting and restoring the entry orders no letter", async () => {
    await deleteEntry(runtime.store, entry.id);
    await restoreEntry(runtime, entry.id);

    expect(getLetter().state).toBe("cancelled");
  });
});

test("switching letters off does not revive a page that another device has erased", async () => {
  const cloud = new Map();
  const launchDevice = () => launchRuntime(connectBatchStore(createFakeServices(), cloud));
  const [phone, tablet] = [await launchDevice(), await launchDevice()];
  const { id } = await writeEntry(phone, { body: "text" });
  await syncDevices(phone, tablet);
  await deleteEntry(phone.store, id);
  await purgeEntries(phone.store, [id]);
  tablet.clock.advanceTime(60000);

  await setLettersEnabled(tablet.store, false);
  await syncDevices(phone, tablet, phone);

  expect([phone, tablet].map(listBodies)).toEqual([[], []]);
});

describe("for a format 1 entry that still wants a reply that was cancelled", () => {
  beforeEach(() =>
    runtime.store.runTransaction((transaction) => transitionLetter(transaction, entry.id, "cancel"))
  );

  test("the Editor promises no reply", () => {
    const session = createEditorSession(runtime, { entryId: entry.id });

    expect(session.getState().draft.fields.wantsReply).toBe(false);
  });

  test("an edit orders no letter", async () => {
    await writeEntry(runtime, { entryId: entry.id, body: "A pot of stew" });

    expect(getLetter().state).toBe("cancelled");
  });

  test("switching the reply on orders one", async () => {
    await writeEntry(runtime, { entryId: entry.id, wantsReply: true });

    expect(getLetter().state).toBe("pending");
  });
});

test("adding to a page orders no second letter, before or after its delivery", async () => {
  await writeEntry(runtime, { entryId: entry.id, body: "A pot of soup\n\nAnd bread" });
  await skipToNextMorning(runtime);
  await writeEntry(runtime, { entryId: entry.id, body: "A pot of soup\n\nAnd bread\n\nAnd tea" });
  await skipToNextMorning(runtime);

  expect(runtime.prompts.filter((prompt) => prompt.includes("<pen_pal>"))).toHaveLength(1);
});
