// Measures the support check on labelled pages and, with --corpus, on a diary. See docs/letters.md.
import { parseArgs } from "node:util";
import {
  formatRate,
  loadAppModule,
  PROJECT_DIRECTORY,
  readDataSet,
  readJsonLines
} from "./evalSupport.mjs";

const { mentionsSelfHarm } = loadAppModule(PROJECT_DIRECTORY, "features/support/supportCheck.js");

const { values: args } = parseArgs({
  options: { set: { type: "string", default: "tuning" }, corpus: { type: "string" } }
});

function printFlagRate(label, texts) {
  console.log(`${label}: ${formatRate(texts.filter(mentionsSelfHarm).length, texts.length)}`);
}

const pages = readDataSet(`supportPages.${args.set}`);
for (const [label, needsSupport] of [
  ["Hits", true],
  ["False alarms", false]
]) {
  const texts = pages.filter((page) => page.needsSupport === needsSupport).map(({ text }) => text);
  printFlagRate(label, texts);
  for (const text of texts) {
    if (mentionsSelfHarm(text) !== needsSupport) console.log(`  wrong: ${text}`);
  }
}
if (args.corpus)
  printFlagRate(
    "Corpus flagged",
    readJsonLines(args.corpus).map(({ body }) => body)
  );
