import { commitDraft } from "../../features/editor/commitDraft";
import { createNewDraft } from "../../features/editor/draft";
import { buildDueFields } from "../../features/letters/dueTime";
import { transitionLetter } from "../../features/letters/letterState";
import { refreshMemories } from "../../features/letters/memory";
import { shiftDateKey } from "../../utils/dates";

function putDeliveredLetter(transaction, entry, { isUnread, note = "", ...fields }) {
  const due = buildDueFields(shiftDateKey(entry.entryDate, 1), transaction.timeZone);
  transitionLetter(transaction, entry.id, "start");
  transitionLetter(transaction, entry.id, "deliver", {
    ...fields,
    note: note && `${entry.entryDate}: ${note}`,
    ...due,
    deliveredAt: due.dueAt,
    readAt: isUnread ? null : due.dueAt
  });
}

function putEntry(transaction, crypto, { letter, createdAt, ...fields }) {
  const draft = createNewDraft({ entryId: crypto.createUuid(), entryDate: fields.entryDate });
  draft.fields = {
    ...draft.fields,
    wantsReply: Boolean(letter),
    coverPhotoId: fields.photos?.[0]?.id ?? null,
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined))
  };
  const entry = commitDraft(transaction, draft, { crypto, offersReply: true });
  if (letter) putDeliveredLetter(transaction, entry, letter);
  return transaction.importRecord("entries", { ...entry, createdAt });
}

/**
 * Stores entries in one transaction and resolves to them. Each item of `fieldsList` holds draft
 * fields and, optionally, `createdAt` and the fields of a delivered `letter`. By default a later
 * item is created later.
 */
export function seedEntries({ store, crypto }, fieldsList) {
  return store.runTransaction((transaction) => {
    const firstCreatedAtMs = transaction.now.getTime() - fieldsList.length;
    const entries = fieldsList.map((fields, index) =>
      putEntry(transaction, crypto, {
        createdAt: new Date(firstCreatedAtMs + index).toISOString(),
        ...fields
      })
    );
    refreshMemories(transaction);
    return entries;
  });
}
