import {
  deleteEntry,
  listTrashedEntries,
  purgeEntries,
  restoreEntry
} from "../../features/diary/trash";
import { setLettersEnabled } from "../../features/letters/letterActions";
import { createRuntime } from "../../features/runtime";
import { hasContent } from "../../features/store/records";
import { createRange } from "../../utils/collections";
import { MS_PER_DAY } from "../../utils/dates";
import { createBackupBytes, restoreBackupBytes } from "./backups";
import { createCrashableServices } from "./crashes";
import { createFakeServices } from "./fakeServices";
import { syncDevices } from "./syncDevices";
import { waitForFileCleanup, writeEntry } from "./testRuntime";

export const DEVICE_COUNT = 3;
const SETTLING_ROUND_COUNT = 4;

const listLiveEntries = (store) => store.getTimeline();
const listTrash = (store) => listTrashedEntries(store.listRecords("entries"));

export function listMissingPhotos({ store, disk }) {
  return store
    .listRecords("photos")
    .filter(
      ({ entryId, fileName }) =>
        hasContent(store.getRecord("entries", entryId)) && !disk.contents.has(`photos/${fileName}`)
    );
}

/** A step that runs `action` on one of the entries that `listEntries` gives. */
function defineEntryStep(listEntries, action) {
  return async (context) => {
    const entries = listEntries(context.device.store);
    if (entries.length > 0) await action(context, entries[context.value % entries.length]);
  };
}

/** Saves a unique body, which must survive until a user overwrites or purges it. */
async function writeUniqueBody({ device, value, model }, entry) {
  model.bodyCount += 1;
  const body = `text ${model.bodyCount}`;
  const photoChange = [{ photoContents: [body] }, { photos: [] }, {}][value % 3];
  await writeEntry(device, { entryId: entry?.id, body, ...photoChange });
  model.expectedBodies.add(body).delete(entry?.body);
}

// These steps stamp new versions of entries.
const USER_STEPS = {
  createEntry: (context) => writeUniqueBody(context),
  editEntry: defineEntryStep(listLiveEntries, writeUniqueBody),
  changeMood: defineEntryStep(listLiveEntries, ({ device }, { id, body }) =>
    writeEntry(device, { entryId: id, body, mood: "calm" })
  ),
  deleteEntry: defineEntryStep(listLiveEntries, ({ device }, { id }) =>
    deleteEntry(device.store, id)
  ),
  restoreEntry: defineEntryStep(listTrash, ({ device }, { id }) => restoreEntry(device, id)),
  purgeEntry: defineEntryStep(listTrash, async ({ device, model }, { id, body }) => {
    await purgeEntries(device.store, [id]);
    model.expectedBodies.delete(body);
  }),
  replaceAll: async ({ device, model }) =>
    model.backupBytes && restoreBackupBytes(device, model.backupBytes, "replace")
};

const STEPS = {
  ...USER_STEPS,
  async exportBackup({ device, model }) {
    // A backup of photos that are still to be synced has no files for a restore to bring back.
    if (listMissingPhotos(device).length > 0) return;
    model.backupBytes = await createBackupBytes(device);
  },
  mergeBackup: async ({ device, model }) =>
    model.backupBytes && restoreBackupBytes(device, model.backupBytes, "merge"),
  setLetters: ({ device, value }) => setLettersEnabled(device.store, value > 2),
  skewClock({ device, value }) {
    device.clock.advanceTime(((value - 4) * MS_PER_DAY) / 8);
    return device.letterDelivery.deliverDueLetters();
  },
  syncDevice: ({ device }) => syncDevices(device),
  syncConcurrently: ({ model }) => Promise.all(model.devices.map((device) => syncDevices(device))),
  async syncUntilOutage({ device, value }) {
    Object.assign(device.flags, { requestsUntilOutage: value, cloudFails: value === 0 });
    await syncDevices(device);
    Object.assign(device.flags, { requestsUntilOutage: Infinity, cloudFails: false });
  },
  scheduleCrash: async ({ device, value }) => device.scheduleCrash(value % 4),
  emptyCloud: async ({ model, value }) => value < 3 && model.cloud.clear()
};

export const STEP_NAMES = Object.keys(STEPS);

/** Runs `steps` on three devices, lets them settle, and resolves to what the test checks. */
export async function runSyncHistory(connectStore, steps) {
  const model = {
    cloud: new Map(),
    bodyCount: 0,
    expectedBodies: new Set(),
    userVersions: new Map()
  };
  const deviceServices = createRange(DEVICE_COUNT).map((index) =>
    connectStore(createFakeServices({ seed: `history-${index}` }), model.cloud)
  );
  let isUserStep = false;

  function recordUserVersions(rows) {
    for (const { id, value } of rows.filter((row) => isUserStep && row.namespace === "entries")) {
      model.userVersions.set(id, [...(model.userVersions.get(id) ?? []), value]);
    }
  }

  // Unlike launchRuntime this does not sync, so a device can stay out of date across a crash.
  async function startProcess(services) {
    const runtime = createRuntime(createCrashableServices(services));
    await runtime.prepareFirstScreen();
    await runtime.letterDelivery.refreshSupport();
    await runtime.photoCleaner.deleteOrphanedFiles();
    runtime.store.subscribe(recordUserVersions);
    return runtime;
  }

  model.devices = await Promise.all(deviceServices.map(startProcess));
  for (const { name, deviceIndex, value } of steps) {
    const device = model.devices[deviceIndex];
    isUserStep = name in USER_STEPS;
    await STEPS[name]({ device, value, model }).catch((error) => {
      if (!device.hasCrashed()) throw error;
    });
    for (const [index, runtime] of model.devices.entries()) {
      await waitForFileCleanup(runtime);
      if (runtime.hasCrashed()) model.devices[index] = await startProcess(deviceServices[index]);
    }
  }

  isUserStep = false;
  model.devices = await Promise.all(deviceServices.map(startProcess));
  await syncDevices(...createRange(SETTLING_ROUND_COUNT).flatMap(() => model.devices));
  return model;
}
