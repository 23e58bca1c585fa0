import * as Crypto from "expo-crypto";

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** AES-256-GCM with a random nonce. Resolves to the nonce, the ciphertext and the tag, joined. */
async function encryptBytes({ keyHex, plaintext, additionalData }) {
  const key = await Crypto.AESEncryptionKey.import(keyHex, "hex");
  // With a tagLength, Android draws the nonce itself instead of leaving it to the cipher provider.
  const options = { tagLength: TAG_BYTES, additionalData };
  const sealedData = await Crypto.aesEncryptAsync(plaintext, key, options);
  return sealedData.combined();
}

/** Resolves to the plaintext, or to null when `sealedBytes` fail authentication. */
async function decryptBytes({ keyHex, sealedBytes, additionalData }) {
  const plaintextLength = sealedBytes.length - NONCE_BYTES - TAG_BYTES;
  if (plaintextLength < 0) return null;
  const key = await Crypto.AESEncryptionKey.import(keyHex, "hex");
  const sealedData = Crypto.AESSealedData.fromCombined(sealedBytes);
  return Crypto.aesDecryptAsync(sealedData, key, { additionalData }).then(
    // Android returns its whole output buffer, which older Conscrypt sizes to include the tag.
    (output) => output.subarray(0, plaintextLength),
    // No platform has an error code that is specific to a tag mismatch.
    () => null
  );
}

export const crypto = {
  createUuid: () => Crypto.randomUUID(),
  // The synchronous getRandomBytes falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => Crypto.getRandomBytesAsync(byteCount),
  computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  encryptBytes,
  decryptBytes
};
