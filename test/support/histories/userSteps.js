import { deleteEntry, purgeEntries, restoreEntry } from "../../../features/diary/trash";
import { deletePenPal, savePenPal } from "../../../features/letters/penPals";
import { writeEntry } from "../testRuntime";
import { listEntryItems, readView } from "./diaryView";

// Each step changes the diary on `device` and resolves to the action for the oracles.

const MOODS = ["happy", "grateful", "loved", "neutral", "tired", "sad", "angry"];

const listLiveEntries = (view) => view.entries.filter((entry) => !entry.isTrashed);
const listTrashedEntries = (view) => view.entries.filter((entry) => entry.isTrashed);
const listEditableEntries = (view) => listLiveEntries(view).filter((entry) => entry.body !== "");
const listPenPals = (view) => view.penPals;

/** A step that runs `runAction` on one of the targets that `listTargets` finds in the view. */
function defineStep(listTargets, runAction) {
  return async (context) => {
    const targets = listTargets(readView(context.device));
    return targets.length > 0 ? runAction(context, targets[context.value % targets.length]) : null;
  };
}

async function saveEntry(device, fields, releasedItems) {
  const { id } = await writeEntry(device, fields);
  return { type: "edit", entryId: id, body: fields.body, mood: fields.mood, releasedItems };
}

function saveNamedPenPal({ device, createItem }, id) {
  return savePenPal(device.store, { id, name: createItem("pal"), character: "", tone: "warm" });
}

export const USER_STEPS = {
  createEntry: ({ device, value, createItem }) =>
    saveEntry(device, {
      body: createItem("text"),
      photoContents: value % 2 === 0 ? [createItem("photo")] : []
    }),
  editText: defineStep(listLiveEntries, ({ device, createItem }, { id, body }) =>
    saveEntry(device, { entryId: id, body: createItem("text") }, [body])
  ),
  changeMood: defineStep(listEditableEntries, ({ device, value }, entry) => {
    const moods = MOODS.filter((mood) => mood !== entry.mood);
    return saveEntry(device, { entryId: entry.id, mood: moods[value % moods.length] });
  }),
  addPhoto: defineStep(listLiveEntries, ({ device, createItem }, { id }) =>
    saveEntry(device, { entryId: id, photoContents: [createItem("photo")] })
  ),
  removePhotos: defineStep(listEditableEntries, ({ device, listPhotoItems }, { id }) =>
    saveEntry(device, { entryId: id, photos: [] }, listPhotoItems(device, id))
  ),
  deleteEntry: defineStep(listLiveEntries, async ({ device }, { id }) => {
    await deleteEntry(device.store, id);
    return { type: "delete", entryId: id };
  }),
  restoreEntry: defineStep(listTrashedEntries, async ({ device }, { id }) => {
    await restoreEntry(device, id);
    return { type: "restore", entryId: id };
  }),
  purgeEntry: defineStep(listTrashedEntries, async ({ device, listPhotoItems }, entry) => {
    const releasedItems = [...listEntryItems(entry), ...listPhotoItems(device, entry.id)];
    await purgeEntries(device.store, [entry.id]);
    const erasedTexts = [entry.body, ...entry.photos, entry.letter].filter(Boolean);
    return { type: "purge", entryId: entry.id, releasedItems, erasedTexts };
  }),
  async createPenPal(context) {
    await saveNamedPenPal(context, context.device.crypto.createUuid());
  },
  renamePenPal: defineStep(listPenPals, async (context, { id }) => {
    await saveNamedPenPal(context, id);
    return { penPalId: id };
  }),
  deletePenPal: defineStep(listPenPals, async ({ device }, { id }) => {
    await deletePenPal(device.store, id);
    return { penPalId: id, releasedItems: [id] };
  })
};
