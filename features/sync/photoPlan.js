import { yieldToEventLoop } from "../../utils/async";
import { MS_PER_DAY } from "../../utils/dates";
import { getPhotoPath } from "../photos/photoStorage";
import { hasContent, isLiveRecord } from "../store/records";
import { getPhotoFileName } from "../store/schema";
import { readPhotoIndex } from "./remotePhotoIndex";

const CHECK_INTERVAL_MS = MS_PER_DAY;
// Above this, one listing is cheaper than asking for photos that may not have been uploaded yet.
const MAX_UNLISTED_DOWNLOAD_COUNT = 10;
// Reading a file's size blocks the JavaScript thread.
const FILES_PER_SLICE = 50;

async function readLocalByteCounts(files, fileNames) {
  const byteCounts = new Map();
  for (const fileName of fileNames) {
    const reader = await files.openReader(getPhotoPath(fileName));
    byteCounts.set(fileName, reader.byteCount);
    await reader.closeFile();
    if (byteCounts.size % FILES_PER_SLICE === 0) await yieldToEventLoop();
  }
  return byteCounts;
}

async function classifyPhotos({ store, photoStorage }) {
  const photos = store.listRecords("photos");
  const localNames = new Set(await photoStorage.listFileNames());
  const neededNames = photos.filter(hasContent).map((photo) => photo.fileName);
  // A page in the trash may have expired on the other devices, and its photos with it.
  const isAwaited = (photo) =>
    hasContent(photo) &&
    !localNames.has(photo.fileName) &&
    isLiveRecord(store.getRecord("entries", photo.entryId));
  return {
    presentNames: neededNames.filter((name) => localNames.has(name)),
    missingNames: neededNames.filter((name) => !localNames.has(name)),
    awaitedNames: photos.filter(isAwaited).map((photo) => photo.fileName),
    purgedNames: photos.filter((photo) => photo.purged).map(({ id }) => getPhotoFileName(id))
  };
}

/**
 * Works out which photo files must move. It trusts the stored index, except for a check, which
 * lists the store. Resolves to the file names for each kind of transfer, and the `index` to update.
 */
export async function planPhotoTransfers({ store, clock, files, photoStorage }, remote) {
  const { presentNames, missingNames, awaitedNames, purgedNames } = await classifyPhotos({
    store,
    photoStorage
  });
  const nowMs = clock.getNow().getTime();
  const storedIndex = await readPhotoIndex(files);
  const isCheck =
    !storedIndex ||
    Math.abs(nowMs - storedIndex.checkedAtMs) >= CHECK_INTERVAL_MS ||
    awaitedNames.length > MAX_UNLISTED_DOWNLOAD_COUNT;
  const allNames = [...presentNames, ...missingNames, ...purgedNames];
  const index = isCheck
    ? { checkedAtMs: nowMs, byteCounts: await remote.listByteCounts(allNames), refusedNames: [] }
    : storedIndex;

  const isRemote = (name) => index.byteCounts.has(name);
  const unconfirmedNames = presentNames.filter(
    (name) => !isRemote(name) || index.byteCounts.get(name) !== storedIndex?.byteCounts.get(name)
  );
  const localByteCounts = await readLocalByteCounts(files, unconfirmedNames);
  return {
    index,
    isCheck,
    presentNames,
    awaitedNames,
    deletionNames: purgedNames.filter(isRemote),
    // Smallest first: some servers refuse a large file by closing the connection, without a status.
    uploadNames: unconfirmedNames
      .filter((name) => !isRemote(name) && !index.refusedNames.includes(name))
      .sort((left, right) => localByteCounts.get(left) - localByteCounts.get(right)),
    repairNames: unconfirmedNames.filter(
      (name) => isRemote(name) && index.byteCounts.get(name) !== localByteCounts.get(name)
    ),
    downloadNames: missingNames.filter(
      (name) => isRemote(name) || (!isCheck && awaitedNames.includes(name))
    )
  };
}
