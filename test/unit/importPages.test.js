import fc from "fast-check";
import { commitImport } from "../../features/import/commitImport";
import { paginateEntry } from "../../features/import/paginateEntry";
import { createRange } from "../../utils/collections";
import { collectCrashOutcomes } from "../support/crashes";
import { buildDayOneZip } from "../support/diaryExports.cjs";
import { importFile, importOnNewDevice, listPages, planFile } from "../support/imports";
import { launchRuntime } from "../support/testRuntime";

const FILE = buildDayOneZip({ text: "Text" }, ["a", "b"]);

function listPhotoPaths({ disk }) {
  return [...disk.contents.keys()].filter((path) => path.startsWith("photos/"));
}

function failSecondPhoto({ imageProcessor }, error) {
  const { resizeImage } = imageProcessor;
  imageProcessor.resizeImage = jest
    .fn(resizeImage)
    .mockImplementationOnce(resizeImage)
    .mockRejectedValueOnce(error);
}

test("long text continues after a paragraph, on a further page of that day", async () => {
  const paragraphs = ["a".repeat(15000), `${"b ".repeat(4000)}b`];

  const { pages } = await importOnNewDevice({
    name: "2021-03-14.md",
    content: `# Long\n${paragraphs.join("\n\n")}`
  });

  expect(pages).toMatchObject([
    { entryDate: "2021-03-14", title: "Long", body: paragraphs[0] },
    { entryDate: "2021-03-14", title: "Long (2)", body: paragraphs[1] }
  ]);
});

test("the eleventh photo continues on a further page", async () => {
  const names = createRange(11).map((index) => `p${index}`);

  const { pages } = await importOnNewDevice(buildDayOneZip({ text: "Text" }, names));

  expect(pages).toMatchObject([
    { body: "Text", photos: names.slice(0, 10) },
    { body: "", photos: ["p10"] }
  ]);
});

test("text of any length is split into whole characters within the limit, and none is lost", () => {
  const run = fc.tuple(
    fc.constantFrom("word ", "🌙", "月。", "x", "line\n", "\n\n"),
    fc.integer({ min: 1, max: 21000 })
  );
  fc.assert(
    fc.property(fc.array(run, { maxLength: 4 }), (runs) => {
      const body = `a${runs.map(([unit, count]) => unit.repeat(count)).join("")}z`;

      const bodies = paginateEntry({ title: "", body, photos: [] }).map((page) => page.body);

      expect(bodies.join("").replace(/\s/g, "")).toBe(body.replace(/\s/g, ""));
      expect(bodies.every((text) => text.isWellFormed() && [...text].length <= 20000)).toBe(true);
    }),
    { seed: 18, numRuns: 40 }
  );
});

test.each([
  ["an over-long title", `# ${"t".repeat(121)}\nText`, `${"t".repeat(121)}\n\nText`],
  ["a title alone", "# Only this", "Only this"]
])("%s becomes text", async (_description, content, body) => {
  expect((await importOnNewDevice({ name: "2021-03-14.md", content })).pages).toMatchObject([
    { title: "", body }
  ]);
});

test("a title whose only photo is missing becomes text", async () => {
  const { pages } = await importOnNewDevice(buildDayOneZip({ text: "# Pier" }, ["a"], []));

  expect(pages).toMatchObject([{ title: "", body: "Pier" }]);
});

test("a plan changes nothing", async () => {
  const runtime = await launchRuntime();
  const valuesBefore = [...runtime.storage.values];

  await planFile(runtime, FILE);

  expect([...runtime.storage.values]).toEqual(valuesBefore);
  expect(listPhotoPaths(runtime)).toEqual([]);
});

test("an import orders no letter", async () => {
  const runtime = await launchRuntime();

  await importFile(runtime, FILE);
  await runtime.runDueTasks();

  expect(runtime.store.listRecords("letters")).toEqual([]);
});

test("an import leaves no temporary file", async () => {
  const runtime = await launchRuntime();

  await importFile(runtime, FILE);

  expect([...runtime.disk.contents.keys()].filter((path) => /^(tmp|cache)\//.test(path))).toEqual(
    []
  );
});

test("a photo that cannot be decoded is reported, and the rest comes", async () => {
  const runtime = await launchRuntime();
  failSecondPhoto(runtime, new Error("Cannot decode"));

  const { omissions } = await importFile(runtime, FILE);

  expect(listPages(runtime)).toMatchObject([{ body: "Text", photos: ["a"] }]);
  expect(omissions).toEqual({ damagedPhoto: { count: 1, examples: ["2024-04-16"] } });
});

test("a full disk stops the import and removes its photos", async () => {
  const runtime = await launchRuntime();
  failSecondPhoto(runtime, new Error("ENOSPC"));

  await expect(importFile(runtime, FILE)).rejects.toThrow("ENOSPC");

  expect([...listPages(runtime), ...listPhotoPaths(runtime)]).toEqual([]);
});

test("Cancel during the last photo adds no page and removes the photos", async () => {
  const runtime = await launchRuntime();
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

  const commit = commitImport(runtime, await planFile(runtime, FILE), {
    signal: controller.signal,
    onProgress
  });

  await expect(commit).rejects.toMatchObject({ reason: "cancelled" });
  expect([...listPages(runtime), ...listPhotoPaths(runtime)]).toEqual([]);
});

test("a crash at any write leaves all of the import or none", async () => {
  const zip = { "2021-03-14.md": "One ![](a.jpg)", "2021-03-15.md": "Two", "a.jpg": "a" };

  const outcomes = await collectCrashOutcomes(
    (runtime) => planFile(runtime, { zip }),
    commitImport
  );

  expect(outcomes).toEqual([
    [],
    [
      { body: "One", deleted: false, photos: ["a"] },
      { body: "Two", deleted: false, photos: [] }
    ]
  ]);
});
