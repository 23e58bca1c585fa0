import Papa from "papaparse";
import { findDate, findTime } from "../findDate";
import { convertHtmlToText, escapeStrayBrackets } from "../htmlToText";
import { ImportError } from "../importError";
import { findMood } from "../moodWords";
import { DAYLIO_HEADER_PATTERN } from "../recognizeFormat";
import { getBaseName, readText } from "../sourceFiles";
import { appendLines, formatListLine, normalizeLineEnds } from "./entryFields";

// `date` and `weekday` repeat `full_date`.
const KNOWN_COLUMNS = [
  "full_date",
  "date",
  "weekday",
  "time",
  "mood",
  "activities",
  "scales",
  "note_title",
  "note"
];
const DELIMITER_PATTERN = /[,;\t]/;
const MAX_QUOTED_LENGTH = 24;

function toColumnName(cell) {
  return cell.trim().toLowerCase().replace(/ /g, "_");
}

/** A quote opens a field only right after the delimiter, which `a, "b"` would miss. */
function trimQuotedFields(text, delimiter) {
  const pattern = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+) *(?=${delimiter}|$)`, "gm");
  return text.replace(pattern, "$1$2");
}

/** The column names, and each row's `cells` with its `rowNumber` in a spreadsheet. */
function parseTable(text, fileName) {
  const headerMatch = DAYLIO_HEADER_PATTERN.exec(text);
  if (!headerMatch) throw new ImportError("damagedFile", fileName);
  const headerRowNumber = text.slice(0, headerMatch.index).split("\n").length;
  const delimiter = DELIMITER_PATTERN.exec(headerMatch[0])?.[0] ?? ",";
  const table = trimQuotedFields(text.slice(headerMatch.index), delimiter);
  const { data, errors } = Papa.parse(table, { delimiter, newline: "\n" });
  // After an unbalanced quote, rows run into each other.
  if (errors.length > 0) {
    throw new ImportError("unbalancedQuote", `row ${headerRowNumber + (errors[0].row ?? 0)}`);
  }
  const rows = data
    .map((cells, index) => ({
      cells: cells.map((cell) => cell.trim()),
      rowNumber: headerRowNumber + index
    }))
    .filter(({ cells }) => cells.some(Boolean));
  return { columnNames: data[0].map(toColumnName), rows: rows.slice(1) };
}

/** Newer notes are HTML. Older ones are plain text, whose line breaks count. */
function convertNote(note) {
  if (!/[<&]/.test(note)) return note;
  return convertHtmlToText(escapeStrayBrackets(note).replace(/\n/g, "<br>")).text;
}

function readRow(columnNames, { cells, rowNumber }) {
  const getCell = (name) => cells[columnNames.indexOf(name)] ?? "";
  const date = findDate(getCell("full_date"));
  if (!date) {
    const quotedCell = getCell("full_date").slice(0, MAX_QUOTED_LENGTH);
    throw new ImportError("undatedRow", `row ${rowNumber} (${quotedCell || "empty"})`);
  }

  // An unquoted comma moves the rest of a note past the last column.
  const overflowCells = cells.filter((cell, index) => cell && !columnNames[index]);
  const note = convertNote([getCell("note"), ...overflowCells].filter(Boolean).join(", "));
  const mood = findMood(getCell("mood"));
  return {
    date,
    time: findTime(getCell("time")),
    title: getCell("note_title"),
    body: appendLines(note, [
      note && mood ? "" : formatListLine("Mood", [getCell("mood")]),
      ...getCell("scales")
        .split("|")
        .map((scale) => scale.trim()),
      formatListLine("Activities", getCell("activities").split("|"))
    ]),
    mood
  };
}

async function readTable(source, file) {
  const text = normalizeLineEnds(await readText(file));
  const { columnNames, rows } = parseTable(text, getBaseName(file.path));
  columnNames
    .filter((name) => name !== "" && !KNOWN_COLUMNS.includes(name))
    .forEach((name) => source.addOmission("unknownColumn", { example: name }));
  const entries = await source.readEach(rows, (row) => readRow(columnNames, row));
  // Daylio lists the newest first, also among rows that share a minute.
  return entries.reverse();
}

export const daylioReader = {
  readEntries: (source) => source.readEach(source.entryFiles, (file) => readTable(source, file))
};
