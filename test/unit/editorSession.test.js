import { createEditorSession } from "../../features/editor/editorSession";
import { collectCrashOutcomes } from "../support/crashes";
import {
  addPhotos,
  launchRuntime,
  listBodies,
  listPhotoContents,
  writeEntry
} from "../support/testRuntime";

let runtime;
let session;

beforeEach(async () => {
  runtime = await launchRuntime();
  session = createEditorSession(runtime);
});

async function reopenEditor(target) {
  return createEditorSession(await launchRuntime(runtime), target);
}

describe("validation", () => {
  test.each([
    ["no text and no photo", { body: " \n" }, /Write a few words or add a photo/],
    ["a title alone", { title: "Title" }, /words under “Dear future me,”/],
    ["a long title", { title: "t".repeat(121), body: "b" }, /title is too long. Cut 1 character /],
    ["a long body", { body: "b".repeat(21500) }, /too long. Cut 1,500 characters/]
  ])("%s blocks the save with a hint", async (_description, fields, expectedMessage) => {
    session.updateFields(fields);

    expect(await session.saveEntry()).toBeNull();
    expect(session.getState().errorMessage).toMatch(expectedMessage);
  });

  test("an emoji counts as one character", async () => {
    const entry = await writeEntry(runtime, { title: "🌙".repeat(120), body: "b" });

    expect([...entry.title]).toHaveLength(120);
  });

  test("a photo without text is a valid entry", async () => {
    const entry = await writeEntry(runtime, { photoContents: ["a"] });

    expect(listPhotoContents(runtime, entry.id)).toEqual(["a"]);
  });

  test("text above the draft limit is refused and the previous text is kept", () => {
    session.updateText("body", "previous");

    session.updateText("body", "x".repeat(120001));

    expect(session.getFields().body).toBe("previous");
  });
});

describe("the entry date", () => {
  test("is the local day on which the editor opened", async () => {
    runtime.clock.setTimeZone("Asia/Seoul");
    const seoulSession = createEditorSession(runtime);
    seoulSession.updateText("body", "text");
    runtime.clock.setNow("2027-01-09T20:00:00Z");

    expect((await seoulSession.saveEntry()).entryDate).toBe("2027-01-08");
  });

  test.each([
    { localTime: "00:00", expectedDate: "2027-01-09" },
    { localTime: "03:59", expectedDate: "2027-01-09" },
    { localTime: "04:00", expectedDate: null },
    { localTime: "23:59", expectedDate: null }
  ])("that is suggested at $localTime on the 10th is $expectedDate", (testCase) => {
    runtime.clock.setTimeZone("Asia/Seoul");
    runtime.clock.setNow(`2027-01-10T${testCase.localTime}:00+09:00`);

    expect(createEditorSession(runtime).getState().suggestedDate).toBe(testCase.expectedDate);
  });

  test("gets no suggestion when another day was asked for", () => {
    runtime.clock.setNow("2027-01-10T01:00:00Z");

    const pastSession = createEditorSession(runtime, { entryDate: "2027-01-03" });

    expect(pastSession.getState().suggestedDate).toBeNull();
  });

  test("survives three saves at UTC+14 and three at UTC-11", async () => {
    let entry = await writeEntry(runtime, { entryDate: "2027-04-01", body: "text" });
    for (const timeZone of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
      runtime.clock.setTimeZone(timeZone);
      for (const body of ["one", "two", "three"]) {
        entry = await writeEntry(await launchRuntime(runtime), { entryId: entry.id, body });
      }
    }

    expect(entry.entryDate).toBe("2027-04-01");
  });
});

describe("a stored draft", () => {
  test("of a new entry returns with its photos after a relaunch", async () => {
    await addPhotos(runtime, session, ["a"]);
    const relaunched = await launchRuntime(runtime);

    const entry = await createEditorSession(relaunched).saveEntry();

    expect(listPhotoContents(relaunched, entry.id)).toEqual(["a"]);
  });

  test("of an edit returns after a relaunch", async () => {
    const target = { entryId: (await writeEntry(runtime, { body: "saved" })).id };
    const editSession = createEditorSession(runtime, target);
    editSession.updateText("body", "saved, and more");
    await editSession.storeDraft();

    expect((await reopenEditor(target)).getFields().body).toBe("saved, and more");
  });

  test("keeps an over-long paste whole", async () => {
    session.updateText("body", "x".repeat(50000));
    await session.storeDraft();

    expect((await reopenEditor()).getFields().body).toHaveLength(50000);
  });

  test("is not written again while it is unchanged", async () => {
    session.updateText("body", "keep me");
    await session.storeDraft();
    const reopened = await reopenEditor();
    const setMany = jest.spyOn(runtime.storage, "setMany");

    await reopened.storeDraft();

    expect(setMany).not.toHaveBeenCalled();
  });

  test.each(["saveEntry", "discardDraft"])(
    "is removed by %s despite a late autosave",
    async (name) => {
      session.updateText("body", "text");
      await session.storeDraft();

      await Promise.all([session[name](), session.storeDraft()]);

      expect((await reopenEditor()).isRecovered).toBe(false);
    }
  );
});

describe("saving", () => {
  test("twice at once writes once", async () => {
    session.updateText("body", "once");
    const setMany = jest.spyOn(runtime.storage, "setMany");

    await Promise.all([session.saveEntry(), session.saveEntry()]);

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test("succeeds on a retry after a failed write", async () => {
    session.updateText("body", "still here");
    jest.spyOn(runtime.storage, "setMany").mockRejectedValueOnce(new Error("ENOSPC"));
    expect(await session.saveEntry()).toBeNull();

    await session.saveEntry();

    expect(listBodies(runtime)).toEqual(["still here"]);
  });

  test("blames space only for a full disk", async () => {
    session.updateText("body", "text");
    jest.spyOn(runtime.storage, "setMany").mockRejectedValueOnce(new TypeError("unexpected"));

    await session.saveEntry();

    expect(session.getState().errorMessage).toMatch(/still here\. Try again/);
  });

  test("a new entry leaves the old or the new state after a crash at any write", async () => {
    const outcomes = await collectCrashOutcomes(
      async () => {},
      (device) => writeEntry(device, { body: "new", photoContents: ["a", "b"] })
    );

    expect(outcomes).toEqual([[], [{ body: "new", deleted: false, photos: ["a", "b"] }]]);
  });

  test("an edit leaves the old or the new state after a crash at any write", async () => {
    const outcomes = await collectCrashOutcomes(
      (device) => writeEntry(device, { body: "old", photoContents: ["a"] }),
      (device, { id }) =>
        writeEntry(device, { entryId: id, body: "new", photos: [], photoContents: ["b"] })
    );

    expect(outcomes).toEqual([
      [{ body: "old", deleted: false, photos: ["a"] }],
      [{ body: "new", deleted: false, photos: ["b"] }]
    ]);
  });
});

test("discarding closes the session on a full disk", async () => {
  session.updateText("body", "unwanted");
  await session.storeDraft();
  jest.spyOn(runtime.storage, "setMany").mockRejectedValue(new Error("ENOSPC"));

  await session.discardDraft();

  expect(session.getState().phase).toBe("closed");
});
