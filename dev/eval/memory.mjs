// Measures how often a story's key fact is in its last prompt. See docs/letters.md.
import { parseArgs } from "node:util";
import {
  formatRate,
  loadAppModule,
  PROJECT_DIRECTORY,
  readDataSet,
  readJsonLines
} from "./evalSupport.mjs";
import { buildStoryEntries } from "./storyEntries.mjs";

const MEMORY_LENGTH = 1500;
const DATE_PREFIX_LENGTH = "2027-01-07: ".length;
const NOTE_WORD_COUNT = 25;

const { values: args } = parseArgs({
  options: {
    set: { type: "string", default: "tuning" },
    baseline: { type: "string" },
    corpus: { type: "string" },
    "refuse-notes": { type: "boolean" }
  }
});

/** Stands in for the model's summary: the story's own for its fact, else the opening words. */
function getNote({ note, body }) {
  if (args["refuse-notes"]) return "";
  return note ?? body.split(/\s+/).slice(0, NOTE_WORD_COUNT).join(" ");
}

/** Its result writes `entries` day by day in the app at `directory`. */
function createAppRunner(directory) {
  const app = loadAppModule(directory, "test/support/testRuntime.js");
  return async function buildLastPrompt(entries) {
    const runtime = await app.launchRuntime();
    let prompts;
    for (const entry of entries) {
      prompts = [];
      runtime.letterWriter.write = async (prompt) =>
        prompts.push(prompt) === 1 ? "Thank you for writing." : getNote(entry);
      await app.writeEntry(runtime, { body: entry.body, mood: entry.mood });
      await app.skipToNextMorning(runtime);
    }
    return prompts[0];
  };
}

function listNewestNotes(entries) {
  const notes = [];
  let length = -1;
  for (const note of entries.slice(0, -1).reverse().map(getNote)) {
    length += DATE_PREFIX_LENGTH + note.length + 1;
    if (length > MEMORY_LENGTH) break;
    notes.push(note);
  }
  return notes.join("\n");
}

const methods = {
  "This checkout": createAppRunner(PROJECT_DIRECTORY),
  ...(args.baseline && { Baseline: createAppRunner(args.baseline) }),
  "Newest notes only": listNewestNotes
};
const stories = readDataSet(`stories.${args.set}`);
const corpusBodies =
  args.corpus && readJsonLines(args.corpus).map(({ body }) => body.slice(0, 19000));

for (const [methodName, buildLastPrompt] of Object.entries(methods)) {
  const missedNames = [];
  for (const story of stories) {
    const prompt = await buildLastPrompt(buildStoryEntries(story, corpusBodies));
    const hasFact = prompt.includes(story.fact.note) || prompt.includes(story.fact.evidence);
    if (!hasFact) missedNames.push(story.name);
  }
  console.log(`${methodName}: ${formatRate(stories.length - missedNames.length, stories.length)}`);
  if (methodName === "This checkout")
    missedNames.forEach((name) => console.log(`  missed: ${name}`));
}
