import * as v from "valibot";
import { convertHtmlToText } from "../htmlToText";
import { ImportError } from "../importError";
import { convertTitledMarkdown } from "../markdownToText";
import { getBaseName, readJson } from "../sourceFiles";
import { appendLines, formatListLine, normalizeLineEnds, readInstant } from "./entryFields";

const optionalText = v.nullish(v.string(), "");
const optionalNames = v.nullish(v.array(v.string()), []);
const optionalInstant = v.nullish(v.union([v.number(), v.string()]), "");

// Exports have `date_journal`, `photos` and `lat`. Newer backups have the field after each.
const ENTRY_SCHEMA = v.object({
  id: optionalText,
  date_journal: optionalInstant,
  dateOfJournal: optionalInstant,
  photos: optionalNames,
  attachments: optionalNames,
  lat: v.optional(v.unknown()),
  location: v.optional(v.unknown()),
  timezone: optionalText,
  type: optionalText,
  text: optionalText,
  tags: optionalNames,
  sentiment: v.optional(v.unknown()),
  encrypted: v.optional(v.unknown())
});

/** Journey writes 0 or the largest double for an absent number. */
function isPresent(value) {
  return typeof value === "number" && value !== 0 && Math.abs(value) < 1e300;
}

function convertText({ type, text }) {
  const isHtml = type === "html" || /^\s*<p[ >]/.test(text);
  const markup = normalizeLineEnds(text);
  return isHtml ? convertHtmlToText(markup) : convertTitledMarkdown(markup);
}

async function readEntry(source, file) {
  const fileName = getBaseName(file.path);
  const { success, output: entry } = v.safeParse(ENTRY_SCHEMA, await readJson(file));
  if (!success) throw new ImportError("damagedFile", fileName);
  if (entry.encrypted) throw new ImportError("encryptedEntry", fileName);
  const instant = entry.date_journal || entry.dateOfJournal;
  const dateFields = readInstant(instant, entry.timezone, source.timeZone);
  if (!dateFields) throw new ImportError("undatedEntry", fileName);

  if (isPresent(entry.lat ?? entry.location?.lat)) source.addOmission("location");
  // Journey does not document its scale, so no number has a clear meaning.
  if (isPresent(entry.sentiment)) source.addOmission("numericMood");

  const { title, text, mediaReferences } = convertText(entry);
  return {
    sourceId: entry.id,
    ...dateFields,
    title,
    body: appendLines(text, [formatListLine("Tags", entry.tags)]),
    photos: source.collectPhotos(file, [...entry.photos, ...entry.attachments, ...mediaReferences])
  };
}

export const journeyReader = {
  readEntries: (source) => source.readEach(source.entryFiles, (file) => readEntry(source, file))
};
