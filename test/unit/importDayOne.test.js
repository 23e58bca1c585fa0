import fc from "fast-check";
import { buildDayOneJson, buildDayOneZip, escapeDayOneText } from "../support/diaryExports.cjs";
import { importFile, importOnNewDevice } from "../support/imports";
import { launchRuntime } from "../support/testRuntime";

function importDayOne(...entries) {
  return importOnNewDevice({ name: "Journal.json", content: buildDayOneJson(entries) });
}

test.each([
  ["2024-04-16T23:00:00Z", "Europe/Dublin", "2024-04-17"],
  ["2024-04-17T03:00:00Z", "America/Los_Angeles", "2024-04-16"],
  ["2024-04-16 19:00:00+0000", "GMT+0530", "2024-04-17"],
  ["1951-10-17T10:18:42Z", "Europe/London", "1951-10-17"],
  ["2024-04-16T12:00:00Z", "Not/A_Zone", "2024-04-16"]
])("%s in %s is dated %s", async (creationDate, timeZone, entryDate) => {
  const { pages } = await importDayOne({ creationDate, timeZone, text: "Text" });

  expect(pages).toMatchObject([{ entryDate }]);
});

test("an all-day entry does not take midnight as its time", async () => {
  const runtime = await launchRuntime();
  const entry = { creationDate: "2024-04-16T23:00:00Z", isAllDay: true, text: "Text" };

  await importFile(runtime, buildDayOneZip(entry, []));

  expect(runtime.store.getTimeline()).toMatchObject([
    { entryDate: "2024-04-17", createdAt: "1970-01-01T00:00:00.000Z" }
  ]);
});

test("a heading is the title, and tags are the last line", async () => {
  const { pages } = await importDayOne({
    text: "# Rain\\!\nWe stayed in\\.",
    tags: ["home", "wet"]
  });

  expect(pages).toMatchObject([{ title: "Rain!", body: "We stayed in.\n\nTags: home, wet" }]);
});

test("the rich text serves when the text is missing", async () => {
  const richText = JSON.stringify({
    contents: [{ text: "One\n" }, { embeddedObjects: [] }, { text: "two" }]
  });

  expect((await importDayOne({ richText })).pages).toMatchObject([{ body: "One\ntwo" }]);
});

test("photos come in the order of their links, then those without a link", async () => {
  const text = "![](dayone-moment://C)\n\nText\n\n![](dayone-moment://A)";

  const { pages } = await importOnNewDevice(buildDayOneZip({ text }, ["a", "b", "c"]));

  expect(pages).toMatchObject([{ body: "Text", photos: ["c", "a", "b"] }]);
});

test("a photo without a type is found by its checksum", async () => {
  const file = buildDayOneZip({ photos: [{ identifier: "A", md5: "a" }] }, ["a"]);

  expect((await importOnNewDevice(file)).pages).toMatchObject([{ photos: ["a"] }]);
});

test("an absent file and a link that matches nothing count as missing photos", async () => {
  const file = buildDayOneZip({ text: "![](dayone-moment://NONE)" }, ["a", "b"], ["a"]);

  expect((await importOnNewDevice(file)).omissions).toEqual({
    missingPhoto: { count: 2, examples: ["2024-04-16"] }
  });
});

test("video, audio, locations and an entry with nothing else are counted", async () => {
  const text = "![](dayone-moment:/video/V)\n\n![](dayone-moment:/audio/A)";

  const { omissions } = await importDayOne(
    { text, videos: [{}, {}], audios: [{}] },
    { text: "Text", location: {} }
  );

  expect(omissions).toMatchObject({
    video: { count: 2 },
    audio: { count: 1 },
    location: { count: 1 },
    emptyEntry: { count: 1 }
  });
});

test("an entry without a date is named, and the others come", async () => {
  const { pages, omissions } = await importDayOne(
    { text: "Kept" },
    { creationDate: "soon", text: "Text" }
  );

  expect(pages).toMatchObject([{ body: "Kept" }]);
  expect(omissions.undatedEntry.examples).toEqual(["entry 2 of Journal.json"]);
});

test("every journal of a zip comes once, without resource forks", async () => {
  const journal = buildDayOneJson([{ text: "One" }]);
  const zip = {
    "Export/Tagebuch.json": journal,
    "Export/Tagebuch copy.json": journal,
    "Export/旅行.json": buildDayOneJson([{ uuid: "OTHER", text: "Two" }]),
    "__MACOSX/Export/._Tagebuch.json": "fork"
  };

  const { pages, omissions } = await importOnNewDevice({ zip });

  expect(pages).toMatchObject([{ body: "One" }, { body: "Two" }]);
  expect(omissions).toEqual({});
});

test("any typed lines come back from Day One's escaping", async () => {
  const character = fc.constantFrom(..."ab1 .,!()[]{}#*_`\\+-'\"é月ש", "🌙");
  const line = fc
    .string({ unit: character })
    .map((text) => text.trim())
    .filter(Boolean);
  await fc.assert(
    fc.asyncProperty(fc.array(line, { minLength: 1 }), async (lines) => {
      const body = lines.join("\n");

      expect((await importDayOne({ text: escapeDayOneText(body) })).pages).toMatchObject([
        { body }
      ]);
    }),
    { seed: 18, numRuns: 100 }
  );
});
