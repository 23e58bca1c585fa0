import fc from "fast-check";
import { deleteEntry, restoreEntry } from "../../features/diary/trash";
import {
  retryLetter,
  setLettersEnabled,
  setWantsReply
} from "../../features/letters/letterActions";
import { MS_PER_DAY } from "../../utils/dates";
import { createFakeClock } from "../standins/fakeClock";
import { createCrashableServices } from "../support/crashes";
import { createFakeServices } from "../support/fakeServices";
import { launchRuntime, writeEntry } from "../support/testRuntime";

const MS_PER_HOUR = MS_PER_DAY / 24;

/** Runs `action(runtime, entryId, value)` on one of the entries that `listEntries` gives. */
function defineEntryStep(action, listEntries = (store) => store.getTimeline()) {
  return async (runtime, value) => {
    const entries = listEntries(runtime.store);
    if (entries.length > 0) await action(runtime, entries[value % entries.length].id, value);
  };
}

const STEPS = {
  saveEntry: (runtime, value) => writeEntry(runtime, { body: "new", wantsReply: value % 4 > 0 }),
  editEntry: defineEntryStep((runtime, entryId, value) =>
    writeEntry(runtime, { entryId, body: `edit ${value}` })
  ),
  deleteEntry: defineEntryStep(({ store }, entryId) => deleteEntry(store, entryId)),
  restoreEntry: defineEntryStep(restoreEntry, (store) => store.listRecords("entries")),
  setReply: defineEntryStep(({ store }, id, value) => setWantsReply(store, id, value > 15)),
  deleteAndUndo: defineEntryStep(async (runtime, entryId) => {
    await deleteEntry(runtime.store, entryId);
    await restoreEntry(runtime, entryId);
  }),
  retryLetter: defineEntryStep(({ store }, entryId) => retryLetter(store, entryId)),
  setLetters: ({ store }, value) => setLettersEnabled(store, value % 3 > 0),
  setFaults: async ({ flags }, value) =>
    Object.assign(flags, { writerThrows: value % 2 === 0, isWriterUnsupported: value % 7 === 0 }),
  moveClock(runtime, value) {
    runtime.clock.advanceTime((value - 6) * MS_PER_HOUR);
    return runtime.runDueTasks();
  },
  scheduleCrash: async (runtime, value) => runtime.scheduleCrash(value % 4)
};

/** Resolves to the final store and to every stored version of each letter, with its time. */
async function runHistory(startInstant, steps) {
  const services = createFakeServices({ seed: "letters", clock: createFakeClock(startInstant) });
  services.clock.setTimeZone("America/New_York");
  const versions = [];
  // Every text differs, so a letter that is written twice cannot pass for the first.
  const { write } = services.letterWriter;
  services.letterWriter.write = (prompt) =>
    write(prompt).then(() => `Text ${services.prompts.length}.`);

  const launchProcess = () => launchRuntime(createCrashableServices(services));

  const { setMany } = services.storage;
  services.storage.setMany = (batch) => {
    for (const key of Object.keys(batch).filter((name) => name.startsWith("letters/"))) {
      versions.push({ letter: JSON.parse(batch[key]).value, storedAt: services.clock.getNow() });
    }
    return setMany(batch);
  };

  let runtime = await launchProcess();
  for (const [stepName, value] of steps) {
    await STEPS[stepName](runtime, value).catch((error) => {
      if (!runtime.hasCrashed()) throw error;
    });
    if (runtime.hasCrashed()) runtime = await launchProcess();
  }

  Object.assign(services.flags, { writerThrows: false, isWriterUnsupported: false });
  services.clock.advanceTime(10 * MS_PER_DAY);
  return { store: (await launchProcess()).store, versions };
}

describe.each([
  ["spring", "2027-03-13T12:00:00-05:00"],
  ["autumn", "2027-11-06T12:00:00-04:00"]
])("in any history around the %s clock change", (_season, startInstant) => {
  const results = [];

  beforeAll(async () => {
    const stepName = fc.constantFrom("saveEntry", "moveClock", "moveClock", ...Object.keys(STEPS));
    const history = fc.array(fc.tuple(stepName, fc.nat(30)), { minLength: 15, maxLength: 30 });
    for (const steps of fc.sample(history, { seed: 5, numRuns: 150 })) {
      results.push(await runHistory(startInstant, steps));
    }
  });

  const listDeliveries = (versions) =>
    versions.map(({ letter }) => letter).filter((letter) => letter.state === "delivered");

  test("an entry is answered at most once", () => {
    for (const { versions } of results) {
      const entryIdsByBody = new Map(
        listDeliveries(versions).map(({ body, entryId }) => [body, entryId])
      );
      expect(new Set(entryIdsByBody.values()).size).toBe(entryIdsByBody.size);
    }
  });

  test("a new letter is due at 08:00 local time, within 33 hours", () => {
    setTimeZone("America/New_York");
    for (const { store, versions } of results) {
      for (const { id } of store.listRecords("letters")) {
        const { letter, storedAt } = versions.find((version) => version.letter.id === id);
        const delayHours = (Date.parse(letter.dueAt) - storedAt) / MS_PER_HOUR;
        expect([new Date(letter.dueAt).getHours(), delayHours > 0 && delayHours <= 33]).toEqual([
          8,
          true
        ]);
      }
    }
  });

  test("no letter is delivered early", () => {
    const deliveries = results.flatMap(({ versions }) => listDeliveries(versions));

    expect(deliveries.filter((letter) => letter.deliveredAt < letter.dueAt)).toEqual([]);
  });

  test("no letter is stuck", () => {
    const isStuck = (letter) =>
      !["delivered", "cancelled"].includes(letter.state) && letter.attempts < 3;

    expect(results.flatMap(({ store }) => store.listRecords("letters")).filter(isStuck)).toEqual(
      []
    );
  });

  test("no delivered letter is lost", () => {
    for (const { store, versions } of results) {
      for (const { id, body, deliveredAt } of listDeliveries(versions)) {
        expect(store.getRecord("letters", id)).toMatchObject({ body, deliveredAt });
      }
    }
  });
});
