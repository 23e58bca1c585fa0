import { BACKUP_SETTING_NAMES, DEFAULT_SETTINGS } from "../../constants/settings";
import { hasSameText, markRevisionsAsSeen } from "../diary/revisions";
import { buildRemovedEntry } from "../diary/trash";
import { buildTrashCopy, UNWRITTEN_VERSION } from "../diary/trashCopies";
import { isPartEqual, PART_NAMES } from "../store/entryParts";
import { buildRecordSet, hasContent, hasSameFields } from "../store/records";
import { parseRecord } from "../store/schema";
import { rankAbove } from "../store/versions";
import { rankPartsAbove } from "./rankRecords";

// "Replace all" ranks each of its changes directly above the stored version, so it outranks only
// what it replaced. What it removes has UNWRITTEN_VERSION, which a Merge of any backup undoes.

function collectIds(records) {
  return new Set(records.filter(hasContent).map((record) => record.id));
}

function buildRemoval(tableName, stored, fields) {
  const version = rankAbove(UNWRITTEN_VERSION, stored);
  return parseRecord(tableName, { ...stored, ...fields, ...version });
}

function rankEntryAbove(entry, stored, crypto) {
  const isReplaced = (partName) =>
    stored.purged ||
    !(partName === "text" ? hasSameText(entry, stored) : isPartEqual(entry, stored, partName));
  const ranked = rankPartsAbove(entry, stored, PART_NAMES.filter(isReplaced), crypto);
  // Expired text gets no "replaced" copy, so a device that still holds it must see a conflict.
  const accountsForStoredText = isReplaced("text") && !stored.isExpired;
  return accountsForStoredText ? markRevisionsAsSeen(ranked, stored.revisionIds) : ranked;
}

/** The records of the backup, each ranked above the stored version from which it differs. */
function rankAboveStored(transaction, recordSet, crypto) {
  return buildRecordSet((tableName) =>
    recordSet[tableName].flatMap((record) => {
      const stored = transaction.getRecord(tableName, record.id);
      if (record.purged) return hasContent(stored) ? [] : [record];
      // A delivered letter is final and a Memory follows from the letters, so both merge as usual.
      if (!stored || tableName === "letters" || tableName === "memories") return [record];
      if (tableName === "entries") return [rankEntryAbove(record, stored, crypto)];
      if (hasSameFields(record, stored)) return [record];
      return [parseRecord(tableName, rankAbove(record, stored))];
    })
  );
}

/** For each entry whose text or photos the backup overwrites: `{ copy, photos }` for the trash. */
function listOverwrittenContent(transaction, recordSet, crypto) {
  const backupPhotoIds = collectIds(recordSet.photos);
  return recordSet.entries.filter(hasContent).flatMap((entry) => {
    const stored = transaction.getRecord("entries", entry.id);
    if (!hasContent(stored)) return [];
    const extraPhotos = transaction.committed
      .getEntryPhotos(entry.id)
      .filter((photo) => !backupPhotoIds.has(photo.id));
    if (hasSameText(stored, entry) && extraPhotos.length === 0) return [];

    const id = crypto.createUuid();
    const options = { id, trashReason: "replaced", deletedAt: transaction.timestamp };
    const photos = extraPhotos.map((photo) => buildRemoval("photos", photo, { entryId: id }));
    // They outlast the copy's expiry, and tell a later Merge that no user overwrote that text.
    const displacedIds = stored.revisionIds.filter(
      (revisionId) => !entry.revisionIds.includes(revisionId)
    );
    const copy = { ...buildTrashCopy(stored, options), revisionIds: [...displacedIds, id] };
    return [{ copy, photos }];
  });
}

/** The versions that take out of the diary what the backup does not hold. */
function listRemovals(transaction, recordSet, crypto) {
  function listAbsentRecords(tableName) {
    const backupIds = collectIds(recordSet[tableName]);
    return transaction
      .listRecords(tableName)
      .filter((record) => !record.deleted && !backupIds.has(record.id));
  }

  const overwritten = listOverwrittenContent(transaction, recordSet, crypto);
  return {
    entries: [
      ...listAbsentRecords("entries").map((entry) =>
        buildRemovedEntry(entry, { deletedAt: transaction.timestamp, trashReason: "replaced" })
      ),
      ...overwritten.map(({ copy }) => copy)
    ],
    photos: overwritten.flatMap(({ photos }) => photos),
    penPals: listAbsentRecords("penPals").map((penPal) =>
      buildRemoval("penPals", penPal, { deleted: true, purged: true })
    ),
    settings: listAbsentRecords("settings")
      .filter(
        ({ id, value }) => BACKUP_SETTING_NAMES.includes(id) && value !== DEFAULT_SETTINGS[id]
      )
      .map((setting) => buildRemoval("settings", setting, { value: DEFAULT_SETTINGS[setting.id] }))
  };
}

/** The versions that "Replace all" adds to the store. */
export function rankAsReplacement(transaction, recordSet, crypto) {
  const restored = rankAboveStored(transaction, recordSet, crypto);
  const removals = listRemovals(transaction, recordSet, crypto);
  return buildRecordSet((tableName) => [...restored[tableName], ...(removals[tableName] ?? [])]);
}
