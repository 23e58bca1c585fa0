import { commitDraft } from "../../features/editor/commitDraft";
import { createNewDraft } from "../../features/editor/draft";
import { computeDueAt, transitionLetter } from "../../features/letters/letterState";
import { refreshMemories } from "../../features/letters/memory";

function putDeliveredLetter(transaction, entry, { isUnread, note = "", ...fields }) {
  const deliveredAt = computeDueAt(new Date(`${entry.entryDate}T12:00`));
  transitionLetter(transaction, entry.id, "start");
  transitionLetter(transaction, entry.id, "deliver", {
    ...fields,
    note: note && `${entry.entryDate}: ${note}`,
    dueAt: deliveredAt,
    deliveredAt,
    readAt: isUnread ? null : deliveredAt
  });
}

function putEntry(transaction, crypto, { letter, ...fields }, createdAtMs) {
  const draft = createNewDraft({ entryId: crypto.createUuid(), entryDate: fields.entryDate });
  draft.fields = {
    ...draft.fields,
    wantsReply: Boolean(letter),
    coverPhotoId: fields.photos?.[0]?.id ?? null,
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined))
  };
  const entry = commitDraft(transaction, draft, { crypto, offersReply: true });
  if (letter) putDeliveredLetter(transaction, entry, letter);
  const createdAt = new Date(createdAtMs).toISOString();
  return transaction.importRecord("entries", { ...entry, createdAt });
}

/**
 * Stores entries in one transaction and resolves to them. Each item of `fieldsList` holds draft
 * fields and, optionally, the fields of a delivered `letter`. A later item is created later.
 */
export function seedEntries({ store, crypto }, fieldsList) {
  return store.runTransaction((transaction) => {
    const firstCreatedAtMs = transaction.now.getTime() - fieldsList.length;
    const entries = fieldsList.map((fields, index) =>
      putEntry(transaction, crypto, fields, firstCreatedAtMs + index)
    );
    refreshMemories(transaction);
    return entries;
  });
}
