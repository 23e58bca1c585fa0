import {
  describePendingCounts,
  describeUnsentEntries,
  formatAddress
} from "../../components/Sync/syncMessages";
import { DIARY_KEY } from "../../dev/testLogins.cjs";
import { buildBatchName } from "../../features/sync/sealed/batchFiles";
import { createSealedCopy } from "../../features/sync/sealed/sealedCopy";
import { countUnsentEntries } from "../../features/sync/unsentMarks";
import { encodeText } from "../../utils/bytes";
import { createRange } from "../../utils/collections";
import { launchSyncDevice, syncDevices } from "../support/syncDevices";
import { launchRuntime, listBodies, snapshotDiary, writeEntry } from "../support/testRuntime";

const SHARED = { body: "shared", deleted: false, photos: ["a"] };

let cloud;
let phone;
let tablet;
let entryId;

beforeEach(async () => {
  cloud = new Map();
  phone = await launchSyncDevice(cloud);
  tablet = await launchSyncDevice(cloud);
  entryId = (await writeEntry(phone, { body: "shared", photoContents: ["a"] })).id;
  await syncDevices(phone, tablet);
});

describe("a faulty store", () => {
  async function addSealedBatch(text) {
    const driver = { writeFile: (path, bytes) => cloud.set(path, bytes) };
    const copy = await createSealedCopy(
      { ...phone, driver },
      { diaryKey: DIARY_KEY, generation: 1 }
    );
    const name = buildBatchName(copy, { id: "abc", deviceId: "def", byteCount: text.length });
    await copy.writeFile(`batches/${name}`, encodeText(text));
  }

  test("that is emptied loses none of 50 entries and receives them again", async () => {
    for (const index of createRange(49)) await writeEntry(phone, { body: `entry ${index}` });
    await syncDevices(phone);
    const expectedDiary = snapshotDiary(phone);

    cloud.clear();
    await syncDevices(phone);

    expect([phone, await launchSyncDevice(cloud)].map(snapshotDiary)).toEqual([
      expectedDiary,
      expectedDiary
    ]);
  });

  test("with an invalid batch still delivers the others", async () => {
    await addSealedBatch('{"formatVersion":2,"replaces":[],"records":{}}');
    await writeEntry(phone, { entryId, body: "edited" });

    await syncDevices(phone, tablet);

    expect(listBodies(tablet)).toEqual(["edited"]);
  });

  test("with a newer format pauses sync", async () => {
    await addSealedBatch('{"formatVersion":3}');

    await syncDevices(phone);

    expect(phone.syncEngine.getState()).toMatchObject({
      phase: "paused",
      pauseReason: "newerFormat"
    });
  });

  test.each(["cloudFails", "cloudRefuses"])(
    "(%s) gets the waiting change after a relaunch",
    async (flagName) => {
      phone.flags[flagName] = true;
      await writeEntry(phone, { entryId, body: "edited" });
      await syncDevices(phone);
      phone.flags[flagName] = false;

      await syncDevices(await launchRuntime(phone), tablet);

      expect(listBodies(tablet)).toEqual(["edited"]);
    }
  );
});

test("a corrupt local row is repaired from the store", async () => {
  await phone.storage.setMany({ [`entries/${entryId}`]: "{" });

  expect(snapshotDiary(await launchRuntime(phone))).toEqual([SHARED]);
});

test.each([
  ["database or disk is full", "deviceFull"],
  ["undefined is not a function", "deviceError"]
])("the device's error %j pauses sync as %s", async (message, pauseReason) => {
  await writeEntry(phone, { entryId, body: "edited" });
  jest.spyOn(phone.storage, "setMany").mockRejectedValue(new Error(message));

  await syncDevices(phone);

  expect(phone.syncEngine.getState()).toMatchObject({ phase: "paused", pauseReason });
});

describe("scheduling", () => {
  test("a change is sent 2 s later", async () => {
    await writeEntry(phone, { entryId, body: "edited" });

    phone.clock.advanceTime(2000);
    await phone.clock.runDueTimers();

    expect(phone.store.countUnsentRecords()).toBe(0);
  });

  test("retries back off", async () => {
    phone.flags.cloudFails = true;
    const startTimer = jest.spyOn(phone.clock, "startTimer");

    await syncDevices(phone, phone, phone);

    expect(startTimer.mock.calls.map(([, delayMs]) => delayMs)).toEqual([30000, 60000, 120000]);
  });

  test("an edit during a push is saved at once and stays unsent", async () => {
    await writeEntry(phone, { entryId, body: "first" });
    phone.flags.onCloudRequest = ({ method }) =>
      method === "PUT" && writeEntry(phone, { entryId, body: "second" });

    await syncDevices(phone);

    expect(phone.store.collectUnsentRecords().entries).toMatchObject([{ body: "second" }]);
  });
});

describe("messages", () => {
  test("a page with photos and a letter is one waiting page", async () => {
    await writeEntry(phone, { body: "new", photoContents: ["a", "b"], wantsReply: true });

    expect(describeUnsentEntries(countUnsentEntries(phone.store))).toBe(
      "1 page is waiting safely on this device."
    );
  });

  test("what is still to come is named", () => {
    const counts = { incomingPhotoCount: 2, refusedPhotoCount: 1, unreadableCount: 0 };

    expect(describePendingCounts(counts)).toMatch(
      /^2 photos are still to come\..* 1 photo is too large/
    );
  });

  test.each([
    ["https://nas.example.com/My%20Diary%20%C3%BC/", "https://nas.example.com/My Diary ü/"],
    ["https://nas.example.com/100%/", "https://nas.example.com/100%/"]
  ])("the address %s is shown as %s", (url, expectedText) => {
    expect(formatAddress(url)).toBe(expectedText);
  });
});
