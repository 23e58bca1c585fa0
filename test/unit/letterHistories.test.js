import fc from "fast-check";
import { deleteEntry, restoreEntry } from "../../features/diary/trash";
import {
  retryLetter,
  setLettersEnabled,
  setWantsReply
} from "../../features/letters/letterActions";
import { hasExhaustedAttempts } from "../../features/letters/letterState";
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
  function assertForAllHistories(checkResult) {
    setTimeZone("America/New_York");
    const stepName = fc.constantFrom("saveEntry", "moveClock", "moveClock", ...Object.keys(STEPS));
    const history = fc.array(fc.tuple(stepName, fc.nat(30)), { minLength: 10, maxLength: 30 });
    const property = fc.asyncProperty(history, async (steps) =>
      checkResult(await runHistory(startInstant, steps))
    );
    return fc.assert(property, { seed: 5, numRuns: 100 });
  }

  const listDeliveries = (versions) =>
    versions.filter(({ letter }) => letter.state === "delivered");

  test("an entry has at most one letter", () =>
    assertForAllHistories(({ store }) => {
      const entryIds = store.listRecords("letters").map((letter) => letter.entryId);
      expect(entryIds).toEqual([...new Set(entryIds)]);
    }));

  test("a new letter is due at 08:00 local time on a later day", () =>
    assertForAllHistories(({ store, versions }) => {
      for (const { id } of store.listRecords("letters")) {
        const { letter, storedAt } = versions.find((version) => version.letter.id === id);
        const dueAt = new Date(letter.dueAt);
        expect([dueAt.getDay(), dueAt.getHours()]).toEqual([(storedAt.getDay() + 1) % 7, 8]);
      }
    }));

  test("no letter is delivered early", () =>
    assertForAllHistories(({ versions }) => {
      const isEarly = ({ letter }) => letter.deliveredAt < letter.dueAt;
      expect(listDeliveries(versions).filter(isEarly)).toEqual([]);
    }));

  test("no letter is stuck", () =>
    assertForAllHistories(({ store }) => {
      const isStuck = (letter) =>
        !["delivered", "cancelled"].includes(letter.state) && !hasExhaustedAttempts(letter);
      expect(store.listRecords("letters").filter(isStuck)).toEqual([]);
    }));

  test("no delivered letter is lost or written again", () =>
    assertForAllHistories(({ store, versions }) => {
      for (const { letter } of listDeliveries(versions)) {
        const { body, deliveredAt } = letter;
        expect(store.getRecord("letters", letter.id)).toMatchObject({ body, deliveredAt });
      }
    }));
});
