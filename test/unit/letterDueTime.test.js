import { setWantsReply } from "../../features/letters/letterActions";
import { launchRuntime, writeEntry } from "../support/testRuntime";

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
});

function saveEntryAt(instant, fields) {
  runtime.clock.setNow(instant);
  return writeEntry(runtime, { body: "text", ...fields });
}

/** Resumes the app 1 ms before `instant` and at it, and resolves to the letter's two states. */
async function listStatesAround(instant) {
  const states = [];
  for (const offsetMs of [-1, 0]) {
    runtime.clock.setNow(Date.parse(instant) + offsetMs);
    await runtime.runDueTasks();
    states.push(runtime.store.listRecords("letters")[0].state);
  }
  return states;
}

async function expectDeliveryAt(instant) {
  expect(await listStatesAround(instant)).toEqual(["pending", "delivered"]);
}

test.each([
  ["spring", "2027-03-13T23:30:00-05:00", "2027-03-14T08:00:00-04:00"],
  ["autumn", "2027-11-06T00:30:00-04:00", "2027-11-07T08:00:00-05:00"]
])("a letter arrives at 08:00 across the %s clock change", async (_season, savedAt, expectedAt) => {
  runtime.clock.setTimeZone("America/New_York");

  await saveEntryAt(savedAt);

  await expectDeliveryAt(expectedAt);
});

test.each([
  ["America/New_York", "2027-01-08T08:00:00-05:00"],
  ["Asia/Tokyo", "2027-01-08T08:00:00+09:00"]
])("a letter requested in London arrives at 08:00 in %s", async (timeZone, expectedAt) => {
  runtime.clock.setTimeZone("Europe/London");
  await saveEntryAt("2027-01-07T06:00:00Z");

  runtime.clock.setTimeZone(timeZone);

  await expectDeliveryAt(expectedAt);
});

test("a letter requested with the clock a year ahead arrives the morning after it is corrected", async () => {
  await saveEntryAt("2028-01-07T20:00:00Z");

  runtime.clock.setNow("2027-01-07T20:05:00Z");
  await runtime.runDueTasks();

  await expectDeliveryAt("2027-01-08T08:00:00Z");
});

test.each([
  ["2027-01-07", "03:59", "2027-01-08"],
  ["2027-01-07", "04:00", "2027-01-09"],
  ["2027-01-08", "03:59", "2027-01-09"],
  ["2027-01-06", "03:59", "2027-01-09"]
])(
  "a page dated %s and saved at %s on the 8th is answered on %s",
  async (entryDate, time, expectedDate) => {
    await saveEntryAt(`2027-01-08T${time}:00Z`, { entryDate });

    await expectDeliveryAt(`${expectedDate}T08:00:00Z`);
  }
);

test("moving a page to the day before, before 04:00, brings its letter forward", async () => {
  const { id } = await saveEntryAt("2027-01-08T01:00:00Z");

  await saveEntryAt("2027-01-08T01:05:00Z", { entryId: id, entryDate: "2027-01-07" });

  await expectDeliveryAt("2027-01-08T08:00:00Z");
});

test("adding to a page the next morning does not delay its letter", async () => {
  const { id } = await saveEntryAt("2027-01-07T20:00:00Z");

  await saveEntryAt("2027-01-08T07:00:00Z", { entryId: id, body: "text and more" });

  await expectDeliveryAt("2027-01-08T08:00:00Z");
});

test("a letter that is cancelled and requested again before it was due keeps its time", async () => {
  const { id } = await saveEntryAt("2027-01-07T20:00:00Z");
  runtime.clock.setNow("2027-01-08T07:00:00Z");

  await setWantsReply(runtime.store, id, false);
  await setWantsReply(runtime.store, id, true);

  await expectDeliveryAt("2027-01-08T08:00:00Z");
});
