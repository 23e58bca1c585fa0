// Checks the output of `npm run build:native`.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

function listBundledSources(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`));
  return sources.filter((source) => !source.includes("node_modules"));
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const sources = listBundledSources(platform);

    assert.ok(sources.includes("/device/files.js"));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test)\//.test(source)),
      []
    );
  });
}
