import { FAILSAFE_SCHEMA, load } from "js-yaml";

const FRONT_MATTER_PATTERN = /^---[ \t]*\n([^]*?\n)??---[ \t]*(?:\n|$)/;

/** Every scalar stays the string that was written. Aliases could expand without bound. */
function parseFields(yaml) {
  try {
    return yaml.trim() === "" ? {} : load(yaml, { schema: FAILSAFE_SCHEMA, maxAliases: 0 });
  } catch {
    return null;
  }
}

/** `{ fields, content }`. A block that is not a YAML mapping is not front matter, and stays text. */
export function splitFrontMatter(text) {
  const match = FRONT_MATTER_PATTERN.exec(text);
  const fields = match && parseFields(match[1] ?? "");
  const isMapping = typeof fields === "object" && fields !== null && !Array.isArray(fields);
  return isMapping
    ? { fields, content: text.slice(match[0].length) }
    : { fields: {}, content: text };
}

/** A field's value on one line, whether it is a scalar, a list or a mapping. */
export function formatFieldValue(value) {
  if (Array.isArray(value)) return value.map(formatFieldValue).filter(Boolean).join(", ");
  if (typeof value !== "object" || value === null) return String(value ?? "").trim();
  return Object.entries(value)
    .map(([name, child]) => `${name} ${formatFieldValue(child)}`)
    .join(", ");
}
