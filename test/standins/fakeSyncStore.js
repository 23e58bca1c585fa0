import { SECRET_NAMES } from "../../constants/secrets";
import { DIARY_KEY, SYNC_LOGIN } from "../../dev/testLogins.cjs";
import { createSealedStore } from "../../features/sync/sealed/sealedStore";
import { SyncError } from "../../features/sync/syncStore";
import { waitForDelay } from "../../utils/async";

const DELAY_MS = 4000;
const ACCOUNT = { url: "https://cloud.example.com/My%20Diary/", userName: SYNC_LOGIN.userName };
const PRESET_KEY_STATE = { diaryKey: DIARY_KEY, generation: 1, isCreatedHere: true };

/**
 * A driver in the directory `prefix` of `files`. Each request reads `flags.cloudDelays`,
 * `flags.cloudFails` and `flags.cloudRefuses`, counts down `flags.requestsUntilOutage`, and awaits
 * `flags.onCloudRequest({ method, path, bytes })`, which may throw. An upload is limited to
 * `flags.cloudMaxUploadBytes`. A path in `flags.cloudLostPaths` is listed but cannot be read.
 */
function createFolderDriver(files, flags, prefix) {
  /** Resolves to false for the request during which the connection breaks. */
  async function startRequest(request) {
    if (flags.cloudDelays) await waitForDelay(DELAY_MS);
    await flags.onCloudRequest?.(request);
    if (!flags.usesFakeCloud) throw new SyncError("disconnected");
    if (flags.cloudFails || flags.requestsUntilOutage < 0) throw new SyncError("unreachable");
    if (flags.cloudRefuses) throw new SyncError("unauthorized");
    if (flags.requestsUntilOutage === undefined) return true;
    flags.requestsUntilOutage -= 1;
    return flags.requestsUntilOutage >= 0;
  }

  function defineRequest(method, operation) {
    return async (path) => {
      if (!(await startRequest({ method, path }))) throw new SyncError("unreachable");
      return operation(prefix + path);
    };
  }

  // Another device can delete a file at any moment, so a check beforehand would not do.
  const readIfPresent = (path) => files.readBytes(path).catch(() => null);

  async function listFiles(directory) {
    const names = (await files.listFileNames(directory)).sort();
    const contents = await Promise.all(names.map((name) => readIfPresent(`${directory}/${name}`)));
    return contents.flatMap((bytes, index) =>
      bytes ? [{ name: names[index], byteCount: bytes.length }] : []
    );
  }

  /** Like rclone and other servers, keeps the part of an upload that arrived. */
  async function writeFile(path, bytes) {
    const isWhole = await startRequest({ method: "PUT", path, bytes });
    if (bytes.length > flags.cloudMaxUploadBytes) throw new SyncError("tooLarge");
    await files.writeBytes(prefix + path, isWhole ? bytes : bytes.slice(0, bytes.length / 2));
    flags.cloudLostPaths?.delete(prefix + path);
    if (!isWhole) throw new SyncError("unreachable");
  }

  return {
    listFiles: defineRequest("PROPFIND", listFiles),
    readFile: defineRequest("GET", (path) =>
      flags.cloudLostPaths?.has(path) ? null : readIfPresent(path)
    ),
    writeFile,
    deleteFile: defineRequest("DELETE", files.deleteFile),
    deleteDirectory: defineRequest("DELETE", files.deleteDirectory),
    readAccount: async () => (flags.usesFakeCloud ? ACCOUNT : null),
    connectAccount: async () => Object.assign(flags, { usesFakeCloud: true }),
    changePassword: async () => Object.assign(flags, { cloudRefuses: false }),
    disconnectAccount: async () => Object.assign(flags, { usesFakeCloud: false })
  };
}

/** Keeps the stand-in's key apart from the real store's, and supplies one unless asked not to. */
function scopeSecrets(secrets, flags) {
  const getScopedName = (name) => `standIn.${name}`;
  async function readSecret(name) {
    const hasPresetKey = name === SECRET_NAMES.diaryKey && !flags.cloudAsksForKey;
    return (
      (await secrets.readSecret(getScopedName(name))) ?? (hasPresetKey ? PRESET_KEY_STATE : null)
    );
  }
  return {
    readSecret,
    writeSecret: (name, value) => secrets.writeSecret(getScopedName(name), value),
    deleteSecret: (name) => secrets.deleteSecret(getScopedName(name))
  };
}

/**
 * The sealed store on the directory `prefix` of `cloudFiles`. It is configured while
 * `flags.usesFakeCloud` is set, and skips the key step unless `flags.cloudAsksForKey` is set.
 */
export function createFakeSyncStore(
  { clock, crypto, files, secrets },
  flags,
  { cloudFiles = files, prefix = "sync/" } = {}
) {
  const driver = createFolderDriver(cloudFiles, flags, prefix);
  return createSealedStore({ clock, crypto, driver, files, secrets: scopeSecrets(secrets, flags) });
}
