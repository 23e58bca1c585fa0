import JSZip from "jszip";
import { readFile } from "node:fs/promises";
import { PASSCODE } from "../../dev/testLogins.cjs";
import { buildDaylioCsv, toUpload } from "../support/diaryExports.cjs";
import { expect, test } from "../support/e2eFixtures";
import { addExifSegment, createJpegFile, GPS_MARKER } from "../support/images";

const DAYLIO_FILE = toUpload(
  "daylio.csv",
  buildDaylioCsv(["03/04/2021,,,20:00,good,,,A slow day."])
);

async function listLiveEntries(app) {
  return (await app.callDev("records")).entries.filter((entry) => !entry.deleted);
}

test("the empty diary leads to an import, which asks about dates and can be undone", async ({
  app
}) => {
  await app.tapControl("Bring a diary");
  await app.chooseFiles("Choose a file", DAYLIO_FILE);
  await app.tapControl(/4 March 2021$/);
  await expect(app.getText("A slow day.")).toBeVisible();
  expect(await listLiveEntries(app)).toEqual([]);

  await app.tapControl("Import");
  await expect(app.getText("1 page added.")).toBeVisible();
  expect(await listLiveEntries(app)).toMatchObject([{ entryDate: "2021-03-04", mood: "happy" }]);

  await app.tapButtons("Undo the last import", "Undo");
  await expect(app.getText("1 page removed")).toBeVisible();
  expect(await listLiveEntries(app)).toEqual([]);
});

test("Restore and Bring a diary hand each other's files over", async ({ app }) => {
  await app.tapButtons("Settings", "Bring a diary");

  await app.chooseFiles("Choose a file", "test/fixtures/v1/backup.zip");
  await expect(app.getControl("Merge")).toBeVisible();

  await app.tapControl("Cancel");
  await app.chooseFiles("Restore from a backup", DAYLIO_FILE);
  await expect(app.getText("Which day is 03/04/2021?")).toBeVisible();
});

test("an imported photo is upright, and a text export holds it without its location", async ({
  app,
  page
}) => {
  const { buffer } = addExifSegment(await createJpegFile(page));
  const zip = new JSZip().file("2021-03-14.md", "![](a.jpg)").file("a.jpg", buffer);
  await app.tapButtons("Settings", "Bring a diary");
  await app.chooseFiles(
    "Choose a file",
    toUpload("a.zip", await zip.generateAsync({ type: "uint8array" }))
  );
  await expect(app.getText(/14 March 2021$/)).toBeVisible();
  await expect(app.getText(/^written /)).toBeHidden();
  await app.tapControl("Import");
  await expect(app.getText("1 page and 1 photo added.")).toBeVisible();
  expect((await app.callDev("records")).photos).toMatchObject([{ width: 300, height: 400 }]);

  await app.tapButtons("Back", "Make a book");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.tapControl("Export as text")
  ]);

  const exported = await readFile(await download.path(), "latin1");
  expect(exported).toContain("2021/photos/2021-03-14_photo1.jpg");
  expect(exported).not.toContain(GPS_MARKER);
});

test("with the lock on, a text export starts only after the passcode", async ({ app, page }) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-07", body: "Text" }]);
  await app.enableLock(PASSCODE);
  await app.tapButtons("Settings", "Make a book", "Export as text");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.enterPasscode(PASSCODE)
  ]);

  expect(download.suggestedFilename()).toBe("dear-morrow-text-2027-01-07.zip");
});
