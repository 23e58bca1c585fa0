import { appendPhoto, movePhoto, removePhoto } from "../../features/editor/draftPhotos";
import { createEditorSession } from "../../features/editor/editorSession";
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

  test.each([
    { photoId: "a", targetId: "c", expected: ["c above", "a above", "b below"] },
    { photoId: "a", targetId: "b", expected: ["c above", "b below", "a below"] },
    { photoId: "b", targetId: "a", expected: ["b above", "a above", "c above"] }
  ])("moving $photoId onto $targetId gives $expected", ({ photoId, targetId, expected }) => {
    const fields = {
      photos: [
        { id: "a", position: "above" },
        { id: "b", position: "below" },
        { id: "c", position: "above" }
      ]
    };

    const moved = movePhoto(fields, photoId, targetId).photos;

    expect(moved.map(({ id, position }) => `${id} ${position}`)).toEqual(expected);
  });
});

describe("photos in a session", () => {
  let runtime;

  beforeEach(async () => {
    runtime = await launchRuntime();
  });

  async function editEntryWithPhotos(photoContents) {
    const entry = await writeEntry(runtime, { body: "text", photoContents });
    return { entry, session: createEditorSession(runtime, { entryId: entry.id }) };
  }

  test.each([
    { contents: ["a"], expectedSizes: ["large"] },
    { contents: ["a", "b"], expectedSizes: ["small", "small"] },
    { contents: ["a", "b", "c"], expectedSizes: ["large", "small", "small"] }
  ])("$contents start as $expectedSizes", async ({ contents, expectedSizes }) => {
    const { session } = await editEntryWithPhotos(contents);

    expect(session.getFields().photos.map(({ size }) => size)).toEqual(expectedSizes);
  });

  test("removing after a sixth photo is added removes the sixth", async () => {
    const { entry, session } = await editEntryWithPhotos([..."abcde"]);
    await addPhotos(runtime, session, ["f"]);

    session.removeSelectedPhoto();
    await session.saveEntry();

    expect(listPhotoContents(runtime, entry.id)).toEqual([..."abcde"]);
  });

  test("a second removal without a new selection removes nothing", async () => {
    const { entry, session } = await editEntryWithPhotos([..."abc"]);
    session.selectPhoto(entry.coverPhotoId);

    session.removeSelectedPhoto();
    session.removeSelectedPhoto();

    expect(session.getFields().photos).toHaveLength(2);
  });

  test("undoing a removal restores the order and the cover", async () => {
    const { entry, session } = await editEntryWithPhotos([..."abc"]);
    const fieldsBefore = session.getFields();
    session.selectPhoto(entry.coverPhotoId);
    session.removeSelectedPhoto();

    session.undoPhotoRemoval();

    expect(session.getFields()).toEqual(fieldsBefore);
  });

  test("a removal cannot be undone once another photo has taken the tenth slot", async () => {
    const { entry, session } = await editEntryWithPhotos([..."abcdefghij"]);
    session.selectPhoto(entry.coverPhotoId);
    session.removeSelectedPhoto();
    await addPhotos(runtime, session, ["k"]);

    session.undoPhotoRemoval();

    expect(session.getFields().photos).toHaveLength(10);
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

  describe("discarding during an import", () => {
    let importResult;

    beforeEach(async () => {
      const sourceUris = await Promise.all(
        [..."abc"].map((text) => createCachedFile(runtime, text))
      );
      [importResult] = await Promise.all([
        session.importPhotos(sourceUris),
        session.discardDraft()
      ]);
    });

    test("reports no skipped photos", () => {
      expect(importResult).toEqual({ errors: [], skippedCount: 0 });
    });

    test("leaves no files", async () => {
      expect(await listPaths()).toEqual([]);
    });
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
