import { ignoreError, runWithTimeout } from "../../utils/async";
import { isLiveRecord } from "../store/records";
import { collectHistory, removeRecalledSentences } from "./history";
import { transitionLetter } from "./letterState";
import { formatLetterBody, formatNote } from "./letterText";
import { refreshMemoryOfEntry } from "./memory";
import { resolvePenPal } from "./penPals";
import { buildLetterPrompt, buildNotePrompt } from "./prompts";

export const WRITE_TIMEOUT_MS = 60000;

/** Applies `eventName`, or cancels the letter if sync has removed the reason for it. */
function transitionIfRequested(transaction, entryId, eventName, changes) {
  const entry = transaction.getRecord("entries", entryId);
  if (isLiveRecord(entry) && entry.wantsReply && transaction.getSetting("lettersEnabled")) {
    return transitionLetter(transaction, entryId, eventName, changes);
  }
  transitionLetter(transaction, entryId, "cancel");
  return null;
}

function startAttempt(transaction, entryId) {
  const letter = transaction.getRecord("letters", entryId);
  // The letter may have been cancelled and requested again since it was found to be due.
  if (letter.dueAt > transaction.timestamp) return null;
  const penPal = resolvePenPal(transaction, letter.penPalId);
  const changes = { penPalId: penPal.id, penPalName: penPal.name };
  if (!transitionIfRequested(transaction, entryId, "start", changes)) return null;
  return {
    penPal,
    entry: transaction.getRecord("entries", entryId),
    photoCount: transaction.committed.getEntryPhotos(entryId).length,
    attempts: letter.attempts
  };
}

function storeNote(transaction, { id, body }, note) {
  const letter = transaction.getRecord("letters", id);
  if (letter.body !== body) return;
  transaction.putRecord("letters", { ...letter, note });
  refreshMemoryOfEntry(transaction, id);
}

/** One attempt at the letter for `entryId`. Rejects only when the store cannot be written. */
export async function generateLetter({ store, letterWriter, refreshSupport }, entryId) {
  const generateText = async (prompt) =>
    runWithTimeout(letterWriter.write(prompt), WRITE_TIMEOUT_MS);

  const attempt = await store.runTransaction((transaction) => startAttempt(transaction, entryId));
  if (!attempt) return;
  const { penPal, entry, photoCount, attempts } = attempt;
  const history = collectHistory(store, penPal.id, entry);

  let body;
  try {
    body = formatLetterBody(
      await generateText(buildLetterPrompt({ ...attempt, history })),
      penPal.name
    );
  } catch {
    // A model that has become unavailable costs no attempt.
    const isSupported = await refreshSupport();
    await store.runTransaction((transaction) =>
      isSupported
        ? transitionLetter(transaction, entryId, "fail", { attempts: attempts + 1 })
        : transitionLetter(transaction, entryId, "postpone")
    );
    return;
  }

  const letter = await store.runTransaction((transaction) =>
    transitionIfRequested(transaction, entryId, "deliver", {
      body,
      deliveredAt: transaction.timestamp
    })
  );
  if (!letter) return;

  // The letter stays delivered if its note fails.
  const letterBody = removeRecalledSentences(body, history, entry);
  await generateText(buildNotePrompt({ entry, photoCount, letterBody }))
    .then((text) => formatNote(text, entry.entryDate))
    .then((note) => store.runTransaction((transaction) => storeNote(transaction, letter, note)))
    .catch(ignoreError);
}
