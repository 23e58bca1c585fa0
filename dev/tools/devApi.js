import { listStoredDrafts } from "../../features/diary/draftStorage";
import { LATEST_READING_NAME } from "../../features/diary/retention";
import { listPenPals } from "../../features/letters/penPals";
import { buildRecordSet } from "../../features/store/records";
import { seedEntries } from "../../test/support/seedEntries";
import { storeScenePhotos } from "../sample/scenePhotos";
import { setFlags } from "./flags";
import { listPrompts } from "./promptLog";

/** `window.dev`; docs/development.md lists the calls. */
export function createDevApi(runtime) {
  const { store } = runtime;

  async function addEntries(entries) {
    const fieldsList = [];
    for (const { scenes = [], ...fields } of entries) {
      fieldsList.push({ ...fields, photos: await storeScenePhotos(runtime, scenes) });
    }
    await seedEntries(runtime, fieldsList);
  }

  async function getRecords() {
    await store.loadAllRecords();
    return {
      ...buildRecordSet(store.listRecords),
      penPals: listPenPals(store.listRecords("penPals")),
      settings: store.getSettings()
    };
  }

  async function skipTo(isoInstant) {
    setFlags({ clockOffsetMs: new Date(isoInstant).getTime() - Date.now() });
    // Setting the time of an empty diary is set-up, and must not look like a wrong clock.
    if (store.listRecords("entries").length === 0) {
      await store.writeLocalValue(LATEST_READING_NAME, null);
    }
    await runtime.runDueTasks();
  }

  async function applyFlags(changes) {
    setFlags(changes);
    await Promise.all([runtime.letterDelivery.refreshSupport(), runtime.syncEngine.syncNow()]);
  }

  return {
    addEntries,
    records: getRecords,
    skipTo,
    prompts: listPrompts,
    listNotifications: async () => runtime.notifications.getSchedule(),
    openNotification: async (entryId) => runtime.notifications.openNotification(entryId),
    getNow: async () => runtime.clock.getNow().toISOString(),
    setFlags: applyFlags,
    waitForLoad: store.loadAllRecords,
    syncNow: runtime.syncEngine.syncNow,
    updateSettings: store.updateSettings,
    countDrafts: async () => listStoredDrafts(store).length,
    listFileNames: runtime.files.listFileNames,
    readFile: async (path) => [...(await runtime.files.readBytes(path))]
  };
}
