import { decodeText, encodeText } from "../../utils/bytes";
import { buildRecordSet } from "../store/records";
import { parseRecordSet } from "../store/schema";
import { SyncError } from "./syncStore";

// The format is specified in docs/formats.md.
const BATCH_FORMAT_VERSION = 1;

/** `replaces` names the batches whose records this one took over. */
export function encodeBatch({ records, replaces = [] }) {
  return encodeText(JSON.stringify({ formatVersion: BATCH_FORMAT_VERSION, replaces, records }));
}

/** Returns the validated batch, or null when it is invalid. Throws on a newer format. */
export function decodeBatch(bytes) {
  try {
    const { formatVersion, replaces, records } = JSON.parse(decodeText(bytes));
    if (formatVersion > BATCH_FORMAT_VERSION) throw new SyncError("newerFormat");
    if (formatVersion !== BATCH_FORMAT_VERSION || !Array.isArray(replaces)) return null;
    return { replaces, records: parseRecordSet(records) };
  } catch (error) {
    if (error instanceof SyncError) throw error;
    return null;
  }
}

export function joinBatchRecords(batches) {
  return buildRecordSet((tableName) => batches.flatMap((batch) => batch.records[tableName]));
}
