import { createHash } from "node:crypto";

function computeSha256(text) {
  return createHash("sha256").update(text).digest("hex");
}

/** Deterministic for a given `seed`, so a failing property test can be replayed. */
export function createSeededCrypto(seed) {
  let callCount = 0;
  function createHex() {
    callCount += 1;
    return computeSha256(`${seed}/${callCount}`);
  }
  return {
    createUuid: () => createHex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5"),
    getRandomBytes: async (count) =>
      Uint8Array.from(Buffer.from(createHex(), "hex")).slice(0, count),
    computeSha256: async (text) => computeSha256(text)
  };
}
