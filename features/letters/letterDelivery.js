import { createTaskQueue } from "../../utils/async";
import { compareStrings } from "../../utils/collections";
import { createObservableState } from "../../utils/observable";
import { hasContent } from "../store/records";
import { getDueAt, getDueDate } from "./dueTime";
import { subscribeToLetterChanges } from "./letterChanges";
import { createLetterGenerator } from "./letterGenerator";
import { capDueDate, hasExhaustedAttempts, isWaiting } from "./letterState";
import { createSerialWriter } from "./serialWriter";

// Timers do not follow the wall clock, so a long wait is taken in steps.
const MAX_TIMER_DELAY_MS = 15 * 60 * 1000;

/** Writes due letters one at a time, oldest first. Its state is `{ isSupported }`. */
export function createLetterDelivery({
  store,
  clock,
  letterWriter,
  appState,
  locale,
  errorReporter
}) {
  const { getState, updateState, subscribe } = createObservableState({ isSupported: false });
  const enqueueRun = createTaskQueue();
  const writer = createSerialWriter({ letterWriter, clock, onIdle: scheduleNextRun });
  const generateLetter = createLetterGenerator({
    store,
    writer,
    appState,
    locale,
    errorReporter,
    refreshSupport
  });
  const waitingIds = new Set();
  // These two hold back a retry until the next launch, resume or background task.
  const attemptedIds = new Set();
  // Starts true, or a timer could spend an attempt just before the launch's own run spends another.
  let isPostponed = true;
  let cancelTimer = null;

  async function refreshSupport() {
    let isSupported = false;
    try {
      isSupported = Boolean(await letterWriter?.isSupported());
    } catch (error) {
      errorReporter.reportError("checkLetterSupport", error);
    }
    if (isSupported !== getState().isSupported) updateState({ isSupported });
    return isSupported;
  }

  /** The letters that are pending, being written or failed, among the rows that are loaded. */
  function listWaitingLetters() {
    return [...waitingIds].map((id) => store.getRecord("letters", id));
  }

  function canAttempt(letter) {
    if (hasExhaustedAttempts(letter)) return false;
    if (letter.state === "failed" && attemptedIds.has(letter.id)) return false;
    // Sync can bring a letter before its entry.
    return store.getRecord("entries", letter.id) !== undefined;
  }

  function findNextLetter() {
    const timeZone = clock.getTimeZone();
    const getSortKey = (letter) =>
      getDueDate(letter, timeZone) + store.getRecord("entries", letter.id).createdAt;
    return listWaitingLetters()
      .filter(canAttempt)
      .sort((left, right) => compareStrings(getSortKey(left), getSortKey(right)))[0];
  }

  function getDelayMs(letter) {
    return Math.max(0, Date.parse(getDueAt(letter, clock.getTimeZone())) - clock.getNow());
  }

  function scheduleNextRun() {
    cancelTimer?.();
    const letter = getState().isSupported && !isPostponed && findNextLetter();
    if (!letter) return;
    cancelTimer = clock.startTimer(
      () => enqueueRun(writeDueLetters).catch(errorReporter.createHandler("deliverLetters")),
      writer.isBusy() ? MAX_TIMER_DELAY_MS : Math.min(getDelayMs(letter), MAX_TIMER_DELAY_MS)
    );
  }

  /** A letter that was requested with the clock ahead must not wait for that date. */
  function capDueDates(transaction) {
    const entries = [...waitingIds].map((id) => transaction.getRecord("entries", id));
    for (const entry of entries.filter(hasContent)) capDueDate(transaction, entry);
  }

  async function writeDueLetters() {
    await store.loadAllRecords();
    if (!(await refreshSupport())) return;
    await store.runTransaction(capDueDates);
    while (!isPostponed && !writer.isBusy()) {
      const letter = findNextLetter();
      if (!letter || getDelayMs(letter) > 0) break;
      attemptedIds.add(letter.id);
      isPostponed = (await generateLetter(letter.id)) === "postponed";
    }
    scheduleNextRun();
  }

  /** For each launch, resume and background task. It tries every due letter at most once. */
  function deliverDueLetters() {
    return enqueueRun(() => {
      attemptedIds.clear();
      isPostponed = false;
      return writeDueLetters();
    });
  }

  subscribeToLetterChanges(store, (entryIds) => {
    for (const id of entryIds) {
      if (isWaiting(store.getRecord("letters", id))) waitingIds.add(id);
      else waitingIds.delete(id);
    }
    scheduleNextRun();
  });

  return { getState, subscribe, refreshSupport, listWaitingLetters, deliverDueLetters };
}
