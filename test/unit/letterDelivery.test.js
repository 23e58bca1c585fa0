import { deleteEntry, restoreEntry } from "../../features/diary/trash";
import { WRITE_TIMEOUT_MS } from "../../features/letters/generateLetter";
import {
  retryLetter,
  setLettersEnabled,
  setWantsReply
} from "../../features/letters/letterActions";
import { computeDueAt, transitionLetter } from "../../features/letters/letterState";
import { MS_PER_DAY } from "../../utils/dates";
import { FIXED_LETTER } from "../standins/fakeLetterWriter";
import { createFakeServices } from "../support/fakeServices";
import { launchRuntime, skipToNextMorning, writeEntry } from "../support/testRuntime";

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

  test.each([
    ["spring", "2027-03-13T23:30:00-05:00", "2027-03-14T08:00:00-04:00"],
    ["autumn", "2027-11-06T00:30:00-04:00", "2027-11-07T08:00:00-05:00"]
  ])("is due at 08:00 local time across the %s clock change", (_season, savedAt, expectedDueAt) => {
    setTimeZone("America/New_York");

    expect(computeDueAt(new Date(savedAt))).toBe(new Date(expectedDueAt).toISOString());
  });

  test("is not written 1 ms before it is due", async () => {
    runtime.clock.setNow(Date.parse(DUE_AT) - 1);

    await runtime.runDueTasks();

    expect(runtime.prompts).toEqual([]);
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

describe("a failed write", () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ["throws", () => Promise.reject(new Error("guardrailViolation"))],
    ["is empty", async () => " \n"],
    ["is only a signature", async () => "— Sunny"],
    ["is a refusal", async () => "I’m sorry, but I can’t assist with that request."]
  ])("that %s costs one attempt", async (_description, write) => {
    jest.spyOn(runtime.letterWriter, "write").mockImplementation(write);

    await skipToNextMorning(runtime);

    expect(getLetter()).toMatchObject({ state: "failed", attempts: 1 });
  });

  test("that exceeds the timeout costs one attempt", async () => {
    jest.useFakeTimers();
    runtime.flags.writerHangs = true;

    await Promise.all([
      skipToNextMorning(runtime),
      jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS)
    ]);

    expect(getLetter()).toMatchObject({ state: "failed", attempts: 1 });
  });

  test("of a model that became unavailable costs no attempt", async () => {
    jest.spyOn(runtime.letterWriter, "write").mockImplementation(async () => {
      runtime.flags.isWriterUnsupported = true;
      throw new Error("MODEL_UNAVAILABLE");
    });

    await skipToNextMorning(runtime);

    expect(getLetter()).toMatchObject({ state: "pending", attempts: 0 });
  });

  test("of the note leaves the letter delivered", async () => {
    jest
      .spyOn(runtime.letterWriter, "write")
      .mockResolvedValueOnce("Hello.")
      .mockRejectedValueOnce(new Error("guardrailViolation"));

    await skipToNextMorning(runtime);

    expect(getLetter()).toMatchObject({ state: "delivered", note: "" });
  });

  async function failOnLaunches(launchCount) {
    runtime.flags.writerThrows = true;
    runtime.clock.setNow(DUE_AT);
    const attemptCounts = [];
    while (attemptCounts.length < launchCount) {
      runtime = await launchRuntime(runtime);
      await runtime.runDueTasks();
      attemptCounts.push(getLetter().attempts);
    }
    return attemptCounts;
  }

  test("is retried once per launch, up to three attempts", async () => {
    expect(await failOnLaunches(5)).toEqual([1, 2, 3, 3, 3]);
  });

  test("can be retried by the user after three attempts", async () => {
    await failOnLaunches(3);
    runtime.flags.writerThrows = false;

    await retryLetter(runtime.store, entry.id);
    await runtime.runDueTasks();

    expect(getLetter().state).toBe("delivered");
  });
});

test("declining a reply cancels it even while the model is unavailable", async () => {
  runtime.flags.isWriterUnsupported = true;
  await runtime.runDueTasks();

  await writeEntry(runtime, { entryId: entry.id, wantsReply: false });

  expect(getLetter().state).toBe("cancelled");
});

test("asking again corrects a due time that a wrong clock set", async () => {
  runtime.clock.advanceTime(-365 * MS_PER_DAY);

  await setWantsReply(runtime.store, entry.id, false);
  await setWantsReply(runtime.store, entry.id, true);

  expect(getLetter().dueAt).toBe("2026-01-08T08:00:00.000Z");
});
