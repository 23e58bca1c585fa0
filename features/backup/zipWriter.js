import JSZip from "jszip";
import { concatBytes, encodeText } from "../../utils/bytes";
import {
  CENTRAL_HEADER,
  decodeRecord,
  encodeRecord,
  END_RECORD,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
  ZIP64_OFFSET_EXTRA
} from "./zipRecords";

const ZIP64_VERSIONS = { versionMadeBy: 45, versionNeeded: 45 };

function encodeDirectoryEntry(header, name, offset) {
  if (offset < MAX_UINT32) return [encodeRecord(CENTRAL_HEADER, { ...header, offset }), name];
  const extra = encodeRecord(ZIP64_OFFSET_EXTRA, { offset });
  const zip64Header = {
    ...header,
    ...ZIP64_VERSIONS,
    offset: MAX_UINT32,
    extraLength: extra.length
  };
  return [encodeRecord(CENTRAL_HEADER, zip64Header), name, extra];
}

function encodeEndRecords({ fileCount, directorySize, directoryOffset }) {
  const endRecord = encodeRecord(END_RECORD, {
    diskFileCount: Math.min(fileCount, MAX_UINT16),
    fileCount: Math.min(fileCount, MAX_UINT16),
    directorySize,
    directoryOffset: Math.min(directoryOffset, MAX_UINT32)
  });
  if (fileCount < MAX_UINT16 && directoryOffset < MAX_UINT32) return [endRecord];
  return [
    encodeRecord(ZIP64_END_RECORD, {
      ...ZIP64_VERSIONS,
      // Excludes the signature and this field.
      remainingSize: ZIP64_END_RECORD.byteCount - 12,
      diskFileCount: fileCount,
      fileCount,
      directorySize,
      directoryOffset
    }),
    encodeRecord(ZIP64_LOCATOR, { endRecordOffset: directoryOffset + directorySize, diskCount: 1 }),
    endRecord
  ];
}

/**
 * Writes a zip to `fileWriter`. JSZip holds a whole archive in memory and corrupts offsets past
 * 4 GB, so it packs one file at a time and the results are joined under one central directory.
 * `startOffset` is the number of bytes that the file already holds.
 */
export function createZipWriter(fileWriter, startOffset = 0) {
  const directoryChunks = [];
  let fileCount = 0;
  let offset = startOffset;

  /** `name` must be ASCII. `bytes` must not be a string, in which JSZip can split an emoji. */
  async function addFile(name, bytes) {
    const archive = await new JSZip()
      .file(name, bytes, { createFolders: false })
      .generateAsync({ type: "uint8array" });
    const { directoryOffset } = decodeRecord(
      END_RECORD,
      archive,
      archive.length - END_RECORD.byteCount
    );
    const header = decodeRecord(CENTRAL_HEADER, archive, directoryOffset);

    await fileWriter.appendBytes(archive.subarray(0, directoryOffset));
    directoryChunks.push(...encodeDirectoryEntry(header, encodeText(name), offset));
    fileCount += 1;
    offset += directoryOffset;
  }

  function finishArchive() {
    const directory = concatBytes(directoryChunks);
    const summary = { fileCount, directorySize: directory.length, directoryOffset: offset };
    return fileWriter.appendBytes(concatBytes([directory, ...encodeEndRecords(summary)]));
  }

  return { addFile, finishArchive };
}

/** Writes the zip that `addFiles(addFile)` fills to `path`. A failure leaves no file behind. */
export async function writeZipFile(files, path, addFiles) {
  const fileWriter = await files.openWriter(path);
  const { addFile, finishArchive } = createZipWriter(fileWriter);
  try {
    await addFiles(addFile).then(finishArchive).finally(fileWriter.closeFile);
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
}
