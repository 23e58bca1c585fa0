import { hasContent } from "../store/records";
import { buildDueFields, computeDueDate, getDueAt, getDueDate } from "./dueTime";
import { refreshMemoryOfEntry } from "./memory";
import { resolvePenPal } from "./penPals";

// A letter has the id of its entry, so an entry can never have two.

const MAX_AUTOMATIC_ATTEMPTS = 3;

// "delivered" is in no `from` list, which makes it final. "none" is an entry without a letter.
const TRANSITIONS = {
  request: { from: ["none", "cancelled"], to: "pending" },
  cancel: { from: ["pending", "generating", "failed"], to: "cancelled" },
  start: { from: ["pending", "generating", "failed"], to: "generating" },
  deliver: { from: ["generating"], to: "delivered" },
  fail: { from: ["generating"], to: "failed" },
  postpone: { from: ["generating"], to: "pending" },
  reassign: { from: ["pending", "failed"], to: "pending" },
  retry: { from: ["failed"], to: "pending" }
};

function getLetterState(letter) {
  return hasContent(letter) ? letter.state : "none";
}

function canTransition(letter, eventName) {
  return TRANSITIONS[eventName].from.includes(getLetterState(letter));
}

export function isDelivered(letter) {
  return getLetterState(letter) === "delivered";
}

/** The letter of `entryId` if it has been delivered, otherwise null. */
export function getDeliveredLetter(reader, entryId) {
  const letter = reader.getRecord("letters", entryId);
  return isDelivered(letter) ? letter : null;
}

/** True for a letter that is pending, being written or failed. */
export function isWaiting(letter) {
  return canTransition(letter, "cancel");
}

/** False once the letter of `entry` is cancelled, whatever its `wantsReply` still says. */
export function isReplyRequested(reader, entry) {
  const letter = reader.getRecord("letters", entry.id);
  return entry.wantsReply && (isWaiting(letter) || isDelivered(letter));
}

export function hasExhaustedAttempts(letter) {
  return letter.state === "failed" && letter.attempts >= MAX_AUTOMATIC_ATTEMPTS;
}

/** Applies `eventName` and `changes`. Returns the letter, or null when its state forbids it. */
export function transitionLetter(transaction, entryId, eventName, changes = {}) {
  const letter = transaction.getRecord("letters", entryId);
  if (!canTransition(letter, eventName)) return null;
  return transaction.putRecord("letters", {
    ...(hasContent(letter) && letter),
    ...changes,
    state: TRANSITIONS[eventName].to
  });
}

/** The due date of a request made now, or the earlier one that the letter has yet to reach. */
function selectDueDate(transaction, entryId) {
  const { now, timestamp, timeZone } = transaction;
  const letter = transaction.getRecord("letters", entryId);
  const dueDate = computeDueDate(
    transaction.getRecord("entries", entryId).entryDate,
    now,
    timeZone
  );
  const isUpcoming = hasContent(letter) && timestamp < getDueAt(letter, timeZone);
  return isUpcoming ? [dueDate, getDueDate(letter, timeZone)].sort()[0] : dueDate;
}

/**
 * Makes the active pal's letter for `entryId` pending, unless it is on its way or delivered. One
 * that was cancelled by switching letters off (`isDeclined`) takes a new choice, not a restore.
 */
export function requestLetter(transaction, entryId, { isNewChoice = false } = {}) {
  if (transaction.getRecord("letters", entryId)?.isDeclined && !isNewChoice) return;
  if (!transaction.getSetting("lettersEnabled")) return;
  const penPal = resolvePenPal(transaction, transaction.getSetting("activePenPalId"));
  transitionLetter(transaction, entryId, "request", {
    id: entryId,
    entryId,
    penPalId: penPal.id,
    penPalName: penPal.name,
    body: "",
    note: "",
    ...buildDueFields(selectDueDate(transaction, entryId), transaction.timeZone),
    deliveredAt: null,
    readAt: null,
    attempts: 0,
    isDeclined: undefined
  });
}

/** Brings a waiting letter forward if it is due later than one requested now would be. */
export function capDueDate(transaction, entry) {
  const { now, timeZone } = transaction;
  const letter = transaction.getRecord("letters", entry.id);
  if (!isWaiting(letter)) return;
  const dueDate = computeDueDate(entry.entryDate, now, timeZone);
  if (dueDate >= getDueDate(letter, timeZone)) return;
  transaction.putRecord("letters", { ...letter, ...buildDueFields(dueDate, timeZone) });
}

/**
 * Updates the letter and the Memory line of a saved `entry`. Only `isNewChoice` can order a letter:
 * the entry is new, or the user has just switched its reply on.
 */
export function applyReplyChoice(transaction, entry, { isNewChoice }) {
  if (!entry.wantsReply) transitionLetter(transaction, entry.id, "cancel");
  else if (isReplyRequested(transaction, entry)) capDueDate(transaction, entry);
  else if (isNewChoice) requestLetter(transaction, entry.id, { isNewChoice });
  refreshMemoryOfEntry(transaction, entry.id);
}
