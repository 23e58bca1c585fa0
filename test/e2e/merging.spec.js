import { expect, openEmptyDiary, test } from "../support/e2eFixtures";
import { connectSync } from "../support/syncDriver.cjs";

const SOUP = { entryDate: "2027-01-06", title: "Soup", body: "First words" };
const WALK = { entryDate: "2027-01-05", title: "Walk", body: "By the river" };
const NEXT_WEEK = "2027-01-14T20:00:00Z";

// Each helper starts and ends on Index.

async function exportBackup(app) {
  await app.tapButtons("Settings", /^Backup and restore/);
  const path = await app.exportBackup();
  await app.tapButtons("Back", "Back");
  return path;
}

async function restoreBackup(app, path, choice, expectedSummary) {
  await app.tapButtons("Settings", /^Backup and restore/);
  await app.chooseFiles("Restore from a backup", path);
  await app.tapControl(choice);
  await expect(app.getText(expectedSummary)).toBeVisible();
  await app.relaunchApp();
}

async function editSharedEntry(app, changeEntry) {
  await app.tapButtons(/^Soup/, "Edit");
  await changeEntry();
  await app.saveEntry();
  await app.openTab("Index");
}

function appendToSharedEntry(app) {
  return editSharedEntry(app, () => app.fillField("Entry text", "First words, and more"));
}

test("longer text from one device and a mood from another both stay", async ({
  app: phone,
  browser,
  webDavServer
}) => {
  const tablet = await openEmptyDiary(await browser.newPage());
  await phone.callDev("addEntries", [SOUP]);
  await connectSync(tablet, webDavServer.url, await connectSync(phone, webDavServer.url));
  await tablet.page.context().setOffline(true);
  await tablet.callDev("skipTo", NEXT_WEEK);

  await appendToSharedEntry(phone);
  await editSharedEntry(tablet, () => tablet.tapControl("Calm", "radio"));
  await tablet.page.context().setOffline(false);
  for (const device of [phone, tablet, phone]) await device.callDev("syncNow");

  for (const device of [phone, tablet]) {
    await expect(device.getControl(/^Soup.*Calm.*First words, and more/)).toBeVisible();
    await expect(device.getText(/changed in two places/)).toBeHidden();
  }
  await tablet.page.close();
});

test("merging the fresh export undoes a mistaken Replace all", async ({ app }) => {
  await app.callDev("addEntries", [SOUP]);
  const oldBackup = await exportBackup(app);
  await app.callDev("addEntries", [WALK]);
  await appendToSharedEntry(app);
  const freshBackup = await exportBackup(app);
  await restoreBackup(app, oldBackup, "Replace all", "1 page updated, 2 put in Recently deleted.");

  await restoreBackup(app, freshBackup, "Merge", "1 page added, 1 updated.");

  await expect(app.getControl(/^Soup.*First words, and more/)).toBeVisible();
  await expect(app.getControl(/^Walk/)).toBeVisible();
  await app.tapButtons("Settings", /^Recently deleted/);
  await expect(app.getText("Nothing is waiting here.")).toBeVisible();
});

test("a new phone that starts with Replace all catches up through sync", async ({
  app: oldPhone,
  browser,
  webDavServer
}) => {
  await oldPhone.callDev("addEntries", [SOUP, WALK]);
  const backup = await exportBackup(oldPhone);
  await appendToSharedEntry(oldPhone);
  await oldPhone.tapButtons(/^Walk/, "More", "Delete", "Delete", "Settings", /^Recently deleted/);
  await oldPhone.tapButtons("Delete for good", "Delete for good", "Back", "Back");
  const diaryKey = await connectSync(oldPhone, webDavServer.url);
  const newPhone = await openEmptyDiary(await browser.newPage());
  await newPhone.callDev("skipTo", NEXT_WEEK);

  await restoreBackup(newPhone, backup, "Replace all", "2 pages added.");
  await connectSync(newPhone, webDavServer.url, diaryKey);
  await oldPhone.callDev("syncNow");

  for (const device of [oldPhone, newPhone]) {
    await expect(device.getControl(/^Soup.*First words, and more/)).toBeVisible();
    await expect(device.getControl(/^Walk/)).toBeHidden();
  }
  await newPhone.page.close();
});
