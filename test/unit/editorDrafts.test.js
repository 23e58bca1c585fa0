import { listOfferedDrafts } from "../../features/diary/draftStorage";
import { deleteEntry, purgeEntries, restoreEntry } from "../../features/diary/trash";
import { createEditorSession } from "../../features/editor/editorSession";
import { canOpenDraft } from "../../features/editor/openDraft";
import { recoverPickedPhotos } from "../../features/editor/recoverPickedPhotos";
import { createRuntime } from "../../features/runtime";
import { migrateLocalValue } from "../../features/store/migrations";
import V1_STORAGE from "../fixtures/v1/storage.json";
import { createFakeServices } from "../support/fakeServices";
import { seedEntries } from "../support/seedEntries";
import {
  addPhotos,
  createCachedFile,
  launchRuntime,
  listPhotoContents,
  skipToNextMorning,
  waitForFileCleanup,
  writeEntry
} from "../support/testRuntime";

const TODAY = "2027-01-07";

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
});

async function storeDraftOf(target, fields) {
  const session = createEditorSession(runtime, target);
  session.updateFields(fields);
  await session.storeDraft();
  return session;
}

function listOfferedBodies() {
  return listOfferedDrafts(runtime.store).map((draft) => draft.fields.body);
}

describe("a new page", () => {
  test("gets the day that was asked for, whatever draft is stored", async () => {
    await storeDraftOf({}, { body: "about the 7th" });

    const session = createEditorSession(runtime, { entryDate: "2027-01-03" });

    expect(session.getFields()).toMatchObject({ entryDate: "2027-01-03", body: "" });
  });

  test("is not dated by last week's draft of a mood", async () => {
    await storeDraftOf({}, { mood: "calm" });
    runtime.clock.setNow("2027-01-14T20:00:00Z");

    expect((await writeEntry(runtime, { body: "text" })).entryDate).toBe("2027-01-14");
  });

  test("that is postponed stays beside the next page of its day", async () => {
    await (await storeDraftOf({}, { body: "first" })).postponeDraft();

    await storeDraftOf({}, { body: "second" });

    expect(listOfferedBodies()).toEqual(["first", "second"]);
  });

  test("that is postponed during an import keeps all of its photos", async () => {
    const session = createEditorSession(runtime);
    session.importPhotos([
      await createCachedFile(runtime, "a"),
      await createCachedFile(runtime, "b")
    ]);

    await session.postponeDraft();

    expect(listOfferedDrafts(runtime.store)[0].fields.photos).toHaveLength(2);
  });

  test("stays open when postponing cannot store it", async () => {
    const session = await storeDraftOf({}, { body: "text" });
    jest.spyOn(runtime.storage, "setMany").mockRejectedValue(new Error("ENOSPC"));

    expect(await session.postponeDraft()).toBe(false);
    expect(session.getState().phase).toBe("editing");
  });
});

describe("the interrupted edit of a deleted page", () => {
  let entryId;

  beforeEach(async () => {
    entryId = (await writeEntry(runtime, { body: "saved", photoContents: ["a"] })).id;
    await addPhotos(runtime, await storeDraftOf({ entryId }, { body: "saved, and more" }), ["b"]);
    await deleteEntry(runtime.store, entryId);
  });

  test("is not offered", () => {
    expect(listOfferedBodies()).toEqual([]);
  });

  test("cannot be opened", () => {
    expect(canOpenDraft(runtime.store, { entryId }, TODAY)).toBe(false);
  });

  test("is offered again when the page is restored", async () => {
    await restoreEntry(runtime, entryId);

    expect(listOfferedBodies()).toEqual(["saved, and more"]);
  });

  test("can be saved whole after the page has expired", async () => {
    for (let day = 0; day < 32; day += 1) await skipToNextMorning(runtime);
    await waitForFileCleanup(runtime);
    expect(runtime.store.getRecord("entries", entryId).purged).toBe(true);

    const entry = await createEditorSession(runtime, { entryId }).saveEntry();

    expect(entry.body).toBe("saved, and more");
    expect(listPhotoContents(runtime, entry.id)).toEqual(["a", "b"]);
  });
});

test("an open Editor keeps the photos of a page that is erased meanwhile", async () => {
  const { id } = await writeEntry(runtime, { photoContents: ["a"] });
  const session = createEditorSession(runtime, { entryId: id });
  await deleteEntry(runtime.store, id);
  await purgeEntries(runtime.store, [id]);
  await waitForFileCleanup(runtime);

  await session.saveEntry();

  expect(listPhotoContents(runtime, id)).toEqual(["a"]);
});

