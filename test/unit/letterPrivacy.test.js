import { PRESET_PEN_PALS } from "../../constants/penPals";
import { deleteEntry, purgeEntries } from "../../features/diary/trash";
import { markLetterRead, setWantsReply } from "../../features/letters/letterActions";
import { forgetNote, keepNote, clearNoteMark } from "../../features/letters/memoryActions";
import { MS_PER_DAY } from "../../utils/dates";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import {
  completeExchange,
  getMemorySummary,
  getNextPrompt,
  installEchoWriter
} from "../support/correspondence";
import { createFakeServices } from "../support/fakeServices";
import { seedEntries } from "../support/seedEntries";
import { connectBatchStore, syncDevices } from "../support/syncDevices";
import { launchRuntime, writeEntry } from "../support/testRuntime";

const SECRET_BODY = "I kissed Rupert. Then lunch.";
const SECRET_PATTERN = /kiss|Rupert/;

const REMOVAL_CASES = [
  ["edited", (runtime, entryId) => writeEntry(runtime, { entryId, body: "Lunch." })],
  ["deleted", ({ store }, entryId) => deleteEntry(store, entryId)],
  [
    "deleted for good",
    ({ store }, id) => deleteEntry(store, id).then(() => purgeEntries(store, [id]))
  ],
  ["declined", ({ store }, entryId) => setWantsReply(store, entryId, false)],
  ["forgotten", ({ store }, entryId) => forgetNote(store, entryId)]
];

let cloud;
let runtime;

async function launchDevice() {
  const device = await launchRuntime(connectBatchStore(createFakeServices(), cloud));
  installEchoWriter(device);
  return device;
}

beforeEach(async () => {
  cloud = new Map();
  runtime = await launchDevice();
});

describe.each(REMOVAL_CASES)(
  "the words of an entry that is %s",
  (_description, eraseGeneratedEntry) => {
    test("leave the stored Memory at once", async () => {
      const { entry } = await completeExchange(runtime, { body: SECRET_BODY });

      await eraseGeneratedEntry(runtime, entry.id);

      expect(getMemorySummary(runtime)).toBe("");
    });

    test("are not in the next prompt", async () => {
      const { entry } = await completeExchange(runtime, { body: SECRET_BODY });

      await eraseGeneratedEntry(runtime, entry.id);

      expect(await getNextPrompt(runtime, { body: "More lunch." })).not.toMatch(SECRET_PATTERN);
    });

    test("are not quoted from a later letter that repeated them", async () => {
      const { entry } = await completeExchange(runtime, { body: SECRET_BODY });
      await completeExchange(runtime, { body: "Rain." });

      await eraseGeneratedEntry(runtime, entry.id);

      expect(await getNextPrompt(runtime)).not.toMatch(SECRET_PATTERN);
    });

    test("are not quoted from a question that is being answered", async () => {
      runtime.letterWriter.write.mockResolvedValueOnce("How was the kiss?");
      const { entry } = await completeExchange(runtime, { body: SECRET_BODY });

      await eraseGeneratedEntry(runtime, entry.id);

      const prompt = await getNextPrompt(runtime, { body: "Fine.", answeredLetterId: entry.id });
      expect(prompt).not.toMatch(SECRET_PATTERN);
    });

    test("are not quoted from a letter that had them only from an earlier letter", async () => {
      runtime.letterWriter.write.mockResolvedValueOnce("Who is Rupert?");
      const { entry } = await completeExchange(runtime, { body: SECRET_BODY });
      await runtime.store.updateSettings({ activePenPalId: PRESET_PEN_PALS[1].id });
      await completeExchange(runtime, { body: "Nobody.", answeredLetterId: entry.id });

      await eraseGeneratedEntry(runtime, entry.id);

      expect(await getNextPrompt(runtime)).not.toMatch(SECRET_PATTERN);
    });

    test("are not quoted from format 1 letters", async () => {
      const letter = { body: "How is Rupert?" };
      const [entry] = await seedEntries(runtime, [
        {
          entryDate: "2027-01-01",
          body: SECRET_BODY,
          letter: { ...letter, note: "Kissed Rupert." }
        },
        { entryDate: "2027-01-02", body: "Rain.", letter }
      ]);

      await eraseGeneratedEntry(runtime, entry.id);

      expect(await getNextPrompt(runtime)).not.toMatch(SECRET_PATTERN);
    });
  }
);

test("words that are removed while their letter is being written reach no later prompt", async () => {
  runtime.letterWriter.write.mockImplementationOnce(async () => {
    await writeEntry(runtime, { entryId: runtime.store.getTimeline()[0].id, body: "Lunch." });
    return "How is Rupert?";
  });

  await completeExchange(runtime, { body: SECRET_BODY });
  await completeExchange(runtime, { body: "Rain." });

  expect(runtime.prompts.join()).not.toMatch(SECRET_PATTERN);
});

