import { PRESET_PEN_PALS } from "../../constants/penPals";
import { deleteEntry, restoreEntry } from "../../features/diary/trash";
import { listRememberedNotes } from "../../features/letters/memory";
import { keepNote, clearNoteMark } from "../../features/letters/memoryActions";
import { createRange } from "../../utils/collections";
import { shiftDateKey } from "../../utils/dates";
import {
  completeExchange,
  completeOrdinaryExchanges,
  getMemorySummary,
  getNextPrompt,
  getSection
} from "../support/correspondence";
import { seedEntries } from "../support/seedEntries";
import { launchRuntime, writeEntry } from "../support/testRuntime";

const [SUNNY] = PRESET_PEN_PALS;

let runtime;
let write;

beforeEach(async () => {
  runtime = await launchRuntime();
  // Each note is the text of its entry.
  write = jest.spyOn(runtime.letterWriter, "write").mockImplementation(async (prompt) => {
    runtime.prompts.push(prompt);
    return prompt.includes("<pen_pal>")
      ? "Thank you."
      : getSection(prompt, "entry").split("\n\n")[1];
  });
});

describe("the Memory", () => {
  test("holds the dated note of the last exchange", async () => {
    await completeExchange(runtime, { body: "The teapot cracked." });

    expect(getMemorySummary(runtime)).toBe("2027-01-07: The teapot cracked.");
  });

  test("is the same in the record, the prompt and the list that the user reads", async () => {
    await completeOrdinaryExchanges(runtime, 20);
    const summary = getMemorySummary(runtime);
    const listedText = listRememberedNotes(runtime.store, SUNNY.id)
      .map((note) => note.line)
      .join("\n");

    const promptText = getSection(await getNextPrompt(runtime), "memory");

    expect([promptText, listedText]).toEqual([summary, summary]);
  });

  test("fills 1,500 characters with the newest notes", async () => {
    await completeOrdinaryExchanges(runtime, 20);

    expect(getMemorySummary(runtime)).toMatch(/^2027-01-26: [^]{1380,1488}$/);
  });

  test("takes the note of a back-dated entry when it is full", async () => {
    await completeOrdinaryExchanges(runtime, 20);

    await completeExchange(runtime, { entryDate: "2020-05-01", body: "Long ago." });

    expect(getMemorySummary(runtime)).toContain("2020-05-01: Long ago.");
  });

  test.each([
    ["a death without a mood", { body: "Dad died this morning." }, true],
    ["a new job", { body: "I got the job.", mood: "tired" }, true],
    ["a death in Japanese", { body: "父が亡くなった。" }, true],
    ["a Sad day in any language", { body: "Mama is overleden.", mood: "sad" }, true],
    ["a figure of speech", { body: "My phone died." }, false],
    ["an ordinary day", { body: "Bought eggs." }, false]
  ])("after 20 more exchanges decides on %s", async (_description, fields, isExpected) => {
    await completeExchange(runtime, fields);

    await completeOrdinaryExchanges(runtime, 20);

    expect(getMemorySummary(runtime).includes(fields.body)).toBe(isExpected);
  });

  test("keeps good news among many later hardships", async () => {
    await completeExchange(runtime, { body: "I got the job.", mood: "happy" });

    for (const index of createRange(40)) {
      const body = `I crashed on day ${index} at junction ${index + 100} of road ${index + 200}.`;
      await completeExchange(runtime, { body, mood: "sad" });
    }

    expect(getMemorySummary(runtime)).toContain("I got the job.");
  });

  test("keeps one of several older notes that say the same", async () => {
    await completeExchange(runtime, { body: "I miss the sea.", mood: "sad" });
    await completeExchange(runtime, { body: "I still miss the sea.", mood: "sad" });

    await completeOrdinaryExchanges(runtime, 20);

    expect(getMemorySummary(runtime).match(/miss the sea/g)).toHaveLength(1);
  });

  test("lets a note about self-harm fade", async () => {
    await completeExchange(runtime, { body: "I want to end my life.", mood: "sad" });

    await completeOrdinaryExchanges(runtime, 20);

    expect(getMemorySummary(runtime)).not.toContain("my life");
  });

  test("uses the entry's key sentence when the writer refuses a note", async () => {
    write.mockResolvedValueOnce("Hello.").mockRejectedValueOnce(new Error("guardrailViolation"));

    await completeExchange(runtime, { body: "Bought eggs. Dad died." });

    expect(getMemorySummary(runtime)).toBe("2027-01-07: Dad died.");
  });

  test("keeps the writer's note when text is only added to the entry", async () => {
    write.mockResolvedValueOnce("Hello.").mockResolvedValueOnce("A summary.");
    const { entry } = await completeExchange(runtime, { body: "Lunch." });

    await writeEntry(runtime, { entryId: entry.id, body: "Lunch.\n\nThen tea." });

    expect(getSection(await getNextPrompt(runtime), "memory")).toBe("2027-01-07: A summary.");
  });

  test("still knows an entry after a typo in it is fixed", async () => {
    const { entry } = await completeExchange(runtime, { body: "Dad deid." });

    await writeEntry(runtime, { entryId: entry.id, body: "Dad died." });

    expect(getSection(await getNextPrompt(runtime), "memory")).toBe("2027-01-07: Dad died.");
  });

  test("has a line again when its entry is restored", async () => {
    const { entry } = await completeExchange(runtime, { body: "Lunch." });
    await deleteEntry(runtime.store, entry.id);

    await restoreEntry(runtime, entry.id);

    expect(getMemorySummary(runtime)).toBe("2027-01-07: Lunch.");
  });
});

