import { processFiles } from "../backup/processFiles";
import { createAttachmentFinder } from "./attachments";
import { isInnerZip } from "./fileKinds";
import { inferDateOrder } from "./findDate";
import { ImportError } from "./importError";
import { MAX_ENTRY_COUNT, MAX_ENTRY_FILE_BYTES, MAX_TEXT_BYTES } from "./importLimits";
import { createOmissionTally } from "./omissions";
import { inspectPickedFile } from "./pickedFile";
import { recognizeFormat } from "./recognizeFormat";
import { getBaseName, readText } from "./sourceFiles";

// Required on demand, so the parsers cost nothing at launch. docs/importing.md gives the interface.
const READER_LOADERS = {
  dayOne: () => require("./readers/dayOne").dayOneReader,
  appleJournal: () => require("./readers/appleJournal").appleJournalReader,
  journey: () => require("./readers/journey").journeyReader,
  daylio: () => require("./readers/daylio").daylioReader,
  datedText: () => require("./readers/datedText").datedTextReader
};

async function rejectUnknownFiles(sourceFiles) {
  if (sourceFiles.some(isInnerZip)) throw new ImportError("innerZip");
  const findFile = (kinds) =>
    sourceFiles.find((file) => kinds.includes(file.kind) && file.byteCount <= MAX_ENTRY_FILE_BYTES);
  const dataFile = findFile(["table", "json", "html"]);
  const file = dataFile ?? findFile(["markdown", "plainText"]);
  // Text in another encoding matches no signature. Reading it rejects with that cause.
  if (file) await readText(file);
  if (file && !dataFile) throw new ImportError("undatedFile", getBaseName(file.path));
  throw new ImportError("unknownFormat");
}

async function readEntries(sourceFiles, { format, entryFiles }, timeZone, options) {
  const { omissions, addOmission } = createOmissionTally();
  const { isReferenced, ...attachmentFinder } = createAttachmentFinder(sourceFiles, addOmission);
  let firstItemError = null;

  /** Concatenates the entries that `readItem` gives. An item that it rejects becomes an omission. */
  async function readEach(items, readItem) {
    if (items.length > MAX_ENTRY_COUNT) throw new ImportError("tooManyEntries");
    const results = [];
    await processFiles(items, options, async (item, index) => {
      try {
        results.push(await readItem(item, index));
      } catch (error) {
        if (!(error instanceof ImportError) || error.reason === "tooManyEntries") throw error;
        firstItemError ??= error;
        addOmission(error.reason, { example: error.detail });
      }
    });
    return results.flat();
  }

  const reader = READER_LOADERS[format]();
  const entries = await reader.readEntries({
    entryFiles,
    timeZone,
    readEach,
    addOmission,
    ...attachmentFinder
  });
  if (entries.length === 0) throw firstItemError ?? new ImportError("noEntries");
  if (entries.length > MAX_ENTRY_COUNT) throw new ImportError("tooManyEntries");

  const readFiles = new Set(entryFiles);
  sourceFiles
    .filter((file) => !readFiles.has(file) && !isReferenced(file))
    .filter((file) => !reader.auxiliaryPathPattern?.test(file.path))
    .forEach((file) => addOmission("unusedFile", { example: getBaseName(file.path) }));
  return { format, entries, omissions, ...inferDateOrder(entries.map((entry) => entry.date)) };
}

/**
 * Reads the picked file without touching the diary. Resolves to `{ format, entries, omissions }`
 * with either a `dateOrder` or an `ambiguousDate` to ask about. `options` is `{ signal, onProgress }`.
 */
export function readDiary({ files, clock }, fileName, options) {
  return inspectPickedFile(files, fileName, async (sourceFiles) => {
    const recognition = await recognizeFormat(sourceFiles);
    if (!READER_LOADERS[recognition?.format]) return rejectUnknownFiles(sourceFiles);
    const textByteCount = recognition.entryFiles.reduce((sum, file) => sum + file.byteCount, 0);
    if (textByteCount > MAX_TEXT_BYTES) throw new ImportError("tooMuchText");
    return readEntries(sourceFiles, recognition, clock.getTimeZone(), options);
  });
}
