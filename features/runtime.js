import { TEMP_DIRECTORY } from "../constants/paths";
import { ignoreError, runWithTimeout } from "../utils/async";
import { createEmitter } from "../utils/observable";
import { createBookPrinter } from "./book/bookPrinter";
import { purgeExpiredEntries } from "./diary/trash";
import { createEditorSession } from "./editor/editorSession";
import { recoverPickedPhotos } from "./editor/recoverPickedPhotos";
import { createCustomFont } from "./fonts/customFont";
import { createLetterDelivery } from "./letters/letterDelivery";
import { createMailbox } from "./letters/mailbox";
import { createAppLock } from "./lock/appLock";
import { clearSecretsOnFreshInstall } from "./lock/freshInstall";
import { createNotificationScheduler } from "./notifications/notificationScheduler";
import { createPhotoCleaner } from "./photos/photoCleaner";
import { createPhotoStorage } from "./photos/photoStorage";
import { assertRequiredServices } from "./services";
import { createStore } from "./store/store";
import { createSyncEngine } from "./sync/syncEngine";

// Sync may bring a letter or a restore from another device, but a slow cloud must delay nothing.
const SYNC_WAIT_TIMEOUT_MS = 3000;

/** The composition root: `services` from an entry point, plus the features built on them. */
export function createRuntime(services) {
  assertRequiredServices(services);
  const { appState, clock, crypto, errorReporter, files, fontLoader, imageProcessor } = services;
  const { letterWriter, locale, notifications, photoPicker, printer } = services;
  const { scheduler, secrets, storage, syncStore } = services;
  const { createHandler } = errorReporter;

  const store = createStore({ storage, clock, scheduler, errorReporter });
  const photoStorage = createPhotoStorage({ files, imageProcessor, crypto, errorReporter });
  const photoCleaner = createPhotoCleaner({ store, photoStorage, files, errorReporter });
  const customFont = createCustomFont({ store, files, fontLoader, crypto, errorReporter });
  const appLock = createAppLock({ store, clock, crypto, secrets, errorReporter });
  const letterDelivery = createLetterDelivery({
    store,
    clock,
    letterWriter,
    appState,
    locale,
    errorReporter
  });
  const notificationScheduler = createNotificationScheduler({
    store,
    clock,
    notifications,
    letterDelivery,
    errorReporter
  });
  const syncEngine = createSyncEngine({
    store,
    syncStore,
    clock,
    files,
    photoStorage,
    photoCleaner,
    errorReporter
  });
  const bookPrinter = createBookPrinter({
    files,
    fontLoader,
    imageProcessor,
    photoStorage,
    printer,
    errorReporter
  });
  const resumeEvents = createEmitter();

  function openEditorSession(target) {
    return createEditorSession(
      { store, clock, crypto, photoStorage, photoCleaner, letterDelivery, errorReporter },
      target
    );
  }

  /** Loads what the first screen needs. A failure is reported by `store.getLoadStatus()`. */
  async function prepareFirstScreen() {
    await files.deleteDirectory(TEMP_DIRECTORY).catch(createHandler("deleteTempFiles"));
    const hasLaunchIndex = await store.loadLaunchRecords();
    if (!hasLaunchIndex) await store.loadAllRecords();
    await customFont.loadStoredFont();
    await clearSecretsOnFreshInstall({ store, secrets }).catch(createHandler("clearSecrets"));
    await recoverPickedPhotos({
      store,
      files,
      photoPicker,
      createSession: openEditorSession
    }).catch(createHandler("recoverPickedPhotos"));
  }

  async function deliverLetters() {
    await letterDelivery.deliverDueLetters();
    await notificationScheduler.updateSchedule();
  }

  /** The work of each launch and resume. A task that fails is tried again on the next call. */
  async function runDueTasks() {
    resumeEvents.emitEvent();
    const syncRun = syncEngine.syncNow();
    const syncWait = runWithTimeout(syncRun, SYNC_WAIT_TIMEOUT_MS).catch(ignoreError);
    await Promise.all([
      syncRun,
      // A change of time zone must not wait for sync or a letter.
      notificationScheduler.updateSchedule(),
      syncWait.then(deliverLetters).catch(createHandler("deliverLetters")),
      syncWait.then(() => purgeExpiredEntries(store)).catch(createHandler("purgeExpiredEntries"))
    ]);
  }

  /** Loads the remaining records. A failed load rejects before any cleanup can start. */
  async function completeLaunch() {
    printer.deleteOutputFiles().catch(createHandler("deletePrintOutput"));
    await letterDelivery.refreshSupport();
    await store.loadAllRecords();
    await photoCleaner.deleteOrphanedFiles().catch(createHandler("deleteOrphanedFiles"));
    await runDueTasks();
  }

  return {
    ...services,
    store,
    photoStorage,
    photoCleaner,
    bookPrinter,
    customFont,
    letterDelivery,
    mailbox: createMailbox({ store }),
    syncEngine,
    appLock,
    openEditorSession,
    subscribeToResume: resumeEvents.subscribe,
    prepareFirstScreen,
    completeLaunch,
    runDueTasks
  };
}
