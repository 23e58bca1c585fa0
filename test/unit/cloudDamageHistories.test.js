import fc from "fast-check";
import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { createFakeServices } from "../support/fakeServices";
import {
  checkDevices,
  connectBatchStore,
  getSyncPhase,
  readCloudText,
  recordRequests,
  syncDevices
} from "../support/syncDevices";
import { launchRuntime, snapshotDiary, writeEntry } from "../support/testRuntime";

const DEVICE_COUNT = 3;
const SETTLING_ROUND_COUNT = 3;

function defineDamageStep(damageFile) {
  return ({ cloud, value }) => {
    const path = [...cloud.keys()][value % cloud.size];
    if (path) damageFile(cloud, path, cloud.get(path));
  };
}

const STEPS = {
  async createEntry({ device, liveBodies, purgedBodies }) {
    const body = `text ${String(liveBodies.size + purgedBodies.size).padStart(2, "0")}`;
    await writeEntry(device, { body, photoContents: [`photo of ${body}`] });
    liveBodies.add(body);
  },
  async purgeEntry({ device, liveBodies, purgedBodies }) {
    const [entry] = device.store.getTimeline();
    if (!entry) return;
    await deleteEntry(device.store, entry.id);
    await purgeEntries(device.store, [entry.id]);
    liveBodies.delete(entry.body);
    purgedBodies.add(entry.body);
  },
  syncDevice: ({ device }) => syncDevices(device),
  syncConcurrently: ({ devices }) => Promise.all(devices.map((device) => checkDevices(device))),
  async syncUntilOutage({ device, value }) {
    device.flags.requestsUntilOutage = value % 8;
    await syncDevices(device);
    device.flags.requestsUntilOutage = Infinity;
  },
  deleteFile: defineDamageStep((cloud, path) => cloud.delete(path)),
  truncateFile: defineDamageStep((cloud, path, bytes) => cloud.set(path, bytes.slice(0, -1))),
  flipBit: defineDamageStep((cloud, path, bytes) =>
    cloud.set(
      path,
      bytes.map((byte, index) => (index === 0 ? byte ^ 1 : byte))
    )
  )
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), "createEntry", "syncDevice", "syncDevice"),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  value: fc.nat(40)
});
const history = fc.array(fc.noBias(step), { minLength: 15, maxLength: 40, size: "max" });

async function checkHistory(steps) {
  const model = { cloud: new Map(), devices: [], liveBodies: new Set(), purgedBodies: new Set() };
  const { cloud, devices } = model;
  async function addDevice() {
    const services = createFakeServices({ seed: `damage-${devices.length}` });
    devices.push(await launchRuntime(connectBatchStore(services, cloud)));
  }

  while (devices.length < DEVICE_COUNT) await addDevice();
  for (const { name, deviceIndex, value } of steps) {
    await STEPS[name]({ ...model, device: devices[deviceIndex], value });
  }
  // A new device reads every file, so it finds each flipped bit.
  await addDevice();
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) await checkDevices(...devices);

  const expectedDiary = [...model.liveBodies].map((body) => ({
    body,
    deleted: false,
    photos: [`photo of ${body}`]
  }));
  for (const device of devices) {
    const requests = recordRequests(device);
    await syncDevices(device);
    expect([getSyncPhase(device), requests.length, snapshotDiary(device)]).toEqual([
      "upToDate",
      1,
      expectedDiary
    ]);
  }
  const cloudText = await readCloudText(cloud);
  expect([...model.purgedBodies].filter((body) => cloudText.includes(body))).toEqual([]);
}

test("devices repair any mix of outages and server damage, and then fall idle", () =>
  fc.assert(fc.asyncProperty(history, checkHistory), { seed: 17, numRuns: 40 }));
