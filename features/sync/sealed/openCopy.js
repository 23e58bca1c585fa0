import { encodeText } from "../../../utils/bytes";
import { SyncError } from "../syncStore";
import { FORMAT_MARKER_NAME, getBatchPath, readListing } from "./cloudLayout";
import { sealPlainFiles } from "./plainUpgrade";
import { createSealedCopy } from "./sealedCopy";
import { replayUploadJournal } from "./uploadJournal";

// 1.0.0 reads this as a batch in a newer format, and pauses before it uploads anything.
const FORMAT_MARKER_TEXT = '{"formatVersion":2}';

/** The SyncError reason of the step that the user must take first, or null. */
function findKeyStep({ currentCopyId, plainBatches }, copy, { replacedCopyId }) {
  if (copy) return [null, copy.id, replacedCopyId].includes(currentCopyId) ? null : "keyChanged";
  if (currentCopyId) return "keyNeeded";
  return plainBatches.length > 0 ? "upgradeKeyNeeded" : "newKeyNeeded";
}

function isVersion1Cloud({ plainBatches, readyCopyIds }, { hasSeenReadyCopy }) {
  return plainBatches.length > 0 && readyCopyIds.length === 0 && !hasSeenReadyCopy;
}

/**
 * Only the device that made the key can begin an upgrade, and any device can finish it. A server
 * therefore cannot get a plain batch merged by removing the "ready" flag.
 */
async function authorizeUpgrade(copy, { isCreatedHere }) {
  if (await copy.isAuthentic(copy.getFlagPath("upgrading"))) return;
  if (!isCreatedHere) throw new SyncError("upgradeUnfinished");
  await copy.writeFlag("upgrading");
}

/**
 * Resolves to this device's `copy` and a `listing`, after creating the copy or upgrading a version 1
 * cloud where needed. Rejects, with nothing written, while the user has a key step to take.
 */
export async function openCopy({ crypto, driver, files, keyring, secrets }, onProgress) {
  const keyState = await keyring.readKeyState();
  const copy = keyState.diaryKey && (await createSealedCopy({ crypto, driver, secrets }, keyState));

  // Each listing also shows whether a key that another device made meanwhile has won.
  async function readCheckedListing() {
    const listing = await readListing(driver);
    const keyStep = findKeyStep(listing, copy, keyState);
    if (keyStep) throw new SyncError(keyStep);
    return listing;
  }

  let listing = await readCheckedListing();
  if (listing.formatMarker?.byteCount !== FORMAT_MARKER_TEXT.length) {
    await driver.writeFile(getBatchPath(FORMAT_MARKER_NAME), encodeText(FORMAT_MARKER_TEXT));
  }
  await replayUploadJournal({ copy, driver, files });
  if (isVersion1Cloud(listing, keyState)) {
    await authorizeUpgrade(copy, keyState);
    await sealPlainFiles({ copy, driver, files }, await readCheckedListing(), onProgress);
    // The second pass takes what a 1.0.0 run that began before the marker has added since.
    await sealPlainFiles({ copy, driver, files }, await readCheckedListing(), onProgress);
  }
  if (!listing.readyCopyIds.includes(copy.id)) {
    await copy.writeFlag("ready");
    listing = await readCheckedListing();
  }
  if (!keyState.hasSeenReadyCopy) await keyring.markReadyCopySeen();
  return { copy, listing, formerCopyId: keyState.formerCopyId };
}
