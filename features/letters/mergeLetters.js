import { compareStrings } from "../../utils/collections";
import { isDelivered } from "./letterState";

function selectByGreaterKey(left, right, getKey) {
  return getKey(right) > getKey(left) ? right : left;
}

/** The fields that never change after delivery, as a string that sorts by delivery time. */
function getDeliveryKey(letter) {
  const { deliveredAt, body, penPalId, penPalName, dueAt, dueDate, attempts, source } = letter;
  return JSON.stringify([
    deliveredAt,
    body,
    penPalId,
    penPalName,
    dueAt,
    dueDate,
    attempts,
    source
  ]);
}

/** The first delivery is final. Copies of one delivery pool its note and its first reading. */
function mergeDeliveries(left, right) {
  const order = compareStrings(getDeliveryKey(left), getDeliveryKey(right));
  if (order !== 0) return order < 0 ? left : right;
  return {
    ...left,
    note: selectByGreaterKey(left, right, (letter) => letter.note).note,
    readAt: [left.readAt, right.readAt].filter(Boolean).sort()[0] ?? null
  };
}

/** "forgotten" is final, so no clock error can undo it. Otherwise the newest choice wins. */
function mergeNoteMarks(left, right) {
  const { noteMark, noteMarkedAt } = selectByGreaterKey(left, right, (letter) =>
    [Number(letter.noteMark === "forgotten"), letter.noteMarkedAt, letter.noteMark].join()
  );
  return { noteMark, noteMarkedAt, ...(noteMark === "forgotten" && { note: "" }) };
}

/** Merges two versions of a letter, neither a tombstone. The order of merges does not matter. */
export function mergeLetters(left, right) {
  const newer = selectByGreaterKey(
    left,
    right,
    (letter) => letter.updatedAt + JSON.stringify(letter)
  );
  const merged =
    isDelivered(left) && isDelivered(right)
      ? { ...mergeDeliveries(left, right), ...mergeNoteMarks(left, right) }
      : ([left, right].find(isDelivered) ?? newer);
  return { ...merged, updatedAt: newer.updatedAt };
}
