import fc from "fast-check";
import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { createRuntime } from "../../features/runtime";
import { createStore } from "../../features/store/store";
import { buildTimeline } from "../../features/store/timeline";
import { createRange } from "../../utils/collections";
import { shiftDateKey } from "../../utils/dates";
import { createFakeStorage } from "../standins/fakeStorage";
import { createFakeServices } from "../support/fakeServices";
import { seedEntries } from "../support/seedEntries";
import { launchWithEntries } from "../support/storedDiary";
import { launchRuntime, listBodies, writeEntry } from "../support/testRuntime";

describe("writing", () => {
  test("a saved entry is present after a relaunch", async () => {
    const runtime = await launchRuntime();
    const entry = await writeEntry(runtime, { body: "Café 🌙\n\n<b>text</b>" });

    expect((await launchRuntime(runtime)).store.getTimeline()).toEqual([entry]);
  });

  test("updatedAt increases when the clock moves backwards", async () => {
    const runtime = await launchRuntime();
    const entry = await writeEntry(runtime, { body: "first" });
    runtime.clock.advanceTime(-60000);

    const edited = await writeEntry(runtime, { entryId: entry.id, body: "second" });

    expect(Date.parse(edited.updatedAt)).toBe(Date.parse(entry.updatedAt) + 1);
  });

  test("a failed write leaves the cached records unchanged", async () => {
    const runtime = await launchRuntime();
    const entry = await writeEntry(runtime, { body: "kept" });
    jest.spyOn(runtime.storage, "setMany").mockRejectedValue(new Error("ENOSPC"));

    await expect(deleteEntry(runtime.store, entry.id)).rejects.toThrow("ENOSPC");

    expect(listBodies(runtime)).toEqual(["kept"]);
  });

  test("a removed local value leaves no key", async () => {
    const { store, storage } = await launchRuntime();
    await store.writeLocalValue("flag", true);

    await store.writeLocalValue("flag", null);

    expect(storage.values.has("local/flag")).toBe(false);
  });

  test("an invalid record is rejected with its field name and without its value", async () => {
    const runtime = await launchRuntime();

    await expect(seedEntries(runtime, [{ entryDate: "2027-02-30", body: "x" }])).rejects.toThrow(
      /^Invalid record: tableName=entries, field=entryDate$/
    );
  });

  test("the incrementally updated timeline equals a full sort", async () => {
    const change = fc.record({ index: fc.nat(9), dayOffset: fc.nat(4), isDelete: fc.boolean() });
    const property = fc.asyncProperty(fc.array(change, { maxLength: 9 }), async (changes) => {
      const runtime = await launchWithEntries(10);
      const { store } = runtime;
      for (const { index, dayOffset, isDelete } of changes) {
        const entryId = store.getTimeline()[index % store.getTimeline().length].id;
        const entryDate = shiftDateKey("2027-01-01", dayOffset);
        await (isDelete
          ? deleteEntry(store, entryId)
          : writeEntry(runtime, { entryId, entryDate }));
      }
      expect(store.getTimeline()).toEqual(buildTimeline(store.listRecords("entries")));
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe("loading", () => {
  test("the launch records are the newest entries only", async () => {
    const store = createStore(await launchWithEntries(200));

    await store.loadLaunchRecords();

    expect(listBodies({ store })).toEqual(createRange(24).map((index) => `day ${index}`));
  });

  test("a corrupt launch index falls back to a full load before the first screen", async () => {
    const services = await launchWithEntries(30);
    services.storage.values.set("meta/launchKeys", "{");
    const runtime = createRuntime(services);

    await runtime.prepareFirstScreen();

    expect(listBodies(runtime)).toHaveLength(30);
  });

  test("a corrupt launch index is not taken for a fresh install", async () => {
    const services = await launchWithEntries(1);
    await services.secrets.writeSecret("syncCredentials", { userName: "a" });
    services.storage.values.set("meta/launchKeys", "{");

    await createRuntime(services).prepareFirstScreen();

    expect(await services.secrets.readSecret("syncCredentials")).toEqual({ userName: "a" });
  });

  test("a version 1 store does not follow dark mode, at its second launch too", async () => {
    const storage = createFakeStorage(new Map([["meta/formatVersion", "1"]]));

    const { store } = await launchRuntime(await launchRuntime(createFakeServices({ storage })));

    expect(store.getSettings().followsDarkMode).toBe(false);
  });

  test("a newer store format is refused", async () => {
    const runtime = await launchWithEntries(1);
    runtime.storage.values.set("meta/formatVersion", "3");
    const store = createStore(runtime);

    await expect(store.updateSettings({ theme: "sage" })).rejects.toThrow("formatVersion=3");
    expect(store.getLoadStatus()).toBe("unsupported");
  });
});

describe("a failed read", () => {
  async function launchWithFailedRead() {
    const firstRuntime = await launchWithEntries(30);
    // Older than the launch rows, so only the failed read would have found its photo's record.
    await writeEntry(firstRuntime, { entryDate: "2020-01-01", photoContents: ["a"] });
    jest.spyOn(firstRuntime.storage, "getAllKeys").mockRejectedValueOnce(new Error("EIO"));
    const runtime = createRuntime(firstRuntime);
    await expect(runtime.completeLaunch()).rejects.toThrow("EIO");
    return runtime;
  }

  test("is reported as a failure", async () => {
    expect((await launchWithFailedRead()).store.getLoadStatus()).toBe("failed");
  });

  test("deletes no photo file", async () => {
    const runtime = await launchWithFailedRead();

    expect(await runtime.photoStorage.listFileNames()).toHaveLength(1);
  });

  test("can be retried", async () => {
    const runtime = await launchWithFailedRead();

    await runtime.completeLaunch();

    expect(runtime.store.getLoadStatus()).toBe("complete");
  });
});

describe("a corrupt row", () => {
  const CORRUPT_TEXT = '{"value":{"body":"half a sen';

  async function launchWithCorruptRow(getKey) {
    const runtime = await launchRuntime();
    await writeEntry(runtime, { body: "intact" });
    const key = getKey(await writeEntry(runtime, { body: "target", photoContents: ["a"] }));
    runtime.storage.values.set(key, CORRUPT_TEXT);
    return { key, runtime: await launchRuntime(runtime) };
  }

  test("does not stop the other rows from loading", async () => {
    const { runtime } = await launchWithCorruptRow((entry) => `entries/${entry.id}`);

    expect(listBodies(runtime)).toEqual(["intact"]);
  });

  test("is counted and copied to the quarantine", async () => {
    const { runtime, key } = await launchWithCorruptRow((entry) => `entries/${entry.id}`);

    expect(runtime.store.getCorruptRowCount()).toBe(1);
    expect(runtime.storage.values.get(`quarantine/${key}`)).toBe(CORRUPT_TEXT);
  });

  test("leaves the quarantine when its record is deleted for good", async () => {
    const firstRuntime = await launchRuntime();
    const { id } = await writeEntry(firstRuntime, { body: "half a sentence" });
    firstRuntime.storage.values.set(`quarantine/entries/${id}`, CORRUPT_TEXT);
    firstRuntime.storage.values.set(`quarantine/local/draft/${id}`, CORRUPT_TEXT);
    const { store, storage } = await launchRuntime(firstRuntime);

    await deleteEntry(store, id);
    await purgeEntries(store, [id]);

    expect([...storage.values.values()].join()).not.toContain("half a sen");
  });

  test.each(["letters", "local/draft"])("in %s is erased with its entry", async (prefix) => {
    const { runtime, key } = await launchWithCorruptRow((entry) => `${prefix}/${entry.id}`);
    const entryId = key.split("/").pop();

    await deleteEntry(runtime.store, entryId);
    await purgeEntries(runtime.store, [entryId]);

    expect([...runtime.storage.values.values()]).not.toContain(CORRUPT_TEXT);
  });

  test("of a photo keeps its file", async () => {
    const { runtime } = await launchWithCorruptRow((entry) => `photos/${entry.coverPhotoId}`);

    expect(await runtime.photoStorage.listFileNames()).toHaveLength(1);
  });

  test("of the lock setting leaves the lock enabled", async () => {
    const { runtime } = await launchWithCorruptRow(() => "settings/lockEnabled");

    expect(runtime.store.getSettings().lockEnabled).toBe(true);
  });
});
