import { PASSCODE } from "../../dev/testLogins.cjs";
import { expect, test } from "../support/e2eFixtures";

test("an unrelated file gives the message with its reason", async ({ app }) => {
  const file = { name: "notes.zip", mimeType: "application/zip", buffer: Buffer.from("Notes") };
  await app.tapButtons("Settings", /^Backup and restore/);

  await app.chooseFiles("Restore from a backup", file);

  await expect(app.getText("Backup couldn't be read")).toBeVisible();
  await expect(app.getText(/^It isn't a zip file/)).toBeVisible();
});

test("an export replaces the single-copy note with its date", async ({ app }) => {
  await app.tapControl("Settings");
  await expect(app.getText(/exists only on this device/)).toBeVisible();

  await app.tapControl(/^Backup and restore/);
  await app.exportBackup();
  await app.tapControl("Back");

  await expect(app.getControl("Backup and restore, 7 January")).toBeVisible();
  await expect(app.getText(/exists only on this device/)).toBeHidden();
});

test("an export that was not saved does not count as a backup", async ({ app }) => {
  await app.tapButtons("Settings", /^Backup and restore/);

  await app.exportBackup("Not yet");

  await expect(app.getText("You haven't made a backup yet.")).toBeVisible();
});

test("the reminder after a month can be dismissed", async ({ app }) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-07", body: "text" }]);
  await app.callDev("skipTo", "2027-02-10T12:00:00Z");

  await app.tapControl("Dismiss");

  await expect(app.getText("A month of pages, only here")).toBeHidden();
});

test("with the lock on, an export waits for the passcode", async ({ app, page }) => {
  await app.enableLock(PASSCODE);
  await app.tapButtons("Settings", /^Backup and restore/, "Export a backup");
  await app.getControl(PASSCODE[0]).waitFor();
  expect(await app.callDev("listFileNames", "tmp")).toEqual([]);

  await Promise.all([page.waitForEvent("download"), app.enterPasscode(PASSCODE)]);

  await expect(app.getControl("It's saved")).toBeVisible();
});
