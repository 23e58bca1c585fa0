import assert from "node:assert";
import { BACKUP_STEPS, undoReplaceAll } from "./histories/backupSteps";
import { readRawText, readView } from "./histories/diaryView";
import { createLossOracle } from "./histories/lossOracle";
import { createOutcomeOracle } from "./histories/outcomeOracle";
import { createSimulation } from "./histories/simulation";
import { USER_STEPS } from "./histories/userSteps";
import {
  createVersion1Backup,
  VERSION_1_EDIT,
  writeVersion1Store
} from "./histories/version1Diary";
import { readCloudText, syncDevices } from "./syncDevices";

export const MAX_DEVICE_COUNT = 4;

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 0, -3, 3, -365 * 24, 31 * 24].map((hours) => hours * HOUR_MS);

const syncDevice = ({ device }) => syncDevices(device);

async function syncUntilOutage({ device, value }) {
  device.flags.requestsUntilOutage = value;
  await syncDevices(device);
  device.flags.requestsUntilOutage = Infinity;
}

const DEVICE_STEPS = {
  ...USER_STEPS,
  ...BACKUP_STEPS,
  syncDevice,
  syncUntilOutage,
  scheduleCrash: async ({ device, value }) => device.scheduleCrash(value % 4)
};

// Each receives `(simulation, deviceIndex, value)`.
const SIMULATION_STEPS = {
  undoReplaceAll,
  passDay: (simulation, deviceIndex) => simulation.advanceDays(1, [deviceIndex]),
  passMonth: (simulation, deviceIndex, value) => simulation.advanceDays(29 + value, [deviceIndex]),
  syncConcurrently: ({ devices, runStep }) =>
    Promise.all([...devices.keys()].map((index) => runStep(index, syncDevice))),
  toggleAbsence({ devices }, deviceIndex) {
    const { flags } = devices[deviceIndex];
    flags.cloudFails = !flags.cloudFails;
  },
  setClock(simulation, deviceIndex, value) {
    simulation.clockOffsetsMs[deviceIndex] = CLOCK_OFFSETS_MS[value % CLOCK_OFFSETS_MS.length];
    return simulation.advanceDays(0, [deviceIndex]);
  },
  async addDevice(simulation, _deviceIndex, value) {
    if (simulation.devices.length === MAX_DEVICE_COUNT) return;
    const deviceIndex = await simulation.addDevice();
    if (value > 3) await simulation.runStep(deviceIndex, BACKUP_STEPS.replaceAll, value);
  },
  emptyCloud({ cloud }, _deviceIndex, value) {
    if (value < 3) cloud.clear();
  }
};

export const STEP_NAMES = Object.keys({ ...DEVICE_STEPS, ...SIMULATION_STEPS });

async function addInitialDevices(simulation) {
  simulation.backups.push(await createVersion1Backup());
  await simulation.addDevice(async (services) => {
    await writeVersion1Store(services, { isEdited: true });
    return VERSION_1_EDIT;
  });
  await simulation.addDevice((services) => writeVersion1Store(services, { isEdited: false }));
  await simulation.addDevice();
}

function checkConvergence(devices) {
  devices.forEach((device) => assert.deepEqual(readView(device), readView(devices[0])));
  devices.forEach(({ store }) => assert.equal(store.countUnsentRecords(), 0));
}

/** Runs `steps`, each `{ name, deviceIndex, value }`, and rejects when an oracle finds a fault. */
export async function checkSyncHistory(steps) {
  const lossOracle = createLossOracle();
  const outcomeOracle = createOutcomeOracle();
  const simulation = createSimulation((change) => {
    lossOracle.checkChange(change);
    outcomeOracle.recordChange(change);
  });
  const { devices, cloud } = simulation;

  await addInitialDevices(simulation);
  for (const { name, deviceIndex, value } of steps) {
    const index = deviceIndex % devices.length;
    if (name in DEVICE_STEPS) await simulation.runStep(index, DEVICE_STEPS[name], value);
    else await SIMULATION_STEPS[name](simulation, index, value);
  }

  await simulation.syncUntilConverged();
  const views = devices.map(readView);
  lossOracle.checkSettledViews(views);
  views.forEach(outcomeOracle.checkSettledView);
  outcomeOracle.checkErasure([...devices.map(readRawText), await readCloudText(cloud)].join("\n"));

  simulation.clockOffsetsMs.fill(0);
  for (const dayCount of [0, 400, 31]) await simulation.advanceDays(dayCount, [...devices.keys()]);
  await simulation.syncUntilConverged();
  outcomeOracle.checkExpiry(readView(devices[0]));
  checkConvergence(devices);
}
