import { launch } from "./launch";
import { appleLetterWriter } from "./adapters/appleLetterWriter";
import WebDavSetup from "./adapters/webdav/WebDavSetup";
import { createWebDavSyncStore } from "./adapters/webdav/webdavSyncStore";
import { appWindow } from "./device/appWindow";
import { defineBackgroundTask, registerBackgroundTask } from "./device/backgroundTask";
import { biometrics } from "./device/biometrics";
import { clock } from "./device/clock";
import { crypto } from "./device/crypto";
import { documentPicker } from "./device/documentPicker";
import { files } from "./device/files";
import { fontLoader } from "./device/fontLoader";
import { haptics } from "./device/haptics";
import { imageProcessor } from "./device/imageProcessor";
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

const { letterDelivery } = launch({
  appWindow,
  biometrics,
  clock,
  crypto,
  documentPicker,
  errorReporter: createErrorReporter({ clock, files }),
  files,
  fontLoader,
  haptics,
  imageProcessor,
  letterWriter: appleLetterWriter,
  notifications,
  photoPermissions,
  photoPicker,
  printer,
  scheduler,
  screenPrivacy,
  secrets,
  sharing,
  storage,
  SyncSetup: WebDavSetup,
  syncStore: createWebDavSyncStore({ clock, crypto, secrets }),
  systemSettings
});

defineBackgroundTask(letterDelivery.deliverDueLetters);
// A device that cannot write letters is never woken for them.
letterDelivery.subscribe(({ isSupported }) => isSupported && registerBackgroundTask());
