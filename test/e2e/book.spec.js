import { readFile } from "node:fs/promises";
import { expect, test } from "../support/e2eFixtures";

/** The preview's printer hands over the book's HTML, which is opened in a page of its own. */
async function openPrintedHtml(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tapControl(buttonName)
  ]);
  const bookPage = await app.page.context().newPage();
  await bookPage.setContent(await readFile(await download.path(), "utf8"));
  return bookPage;
}

/** The `[width, height]` of each page that Chromium prints, in millimeters. */
async function listPdfPageSizes(bookPage) {
  const pdf = await bookPage.pdf({ preferCSSPageSize: true });
  const boxes = pdf.toString("latin1").matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...boxes].map(([, ...size]) => size.map((points) => Math.round((points * 25.4) / 72)));
}

test.beforeEach(({ app }) =>
  app.callDev("addEntries", [
    { entryDate: "2026-03-02", title: "Soup", body: "A pot", scenes: ["dusk", "sea", "town"] },
    { entryDate: "2026-11-20", title: "Rain", body: "All day", letter: { body: "Dear you" } }
  ])
);

test("a year prints as an A5 cover and a page for each short month", async ({ app }) => {
  await app.tapButtons("Settings", "Make a book");

  const bookPage = await openPrintedHtml(app, "Make the book");

  expect(await listPdfPageSizes(bookPage)).toEqual(Array(4).fill([148, 210]));
});

test("a shared page has its photos and the chosen typeface", async ({ app }) => {
  await app.callDev("updateSettings", { fontKind: "rounded" });
  await app.tapButtons(/^Soup/, "More");

  const bookPage = await openPrintedHtml(app, "Share this page");

  const resources = await bookPage.evaluate(async () => ({
    photoCount: [...document.images].filter((image) => image.naturalWidth > 0).length,
    fontFamilies: [...(await document.fonts.ready)]
      .filter((font) => font.status === "loaded")
      .map((font) => font.family)
  }));
  expect(resources).toEqual({
    photoCount: 3,
    fontFamilies: ["Nunito_400Regular", "Nunito_700Bold", "Caveat_500Medium"]
  });
});
