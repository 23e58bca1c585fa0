import { createTaskQueue, ignoreError } from "../../utils/async";
import { compareStrings } from "../../utils/collections";
import { createObservableState } from "../../utils/observable";
import { generateLetter } from "./generateLetter";
import { canTransition, hasExhaustedAttempts } from "./letterState";

// Timers do not follow the wall clock, so a long wait is taken in steps.
const MAX_TIMER_DELAY_MS = 15 * 60 * 1000;

/** Writes due letters one at a time, oldest first. Its state is `{ isSupported }`. */
export function createLetterDelivery({ store, clock, letterWriter }) {
  const { getState, updateState, subscribe } = createObservableState({ isSupported: false });
  const enqueueRun = createTaskQueue();
  // A failed letter is retried at the next launch, when this set is empty again.
  const attemptedIds = new Set();
  let cancelTimer = null;

  async function refreshSupport() {
    let isSupported = false;
    try {
      isSupported = Boolean(await letterWriter?.isSupported());
    } catch {
      // A writer that cannot answer is unsupported until the next resume.
    }
    if (isSupported !== getState().isSupported) updateState({ isSupported });
    return isSupported;
  }

  // "generating" is included: runs are serial, so such a letter was left by a process that ended.
  function isWaiting(letter) {
    if (!canTransition(letter, "start") || hasExhaustedAttempts(letter)) return false;
    if (letter.state === "failed" && attemptedIds.has(letter.id)) return false;
    // Sync can bring a letter before its entry.
    return store.getRecord("entries", letter.id) !== undefined;
  }

  function findNextLetter() {
    const getSortKey = (letter) => letter.dueAt + store.getRecord("entries", letter.id).createdAt;
    return store
      .listRecords("letters")
      .filter(isWaiting)
      .sort((left, right) => compareStrings(getSortKey(left), getSortKey(right)))[0];
  }

  function getDelayMs(letter) {
    return Date.parse(letter.dueAt) - clock.getNow().getTime();
  }

  function scheduleNextRun() {
    cancelTimer?.();
    const letter = getState().isSupported && findNextLetter();
    if (!letter) return;
    const delayMs = Math.min(Math.max(0, getDelayMs(letter)), MAX_TIMER_DELAY_MS);
    cancelTimer = clock.startTimer(() => deliverDueLetters().catch(ignoreError), delayMs);
  }

  function deliverDueLetters() {
    return enqueueRun(async () => {
      await store.loadAllRecords();
      while (await refreshSupport()) {
        const letter = findNextLetter();
        if (!letter || getDelayMs(letter) > 0) break;
        attemptedIds.add(letter.id);
        await generateLetter({ store, letterWriter, refreshSupport }, letter.id);
      }
      scheduleNextRun();
    });
  }

  store.subscribe((rows) => {
    if (rows.some((row) => row.namespace === "letters")) scheduleNextRun();
  });

  return { getState, subscribe, refreshSupport, deliverDueLetters };
}
