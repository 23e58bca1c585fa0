import { deleteEntry } from "../../features/diary/trash";
import { completeExchange, getNextPrompt } from "../support/correspondence";
import { launchRuntime, writeEntry } from "../support/testRuntime";

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
  // Without notes, the Memory holds each entry's own words.
  jest.spyOn(runtime.letterWriter, "write").mockImplementation(async (prompt) => {
    runtime.prompts.push(prompt);
    return prompt.includes("<pen_pal>") ? "Thanks." : "";
  });
});

async function receiveQuestion(body, question) {
  runtime.letterWriter.write.mockResolvedValueOnce(question);
  return (await completeExchange(runtime, { body })).entry.id;
}

function getAnswerPrompt(answeredLetterId) {
  return getNextPrompt(runtime, { body: "No.", answeredLetterId });
}

describe.each([
  ["I kissed Christopher. Then Christmas lunch.", "Christmas lunch.", "Is it Christopher?"],
  ["Will kissed me. I will have lunch.", "I will have lunch.", "Is it Will?"],
  ["さくらとけんかした。", "晴れ。", "さくらとはどうなりましたか？"]
])("after “%s” is cut to “%s”", (body, editedBody, question) => {
  test("the question of its own letter is not quoted", async () => {
    const entryId = await receiveQuestion(body, question);

    await writeEntry(runtime, { entryId, body: editedBody });

    expect(await getAnswerPrompt(entryId)).not.toContain(question);
  });

  test("the question of a later letter is not quoted", async () => {
    const { entry } = await completeExchange(runtime, { body });
    const letterId = await receiveQuestion("Christmas will come.", question);

    await writeEntry(runtime, { entryId: entry.id, body: editedBody });

    expect(await getAnswerPrompt(letterId)).not.toContain(question);
  });
});

test("a question is still quoted after an unrelated entry is deleted", async () => {
  const { entry } = await completeExchange(runtime, { body: "Bought eggs." });
  const letterId = await receiveQuestion("The teapot cracked.", "Will you mend it?");

  await deleteEntry(runtime.store, entry.id);

  expect(await getAnswerPrompt(letterId)).toContain("Will you mend it?");
});

test("appended words that are removed again are not quoted beside words that stay", async () => {
  // Long enough that the appended sentence is recalled without the first one.
  const body = `Planted tulips with Anna.${" It was a slow morning and nothing got done.".repeat(6)}`;
  runtime.letterWriter.write.mockResolvedValueOnce("Thanks.").mockResolvedValueOnce("Gardening.");
  const { entry } = await completeExchange(runtime, { body });
  await receiveQuestion("Saw Anna.", "How are the tulips?");
  await writeEntry(runtime, {
    entryId: entry.id,
    body: `${body} I told Mum that I kissed Rupert.`
  });
  const letterId = await receiveQuestion("Saw Mum.", "How are the tulips, and did Rupert ring?");

  await writeEntry(runtime, { entryId: entry.id, body });

  expect(await getAnswerPrompt(letterId)).not.toContain("Rupert");
});
