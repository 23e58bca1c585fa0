import * as v from "valibot";
import {
  MAX_BODY_LENGTH,
  MAX_MEMORY_LENGTH,
  MAX_PEN_PAL_CHARACTER_LENGTH,
  MAX_PEN_PAL_NAME_LENGTH,
  MAX_TITLE_LENGTH
} from "../../constants/limits";
import { MOODS } from "../../constants/moods";
import { PAPER_NAMES } from "../../constants/papers";
import { TONE_NAMES } from "../../constants/penPals";
import { FONT_KINDS } from "../../constants/settings";
import { THEME_NAMES } from "../../constants/themes";
import { isValidDateKey } from "../../utils/dates";
import { exceedsLength } from "../../utils/text";

const uuid = v.pipe(v.string(), v.uuid());
// Exactly the output of toISOString, so timestamps order correctly as strings.
const timestamp = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/),
  v.check((value) => !Number.isNaN(Date.parse(value)))
);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const pixelSize = v.pipe(count, v.minValue(1));
const revisionIds = v.array(uuid);
// File names become paths, so they must not hold a separator or a dot segment.
const fontFileName = v.pipe(v.string(), v.regex(/^[0-9a-f-]{36}\.(ttf|otf)$/));

export function getPhotoFileName(photoId) {
  return `${photoId}.jpg`;
}

export function getPhotoId(fileName) {
  return fileName.replace(/\.jpg$/, "");
}

function defineText(maxLength) {
  return v.pipe(
    v.string(),
    v.check((text) => !exceedsLength(text, maxLength))
  );
}

function defineRecord(fields) {
  return v.object({ id: uuid, updatedAt: timestamp, ...fields });
}

function defineSetting(name, value) {
  return v.object({ id: v.literal(name), updatedAt: timestamp, value });
}

const TOMBSTONE_SCHEMA = defineRecord({
  deleted: v.literal(true),
  purged: v.literal(true),
  revisionIds: v.optional(revisionIds)
});

const RECORD_SCHEMAS = {
  entries: defineRecord({
    entryDate: v.pipe(v.string(), v.check(isValidDateKey)),
    createdAt: timestamp,
    title: defineText(MAX_TITLE_LENGTH),
    body: defineText(MAX_BODY_LENGTH),
    mood: v.nullable(v.picklist(MOODS)),
    wantsReply: v.boolean(),
    coverPhotoId: v.nullable(uuid),
    deleted: v.boolean(),
    deletedAt: v.nullable(timestamp),
    trashReason: v.nullable(v.picklist(["conflict", "replaced"])),
    revisionIds: v.pipe(revisionIds, v.minLength(1))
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
  penPals: defineRecord({
    name: v.pipe(defineText(MAX_PEN_PAL_NAME_LENGTH), v.minLength(1)),
    character: defineText(MAX_PEN_PAL_CHARACTER_LENGTH),
    tone: v.picklist(TONE_NAMES),
    isPreset: v.boolean(),
    createdAt: timestamp
  }),
  letters: defineRecord({
    entryId: uuid,
    penPalId: uuid,
    penPalName: defineText(MAX_PEN_PAL_NAME_LENGTH),
    body: defineText(MAX_BODY_LENGTH),
    note: defineText(MAX_MEMORY_LENGTH),
    state: v.picklist(["pending", "generating", "delivered", "failed", "cancelled"]),
    dueAt: timestamp,
    deliveredAt: v.nullable(timestamp),
    readAt: v.nullable(timestamp),
    attempts: count
  }),
  memories: defineRecord({ penPalId: uuid, summary: defineText(MAX_MEMORY_LENGTH) }),
  settings: v.variant("id", [
    defineSetting("lettersEnabled", v.boolean()),
    defineSetting("activePenPalId", uuid),
    defineSetting("theme", v.picklist(THEME_NAMES)),
    defineSetting("paper", v.picklist(PAPER_NAMES)),
    defineSetting("fontKind", v.picklist(FONT_KINDS)),
    defineSetting("customFontFile", v.nullable(fontFileName)),
    defineSetting("lockEnabled", v.boolean()),
    defineSetting("lastBackupAt", v.nullable(timestamp))
  ])
};

// Sync sends tables in this order: entries before what refers to them, and text before photos.
export const TABLE_NAMES = ["entries", "penPals", "letters", "memories", "settings", "photos"];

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
  const isTombstone = tableName !== "settings" && input?.purged === true;
  const schema = isTombstone ? TOMBSTONE_SCHEMA : RECORD_SCHEMAS[tableName];
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new InvalidRecordError(tableName, v.getDotPath(result.issues[0]));
  return result.output;
}

/** Parses `{ [tableName]: record[] }` from a backup or a sync batch. */
export function parseRecordSet(input) {
  const recordSet = {};
  for (const tableName of TABLE_NAMES) {
    const records = input?.[tableName];
    if (!Array.isArray(records)) throw new InvalidRecordError(tableName, null);
    recordSet[tableName] = records.map((record) => parseRecord(tableName, record));
  }
  return recordSet;
}
