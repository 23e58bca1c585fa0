import { createCipheriv, createDecipheriv, createHash } from "node:crypto";

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
// The limit of expo-crypto's getRandomBytesAsync.
const MAX_RANDOM_BYTES = 1024;

function computeSha256(text) {
  return createHash("sha256").update(text).digest("hex");
}

/** The layout of expo-crypto's combined sealed data on every platform: nonce, ciphertext, tag. */
export function encryptWithNonce({ keyHex, plaintext, additionalData }, nonce) {
  const cipher = createCipheriv("aes-256-gcm", Buffer.from(keyHex, "hex"), nonce);
  cipher.setAAD(additionalData);
  const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  return new Uint8Array(Buffer.concat(parts));
}

export async function decryptBytes({ keyHex, sealedBytes, additionalData }) {
  if (sealedBytes.length < NONCE_BYTES + TAG_BYTES) return null;
  const nonce = sealedBytes.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv("aes-256-gcm", Buffer.from(keyHex, "hex"), nonce);
  decipher.setAAD(additionalData).setAuthTag(sealedBytes.subarray(-TAG_BYTES));
  const plaintext = decipher.update(sealedBytes.subarray(NONCE_BYTES, -TAG_BYTES));
  try {
    decipher.final();
  } catch {
    return null;
  }
  return new Uint8Array(plaintext);
}

/** Deterministic for a given `seed`, so a failing property test can be replayed. */
export function createSeededCrypto(seed) {
  let callCount = 0;
  function createSeedText() {
    callCount += 1;
    return `${seed}/${callCount}`;
  }

  async function getRandomBytes(byteCount) {
    if (byteCount > MAX_RANDOM_BYTES) throw new TypeError(`Out of range: byteCount=${byteCount}`);
    const hash = createHash("shake256", { outputLength: byteCount });
    return new Uint8Array(hash.update(createSeedText()).digest());
  }

  return {
    createUuid: () =>
      computeSha256(createSeedText()).replace(
        /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
        "$1-$2-4$3-8$4-$5"
      ),
    getRandomBytes,
    computeSha256: async (text) => computeSha256(text),
    encryptBytes: async (input) => encryptWithNonce(input, await getRandomBytes(NONCE_BYTES)),
    decryptBytes
  };
}
