const EXTENSION_PATTERNS = {
  markdown: /\.(md|markdown)$/i,
  plainText: /\.(txt|text)$/i,
  json: /\.json$/i,
  html: /\.html?$/i,
  table: /\.[ct]sv$/i,
  zip: /\.zip$/i,
  photo: /\.(jpe?g|jfif|png|hei[cf]|webp|avif|gif|bmp|tiff?)$/i,
  video: /\.(mp4|m4v|mov|3gp|webm|mkv|avi)$/i,
  audio: /\.(mp3|m4a|aac|wav|ogg|opus|flac|caf|amr)$/i,
  document: /\.(pdf|docx?|rtf|svg)$/i
};
const KINDS = Object.keys(EXTENSION_PATTERNS);

/** A key of EXTENSION_PATTERNS, or null. */
export function getFileKind(path) {
  return KINDS.find((kind) => EXTENSION_PATTERNS[kind].test(path)) ?? null;
}

export function isAttachment(path) {
  return ["photo", "video", "audio", "document"].includes(getFileKind(path));
}

export function isInnerZip(file) {
  return file.isZipped && file.kind === "zip";
}
