import { listStoredDrafts } from "../../features/editor/draftStorage";
import { buildRecordSet } from "../../features/store/records";
import { seedEntries } from "../../test/support/seedEntries";
import { storeScenePhotos } from "../sample/scenePhotos";
import { setFlags } from "./flags";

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
    return { ...buildRecordSet(store.listRecords), settings: store.getSettings() };
  }

  async function skipTo(isoInstant) {
    setFlags({ clockOffsetMs: new Date(isoInstant).getTime() - Date.now() });
    await runtime.runDueTasks();
  }

  return {
    addEntries,
    records: getRecords,
    skipTo,
    getNow: async () => runtime.clock.getNow().toISOString(),
    setFlags: async (changes) => setFlags(changes),
    updateSettings: store.updateSettings,
    countDrafts: async () => listStoredDrafts(store).length,
    listFileNames: runtime.files.listFileNames,
    readFile: async (path) => [...(await runtime.files.readBytes(path))]
  };
}
