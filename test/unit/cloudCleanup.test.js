import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { SyncError } from "../../features/sync/syncStore";
import { decodeText } from "../../utils/bytes";
import { MS_PER_DAY } from "../../utils/dates";
import { createFakeServices } from "../support/fakeServices";
import { connectBatchStore, syncDevices } from "../support/syncDevices";
import { launchRuntime, listBodies, skipToNextMorning, writeEntry } from "../support/testRuntime";

let cloud;
let phone;

function launchDevice() {
  return launchRuntime(connectBatchStore(createFakeServices(), cloud));
}

beforeEach(async () => {
  cloud = new Map();
  phone = await launchDevice();
});

const readCloudText = () => [...cloud.values()].map(decodeText).join();

async function pushEntry(fields) {
  const { id } = await writeEntry(phone, fields);
  await syncDevices(phone);
  return id;
}

async function pushPurge(entryId) {
  await deleteEntry(phone.store, entryId);
  await purgeEntries(phone.store, [entryId]);
  await syncDevices(phone);
}

describe("a purge clears the cloud", () => {
  test("on the next idle sync when its compaction was interrupted", async () => {
    const entryId = await pushEntry({ body: "secret", photoContents: ["secret photo"] });
    // Enough to list the batches and upload the tombstone.
    phone.flags.requestsUntilOutage = 3;
    await pushPurge(entryId);
    phone.flags.requestsUntilOutage = Infinity;

    await syncDevices(phone);

    expect(readCloudText()).not.toContain("secret");
  });

  test("of an abandoned upload after a day", async () => {
    // Enough to list the batches and PUT, but not to MOVE.
    phone.flags.requestsUntilOutage = 2;
    const entryId = await pushEntry({ body: "secret" });
    phone.flags.requestsUntilOutage = Infinity;
    await pushPurge(entryId);
    phone.clock.advanceTime(2 * MS_PER_DAY);

    await syncDevices(phone);

    expect(readCloudText()).not.toContain("secret");
  });

  test("of a letter that an offline device wrote afterwards", async () => {
    const entryId = await pushEntry({ body: "text" });
    const tablet = await launchDevice();
    await pushPurge(entryId);
    jest.spyOn(tablet.letterWriter, "write").mockResolvedValue("About your secret.");
    tablet.flags.cloudFails = true;
    await skipToNextMorning(tablet);
    tablet.flags.cloudFails = false;

    await syncDevices(tablet);

    expect(readCloudText()).not.toContain("secret");
  });
});

describe("with a merged batch that has been damaged, a purge", () => {
  beforeEach(async () => {
    await pushEntry({ body: "first" });
    for (const [path, bytes] of cloud) cloud.set(path, bytes.slice(0, 50));
    await pushPurge(await pushEntry({ body: "secret" }));
    await syncDevices(phone);
  });

  test("still clears the cloud", () => {
    expect(readCloudText()).not.toContain("secret");
  });

  test("sends the damaged records again", async () => {
    expect(listBodies(await launchDevice())).toEqual(["first"]);
  });
});

test("a file that another device's cleanup deleted is sent again", async () => {
  const tablet = await launchDevice();
  const { coverPhotoId } = await writeEntry(tablet, { photoContents: ["kept photo"] });
  await syncDevices(tablet);
  cloud.delete(`photos/${coverPhotoId}.jpg`);
  await pushPurge(await pushEntry({ body: "text" }));

  await syncDevices(tablet);

  expect(readCloudText()).toContain("kept photo");
});

test("a photo that the cloud refuses does not hold back text", async () => {
  jest.spyOn(cloud, "set").mockImplementation((path, bytes) => {
    if (decodeText(bytes) === "large photo") throw new SyncError("storageFull");
    return Map.prototype.set.call(cloud, path, bytes);
  });

  await pushEntry({ body: "with a photo", photoContents: ["large photo"] });

  expect(readCloudText()).toContain("with a photo");
});
