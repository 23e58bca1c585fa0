import * as v from "valibot";
import { exceedsLength } from "../../utils/text";

export const uuid = v.pipe(v.string(), v.uuid());
// Exactly the output of toISOString, so timestamps order correctly as strings.
export const timestamp = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/),
  v.check((value) => !Number.isNaN(Date.parse(value)))
);
export const count = v.pipe(v.number(), v.integer(), v.minValue(0));

export const VERSION_FIELDS = {
  updatedAt: timestamp,
  rank: v.optional(
    v.pipe(
      v.string(),
      v.check((rank) => v.is(timestamp, rank.replace(/Z\++$/, "Z")))
    )
  )
};

export function defineText(maxLength) {
  return v.pipe(
    v.string(),
    v.check((text) => !exceedsLength(text, maxLength))
  );
}

export function defineRecord(fields) {
  return v.object({ id: uuid, ...VERSION_FIELDS, ...fields });
}
