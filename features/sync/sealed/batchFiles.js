import { decodeBatch, encodeBatch, splitIntoBatches } from "./batchFormat";
import { buildSealedName, getBatchPath, parseSealedName, SEAL_OVERHEAD_BYTES } from "./cloudLayout";

/** The name states the sealed size, so a listing alone shows that a batch is cut off. */
export function buildBatchName(copy, { id, deviceId, byteCount }) {
  const expectedByteCount = byteCount + SEAL_OVERHEAD_BYTES;
  return buildSealedName({ copyId: copy.id, kind: "batch", id, deviceId, expectedByteCount });
}

/** Resolves to the batches written, as `{ name, records, replaces }`. */
export async function writeBatches(copy, recordSet, replaces = []) {
  const batches = [];
  const recordSets = splitIntoBatches(recordSet);
  const siblingIds = recordSets.map(() => copy.createFileId());
  for (const [index, records] of recordSets.entries()) {
    const bytes = encodeBatch({ records, replaces, siblingIds });
    const fields = { id: siblingIds[index], deviceId: copy.deviceId, byteCount: bytes.length };
    const name = buildBatchName(copy, fields);
    await copy.writeFile(getBatchPath(name), bytes);
    batches.push({ name, records, replaces });
  }
  return batches;
}

/**
 * Resolves to the readable `batches` among `names`, and the `damagedNames`. A batch that was deleted
 * after it was listed, or did not arrive at its full size, is in neither.
 */
export async function readBatches(copy, names) {
  const batches = [];
  const damagedNames = [];
  for (const name of names) {
    const file = await copy.readFile(getBatchPath(name));
    if (!file && (await copy.isListed(getBatchPath(name)))) damagedNames.push(name);
    if (file?.byteCount !== parseSealedName(name).expectedByteCount) continue;
    const batch = file.plaintext && decodeBatch(file.plaintext);
    if (batch) batches.push({ ...batch, name });
    else damagedNames.push(name);
  }
  return { batches, damagedNames };
}
