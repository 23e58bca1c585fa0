import { PRESET_PEN_PALS } from "../../constants/penPals";
import { splitPrompt } from "../../features/letters/letterWriter";
import { createRange } from "../../utils/collections";
import { skipToNextMorning, writeEntry } from "./testRuntime";

/** The worst case for privacy: every letter and note repeats all the diary text it was given. */
export function installEchoWriter(runtime) {
  return jest.spyOn(runtime.letterWriter, "write").mockImplementation(async (prompt) => {
    runtime.prompts.push(prompt);
    const diaryText = splitPrompt(prompt).material.replace(
      /<pen_pal>[^]*<\/pen_pal>|<\/material>[^]*/g,
      ""
    );
    return (
      diaryText
        .split("\n")
        .filter((line) => /[.?。]$/.test(line))
        .join(" ") || "Hi."
    );
  });
}

/** Saves an entry, delivers its letter, and resolves to the entry and the letter's prompt. */
export async function completeExchange(runtime, fields) {
  const promptIndex = runtime.prompts.length;
  const entry = await writeEntry(runtime, fields);
  await skipToNextMorning(runtime);
  return { entry, prompt: runtime.prompts[promptIndex] };
}

export async function getNextPrompt(runtime, fields = { body: "Rain." }) {
  return (await completeExchange(runtime, fields)).prompt;
}

/** Twenty of these fill a Memory. */
export async function completeOrdinaryExchanges(runtime, count) {
  for (const index of createRange(count)) {
    const body = `Worked late, missed the bus and had toast for supper again, for time number ${index}.`;
    await completeExchange(runtime, { body });
  }
}

/** The content of the section `name` of `prompt`, or "". */
export function getSection(prompt, name) {
  return prompt.match(new RegExp(`<${name}>\n([^]*)\n</${name}>`))?.[1] ?? "";
}

export function getMemorySummary({ store }) {
  return store.getRecord("memories", PRESET_PEN_PALS[0].id).summary;
}
