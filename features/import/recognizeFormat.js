import { findDateInPath } from "./findDate";
import { getBaseName } from "./sourceFiles";

export const DAYLIO_HEADER_PATTERN = /^(.*[,;\t])?[ "]*full[_ ]date[ "]*([,;\t].*)?$/im;

// A file is of a format when its head matches every one of `patterns`.
const SIGNATURES = [
  { format: "backup", kind: "json", patterns: [/"app"\s*:\s*"dear-morrow"/] },
  {
    format: "dayOne",
    kind: "json",
    patterns: [/"entries"\s*:\s*\[/, /"(metadata|creationDate)"\s*:/]
  },
  { format: "journey", kind: "json", patterns: [/"(date_journal|dateOfJournal)"\s*:/] },
  { format: "appleJournal", kind: "html", patterns: [/class=["']?pageHeader|\.pageHeader\s*\{/] },
  {
    format: "daylio",
    kind: "table",
    patterns: [DAYLIO_HEADER_PATTERN, /\bmood\b/i]
  }
];
// How a file of each kind starts, for one that was picked alone and may have any name.
const OPENING_PATTERNS = { json: /^\s*\{/, html: /^\s*</, table: /[,;\t]/ };
const TEXT_KINDS = ["markdown", "plainText"];
const FRONT_MATTER_DATE_PATTERN = /^(date|created)\s*:/im;
// One export is of one format, so a few of its files tell as much as all of them.
const MAX_INSPECTED_FILE_COUNT = 50;

async function hasMatchingHead(files, patterns) {
  for (const file of files.slice(0, MAX_INSPECTED_FILE_COUNT)) {
    // Not decodeText, which would reject a head that ends inside a character.
    const head = new TextDecoder().decode(await file.readHead());
    if (patterns.every((pattern) => pattern.test(head))) return true;
  }
  return false;
}

/** Resolves to `{ format, entryFiles }`, the files that hold entries, or to null. Loads no parser. */
export async function recognizeFormat(files) {
  for (const { format, kind, patterns } of SIGNATURES) {
    const entryFiles = files.filter((file) => file.kind === kind);
    if (await hasMatchingHead(entryFiles, patterns)) return { format, entryFiles };
    const isRenamed =
      files.length === 1 && (await hasMatchingHead(files, [OPENING_PATTERNS[kind], ...patterns]));
    if (isRenamed) return { format, entryFiles: files };
  }

  const textFiles = files.filter((file) => TEXT_KINDS.includes(file.kind));
  const hasDatedText =
    textFiles.some((file) => findDateInPath(file.path)) ||
    (await hasMatchingHead(textFiles, [/^---/, FRONT_MATTER_DATE_PATTERN]));
  if (hasDatedText) return { format: "datedText", entryFiles: textFiles };

  // Restore explains what is wrong with a backup whose data.json was changed.
  const hasBackupData = files.some((file) => getBaseName(file.path) === "data.json");
  return hasBackupData ? { format: "backup", entryFiles: [] } : null;
}
