import { MS_PER_DAY } from "../../../utils/dates";
import {
  filterCopyFiles,
  getBatchPath,
  parseSealedName,
  PLAIN_PHOTO_DIRECTORY
} from "./cloudLayout";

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

/** What a ready copy supersedes: the version 1 files, and every other copy. */
export function listSupersededFiles(copy, listing, previousCopyId) {
  const isReady = listing.currentCopyId === copy.id && listing.readyCopyIds.includes(copy.id);
  if (!isReady) return { directories: [], names: [] };
  const plainFiles = [...listing.plainBatches, ...listing.plainUploads];
  const sealedFiles = listing.sealedFiles.filter(
    (file) => file.copyId !== copy.id || file.kind === "upgrading"
  );
  // This device may have added photos to its previous copy after another device deleted it.
  const copyIds = new Set([previousCopyId, ...sealedFiles.map((file) => file.copyId)]);
  const directories = [...copyIds].filter((copyId) => copyId && copyId !== copy.id);
  if (plainFiles.length > 0) directories.push(PLAIN_PHOTO_DIRECTORY);
  return { directories, names: [...plainFiles, ...sealedFiles].map((file) => file.name) };
}

/** Directories go first: the listed files are what makes a later pull schedule them again. */
export async function deleteObsoleteFiles(drive, token) {
  for (const directory of token.obsoleteDirectories) await drive.deleteDirectory(directory);
  for (const name of token.obsoleteNames) await drive.deleteFile(getBatchPath(name));
  return { ...token, obsoleteDirectories: [], obsoleteNames: [] };
}
