import { createHash } from "node:crypto";
import { createFakeBiometrics } from "../standins/fakeBiometrics";
import { createFakeClock } from "../standins/fakeClock";
import { createFakeFiles, createMemoryDisk } from "../standins/fakeFiles";
import { createFakeLetterWriter } from "../standins/fakeLetterWriter";
import { createFakeNotifications } from "../standins/fakeNotifications";
import { createFakePhotoPermissions } from "../standins/fakePhotoPermissions";
import { createFakeScreenPrivacy } from "../standins/fakeScreenPrivacy";
import { createFakeSecrets } from "../standins/fakeSecrets";
import { createFakeStorage } from "../standins/fakeStorage";
import { createFakeSystemSettings } from "../standins/fakeSystemSettings";

let deviceCount = 0;

function computeSha256(text) {
  return createHash("sha256").update(text).digest("hex");
}

/** Deterministic for a given `seed`, so a failing property test can be replayed. */
function createSeededCrypto(seed) {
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

/** Copies the source's bytes instead of resizing. A missing source counts as undecodable. */
function createFakeImageProcessor(disk, crypto) {
  return {
    async resizeImage(sourceUri) {
      const bytes = await disk.readUri(sourceUri);
      if (!bytes) throw new Error(`Cannot decode sourceUri=${sourceUri}`);
      const path = `cache/${crypto.createUuid()}`;
      await disk.writeFile(path, bytes);
      return { uri: await disk.resolveUri(path), width: 400, height: 300 };
    }
  };
}

async function doNothing() {}

/** The services of one simulated device. `flags`, `disk` and `prompts` are for the test. */
export function createFakeServices({ seed, ...overrides } = {}) {
  deviceCount += 1;
  const flags = {};
  const prompts = [];
  const disk = createMemoryDisk();
  const crypto = createSeededCrypto(seed ?? `device-${deviceCount}`);
  return {
    flags,
    disk,
    prompts,
    appWindow: {
      holdSplashScreen: doNothing,
      hideSplashScreen: doNothing,
      setBackgroundColor: doNothing
    },
    biometrics: createFakeBiometrics(flags),
    clock: createFakeClock(),
    crypto,
    documentPicker: { pickDocument: async () => null },
    files: createFakeFiles(disk),
    fontLoader: { loadBundledFonts: doNothing, loadFontFile: doNothing },
    haptics: { playSelection: doNothing, playImpact: doNothing },
    imageProcessor: createFakeImageProcessor(disk, crypto),
    letterWriter: createFakeLetterWriter(flags, (prompt) => prompts.push(prompt)),
    notifications: createFakeNotifications(flags),
    photoPermissions: createFakePhotoPermissions(flags),
    photoPicker: { takePendingResult: async () => [] },
    screenPrivacy: createFakeScreenPrivacy(),
    secrets: createFakeSecrets(flags),
    storage: createFakeStorage(),
    systemSettings: createFakeSystemSettings(),
    ...overrides
  };
}
