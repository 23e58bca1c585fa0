import { TEMP_DIRECTORY } from "../constants/paths";
import { ignoreError } from "../utils/async";
import { createEmitter } from "../utils/observable";
import { purgeExpiredEntries } from "./diary/trash";
import { createCustomFont } from "./fonts/customFont";
import { createLetterDelivery } from "./letters/letterDelivery";
import { createLetterNotifier } from "./letters/letterNotifications";
import { createAppLock } from "./lock/appLock";
import { clearSecretsOnFreshInstall } from "./lock/freshInstall";
import { createPhotoCleaner } from "./photos/photoCleaner";
import { createPhotoStorage } from "./photos/photoStorage";
import { createStore } from "./store/store";

/** The composition root: `services` from an entry point, plus the features built on them. */
export function createRuntime(services) {
  const store = createStore(services);
  const photoStorage = createPhotoStorage(services);
  const photoCleaner = createPhotoCleaner({ store, photoStorage });
  const customFont = createCustomFont({ ...services, store });
  const letterDelivery = createLetterDelivery({ ...services, store });
  const letterNotifier = createLetterNotifier({ ...services, store, letterDelivery });
  const resumeEvents = createEmitter();

  /** Loads what the first screen needs. A failure is reported by `store.getLoadStatus()`. */
  async function prepareFirstScreen() {
    await services.files.deleteDirectory(TEMP_DIRECTORY).catch(ignoreError);
    const hasLaunchIndex = await store.loadLaunchRecords();
    if (!hasLaunchIndex) await store.loadAllRecords();
    await customFont.loadStoredFont();
    await clearSecretsOnFreshInstall({ ...services, store }).catch(ignoreError);
  }

  /** Runs the work that depends on the clock. Each task retries on the next call if it fails. */
  async function runDueTasks() {
    resumeEvents.emitEvent();
    await purgeExpiredEntries(store).catch(ignoreError);
    await letterDelivery.deliverDueLetters().catch(ignoreError);
    await letterNotifier.updateSchedule();
  }

  /** Loads the remaining records. A failed load rejects before any cleanup can start. */
  async function completeLaunch() {
    await letterDelivery.refreshSupport();
    await store.loadAllRecords();
    await photoCleaner.deleteOrphanedFiles().catch(ignoreError);
    await runDueTasks();
  }

  return {
    ...services,
    store,
    photoStorage,
    photoCleaner,
    customFont,
    letterDelivery,
    appLock: createAppLock({ ...services, store }),
    subscribeToResume: resumeEvents.subscribe,
    prepareFirstScreen,
    completeLaunch,
    runDueTasks
  };
}
