import { deleteEntry } from "../../features/diary/trash";
import { SyncError } from "../../features/sync/syncStore";
import { createRange } from "../../utils/collections";
import {
  checkDevices,
  getSyncPhase,
  launchSyncDevice,
  listPhotoPaths,
  recordRequests,
  syncDevices
} from "../support/syncDevices";
import { listBodies, listPhotoContents, writeEntry } from "../support/testRuntime";

const LARGE_PHOTO = "x".repeat(5000);

let cloud;
let phone;
let tablet;

beforeEach(async () => {
  cloud = new Map();
  phone = await launchSyncDevice(cloud);
  tablet = await launchSyncDevice(cloud);
});

async function writePhotoEntries(entryCount) {
  for (const entryIndex of createRange(entryCount)) {
    await writeEntry(phone, {
      photoContents: createRange(10).map((index) => Uint8Array.of(0xff, 0xd8, entryIndex, index))
    });
  }
}

function refuseUploads(device, reason, minByteCount = LARGE_PHOTO.length) {
  device.flags.onCloudRequest = ({ bytes }) => {
    if (bytes?.length >= minByteCount) throw new SyncError(reason);
  };
}

describe("500 photos with the connection lost every 300 requests", () => {
  function syncUntilOutage(device) {
    device.flags.requestsUntilOutage = 300;
    return syncDevices(device);
  }

  beforeEach(() => writePhotoEntries(50));

  test("are sent in two runs and received in two", async () => {
    for (const device of [phone, phone, tablet, tablet]) await syncUntilOutage(device);

    expect([phone, tablet].map(getSyncPhase)).toEqual(["upToDate", "upToDate"]);
    expect(await tablet.photoStorage.listFileNames()).toHaveLength(500);
  });

  test("are meanwhile counted on the other device", async () => {
    await syncUntilOutage(phone);

    await syncDevices(tablet);

    // Two listings and one batch come before the photos.
    expect(tablet.syncEngine.getState()).toMatchObject({
      phase: "incomplete",
      pendingCounts: { incomingPhotoCount: 500 - 297 }
    });
  });
});

describe("a photo over the server's size limit", () => {
  let entryId;

  beforeEach(async () => {
    entryId = (await writeEntry(phone, { photoContents: [LARGE_PHOTO, "a", "b"] })).id;
    phone.flags.cloudMaxUploadBytes = LARGE_PHOTO.length;
    await syncDevices(phone, tablet);
  });

  test("does not hold back the others", () => {
    expect(listPhotoContents(tablet, entryId)).toEqual([null, "a", "b"]);
  });

  test("is counted on the sender", () => {
    expect(phone.syncEngine.getState()).toMatchObject({
      phase: "incomplete",
      pendingCounts: { refusedPhotoCount: 1 }
    });
  });

  test("is not sent again by every run", async () => {
    const requests = recordRequests(phone);

    await syncDevices(phone);

    expect(requests).toHaveLength(1);
  });

  test("is sent by Sync now once the limit is raised, and fetched by a retry", async () => {
    phone.flags.cloudMaxUploadBytes = Infinity;
    await checkDevices(phone);

    tablet.clock.advanceTime(30000);
    await tablet.clock.runDueTimers();

    expect(listPhotoContents(tablet, entryId)).toEqual([LARGE_PHOTO, "a", "b"]);
  });
});

test("large photos on which the server closes the connection do not hold back small ones", async () => {
  const { id } = await writeEntry(phone, {
    photoContents: [...createRange(4).fill(LARGE_PHOTO), "a"]
  });
  refuseUploads(phone, "unreachable");

  await syncDevices(phone, tablet);

  expect(listPhotoContents(tablet, id)).toContain("a");
});

test("a photo that cannot be fetched does not hold back the others", async () => {
  await writeEntry(phone, { photoContents: ["a", "b", "c"] });
  await syncDevices(phone);
  tablet.flags.onCloudRequest = ({ path }) => {
    if (path === listPhotoPaths(cloud)[0]) throw new SyncError("busy");
  };

  await syncDevices(tablet);

  expect(await tablet.photoStorage.listFileNames()).toHaveLength(2);
});

test("a photo that a full server refuses does not hold back text", async () => {
  await writeEntry(phone, { body: "with a photo", photoContents: [LARGE_PHOTO] });
  refuseUploads(phone, "storageFull");

  await syncDevices(phone, tablet);

  expect(listBodies(tablet)).toEqual(["with a photo"]);
});

test("a full server still delivers photos", async () => {
  const { id } = await writeEntry(phone, { photoContents: ["a"] });
  await writeEntry(tablet, { body: "waiting" });
  refuseUploads(tablet, "storageFull", 0);

  await syncDevices(phone, tablet);

  expect([getSyncPhase(tablet), listPhotoContents(tablet, id)]).toEqual(["paused", ["a"]]);
});

test("a lost photo of a page in the trash is not waited for", async () => {
  await deleteEntry(phone.store, (await writeEntry(phone, { photoContents: ["a"] })).id);
  await syncDevices(phone);
  cloud.delete(listPhotoPaths(cloud)[0]);

  await syncDevices(tablet);

  expect(getSyncPhase(tablet)).toBe("upToDate");
});

test("the photo of a page that arrives already in the trash is fetched", async () => {
  await writeEntry(phone, { photoContents: ["earlier"] });
  await syncDevices(phone, tablet);
  const { id } = await writeEntry(phone, { photoContents: ["a"] });
  await deleteEntry(phone.store, id);

  await syncDevices(phone, tablet);

  expect(listPhotoContents(tablet, id)).toEqual(["a"]);
});

describe("requests", () => {
  let entryId;

  beforeEach(async () => {
    await writePhotoEntries(2);
    await syncDevices(phone, tablet);
    entryId = phone.store.getTimeline()[0].id;
  });

  async function listMethods(device) {
    const requests = recordRequests(device);
    await syncDevices(device);
    return requests.map(({ method }) => method);
  }

  test("an idle run is one listing", async () => {
    expect(await listMethods(phone)).toEqual(["PROPFIND"]);
  });

  test("an edit is two on each device", async () => {
    await writeEntry(phone, { entryId, body: "edited" });

    expect(await listMethods(phone)).toEqual(["PROPFIND", "PUT"]);
    expect(await listMethods(tablet)).toEqual(["PROPFIND", "GET"]);
  });

  test("each new photo adds one", async () => {
    await writePhotoEntries(1);

    expect(await listMethods(phone)).toHaveLength(2 + 10);
    expect(await listMethods(tablet)).toHaveLength(2 + 10);
  });

  test("a run after an outage sends only the remaining photos", async () => {
    await writePhotoEntries(1);
    phone.flags.requestsUntilOutage = 2 + 6;
    await syncDevices(phone);
    phone.flags.requestsUntilOutage = Infinity;

    expect((await listMethods(phone)).filter((method) => method === "PUT")).toHaveLength(4);
  });

  test("removing a photo downloads nothing", async () => {
    await writeEntry(phone, { entryId, photos: phone.store.getEntryPhotos(entryId).slice(1) });

    expect(await listMethods(phone)).toEqual(["PROPFIND", "PUT", "DELETE"]);
    expect(listPhotoPaths(cloud)).toHaveLength(19);
  });
});
