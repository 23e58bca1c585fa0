import { launch } from "./launch";
import { appleLetterWriter } from "./adapters/appleLetterWriter";
import { createWebDavSyncStore } from "./adapters/webdav/webdavSyncStore";
import { appState } from "./device/appState";
import { appWindow } from "./device/appWindow";
import { defineBackgroundTask, registerBackgroundTask } from "./device/backgroundTask";
import { biometrics } from "./device/biometrics";
import { clock } from "./device/clock";
import { crypto } from "./device/crypto";
import { documentPicker } from "./device/documentPicker";
import { files } from "./device/files";
import { fontLoader } from "./device/fontLoader";
import { haptics } from "./device/haptics";
import { createImageProcessor } from "./device/imageProcessor";
import { locale } from "./device/locale";
import { notifications } from "./device/notifications";
import { photoPermissions } from "./device/photoPermissions";
import { photoPicker } from "./device/photoPicker";
import { printer } from "./device/printer";
import { scheduler } from "./device/scheduler";
import { screenPrivacy } from "./device/screenPrivacy";
import { secrets } from "./device/secrets";
import { sharing } from "./device/sharing";
import { storage } from "./device/storage";
import { systemSettings } from "./device/systemSettings";
import { createErrorReporter } from "./features/errors/errorReporter";

const errorReporter = createErrorReporter({ clock, files });

const { letterDelivery } = launch({
  appState,
  appWindow,
  biometrics,
  clock,
  crypto,
  documentPicker,
  errorReporter,
  files,
  fontLoader,
  haptics,
  imageProcessor: createImageProcessor({ files }),
  letterWriter: appleLetterWriter,
  locale,
  notifications,
  photoPermissions,
  photoPicker,
  printer,
  scheduler,
  screenPrivacy,
  secrets,
  sharing,
  storage,
  syncStore: createWebDavSyncStore({ clock, crypto, files, secrets }),
  systemSettings
});

defineBackgroundTask(
  letterDelivery.deliverDueLetters,
  errorReporter.createHandler("runBackgroundTask")
);
// A device that cannot write letters is never woken for them.
letterDelivery.subscribe(({ isSupported }) => {
  if (isSupported) registerBackgroundTask().catch(errorReporter.createHandler("registerTask"));
});
