import { importOnNewDevice } from "../support/imports";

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
