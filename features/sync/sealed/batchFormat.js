import { decodeText, encodeText } from "../../../utils/bytes";
import { FORMAT_VERSION } from "../../store/migrations";
import { buildRecordSet, flattenRecordSet } from "../../store/records";
import { InvalidRecordError, parseRecordSet } from "../../store/schema";
import { SyncError } from "../syncStore";

// The format is specified in docs/formats.md.

// With the lists of batch ids, this stays under 1 MB, which is nginx's default upload limit.
const MAX_BATCH_RECORD_BYTES = 980 * 1000;

/** Splits `recordSet` into record sets that each fit one batch, keeping the order of tables. */
export function splitIntoBatches(recordSet) {
  const recordSets = [];
  let byteCount = Infinity;
  for (const { tableName, record } of flattenRecordSet(recordSet)) {
    const recordByteCount = encodeText(JSON.stringify(record)).length + 1;
    if (byteCount + recordByteCount > MAX_BATCH_RECORD_BYTES) {
      recordSets.push(buildRecordSet(() => []));
      byteCount = 0;
    }
    recordSets[recordSets.length - 1][tableName].push(record);
    byteCount += recordByteCount;
  }
  return recordSets;
}

/** The batches `siblingIds`, this one included, together took over the records of `replaces`. */
export function encodeBatch({ records, replaces, siblingIds }) {
  return encodeText(
    JSON.stringify({ formatVersion: FORMAT_VERSION, replaces, siblingIds, records })
  );
}

function parseJson(bytes) {
  try {
    return JSON.parse(decodeText(bytes));
  } catch {
    return null;
  }
}

/** Returns the validated batch, or null when it is invalid. Throws on a newer format. */
export function decodeBatch(bytes) {
  const { formatVersion, replaces, siblingIds = [], records } = parseJson(bytes) ?? {};
  if (formatVersion > FORMAT_VERSION) throw new SyncError("newerFormat");
  if (!Number.isInteger(formatVersion) || formatVersion < 1 || !Array.isArray(replaces))
    return null;
  try {
    return { replaces, siblingIds, records: parseRecordSet(records, formatVersion) };
  } catch (error) {
    if (error instanceof InvalidRecordError) return null;
    throw error;
  }
}

export function joinBatchRecords(batches) {
  return buildRecordSet((tableName) => batches.flatMap((batch) => batch.records[tableName]));
}
