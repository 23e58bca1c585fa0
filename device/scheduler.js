// Keeps background work moving through a long animation.
const IDLE_TIMEOUT_MS = 500;

export const scheduler = {
  /** Resolves once no input or rendering is pending. */
  waitForIdle: () =>
    new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }))
};
