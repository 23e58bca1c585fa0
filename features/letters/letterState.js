import { hasContent } from "../store/records";
import { resolvePenPal } from "./penPals";

// A letter has the id of its entry, so an entry can never have two.

const DUE_HOUR = 8;
const MAX_AUTOMATIC_ATTEMPTS = 3;

// "delivered" is in no `from` list, which makes it final. "none" is an entry without a letter.
const TRANSITIONS = {
  request: { from: ["none", "cancelled"], to: "pending" },
  cancel: { from: ["pending", "generating", "failed"], to: "cancelled" },
  start: { from: ["pending", "generating", "failed"], to: "generating" },
  deliver: { from: ["generating"], to: "delivered" },
  fail: { from: ["generating"], to: "failed" },
  postpone: { from: ["generating"], to: "pending" },
  retry: { from: ["failed"], to: "pending" }
};

function getLetterState(letter) {
  return hasContent(letter) ? letter.state : "none";
}

export function canTransition(letter, eventName) {
  return TRANSITIONS[eventName].from.includes(getLetterState(letter));
}

export function isDelivered(letter) {
  return getLetterState(letter) === "delivered";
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

/** 08:00 local time on the next calendar day, whatever daylight saving does in between. */
export function computeDueAt(now) {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1, DUE_HOUR).toISOString();
}

/** Makes the active pal's letter for `entryId` pending, unless it is on its way or delivered. */
export function requestLetter(transaction, entryId) {
  if (!transaction.getSetting("lettersEnabled")) return;
  const penPal = resolvePenPal(transaction, transaction.getSetting("activePenPalId"));
  const previousDueAt = transaction.getRecord("letters", entryId)?.dueAt ?? "";
  const nextDueAt = computeDueAt(transaction.now);
  // A letter that is cancelled and requested again before it was due keeps its time.
  const keepsDueAt = transaction.timestamp < previousDueAt && previousDueAt < nextDueAt;
  transitionLetter(transaction, entryId, "request", {
    id: entryId,
    entryId,
    penPalId: penPal.id,
    penPalName: penPal.name,
    body: "",
    note: "",
    dueAt: keepsDueAt ? previousDueAt : nextDueAt,
    deliveredAt: null,
    readAt: null,
    attempts: 0
  });
}

/** Requests or cancels the letter of `entry`, as its `wantsReply` says. */
export function applyReplyChoice(transaction, entry) {
  if (entry.wantsReply) requestLetter(transaction, entry.id);
  else transitionLetter(transaction, entry.id, "cancel");
}