test("the letter of an edited entry is not quoted, since it may paraphrase what was removed", async () => {
  runtime.letterWriter.write.mockResolvedValueOnce("What a romance.");
  const { entry } = await completeExchange(runtime, { body: SECRET_BODY });

  await writeEntry(runtime, { entryId: entry.id, body: "Lunch." });

  expect(await getNextPrompt(runtime)).not.toContain("romance");
});

test("words removed from what the pal should know are not quoted from a letter", async () => {
  await runtime.store.updateSettings({ aboutMe: "I love Rupert." });
  await completeExchange(runtime, { body: "Rain." });

  await runtime.store.updateSettings({ aboutMe: "" });

  expect(await getNextPrompt(runtime)).not.toMatch(SECRET_PATTERN);
});

test("an entry written without a reply reaches no prompt", async () => {
  await completeExchange(runtime, { body: SECRET_BODY, wantsReply: false });

  expect(await getNextPrompt(runtime, { body: "More lunch." })).not.toMatch(SECRET_PATTERN);
});

test("an entry that another pal answered reaches no prompt of this one", async () => {
  await completeExchange(runtime, { body: SECRET_BODY });

  await runtime.store.updateSettings({ activePenPalId: PRESET_PEN_PALS[1].id });

  expect(await getNextPrompt(runtime, { body: "More lunch." })).not.toMatch(SECRET_PATTERN);
});

describe("with a second device", () => {
  let tablet;
  let entryId;

  const getLetter = ({ store }) => store.getRecord("letters", entryId);

  beforeEach(async () => {
    entryId = (await completeExchange(runtime, { body: SECRET_BODY })).entry.id;
    tablet = await launchDevice();
    // The tablet's changes are the newer ones in every test.
    tablet.clock.advanceTime(2 * MS_PER_DAY);
    await syncDevices(runtime, tablet);
  });

  describe.each([
    ["kept", keepNote],
    ["forgotten", forgetNote]
  ])("a %s line", (noteMark, markNote) => {
    test("survives a later reading on the other device", async () => {
      await markNote(runtime.store, entryId);
      await markLetterRead(tablet.store, entryId);

      await syncDevices(runtime, tablet, runtime);

      const expectedLetter = { noteMark, readAt: "2027-01-09T20:00:00.000Z" };
      expect([runtime, tablet].map(getLetter)).toMatchObject([expectedLetter, expectedLetter]);
    });

    test.each(["merge", "replace"])("survives restoring an older backup by %s", async (mode) => {
      const backupBytes = await createBackupBytes(runtime);
      await markNote(runtime.store, entryId);

      await restoreBackupBytes(runtime, backupBytes, mode);

      expect(getLetter(runtime).noteMark).toBe(noteMark);
    });

    test("travels in a backup", async () => {
      await markNote(runtime.store, entryId);

      await restoreBackupBytes(tablet, await createBackupBytes(runtime), "merge");

      expect(getLetter(tablet).noteMark).toBe(noteMark);
    });
  });

  test("removed words leave a Memory that the other device rebuilt meanwhile", async () => {
    tablet.flags.cloudFails = true;
    await writeEntry(runtime, { entryId, body: "Lunch." });
    await completeExchange(tablet, { body: "Rain." });
    tablet.flags.cloudFails = false;

    await syncDevices(runtime, tablet);

    expect(getMemorySummary(tablet)).not.toMatch(SECRET_PATTERN);
  });

  test("forgetting outranks a later keep", async () => {
    await forgetNote(runtime.store, entryId);
    await keepNote(tablet.store, entryId);

    await syncDevices(runtime, tablet);

    expect(getLetter(tablet)).toMatchObject({ noteMark: "forgotten", note: "" });
  });

  test("a release outranks the keep that it followed, even from a clock that is behind", async () => {
    await keepNote(tablet.store, entryId);
    await syncDevices(tablet, runtime);

    await clearNoteMark(runtime.store, entryId);
    await syncDevices(runtime, tablet);

    expect(getLetter(tablet).noteMark).toBeNull();
  });

  test("a letter written before the forgetting arrived is not quoted afterwards", async () => {
    tablet.flags.cloudFails = true;
    await forgetNote(runtime.store, entryId);
    await completeExchange(tablet, { body: "Rain." });
    tablet.flags.cloudFails = false;

    await syncDevices(runtime, tablet);

    expect(await getNextPrompt(tablet)).not.toMatch(SECRET_PATTERN);
  });
});
