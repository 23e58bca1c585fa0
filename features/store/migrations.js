// The one migration path of the store, backups and sync batches. See docs/formats.md.

function migrateEntryToVersion2(entry) {
  if (entry.purged) {
    const trashFields = { deletedAt: entry.updatedAt, trashReason: null };
    return { revisionIds: [], ...entry, ...trashFields, photoIds: [], isExpired: false };
  }
  // Version 1 has one timestamp for all parts, but text with one revision dates from `createdAt`.
  const isTextOlder = entry.revisionIds?.length === 1 && entry.createdAt < entry.updatedAt;
  return {
    ...entry,
    answeredLetterId: null,
    ...(isTextOlder && { partVersions: { text: { updatedAt: entry.createdAt } } })
  };
}

function migrateToVersion2(tableName, record) {
  if (tableName === "entries") return migrateEntryToVersion2(record);
  // A letter is only ever erased with its entry.
  if (tableName === "letters" && record.purged) return { ...record, entryId: record.id };
  return record;
}

// The step at index n takes a record of version n + 1.
const MIGRATION_STEPS = [migrateToVersion2];

export const FORMAT_VERSION = MIGRATION_STEPS.length + 1;

export function isSupportedFormatVersion(formatVersion) {
  return Number.isInteger(formatVersion) && formatVersion >= 1 && formatVersion <= FORMAT_VERSION;
}

/** Converts an unvalidated `record` of `fromVersion`. Every device gets the same result. */
export function migrateRecord(tableName, record, fromVersion) {
  return MIGRATION_STEPS.slice(fromVersion - 1).reduce(
    (migrated, runStep) => runStep(tableName, migrated),
    record ?? {}
  );
}

/** Converts the store's local value `name`. Only drafts have changed: they gained a field. */
export function migrateLocalValue(name, value, fromVersion) {
  if (fromVersion > 1 || !name.startsWith("draft/") || !value) return value;
  return {
    ...value,
    initialFields: { answeredLetterId: null, ...value.initialFields },
    fields: { answeredLetterId: null, ...value.fields }
  };
}
