import { commitDraft } from "../../features/editor/commitDraft";
import { createNewDraft } from "../../features/editor/draft";

/**
 * Stores entries without replies, in one transaction, and resolves to them. Each item of
 * `fieldsList` holds draft fields. A later item gets a later `createdAt`.
 */
export function seedEntries({ store, crypto }, fieldsList) {
  return store.runTransaction((transaction) =>
    fieldsList.map((fields, index) => {
      const draft = createNewDraft({ entryId: crypto.createUuid(), entryDate: fields.entryDate });
      const givenFields = Object.entries(fields).filter(([, value]) => value !== undefined);
      draft.fields = {
        ...draft.fields,
        wantsReply: false,
        coverPhotoId: fields.photos?.[0]?.id ?? null,
        ...Object.fromEntries(givenFields)
      };
      const entry = commitDraft(transaction, draft, crypto);
      const createdAtMs = transaction.now.getTime() - fieldsList.length + index;
      return transaction.importRecord("entries", {
        ...entry,
        createdAt: new Date(createdAtMs).toISOString()
      });
    })
  );
}
