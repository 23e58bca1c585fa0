export const scheduler = {
  /** Resolves once no input or rendering is pending. */
  waitForIdle: () => new Promise((resolve) => requestIdleCallback(resolve))
};
