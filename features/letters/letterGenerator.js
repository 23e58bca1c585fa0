import { isLiveRecord } from "../store/records";
import { getDueAt } from "./dueTime";
import { prepareRecall } from "./entrySubjects";
import { findExchange } from "./exchanges";
import { collectHistory } from "./history";
import { detectLanguageName } from "./language";
import { digestText, getEntryText, isSourceIntact } from "./letterSource";
import { isWaiting, transitionLetter } from "./letterState";
import { formatLetterBody, formatNote } from "./letterText";
import { refreshMemory } from "./memory";
import { resolvePenPal } from "./penPals";
import { buildLetterPrompt, buildNotePrompt } from "./prompts";
import { collectBorrowings } from "./quoting";

/** Applies `eventName`, or cancels the letter if sync has removed the reason for it. */
function transitionIfRequested(transaction, entryId, eventName, changes) {
  const entry = transaction.getRecord("entries", entryId);
  if (isLiveRecord(entry) && entry.wantsReply && transaction.getSetting("lettersEnabled")) {
    return transitionLetter(transaction, entryId, eventName, changes);
  }
  transitionLetter(transaction, entryId, "cancel");
  return null;
}

/** Returns what the prompt is built from, or null when the letter is no longer to be written. */
function startAttempt(transaction, entryId, deviceLanguageCode) {
  const letter = transaction.getRecord("letters", entryId);
  // The letter may have been cancelled, or requested again, since it was found to be due.
  if (!isWaiting(letter) || getDueAt(letter, transaction.timeZone) > transaction.timestamp)
    return null;
  const penPal = resolvePenPal(transaction, letter.penPalId);
  const changes = { penPalId: penPal.id, penPalName: penPal.name };
  if (!transitionIfRequested(transaction, entryId, "start", changes)) return null;

  const entry = transaction.getRecord("entries", entryId);
  refreshMemory(transaction, penPal.id);
  return {
    penPal,
    entry,
    photoCount: transaction.committed.getEntryPhotos(entryId).length,
    history: collectHistory(transaction, penPal.id, entry),
    languageName: detectLanguageName(entry, deviceLanguageCode),
    attempts: letter.attempts
  };
}

function storeLetter(transaction, { penPal, entry, history }, body) {
  const source = {
    ...digestText(getEntryText(entry)),
    borrowings: collectBorrowings(body, entry, history)
  };
  const changes = { body, source, deliveredAt: transaction.timestamp };
  const letter = transitionIfRequested(transaction, entry.id, "deliver", changes);
  refreshMemory(transaction, penPal.id);
  return letter;
}

/** False once the entry is edited, deleted or forgotten, or sync has brought an earlier letter. */
function acceptsNote(reader, { id, body }) {
  const exchange = findExchange(reader, id);
  return exchange?.letter.body === body && isSourceIntact(exchange);
}

function storeNote(transaction, letter, note) {
  if (!acceptsNote(transaction, letter)) return;
  transaction.putRecord("letters", { ...transaction.getRecord("letters", letter.id), note });
  refreshMemory(transaction, letter.penPalId);
}

/**
 * Returns `generateLetter(entryId)`, which makes one attempt. It resolves to "delivered", "failed",
 * "postponed" or "skipped", and rejects only when the store cannot be written.
 */
export function createLetterGenerator({
  store,
  writer,
  appState,
  locale,
  errorReporter,
  refreshSupport
}) {
  /** Resolves to `{ body }` or, after a failure, to `{ wasInBackground }`. */
  async function writeBody(attempt) {
    let wasInBackground = appState.isInBackground();
    const unsubscribe = appState.subscribeToBackground(() => {
      wasInBackground = true;
    });
    try {
      const text = await writer.generateText(buildLetterPrompt(attempt));
      return { body: formatLetterBody(text, attempt.penPal.name) };
    } catch (error) {
      errorReporter.reportError("writeLetter", error);
      return { wasInBackground };
    } finally {
      unsubscribe();
    }
  }

  async function writeNote(attempt, letter) {
    if (!acceptsNote(store, letter)) return;
    const text = await writer.generateText(buildNotePrompt(attempt));
    const note = formatNote(text, attempt.entry.entryDate);
    await store.runTransaction((transaction) => storeNote(transaction, letter, note));
  }

  /** Apple rate-limits and suspends an app in the background, which is no fault of the letter. */
  async function storeFailure({ entry, attempts }, wasInBackground) {
    const costsAttempt = (await refreshSupport()) && !wasInBackground;
    await store.runTransaction((transaction) =>
      costsAttempt
        ? transitionLetter(transaction, entry.id, "fail", { attempts: attempts + 1 })
        : transitionLetter(transaction, entry.id, "postpone")
    );
    return costsAttempt ? "failed" : "postponed";
  }

  return async function generateLetter(entryId) {
    await prepareRecall(store, store.getRecord("letters", entryId).penPalId);
    const attempt = await store.runTransaction((transaction) =>
      startAttempt(transaction, entryId, locale.getLanguageCode())
    );
    if (!attempt) return "skipped";

    const { body, wasInBackground } = await writeBody(attempt);
    if (!body) return storeFailure(attempt, wasInBackground);
    const letter = await store.runTransaction((transaction) =>
      storeLetter(transaction, attempt, body)
    );
    if (!letter) return "skipped";

    // Without a note, the Memory uses a sentence of the entry.
    await writeNote(attempt, letter).catch(errorReporter.createHandler("writeNote"));
    return "delivered";
  };
}
