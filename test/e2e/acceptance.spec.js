import { OTHER_PASSCODE, PASSCODE } from "../../dev/testLogins.cjs";
import { FIXED_LETTER } from "../standins/fakeLetterWriter";
import { expect, NEXT_MORNING, test } from "../support/e2eFixtures";
import { createJpegFiles } from "../support/images";

const CALM_COLOR = "rgb(154, 219, 193)";

test("1. First entry @tablet", async ({ app }) => {
  await app.tapControl("Write the first page");
  await app.fillField("Entry text", "A quiet evening");
  await app.tapControl("Calm", "radio");

  await app.tapControl("Save");

  await expect(app.getControl("Cover", "tab")).toHaveAttribute("aria-selected", "true");
  await expect(app.getCurrentCover()).toContainText("A quiet evening");
  await app.openTab("Calendar");
  await expect(app.getByTestId("day-2027-01-07")).toHaveCSS("background-color", CALM_COLOR);
});

test("2. Empty entry", async ({ app }) => {
  await app.tapButtons("New entry", "Save");

  await expect(app.getText("Write a few words or add a photo first.")).toBeVisible();
  expect((await app.callDev("records")).entries).toEqual([]);
});

test("3. Photo layout @tablet", async ({ app, page }) => {
  const photos = await createJpegFiles(page, ["red", "green", "blue"]);
  await app.startEntry({ title: "Ridge", body: "The body text", photos });

  await app.tapControl("Photo 2");
  await app.tapControl("Star photo 2 as the cover", "radio");
  await app.tapControl("Small", "radio");
  await app.tapControl("Below", "radio");
  await app.saveEntry();

  const { id } = (await app.callDev("records")).photos.find((photo) => photo.order === 1);
  await app.openTab("Gallery");
  await expect(app.getByTestId("gallery-card").getByTestId(`photo-${id}`)).toBeVisible();
  await app.tapControl(/^Ridge/);
  const textBox = await app.getText("The body text").boundingBox();
  const photoBox = await app.getByTestId(`photo-${id}`).boundingBox();
  expect(photoBox.y).toBeGreaterThan(textBox.y + textBox.height);
  expect(photoBox.width).toBeLessThan(textBox.width / 2);
});

test("4. Zoom", async ({ app, page }) => {
  await app.writeEntry({ photos: await createJpegFiles(page, ["red"]) });
  await app.getCurrentCover().tap();
  await app.tapControl("Open photo 1 of 1");
  const photo = app.getControl("Photo viewer", "dialog").locator("img");
  const initialWidth = (await photo.boundingBox()).width;

  await app.dragFingers([
    { from: [170, 400], to: [50, 400] },
    { from: [220, 400], to: [340, 400] }
  ]);

  expect((await photo.boundingBox()).width).toBeGreaterThan(initialWidth * 2);
});

test("5. Letter delivery @tablet", async ({ app }) => {
  await app.writeEntry({ body: "A pot on the step" });
  await app.getCurrentCover().tap();
  await expect(app.getText("A letter is on its way")).toBeVisible();

  await app.callDev("skipTo", NEXT_MORNING);

  await expect(app.getText(FIXED_LETTER)).toBeVisible();
});

test("6. Reply opt-out", async ({ app }) => {
  await app.startEntry({ body: "Just for me" });

  await app.tapControl("Receive a reply", "switch");
  await app.saveEntry();

  expect((await app.callDev("records")).letters).toEqual([]);
});

test("7. Unsupported device", async ({ app }) => {
  await app.callDev("setFlags", { isWriterUnsupported: true });

  await app.startEntry({ body: "Still a diary" });

  await expect(app.getControl("Receive a reply", "switch")).toBeHidden();
  await app.saveEntry();
  await expect(app.getCurrentCover()).toContainText("Still a diary");
});

test("8. Search @tablet", async ({ app }) => {
  await app.callDev("addEntries", [
    { entryDate: "2027-01-05", title: "The call", body: "text", mood: "sad" },
    { entryDate: "2027-01-06", title: "Sunrise", body: "text", mood: "happy" }
  ]);
  await app.openTab("Search");

  await app.tapControl("Sad", "checkbox");

  await expect(app.getByTestId("entry-row")).toHaveText([/The call/]);
});

test("9. Calendar arrows @tablet", async ({ app }) => {
  await app.openTab("Calendar");

  await app.tapControl("Previous month");
  await expect(app.getText("December 2026")).toBeVisible();

  await app.tapControl("Next month");
  await expect(app.getText("January 2027")).toBeVisible();
});

test("10. Backup restore", async ({ app }) => {
  async function readPhotos() {
    const fileNames = await app.callDev("listFileNames", "photos");
    const contents = fileNames.map((fileName) => app.callDev("readFile", `photos/${fileName}`));
    return (await Promise.all(contents)).map((bytes) => Buffer.from(bytes).toString("base64"));
  }
  await app.callDev("addEntries", [
    { entryDate: "2027-01-05", title: "Ridge", body: "text", scenes: ["dusk", "sea"] },
    { entryDate: "2027-01-06", title: "Soup", body: "text" }
  ]);
  const expectedPhotos = await readPhotos();
  await app.tapButtons("Settings", /^Backup and restore/);
  const backupPath = await app.exportBackup();
  await app.tapButtons("Back", "Back");
  for (const title of [/^Soup/, /^Ridge/]) {
    await app.tapButtons(title, "More", "Delete", "Delete");
    await app.getControl("Undo").waitFor();
    await app.relaunchApp();
  }
  await app.tapButtons("Settings", /^Recently deleted/, "Delete all for good", "Delete for good");
  await expect.poll(() => app.callDev("listFileNames", "photos")).toEqual([]);

  await app.tapButtons("Back", /^Backup and restore/);
  await app.chooseFiles("Restore from a backup", backupPath);
  await app.tapButtons("Replace all", "Dismiss message", "Back", "Back");

  await expect(app.getByTestId("entry-row")).toHaveText([/Soup/, /Ridge/]);
  expect(await readPhotos()).toEqual(expectedPhotos);
});

test("11. Lock", async ({ app }) => {
  await app.enableLock(PASSCODE);
  await app.leaveAndResume();

  await app.enterPasscode(OTHER_PASSCODE.repeat(5));

  await expect(app.getText(/^Try again in (30|2\d) seconds$/)).toBeVisible();
  await expect(app.getControl("1")).toBeDisabled();
});

test("12. Bad font", async ({ app }) => {
  await app.tapControl("Settings");

  const file = { name: "notes.ttf", mimeType: "font/ttf", buffer: Buffer.from("Plain text") };
  await app.chooseFiles("Import a font…", file);

  await expect(app.getText("This font couldn't be loaded")).toBeVisible();
  await expect(app.getControl("Serif", "radio")).toBeChecked();
});
