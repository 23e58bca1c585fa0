// Codes that people copy by hand, in Crockford's base 32 alphabet.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** One character for the low 5 bits of each byte. */
export function encodeBase32(bytes) {
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join("");
}

export async function createRandomCode(crypto, length) {
  return encodeBase32(await crypto.getRandomBytes(length));
}

/** Accepts any case, any separators, and the letters that are mistaken for 0 and 1. */
export function normalizeCode(text) {
  return text
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
    .replace(/[^0-9A-Z]/g, "");
}

export function splitIntoGroups(code) {
  return code.match(/.{1,4}/g);
}
