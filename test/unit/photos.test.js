import { appendPhoto, movePhoto, removePhoto } from "../../features/editor/draftPhotos";
import { createEditorSession } from "../../features/editor/editorSession";
import { listPhotoRows } from "../../features/photos/photoLayout";
import {
  addPhotos,
  createCachedFile,
  launchRuntime,
  listPhotoContents,
  waitForFileCleanup,
  writeEntry
} from "../support/testRuntime";

describe("draft photos", () => {
  const photos = [{ id: "a" }, { id: "b" }, { id: "c" }];

  test("the first photo becomes the cover", () => {
    expect(appendPhoto({ photos: [], coverPhotoId: null }, { id: "a" }).coverPhotoId).toBe("a");
  });

  test.each([
    { coverPhotoId: "b", removedId: "b", expectedId: "c" },
    { coverPhotoId: "c", removedId: "c", expectedId: "a" },
    { coverPhotoId: "b", removedId: "a", expectedId: "b" }
  ])("removing $removedId with cover $coverPhotoId gives cover $expectedId", (testCase) => {
    const { coverPhotoId, removedId, expectedId } = testCase;

    expect(removePhoto({ photos, coverPhotoId }, removedId).coverPhotoId).toBe(expectedId);
  });

  test("movePhoto reorders the photos", () => {
    expect(movePhoto({ photos }, 0, 2).photos.map((photo) => photo.id)).toEqual(["b", "c", "a"]);
  });

  test("consecutive small photos share a row in pairs", () => {
    const sizes = ["small", "small", "small", "large", "small"];
    const sizedPhotos = sizes.map((size) => ({ size, position: "above" }));

    expect(listPhotoRows(sizedPhotos, "above").map((row) => row.length)).toEqual([2, 1, 1, 1]);
  });
});

describe("photo files", () => {
  let runtime;
  let session;

  beforeEach(async () => {
    runtime = await launchRuntime();
    session = createEditorSession(runtime);
  });

  async function listPaths() {
    await waitForFileCleanup(runtime);
    return [...runtime.disk.contents.keys()];
  }

  test("an import leaves a photo, a thumbnail and no cached source", async () => {
    const { coverPhotoId } = await writeEntry(runtime, { photoContents: ["a"] });

    expect(await listPaths()).toEqual([
      `photos/${coverPhotoId}.jpg`,
      `thumbnails/${coverPhotoId}.jpg`
    ]);
  });

  test("photos beyond the tenth are skipped", async () => {
    const result = await addPhotos(runtime, session, [..."abcdefghijkl"]);

    expect(result.skippedCount).toBe(2);
    expect(session.getFields().photos).toHaveLength(10);
  });

  test("an unreadable image does not stop the others", async () => {
    const sourceUris = ["memory://missing", await createCachedFile(runtime, "a")];

    const { errors } = await session.importPhotos(sourceUris);

    expect(errors.map((error) => error.name)).toEqual(["UnreadableImageError"]);
    expect(session.getFields().photos).toHaveLength(1);
  });

  test("discarding a draft deletes the files it imported", async () => {
    await addPhotos(runtime, session, ["a"]);

    await session.discardDraft();

    expect(await listPaths()).toEqual([]);
  });

  test("discarding an edit keeps a photo that the draft removed", async () => {
    const entry = await writeEntry(runtime, { photoContents: ["a"] });
    const editSession = createEditorSession(runtime, { entryId: entry.id });
    editSession.updateFields({ photos: [] });

    await editSession.discardDraft();
    await waitForFileCleanup(runtime);

    expect(listPhotoContents(runtime, entry.id)).toEqual(["a"]);
  });

  test("an orphaned file is deleted at launch", async () => {
    await runtime.files.writeBytes("photos/orphan.jpg", new Uint8Array(1));

    await launchRuntime(runtime);

    expect(await listPaths()).toEqual([]);
  });

  test("a missing thumbnail is created on first use", async () => {
    const fileName = `${(await writeEntry(runtime, { photoContents: ["a"] })).coverPhotoId}.jpg`;
    await runtime.files.deleteDirectory("thumbnails");

    const uri = await runtime.photoStorage.resolveThumbnailUri(fileName);

    expect(uri).toBe(`memory://thumbnails/${fileName}`);
  });
});
