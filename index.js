import { launch } from "./launch";
import { appWindow } from "./device/appWindow";
import { clock } from "./device/clock";
import { crypto } from "./device/crypto";
import { documentPicker } from "./device/documentPicker";
import { files } from "./device/files";
import { fontLoader } from "./device/fontLoader";
import { haptics } from "./device/haptics";
import { imageProcessor } from "./device/imageProcessor";
import { photoPermissions } from "./device/photoPermissions";
import { photoPicker } from "./device/photoPicker";
import { storage } from "./device/storage";
import { systemSettings } from "./device/systemSettings";

launch({
  appWindow,
  clock,
  crypto,
  documentPicker,
  files,
  fontLoader,
  haptics,
  imageProcessor,
  photoPermissions,
  photoPicker,
  storage,
  systemSettings
});
