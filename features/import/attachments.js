import { getFileKind } from "./fileKinds";
import { getBaseName } from "./sourceFiles";

const OMITTED_KINDS = ["video", "audio", "document"];

function removeExtension(name) {
  return name.replace(/\.\w+$/, "");
}

function decodeReference(reference) {
  try {
    return decodeURIComponent(reference);
  } catch {
    // A literal percent sign, as in "100%.jpg".
    return reference;
  }
}

/** The path that `reference` names from within the file at `fromPath`. */
function resolvePath(fromPath, reference) {
  const segments = fromPath.split("/").slice(0, -1);
  for (const segment of reference.split(/[/\\]/)) {
    if (segment === "..") segments.pop();
    else if (segment !== ".") segments.push(segment);
  }
  return segments.join("/");
}

/** Finds the files that entries refer to, among `files` only: no path reaches the device's own. */
export function createAttachmentFinder(files, addOmission) {
  const filesByPath = new Map(files.map((file) => [file.path.toLowerCase(), file]));
  // A name that several files share maps to null, because it does not say which one is meant.
  const filesByName = new Map();
  for (const [path, file] of filesByPath) {
    for (const name of new Set([getBaseName(path), removeExtension(getBaseName(path))])) {
      filesByName.set(name, filesByName.has(name) ? null : file);
    }
  }
  const referencedFiles = new Set();

  /** `{ name, file }`, with a null `file` when the export lacks it. */
  function findAttachment(fromFile, reference) {
    const path = resolvePath(fromFile.path, decodeReference(reference)).normalize().toLowerCase();
    const name = getBaseName(path);
    const file = filesByPath.get(path) ?? filesByName.get(name) ?? null;
    referencedFiles.add(file);
    return { name, file };
  }

  /** The photos among `references`, each once. Video, audio and documents count as omissions. */
  function collectPhotos(fromFile, references) {
    const photos = [];
    for (const reference of new Set(references)) {
      const attachment = findAttachment(fromFile, reference);
      const kind = getFileKind(attachment.name);
      if (OMITTED_KINDS.includes(kind)) addOmission(kind);
      else photos.push(attachment);
    }
    return photos;
  }

  return { findAttachment, collectPhotos, isReferenced: (file) => referencedFiles.has(file) };
}
