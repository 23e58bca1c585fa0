import { compareStrings } from "../../../utils/collections";
import { SyncError } from "../syncStore";
import { buildBatchName } from "./batchFiles";
import { getBatchPath, PLAIN_PHOTO_DIRECTORY, SEAL_OVERHEAD_BYTES } from "./cloudLayout";
import { getSealedPhotoPath } from "./photoFiles";
import { uploadWithJournal } from "./uploadJournal";

// An upgraded batch has the same name whichever device seals it.
const UPGRADE_DEVICE_ID = "0";

/** `{ plainPath, sealedPath, byteCount }` for each plain file, in the same order on every device. */
async function listConversions({ copy, driver }, listing) {
  const conversions = [];
  for (const { name, byteCount } of listing.plainBatches) {
    const id = await copy.deriveFileId(name);
    const sealedName = buildBatchName(copy, { id, deviceId: UPGRADE_DEVICE_ID, byteCount });
    conversions.push({
      plainPath: getBatchPath(name),
      sealedPath: getBatchPath(sealedName),
      byteCount
    });
  }
  const plainPhotos = await driver.listFiles(PLAIN_PHOTO_DIRECTORY);
  for (const { name, byteCount } of plainPhotos.filter((file) => file.name.endsWith(".jpg"))) {
    conversions.push({
      plainPath: `${PLAIN_PHOTO_DIRECTORY}/${name}`,
      sealedPath: getSealedPhotoPath(copy, await copy.deriveFileId(name)),
      byteCount
    });
  }
  return conversions.sort((left, right) => compareStrings(left.plainPath, right.plainPath));
}

async function listSealedByteCounts({ copy, driver }, listing) {
  const photos = await driver.listFiles(copy.id);
  return new Map([
    ...listing.sealedFiles.map(({ name, byteCount }) => [getBatchPath(name), byteCount]),
    ...photos.map(({ name, byteCount }) => [getSealedPhotoPath(copy, name), byteCount])
  ]);
}

async function sealFile({ copy, driver, files }, { plainPath, sealedPath, byteCount }) {
  const plaintext = await driver.readFile(plainPath);
  // The server has lost the content, so a device that holds it must send it again.
  if (!plaintext && (await copy.isListed(plainPath))) return;
  // The file was compacted or upgraded after it was listed, so the listing is out of date.
  if (!plaintext) throw new SyncError("busy");
  // A plain file cannot prove that it is whole, so it must have the listed size.
  if (plaintext.length !== byteCount) throw new SyncError("damagedFile");
  await uploadWithJournal({ copy, driver, files }, sealedPath, plaintext);
}

/**
 * Gives each version 1 file a sealed counterpart with the same bytes, and reads it back. Deletes
 * no plain file, and resumes where an earlier call stopped.
 */
export async function sealPlainFiles({ copy, driver, files }, listing, onProgress) {
  const conversions = await listConversions({ copy, driver }, listing);
  const sealedByteCounts = await listSealedByteCounts({ copy, driver }, listing);
  const isUploaded = ({ sealedPath, byteCount }) =>
    sealedByteCounts.get(sealedPath) === byteCount + SEAL_OVERHEAD_BYTES;

  for (const [index, conversion] of conversions.entries()) {
    // A file is read back before the next is uploaded, so only the last upload can be unchecked.
    const nextConversion = conversions[index + 1];
    if (isUploaded(conversion) && nextConversion && isUploaded(nextConversion)) continue;
    onProgress?.({ task: "upgrade", completedCount: index, totalCount: conversions.length });
    if (isUploaded(conversion) && (await copy.isAuthentic(conversion.sealedPath))) continue;
    await sealFile({ copy, driver, files }, conversion);
  }
}
