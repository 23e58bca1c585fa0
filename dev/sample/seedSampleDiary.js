import { PRESET_PEN_PALS } from "../../constants/penPals";
import { createStore } from "../../features/store/store";
import { seedEntries } from "../../test/support/seedEntries";
import { shiftDateKey } from "../../utils/dates";
import { getTodayKey, toTimestamp } from "../../utils/localTime";
import sampleEntries from "./entries.json";
import { storeScenePhotos } from "./scenePhotos";

const WRITING_TIMES = ["21:40", "22:05", "20:52", "23:11", "21:18"];

/** Writes three months of entries, ending yesterday, before the app is launched. */
export async function seedSampleDiary(services) {
  const store = createStore(services);
  const { clock } = services;
  const fieldsList = await Promise.all(
    sampleEntries.map(async ({ daysAgo, scenes, ...fields }, index) => {
      const entryDate = shiftDateKey(getTodayKey(clock), -daysAgo);
      const createdAt = toTimestamp(
        entryDate,
        WRITING_TIMES[index % WRITING_TIMES.length],
        clock.getTimeZone()
      );
      return { entryDate, createdAt, ...fields, photos: await storeScenePhotos(services, scenes) };
    })
  );
  const fern = PRESET_PEN_PALS.find((penPal) => penPal.name === "Fern");
  await store.updateSettings({
    activePenPalId: fern.id,
    lastBackupAt: clock.getNow().toISOString()
  });
  await seedEntries({ ...services, store }, fieldsList);
}
