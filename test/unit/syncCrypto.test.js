import { crypto as deviceCrypto } from "../../device/crypto";
import { createSeededCrypto } from "../standins/seededCrypto";

// expo-crypto as its Android source behaves on older Conscrypt: short sealed data throws, and
// decryption returns a buffer that is 16 zero bytes too long.
jest.mock("expo-crypto", () => {
  const { randomBytes } = require("node:crypto");
  const { decryptBytes, encryptWithNonce } = require("../standins/seededCrypto");
  return {
    AESEncryptionKey: { import: async (keyHex) => ({ keyHex }) },
    AESSealedData: {
      fromCombined(sealedBytes) {
        if (sealedBytes.length < 28) throw new Error("Invalid SealedData config");
        return { sealedBytes };
      }
    },
    async aesEncryptAsync(plaintext, { keyHex }, { additionalData }) {
      const bytes = encryptWithNonce({ keyHex, plaintext, additionalData }, randomBytes(12));
      return { combined: async () => bytes };
    },
    async aesDecryptAsync({ sealedBytes }, { keyHex }, { additionalData }) {
      const plaintext = await decryptBytes({ keyHex, sealedBytes, additionalData });
      if (!plaintext) throw new Error("AES decryption failed");
      return Uint8Array.from([...plaintext, ...new Uint8Array(16)]);
    }
  };
});

const decodeHex = (hex) => Uint8Array.from(Buffer.from(hex, "hex"));

// Test case 16 of the GCM specification.
const KEY_HEX = "feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308";
const ADDITIONAL_DATA = decodeHex("feedfacedeadbeeffeedfacedeadbeefabaddad2");
const PLAINTEXT = decodeHex(
  "d9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a72" +
    "1c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39"
);
const SEALED_BYTES = decodeHex(
  "cafebabefacedbaddecaf888" +
    "522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa" +
    "8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662" +
    "76fc6ece0f4e1768cddf8853bb2d551b"
);

describe.each([
  ["the device's", deviceCrypto],
  ["the stand-in's", createSeededCrypto("aes")]
])("%s AES-GCM", (_name, crypto) => {
  const input = { keyHex: KEY_HEX, additionalData: ADDITIONAL_DATA };
  const encryptPlaintext = () => crypto.encryptBytes({ ...input, plaintext: PLAINTEXT });

  test("decrypts a published vector to exactly its plaintext", async () => {
    expect(await crypto.decryptBytes({ ...input, sealedBytes: SEALED_BYTES })).toEqual(PLAINTEXT);
  });

  test("decrypts what it encrypted", async () => {
    const sealedBytes = await encryptPlaintext();

    expect(await crypto.decryptBytes({ ...input, sealedBytes })).toEqual(PLAINTEXT);
  });

  test("uses a fresh nonce each time", async () => {
    const [first, second] = [await encryptPlaintext(), await encryptPlaintext()];

    expect(first.slice(0, 12)).not.toEqual(second.slice(0, 12));
  });

  test.each([
    ["other additional data", { additionalData: decodeHex("00") }],
    ["another key", { keyHex: "00".repeat(32) }],
    ["a missing last byte", { sealedBytes: SEALED_BYTES.slice(0, -1) }],
    ["fewer bytes than a nonce and a tag", { sealedBytes: SEALED_BYTES.slice(0, 5) }]
  ])("refuses %s", async (_fault, change) => {
    expect(
      await crypto.decryptBytes({ ...input, sealedBytes: SEALED_BYTES, ...change })
    ).toBeNull();
  });
});
