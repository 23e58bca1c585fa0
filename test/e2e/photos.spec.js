import { expect, test } from "../support/e2eFixtures";
import {
  addExifSegment,
  createJpegFile,
  createJpegFiles,
  GPS_MARKER,
  readPixel
} from "../support/images";

async function importPhoto(app, file) {
  await app.writeEntry({ photos: [file] });
  const [photo] = (await app.callDev("records")).photos;
  return { ...photo, bytes: await app.callDev("readFile", `photos/${photo.fileName}`) };
}

test("a photo with EXIF orientation 6 is stored upright", async ({ app, page }) => {
  const photo = await importPhoto(app, addExifSegment(await createJpegFile(page)));

  // Rotating clockwise moves the red left half to the top.
  const [, topRightGreen] = await readPixel(page, photo.bytes, 290, 10);
  expect(photo).toMatchObject({ width: 300, height: 400 });
  expect(topRightGreen).toBeLessThan(30);
});

test("a stored photo has no location data", async ({ app, page }) => {
  const photo = await importPhoto(app, addExifSegment(await createJpegFile(page)));

  expect(Buffer.from(photo.bytes).toString("latin1")).not.toMatch(new RegExp(`Exif|${GPS_MARKER}`));
});

test("a large photo is reduced to 2048 px", async ({ app, page }) => {
  const photo = await importPhoto(app, await createJpegFile(page, { width: 600, height: 2400 }));

  expect(photo).toMatchObject({ width: 512, height: 2048 });
});

test("an unreadable picture is reported and the other is kept", async ({ app, page }) => {
  const brokenFile = { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };
  await app.tapControl("New entry");

  await app.chooseFiles("Add photos", [brokenFile, await createJpegFile(page)]);

  await expect(app.getText("1 photo couldn't be added")).toBeVisible();
  await expect(app.getControl(/^Photo \d/)).toBeVisible();
});

test.describe("photos on the Editor's page", () => {
  test.beforeEach(async ({ app, page }) => {
    const photos = await createJpegFiles(page, ["red", "green"]);
    await app.startEntry({ body: "A line\n".repeat(40), photos });
    await expect(app.getControl("Photo 2")).toBeInViewport({ ratio: 1 });
  });

  test("holding and dragging one reorders and selects it", async ({ app }) => {
    await app.dragFrom(app.getControl("Photo 1"), { deltaX: 150, holdMs: 700 });

    await expect(app.getControl("Star photo 2 as the cover", "radio")).toBeChecked();
  });

  test("the page follows one that is moved below a long text", async ({ app }) => {
    await app.tapControl("Below", "radio");

    await expect(app.getControl("Photo 1")).not.toBeInViewport();
    await expect(app.getControl("Photo 2")).toBeInViewport({ ratio: 1 });
    await expect(app.getControl("Below", "radio")).toBeChecked();
  });

  test("scrolling the selected one out of view hides its controls", async ({ app }) => {
    await app.getByTestId("editor-scroll").evaluate((element) => (element.scrollTop = 600));

    await expect(app.getControl("Remove photo")).toBeHidden();
  });
});

test.describe("the zoom viewer", () => {
  const getViewer = (app) => app.getControl("Photo viewer", "dialog");
  const getFirstPhotoBox = (app) => getViewer(app).locator("img").first().boundingBox();

  test.beforeEach(async ({ app }) => {
    await app.callDev("addEntries", [
      { entryDate: "2027-01-07", title: "Ridge", scenes: ["dusk", "sea"] }
    ]);
    await app.tapButtons(/^Ridge/, "Open photo 1 of 2");
  });

  test("zooms on a double tap", async ({ app }) => {
    await getViewer(app).dblclick();

    await expect.poll(async () => (await getFirstPhotoBox(app)).width).toBe(390 * 2.5);
  });

  test("pans a zoomed photo", async ({ app }) => {
    await app.tapControl("Zoom in or out");
    await expect.poll(async () => (await getFirstPhotoBox(app)).x).toBeLessThan(-290);

    await app.dragFrom(getViewer(app), { deltaX: 150 });

    expect((await getFirstPhotoBox(app)).x).toBeGreaterThan(-200);
  });

  test("swipes to the next photo", async ({ app }) => {
    await app.dragFrom(getViewer(app), { deltaX: -170 });

    await expect(app.getText("2 of 2")).toBeVisible();
  });

  test("closes on a downward swipe", async ({ app }) => {
    await app.dragFrom(getViewer(app), { deltaY: 220 });

    await expect(getViewer(app)).toBeHidden();
  });
});
