import * as v from "valibot";
import {
  MAX_BODY_LENGTH,
  MAX_MEMORY_LENGTH,
  MAX_PEN_PAL_CHARACTER_LENGTH,
  MAX_PEN_PAL_NAME_LENGTH
} from "../../constants/limits";
import { TONE_NAMES } from "../../constants/penPals";
import { isValidDateKey } from "../../utils/dates";
import { count, defineRecord, defineText, timestamp, uuid } from "./fieldSchemas";

export const PEN_PAL_SCHEMA = defineRecord({
  name: v.pipe(defineText(MAX_PEN_PAL_NAME_LENGTH), v.minLength(1)),
  character: defineText(MAX_PEN_PAL_CHARACTER_LENGTH),
  tone: v.picklist(TONE_NAMES),
  isPreset: v.boolean(),
  createdAt: timestamp
});

const DIGEST_FIELDS = { textLength: count, textHash: count };

export const LETTER_SCHEMA = defineRecord({
  entryId: uuid,
  penPalId: uuid,
  penPalName: defineText(MAX_PEN_PAL_NAME_LENGTH),
  body: defineText(MAX_BODY_LENGTH),
  note: defineText(MAX_MEMORY_LENGTH),
  state: v.picklist(["pending", "generating", "delivered", "failed", "cancelled"]),
  dueAt: timestamp,
  deliveredAt: v.nullable(timestamp),
  readAt: v.nullable(timestamp),
  attempts: count,
  // Format 1 has none of the fields below.
  dueDate: v.optional(v.pipe(v.string(), v.check(isValidDateKey))),
  isDeclined: v.optional(v.boolean()),
  source: v.optional(
    v.object({
      ...DIGEST_FIELDS,
      borrowings: v.record(
        v.union([uuid, v.literal("aboutMe")]),
        v.object({ ...DIGEST_FIELDS, terms: v.array(v.string()) })
      )
    })
  ),
  noteMark: v.nullish(v.picklist(["kept", "forgotten"])),
  noteMarkedAt: v.optional(timestamp)
});

export const MEMORY_SCHEMA = defineRecord({
  penPalId: uuid,
  summary: defineText(MAX_MEMORY_LENGTH)
});
