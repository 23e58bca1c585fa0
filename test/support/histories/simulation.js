import { createRuntime } from "../../../features/runtime";
import { FIXED_LETTER } from "../../standins/fakeLetterWriter";
import { createCrashableServices } from "../crashes";
import { createFakeServices } from "../fakeServices";
import { checkDevices, connectBatchStore } from "../syncDevices";
import { waitForFileCleanup } from "../testRuntime";
import { readView } from "./diaryView";

const START_MS = Date.parse("2027-01-07T20:00:00.000Z");
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_SETTLING_ROUND_COUNT = 8;
const EMPTY_VIEW = { entries: [], penPals: [] };

/** Devices with their own clocks around one cloud. `onChange` receives the effect of each step. */
export function createSimulation(onChange) {
  const cloud = new Map();
  const deviceServices = [];
  const devices = [];
  const views = [];
  const clockOffsetsMs = [];
  const photoContentsByPath = new Map();
  let trueTimeMs = START_MS;
  let itemCount = 0;

  function createItem(kind) {
    itemCount += 1;
    return `${kind}-${itemCount}.`;
  }

  /** Includes the photos whose files `device` has yet to download. */
  function listPhotoItems({ store }, entryId) {
    return store
      .getEntryPhotos(entryId)
      .map((photo) => photoContentsByPath.get(`photos/${photo.fileName}`));
  }

  function reportChange(deviceIndex, action) {
    for (const [path, bytes] of devices[deviceIndex].disk.contents) {
      if (path.startsWith("photos/")) photoContentsByPath.set(path, Buffer.from(bytes).toString());
    }
    const before = views[deviceIndex] ?? EMPTY_VIEW;
    views[deviceIndex] = readView(devices[deviceIndex]);
    const time = { trueTimeMs, clockMs: trueTimeMs + clockOffsetsMs[deviceIndex] };
    onChange({ deviceIndex, before, after: views[deviceIndex], time, action });
  }

  function advanceTime(durationMs) {
    trueTimeMs += durationMs;
    deviceServices.forEach(({ clock }, index) => clock.setNow(trueTimeMs + clockOffsetsMs[index]));
  }

  // Unlike launchRuntime this does not sync, so a device can stay out of date across a crash.
  async function restartDevice(deviceIndex) {
    const runtime = createRuntime(createCrashableServices(deviceServices[deviceIndex]));
    await runtime.prepareFirstScreen();
    await runtime.letterDelivery.refreshSupport();
    await runtime.photoCleaner.deleteOrphanedFiles();
    devices[deviceIndex] = runtime;
  }

  /** Launches a device once, offline. `prepareServices` resolves to what a user did before that. */
  async function addDevice(prepareServices) {
    const deviceIndex = devices.length;
    const letterWriter = {
      isSupported: () => true,
      write: async () => `I read ${createItem("letter")} ${FIXED_LETTER}`
    };
    const services = createFakeServices({ seed: `history-${deviceIndex}`, letterWriter });
    deviceServices.push(connectBatchStore(services, cloud));
    clockOffsetsMs.push(0);
    advanceTime(MINUTE_MS);
    const action = await prepareServices?.(services);
    await restartDevice(deviceIndex);
    services.flags.cloudFails = true;
    await devices[deviceIndex].runDueTasks();
    services.flags.cloudFails = false;
    reportChange(deviceIndex, action);
    return deviceIndex;
  }

  async function runStep(deviceIndex, step, value = 0) {
    const device = devices[deviceIndex];
    advanceTime(MINUTE_MS);
    const context = { device, deviceIndex, value, simulation, createItem, listPhotoItems };
    const action = await step(context).catch((error) => {
      if (!device.hasCrashed()) throw error;
    });
    await waitForFileCleanup(device);
    if (device.hasCrashed()) await restartDevice(deviceIndex);
    reportChange(deviceIndex, action);
  }

  /** Lets `dayCount` days pass, then resumes the app on the devices at `deviceIndexes`. */
  async function advanceDays(dayCount, deviceIndexes) {
    advanceTime(dayCount * DAY_MS);
    for (const index of deviceIndexes) await runStep(index, ({ device }) => device.runDueTasks());
  }

  /** Ends every outage and scheduled crash, and syncs until all devices have heard of each other. */
  async function syncUntilConverged() {
    for (const [index, { flags }] of deviceServices.entries()) {
      flags.cloudFails = false;
      await restartDevice(index);
    }
    const listCloudPaths = () => [...cloud.keys()].sort().join();
    for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
      const previousPaths = listCloudPaths();
      for (const index of devices.keys()) {
        await runStep(index, ({ device }) => checkDevices(device));
      }
      if (listCloudPaths() === previousPaths) return;
    }
    throw new Error(`Devices still write after roundCount=${MAX_SETTLING_ROUND_COUNT}`);
  }

  const simulation = {
    cloud,
    devices,
    clockOffsetsMs,
    backups: [],
    replacedIds: [],
    addDevice,
    restartDevice,
    runStep,
    advanceDays,
    syncUntilConverged
  };
  return simulation;
}
