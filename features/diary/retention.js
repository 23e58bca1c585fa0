import { TRASH_RETENTION_DAYS } from "../../constants/limits";
import { EPOCH_TIMESTAMP, MS_PER_DAY } from "../../utils/dates";
import { isInTrash } from "../store/records";

// Each device counts an entry's days in the trash on its own clock, from when it got there.
// A period is `{ startedAt, expectedAt, entryIds }`. `expectedAt` is set when the clock was behind
// that known instant. Reaching it means that the clock was corrected, and restarts the period.

const PERIODS_NAME = "trashPeriods";
export const LATEST_READING_NAME = "latestClockReading";
const CLOCK_TOLERANCE_MS = MS_PER_DAY;
// `expectedAt` can come from a clock that was ahead, so a correction need not reach it.
const MAX_PLAUSIBLE_AGE_MS = 2 * TRASH_RETENTION_DAYS * MS_PER_DAY;
const NO_PERIODS = [];

const startIndexes = new WeakMap();

/** True for a copy of words or photos that no user has deleted. It never expires. */
export function isKeptCopy(entry) {
  return entry.trashReason === "conflict" || entry.trashReason === "recovered";
}

function isClearlyBefore(timestamp, otherTimestamp) {
  return Date.parse(otherTimestamp) - Date.parse(timestamp) > CLOCK_TOLERANCE_MS;
}

function listPeriods(reader) {
  return reader.getLocalValue(PERIODS_NAME) ?? NO_PERIODS;
}

function getLatestReading(reader) {
  return reader.getLocalValue(LATEST_READING_NAME) ?? EPOCH_TIMESTAMP;
}

function filterEntryIds(periods, isKept) {
  return periods
    .map((period) => ({ ...period, entryIds: period.entryIds.filter(isKept) }))
    .filter((period) => period.entryIds.length > 0);
}

/** A period that starts now. Any of `pastTimestamps` may itself come from a wrong clock. */
function buildPeriod(transaction, entryIds, pastTimestamps) {
  const startedAt = transaction.timestamp;
  const [expectedAt = null] = [getLatestReading(transaction), ...pastTimestamps]
    .filter((timestamp) => isClearlyBefore(startedAt, timestamp))
    .sort();
  return { startedAt, expectedAt, entryIds };
}

/** Starts the retention period of `entries`, which have just entered this device's trash. */
export function startRetention(transaction, entries) {
  if (entries.length === 0) return;
  const entryIds = new Set(entries.map((entry) => entry.id));
  const latestTimestamps = ["createdAt", "updatedAt"].map((fieldName) =>
    entries
      .map((entry) => entry[fieldName])
      .sort()
      .pop()
  );
  transaction.setLocalValue(PERIODS_NAME, [
    ...filterEntryIds(listPeriods(transaction), (id) => !entryIds.has(id)),
    buildPeriod(transaction, [...entryIds], latestTimestamps)
  ]);
}

function adjustPeriod(transaction, period) {
  const { startedAt, expectedAt, entryIds } = period;
  const hasClockJumped = transaction.now - Date.parse(startedAt) > MAX_PLAUSIBLE_AGE_MS;
  const isClockCorrected =
    expectedAt !== null && (hasClockJumped || !isClearlyBefore(transaction.timestamp, expectedAt));
  const isClockSetBack = isClearlyBefore(transaction.timestamp, startedAt);
  return isClockCorrected || isClockSetBack
    ? buildPeriod(transaction, entryIds, [startedAt])
    : period;
}

/** Records the clock's reading, and restarts the periods that a change of the clock distorted. */
export function updateRetention(transaction) {
  const { timestamp } = transaction;
  if (isClearlyBefore(getLatestReading(transaction), timestamp)) {
    transaction.setLocalValue(LATEST_READING_NAME, timestamp);
  }
  const storedPeriods = listPeriods(transaction);
  const periods = filterEntryIds(storedPeriods, (id) =>
    isInTrash(transaction.getRecord("entries", id))
  ).map((period) => adjustPeriod(transaction, period));
  if (JSON.stringify(periods) === JSON.stringify(storedPeriods)) return;
  transaction.setLocalValue(PERIODS_NAME, periods.length > 0 ? periods : null);
}

/** When the retention of a trashed `entry` began. One that format 1 stored has no period. */
export function getRetentionStart(reader, entry) {
  const periods = listPeriods(reader);
  if (!startIndexes.has(periods)) {
    const starts = periods.flatMap(({ entryIds, startedAt }) =>
      entryIds.map((id) => [id, startedAt])
    );
    startIndexes.set(periods, new Map(starts));
  }
  return startIndexes.get(periods).get(entry.id) ?? entry.deletedAt;
}

/** Whole days until a retention period that began at `startedAt` ends. */
export function countDaysLeft(startedAt, now) {
  const elapsedDays = Math.floor((now.getTime() - Date.parse(startedAt)) / MS_PER_DAY);
  return Math.max(0, TRASH_RETENTION_DAYS - Math.max(0, elapsedDays));
}
