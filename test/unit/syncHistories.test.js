import fc from "fast-check";
import { checkSyncHistory, MAX_DEVICE_COUNT, STEP_NAMES } from "../support/syncHistory";

// `npm run test:sync-histories` raises this to 10,000.
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 100);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 7);
const TIMEOUT_MS = HISTORY_COUNT * 5000;

// A step that is listed again is chosen more often.
const FREQUENT_STEP_NAMES = [
  ...Array(7).fill("syncDevice"),
  ...Array(2).fill("deleteEntry"),
  "editText",
  "purgeEntry"
];

const step = fc.record({
  name: fc.constantFrom(...STEP_NAMES, ...FREQUENT_STEP_NAMES),
  deviceIndex: fc.nat(MAX_DEVICE_COUNT - 1),
  value: fc.nat(11)
});
const history = fc.array(fc.noBias(step), { minLength: 15, maxLength: 50, size: "max" });

test(
  "devices converge without losing, reviving or leaking anything",
  () =>
    fc.assert(fc.asyncProperty(history, checkSyncHistory), { seed: SEED, numRuns: HISTORY_COUNT }),
  TIMEOUT_MS
);

// Rare histories from the long run. Each step is "<name> <deviceIndex> <value>".
test.each([
  [
    "text recovered from an erased entry survives a second recovery",
    "editText 1 10, deleteEntry 0 9, addDevice 0 0, syncDevice 0 0, setClock 3 9, " +
      "purgeEntry 3 0, purgeEntry 0 0, passDay 0 0, passDay 1 0, replaceAll 1 0"
  ],
  [
    "a Memory that is sent during a purge does not keep the text in the cloud",
    "setClock 0 0, deleteEntry 0 0, purgeEntry 0 0, syncConcurrently 0 0"
  ]
])("%s", (_rule, stepList) => {
  const steps = stepList
    .split(", ")
    .map((text) => text.split(" "))
    .map(([name, deviceIndex, value]) => ({
      name,
      deviceIndex: Number(deviceIndex),
      value: Number(value)
    }));

  return expect(checkSyncHistory(steps)).resolves.toBeUndefined();
});
