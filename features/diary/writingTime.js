// An imported entry whose source gives no time of day has a `createdAt` in the first minute of
// 1970. Its milliseconds only order the entries of one day.
export const UNKNOWN_WRITING_TIME_MS = 0;

export function hasWritingTime({ createdAt }) {
  return !createdAt.startsWith("1970-01-01T00:00:");
}
