import { SECRET_NAMES } from "../../../constants/secrets";
import { encodeText } from "../../../utils/bytes";
import { deriveKeys } from "../diaryKey";
import { SyncError } from "../syncStore";
import { buildCopyId, buildSealedName, FLAG_CONTENT, getBatchPath } from "./cloudLayout";

const FILE_ID_LENGTH = 24;
const DEVICE_ID_LENGTH = 8;

function createRandomHex(crypto, length) {
  return crypto.createUuid().replace(/-/g, "").slice(0, length);
}

/** Outlives a disconnect, so that a device still recognizes its own interrupted uploads. */
async function readOrCreateDeviceId({ crypto, secrets }) {
  const storedId = await secrets.readSecret(SECRET_NAMES.syncDeviceId);
  if (storedId) return storedId;
  const deviceId = createRandomHex(crypto, DEVICE_ID_LENGTH);
  await secrets.writeSecret(SECRET_NAMES.syncDeviceId, deviceId);
  return deviceId;
}

/** The files on `driver` that are sealed with `diaryKey`. All encryption happens here. */
export async function createSealedCopy({ crypto, driver, secrets }, { diaryKey, generation }) {
  const { keyId, encryptionKeyHex: keyHex, namingKeyHex } = await deriveKeys(crypto, diaryKey);
  const copyId = buildCopyId({ generation, keyId });

  // The path is authenticated, so a file opens only under the name that it was written with.
  function sealBytes(path, plaintext) {
    return crypto.encryptBytes({ keyHex, plaintext, additionalData: encodeText(path) });
  }

  async function writeFile(path, plaintext) {
    await driver.writeFile(path, await sealBytes(path, plaintext));
  }

  /** Resolves to null for a missing file. `plaintext` is null when authentication fails. */
  async function readFile(path) {
    const sealedBytes = await driver.readFile(path);
    if (!sealedBytes) return null;
    const additionalData = encodeText(path);
    const plaintext = await crypto.decryptBytes({ keyHex, sealedBytes, additionalData });
    return { plaintext, byteCount: sealedBytes.length };
  }

  /** A server's index can outlive a file, which is then listed although it cannot be read. */
  async function isListed(path) {
    const [directory, name] = path.split("/");
    return (await driver.listFiles(directory)).some((file) => file.name === name);
  }

  const getFlagPath = (kind, id) => getBatchPath(buildSealedName({ copyId, kind, id }));
  const writeFlag = (kind, id) => writeFile(getFlagPath(kind, id), FLAG_CONTENT);

  /**
   * Tells the other devices that a file failed authentication. The file itself stays, since the
   * fault may lie in this download. A refusal is tolerated, so a full server can still be read.
   */
  async function writeDamageReport(kind, id) {
    await writeFlag(kind, id).catch((error) => {
      if (!(error instanceof SyncError)) throw error;
    });
  }

  return {
    id: copyId,
    deviceId: await readOrCreateDeviceId({ crypto, secrets }),
    createFileId: () => createRandomHex(crypto, FILE_ID_LENGTH),
    /** The same on every device, and meaningless without the key. */
    deriveFileId: async (name) =>
      (await crypto.computeSha256(`${namingKeyHex}/${name}`)).slice(0, FILE_ID_LENGTH),
    sealBytes,
    writeFile,
    readFile,
    isListed,
    isAuthentic: async (path) => Boolean((await readFile(path))?.plaintext),
    getFlagPath,
    writeFlag,
    writeDamageReport
  };
}
