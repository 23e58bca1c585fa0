import { createErrorReporter } from "../../features/errors/errorReporter";
import { encodeText } from "../../utils/bytes";
import { createFakeAppState } from "../standins/fakeAppState";
import { createFakeBiometrics } from "../standins/fakeBiometrics";
import { createFakeClock } from "../standins/fakeClock";
import { createFakeFiles, createMemoryDisk } from "../standins/fakeFiles";
import { createFakeImageProcessor } from "../standins/fakeImageProcessor";
import { createFakeLetterWriter } from "../standins/fakeLetterWriter";
import { createFakeNotifications } from "../standins/fakeNotifications";
import { createFakePhotoPermissions } from "../standins/fakePhotoPermissions";
import { createFakePrinter } from "../standins/fakePrinter";
import { createFakeScreenPrivacy } from "../standins/fakeScreenPrivacy";
import { createFakeSecrets } from "../standins/fakeSecrets";
import { createFakeStorage } from "../standins/fakeStorage";
import { createFakeSystemSettings } from "../standins/fakeSystemSettings";
import { createSeededCrypto } from "../standins/seededCrypto";

let deviceCount = 0;

async function doNothing() {}

/** The services of one simulated device. `flags`, `disk` and `prompts` are for the test. */
export function createFakeServices({ seed, ...overrides } = {}) {
  deviceCount += 1;
  const flags = {};
  const prompts = [];
  const disk = createMemoryDisk();
  const files = createFakeFiles(disk);
  const clock = overrides.clock ?? createFakeClock();
  const crypto = createSeededCrypto(seed ?? `device-${deviceCount}`);
  return {
    flags,
    disk,
    prompts,
    appState: createFakeAppState(),
    appWindow: {
      holdSplashScreen: doNothing,
      hideSplashScreen: doNothing,
      setBackgroundColor: doNothing
    },
    biometrics: createFakeBiometrics(flags),
    clock,
    crypto,
    documentPicker: { pickDocument: async () => null },
    errorReporter: createErrorReporter({ clock, files }),
    files,
    fontLoader: {
      loadBundledFonts: doNothing,
      loadFontFile: doNothing,
      async resolveBundledFontUri(fontFamily) {
        const path = `bundle/${fontFamily}.ttf`;
        await disk.writeFile(path, encodeText(fontFamily));
        return disk.resolveUri(path);
      }
    },
    haptics: { playSelection: doNothing, playImpact: doNothing },
    imageProcessor: createFakeImageProcessor(disk, crypto),
    letterWriter: createFakeLetterWriter(flags, (prompt) => prompts.push(prompt)),
    locale: { getLanguageCode: () => "en" },
    notifications: createFakeNotifications(flags),
    photoPermissions: createFakePhotoPermissions(flags),
    photoPicker: { takePendingResult: async () => [] },
    printer: createFakePrinter(files),
    scheduler: { waitForIdle: doNothing },
    screenPrivacy: createFakeScreenPrivacy(),
    secrets: createFakeSecrets(flags),
    sharing: { shareFile: doNothing, shareText: doNothing },
    storage: createFakeStorage(),
    systemSettings: createFakeSystemSettings(),
    ...overrides
  };
}
