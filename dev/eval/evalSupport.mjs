import { buildSync } from "esbuild";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { compileFunction } from "node:vm";

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, "../..");

export function readJsonLines(path) {
  return readFileSync(path, "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

export function readDataSet(name) {
  return readJsonLines(join(import.meta.dirname, "data", `${name}.jsonl`));
}

/** The exports of `modulePath` in the checkout at `directory`, which may be of an older commit. */
export function loadAppModule(directory, modulePath) {
  const entryPath = resolve(directory, modulePath);
  const options = { bundle: true, platform: "node", packages: "external", write: false };
  const [bundle] = buildSync({ ...options, entryPoints: [entryPath] }).outputFiles;
  const module = { exports: {} };
  compileFunction(bundle.text, ["module", "require"])(module, createRequire(entryPath));
  return module.exports;
}

export function formatRate(count, total) {
  return `${count}/${total} (${((100 * count) / total).toFixed(total > 1000 ? 2 : 0)}%)`;
}
