import fc from "fast-check";
import {
  buildAppleJournalPage,
  buildDayOneJson,
  buildDayOneZip,
  escapeDayOneText
} from "../support/diaryExports.cjs";
import { importOnNewDevice } from "../support/imports";

function importDayOne(...entries) {
  return importOnNewDevice({ name: "Journal.json", content: buildDayOneJson(entries) });
}

function importApplePage(page, resources = {}) {
  return importOnNewDevice({
    zip: {
      "Journal/index.html": '<a href="Entries/2024-11-02.html">2 November 2024</a>',
      "Journal/Entries/2024-11-02.html": buildAppleJournalPage({
        heading: "Sunday, 3 November 2024",
        lines: ["Text"],
        ...page
      }),
      ...resources
    }
  });
}

function importJourney(entry, otherFiles = {}) {
  const defaults = {
    id: "1700000000000-a",
    date_journal: Date.UTC(2021, 5, 30, 22, 30),
    timezone: "Europe/Vienna",
    type: "html",
    text: "<p>Text</p>",
    lat: Number.MAX_VALUE,
    sentiment: 0
  };
  return importOnNewDevice({
    zip: { "a.json": JSON.stringify({ ...defaults, ...entry }), ...otherFiles }
  });
}

describe("Day One", () => {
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
});

describe("Apple Journal", () => {
  test("the title, prompt and lines survive the misnested tags", async () => {
    const { pages } = await importApplePage({
      title: "Fish &amp; chips",
      prompt: "What went well?",
      lines: ["One", "", "Two &lt;b&gt;"]
    });

    expect(pages).toMatchObject([
      { title: "Fish & chips", body: "What went well?\n\nOne\n\nTwo <b>" }
    ]);
  });

  test.each([
    "Sunday, 3 November 2024",
    "Sunday, November 3, 2024",
    "sunnuntai 3. marraskuuta 2024",
    "2024年11月3日 日曜日"
  ])("the heading %s outranks a file name that is a day earlier", async (heading) => {
    expect((await importApplePage({ heading })).pages).toMatchObject([{ entryDate: "2024-11-03" }]);
  });

  test("only photo tiles give photos", async () => {
    const tiles = {
      contact: '<div>Mum</div><img src="../Resources/C.png">',
      photo: '<img src="../Resources/A.heic">',
      livePhoto: '<img src="../Resources/B.heic"><video src="../Resources/B.mov"></video>'
    };
    const resources = {
      "Journal/Resources/A.heic": "a",
      "Journal/Resources/B.heic": "b",
      "Journal/Resources/C.png": "c"
    };

    const { pages, omissions } = await importApplePage({ tiles }, resources);

    expect(pages).toMatchObject([{ body: "Text\n\nMum", photos: ["a", "b"] }]);
    expect(omissions).toEqual({});
  });

  test.each([
    ["Sad, Overwhelmed", "sad"],
    ["Happy, Sad", null],
    ["Proud", null]
  ])("the feelings %s stay as text and give the mood %s", async (words, mood) => {
    const { pages } = await importApplePage({ tiles: { stateOfMind: `<div>${words}</div>` } });

    expect(pages).toMatchObject([{ body: `Text\n\nMood: ${words}`, mood }]);
  });

  test("videos and maps are counted", async () => {
    const { omissions } = await importApplePage({
      tiles: { video: "", genericMap: "<div>Pier</div>" }
    });

    expect(omissions).toMatchObject({ video: { count: 1 }, location: { count: 1 } });
  });
});

describe("Journey", () => {
  test("an entry is dated in its own zone, not by its id", async () => {
    expect((await importJourney({})).pages).toMatchObject([{ entryDate: "2021-07-01" }]);
  });

  test("a time in seconds is refused, not read as 1970", async () => {
    await expect(importJourney({ date_journal: 1625133600 })).rejects.toMatchObject({
      reason: "undatedEntry"
    });
  });

  test("the largest double is not a location", async () => {
    expect((await importJourney({})).omissions).toEqual({});
  });

  test("older text is Markdown", async () => {
    const { pages } = await importJourney({ type: undefined, text: "# Day\n**Warm**\nand dry" });

    expect(pages).toMatchObject([{ title: "Day", body: "Warm\nand dry" }]);
  });

  test("a video among the photos, a location and a mood score are counted", async () => {
    const entry = { photos: ["a.jpg", "b.mp4"], lat: 51.5, sentiment: 1.25 };

    const { pages, omissions } = await importJourney(entry, { "a.jpg": "a", "b.mp4": "b" });

    expect(pages).toMatchObject([{ photos: ["a"], mood: null }]);
    expect(Object.keys(omissions).sort()).toEqual(["location", "numericMood", "video"]);
  });

  test("a newer backup has a folder for each entry", async () => {
    const entry = {
      id: "x",
      dateOfJournal: "2025-03-22T23:23:07.000Z",
      timezone: "Asia/Tokyo",
      text: "<p>Text</p>",
      attachments: ["p.jpg"]
    };

    const { pages } = await importOnNewDevice({
      zip: { "x/x.JSON": JSON.stringify(entry), "x/p.jpg": "p" }
    });

    expect(pages).toMatchObject([{ entryDate: "2025-03-23", body: "Text", photos: ["p"] }]);
  });

  test("encrypted entries are refused", async () => {
    await expect(importJourney({ encrypted: true })).rejects.toMatchObject({
      reason: "encryptedEntry"
    });
  });
});
