import { getRecoveryAdvice } from "../../features/errors/failures";
import {
  BYTES_PER_MB,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_FILE_BYTES,
  MAX_TEXT_BYTES
} from "../../features/import/importLimits";
import { formatCount, formatNumber } from "../../utils/text";
import { REASON_MESSAGES as ZIP_MESSAGES } from "../Backup/backupMessages";

const SPLIT_ADVICE = "Export a few years at a time, and bring each part.";

// Each takes the `detail` of the ImportError.
const REASON_MESSAGES = {
  unknownFormat: () => "It isn't one of the kinds of file listed below.",
  innerZip: () => "It holds other zip files. Unpack it, then choose the zip inside.",
  noEntries: () => "There are no entries in it.",
  letter: () => "It holds only letters, which can't be brought back.",
  tooManyEntries: () =>
    `It holds more than ${formatNumber(MAX_ENTRY_COUNT)} entries. ${SPLIT_ADVICE}`,
  tooMuchText: () =>
    `It holds more than ${MAX_TEXT_BYTES / BYTES_PER_MB} MB of text. ${SPLIT_ADVICE}`,
  oversizedFile: (name) =>
    `${name} is over ${MAX_ENTRY_FILE_BYTES / BYTES_PER_MB} MB, which is too long for one day.`,
  wrongEncoding: (name) =>
    `${name} was saved in another text format. Save it as UTF-8, or export it again.`,
  damagedFile: (name) => `${name} is damaged or was edited. Export it again.`,
  damagedEntry: (entry) => `Something in ${entry} is damaged or was edited. Export it again.`,
  encryptedEntry: () => "Its entries are encrypted. Export them without encryption.",
  unbalancedQuote: (row) => `A quotation mark is missing or out of place in ${row}.`,
  undatedEntry: (entry) => `There is no readable date in ${entry}.`,
  undatedRow: (row) =>
    `The date in ${row} can't be read. It needs the whole year, as in 2021-01-31.`,
  undatedFile: (name) => `${name} has no date. Put one in its name, as in 2021-01-31.`
};

export function describeImportError(error) {
  const cause = REASON_MESSAGES[error.reason]?.(error.detail) ?? ZIP_MESSAGES[error.reason];
  return cause
    ? { title: "This file couldn't be read", message: `${cause} Your diary is unchanged.` }
    : {
        title: "The import didn't finish",
        message: `Your diary is unchanged. ${getRecoveryAdvice(error)}`
      };
}

export function describeCounts({ pageCount, photoCount }) {
  const pages = formatCount(pageCount, "page");
  return photoCount > 0 ? `${pages} and ${formatCount(photoCount, "photo")}` : pages;
}

/** What becomes of the file's pages that were brought before, or "" when there are none. */
export function describeSkippedPages({ present, deleted }) {
  return [
    present > 0 &&
      `${formatCount(present, "page is", "pages are")} already here and won't be changed.`,
    deleted > 0 &&
      `${formatCount(deleted, "page that you deleted stays", "pages that you deleted stay")} deleted.`
  ]
    .filter(Boolean)
    .join(" ");
}
