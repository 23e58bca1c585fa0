import { expect, test } from "../support/e2eFixtures";
import { readPixel } from "../support/images";

/** A black square in the middle of `groundColor`. */
async function createPngFile(page, groundColor) {
  const dataUrl = await page.evaluate((color) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 900, height: 900 });
    const context = canvas.getContext("2d");
    context.fillStyle = color;
    context.fillRect(0, 0, 900, 900);
    context.fillStyle = "black";
    context.fillRect(375, 375, 150, 150);
    return canvas.toDataURL("image/png");
  }, groundColor);
  const buffer = Buffer.from(dataUrl.split(",")[1], "base64");
  return { name: "writing.png", mimeType: "image/png", buffer };
}

/** The red channel of the ground and of the square, as `locator` shows them. */
async function readShownShades(page, locator) {
  const { width, height } = await locator.boundingBox();
  const bytes = [...(await locator.screenshot())];
  const [ground] = await readPixel(page, bytes, width / 4, height / 2);
  const [square] = await readPixel(page, bytes, width / 2, height / 2);
  return { ground, square };
}

test("dark writing on a transparent ground is legible in the dark theme", async ({ app, page }) => {
  await app.callDev("updateSettings", { theme: "lamplight" });
  await app.writeEntry({ photos: [await createPngFile(page, "transparent")] });
  const [{ id }] = (await app.callDev("records")).photos;

  await app.openTab("Gallery");

  const picture = app.getByTestId("gallery-card").getByTestId(`photo-${id}`);
  await expect(async () => {
    const { ground, square } = await readShownShades(page, picture);
    expect(ground - square).toBeGreaterThan(200);
  }).toPass({ timeout: 5000 });
});

test("an opaque PNG is stored as a JPEG", async ({ app, page }) => {
  await app.writeEntry({ photos: [await createPngFile(page, "white")] });

  const [{ fileName }] = (await app.callDev("records")).photos;
  expect((await app.callDev("readFile", `photos/${fileName}`)).slice(0, 2)).toEqual([0xff, 0xd8]);
});
