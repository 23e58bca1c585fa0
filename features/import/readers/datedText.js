import { decodePageFile, isLetterFile, isPageFile } from "../../textExport/textFormat";
import { findDate, findDateInPath, findTime } from "../findDate";
import { ImportError } from "../importError";
import { convertTitledMarkdown } from "../markdownToText";
import { findMood } from "../moodWords";
import { getBaseName, readEntryText } from "../sourceFiles";
import { appendLines, formatListLine, normalizeLineEnds, readInstant } from "./entryFields";
import { formatFieldValue, splitFrontMatter } from "./frontMatter";

/** A dated folder around several files names the day of the export, not of any entry. */
function findExportFolder(files) {
  if (files.length < 2) return "";
  const folderNames = files[0].path.split("/").slice(0, -1);
  const sharedFolders = folderNames
    .map((name, index) => ({ name, path: `${folderNames.slice(0, index + 1).join("/")}/` }))
    .filter(
      ({ name, path }) => findDate(name) && files.every((file) => file.path.startsWith(path))
    );
  return sharedFolders.pop()?.path ?? "";
}

function getField(fields, name) {
  return formatFieldValue(fields[Object.keys(fields).find((key) => key.toLowerCase() === name)]);
}

/** The `date` field outranks the path, unless it is in UTC, where the day may be another. */
function readDateFields(path, fields) {
  const dateField = getField(fields, "date");
  const fieldText = dateField || getField(fields, "created");
  const fieldDate = findDate(fieldText);
  const pathDate = findDateInPath(path);
  const prefersField = dateField !== "" && !dateField.endsWith("Z");
  const date = prefersField ? (fieldDate ?? pathDate) : (pathDate ?? fieldDate);
  if (!date) throw new ImportError("undatedFile", getBaseName(path));
  return { date, time: fieldDate && findTime(fieldText.replace(fieldDate.text, "")) };
}

/** A page of this app's own text export, whose text is taken exactly as it was written. */
function readOwnPage(source, file, fields, content) {
  const { id, createdAt, title, body, photos } = decodePageFile(fields, content);
  return {
    sourceId: id,
    exportedEntryId: id,
    createdAtMs: readInstant(createdAt, "UTC")?.createdAtMs,
    title,
    body,
    mood: findMood(getField(fields, "mood")),
    photos: photos.map(({ path, ...photo }) => ({ ...photo, ...source.findAttachment(file, path) }))
  };
}

function readOtherPage(source, file, fields, content) {
  const { title, text, mediaReferences } =
    file.kind === "markdown"
      ? convertTitledMarkdown(content)
      : { title: "", text: content.trim(), mediaReferences: [] };
  const titleField = getField(fields, "title");
  const mood = findMood(getField(fields, "mood"));
  const usedNames = [
    "date",
    "created",
    mood && "mood",
    (!title || title === titleField) && "title"
  ];
  const fieldLines = Object.entries(fields)
    .filter(([name]) => !usedNames.includes(name.toLowerCase()))
    .map(([name, value]) =>
      formatListLine(
        name.replace(/^./, (letter) => letter.toUpperCase()),
        [formatFieldValue(value)]
      )
    );
  return {
    title: title || titleField,
    body: appendLines(text, fieldLines),
    mood,
    photos: source.collectPhotos(file, mediaReferences)
  };
}

async function readEntry(source, file, exportFolder) {
  const { fields, content } = splitFrontMatter(normalizeLineEnds(await readEntryText(file)));
  if (isLetterFile(fields)) throw new ImportError("letter");
  const dateFields = readDateFields(file.path.slice(exportFolder.length), fields);
  const readPage = isPageFile(fields) ? readOwnPage : readOtherPage;
  return { ...dateFields, ...readPage(source, file, fields, content) };
}

export const datedTextReader = {
  readEntries(source) {
    const exportFolder = findExportFolder(source.entryFiles);
    return source.readEach(source.entryFiles, (file) => readEntry(source, file, exportFolder));
  }
};
