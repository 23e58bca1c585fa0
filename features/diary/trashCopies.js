import { EPOCH_TIMESTAMP } from "../../utils/dates";
import { setPartVersions } from "../store/entryParts";
import { getRevisionId } from "./revisions";

// Entries that the app puts in the trash to keep what a merge or a restore would otherwise drop.

/** The version of a change that no user made. It loses to every other. */
export const UNWRITTEN_VERSION = { updatedAt: EPOCH_TIMESTAMP };

/** A copy of `entry` for the trash, without its photos or letter. */
export function buildTrashCopy(entry, { id, trashReason, deletedAt = entry.updatedAt }) {
  return {
    id,
    ...UNWRITTEN_VERSION,
    entryDate: entry.entryDate,
    createdAt: entry.createdAt,
    title: entry.title,
    body: entry.body,
    mood: entry.mood,
    wantsReply: false,
    coverPhotoId: null,
    deleted: true,
    deletedAt,
    trashReason,
    copiedFromId: entry.id,
    revisionIds: [id]
  };
}

/** Keeps the text of `losingEntry` under its revision id, so every device creates the same copy. */
export function putConflictCopy(transaction, losingEntry) {
  const id = getRevisionId(losingEntry);
  if (transaction.getRecord("entries", id)) return;
  transaction.importRecord("entries", buildTrashCopy(losingEntry, { id, trashReason: "conflict" }));
}

/** The id of the one entry that collects the unseen text and photos of the erased `entryId`. */
function getRecoveredEntryId(entryId) {
  const firstGroup = (parseInt(entryId.slice(0, 8), 16) + 1) % 2 ** 32;
  return firstGroup.toString(16).padStart(8, "0") + entryId.slice(8);
}

/** A version of the recovered entry that holds the text of `unseenEntry`. */
export function buildRecoveredText(unseenEntry) {
  const id = getRecoveredEntryId(unseenEntry.id);
  const { updatedAt, partVersions } = unseenEntry;
  // Its other revisions may include text whose only copy is this same recovered entry.
  const revisionIds = [getRevisionId(unseenEntry)];
  const copy = buildTrashCopy(unseenEntry, { id, trashReason: "recovered" });
  return setPartVersions(
    { ...copy, updatedAt, partVersions, revisionIds },
    { trash: UNWRITTEN_VERSION, existence: UNWRITTEN_VERSION }
  );
}

/** A version of the recovered entry without text, for `unseenPhoto` to belong to. */
export function buildPlaceholderEntry(unseenPhoto, tombstone) {
  const createdAt = unseenPhoto.rank ? tombstone.updatedAt : unseenPhoto.updatedAt;
  const fields = { entryDate: createdAt.slice(0, 10), createdAt, title: "", body: "", mood: null };
  const id = getRecoveredEntryId(tombstone.id);
  return buildTrashCopy({ ...tombstone, ...fields }, { id, trashReason: "recovered" });
}
