import { createRuntime } from "../../features/runtime";
import { launchWithEntries } from "../support/storedDiary";
import { launchRuntime, listBodies, writeEntry } from "../support/testRuntime";

/** Launches as far as the first screen. The full load never finishes. */
async function launchWithoutFullLoad(services) {
  const storage = { ...services.storage, getAllKeys: () => new Promise(() => {}) };
  const runtime = createRuntime({ ...services, storage });
  await runtime.prepareFirstScreen();
  await runtime.letterDelivery.refreshSupport();
  return runtime;
}

async function launchToFirstScreen(services) {
  const runtime = createRuntime(services);
  await runtime.prepareFirstScreen();
  return runtime;
}

describe("before the full load", () => {
  test("a new entry with photos and a reply is saved", async () => {
    const services = await launchWithEntries(40);

    await writeEntry(await launchWithoutFullLoad(services), { body: "new", photoContents: ["a"] });

    expect(listBodies(await launchRuntime(services)).slice(0, 2)).toEqual(["new", "day 0"]);
  });

  test("a recent entry is edited", async () => {
    const runtime = await launchWithoutFullLoad(await launchWithEntries(40));

    await writeEntry(runtime, { entryId: runtime.store.getTimeline()[3].id, body: "edited" });

    expect(listBodies(runtime)[3]).toBe("edited");
  });

  test("a setting is changed", async () => {
    const { store } = await launchWithoutFullLoad(await launchWithEntries(40));

    await store.updateSettings({ theme: "sage" });

    expect(store.getSettings().theme).toBe("sage");
  });

  test("a recent entry has all its photos", async () => {
    const services = await launchWithEntries(40);
    const { id } = await writeEntry(services, { photoContents: ["a", "b", "c"] });

    const { store } = await launchWithoutFullLoad(services);

    expect(store.getEntryPhotos(id)).toHaveLength(3);
  });

  test("an old entry is reported as not loaded", async () => {
    const services = await launchWithEntries(40);
    const entryIds = [0, 39].map((index) => services.store.getTimeline()[index].id);

    const { store } = await launchWithoutFullLoad(services);

    expect(entryIds.map(store.isEntryLoaded)).toEqual([true, false]);
  });

  test("the entry count covers the whole diary across a save and a relaunch", async () => {
    const services = await launchWithEntries(40);
    await writeEntry(await launchWithoutFullLoad(services), { body: "new" });

    const { store } = await launchWithoutFullLoad(services);

    expect(store.countLiveEntries()).toBe(41);
  });

  test("a transaction that reads an old record sees it", async () => {
    const services = await launchWithEntries(40);
    const { id } = services.store.getTimeline()[39];
    const { store } = await launchToFirstScreen(services);

    const entry = await store.runTransaction((transaction) => transaction.getRecord("entries", id));

    expect(entry.body).toBe("day 39");
  });

  test("a transaction that lists a table sees every record", async () => {
    const { store } = await launchToFirstScreen(await launchWithEntries(40));

    const entries = await store.runTransaction((transaction) => transaction.listRecords("entries"));

    expect(entries).toHaveLength(40);
  });
});
