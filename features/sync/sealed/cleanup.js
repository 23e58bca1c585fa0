import { MS_PER_DAY } from "../../../utils/dates";
import {
  filterCopyFiles,
  getBatchPath,
  parseCopyId,
  parseSealedName,
  PLAIN_PHOTO_DIRECTORY
} from "./cloudLayout";
import { listTextRecords } from "./syncToken";

// After this long, a device that has the batch notices its absence instead of its damage.
const REPAIR_TIMEOUT_MS = 30 * MS_PER_DAY;

/**
 * Splits `damagedNames` into the `replaceableNames`, whose records this device's next push holds,
 * and the `damagedBatches` that wait for another device. `token` is the one before the pull.
 */
export function classifyDamagedBatches(copy, token, damagedNames, nowMs) {
  const replaceableNames = [];
  const damagedBatches = {};
  for (const name of damagedNames) {
    const foundAtMs = token.damagedBatches[name] ?? nowMs;
    const hasRecords =
      name in token.mergedBatches ||
      token.obsoleteNames.includes(name) ||
      parseSealedName(name).deviceId === copy.deviceId;
    if (hasRecords || nowMs - foundAtMs > REPAIR_TIMEOUT_MS) replaceableNames.push(name);
    else damagedBatches[name] = foundAtMs;
  }
  return { replaceableNames, damagedBatches };
}

/** The reports on batches that turned out readable, are being replaced or are gone. */
export function listResolvedReportNames(copy, listing, damagedBatches) {
  const damagedIds = Object.keys(damagedBatches).map((name) => parseSealedName(name).id);
  return filterCopyFiles(listing, copy.id, "batch-report")
    .filter((report) => !damagedIds.includes(report.id))
    .map((report) => report.name);
}

/**
 * What a ready copy supersedes: the version 1 files, and earlier generations, which the user agreed
 * to give up. A rival of the same generation is deleted only by a device that held it.
 */
export function listSupersededFiles(copy, listing, { formerCopyId, isFirstPull }) {
  const isReady = listing.currentCopyId === copy.id && listing.readyCopyIds.includes(copy.id);
  if (!isReady) return { directories: [], names: [] };
  const isSuperseded = (copyId) =>
    copyId !== copy.id &&
    (copyId === formerCopyId || parseCopyId(copyId).generation < parseCopyId(copy.id).generation);
  const plainFiles = [...listing.plainBatches, ...listing.plainUploads];
  const sealedFiles = [
    ...listing.sealedFiles.filter((file) => isSuperseded(file.copyId)),
    ...filterCopyFiles(listing, copy.id, "upgrading")
  ];
  const copyIds = new Set(sealedFiles.map((file) => file.copyId));
  // This device may have added photos to its former copy after another device deleted it.
  if (formerCopyId && isFirstPull) copyIds.add(formerCopyId);
  const directories = [...copyIds].filter(isSuperseded);
  if (plainFiles.length > 0 || isFirstPull) directories.push(PLAIN_PHOTO_DIRECTORY);
  return { directories, names: [...plainFiles, ...sealedFiles].map((file) => file.name) };
}

/**
 * A damaged batch may hold the text that `records` purge. Its name stays, so that a device that has
 * its other records still repairs it.
 */
export async function emptyDamagedBatches(driver, token, records) {
  if (!listTextRecords(records).some(({ record }) => record.purged)) return;
  for (const name of Object.keys(token.damagedBatches)) {
    await driver.writeFile(getBatchPath(name), Uint8Array.of(0));
  }
}

/** Directories go first: the listed files are what makes a later pull schedule them again. */
export async function deleteObsoleteFiles(driver, token) {
  for (const directory of token.obsoleteDirectories) await driver.deleteDirectory(directory);
  for (const name of token.obsoleteNames) await driver.deleteFile(getBatchPath(name));
  return { ...token, obsoleteDirectories: [], obsoleteNames: [] };
}
