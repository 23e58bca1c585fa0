import { createStorageWriter } from "../../features/store/storageWriter";
import { ignoreError } from "../../utils/async";
import { createRange } from "../../utils/collections";
import { createFakeStorage } from "../standins/fakeStorage";
import { createCrashableServices } from "../support/crashes";
import { createFakeServices } from "../support/fakeServices";

function createBatch(keyCount, text) {
  return Object.fromEntries(createRange(keyCount).map((index) => [`entries/${index}`, text]));
}

function createServices(batch) {
  return createFakeServices({ storage: createFakeStorage(new Map(Object.entries(batch))) });
}

function readStoredBatch({ storage }) {
  return Object.fromEntries(storage.values);
}

const OLD_BATCH = createBatch(700, "old");
const NEW_BATCH = createBatch(1600, "new");

/** Resolves to whether the crash after `writeCount` writes interrupted `runOperation`. */
async function runUntilCrash(services, writeCount, runOperation) {
  const crashableServices = createCrashableServices(services);
  crashableServices.scheduleCrash(writeCount);
  await runOperation(createStorageWriter(crashableServices)).catch(ignoreError);
  return crashableServices.hasCrashed();
}

test("the stand-in refuses a call with 1,000 keys, as SQLite does before Android 12", async () => {
  await expect(createFakeStorage().setMany(createBatch(1000, ""))).rejects.toThrow("variables");
});

test("a batch above the key limit is stored, and leaves no undo record", async () => {
  const services = createServices(OLD_BATCH);

  await createStorageWriter(services).writeBatch(NEW_BATCH);

  expect(readStoredBatch(services)).toEqual(NEW_BATCH);
});

test("a crash at any write leaves the old batch or the new one", async () => {
  const outcomes = new Set();
  for (let writeCount = 0, hasCrashed = true; hasCrashed; writeCount += 1) {
    const services = createServices(OLD_BATCH);
    hasCrashed = await runUntilCrash(services, writeCount, (writer) =>
      writer.writeBatch(NEW_BATCH)
    );
    await createStorageWriter(services).openReader();
    outcomes.add(JSON.stringify(readStoredBatch(services)));
  }

  expect([...outcomes]).toEqual([JSON.stringify(OLD_BATCH), JSON.stringify(NEW_BATCH)]);
});

test.each(createRange(5))("a rollback that crashes after %i writes is resumed", async (count) => {
  const services = createServices(OLD_BATCH);
  await runUntilCrash(services, 3, (writer) => writer.writeBatch(NEW_BATCH));
  await runUntilCrash(services, count, (writer) => writer.openReader());

  await createStorageWriter(services).openReader();

  expect(readStoredBatch(services)).toEqual(OLD_BATCH);
});

test("a write after a failed rollback is not undone by the next launch", async () => {
  const services = createCrashableServices(createServices(OLD_BATCH));
  const writer = createStorageWriter(services);
  services.scheduleCrash(2);
  await writer.writeBatch(NEW_BATCH).catch(ignoreError);
  services.scheduleCrash(Infinity);

  await writer.writeBatch({ "entries/0": "later" });
  await createStorageWriter(services).openReader();

  expect(readStoredBatch(services)).toEqual({ ...OLD_BATCH, "entries/0": "later" });
});

test("the old batch is readable while the rollback keeps failing", async () => {
  const services = createCrashableServices(createServices(OLD_BATCH));
  services.scheduleCrash(2);
  await createStorageWriter(services).writeBatch(NEW_BATCH).catch(ignoreError);

  const reader = await createStorageWriter(services).openReader();

  expect(await reader.getMany(["entries/0", "entries/800"])).toEqual({
    "entries/0": "old",
    "entries/800": null
  });
});

test("undo records of long texts stay below the row limit", async () => {
  const services = createServices(createBatch(100, "語".repeat(20000)));

  await createStorageWriter(services).writeBatch(NEW_BATCH);

  expect(readStoredBatch(services)).toEqual(NEW_BATCH);
});