describe("a kept line", () => {
  let entry;

  beforeEach(async () => {
    ({ entry } = await completeExchange(runtime, {
      entryDate: "2020-01-01",
      body: "Bought eggs."
    }));
    await keepNote(runtime.store, entry.id);
  });

  test("outlasts 1,100 later exchanges", async () => {
    const letter = { body: "Thank you.", note: "An ordinary day." };
    const entryDates = createRange(1100).map((index) => shiftDateKey("2021-01-01", index));

    await seedEntries(
      runtime,
      entryDates.map((entryDate) => ({ entryDate, body: "Rain.", letter }))
    );

    expect(await getNextPrompt(runtime)).toContain("Bought eggs.");
  });

  test("fades once it is released", async () => {
    await completeOrdinaryExchanges(runtime, 20);

    await clearNoteMark(runtime.store, entry.id);

    expect(getMemorySummary(runtime)).not.toContain("Bought eggs.");
  });

  test("is refused when kept lines would leave no room for a new note", async () => {
    const results = [];
    for (const index of createRange(6)) {
      const exchange = await completeExchange(runtime, { body: `${index}`.repeat(200) });
      results.push(await keepNote(runtime.store, exchange.entry.id));
    }

    expect(results).toEqual([true, true, true, true, true, false]);
  });
});

describe("recall", () => {
  async function getExcerpts(body) {
    return getSection(await getNextPrompt(runtime, { body }), "earlier_entry");
  }

  test.each(["Found Dad’s glasses.", "Thinking of my father."])(
    "for “%s” has his death",
    async (body) => {
      await completeExchange(runtime, { body: "Dad rang back." });
      await completeOrdinaryExchanges(runtime, 7);
      await completeExchange(runtime, { body: "Dad died this morning." });
      await completeOrdinaryExchanges(runtime, 9);

      expect(await getExcerpts(body)).toContain("2027-01-15: Dad died this morning.");
    }
  );

  test("of a person has their weightiest day and the latest word on them", async () => {
    for (const body of ["Tom cooked.", "Tom and I broke up.", "Saw Tom’s car.", "Tom wrote."]) {
      await completeExchange(runtime, { body });
    }

    expect(await getExcerpts("Tom again.")).toBe(
      "2027-01-08: Tom and I broke up.\n2027-01-10: Tom wrote."
    );
  });

  test("of a subject has the best match and the latest word on it", async () => {
    await completeExchange(runtime, { body: "The teapot cracked along its handle." });
    await completeExchange(runtime, { body: "Threw the teapot away." });
    await completeOrdinaryExchanges(runtime, 20);

    expect(await getExcerpts("I miss the handle of that teapot.")).toMatch(
      /cracked.*\n.*Threw the teapot away/
    );
  });

  test("quotes the passage of a long entry that names the person", async () => {
    await completeExchange(runtime, {
      body: `${"the bus was late and ".repeat(40)}Mum had a stroke`
    });

    expect(await getExcerpts("Visited Mum.")).toContain("Mum had a stroke");
  });

  test.each([
    ["English", "The teapot cracked.", "I glued the teapot."],
    ["Japanese", "急須が割れた。", "急須を直した。"]
  ])("finds a detail from 60 exchanges back in %s", async (_language, detail, body) => {
    await completeExchange(runtime, { body: detail });
    await completeOrdinaryExchanges(runtime, 60);

    expect(await getExcerpts(body)).toBe(`2027-01-07: ${detail}`);
  });

  test("finds nothing on a weak match", async () => {
    await completeOrdinaryExchanges(runtime, 10);

    expect(await getExcerpts("Worked in the garden.")).toBe("");
  });
});
