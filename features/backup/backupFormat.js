import { MAX_FONT_BYTES, MAX_PHOTO_BYTES } from "../../constants/limits";
import { BACKUP_SETTING_NAMES } from "../../constants/settings";
import { decodeText, encodeText } from "../../utils/bytes";
import { getFontPath } from "../fonts/customFont";
import { getPhotoPath } from "../photos/photoStorage";
import { FORMAT_VERSION, isSupportedFormatVersion } from "../store/migrations";
import { hasContent } from "../store/records";
import { isTimestamp, parseRecordSet } from "../store/schema";
import { BackupError } from "./backupError";

// The format is specified in docs/formats.md.
const APP_NAME = "dear-morrow";

export const DATA_FILE = { path: "data.json", maxBytes: 256 * 1024 * 1024 };

/** Drops the settings that belong to one device, so a backup neither holds nor changes them. */
export function omitDeviceSettings(recordSet) {
  const settings = recordSet.settings.filter(({ id }) => BACKUP_SETTING_NAMES.includes(id));
  return { ...recordSet, settings };
}

/** The files that `recordSet` names. A `path` is the same in the zip and on the device. */
export function listReferencedFiles({ photos, settings }) {
  const photoFiles = photos.filter(hasContent).map(({ fileName }) => ({
    path: getPhotoPath(fileName),
    maxBytes: MAX_PHOTO_BYTES,
    photoFileName: fileName
  }));
  const fontFileName = settings.find(({ id }) => id === "customFontFile")?.value;
  if (!fontFileName) return photoFiles;
  return [...photoFiles, { path: getFontPath(fontFileName), maxBytes: MAX_FONT_BYTES }];
}

/** `absentFiles` lists the paths that the device lacked, such as photos still to be synced. */
export function encodeBackupData({ recordSet, createdAt, absentFiles }) {
  const header = { app: APP_NAME, formatVersion: FORMAT_VERSION, createdAt, absentFiles };
  const bytes = encodeText(JSON.stringify({ ...header, ...recordSet }, null, 1));
  if (bytes.length > DATA_FILE.maxBytes) throw new BackupError("tooLarge");
  return bytes;
}

function parseOrReject(reason, parse) {
  try {
    return parse();
  } catch {
    // The cause is dropped: a JSON syntax error quotes the text around it.
    throw new BackupError(reason);
  }
}

export function decodeBackupData(bytes) {
  const text = parseOrReject("wrongEncoding", () => decodeText(bytes));
  const data = parseOrReject("invalidJson", () => JSON.parse(text));
  if (data?.app !== APP_NAME) throw new BackupError("notABackup");

  const { formatVersion, createdAt, absentFiles } = data;
  if (formatVersion > FORMAT_VERSION) throw new BackupError("newerFormat");
  if (
    !isSupportedFormatVersion(formatVersion) ||
    !isTimestamp(createdAt) ||
    !Array.isArray(absentFiles)
  ) {
    throw new BackupError("invalidRecord");
  }
  const recordSet = parseOrReject("invalidRecord", () => parseRecordSet(data, formatVersion));
  return { recordSet: omitDeviceSettings(recordSet), createdAt, absentFiles };
}
