import * as v from "valibot";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { MOODS } from "../../constants/moods";
import { isValidDateKey } from "../../utils/dates";
import { PART_NAMES } from "./entryParts";
import { count, defineRecord, defineText, timestamp, uuid, VERSION_FIELDS } from "./fieldSchemas";
import { LETTER_SCHEMA, MEMORY_SCHEMA, PEN_PAL_SCHEMA } from "./letterSchemas";
import { FORMAT_VERSION, migrateRecord } from "./migrations";
import { TABLE_NAMES } from "./records";
import { SETTING_SCHEMA } from "./settingSchema";

const pixelSize = v.pipe(count, v.minValue(1));
const partVersion = v.optional(v.object(VERSION_FIELDS));

export function getPhotoFileName(photoId) {
  return `${photoId}.jpg`;
}

export function getPhotoId(fileName) {
  return fileName.replace(/\.jpg$/, "");
}

// What an entry and its tombstone have in common.
const ENTRY_STATE_FIELDS = {
  deletedAt: v.nullable(timestamp),
  trashReason: v.nullable(v.picklist(["conflict", "recovered", "replaced"])),
  copiedFromId: v.optional(uuid),
  partVersions: v.optional(v.object(v.entriesFromList(PART_NAMES, partVersion)))
};

function defineTombstone(fields) {
  return defineRecord({ deleted: v.literal(true), purged: v.literal(true), ...fields });
}

const TOMBSTONE_SCHEMAS = {
  entries: defineTombstone({
    isExpired: v.boolean(),
    ...ENTRY_STATE_FIELDS,
    revisionIds: v.array(uuid),
    photoIds: v.array(uuid)
  }),
  // With `entryId` the photo was erased with its entry. Without it, the user removed the photo.
  photos: defineTombstone({ entryId: v.optional(uuid) }),
  letters: defineTombstone({ entryId: uuid, noteMark: v.optional(v.literal("forgotten")) }),
  penPals: defineTombstone(),
  memories: defineTombstone()
};

const RECORD_SCHEMAS = {
  entries: defineRecord({
    entryDate: v.pipe(v.string(), v.check(isValidDateKey)),
    createdAt: timestamp,
    title: defineText(MAX_TITLE_LENGTH),
    body: defineText(MAX_BODY_LENGTH),
    mood: v.nullable(v.picklist(MOODS)),
    wantsReply: v.boolean(),
    coverPhotoId: v.nullable(uuid),
    answeredLetterId: v.nullish(uuid, null),
    deleted: v.boolean(),
    ...ENTRY_STATE_FIELDS,
    revisionIds: v.pipe(v.array(uuid), v.minLength(1)),
    restoredRevisionId: v.optional(uuid)
  }),
  photos: v.pipe(
    defineRecord({
      entryId: uuid,
      fileName: v.string(),
      width: pixelSize,
      height: pixelSize,
      size: v.picklist(["large", "small"]),
      position: v.picklist(["above", "below"]),
      order: count
    }),
    v.forward(
      v.check((photo) => photo.fileName === getPhotoFileName(photo.id)),
      ["fileName"]
    )
  ),
  penPals: PEN_PAL_SCHEMA,
  letters: LETTER_SCHEMA,
  memories: MEMORY_SCHEMA,
  settings: SETTING_SCHEMA
};

export function isTimestamp(value) {
  return v.is(timestamp, value);
}

export class InvalidRecordError extends Error {
  // The message names the field only: its value may be diary text.
  constructor(tableName, fieldPath) {
    super(`Invalid record: tableName=${tableName}, field=${fieldPath}`);
    this.name = "InvalidRecordError";
    this.tableName = tableName;
  }
}

/** Returns `input` with only its known fields, in schema order, or throws InvalidRecordError. */
export function parseRecord(tableName, input) {
  const schema = (input?.purged && TOMBSTONE_SCHEMAS[tableName]) || RECORD_SCHEMAS[tableName];
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new InvalidRecordError(tableName, v.getDotPath(result.issues[0]));
  return result.output;
}

/** Migrates and parses `{ [tableName]: record[] }` from a backup or a sync batch. */
export function parseRecordSet(input, fromVersion = FORMAT_VERSION) {
  const recordSet = {};
  for (const tableName of TABLE_NAMES) {
    const records = input?.[tableName];
    if (!Array.isArray(records)) throw new InvalidRecordError(tableName, null);
    recordSet[tableName] = records.map((record) =>
      parseRecord(tableName, migrateRecord(tableName, record, fromVersion))
    );
  }
  return recordSet;
}
