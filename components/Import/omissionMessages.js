import { BYTES_PER_MB, MAX_ENTRY_FILE_BYTES } from "../../features/import/importLimits";
import { formatCount } from "../../utils/text";

// What a page has no place for. These share one row.
const UNSUPPORTED_NOUNS = {
  video: ["video"],
  audio: ["recording"],
  location: ["location"],
  document: ["document"],
  numericMood: ["mood score"],
  letter: ["letter"]
};

const PHOTO = { icon: "image-off-outline", hasDateExamples: true };
const UNDATED = { icon: "calendar-question" };
const UNREAD = { icon: "file-alert-outline" };

const OMISSION_KINDS = {
  missingPhoto: {
    ...PHOTO,
    nouns: ["missing photo"],
    advice: "Photos come only in a zip that holds them."
  },
  damagedPhoto: { ...PHOTO, nouns: ["photo that wouldn't open", "photos that wouldn't open"] },
  undatedEntry: { ...UNDATED, nouns: ["entry without a date", "entries without a date"] },
  undatedRow: {
    ...UNDATED,
    nouns: ["row without a readable date", "rows without a readable date"]
  },
  undatedFile: {
    ...UNDATED,
    nouns: ["file without a date", "files without a date"],
    advice: "A date in the name, as in 2021-01-31, lets a file come."
  },
  damagedEntry: { ...UNREAD, nouns: ["damaged entry", "damaged entries"] },
  encryptedEntry: { ...UNREAD, nouns: ["encrypted entry", "encrypted entries"] },
  damagedFile: { ...UNREAD, nouns: ["unreadable file"] },
  unbalancedQuote: {
    ...UNREAD,
    nouns: ["file with a stray quotation mark", "files with a stray quotation mark"]
  },
  wrongEncoding: {
    ...UNREAD,
    nouns: ["file in another text format", "files in another text format"],
    advice: "Text must be saved as UTF-8."
  },
  oversizedFile: {
    ...UNREAD,
    nouns: ["very long file"],
    advice: `One day's file can be up to ${MAX_ENTRY_FILE_BYTES / BYTES_PER_MB} MB.`
  },
  unknownColumn: { icon: "table-column", nouns: ["unknown column"] },
  unusedFile: {
    icon: "file-outline",
    nouns: ["file that no page uses", "files that no page uses"]
  },
  emptyEntry: {
    icon: "file-outline",
    nouns: ["entry without words or photos", "entries without words or photos"],
    advice: "A page needs one or the other."
  }
};

function describeExamples({ count, examples }, formatExample) {
  if (examples.length === 0) return "";
  const list = examples.map(formatExample).join(", ");
  return `${count > examples.length ? "For example, see" : "See"} ${list}.`;
}

/** The `{ icon, title, text }` of each row that explains `omissions`. */
export function describeOmissions(omissions, formatDate) {
  const listPresent = (kinds) => Object.entries(kinds).filter(([kind]) => omissions[kind]);
  const rows = listPresent(OMISSION_KINDS).map(
    ([kind, { icon, nouns, advice, hasDateExamples }]) => ({
      icon,
      title: formatCount(omissions[kind].count, ...nouns),
      text: [describeExamples(omissions[kind], hasDateExamples ? formatDate : String), advice]
        .filter(Boolean)
        .join(" ")
    })
  );

  const counts = listPresent(UNSUPPORTED_NOUNS).map(([kind, nouns]) =>
    formatCount(omissions[kind].count, ...nouns)
  );
  if (counts.length === 0) return rows;
  const text = "Only words, photos and moods come along. Keep the file for the rest.";
  return [{ icon: "paperclip", title: counts.join(", "), text }, ...rows];
}
