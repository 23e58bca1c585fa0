import fc from "fast-check";
import { selectNewerRecord } from "../../features/diary/merge";
import { buildRecordSet, isSyncedRecord } from "../../features/store/records";
import { compareStrings } from "../../utils/collections";
import { connectBatchStore, connectFakeStore } from "../support/syncDevices";
import {
  DEVICE_COUNT,
  listMissingPhotos,
  runSyncHistory,
  STEP_NAMES
} from "../support/syncHistory";

// `npm run test:sync-histories` raises this to 10,000 in all.
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 300);
const TIMEOUT_MS = HISTORY_COUNT * 1000;

const step = fc.record({
  name: fc.constantFrom(...STEP_NAMES, "syncDevice", "syncDevice", "editEntry", "createEntry"),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  value: fc.nat(11)
});
const history = fc.array(step, { minLength: 15, maxLength: 50, size: "max" });

function listSyncedRecords({ store }) {
  return buildRecordSet((tableName) =>
    store
      .listRecords(tableName)
      .filter((record) => isSyncedRecord(tableName, record))
      .sort((left, right) => compareStrings(left.id, right.id))
  );
}

function expectConvergence({ devices }) {
  const [expectedRecords, ...otherRecords] = devices.map(listSyncedRecords);
  otherRecords.forEach((records) => expect(records).toEqual(expectedRecords));
  expect(devices.filter(({ store }) => store.countUnsentRecords() > 0)).toHaveLength(0);
}

function expectNoLostText({ devices, expectedBodies }) {
  const bodies = devices[0].store.listRecords("entries").map((entry) => entry.body);
  expect(bodies).toEqual(expect.arrayContaining([...expectedBodies]));
}

function expectNoRevivedEntry({ devices, userVersions }) {
  for (const [entryId, versions] of userVersions) {
    expect(devices[0].store.getRecord("entries", entryId)).toEqual(
      versions.reduce(selectNewerRecord)
    );
  }
}

function expectNoMissingPhoto({ devices }) {
  expect(devices.flatMap(listMissingPhotos)).toEqual([]);
}

test.each([
  ["the stand-in", connectFakeStore, 7],
  ["compacted batches", connectBatchStore, 8]
])(
  "three devices on %s converge without loss or revival",
  (_storeName, connectStore, seed) => {
    const property = fc.asyncProperty(history, async (steps) => {
      const result = await runSyncHistory(connectStore, steps);
      expectConvergence(result);
      expectNoLostText(result);
      expectNoRevivedEntry(result);
      expectNoMissingPhoto(result);
    });
    return fc.assert(property, { seed, numRuns: HISTORY_COUNT / 2 });
  },
  TIMEOUT_MS
);
