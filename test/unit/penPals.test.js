import { PRESET_PEN_PALS } from "../../constants/penPals";
import { selectPenPal } from "../../features/letters/letterActions";
import {
  deletePenPal,
  findPenPal,
  listPenPals,
  listSenders,
  savePenPal,
  validatePenPalFields
} from "../../features/letters/penPals";
import { launchRuntime, skipToNextMorning, writeEntry } from "../support/testRuntime";

const [SUNNY, FERN] = PRESET_PEN_PALS;

test.each([
  [{ name: " ", character: "" }, ["name"]],
  [{ name: "n".repeat(31), character: "c".repeat(301) }, ["name", "character"]],
  [{ name: "n".repeat(30), character: "c".repeat(300) }, []]
])("validation case %# reports the fields beyond their limits", (fields, expectedNames) => {
  const errors = validatePenPalFields(fields);

  expect(Object.keys(errors).filter((name) => errors[name])).toEqual(expectedNames);
});

describe("deleting a pal", () => {
  let runtime;
  let penPalId;
  let entry;

  beforeEach(async () => {
    runtime = await launchRuntime();
    penPalId = runtime.crypto.createUuid();
    await savePenPal(runtime.store, { id: penPalId, name: "Moss", character: "", tone: "wise" });
    entry = await writeEntry(runtime, { body: "text" });
  });

  test("makes the first preset active", async () => {
    await deletePenPal(runtime.store, penPalId);

    expect(runtime.store.getSettings().activePenPalId).toBe(SUNNY.id);
  });

  test("keeps its name on a delivered letter", async () => {
    await skipToNextMorning(runtime);

    await deletePenPal(runtime.store, penPalId);

    expect(runtime.store.getRecord("letters", entry.id).penPalName).toBe("Moss");
  });

  test("keeps the name that it last signed, also after a restart", async () => {
    for (const name of ["Mossy", "Moss II", "Captain"]) {
      await skipToNextMorning(runtime);
      await savePenPal(runtime.store, { id: penPalId, name, character: "", tone: "wise" });
      await writeEntry(runtime, { body: "text" });
    }
    await skipToNextMorning(runtime);

    await deletePenPal(runtime.store, penPalId);

    const getName = ({ mailbox }) => listSenders(mailbox.listLetters(), listPenPals([]))[0].name;
    expect([runtime, await launchRuntime(runtime)].map(getName)).toEqual(["Captain", "Captain"]);
  });

  test("removes its Memory", async () => {
    await skipToNextMorning(runtime);

    await deletePenPal(runtime.store, penPalId);

    expect(runtime.store.getRecord("memories", penPalId).purged).toBe(true);
  });

  test("hands a pending letter to the first preset", async () => {
    await deletePenPal(runtime.store, penPalId);

    await skipToNextMorning(runtime);

    expect(runtime.store.getRecord("letters", entry.id).penPalName).toBe("Sunny");
  });

  test("has no effect on a preset", async () => {
    await deletePenPal(runtime.store, SUNNY.id);

    expect(findPenPal(runtime.store, SUNNY.id).name).toBe("Sunny");
  });
});

test("choosing a pal for a page hands over its waiting letter", async () => {
  const runtime = await launchRuntime();
  const { id } = await writeEntry(runtime, { body: "text" });

  await selectPenPal(runtime.store, FERN.id, id);
  await skipToNextMorning(runtime);

  expect(runtime.store.getRecord("letters", id).penPalName).toBe("Fern");
});
