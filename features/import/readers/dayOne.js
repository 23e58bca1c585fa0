import * as v from "valibot";
import { ImportError } from "../importError";
import { convertTitledMarkdown } from "../markdownToText";
import { getBaseName, readJson } from "../sourceFiles";
import { appendLines, formatListLine, normalizeLineEnds, readInstant } from "./entryFields";

const optionalText = v.nullish(v.string(), "");
const optionalList = v.nullish(v.array(v.unknown()), []);

const ENTRY_SCHEMA = v.object({
  uuid: optionalText,
  creationDate: optionalText,
  timeZone: optionalText,
  isAllDay: v.optional(v.unknown()),
  text: optionalText,
  richText: optionalText,
  tags: v.nullish(v.array(v.string()), []),
  photos: v.nullish(
    v.array(v.object({ identifier: optionalText, md5: optionalText, type: optionalText })),
    []
  ),
  videos: optionalList,
  audios: optionalList,
  pdfAttachments: optionalList,
  location: v.optional(v.unknown())
});
const RICH_TEXT_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ contents: v.array(v.object({ text: optionalText })) })
);

// A photo's link has two slashes. That of a video, a recording or a PDF has its kind between them.
const MOMENT_LINK_PATTERN = /!\[([^[\]]*)\]\(dayone-moment:\/(\w*)\/([\w-]*)\)/g;

/** The identifiers of the linked photos in reading order, and the text without any moment link. */
function extractMomentLinks(text) {
  const photoIdentifiers = [];
  if (!text.includes("dayone-moment:")) return { markdown: text, photoIdentifiers };
  const markdown = text.replace(MOMENT_LINK_PATTERN, (_link, caption, kind, identifier) => {
    if (kind === "") photoIdentifiers.push(identifier);
    return caption;
  });
  return { markdown, photoIdentifiers };
}

function getPhotoPath({ identifier, md5, type }) {
  return `photos/${md5 || identifier}${type ? `.${type}` : ""}`;
}

function listPhotoPaths(photos, linkedIdentifiers) {
  const photosByIdentifier = new Map(photos.map((photo) => [photo.identifier, photo]));
  const linkedPhotos = linkedIdentifiers.map(
    (identifier) => photosByIdentifier.get(identifier) ?? { identifier }
  );
  return [...linkedPhotos, ...photos].map(getPhotoPath);
}

function readRichText(richText) {
  const { success, output } = v.safeParse(RICH_TEXT_SCHEMA, richText);
  return success
    ? output.contents
        .map((run) => run.text)
        .join("")
        .trim()
    : "";
}

function readEntry(source, file, input, label) {
  const { success, output: entry } = v.safeParse(ENTRY_SCHEMA, input);
  if (!success) throw new ImportError("damagedEntry", label);
  const dateFields = readInstant(entry.creationDate, entry.timeZone, source.timeZone);
  if (!dateFields) throw new ImportError("undatedEntry", label);

  source.addOmission("video", { count: entry.videos.length });
  source.addOmission("audio", { count: entry.audios.length });
  source.addOmission("document", { count: entry.pdfAttachments.length });
  if (entry.location) source.addOmission("location");

  const { markdown, photoIdentifiers } = extractMomentLinks(normalizeLineEnds(entry.text));
  const { title, text, mediaReferences } = convertTitledMarkdown(markdown);
  const photoPaths = listPhotoPaths(entry.photos, photoIdentifiers);
  return {
    sourceId: entry.uuid,
    date: dateFields.date,
    createdAtMs: entry.isAllDay ? null : dateFields.createdAtMs,
    title,
    body: appendLines(entry.text ? text : readRichText(entry.richText), [
      formatListLine("Tags", entry.tags)
    ]),
    photos: source.collectPhotos(file, [...photoPaths, ...mediaReferences])
  };
}

async function readJournal(source, file) {
  const fileName = getBaseName(file.path);
  const journal = await readJson(file);
  if (!Array.isArray(journal?.entries)) throw new ImportError("damagedFile", fileName);
  return source.readEach(journal.entries, (entry, index) =>
    readEntry(source, file, entry, `entry ${index + 1} of ${fileName}`)
  );
}

export const dayOneReader = {
  auxiliaryPathPattern: /(^|\/)(videos|audios|pdfs)\//i,
  readEntries: (source) => source.readEach(source.entryFiles, (file) => readJournal(source, file))
};
