import { PRESET_PEN_PALS } from "../../constants/penPals";
import { createStore } from "../../features/store/store";
import { seedEntries } from "../../test/support/seedEntries";
import { shiftDateKey, toDateKey } from "../../utils/dates";
import sampleEntries from "./entries.json";
import { storeScenePhotos } from "./scenePhotos";

/** Writes three months of entries, ending yesterday, before the app is launched. */
export async function seedSampleDiary(services) {
  const store = createStore(services);
  const todayKey = toDateKey(services.clock.getNow());
  const fieldsList = await Promise.all(
    sampleEntries.map(async ({ daysAgo, scenes, ...fields }) => ({
      entryDate: shiftDateKey(todayKey, -daysAgo),
      ...fields,
      photos: await storeScenePhotos(services, scenes)
    }))
  );
  const fern = PRESET_PEN_PALS.find((penPal) => penPal.name === "Fern");
  await store.updateSettings({ activePenPalId: fern.id });
  await seedEntries({ ...services, store }, fieldsList);
}