describe("continuing today's page", () => {
  const continueToday = (target) =>
    createEditorSession(runtime, { continuesToday: true, ...target });

  test("starts a paragraph at the end of the latest page", async () => {
    await writeEntry(runtime, { body: "morning" });
    runtime.clock.setNow(`${TODAY}T22:00:00Z`);
    await writeEntry(runtime, { body: "evening\n" });

    expect(continueToday().getFields().body).toBe("evening\n\n");
  });

  test("starts a new page when today has none", async () => {
    await writeEntry(runtime, { entryDate: "2027-01-06", body: "yesterday" });

    expect(continueToday().getFields()).toMatchObject({ entryDate: TODAY, body: "" });
  });

  test("without typing stores no draft", async () => {
    const { id } = await writeEntry(runtime, { body: "text" });

    await continueToday({ answeredLetterId: id }).storeDraft();

    expect(listOfferedBodies()).toEqual([]);
  });

  test("without typing saves the text as it was", async () => {
    await writeEntry(runtime, { body: "text" });

    expect((await continueToday().saveEntry()).body).toBe("text");
  });

  test("keeps a page of the maximum length valid", async () => {
    await writeEntry(runtime, { body: "x".repeat(20000) });

    expect(continueToday().getFields().body).toHaveLength(20000);
  });

  test("leaves its letter as it was", async () => {
    await writeEntry(runtime, { body: "text" });
    const [letter] = runtime.store.listRecords("letters");
    const session = continueToday();
    session.updateText("body", "text\n\nmore");

    await session.saveEntry();

    expect(runtime.store.listRecords("letters")).toEqual([letter]);
  });

  test("has all of its photos before the full load", async () => {
    await writeEntry(runtime, { photoContents: ["a", "b", "c"] });
    runtime = createRuntime(runtime);
    await runtime.prepareFirstScreen();

    expect(canOpenDraft(runtime.store, { continuesToday: true }, TODAY)).toBe(true);
    expect(continueToday().getFields().photos).toHaveLength(3);
  });
});

describe("after the system ends the app behind the camera", () => {
  async function relaunchWithResult(contents) {
    const sourceUris = await Promise.all(contents.map((text) => createCachedFile(runtime, text)));
    await recoverPickedPhotos({
      store: runtime.store,
      files: runtime.files,
      photoPicker: { takePendingResult: async () => sourceUris },
      createSession: (target) => createEditorSession(runtime, target)
    });
  }

  test("the photo joins the page that opened the camera, and no other", async () => {
    const { id } = await writeEntry(runtime, { entryDate: "2027-01-03", body: "target" });
    await storeDraftOf({}, { body: "other" });
    await createEditorSession(runtime, { entryId: id }).setAwaitingPicker(true);

    await relaunchWithResult(["a"]);

    const drafts = listOfferedDrafts(runtime.store);
    expect(drafts.map(({ fields }) => [fields.body, fields.photos.length])).toEqual([
      ["other", 0],
      ["target", 1]
    ]);
  });

  test("the photo joins an old page that the launch rows do not hold", async () => {
    const { id } = await writeEntry(runtime, { entryDate: "2020-01-01", body: "old" });
    await seedEntries(runtime, Array(30).fill({ entryDate: "2026-01-01", body: "newer" }));
    await createEditorSession(runtime, { entryId: id }).setAwaitingPicker(true);
    runtime = createRuntime(runtime);
    await runtime.store.loadLaunchRecords();

    await relaunchWithResult(["a"]);

    await runtime.store.loadAllRecords();
    expect(listOfferedDrafts(runtime.store)[0].fields.photos).toHaveLength(1);
  });

  test("the camera's cached file is used when the result was lost", async () => {
    await createEditorSession(runtime).setAwaitingPicker(true);
    await runtime.disk.writeFile("cache/ImagePicker/original.jpg", new Uint8Array(1));

    await relaunchWithResult([]);

    expect(listOfferedDrafts(runtime.store)[0].fields.photos).toHaveLength(1);
  });

  test("the cached originals are deleted, also when no page was waiting", async () => {
    await runtime.disk.writeFile("cache/ImagePicker/original.jpg", new Uint8Array(1));
    await runtime.disk.writeFile("cache/ImageManipulator/resized.jpg", new Uint8Array(1));

    await relaunchWithResult([]);

    expect([...runtime.disk.contents.keys()]).toEqual([]);
  });

  test("a page without changes or a photo leaves no draft", async () => {
    await createEditorSession(runtime).setAwaitingPicker(true);

    await relaunchWithResult([]);

    expect(listOfferedBodies()).toEqual([]);
  });
});

describe("a version 1 draft", () => {
  test("gains the fields of the current format", () => {
    const { value } = JSON.parse(V1_STORAGE["local/draft/new"]);

    const migrated = migrateLocalValue("draft/new", value, 1);

    expect(migrated.fields).toEqual({ ...value.fields, answeredLetterId: null });
  });

  test("is saved on its own day and then no longer offered", async () => {
    const services = createFakeServices();
    await services.storage.setMany(V1_STORAGE);
    runtime = await launchRuntime(services);
    const [{ entryId }] = listOfferedDrafts(runtime.store);

    const entry = await createEditorSession(runtime, { entryId }).saveEntry();

    expect(entry).toMatchObject({ entryDate: "2027-01-05", body: "An unfinished page" });
    expect(listOfferedBodies()).toEqual([]);
  });
});
