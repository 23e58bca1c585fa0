import { retryLetter } from "../../features/letters/letterActions";
import { WRITE_EXPIRY_MS, WRITE_TIMEOUT_MS } from "../../features/letters/serialWriter";
import { createRuntime } from "../../features/runtime";
import { MS_PER_DAY } from "../../utils/dates";
import {
  createDeferred,
  launchRuntime,
  skipToNextMorning,
  writeEntry
} from "../support/testRuntime";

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

describe("a failed write", () => {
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

  test("costs one attempt at a launch whose timers run before its delivery", async () => {
    runtime.flags.writerThrows = true;
    await skipToNextMorning(runtime);
    runtime = createRuntime(runtime);
    await runtime.store.loadAllRecords();
    await runtime.letterDelivery.refreshSupport();
    await writeEntry(runtime, { body: "Saved during the launch" });

    await runtime.clock.runDueTimers();
    await runtime.completeLaunch();

    expect(getLetter().attempts).toBe(2);
  });

  async function failOnLaunches(launchCount) {
    runtime.flags.writerThrows = true;
    runtime.clock.setNow(DUE_AT);
    const attemptCounts = [];
    while (attemptCounts.length < launchCount) {
      runtime = await launchRuntime(runtime);
      attemptCounts.push(getLetter().attempts);
    }
    return attemptCounts;
  }

  test("is retried once per launch, up to three attempts", async () => {
    expect(await failOnLaunches(5)).toEqual([1, 2, 3, 3, 3]);
  });

  test("is retried on the next resume", async () => {
    jest.spyOn(runtime.letterWriter, "write").mockRejectedValueOnce(new Error("generationError"));
    await skipToNextMorning(runtime);

    await runtime.runDueTasks();

    expect(getLetter()).toMatchObject({ state: "delivered", attempts: 1 });
  });

  test("is not retried by a timer", async () => {
    runtime.flags.writerThrows = true;
    await skipToNextMorning(runtime);

    runtime.clock.advanceTime(MS_PER_DAY);
    await runtime.clock.runDueTimers();

    expect(runtime.prompts).toHaveLength(1);
  });

  test("can be retried by the user after three attempts", async () => {
    await failOnLaunches(3);
    runtime.flags.writerThrows = false;

    await retryLetter(runtime.store, entry.id);
    await runtime.clock.runDueTimers();

    expect(getLetter().state).toBe("delivered");
  });
});

describe("a failure in the background", () => {
  async function failInBackgroundTasks(taskCount) {
    runtime.flags.writerThrows = true;
    runtime.appState.enterBackground();
    runtime.clock.setNow(DUE_AT);
    for (let index = 0; index < taskCount; index += 1)
      await runtime.letterDelivery.deliverDueLetters();
  }

  test("costs no attempt", async () => {
    await failInBackgroundTasks(3);

    expect(getLetter()).toMatchObject({ state: "pending", attempts: 0 });
  });

  test("is not retried before the next task", async () => {
    await failInBackgroundTasks(2);

    await runtime.clock.runDueTimers();

    expect(runtime.prompts).toHaveLength(2);
  });

  test("costs no attempt when the app has returned by the time it is reported", async () => {
    jest.spyOn(runtime.letterWriter, "write").mockImplementation(async () => {
      runtime.appState.enterBackground();
      runtime.appState.enterForeground();
      throw new Error("rateLimited");
    });

    await skipToNextMorning(runtime);

    expect(getLetter()).toMatchObject({ state: "pending", attempts: 0 });
  });
});

describe("a write that exceeds the timeout", () => {
  let slowWrite;
  let secondEntry;

  beforeEach(async () => {
    runtime.clock.advanceTime(1000);
    secondEntry = await writeEntry(runtime, { body: "Before bed" });
    slowWrite = createDeferred();
    jest.spyOn(runtime.letterWriter, "write").mockReturnValueOnce(slowWrite.promise);
    jest.useFakeTimers();
    await Promise.all([
      skipToNextMorning(runtime),
      jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS)
    ]);
    jest.useRealTimers();
  });

  test("costs one attempt", () => {
    expect(getLetter()).toMatchObject({ state: "failed", attempts: 1 });
  });

  test("is not overlapped by another write, even after a resume", async () => {
    await runtime.runDueTasks();

    expect(runtime.letterWriter.write).toHaveBeenCalledTimes(1);
  });

  test("lets the next letter start once it settles", async () => {
    slowWrite.resolve("Too late.");
    await slowWrite.promise;

    await runtime.clock.runDueTimers();

    expect(getLetter(secondEntry.id).state).toBe("delivered");
  });

  test("stops blocking letters if it never settles", async () => {
    runtime.clock.advanceTime(WRITE_EXPIRY_MS);

    await runtime.clock.runDueTimers();

    expect(getLetter(secondEntry.id).state).toBe("delivered");
  });
});
