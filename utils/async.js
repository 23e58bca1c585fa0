class TimeoutError extends Error {
  constructor(timeoutMs) {
    super(`Operation exceeded timeoutMs=${timeoutMs}`);
    this.name = "TimeoutError";
  }
}

/** Rejects with TimeoutError after `timeoutMs`. The underlying operation is not cancelled. */
export function runWithTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((_resolve, reject) => {
    timerId = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}

export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Lets pending input and rendering run between the slices of a long task. */
export function yieldToEventLoop() {
  return waitForDelay(0);
}

/** Returns a function that yields to the event loop once `sliceDurationMs` have passed. */
export function createYielder(sliceDurationMs) {
  let sliceStartMs = Date.now();
  return async function yieldWhenDue() {
    if (Date.now() - sliceStartMs < sliceDurationMs) return;
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  };
}

/** Rejection handler for best-effort work whose failure changes nothing for the caller. */
export function ignoreError() {}

/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(ignoreError);
    return result;
  };
}
