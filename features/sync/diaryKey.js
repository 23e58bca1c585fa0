import { createRandomCode, encodeBase32, normalizeCode } from "../../utils/base32";
import { SyncError } from "./syncStore";

// Each character holds 5 bits: 140 random bits and a 20-bit checksum.
const RANDOM_LENGTH = 28;
const CHECKSUM_LENGTH = 4;
export const DIARY_KEY_LENGTH = RANDOM_LENGTH + CHECKSUM_LENGTH;

const KEY_ID_LENGTH = 16;

/** The input is uniformly random, so one hash per purpose is enough; nothing needs stretching. */
function deriveHex(crypto, purpose, input) {
  return crypto.computeSha256(`dear-morrow/${purpose}/${input}`);
}

async function appendChecksum(crypto, randomPart) {
  const hexPairs = (await deriveHex(crypto, "checksum", randomPart)).match(/../g);
  const bytes = hexPairs.slice(0, CHECKSUM_LENGTH).map((pair) => parseInt(pair, 16));
  return randomPart + encodeBase32(bytes);
}

export async function createDiaryKey(crypto) {
  return appendChecksum(crypto, await createRandomCode(crypto, RANDOM_LENGTH));
}

/** Resolves to the canonical form of a typed key. Rejects with SyncError. */
export async function parseDiaryKey(crypto, text) {
  const diaryKey = normalizeCode(text);
  if (diaryKey.length !== DIARY_KEY_LENGTH) throw new SyncError("invalidKeyLength");
  const expectedKey = await appendChecksum(crypto, diaryKey.slice(0, RANDOM_LENGTH));
  if (diaryKey !== expectedKey) throw new SyncError("invalidKeyChecksum");
  return diaryKey;
}

/** `keyId` is public. `encryptionKeyHex` and `namingKeyHex` never leave memory. */
export async function deriveKeys(crypto, diaryKey) {
  return {
    keyId: (await deriveHex(crypto, "id", diaryKey)).slice(0, KEY_ID_LENGTH),
    encryptionKeyHex: await deriveHex(crypto, "encryption", diaryKey),
    namingKeyHex: await deriveHex(crypto, "naming", diaryKey)
  };
}
