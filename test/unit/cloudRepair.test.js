import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { encodeText } from "../../utils/bytes";
import { MS_PER_DAY } from "../../utils/dates";
import {
  checkDevices,
  getSyncPhase,
  launchSyncDevice,
  listBatchPaths,
  listPhotoPaths,
  recordRequests,
  syncDevices
} from "../support/syncDevices";
import { listBodies, snapshotDiary, writeEntry } from "../support/testRuntime";

const DIARY = [
  { body: "one", deleted: false, photos: ["photo one"] },
  { body: "two", deleted: false, photos: ["photo two"] }
];

let cloud;
let phone;

beforeEach(async () => {
  cloud = new Map();
  phone = await launchSyncDevice(cloud);
  for (const { body, photos } of DIARY) {
    await writeEntry(phone, { body, photoContents: photos });
    await syncDevices(phone);
  }
});

const defineRewrite = (rewriteBytes) => (paths) =>
  paths.forEach((path) => cloud.set(path, rewriteBytes(cloud.get(path))));
const truncateFiles = defineRewrite((bytes) => bytes.slice(0, -3));
const deleteFiles = (paths) => paths.forEach((path) => cloud.delete(path));

function swapFiles([firstPath, secondPath]) {
  const [firstBytes, secondBytes] = [cloud.get(firstPath), cloud.get(secondPath)];
  expect(firstBytes).toHaveLength(secondBytes.length);
  cloud.set(firstPath, secondBytes).set(secondPath, firstBytes);
}

const DAMAGES = [
  ["cut off", truncateFiles],
  ["with a flipped bit", defineRewrite((bytes) => bytes.with(15, bytes[15] ^ 1))],
  ["swapped", swapFiles],
  [
    "replaced by a web page",
    defineRewrite(() => encodeText("<html>Please sign in to continue to your files</html>"))
  ]
];

describe.each([...DAMAGES, ["lost", deleteFiles]])(
  "photos %s on the server",
  (_name, damageFiles) => {
    let tablet;

    beforeEach(async () => {
      damageFiles(listPhotoPaths(cloud));
      tablet = await launchSyncDevice(cloud);
    });

    test("are not kept", () => {
      expect(snapshotDiary(tablet).flatMap(({ photos }) => photos)).toEqual([null, null]);
    });

    test("are counted as still to come", () => {
      expect(tablet.syncEngine.getState()).toMatchObject({
        phase: "incomplete",
        pendingCounts: { incomingPhotoCount: 2 }
      });
    });

    test("are repaired by Sync now on a device that has them", async () => {
      await checkDevices(phone);
      await syncDevices(tablet);

      expect([getSyncPhase(tablet), snapshotDiary(tablet)]).toEqual(["upToDate", DIARY]);
    });

    test("are repaired by the daily check", async () => {
      phone.clock.advanceTime(MS_PER_DAY);

      await syncDevices(phone, tablet);

      expect(snapshotDiary(tablet)).toEqual(DIARY);
    });
  }
);

describe.each(DAMAGES)("batches %s on the server", (_name, damageFiles) => {
  test("are refused, and the device is not up to date", async () => {
    damageFiles(listBatchPaths(cloud));

    const tablet = await launchSyncDevice(cloud);

    expect([getSyncPhase(tablet), listBodies(tablet)]).toEqual(["incomplete", []]);
  });

  test("are replaced by a device that only received them", async () => {
    const receiver = await launchSyncDevice(cloud);
    damageFiles(listBatchPaths(cloud));
    const tablet = await launchSyncDevice(cloud);

    await syncDevices(receiver, tablet);

    expect([getSyncPhase(tablet), snapshotDiary(tablet)]).toEqual(["upToDate", DIARY]);
  });

  test("cost no further requests once repaired", async () => {
    damageFiles(listBatchPaths(cloud));
    await syncDevices(await launchSyncDevice(cloud), phone);
    const requests = recordRequests(phone);

    await syncDevices(phone);

    expect(requests).toHaveLength(1);
  });
});

test("a lost batch is sent again", async () => {
  cloud.delete(listBatchPaths(cloud)[0]);

  await syncDevices(phone);

  expect(snapshotDiary(await launchSyncDevice(cloud))).toEqual(DIARY);
});

test("a repair that is interrupted before the damaged batch is deleted is finished later", async () => {
  const receiver = await launchSyncDevice(cloud);
  truncateFiles(listBatchPaths(cloud));
  receiver.flags.requestsUntilOutage = 2;
  await syncDevices(receiver);
  receiver.flags.requestsUntilOutage = Infinity;

  await syncDevices(receiver);

  expect(getSyncPhase(await launchSyncDevice(cloud))).toBe("upToDate");
});

test.each([
  ["batches", listBatchPaths],
  ["photos", listPhotoPaths]
])("refused %s stay on the server, and open once they are put right", async (_name, listPaths) => {
  swapFiles(listPaths(cloud));
  const tablet = await launchSyncDevice(cloud);
  swapFiles(listPaths(cloud));

  await checkDevices(tablet);

  expect(snapshotDiary(tablet)).toEqual(DIARY);
});

test("a device that only reads an old tombstone leaves a damaged batch as it is", async () => {
  const { id } = await writeEntry(phone, { body: "purged" });
  await deleteEntry(phone.store, id);
  await purgeEntries(phone.store, [id]);
  await syncDevices(phone);
  truncateFiles(listBatchPaths(cloud).slice(0, 1));
  const expectedCloud = new Map(cloud);

  await launchSyncDevice(cloud);

  expect(cloud).toEqual(expectedCloud);
});

test("the half of a batch that an outage left is removed by its sender", async () => {
  await writeEntry(phone, { body: "three" });
  phone.flags.requestsUntilOutage = 1;
  await syncDevices(phone);
  phone.flags.requestsUntilOutage = Infinity;

  await syncDevices(phone);

  expect(listBatchPaths(cloud)).toHaveLength(3);
});

test("a damaged batch that nobody repairs is given up after 30 days", async () => {
  truncateFiles(listBatchPaths(cloud).slice(1));
  const tablet = await launchSyncDevice(cloud);
  tablet.clock.advanceTime(31 * MS_PER_DAY);

  await syncDevices(tablet);

  expect(getSyncPhase(tablet)).toBe("upToDate");
});

describe("a photo that was kept damaged on a device", () => {
  const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 4, 0xff, 0xd9);

  test.each([
    ["cut off", JPEG_BYTES.slice(0, 3)],
    ["as a web page", encodeText("<html>Please sign in</html>")]
  ])("%s is replaced by the whole one", async (_name, damagedBytes) => {
    const { coverPhotoId } = await writeEntry(phone, { photoContents: [JPEG_BYTES] });
    const photoPath = `photos/${coverPhotoId}.jpg`;
    await syncDevices(phone);
    phone.disk.contents.set(photoPath, damagedBytes);

    await checkDevices(phone);

    expect(phone.disk.contents.get(photoPath)).toEqual(JPEG_BYTES);
  });
});
