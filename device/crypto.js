import * as Crypto from "expo-crypto";

export const crypto = {
  createUuid: () => Crypto.randomUUID(),
  getRandomBytes: (byteCount) => Crypto.getRandomBytesAsync(byteCount),
  computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text)
};
