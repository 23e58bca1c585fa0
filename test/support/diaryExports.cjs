// Small exports in the shapes that docs/importing.md describes.

const DAYLIO_HEADER = "full_date,date,weekday,time,mood,activities,note_title,note";

/** Day One's own escaping of plain text. */
function escapeDayOneText(text) {
  return text.replace(/[\\`*_{}[\]()#+.!-]/g, "\\$&");
}

function buildDayOneJson(entries) {
  return JSON.stringify({
    metadata: { version: "1.0" },
    entries: entries.map((entry, index) => ({
      uuid: `ENTRY${index}`,
      creationDate: "2024-04-16T10:00:00Z",
      timeZone: "Europe/Dublin",
      ...entry
    }))
  });
}

/** One entry whose photos are named by `photoNames`. Those of `zippedNames` have a file. */
function buildDayOneZip(entry, photoNames, zippedNames = photoNames) {
  const photos = photoNames.map((name) => ({
    identifier: name.toUpperCase(),
    md5: name,
    type: "jpeg"
  }));
  const photoFiles = zippedNames.map((name) => [`photos/${name}.jpeg`, name]);
  return {
    zip: {
      "Journal.json": buildDayOneJson([{ photos, ...entry }]),
      ...Object.fromEntries(photoFiles)
    }
  };
}

/** With the misnested tags of the real exporter. `tiles` maps an asset type to its HTML. */
function buildAppleJournalPage({ heading, tiles = {}, prompt, title = "", lines = [] }) {
  const grid = Object.entries(tiles).map(
    ([type, html]) => `<div class="gridItem assetType_${type} ">${html}</div>`
  );
  return [
    "<html><head><title></title><style>p.p1 {margin: 0}</style></head><body>",
    `<p class="p1"><span class="s1"><div class='pageContainer'><div class="pageHeader">${heading}</div>`,
    `<div class="assetGrid">${grid.join("")}</div>`,
    prompt ? `<div class='reflectionPrompt'>${prompt}</div>` : "",
    `<div class='title'></span><span class="s2">${title}</span><span class="s1"></div>`,
    "<div class='bodyText'></span></p>",
    ...lines.map(
      (line) => `<p class="p2"><span class="s3">${line}</span>${line ? "" : "<br>"}</p>`
    ),
    '<p class="p1"><span class="s1"></div></div></span></p></body></html>'
  ].join("\n");
}

function buildDaylioCsv(rows) {
  return [DAYLIO_HEADER, ...rows, ""].join("\n");
}

/** A file for Playwright's file chooser. */
function toUpload(name, content) {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

module.exports = {
  buildAppleJournalPage,
  buildDaylioCsv,
  buildDayOneJson,
  buildDayOneZip,
  escapeDayOneText,
  toUpload
};
