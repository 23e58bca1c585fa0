import { compareStrings } from "../../utils/collections";

// A version is `{ updatedAt, rank }`. `updatedAt` is when the user wrote it. `rank` orders it in a
// merge, and defaults to `updatedAt`. A rank followed by "+" sorts directly after that rank and
// before the next millisecond, so it wins over one version without winning over any later change.

const TIMESTAMP_LENGTH = 24;

export function getRank(version) {
  return version.rank ?? version.updatedAt;
}

export function compareVersions(left, right) {
  return (
    compareStrings(getRank(left), getRank(right)) || compareStrings(left.updatedAt, right.updatedAt)
  );
}

/** `version`, with the lowest rank that is above that of `replacedVersion` unless it has one. */
export function rankAbove(version, replacedVersion) {
  const replacedRank = getRank(replacedVersion);
  return getRank(version) > replacedRank ? version : { ...version, rank: `${replacedRank}+` };
}

/** `timestamp`, or 1 ms after the highest rank of `versions` when the clock is behind them. */
export function getTimestampAfter(versions, timestamp) {
  const highestRank = versions.map(getRank).sort().pop();
  if (!highestRank || highestRank < timestamp) return timestamp;
  return new Date(Date.parse(highestRank.slice(0, TIMESTAMP_LENGTH)) + 1).toISOString();
}
