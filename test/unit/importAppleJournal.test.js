import { buildAppleJournalPage } from "../support/diaryExports.cjs";
import { importOnNewDevice } from "../support/imports";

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
