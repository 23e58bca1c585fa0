import CRC32 from "crc-32";

export function concatBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The unsigned checksum, as a zip header holds it. */
export function computeCrc32(bytes) {
  return CRC32.buf(bytes) >>> 0;
}

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

/** Decodes UTF-8 and drops a byte-order mark. Throws on any other encoding. */
export function decodeText(bytes) {
  return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
}
