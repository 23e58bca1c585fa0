// A letter's `source` identifies the text that it answered, without holding that text.

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export function getEntryText({ title, body }) {
  return `${title}\n${body}`.trim();
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

export function digestText(text) {
  return { textLength: text.length, textHash: hashText(text) };
}

/** True when `text` begins with all of the text that `digest` was made from. */
export function matchesDigest(text, digest) {
  return hashText(text.slice(0, digest.textLength)) === digest.textHash;
}

/** True until the text that the letter answered is changed other than by adding to its end. */
export function isSourceIntact({ entry, letter: { source } }) {
  // A letter from format 1 has no source, so only an entry that was never edited can be trusted.
  return source ? matchesDigest(getEntryText(entry), source) : entry.revisionIds.length === 1;
}
