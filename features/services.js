// `letterWriter` and `syncStore` are optional: without them the app hides letters or sync.
const REQUIRED_SERVICE_NAMES = [
  "appState",
  "appWindow",
  "biometrics",
  "clock",
  "crypto",
  "documentPicker",
  "errorReporter",
  "files",
  "fontLoader",
  "haptics",
  "imageProcessor",
  "locale",
  "notifications",
  "photoPermissions",
  "photoPicker",
  "printer",
  "scheduler",
  "screenPrivacy",
  "secrets",
  "sharing",
  "storage",
  "systemSettings"
];

export function assertRequiredServices(services) {
  const missingNames = REQUIRED_SERVICE_NAMES.filter((name) => !services[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing services: serviceNames=${missingNames.join(", ")}`);
  }
}
