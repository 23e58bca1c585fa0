import { runWithTimeout } from "../../utils/async";

export const WRITE_TIMEOUT_MS = 60 * 1000;
// A write that has not settled after this long is presumed lost, so it cannot block all letters.
export const WRITE_EXPIRY_MS = 15 * 60 * 1000;

/**
 * Adds a timeout to `letterWriter.write`. A write cannot be cancelled, so `isBusy()` stays true
 * after a timeout until the write settles, at which point `onIdle` is called.
 */
export function createSerialWriter({ letterWriter, clock, onIdle }) {
  let activeWrite = null;

  async function trackWrite(prompt) {
    const write = { startedAt: clock.getNow() };
    activeWrite = write;
    try {
      return await letterWriter.write(prompt);
    } finally {
      if (activeWrite === write) activeWrite = null;
      onIdle();
    }
  }

  return {
    generateText: (prompt) => runWithTimeout(trackWrite(prompt), WRITE_TIMEOUT_MS),
    isBusy: () =>
      activeWrite !== null && Math.abs(clock.getNow() - activeWrite.startedAt) < WRITE_EXPIRY_MS
  };
}
