import { appState } from "../device/appState";
import { appWindow } from "../device/appWindow";
import { clock } from "../device/clock";
import { crypto } from "../device/crypto";
import { fontLoader } from "../device/fontLoader";
import { haptics } from "../device/haptics";
import { createImageProcessor } from "../device/imageProcessor";
import { locale } from "../device/locale";
import { photoPicker } from "../device/photoPicker";
import { scheduler } from "../device/scheduler";
import { storage } from "../device/storage";
import { createErrorReporter } from "../features/errors/errorReporter";
import { createBrowserDisk } from "../test/standins/browserDisk";
import { downloadSharing } from "../test/standins/downloadSharing";
import { createFakeBiometrics } from "../test/standins/fakeBiometrics";
import { createFakeFiles } from "../test/standins/fakeFiles";
import { createFakeLetterWriter } from "../test/standins/fakeLetterWriter";
import { createFakeNotifications } from "../test/standins/fakeNotifications";
import { createFakePhotoPermissions } from "../test/standins/fakePhotoPermissions";
import { createFakePrinter } from "../test/standins/fakePrinter";
import { createFakeScreenPrivacy } from "../test/standins/fakeScreenPrivacy";
import { createFakeSecrets } from "../test/standins/fakeSecrets";
import { createFakeSystemSettings } from "../test/standins/fakeSystemSettings";
import { createFaultyStorage } from "../test/standins/faultyStorage";
import { addStorageLimits } from "../test/standins/storageLimits";
import { browserDocumentPicker } from "./browserDocumentPicker";
import { createSyncServices } from "./syncServices";
import { clearFlags, flags } from "./tools/flags";
import { clearPrompts, recordPrompt } from "./tools/promptLog";

const disk = createBrowserDisk("dear-morrow-files");
const files = createFakeFiles(disk);
const offsetClock = { ...clock, getNow: () => new Date(Date.now() + (flags.clockOffsetMs ?? 0)) };
const secretValues = {
  get: (name) => localStorage.getItem(`secrets/${name}`),
  set: (name, value) => localStorage.setItem(`secrets/${name}`, value),
  delete: (name) => localStorage.removeItem(`secrets/${name}`)
};

/** The real service wherever it runs in a browser, and a stand-in for the rest. */
const deviceServices = {
  appState,
  appWindow,
  biometrics: createFakeBiometrics(flags),
  clock: offsetClock,
  crypto,
  documentPicker: browserDocumentPicker,
  errorReporter: createErrorReporter({ clock: offsetClock, files }),
  files,
  fontLoader,
  haptics,
  imageProcessor: createImageProcessor({ files }),
  letterWriter: createFakeLetterWriter(flags, recordPrompt),
  locale,
  notifications: createFakeNotifications(flags),
  photoPermissions: createFakePhotoPermissions(flags),
  photoPicker,
  printer: createFakePrinter(files),
  scheduler,
  screenPrivacy: createFakeScreenPrivacy(),
  secrets: createFakeSecrets(flags, secretValues),
  sharing: downloadSharing,
  storage: createFaultyStorage(addStorageLimits(storage), flags),
  systemSettings: createFakeSystemSettings()
};

export const services = { ...deviceServices, ...createSyncServices(deviceServices) };

/** Returns the browser to the state of a fresh install. */
export async function eraseDevice() {
  localStorage.clear();
  clearFlags();
  await Promise.all([storage.clear(), disk.eraseDisk(), clearPrompts()]);
}
