import { compareStrings } from "../../../utils/collections";

// The layout is specified in docs/formats.md. Everything but photos shares one directory, so that
// one listing shows the whole state of the cloud.
export const BATCH_DIRECTORY = "batches";
export const PLAIN_PHOTO_DIRECTORY = "photos";
// Named like a version 1 batch, so that 1.0.0 reads it.
export const FORMAT_MARKER_NAME = "00000000-0000-0000-0000-000000000000.json";

/** The nonce and the tag. */
export const SEAL_OVERHEAD_BYTES = 12 + 16;
/** A flag is a sealed file whose name is its whole message. */
export const FLAG_CONTENT = Uint8Array.of(1);

const PLAIN_BATCH_PATTERN = /^[0-9a-f-]{36}(\.purge)?\.json$/;
const PLAIN_UPLOAD_PATTERN = /^upload-\d+-[0-9a-f-]{36}$/;
const SEALED_NAME_PATTERN = /^\d{1,15}-[0-9a-f]{16}\.[a-z-]+(\.[0-9a-f]+)*$/;

export function getBatchPath(name) {
  return `${BATCH_DIRECTORY}/${name}`;
}

/** A copy is everything sealed with one key. Starting a new copy raises the `generation`. */
export function buildCopyId({ generation, keyId }) {
  return `${generation}-${keyId}`;
}

export function parseCopyId(copyId) {
  const [generation, keyId] = copyId.split("-");
  return { generation: Number(generation), keyId };
}

/** `kind` is "ready", "upgrading", "batch", "batch-report" or "photo-report". */
export function buildSealedName({ copyId, kind, id, deviceId, expectedByteCount }) {
  return [copyId, kind, id, deviceId, expectedByteCount].filter(Boolean).join(".");
}

export function parseSealedName(name) {
  const [copyId, kind, id, deviceId, expectedByteCount] = name.split(".");
  return { name, copyId, kind, id, deviceId, expectedByteCount: Number(expectedByteCount) };
}

/** Such a flag authorizes nothing, and must not keep another device from making a key. */
function isTruncatedUpgradeFlag({ kind, byteCount }) {
  return kind === "upgrading" && byteCount < FLAG_CONTENT.length + SEAL_OVERHEAD_BYTES;
}

/** Every device picks the same one, and a copy that is in use wins over one just begun. */
function selectCurrentCopyId(sealedFiles, readyCopyIds) {
  const hasBatches = (copyId) => filterCopyFiles({ sealedFiles }, copyId, "batch").length > 0;
  const compareCopies = (left, right) =>
    parseCopyId(left).generation - parseCopyId(right).generation ||
    readyCopyIds.includes(left) - readyCopyIds.includes(right) ||
    hasBatches(left) - hasBatches(right) ||
    compareStrings(left, right);
  return [...new Set(sealedFiles.map((file) => file.copyId))].sort(compareCopies).pop() ?? null;
}

/** Lists and classifies the batch directory. Files with other names are left alone. */
export async function readListing(driver) {
  const files = await driver.listFiles(BATCH_DIRECTORY);
  const filterByName = (pattern) =>
    files.filter(({ name }) => pattern.test(name) && name !== FORMAT_MARKER_NAME);
  const sealedFiles = filterByName(SEALED_NAME_PATTERN)
    .map(({ name, byteCount }) => ({ ...parseSealedName(name), byteCount }))
    .filter((file) => !isTruncatedUpgradeFlag(file));
  const readyCopyIds = sealedFiles
    .filter((file) => file.kind === "ready")
    .map((file) => file.copyId);
  return {
    formatMarker: files.find(({ name }) => name === FORMAT_MARKER_NAME),
    plainBatches: filterByName(PLAIN_BATCH_PATTERN),
    plainUploads: filterByName(PLAIN_UPLOAD_PATTERN),
    sealedFiles,
    readyCopyIds,
    currentCopyId: selectCurrentCopyId(sealedFiles, readyCopyIds)
  };
}

export function filterCopyFiles(listing, copyId, kind) {
  return listing.sealedFiles.filter((file) => file.copyId === copyId && file.kind === kind);
}
