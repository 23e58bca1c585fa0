import { parseISO } from "date-fns/parseISO";
import { isValidTimeZone, toLocalDateKey } from "../../../utils/localTime";
import { createDate } from "../findDate";

const MIN_INSTANT_MS = Date.UTC(1000, 0, 2);
const MAX_INSTANT_MS = Date.UTC(3000, 0, 1);
// Any recent time in seconds, read as milliseconds, falls in the first weeks of 1970.
const MAX_EPOCH_SECONDS = 2 ** 32;
// How Apple's and Android's libraries name a zone of which they know only the offset.
const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)([+-])(\d{1,2}):?(\d\d)?$/;

export function normalizeLineEnds(text) {
  return text.includes("\r") ? text.replace(/\r\n?/g, "\n") : text;
}

/** "Tags: a, b", or "" without `values`. */
export function formatListLine(label, values) {
  const items = values.map((value) => value.trim()).filter(Boolean);
  return items.length > 0 ? `${label}: ${items.join(", ")}` : "";
}

/** `text`, then the `lines` that are not empty as its last paragraph. */
export function appendLines(text, lines) {
  return [text, lines.filter(Boolean).join("\n")].filter(Boolean).join("\n\n");
}

function getDateKey(instantMs, timeZone, deviceTimeZone) {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET_PATTERN.exec(timeZone) ?? [];
  if (!sign)
    return toLocalDateKey(instantMs, isValidTimeZone(timeZone) ? timeZone : deviceTimeZone);
  const offsetMs = Number(`${sign}1`) * (hours * 60 + Number(minutes)) * 60000;
  return toLocalDateKey(instantMs + offsetMs, "UTC");
}

/**
 * `{ date, createdAtMs }` for an `instant`, in milliseconds or ISO 8601, on its day in `timeZone`.
 * Null when `instant` is not a date.
 */
export function readInstant(instant, timeZone, deviceTimeZone) {
  const createdAtMs = typeof instant === "string" ? parseISO(instant).getTime() : instant;
  if (!(createdAtMs > MIN_INSTANT_MS && createdAtMs < MAX_INSTANT_MS)) return null;
  if (instant >= 0 && instant < MAX_EPOCH_SECONDS) return null;
  const dateKey = getDateKey(createdAtMs, timeZone || deviceTimeZone, deviceTimeZone);
  return { date: createDate(dateKey), createdAtMs };
}
