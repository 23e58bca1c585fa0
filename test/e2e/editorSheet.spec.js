import { PAPER_NAMES } from "../../constants/papers";
import { expect, test } from "../support/e2eFixtures";
import { createJpegFile } from "../support/images";

const TITLE = "The long way to the falls, and the longer way back home in the rain";
const BODY = [
  "We took the early bus and walked the last two miles, because the road was shut.",
  "I carried the flask; she carried the well-thumbed map, upside down, for most of the afternoon."
].join("\n\n");
const PHOTO_SHAPES = [
  { width: 400, height: 300 },
  { width: 300, height: 400 },
  { width: 800, height: 200 },
  { width: 300, height: 300 }
];

/**
 * Runs in the page: the width of each line of `element`. A textarea does not expose its lines, so
 * its text is laid out in a copy that has its computed style.
 */
function measureLineWidths(element) {
  let textElement = element;
  if (element instanceof HTMLTextAreaElement) {
    const style = getComputedStyle(element);
    textElement = document.body.appendChild(document.createElement("div"));
    for (const name of style) textElement.style.setProperty(name, style.getPropertyValue(name));
    textElement.textContent = element.value;
  }
  const range = document.createRange();
  range.selectNodeContents(textElement);
  const widths = [...range.getClientRects()].map(({ width }) => Math.round(width));
  if (textElement !== element) textElement.remove();
  return widths;
}

/** The lines of the title and the text, and each photo's box relative to the text. */
async function measurePage(app, { title, body }) {
  const bodyBox = await body.boundingBox();
  const photos = await app
    .getByTestId("page")
    .getByTestId(/^photo-[\da-f]{8}/)
    .all();
  const photoBoxes = await Promise.all(photos.map((photo) => photo.boundingBox()));
  return {
    titleLines: await title.evaluate(measureLineWidths),
    bodyLines: await body.evaluate(measureLineWidths),
    bodyHeight: bodyBox.height,
    photoBoxes: photoBoxes.map(({ x, y, width, height }) =>
      [x - bodyBox.x, y - bodyBox.y, width, height].map(Math.round)
    )
  };
}

async function measureOnEachPaper(app, locators) {
  const layouts = {};
  for (const paper of PAPER_NAMES) {
    await app.callDev("updateSettings", { paper });
    layouts[paper] = await measurePage(app, locators);
  }
  return layouts;
}

test("the Editor and Detail break lines and place photos alike on each paper @tablet", async ({
  app,
  page
}) => {
  const photos = await Promise.all(PHOTO_SHAPES.map((shape) => createJpegFile(page, shape)));
  await app.startEntry({ title: TITLE, body: BODY, mood: "Calm", photos });
  await app.tapControl("Below", "radio");
  await app.getControl("Entry text", "textbox").tap();
  const editorLayouts = await measureOnEachPaper(app, {
    title: app.getControl("Title", "textbox"),
    body: app.getControl("Entry text", "textbox")
  });

  await app.saveEntry();
  await app.openTab("Index");
  await app.tapControl(/^The long way/);

  const detailLayouts = await measureOnEachPaper(app, {
    title: app.getControl(TITLE, "heading"),
    body: app.getByTestId("page").getByText(/^We took/)
  });
  expect(editorLayouts.ruled.photoBoxes).toHaveLength(PHOTO_SHAPES.length);
  expect(detailLayouts).toEqual(editorLayouts);
});

test("dots and a grid cover the whole sheet", async ({ app }) => {
  await app.tapControl("New entry");
  const sheet = app.getByTestId("page");
  const sheetBox = await sheet.boundingBox();

  for (const paper of ["dotted", "grid"]) {
    await app.callDev("updateSettings", { paper });
    const rulingBox = await sheet.locator("svg:has([data-testid=ruling])").boundingBox();

    expect(rulingBox.width).toBe(sheetBox.width);
    expect(rulingBox.y).toBeLessThanOrEqual(sheetBox.y);
    expect(rulingBox.y + rulingBox.height).toBeGreaterThanOrEqual(sheetBox.y + sheetBox.height);
  }
});

test("a short page fills Detail, with its salutation and the time of writing", async ({ app }) => {
  await app.writeEntry({ body: "Pasta." });

  await app.getCurrentCover().tap();

  const sheet = app.getByTestId("page");
  await expect(sheet).toHaveText(/7 January 2027·20:00Dear future me,Pasta\./);
  expect((await sheet.boundingBox()).height).toBeGreaterThan(560);
});

test("Detail keeps a blank line between left-to-right and right-to-left text", async ({ app }) => {
  await app.writeEntry({ title: "Mixed", body: "Good day.\n\nكان يوما جميلا." });

  await app.getCurrentCover().tap();

  const getTop = async (text) => (await app.getByTestId("page").getByText(text).boundingBox()).y;
  expect((await getTop("كان يوما جميلا.")) - (await getTop("Good day."))).toBe(2 * 30);
});
